import type { NativeCall } from '../../c';
import type { Board } from '../../simulation/board/board';
import { CYCLES_PER_US } from '../../simulation/board/cpu';
import { isHighVoltage } from '../../simulation/core/pins';
import { defineCoreLibrary, validatePin } from '../../simulation/library/arduino-library';
import { SPI_PINS } from '../spi';

const BIT_COUNT = 8;
// The bits of SPCR.
const LSB_FIRST_BIT = 0x20;
const POLARITY_BIT = 0x08;
const PHASE_BIT = 0x04;

function isMisoHigh({ context }: Board): boolean {
  return isHighVoltage(context.electrical.solver.readPinVoltage(SPI_PINS.miso));
}

/**
 * Sends `byteCount` bytes, which alternate between the two of `word` and end with its low byte. Returns the last byte
 * received. The arguments of `call` start with the data and clock pins, and the fifth is the cycles for each bit.
 */
function transferBytes(call: NativeCall, board: Board, word: number, byteCount: number, control: number): number {
  const { context, gpio, pinUsage } = board;
  const dataPin = call.getNumber(0);
  const clockPin = call.getNumber(1);
  const bitUs = call.getNumber(4) / CYCLES_PER_US;
  if (!validatePin(board, dataPin) || !validatePin(board, clockPin)) return 0;
  pinUsage.recordWrite(dataPin, true);
  pinUsage.recordWrite(clockPin, true);

  const areOutputs = gpio.getMode(dataPin) === 'output' && gpio.getMode(clockPin) === 'output';
  const idleLevel = control & POLARITY_BIT ? 1 : 0;
  gpio.writePortBit(clockPin, idleLevel);
  const bus = control === 0 && areOutputs ? context.buses.getShiftBus(dataPin, clockPin) : null;
  if (bus) {
    call.chargeTime(byteCount * BIT_COUNT * bitUs);
    for (let count = byteCount; count > 0; count--) bus.shiftByte(count % 2 === 0 ? word >> 8 : word & 0xff);
    return isMisoHigh(board) ? 0xff : 0;
  }

  if (context.plan.pinWirings[SPI_PINS.miso].connections.some(({ pinName }) => pinName === 'miso')) {
    pinUsage.recordRead(SPI_PINS.miso, 'digital', false);
  }
  const samplingLevel = (control & PHASE_BIT ? 1 : 0) === idleLevel ? 1 : 0;
  let receivedValue = 0;
  for (let count = byteCount; count > 0; count--) {
    const value = count % 2 === 0 ? word >> 8 : word;
    receivedValue = 0;
    for (let index = 0; index < BIT_COUNT; index++) {
      const mask = control & LSB_FIRST_BIT ? 1 << index : 0x80 >> index;
      gpio.writePortBit(clockPin, samplingLevel ? 0 : 1);
      gpio.writePortBit(dataPin, value & mask ? 1 : 0);
      call.chargeTime(bitUs / 2);
      if (isMisoHigh(board)) receivedValue |= mask;
      gpio.writePortBit(clockPin, samplingLevel);
      call.chargeTime(bitUs / 2);
    }
  }
  gpio.writePortBit(clockPin, idleLevel);
  return receivedValue;
}

export const SHIFT_PRIMITIVE = defineCoreLibrary({
  functions: [
    {
      signature:
        'uint8_t __transferByte(uint8_t dataPin, uint8_t clockPin, uint8_t value, uint8_t control, uint8_t bitCycles)',
      run: (call, board) => transferBytes(call, board, call.getNumber(2), 1, call.getNumber(3)),
    },
    {
      signature:
        'uint8_t __repeatWord(uint8_t dataPin, uint8_t clockPin, uint16_t value, uint16_t count, uint8_t bitCycles)',
      run: (call, board) => transferBytes(call, board, call.getNumber(2), 2 * call.getNumber(3), 0),
    },
  ],
});
