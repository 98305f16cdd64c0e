import { createByteString, listBytes } from '../../byte-string';
import type { Library, NativeCall, StandardStreams } from '../../native-library';
import { declareFunctions, declareUnsupportedFunctions } from '../declarations';
import { createCallArguments, createListArguments } from '../formatting/format-arguments';
import { formatText } from '../formatting/print-format';
import { createStringInput, END_OF_FILE, scanInput, type ByteInput } from '../formatting/scan-format';

/** The values of the `FILE` pointers, which no function dereferences. */
const STANDARD_INPUT = 1;
const STANDARD_OUTPUT = 2;
const STANDARD_ERROR = 3;
const LINE_FEED = 0x0a;
const END_OF_INPUT_KEY = 'stdin.isAtEnd';
const AVR_FORMAT_COST_US = 30;

function formatVariadic(call: NativeCall, formatIndex: number): string {
  return formatText(call, call.getString(formatIndex), createCallArguments(call, formatIndex + 1));
}

function formatList(call: NativeCall, formatIndex: number): string {
  return formatText(call, call.getString(formatIndex), createListArguments(call, call.getNumber(formatIndex + 1)));
}

/** Stores as much of `text` as fits `capacity` bytes at argument 0, and returns its whole length. */
function storeText(call: NativeCall, text: string, capacity = Infinity): number {
  if (capacity > 0) call.memory.writeString(call.getNumber(0), text.slice(0, capacity - 1));
  return text.length;
}

/** Discards what is written to `stderr`, since a program's result is its standard output. */
function writeStream(streams: StandardStreams, text: string, stream = STANDARD_OUTPUT): number {
  if (stream === STANDARD_OUTPUT) streams.writeOutput(text);
  return text.length;
}

function writeCharacter(call: NativeCall, streams: StandardStreams): number {
  const byte = call.getNumber(0) & 0xff;
  writeStream(streams, String.fromCharCode(byte), call.argumentCount > 1 ? call.getNumber(1) : STANDARD_OUTPUT);
  return byte;
}

/** Returns a reader of `stream` that keeps the flag behind `feof` up to date. */
function openInput(call: NativeCall, streams: StandardStreams, stream = STANDARD_INPUT): ByteInput {
  if (stream !== STANDARD_INPUT) return createStringInput('');
  return {
    readByte() {
      const byte = streams.readByte();
      if (byte === END_OF_FILE) call.setStatic(END_OF_INPUT_KEY, 1);
      return byte;
    },
    unreadByte(byte) {
      call.setStatic(END_OF_INPUT_KEY, 0);
      streams.unreadByte(byte);
    },
  };
}

/** Returns up to `maxLength` bytes, through the next `terminator`. */
function readText(input: ByteInput, maxLength = Infinity, terminator = LINE_FEED): string {
  let text = '';
  while (text.length < maxLength) {
    const byte = input.readByte();
    if (byte === END_OF_FILE) break;
    text += String.fromCharCode(byte);
    if (byte === terminator) break;
  }
  return text;
}

function readAllocatedLine(call: NativeCall, streams: StandardStreams): number {
  const { memory } = call;
  const line = readText(openInput(call, streams, call.getNumber(2)));
  if (line === '') return END_OF_FILE;
  let address = memory.readInteger(call.getNumber(0), memory.pointerSize, false);
  if (address === 0 || memory.readInteger(call.getNumber(1), memory.pointerSize, false) <= line.length) {
    address = memory.reallocate(address, line.length + 1);
    if (address === 0) return END_OF_FILE;
    memory.writeInteger(call.getNumber(0), memory.pointerSize, address);
    memory.writeInteger(call.getNumber(1), memory.pointerSize, line.length + 1);
  }
  memory.writeString(address, line);
  return line.length;
}

const STRING_HANDLERS: Record<string, (call: NativeCall) => number> = {
  'int sprintf(char *buffer, const char *format, ...)': (call) => storeText(call, formatVariadic(call, 1)),
  'int snprintf(char *buffer, size_t size, const char *format, ...)': (call) =>
    storeText(call, formatVariadic(call, 2), call.getNumber(1)),
  'int vsprintf(char *buffer, const char *format, va_list values)': (call) => storeText(call, formatList(call, 1)),
  'int vsnprintf(char *buffer, size_t size, const char *format, va_list values)': (call) =>
    storeText(call, formatList(call, 2), call.getNumber(1)),
  'int sscanf(const char *text, const char *format, ...)': (call) =>
    scanInput(call, createStringInput(call.getString(0)), 1),
};

