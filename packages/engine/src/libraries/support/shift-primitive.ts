import type { NativeCall } from '../../c';
import type { Board } from '../../simulation/board/board';
import { CYCLES_PER_US } from '../../simulation/board/cpu';
import { isHighVoltage } from '../../simulation/core/pins';
import { defineCoreLibrary, validatePin } from '../../simulation/library/arduino-library';

const MISO_PIN = 12;
const BIT_COUNT = 8;
// The bits of SPCR.
const LSB_FIRST_BIT = 0x20;
const POLARITY_BIT = 0x08;
const PHASE_BIT = 0x04;

function isMisoHigh({ context }: Board): boolean {
  return isHighVoltage(context.electrical.solver.readPinVoltage(MISO_PIN));
}

function transferByte(call: NativeCall, board: Board): number {
  const { context, gpio, pinUsage } = board;
  const dataPin = call.getNumber(0);
  const clockPin = call.getNumber(1);
  const value = call.getNumber(2);
  const control = call.getNumber(3);
  const bitUs = call.getNumber(4) / CYCLES_PER_US;
  if (!validatePin(board, dataPin) || !validatePin(board, clockPin)) return 0;
  pinUsage.recordWrite(dataPin, true);
  pinUsage.recordWrite(clockPin, true);

  const areOutputs = gpio.getMode(dataPin) === 'output' && gpio.getMode(clockPin) === 'output';
  const idleLevel = control & POLARITY_BIT ? 1 : 0;
  gpio.writePortBit(clockPin, idleLevel);
  const bus = control === 0 && areOutputs ? context.buses.getShiftBus(dataPin, clockPin) : null;
  if (bus) {
    call.chargeTime(BIT_COUNT * bitUs);
    bus.shiftByte(value);
    return isMisoHigh(board) ? 0xff : 0;
  }

  const samplingLevel = (control & PHASE_BIT ? 1 : 0) === idleLevel ? 1 : 0;
  let receivedValue = 0;
  for (let index = 0; index < BIT_COUNT; index++) {
    const mask = control & LSB_FIRST_BIT ? 1 << index : 0x80 >> index;
    gpio.writePortBit(clockPin, samplingLevel ? 0 : 1);
    gpio.writePortBit(dataPin, value & mask ? 1 : 0);
    call.chargeTime(bitUs / 2);
    if (isMisoHigh(board)) receivedValue |= mask;
    gpio.writePortBit(clockPin, samplingLevel);
    call.chargeTime(bitUs / 2);
  }
  gpio.writePortBit(clockPin, idleLevel);
  return receivedValue;
}

export const SHIFT_PRIMITIVE = defineCoreLibrary({
  functions: [
    {
      signature:
        'uint8_t __transferByte(uint8_t dataPin, uint8_t clockPin, uint8_t value, uint8_t control, uint8_t bitCycles)',
      run: transferByte,
    },
  ],
});
