import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const BLANK_LINE = ' '.repeat(16);
const SETUP = {
  part: 'characterLcd',
  pins: {
    vdd: 'VCC',
    vss: 'GND',
    v0: 'GND',
    rs: 8,
    e: 9,
    rw: 'GND',
    a: 'VCC',
    k: 'GND',
    ...Object.fromEntries(Array.from({ length: 8 }, (_, bit) => [`d${bit}`, bit])),
  },
  globals: `void writeBus(bool isData, byte value) { digitalWrite(8, isData); PORTD = value; digitalWrite(9, HIGH); digitalWrite(9, LOW); delay(2); }
    void writeCommand(byte value) { writeBus(0, value); }
    void writeText(const char *text) { while (*text) writeBus(1, *text++); }`,
  setup: 'DDRD = 0xFF; DDRB = 3; writeCommand(0x38); writeCommand(0x0C); writeText("Hi");',
};

describe('character LCD', () => {
  it.each([
    ['the second line', 'writeCommand(0xC1); writeText("A");', ['Hi', ' A']],
    ['a clear', 'writeCommand(0x01); writeText("A");', ['A', '']],
    ['a return home', 'writeCommand(0x02); writeText("P");', ['Pi', '']],
    ['a display shift', 'writeCommand(0x1C);', [' Hi', '']],
    ['right-to-left entry', 'writeCommand(0x04); writeText("AB");', ['HBA', '']],
    ['text past the 40th cell', 'writeCommand(0xA7); writeText("AB");', ['Hi', 'B']],
  ])('handles %s on its 8-bit bus', (_name, code, lines) => {
    const run = new PartRun({ ...SETUP, setup: SETUP.setup + code });
    expect(run.readState(50).lines).toEqual(lines.map((line) => line.padEnd(16)));
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it.each([
    ['GND', 1],
    ['5V', 0],
  ])('with V0 on %s has the contrast %d', (v0, contrast) => {
    expect(new PartRun({ ...SETUP, pins: { ...SETUP.pins, v0 } }).readState(50)).toMatchObject({ contrast });
  });

  it('loses its text and settings with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(50)).toMatchObject({ isDisplayOn: true, isBacklightOn: true });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(70)).toMatchObject({
      isDisplayOn: false,
      isBacklightOn: true,
      lines: [BLANK_LINE, BLANK_LINE],
    });
  });

  it('restores its text and cursor on step back', () => {
    new PartRun({ ...SETUP, loop: 'writeText("x");' }).expectReversibleSteps(60);
  });
});
