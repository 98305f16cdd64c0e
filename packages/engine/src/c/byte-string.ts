/** Bounds the argument count of one `String.fromCharCode` call. */
const CHUNK_LENGTH = 4096;

/** Returns a string with one character, 0 to 255, per byte. */
export function createByteString(bytes: Uint8Array | readonly number[]): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += CHUNK_LENGTH) {
    text += Reflect.apply(String.fromCharCode, null, bytes.slice(start, start + CHUNK_LENGTH));
  }
  return text;
}

/** Returns the UTF-8 bytes of `text` as a byte string. */
export function encodeByteString(text: string): string {
  return createByteString(new TextEncoder().encode(text));
}

/** Returns the text that the UTF-8 bytes of `byteString` encode. */
export function decodeByteString(byteString: string): string {
  const bytes = new Uint8Array(byteString.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = byteString.charCodeAt(index);
  return new TextDecoder().decode(bytes);
}
