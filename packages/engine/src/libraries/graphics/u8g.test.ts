import { expect, it } from 'vitest';
import { PartRun } from '../../parts/testing/run-part';

const DISPLAYS = [
  '#include <U8g2lib.h>\nU8G2_SSD1306_128X64_NONAME_F_HW_I2C oled(U8G2_R0);',
  '#include <U8g2lib.h>\nU8G2_SSD1306_128X64_NONAME_2_HW_I2C oled(U8G2_R0, U8X8_PIN_NONE);',
  '#include <U8glib.h>\nU8GLIB_SSD1306_128X64 oled(U8G_I2C_OPT_NONE);',
];
const startRun = (globals, setup) =>
  new PartRun({ part: 'oledDisplay', pins: { vcc: 'VCC', gnd: 'GND', sda: 'A4', scl: 'A5' }, globals, setup });
const drawPicture = (globals, code) =>
  startRun(globals, `oled.begin(); oled.firstPage(); do { ${code} } while (oled.nextPage());`).readState(300).rows;

/** Returns the left, top, right and bottom lit pixel. */
function getLitBounds(rows) {
  const bitRows = rows.map((row) => BigInt(`0x${row}`).toString(2).padStart(128, '0'));
  const litRows = bitRows.filter((row) => row.includes('1'));
  const [left, right] = [
    Math.min(...litRows.map((row) => row.indexOf('1'))),
    Math.max(...litRows.map((row) => row.lastIndexOf('1'))),
  ];
  return [left, bitRows.indexOf(litRows[0]), right, bitRows.lastIndexOf(litRows.at(-1))];
}

it.each([
  ['oled.drawBox(3, 5, 10, 30);', [3, 5, 12, 34]],
  ['oled.drawDisc(64, 32, 10);', [54, 22, 74, 42]],
  ['oled.drawEllipse(64, 32, 20, 5);', [44, 27, 84, 37]],
  ['static byte bits[] = {0x02, 0x04}; oled.drawXBM(8, 7, 8, 2, bits);', [9, 7, 10, 8]],
  ['static byte bits[] = {0x02, 0x04}; oled.drawBitmap(8, 7, 1, 2, bits);', [13, 7, 14, 8]],
  ['oled.setFont(u8g2_font_7x13_tr); oled.drawStr(0, 20, "HH");', [0, 11, 12, 19]],
  ['oled.setFont(u8g_font_helvB14); oled.setFontPosTop(); oled.setCursor(4, 6); oled.print("H");', [4, 6, 12, 19]],
])('draws %s within %j, with a buffer of any size', (code, expected) => {
  const [rows, ...otherPictures] = DISPLAYS.map((globals) => drawPicture(globals, code));
  expect(getLitBounds(rows)).toEqual(expected);
  expect(otherPictures).toEqual([rows, rows]);
});

it('rotates the picture', () => {
  expect(getLitBounds(drawPicture(DISPLAYS[1].replace('R0', 'R2'), 'oled.drawBox(0, 0, 2, 20);'))).toEqual([
    126, 44, 127, 63,
  ]);
});

it('reports a missing begin()', () => {
  const run = startRun(DISPLAYS[0], 'oled.sendBuffer();');
  run.readState(10);
  expect(run.listDiagnosticCodes()).toContain('call-missing');
});
