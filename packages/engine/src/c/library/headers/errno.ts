import type { Library, NativeCall } from '../../native-library';

const ERRNO_KEY = 'errno';
const RANGE_ERROR = 34;

export function reportRangeError(call: NativeCall): void {
  call.setStatic(ERRNO_KEY, RANGE_ERROR);
}

export const ERRNO_LIBRARY: Library<unknown> = {
  headers: ['errno.h'],
  macros: { ENOENT: '2', ENOMEM: '12', EINVAL: '22', EDOM: '33', ERANGE: String(RANGE_ERROR) },
  registers: [
    {
      name: 'errno',
      type: 'int',
      read: (call) => call.getStatic(ERRNO_KEY) ?? 0,
      write: (call) => call.setStatic(ERRNO_KEY, call.getNumber(0)),
    },
  ],
};
