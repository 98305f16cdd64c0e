import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

const createFrameCode = (...bytes) => `${bytes.map((value) => `sendByte(${value});`).join(' ')} delay(1);`;
const SETUP = {
  part: ['pixelStrip', { pixelCount: 2 }],
  otherParts: { next: ['pixelStrip', { pixelCount: 1 }] },
  pins: { vcc: 'VCC', gnd: 'GND', din: 8, dout: 'next:din', 'next:vcc': '5V', 'next:gnd': 'GND' },
  globals: `void sendByte(byte value) {
    for (byte mask = 0x80; mask; mask >>= 1) {
      if (value & mask) { PORTB = 1; delayMicroseconds(2); PORTB = 0; } else { PORTB = 1; PORTB = 0; }
    }
  }`,
  setup: createOutputCode(8) + createFrameCode(1, 2, 3, 0xff, 0, 0x80, 7, 8, 9),
};

describe('pixel strip', () => {
  it('takes green first, and passes the remaining pixels to the next strip', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(5).colors).toEqual(['020103', '00ff80']);
    expect(run.readState(5, 'next').colors).toEqual(['080709']);
  });

  it('keeps the pixels that a short frame does not complete', () => {
    expect(new PartRun({ ...SETUP, setup: SETUP.setup + createFrameCode(0, 0, 0, 0) }).readState(5).colors).toEqual([
      '000000',
      '00ff80',
    ]);
  });

  it('loses its colours with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(5)).toMatchObject({ colors: ['020103', '00ff80'] });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(25)).toMatchObject({ colors: ['000000', '000000'] });
  });

  it('restores its colours on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);' }).expectReversibleSteps(500);
  });
});
