import { createByteString, type NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CYCLES_PER_US } from '../board/cpu';
import { blockUntil, defineCoreLibrary, type ArduinoFunction } from './arduino-library';
import { readField } from './instance-fields';
import { formatPrintFloat, formatPrintInteger } from './print-format';
import { STREAM_FIELDS, STREAM_OBJECT_SIZE } from './stream-object';
import {
  CHARACTER_ARRAY_OPERAND,
  CHARACTER_OPERAND,
  INTEGER_TYPES,
  TEXT_OPERANDS,
  type TextOperand,
} from './string-operands';

const QUEUE_US_PER_BYTE = 7;
/** Each digit takes a 32-bit division. A decimal also takes a float division, multiplication and subtraction. */
const DIGIT_US = 40;
const DECIMAL_US = 65;

interface PrintOverload {
  parameters: string;
  format: (call: NativeCall) => string;
}

/** Charges the time that formatting `text` takes, once per call, and returns `text`. */
function chargeFormattingTime(call: NativeCall, text: string, decimalCount: number): string {
  if (!call.isResumed) call.chargeTime(text.length * DIGIT_US + decimalCount * DECIMAL_US);
  return text;
}

function createTextOverload({ type, readText }: TextOperand): PrintOverload {
  return { parameters: `${type} value`, format: (call) => readText(call, 0) };
}

const PRINT_OVERLOADS: readonly PrintOverload[] = [
  ...[...TEXT_OPERANDS, CHARACTER_OPERAND].map(createTextOverload),
  ...Object.keys(INTEGER_TYPES).map((type) => ({
    parameters: `${type} value, int base = 10`,
    format: (call: NativeCall) =>
      chargeFormattingTime(call, formatPrintInteger(call.getNumber(0), call.getNumber(1)), 0),
  })),
  {
    parameters: 'double value, int decimals = 2',
    format(call) {
      const decimalCount = call.getNumber(1) & 0xff;
      return chargeFormattingTime(call, formatPrintFloat(call.getNumber(0), decimalCount), decimalCount);
    },
  },
];

const WRITE_OVERLOADS: readonly PrintOverload[] = [
  ...Object.keys(INTEGER_TYPES).map((type) => createTextOverload({ ...CHARACTER_OPERAND, type })),
  createTextOverload(CHARACTER_ARRAY_OPERAND),
  ...['char', 'uint8_t'].map((type) => ({
    parameters: `const ${type} *buffer, size_t length`,
    format: (call: NativeCall) => createByteString(call.memory.readBytes(call.getNumber(0), call.getNumber(1))),
  })),
];

/** `SoftwareSerial` has no queue: the call blocks for each byte. The state holds the sent count and the frame's end. */
function transmitInSoftware(call: NativeCall, board: Board, bytes: string): number {
  const { state } = call;
  const bitUs = readField(call, STREAM_FIELDS.cyclesPerBit) / CYCLES_PER_US;
  if (bitUs === 0) return 0;
  if (!call.isResumed) state.push(0, 0);
  while (!blockUntil(call, state[1]) && state[0] < bytes.length) {
    const transmitPin = readField(call, STREAM_FIELDS.transmitPin);
    state[1] = board.softwareSerial.transmitByte(transmitPin, bytes.charCodeAt(state[0]++), bitUs);
  }
  return bytes.length;
}

function defineOutputMethod(name: string, overload: PrintOverload, lineEnding = ''): ArduinoFunction {
  const { parameters, format } = overload;
  return {
    signature: `size_t ${name}(${parameters})`,
    run(call, board) {
      board.watchdog.recordPoll();
      if (readField(call, STREAM_FIELDS.isSoftware)) return transmitInSoftware(call, board, format(call) + lineEnding);
      if (!call.isResumed) {
        const bytes = format(call) + lineEnding;
        board.hardwareSerial.transmitBytes(bytes);
        call.chargeTime(bytes.length * QUEUE_US_PER_BYTE);
        call.state.push(bytes.length);
      }
      blockUntil(call, board.hardwareSerial.queueEndUs);
      return call.state[0];
    },
  };
}

export const PRINT_LIBRARY = defineCoreLibrary({
  macros: { DEC: '10', HEX: '16', OCT: '8', BIN: '2' },
  classes: [
    {
      name: 'Print',
      size: STREAM_OBJECT_SIZE,
      members: [
        ...PRINT_OVERLOADS.map((overload) => defineOutputMethod('print', overload)),
        ...[...PRINT_OVERLOADS, { parameters: '', format: () => '' }].map((overload) =>
          defineOutputMethod('println', overload, '\r\n'),
        ),
        ...WRITE_OVERLOADS.map((overload) => defineOutputMethod('write', overload)),
        {
          signature: 'void flush()',
          costUs: 1,
          run(call, board) {
            if (!readField(call, STREAM_FIELDS.isSoftware)) blockUntil(call, board.hardwareSerial.transmitEndUs);
          },
        },
        {
          signature: 'int availableForWrite()',
          costUs: 1,
          run(call, board) {
            board.recordPoll();
            return readField(call, STREAM_FIELDS.isSoftware) ? 0 : board.hardwareSerial.freeByteCount;
          },
        },
      ],
    },
  ],
});
