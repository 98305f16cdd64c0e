import {
  compareByteStrings,
  convertToLowerCase,
  convertToUpperCase,
  createByteString,
  reverseByteString,
} from '../../byte-string';
import type { Library, NativeCall } from '../../native-library';
import { declareFunctions, declareUnsupportedFunctions } from '../declarations';

const STRTOK_KEY = 'strtok.address';
const STRING_COST_US = 2;

/** Reads the string at argument `index`, up to the length in the last argument. */
function readLimitedString(call: NativeCall, index: number): string {
  return call.memory.readString(call.getNumber(index), call.getNumber(call.argumentCount - 1));
}

/** Returns the length of argument 0 without copying it, since loops often call `strlen` in their condition. */
function measureString(call: NativeCall): number {
  const capacity = call.memory.getCapacity(call.getNumber(0));
  const length = capacity > 0 ? call.memory.readBytes(call.getNumber(0), capacity).indexOf(0) : -1;
  // Reading a string that has no terminator reports it.
  return length >= 0 ? length : call.getString(0).length;
}

function readBlock(call: NativeCall, index: number): string {
  return createByteString(call.memory.readBytes(call.getNumber(index), call.getNumber(2)));
}

function getCharacter(call: NativeCall): string {
  return String.fromCharCode(call.getNumber(1) & 0xff);
}

/** Turns an index into argument 0 into a pointer, and -1 into null. */
function getMatchAddress(call: NativeCall, index: number): number {
  return index < 0 ? 0 : call.getNumber(0) + index;
}

function writeTarget(call: NativeCall, text: string, offset = 0): number {
  call.memory.writeString(call.getNumber(0) + offset, text);
  return call.getNumber(0);
}

/** `strlcpy` and `strlcat`: returns the length that the result would have had without truncation. */
function writeTruncated(call: NativeCall, offset: number): number {
  const text = call.getString(1);
  const capacity = call.getNumber(2) - offset;
  if (capacity > 0) writeTarget(call, text.slice(0, capacity - 1), offset);
  return offset + text.length;
}

function copyBlock(call: NativeCall): number {
  call.memory.copyBytes(call.getNumber(0), call.getNumber(1), call.getNumber(2));
  return call.getNumber(0);
}

function duplicateString({ memory }: NativeCall, text: string): number {
  const address = memory.allocate(text.length + 1);
  if (address !== 0) memory.writeString(address, text);
  return address;
}

/** Returns the index from `start` on at which membership of `characters` first differs from `isMember`. */
function findSpanEnd(text: string, characters: string, isMember: boolean, start = 0): number {
  let index = start;
  while (index < text.length && characters.includes(text[index]) === isMember) index++;
  return index;
}

/** Terminates the token at `address`, whose delimiters are argument 1. Either result may be null. */
function splitToken(call: NativeCall, address: number, skipsDelimiters: boolean): { token: number; rest: number } {
  if (address === 0) return { token: 0, rest: 0 };
  const text = call.memory.readString(address);
  const delimiters = call.getString(1);
  const start = skipsDelimiters ? findSpanEnd(text, delimiters, true) : 0;
  const end = findSpanEnd(text, delimiters, false, start);
  if (end === text.length) return { token: skipsDelimiters && start === end ? 0 : address + start, rest: 0 };
  call.memory.writeInteger(address + end, 1, 0);
  return { token: address + start, rest: address + end + 1 };
}

/** `strtok_r` and `strsep`, which keep their position in the pointer at `cursorAddress`. */
function splitTokenAtCursor(
  call: NativeCall,
  address: number,
  cursorAddress: number,
  skipsDelimiters: boolean,
): number {
  const { memory } = call;
  const start = address || memory.readInteger(cursorAddress, memory.pointerSize, false);
  const { token, rest } = splitToken(call, start, skipsDelimiters);
  memory.writeInteger(cursorAddress, memory.pointerSize, rest);
  return token;
}