const STREAM_FUNCTIONS = declareFunctions<StandardStreams>({
  'int printf(const char *format, ...)': (call, streams) => writeStream(streams, formatVariadic(call, 0)),
  'int vprintf(const char *format, va_list values)': (call, streams) => writeStream(streams, formatList(call, 0)),
  'int fprintf(FILE *stream, const char *format, ...)': (call, streams) =>
    writeStream(streams, formatVariadic(call, 1), call.getNumber(0)),
  'int vfprintf(FILE *stream, const char *format, va_list values)': (call, streams) =>
    writeStream(streams, formatList(call, 1), call.getNumber(0)),
  'int puts(const char *text)': (call, streams) => writeStream(streams, `${call.getString(0)}\n`),
  'int fputs(const char *text, FILE *stream)': (call, streams) =>
    Math.sign(writeStream(streams, call.getString(0), call.getNumber(1))),
  'int putchar(int character)': writeCharacter,
  'int putc(int character, FILE *stream)': writeCharacter,
  'int fputc(int character, FILE *stream)': writeCharacter,
  'size_t fwrite(const void *data, size_t size, size_t count, FILE *stream)': (call, streams) => {
    const bytes = call.memory.readBytes(call.getNumber(0), call.getNumber(1) * call.getNumber(2));
    return writeStream(streams, createByteString(bytes), call.getNumber(3)) && call.getNumber(2);
  },
  'void perror(const char *prefix)': () => undefined,
  // Output is not buffered, so these have nothing to do.
  'int fflush(FILE *stream)': () => 0,
  'void setbuf(FILE *stream, char *buffer)': () => undefined,
  'int setvbuf(FILE *stream, char *buffer, int mode, size_t size)': () => 0,
  'int ferror(FILE *stream)': () => 0,

  'int scanf(const char *format, ...)': (call, streams) => scanInput(call, openInput(call, streams), 0),
  'int fscanf(FILE *stream, const char *format, ...)': (call, streams) =>
    scanInput(call, openInput(call, streams, call.getNumber(0)), 1),
  'int getchar()': (call, streams) => openInput(call, streams).readByte(),
  'int getc(FILE *stream)': (call, streams) => openInput(call, streams, call.getNumber(0)).readByte(),
  'int fgetc(FILE *stream)': (call, streams) => openInput(call, streams, call.getNumber(0)).readByte(),
  'int ungetc(int character, FILE *stream)': (call, streams) => {
    if (call.getNumber(0) === END_OF_FILE) return END_OF_FILE;
    openInput(call, streams, call.getNumber(1)).unreadByte(call.getNumber(0) & 0xff);
    return call.getNumber(0) & 0xff;
  },
  'char *fgets(char *buffer, int size, FILE *stream)': (call, streams) => {
    const line = readText(openInput(call, streams, call.getNumber(2)), call.getNumber(1) - 1);
    if (line === '' && call.getNumber(1) !== 1) return 0;
    storeText(call, line);
    return call.getNumber(0);
  },
  'char *gets(char *buffer)': (call, streams) => {
    const line = readText(openInput(call, streams));
    if (line === '') return 0;
    storeText(call, line.replace('\n', ''));
    return call.getNumber(0);
  },
  'size_t fread(void *buffer, size_t size, size_t count, FILE *stream)': (call, streams) => {
    const text = readText(
      openInput(call, streams, call.getNumber(3)),
      call.getNumber(1) * call.getNumber(2),
      END_OF_FILE,
    );
    call.memory.writeBytes(call.getNumber(0), listBytes(text));
    return text.length && Math.floor(text.length / call.getNumber(1));
  },
  'ssize_t getline(char **buffer, size_t *capacity, FILE *stream)': readAllocatedLine,
  'int feof(FILE *stream)': (call) => call.getNumber(0) === STANDARD_INPUT && call.getStatic(END_OF_INPUT_KEY) === 1,
  'void clearerr(FILE *stream)': (call) => call.setStatic(END_OF_INPUT_KEY, 0),
});

const COMMON_DECLARATIONS = {
  headers: ['stdio.h'],
  includes: ['stddef.h', 'stdarg.h'],
  classes: [{ name: 'FILE', size: 1, members: [] }],
};

export const HOSTED_STDIO_LIBRARY: Library<StandardStreams> = {
  ...COMMON_DECLARATIONS,
  macros: {
    EOF: `(${END_OF_FILE})`,
    BUFSIZ: '8192',
    _IOFBF: '0',
    _IOLBF: '1',
    _IONBF: '2',
    stdin: `((FILE *)${STANDARD_INPUT})`,
    stdout: `((FILE *)${STANDARD_OUTPUT})`,
    stderr: `((FILE *)${STANDARD_ERROR})`,
    ...declareUnsupportedFunctions('fopen freopen fclose fseek ftell rewind tmpfile popen'),
  },
  includes: [...COMMON_DECLARATIONS.includes, 'sys/types.h'],
  functions: [...declareFunctions(STRING_HANDLERS), ...STREAM_FUNCTIONS],
};

export const AVR_STDIO_LIBRARY: Library<unknown> = {
  ...COMMON_DECLARATIONS,
  macros: {
    EOF: `(${END_OF_FILE})`,
    ...declareUnsupportedFunctions('fdevopen fdev_setup_stream FDEV_SETUP_STREAM fprintf'),
  },
  functions: [
    ...declareFunctions(STRING_HANDLERS, { costUs: AVR_FORMAT_COST_US }),
    // The Arduino core opens no standard stream, so these fail without any output.
    ...[
      'printf(const char *format, ...)',
      'scanf(const char *format, ...)',
      'puts(const char *text)',
      'putchar(int character)',
      'getchar()',
    ].map((declarator) => ({ signature: `int ${declarator}`, run: () => END_OF_FILE })),
  ],
};
