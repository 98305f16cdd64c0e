import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CPU_CLOCK_HZ, CYCLES_PER_US } from '../board/cpu';
import { PIN_COUNT } from '../core/pins';
import type { ArduinoLibrary } from './arduino-library';
import { readField, writeField } from './instance-fields';
import { DEFAULT_STREAM_TIMEOUT_MS, pollReceiver, STREAM_FIELDS } from './stream-object';

const SOFTWARE_SERIAL_SIZE = 31;

/** Sketches pass -1 for a direction that they do not use, so a pin that the board lacks is no fault. */
function constructPort(call: NativeCall, { gpio }: Board): void {
  const receivePin = call.getNumber(0);
  const transmitPin = call.getNumber(1);
  if (call.getNumber(2) !== 0) call.fail('simulation:inverseLogicUnsupported');
  writeField(call, STREAM_FIELDS.isSoftware, 1);
  writeField(call, STREAM_FIELDS.timeoutMs, DEFAULT_STREAM_TIMEOUT_MS);
  writeField(call, STREAM_FIELDS.receivePin, receivePin);
  writeField(call, STREAM_FIELDS.transmitPin, transmitPin);
  if (receivePin < PIN_COUNT) gpio.setMode(receivePin, 'inputPullup');
  if (transmitPin < PIN_COUNT) {
    gpio.writePortBit(transmitPin, 1);
    gpio.setMode(transmitPin, 'output');
  }
}

function startListening(call: NativeCall, board: Board): boolean {
  const bitUs = readField(call, STREAM_FIELDS.cyclesPerBit) / CYCLES_PER_US;
  const receivePin = readField(call, STREAM_FIELDS.receivePin);
  const transmitPin = readField(call, STREAM_FIELDS.transmitPin);
  return bitUs > 0 && board.softwareSerial.startListening({ receivePin, transmitPin }, bitUs);
}

function isListening(call: NativeCall, board: Board): boolean {
  return pollReceiver(call, board) !== null;
}

function stopListening(call: NativeCall, board: Board): boolean {
  const wasListening = isListening(call, board);
  if (wasListening) board.softwareSerial.stopListening();
  return wasListening;
}

export const SOFTWARE_SERIAL_LIBRARY: ArduinoLibrary = {
  headers: ['SoftwareSerial.h'],
  classes: [
    {
      name: 'SoftwareSerial',
      size: SOFTWARE_SERIAL_SIZE,
      baseClass: 'Stream',
      members: [
        { signature: 'SoftwareSerial(uint8_t rxPin, uint8_t txPin, bool inverseLogic = 0)', run: constructPort },
        {
          signature: 'void begin(long baud)',
          costUs: 45,
          run(call, board) {
            writeField(call, STREAM_FIELDS.cyclesPerBit, Math.round(CPU_CLOCK_HZ / Math.max(1, call.getNumber(0))));
            startListening(call, board);
          },
        },
        { signature: 'bool listen()', costUs: 2, run: startListening },
        { signature: 'bool isListening()', isIdempotent: true, run: isListening },
        { signature: 'bool stopListening()', run: stopListening },
        { signature: 'operator bool()', isIdempotent: true, run: () => true },
        { signature: 'void end()', run: stopListening },
        { signature: 'bool overflow()', run: (call, board) => pollReceiver(call, board)?.takeOverflowFlag() ?? false },
      ],
    },
  ],
};
