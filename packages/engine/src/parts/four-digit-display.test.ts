import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SEGMENT_PINS = Object.fromEntries(
  ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'dp'].map((name, bit) => [name, [bit, 220]]),
);
const MASKS = [0x06, 0xdb, 0x4f, 0x7f];
const createScanCode = (digitMs) =>
  `for (int i = 0; i < 4; i++) { PORTD = masks[i]; digitalWrite(8 + i, LOW); delay(${digitMs}); digitalWrite(8 + i, HIGH); }`;
const SETUP = {
  part: 'fourDigitDisplay',
  pins: { ...SEGMENT_PINS, d1: 8, d2: 9, d3: 10, d4: 11 },
  globals: `const byte masks[] = {${MASKS}};`,
  setup: 'PORTB = 0x0F; DDRB = 0x0F; DDRD = 0xFF;',
};

describe('four-digit display', () => {
  it.each([1, 3, 5, 8])('looks steady and does not warn at %d ms for each digit', (digitMs) => {
    const run = new PartRun({ ...SETUP, loop: createScanCode(digitMs) });
    const state = run.readState(60);
    expect(state.digits).toEqual(MASKS);
    for (let timeMs = 60; timeMs < 500; timeMs += 1000 / 60) expect(run.readState(timeMs)).toBe(state);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('shows one digit at a time in a slow scan, which overloads its pin', () => {
    const run = new PartRun({ ...SETUP, loop: createScanCode(500) });
    expect(run.readState(750).digits).toEqual([0, MASKS[1], 0, 0]);
    expect(run.listDiagnosticCodes()).toContain('pin-overcurrent');
  });

  it('goes dark once the scan stops', () => {
    const run = new PartRun({ ...SETUP, setup: SETUP.setup + createScanCode(5) });
    expect(run.readState(25).digits).toEqual(MASKS);
    expect(run.readState(70).digits).toEqual([0, 0, 0, 0]);
  });

  it('restores its digits on step back', () => {
    new PartRun({ ...SETUP, loop: createScanCode(5) }).expectReversibleSteps(40);
  });
});
