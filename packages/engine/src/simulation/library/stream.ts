import { createByteString, type NativeCall, type NativeResult } from '../../c';
import { US_PER_MS } from '../core/clock';
import { blockUntil, defineCoreLibrary, type ArduinoFunction } from './arduino-library';
import { readField, writeField } from './instance-fields';
import { pollReceiver, STREAM_FIELDS, STREAM_OBJECT_SIZE } from './stream-object';
import { writeStringObject } from './string-object';

const TIMED_READ_US = 6;
const LOOKAHEAD_MODES = { SKIP_ALL: 0, SKIP_NONE: 1, SKIP_WHITESPACE: 2 };

/** What a timed read does with the next byte. `stop` leaves it in the buffer; `terminate` consumes it. */
type ScanAction = 'keep' | 'skip' | 'stop' | 'terminate';

interface Scanner {
  /** Defaults to keeping every byte. `text` holds the bytes kept so far. */
  classify?(character: string, text: string, call: NativeCall): ScanAction;
  isComplete?(text: string, call: NativeCall): boolean;
  getResult(text: string, call: NativeCall): NativeResult;
}

/** Defines a method that reads until its scanner ends it, or until no byte has come for the stream's timeout. */
function defineTimedRead(signature: string, { classify, isComplete, getResult }: Scanner): ArduinoFunction {
  return {
    signature,
    run(call, board) {
      // The state holds the time of the last byte, then the kept bytes.
      const { state } = call;
      if (!call.isResumed) state.push(call.timeUs);
      const receiver = pollReceiver(call, board);
      let text = createByteString(state.slice(1));
      while (!isComplete?.(text, call)) {
        const byte = receiver?.peekByte() ?? -1;
        if (byte < 0) {
          if (blockUntil(call, state[0] + readField(call, STREAM_FIELDS.timeoutMs) * US_PER_MS)) return;
          break;
        }
        const character = String.fromCharCode(byte);
        const action = classify?.(character, text, call) ?? 'keep';
        if (action === 'stop') break;
        receiver?.readByte();
        call.chargeTime(TIMED_READ_US);
        state[0] = call.timeUs;
        if (action === 'terminate') break;
        if (action === 'skip') continue;
        state.push(byte);
        text += character;
      }
      return getResult(text, call);
    },
  };
}

function classifyNumberCharacter(character: string, text: string, call: NativeCall): ScanAction {
  if (character >= '0' && character <= '9') return 'keep';
  if (text !== '') return character.charCodeAt(0) === call.getNumber(1) ? 'skip' : 'stop';
  if (character === '-') return 'keep';
  const mode = call.getNumber(0);
  if (mode === LOOKAHEAD_MODES.SKIP_WHITESPACE) return ' \t\r\n'.includes(character) ? 'skip' : 'stop';
  return mode === LOOKAHEAD_MODES.SKIP_NONE ? 'stop' : 'skip';
}

/** Reads the digits of `text` as one 32-bit integer, with wrap-around. */
function accumulateDigits(text: string): number {
  const magnitude = [...text.replace(/\D/g, '')].reduce((value, digit) => (value * 10 + Number(digit)) | 0, 0);
  return text.startsWith('-') ? -magnitude | 0 : magnitude;
}

const FLOAT_SCANNER: Scanner = {
  classify: (character, text, call) =>
    character === '.' && !text.includes('.') ? 'keep' : classifyNumberCharacter(character, text, call),
  getResult(text) {
    // The core scales by repeated 32-bit multiplication, which differs from the nearest float.
    const decimals = [...(text.split('.')[1] ?? '')];
    return Math.fround(accumulateDigits(text)) * decimals.reduce((scale) => Math.fround(scale * Math.fround(0.1)), 1);
  },
};

function classifyByTerminator(character: string, _text: string, call: NativeCall): ScanAction {
  return character.charCodeAt(0) === call.getNumber(0) ? 'terminate' : 'keep';
}

