export type * from './native-library';
export { createByteString, decodeByteString, encodeByteString } from './byte-string';
