/** Bounds the argument count of one `String.fromCharCode` call. */
const CHUNK_LENGTH = 4096;

const decoder = new TextDecoder();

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

export function listBytes(byteString: string): Uint8Array {
  const bytes = new Uint8Array(byteString.length);
  for (let index = 0; index < byteString.length; index++) bytes[index] = byteString.charCodeAt(index);
  return bytes;
}

/** Returns the text that the UTF-8 bytes of `byteString` encode. */
export function decodeByteString(byteString: string): string {
  return decoder.decode(listBytes(byteString));
}

/** `toLowerCase` alone would also change bytes above 127. */
export function convertToLowerCase(byteString: string): string {
  return byteString.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

export function convertToUpperCase(byteString: string): string {
  return byteString.replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

export function reverseByteString(byteString: string): string {
  return byteString.split('').reverse().join('');
}

/** Returns the difference of the first bytes that differ, as the `strcmp` of glibc and of avr-libc does. */
export function compareByteStrings(left: string, right: string): number {
  if (left === right) return 0;
  let index = 0;
  while (left.charCodeAt(index) === right.charCodeAt(index)) index++;
  return (left.charCodeAt(index) || 0) - (right.charCodeAt(index) || 0);
}
