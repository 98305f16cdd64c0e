import { reportWarning } from '../../simulation/core/run-context';
import { defineCoreLibrary } from '../../simulation/library/arduino-library';

export const BUFFER_PRIMITIVE = defineCoreLibrary({
  functions: [
    { signature: 'size_t __getCapacity(const void *array)', run: (call) => call.memory.getCapacity(call.getNumber(0)) },
    {
      // As `calloc`, but it reports a failed allocation.
      signature: 'uint8_t *__allocateDisplayBuffer(size_t byteCount)',
      costUs: 20,
      run(call, { context }) {
        const byteCount = call.getNumber(0);
        const address = call.memory.allocate(byteCount);
        if (address === 0 && byteCount > 0) {
          reportWarning(context, 'out-of-memory', 'outOfMemory', { params: { byteCount } });
        }
        return address;
      },
    },
  ],
});
