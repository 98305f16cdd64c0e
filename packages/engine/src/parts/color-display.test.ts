import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

const PINS = { vcc: 'VCC', gnd: 'GND', cs: 10, dc: 9, rst: 'VCC', led: 'VCC', mosi: 11, miso: 12, sck: 13 };
const RED = 0xf800;
const startRun = (code, options = {}) =>
  new PartRun({
    part: 'colorDisplay',
    pins: PINS,
    globals: '#include <Adafruit_ILI9341.h>\nAdafruit_ILI9341 tft(10, 9);',
    setup: `tft.begin(); ${code}`,
    ...options,
  });
const listLitRows = ({ colorRuns }) => colorRuns.flatMap((runs, y) => (runs.length > 2 || runs[0] ? [[y, runs]] : []));

describe('colour display', () => {
  it.each([
    [0, [[2, [0, 1, RED, 1, 0, 238]]]],
    [1, [[1, [0, 237, RED, 1, 0, 2]]]],
    [2, [[317, [0, 238, RED, 1, 0, 1]]]],
    [3, [[318, [0, 2, RED, 1, 0, 237]]]],
  ])('at rotation %d puts the pixel at 1, 2 in its corner', (rotation, expected) => {
    const run = startRun(`tft.setRotation(${rotation}); tft.drawPixel(1, 2, ILI9341_RED);`);
    expect(listLitRows(run.readState(500))).toEqual(expected);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('clips a rectangle, and inverts', () => {
    const run = startRun(
      'tft.fillScreen(ILI9341_WHITE); tft.fillRect(230, -5, 50, 7, ILI9341_CYAN); tft.invertDisplay(true);',
    );
    expect(listLitRows(run.readState(1000))).toEqual([0, 1].map((y) => [y, [0, 230, RED, 10]]));
  });

  it('takes commands bit by bit, and without MADCTL is mirrored with blue first', () => {
    const run = startRun('', {
      pins: { ...PINS, cs: 'GND', mosi: [11, 220] },
      globals: 'void send(bool isData, byte value) { digitalWrite(9, isData); shiftOut(11, 13, MSBFIRST, value); }',
      setup: `${createOutputCode(9, 11, 13)} send(0, 0x11); send(0, 0x29); send(0, 0x2C); send(1, 0xF8); send(1, 0);`,
    });
    expect(listLitRows(run.readState(10))).toEqual([[0, [0, 239, 0x001f, 1]]]);
  });

  it('has 128 × 160 pixels as an ST7735', () => {
    const run = startRun('', {
      part: ['colorDisplay', { model: 'ST7735' }],
      globals: '#include <Adafruit_ST7735.h>\nAdafruit_ST7735 tft(10, 9, -1);',
      setup: 'tft.initR(INITR_BLACKTAB); tft.drawPixel(0, 159, ST77XX_RED);',
    });
    expect(listLitRows(run.readState(500))).toEqual([[159, [RED, 1, 0, 127]]]);
  });

  it('is off after a loss of power', () => {
    const run = startRun('tft.print("Hi");');
    expect(listLitRows(run.readState(500))).toHaveLength(7);
    run.setPowered(false);
    expect(run.readState(510)).toMatchObject({ isBacklightOn: false });
    run.setPowered(true);
    expect(run.readState(520)).toMatchObject({ colorRuns: [], isBacklightOn: true });
  });

  it('restores its picture on step back', () => {
    startRun('', { loop: 'tft.print(1);' }).expectReversibleSteps(20);
  });
});