const READING_FUNCTIONS = declareFunctions(
  {
    'size_t strlen(const char *text)': measureString,
    'size_t strnlen(const char *text, size_t maxLength)': (call) => readLimitedString(call, 0).length,
    'int strcmp(const char *left, const char *right)': (call) =>
      call.memory.compareStrings(call.getNumber(0), call.getNumber(1)),
    'int strncmp(const char *left, const char *right, size_t maxLength)': (call) =>
      call.memory.compareStrings(call.getNumber(0), call.getNumber(1), call.getNumber(2)),
    'int strcasecmp(const char *left, const char *right)': (call) =>
      compareByteStrings(convertToLowerCase(call.getString(0)), convertToLowerCase(call.getString(1))),
    'int strncasecmp(const char *left, const char *right, size_t maxLength)': (call) =>
      compareByteStrings(
        convertToLowerCase(readLimitedString(call, 0)),
        convertToLowerCase(readLimitedString(call, 1)),
      ),
    'int memcmp(const void *left, const void *right, size_t size)': (call) =>
      compareByteStrings(readBlock(call, 0), readBlock(call, 1)),
    'void *memchr(const void *block, int byte, size_t size)': (call) =>
      getMatchAddress(call, readBlock(call, 0).indexOf(getCharacter(call))),
    'char *strchr(const char *text, int character)': (call) =>
      getMatchAddress(call, `${call.getString(0)}\0`.indexOf(getCharacter(call))),
    'char *strrchr(const char *text, int character)': (call) =>
      getMatchAddress(call, `${call.getString(0)}\0`.lastIndexOf(getCharacter(call))),
    'char *strstr(const char *text, const char *part)': (call) =>
      getMatchAddress(call, call.getString(0).indexOf(call.getString(1))),
    'char *strcasestr(const char *text, const char *part)': (call) =>
      getMatchAddress(call, convertToLowerCase(call.getString(0)).indexOf(convertToLowerCase(call.getString(1)))),
    'size_t strspn(const char *text, const char *characters)': (call) =>
      findSpanEnd(call.getString(0), call.getString(1), true),
    'size_t strcspn(const char *text, const char *characters)': (call) =>
      findSpanEnd(call.getString(0), call.getString(1), false),
    'char *strpbrk(const char *text, const char *characters)': (call) => {
      const text = call.getString(0);
      const index = findSpanEnd(text, call.getString(1), false);
      return getMatchAddress(call, index < text.length ? index : -1);
    },
  },
  { costUs: STRING_COST_US, isIdempotent: true },
);

const WRITING_FUNCTIONS = declareFunctions(
  {
    'char *strcpy(char *target, const char *source)': (call) => writeTarget(call, call.getString(1)),
    'char *strncpy(char *target, const char *source, size_t size)': (call) => {
      const { length } = readLimitedString(call, 1);
      call.memory.copyBytes(call.getNumber(0), call.getNumber(1), length);
      call.memory.fillBytes(call.getNumber(0) + length, call.getNumber(2) - length, 0);
      return call.getNumber(0);
    },
    'char *strcat(char *target, const char *source)': (call) =>
      writeTarget(call, call.getString(1), measureString(call)),
    'char *strncat(char *target, const char *source, size_t maxLength)': (call) =>
      writeTarget(call, readLimitedString(call, 1), measureString(call)),
    'void *memcpy(void *target, const void *source, size_t size)': copyBlock,
    'void *memmove(void *target, const void *source, size_t size)': copyBlock,
    'void *memset(void *target, int byte, size_t size)': (call) => {
      call.memory.fillBytes(call.getNumber(0), call.getNumber(2), call.getNumber(1) & 0xff);
      return call.getNumber(0);
    },
    'char *strdup(const char *text)': (call) => duplicateString(call, call.getString(0)),
    'char *strndup(const char *text, size_t maxLength)': (call) => duplicateString(call, readLimitedString(call, 0)),
    'char *strtok(char *text, const char *delimiters)': (call) => {
      const { token, rest } = splitToken(call, call.getNumber(0) || (call.getStatic(STRTOK_KEY) ?? 0), true);
      call.setStatic(STRTOK_KEY, rest);
      return token;
    },
    'char *strtok_r(char *text, const char *delimiters, char **cursor)': (call) =>
      splitTokenAtCursor(call, call.getNumber(0), call.getNumber(2), true),
    'char *strsep(char **cursor, const char *delimiters)': (call) =>
      splitTokenAtCursor(call, 0, call.getNumber(0), false),
  },
  { costUs: STRING_COST_US },
);

export const STRING_LIBRARY: Library<unknown> = {
  headers: ['string.h', 'strings.h'],
  includes: ['stddef.h'],
  functions: [...READING_FUNCTIONS, ...WRITING_FUNCTIONS],
};

export const HOSTED_STRING_LIBRARY: Library<unknown> = {
  headers: STRING_LIBRARY.headers,
  macros: { strcoll: 'strcmp', ...declareUnsupportedFunctions('strerror strxfrm') },
  functions: declareFunctions({
    'void bzero(void *target, size_t size)': (call) => call.memory.fillBytes(call.getNumber(0), call.getNumber(1), 0),
    'char *stpcpy(char *target, const char *source)': (call) => {
      const text = call.getString(1);
      return writeTarget(call, text) + text.length;
    },
  }),
};

export const AVR_STRING_LIBRARY: Library<unknown> = {
  headers: ['string.h'],
  functions: declareFunctions(
    {
      'char *strlwr(char *text)': (call) => writeTarget(call, convertToLowerCase(call.getString(0))),
      'char *strupr(char *text)': (call) => writeTarget(call, convertToUpperCase(call.getString(0))),
      'char *strrev(char *text)': (call) => writeTarget(call, reverseByteString(call.getString(0))),
      'size_t strlcpy(char *target, const char *source, size_t size)': (call) => writeTruncated(call, 0),
      'size_t strlcat(char *target, const char *source, size_t size)': (call) =>
        writeTruncated(call, readLimitedString(call, 0).length),
    },
    { costUs: STRING_COST_US },
  ),
};
