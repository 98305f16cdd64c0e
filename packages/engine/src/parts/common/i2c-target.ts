import { createOpenDrainOutput, createPullUp, type I2cDevice, type PartContext } from '../definition';
import { watchEdges } from './edges';

const PULL_UP_OHMS = 4700;
const BYTE_BIT_COUNT = 8;

/** A module's pull-ups, and its open-drain output. */
export const I2C_ELEMENTS = [
  createPullUp('sda', PULL_UP_OHMS),
  createPullUp('scl', PULL_UP_OHMS),
  createOpenDrainOutput('sda'),
];

type Phase = 'idle' | 'address' | 'write' | 'read';

/** Connects `device` to the part's `sda` and `scl` pins bit by bit, and to the byte-level bus. */
export function connectI2cTarget(part: PartContext, device: Omit<I2cDevice, 'kind'>): void {
  const state = part.createState({
    phase: 'idle' as Phase,
    isSdaHigh: false,
    isSclHigh: false,
    /** The rising clock edges of the present byte. The ninth is its acknowledge bit. */
    clockCount: 0,
    /** Bits enter at the bottom, and in a read they leave at the top. */
    shiftRegister: 0,
  });

  function finishByte(): void {
    const { phase, shiftRegister } = state;
    if (phase === 'write') device.writeByte(shiftRegister);
    if (phase === 'address') {
      const isRead = (shiftRegister & 1) === 1;
      state.phase = shiftRegister >> 1 !== device.address ? 'idle' : isRead ? 'read' : 'write';
      if (state.phase !== 'idle') device.startTransfer?.(isRead);
    }
    part.setLevels(Number(phase !== 'read' && state.phase !== 'idle'));
  }

  function finishAcknowledge(): void {
    state.clockCount = 0;
    if (state.phase !== 'read') return;
    if (state.shiftRegister & 1) state.phase = 'idle';
    else state.shiftRegister = device.readByte();
  }

  watchEdges(part, 'scl', (isHigh) => {
    state.isSclHigh = isHigh;
    if (state.phase === 'idle') return;
    if (isHigh) {
      state.clockCount++;
      state.shiftRegister = ((state.shiftRegister << 1) | Number(state.isSdaHigh)) & 0xff;
    } else if (state.clockCount === BYTE_BIT_COUNT) {
      finishByte();
    } else {
      if (state.clockCount > BYTE_BIT_COUNT) finishAcknowledge();
      part.setLevels(Number(state.phase === 'read' && state.shiftRegister < 0x80));
    }
  });
  watchEdges(part, 'sda', (isHigh) => {
    state.isSdaHigh = isHigh;
    if (!state.isSclHigh) return;
    // An edge while the clock is high is a stop or a start condition.
    state.phase = isHigh ? 'idle' : 'address';
    state.clockCount = 0;
  });
  // `address` may be a getter, which a copy would read only once.
  part.connectBus(Object.assign(device, { kind: 'i2c' as const }));
}
