import { expect, it } from 'vitest';
import { PartRun } from '../../parts/testing/run-part';

const startRun = (code, { strip = 'WS2812B, 6, GRB', globals = '', loop = '' } = {}) =>
  new PartRun({
    part: ['pixelStrip', { pixelCount: 3 }],
    pins: { vcc: 'VCC', gnd: 'GND', din: 6 },
    globals: `#include <FastLED.h>\nCRGB leds[3];\n${globals}`,
    setup: `Serial.begin(115200); FastLED.addLeds<${strip}>(leds, 3); ${code} FastLED.show();`,
    loop,
  });

it.each([
  ['leds[0] = CRGB::Orange; leds[1].setRGB(1, 2, 3); leds[2].blue = 9;', 'ffa500 010203 000009'],
  [
    'leds[0] = CHSV(HUE_GREEN, 255, 255); leds[1] = CHSV(16, 255, 255); leds[2] = CHSV(90, 0, 255);',
    '00ff00 d42b00 ffffff',
  ],
  ['fill_solid(leds, 2, CRGB::White); FastLED.setBrightness(64);', '404040 404040 000000'],
  ['fill_solid(leds, 3, 0xFFFFFF); FastLED.setCorrection(TypicalLEDStrip);', 'ffb0f0 ffb0f0 ffb0f0'],
  ['leds[1] = CRGB(200, 100, 0); fadeToBlackBy(leds, 3, 128); leds[1] += CRGB(200, 0, 0);', '000000 ff3200 000000'],
  ['leds[1] = CRGB::Red; blur1d(leds, 3, 128);', '400000 7f0000 400000'],
  ['for (int i = 0; i < 3; i++) leds[i] = ColorFromPalette(RainbowColors_p, 80 * i);', 'ff0000 56d500 0000ff'],
  [
    'CRGBPalette16 p = ramp; p[1] = CRGB::Blue; for (int i = 0; i < 3; i++) leds[i] = ColorFromPalette(p, 16 - 16 * i);',
    '0000ff 000000 ff8000',
  ],
  [
    'leds[0] = CRGB::Red; if (leds[0] && !leds[1] && leds[0] != leds[1]) leds[2] = HeatColor(255);',
    'ff0000 000000 fffffc',
  ],
  ['fill_rainbow(leds, 3, 0); FastLED.clear();', '000000 000000 000000'],
])('shows %s as %s', (code, expected) => {
  const run = startRun(code, { globals: 'DEFINE_GRADIENT_PALETTE(ramp) {0, 0, 0, 0, 255, 255, 128, 0};' });
  expect(run.readState(20).colors.join(' ')).toBe(expected);
  expect(run.listDiagnosticCodes()).toEqual([]);
});

it.each([
  ['NEOPIXEL, 6', 'ff0000'],
  ['WS2812, 6, RGB', '00ff00'],
])('with addLeds<%s> shows red as %s on a strip that takes green first', (strip, expected) => {
  expect(startRun('leds[0] = CRGB::Red;', { strip }).readState(10).colors[0]).toBe(expected);
});

it('runs each timed block at its own interval', () => {
  const loop =
    'EVERY_N_MILLISECONDS(400) { Serial.println("a"); }\nEVERY_N_SECONDS(1) { Serial.println("b"); }\nFastLED.delay(1);';
  expect(startRun('', { loop }).readSerialLines(1300).join('')).toBe('aaba');
});
