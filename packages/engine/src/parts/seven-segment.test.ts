import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SEGMENT_PINS = Object.fromEntries(
  ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'dp'].map((name, bit) => [name, [bit, 220]]),
);
const SETUP = { part: 'sevenSegment', pins: { ...SEGMENT_PINS, common2: 'GND' }, setup: 'DDRD = 0xFF; PORTD = 0x86;' };

describe('seven-segment display', () => {
  it.each([
    ['cathode', 'GND', 0x86],
    ['anode', '5V', 0x79],
    ['cathode', '5V', 0],
  ])('with a common %s on %s shows the mask %d', (common, common2, mask) => {
    expect(
      new PartRun({ ...SETUP, part: ['sevenSegment', { common }], pins: { ...SEGMENT_PINS, common2 } }).readState(50)
        .digits,
    ).toEqual([mask]);
  });

  it('looks steady while it is lit for a quarter of the time', () => {
    const run = new PartRun({ ...SETUP, loop: 'PORTD = 0x5B; delay(4); PORTD = 0; delay(12);' });
    for (let timeMs = 50; timeMs < 150; timeMs += 3) expect(run.readState(timeMs).digits).toEqual([0x5b]);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('restores its segments on step back', () => {
    new PartRun({ ...SETUP, loop: 'PORTD++;' }).expectReversibleSteps(10);
  });
});
