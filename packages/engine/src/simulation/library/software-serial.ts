import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { roundToCycles } from '../board/cpu';
import { US_PER_SECOND } from '../core/clock';
import { PIN_COUNT } from '../core/pins';
import { type ArduinoLibrary, blockUntil } from './arduino-library';
import { INTEGER_WRITE_OVERLOADS } from './print';
import { defineReceiveMethods, pollReceiver } from './serial-receiver';

/** Sketches pass -1 for a direction that they do not use, so a pin that the board lacks is no fault. */
function configurePins(call: NativeCall, { gpio }: Board): void {
  const receivePin = call.getNumber(0);
  const transmitPin = call.getNumber(1);
  if (call.getNumber(2) !== 0) call.fail('simulation:inverseLogicUnsupported');
  if (receivePin < PIN_COUNT) gpio.setMode(receivePin, 'inputPullup');
  if (transmitPin < PIN_COUNT) {
    gpio.writePortBit(transmitPin, 1);
    gpio.setMode(transmitPin, 'output');
  }
}

function getBitUs(baudRate: number): number {
  return roundToCycles(US_PER_SECOND / baudRate);
}

export const SOFTWARE_SERIAL_LIBRARY: ArduinoLibrary = {
  headers: ['SoftwareSerial.h'],
  functions: [
    { signature: 'void __configureSoftwareSerial(uint8_t rxPin, uint8_t txPin, bool isInverted)', run: configurePins },
    {
      signature: 'bool __startListening(uint8_t rxPin, uint8_t txPin, long baud)',
      run(call, { softwareSerial }) {
        const pins = { receivePin: call.getNumber(0), transmitPin: call.getNumber(1) };
        return softwareSerial.startListening(pins, getBitUs(call.getNumber(2)));
      },
    },
    { signature: 'void __stopListening()', run: (_call, board) => board.softwareSerial.stopListening() },
    {
      signature: 'bool __isListening(uint8_t rxPin)',
      isIdempotent: true,
      run: (call, board) => pollReceiver(call, board) !== null,
    },
    {
      signature: 'bool __takeOverflowFlag(uint8_t rxPin)',
      run: (call, board) => pollReceiver(call, board)?.takeOverflowFlag() ?? false,
    },
    {
      // There is no queue, so the call blocks for the whole frame.
      signature: 'void __transmitFrame(uint8_t txPin, uint8_t value, long baud)',
      run(call, { softwareSerial, watchdog }) {
        watchdog.recordPoll();
        if (!call.isResumed) {
          call.state.push(
            softwareSerial.transmitByte(call.getNumber(0), call.getNumber(1), getBitUs(call.getNumber(2))),
          );
        }
        blockUntil(call, call.state[0]);
      },
    },
  ],
  source: `
class SoftwareSerial : public Stream {
 public:
  SoftwareSerial(uint8_t rxPin, uint8_t txPin, bool inverseLogic = false) : receivePin(rxPin), transmitPin(txPin) {
    __configureSoftwareSerial(rxPin, txPin, inverseLogic);
  }
  void begin(long baud) { baudRate = baud; listen(); }
  void end() { stopListening(); }
  bool listen() { return baudRate > 0 && __startListening(receivePin, transmitPin, baudRate); }
  bool isListening() { return __isListening(receivePin); }
  bool stopListening() {
    if (!isListening()) return false;
    __stopListening();
    return true;
  }
  bool overflow() { return __takeOverflowFlag(receivePin); }
  size_t write(uint8_t value) override {
    if (baudRate > 0) __transmitFrame(transmitPin, value, baudRate);
    return baudRate > 0;
  }
  ${INTEGER_WRITE_OVERLOADS}
  ${defineReceiveMethods('receivePin')}

 private:
  uint8_t receivePin, transmitPin;
  long baudRate = 0;
  // The RAM of the real class's port pointers and bit delays.
  uint8_t reservedBytes[13];
};`,
};
