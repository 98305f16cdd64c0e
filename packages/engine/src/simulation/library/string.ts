import { convertToLowerCase, convertToUpperCase, decodeByteString, reverseByteString, type NativeCall } from '../../c';
import { defineCoreLibrary, type ArduinoFunction } from './arduino-library';
import {
  getStringBuffer,
  getStringLength,
  readOwnText,
  readStringObject,
  reserveStringCapacity,
  STRING_OBJECT_SIZE,
  writeOwnText,
  writeStringObject,
} from './string-object';
import {
  CHARACTER_OPERAND,
  FLOAT_TYPES,
  formatStringFloat,
  formatStringInteger,
  INTEGER_TYPES,
  STRING_OPERAND,
  TEXT_OPERANDS,
  VALUE_OPERANDS,
  type TextOperand,
} from './string-operands';
import { STRING_QUERIES } from './string-queries';

const SCRATCH_CHARACTER_KEY = 'String.scratchCharacter';

const CONSTRUCTORS: readonly ArduinoFunction[] = [
  { signature: 'String()', run: () => undefined },
  ...[...TEXT_OPERANDS, CHARACTER_OPERAND].map(({ type, readText }): ArduinoFunction => ({
    signature: `${type === 'char' ? 'explicit ' : ''}String(${type} value)`,
    run: (call) => writeOwnText(call, readText(call, 0)),
  })),
  ...Object.entries(INTEGER_TYPES).map(([type, bitCount]): ArduinoFunction => ({
    signature: `explicit String(${type} value, unsigned char base = 10)`,
    run: (call) => writeOwnText(call, formatStringInteger(call, call.getNumber(0), bitCount, call.getNumber(1))),
  })),
  ...FLOAT_TYPES.map((type): ArduinoFunction => ({
    signature: `explicit String(${type} value, unsigned char decimals = 2)`,
    run: (call) => writeOwnText(call, formatStringFloat(call, call.getNumber(0), call.getNumber(1))),
  })),
];

function defineAssignments({ type, readText }: TextOperand): ArduinoFunction[] {
  function writeOperand(call: NativeCall, offset: number): number {
    writeStringObject(call, call.thisAddress, readText(call, 0), offset);
    return call.thisAddress;
  }
  const appendOperand = (call: NativeCall): number =>
    writeOperand(call, getStringLength(call.memory, call.thisAddress));
  return [
    { signature: `String &operator=(${type} value)`, run: (call) => writeOperand(call, 0) },
    { signature: `String &operator+=(${type} value)`, run: appendOperand },
    { signature: `bool concat(${type} value)`, run: (call) => appendOperand(call) !== 0 },
  ];
}

function defineConcatenation(left: TextOperand, right: TextOperand): ArduinoFunction {
  return {
    signature: `String operator+(${left.type} left, ${right.type} right)`,
    run(call) {
      const { memory, resultAddress } = call;
      if (left !== STRING_OPERAND || !call.isTemporaryArgument(0)) {
        return writeStringObject(call, resultAddress, left.readText(call, 0) + right.readText(call, 1));
      }
      // As on the board, a chain of + grows one buffer.
      memory.copyBytes(resultAddress, call.getNumber(0), STRING_OBJECT_SIZE);
      memory.fillBytes(call.getNumber(0), STRING_OBJECT_SIZE, 0);
      return writeStringObject(call, resultAddress, right.readText(call, 1), getStringLength(memory, resultAddress));
    },
  };
}

/** Returns the address of the character at `index`. An empty String gets its buffer here. */
function getCharacterAddress(call: NativeCall, index: number): number {
  if (getStringBuffer(call.memory, call.thisAddress) === 0) writeOwnText(call, '');
  return getStringBuffer(call.memory, call.thisAddress) + index;
}

/** Past the end, the core returns a zeroed scratch character, so that such a read gives 0 and a write is lost. */
function indexString(call: NativeCall): number {
  const { memory } = call;
  if (call.getNumber(0) < getStringLength(memory, call.thisAddress)) {
    return getCharacterAddress(call, call.getNumber(0));
  }
  const address = call.getStatic(SCRATCH_CHARACTER_KEY) ?? memory.allocate(1);
  call.setStatic(SCRATCH_CHARACTER_KEY, address);
  memory.writeInteger(address, 1, 0);
  return address;
}