/** The buffer is the argument at `bufferIndex`, and its length the next one. */
function createBufferScanner(bufferIndex: number): Scanner {
  return {
    isComplete: (text, call) => text.length >= call.getNumber(bufferIndex + 1),
    getResult(text, call) {
      if (text !== '') call.memory.writeBytes(call.getNumber(bufferIndex), call.state.slice(1));
      return text.length;
    },
  };
}

function createSearchScanner(getTarget: (call: NativeCall) => string, hasTerminator = false): Scanner {
  const isFound = (text: string, call: NativeCall): boolean => text.endsWith(getTarget(call));
  return {
    isComplete: (text, call) => isFound(text, call) || (hasTerminator && text.endsWith(call.getString(1))),
    getResult: isFound,
  };
}

const NUMBER_PARAMETERS = 'LookaheadMode lookahead = 0, char ignore = 1';

const TIMED_READS = [
  defineTimedRead(`long parseInt(${NUMBER_PARAMETERS})`, {
    classify: classifyNumberCharacter,
    getResult: accumulateDigits,
  }),
  defineTimedRead(`float parseFloat(${NUMBER_PARAMETERS})`, FLOAT_SCANNER),
  ...['char', 'uint8_t'].flatMap((type) => [
    defineTimedRead(`size_t readBytes(${type} *buffer, size_t length)`, createBufferScanner(0)),
    defineTimedRead(`size_t readBytesUntil(char terminator, ${type} *buffer, size_t length)`, {
      ...createBufferScanner(1),
      classify: classifyByTerminator,
    }),
  ]),
  defineTimedRead('String readString()', { getResult: returnString }),
  defineTimedRead('String readStringUntil(char terminator)', {
    classify: classifyByTerminator,
    getResult: returnString,
  }),
  defineTimedRead(
    'bool find(const char *target)',
    createSearchScanner((call) => call.getString(0)),
  ),
  defineTimedRead(
    'bool find(const char *target, size_t length)',
    createSearchScanner((call) => call.memory.readString(call.getNumber(0), call.getNumber(1))),
  ),
  defineTimedRead(
    'bool find(char target)',
    createSearchScanner((call) => String.fromCharCode(call.getNumber(0))),
  ),
  defineTimedRead(
    'bool findUntil(const char *target, const char *terminator)',
    createSearchScanner((call) => call.getString(0), true),
  ),
];

function returnString(text: string, call: NativeCall): void {
  writeStringObject(call, call.resultAddress, text);
}

export const STREAM_LIBRARY = defineCoreLibrary({
  typedefs: { LookaheadMode: 'int' },
  constants: Object.fromEntries(Object.entries(LOOKAHEAD_MODES).map(([name, value]) => [name, { type: 'int', value }])),
  classes: [
    {
      name: 'Stream',
      size: STREAM_OBJECT_SIZE,
      baseClass: 'Print',
      members: [
        {
          signature: 'int available()',
          costUs: 1.25,
          isIdempotent: true,
          run: (call, board) => pollReceiver(call, board)?.availableCount ?? 0,
        },
        {
          signature: 'int peek()',
          costUs: 1.25,
          isIdempotent: true,
          run: (call, board) => pollReceiver(call, board)?.peekByte() ?? -1,
        },
        {
          signature: 'int read()',
          costUs: 2,
          isIdempotent: true,
          run(call, board) {
            const byte = pollReceiver(call, board)?.readByte() ?? -1;
            if (byte >= 0) call.markChanged();
            return byte;
          },
        },
        {
          signature: 'void setTimeout(unsigned long ms)',
          run: (call) => writeField(call, STREAM_FIELDS.timeoutMs, call.getNumber(0)),
        },
        { signature: 'unsigned long getTimeout()', run: (call) => readField(call, STREAM_FIELDS.timeoutMs) },
        ...TIMED_READS,
      ],
    },
  ],
});
