import { describe, expect, it } from 'vitest';
import { PartRun } from '../../parts/testing/run-part';

const startRun = (globals, setup, loop = '', layout = 'fc16') =>
  new PartRun({
    part: ['ledMatrix', { moduleCount: 2, layout }],
    pins: { vcc: 'VCC', gnd: 'GND', din: 11, clk: 13, cs: 10 },
    globals: `#include <MD_Parola.h>\n${globals}`,
    setup: `Serial.begin(115200); device.begin(); ${setup}`,
    loop,
  });

/** Lists the lit LEDs as "x,y" from the top left corner. */
function listLitDots(run, timeMs) {
  const [right, left] = run.readState(timeMs).litRows;
  const columns = Array.from({ length: 16 }, (_, x) => x);
  return left
    .flatMap((row, y) => columns.filter((x) => ((row << 8) | right[y]) & (0x8000 >> x)).map((x) => `${x},${y}`))
    .join(' ');
}

describe('MD_MAX72xx', () => {
  it.each([
    ['FC16_HW', 'fc16', '14,2'],
    ['PAROLA_HW', 'parola', '14,2'],
    ['PAROLA_HW', 'fc16', '9,2'],
  ])('as %s on %s modules puts row 2 of column 1 at %s', (type, layout, expected) => {
    const run = startRun(`MD_MAX72XX device(MD_MAX72XX::${type}, 10, 2);`, 'device.setPoint(2, 1, true);', '', layout);
    expect(listLitDots(run, 50)).toBe(expected);
  });

  it.each([
    ['TSL', '7,2'],
    ['TSR', '9,2'],
    ['TSU', '8,1'],
    ['TSD', '8,3'],
    ['TFLR', '7,2'],
    ['TFUD', '8,5'],
  ])('moves the dot at 8,2 with %s to %s', (kind, expected) => {
    const setup = `device.setPoint(2, 7, true); device.transform(MD_MAX72XX::${kind});`;
    expect(listLitDots(startRun('MD_MAX72XX device(MD_MAX72XX::FC16_HW, 11, 13, 10, 2);', setup), 50)).toBe(expected);
  });
});

describe('MD_Parola', () => {
  // The font has "a", a dot in the top row, and "b", a dot in the second.
  const GLOBALS = `MD_Parola device(MD_MAX72XX::FC16_HW, 10, 2);
    MD_MAX72XX::fontType_t font[] PROGMEM = {'F', 1, 'a', 'b', 8, 1, 1, 1, 2};`;

  it.each([
    ['PA_LEFT', '0,0 2,1'],
    ['PA_CENTER', '6,0 8,1'],
    ['PA_RIGHT', '13,0 15,1'],
  ])('prints with %s at %s', (alignment, expected) => {
    const run = startRun(GLOBALS, `device.setFont(font); device.setTextAlignment(${alignment}); device.print("ab");`);
    expect(listLitDots(run, 50)).toBe(expected);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('prints all digits of a number in its own font', () => {
    const [asNumber, asText] = ['17', '"17"'].map((value) =>
      listLitDots(startRun(GLOBALS, `device.print(${value});`), 50),
    );
    expect(asNumber).toBe(asText);
    expect(asText).toMatch(/^1,0 4,0 5,0 6,0 7,0 8,0 /);
  });

  it('scrolls in by one column for each frame, pauses and scrolls out', () => {
    const setup = 'device.setFont(font); device.displayText("ab", PA_LEFT, 100, 1000, PA_SCROLL_LEFT, PA_SCROLL_DOWN);';
    const run = startRun(GLOBALS, setup, 'device.displayAnimate(); delay(1);');
    expect([150, 350, 1700, 2550, 2680, 3600].map((timeMs) => listLitDots(run, timeMs))).toEqual([
      '15,0',
      '13,0 15,1',
      '0,0 2,1',
      '0,0 2,1',
      '0,1 2,2',
      '',
    ]);
  });

  it('ends every effect with the whole text after its entry, and with none after its exit', () => {
    const countDots =
      'int countDots() { int n = 0; for (int i = 0; i < 128; i++) n += device.getGraphicObject()->getPoint(i % 8, i / 8); return n; }';
    const setup = `device.setFont(font);
      for (int effect = PA_PRINT; effect <= PA_GROW_DOWN; effect++) {
        for (int exit = 0; exit <= effect; exit += effect) {
          device.displayText("ab", PA_CENTER, 0, 0, (textEffect_t)effect, (textEffect_t)exit);
          while (!device.displayAnimate()) {}
          Serial.println(countDots());
        }
      }`;
    expect(startRun(`${GLOBALS} ${countDots}`, setup).readSerialLines(5000).join('')).toBe('20'.repeat(28));
  });
});