function copyToBuffer(call: NativeCall): void {
  const [buffer, size, start] = [call.getNumber(0), call.getNumber(1), call.getNumber(2)];
  if (buffer !== 0 && size > 0) call.memory.writeString(buffer, readOwnText(call).slice(start, start + size - 1));
}

function replaceOperand(text: string, call: NativeCall, { readText }: TextOperand): string {
  const target = readText(call, 0);
  const replacement = readText(call, 1);
  if (target === '') return text;
  if (replacement.length <= target.length) return text.split(target).join(replacement);
  // A String that grows is searched from its end, which shows when matches overlap.
  return reverseByteString(
    reverseByteString(text).split(reverseByteString(target)).join(reverseByteString(replacement)),
  );
}

const TRANSFORMS: Record<string, (text: string, call: NativeCall) => string> = {
  'void toLowerCase()': convertToLowerCase,
  'void toUpperCase()': convertToUpperCase,
  'void trim()': (text) => text.replace(/^[\t-\r ]+|[\t-\r ]+$/g, ''),
  'void replace(char target, char replacement)': (text, call) => replaceOperand(text, call, CHARACTER_OPERAND),
  'void replace(const String &target, const String &replacement)': (text, call) =>
    replaceOperand(text, call, STRING_OPERAND),
  'void remove(unsigned int index, unsigned int count = 65535)': (text, call) =>
    text.slice(0, call.getNumber(0)) + text.slice(call.getNumber(0) + call.getNumber(1)),
  'void setCharAt(unsigned int index, char character)': (text, call) => {
    const index = call.getNumber(0);
    return (text.slice(0, index) + CHARACTER_OPERAND.readText(call, 1) + text.slice(index + 1)).slice(0, text.length);
  },
};

const METHODS: readonly ArduinoFunction[] = [
  {
    signature: '~String()',
    costUs: 4,
    run({ memory, thisAddress }) {
      memory.free(getStringBuffer(memory, thisAddress));
      memory.fillBytes(thisAddress, STRING_OBJECT_SIZE, 0);
    },
  },
  ...Object.entries(TRANSFORMS).map(([signature, transform]): ArduinoFunction => ({
    signature,
    costUs: 3,
    run: (call) => writeOwnText(call, transform(readOwnText(call), call)),
  })),
  {
    signature: 'String substring(unsigned int from, unsigned int to = 65535)',
    run: (call) =>
      writeStringObject(call, call.resultAddress, readOwnText(call).substring(call.getNumber(0), call.getNumber(1))),
  },
  {
    signature: 'bool reserve(unsigned int size)',
    run: (call) => reserveStringCapacity(call, call.thisAddress, call.getNumber(0)),
  },
  { signature: 'char &operator[](unsigned int index)', costUs: 1, run: indexString },
  { signature: 'const char *c_str()', run: (call) => getCharacterAddress(call, 0) },
  { signature: 'char *begin()', run: (call) => getCharacterAddress(call, 0) },
  {
    signature: 'char *end()',
    run: (call) => getCharacterAddress(call, getStringLength(call.memory, call.thisAddress)),
  },
  { signature: 'void toCharArray(char *buffer, unsigned int size, unsigned int from = 0)', run: copyToBuffer },
  { signature: 'void getBytes(unsigned char *buffer, unsigned int size, unsigned int from = 0)', run: copyToBuffer },
  { signature: 'explicit operator bool()', isIdempotent: true, run: () => true },
];

export const STRING_LIBRARY = defineCoreLibrary({
  macros: { 'F(text)': '((const __FlashStringHelper *)(text))' },
  classes: [
    { name: '__FlashStringHelper', size: 1, members: [] },
    {
      name: 'String',
      size: STRING_OBJECT_SIZE,
      members: [...CONSTRUCTORS, ...VALUE_OPERANDS.flatMap(defineAssignments), ...METHODS, ...STRING_QUERIES],
      formatValue: (memory, address) => JSON.stringify(decodeByteString(readStringObject(memory, address))),
    },
  ],
  functions: VALUE_OPERANDS.flatMap((operand) => [
    defineConcatenation(STRING_OPERAND, operand),
    ...(operand === STRING_OPERAND ? [] : [defineConcatenation(operand, STRING_OPERAND)]),
  ]),
});
