import { describe, expect, it } from 'vitest';
import { KIT_LIBRARIES } from '.';
import { compileProgram } from '../c';
import { buildSchematic } from '../circuit/testing';
import { compileSketch } from '../simulation';
import { SKETCH_LIBRARIES } from '../simulation/library';
import { runProgram, writeSketch } from '../simulation/testing/run-sketch';
import { DEVICES, runDeviceSketch } from './testing/device-sketches';

const createEvent = (atMs: number, value: string | number, input?: string) => ({
  atMs,
  componentId: 'part',
  value,
  input,
});
const countLitPixels = (state: object) =>
  [...(state as { rows: string[] }).rows.join('')].reduce(
    (sum, digit) => sum + Number.parseInt(digit, 16).toString(2).replaceAll('0', '').length,
    0,
  );

// In a library, a body is checked only at its first use.
it.each(KIT_LIBRARIES.filter(({ source }) => typeof source === 'string'))('compiles all of $headers.0', (library) => {
  const libraries = SKETCH_LIBRARIES.map((other) => (other === library ? { ...library, source: undefined } : other));
  const source = `#include <${library.headers[0]}>\n${library.source}\nvoid setup() {}\nvoid loop() {}`;
  const files = [{ name: 'library.h', text: source }];
  const { diagnostics } = compileProgram('#include "library.h"', { profile: 'sketch', libraries, files });
  expect(diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
});

describe('character displays', () => {
  it.each([
    ['LiquidCrystal_I2C device(0x27, 16, 2);', 'device.begin();'],
    ['LiquidCrystal_I2C device(0x27, 2, 1, 0, 4, 5, 6, 7, 3, POSITIVE);', 'device.begin(16, 2);'],
  ])('starts %s', (declaration, start) => {
    const globals = `#include <LiquidCrystal_I2C.h>\n${declaration}`;
    const { frame, codes } = runDeviceSketch({
      type: 'i2cLcd',
      globals,
      setup: `${start} device.printstr("Hi"); device.blink_on();`,
    });
    expect(frame.parts.part).toMatchObject({
      lines: ['Hi'.padEnd(16), ''.padEnd(16)],
      isBacklightOn: true,
      isBlinkOn: true,
    });
    expect(codes).toEqual([]);
  });

  it.each([
    ['device.print("ab"); device.scrollDisplayRight();', { lines: [' ab'.padEnd(16), ''.padEnd(16)] }],
    [
      'device.setCursor(4, 0); device.leftToRight(); device.autoscroll(); device.print("ab"); device.noAutoscroll(); device.print("c");',
      { lines: ['  abc'.padEnd(16), ''.padEnd(16)] },
    ],
    ['device.cursor_on(); device.blink(); device.blink_off();', { isUnderlineOn: true, isBlinkOn: false }],
    ['device.cursor(); device.cursor_off(); device.noDisplay();', { isUnderlineOn: false, isDisplayOn: false }],
  ])('follows the HD44780 datasheet in %s', (statements, expectedState) => {
    expect(runDeviceSketch({ type: 'i2cLcd', setup: `device.init(); ${statements}` }).frame.parts.part).toMatchObject(
      expectedState,
    );
  });

  it('takes a custom character of seven rows', () => {
    const setup =
      'byte bar[] = {4, 4, 4, 4, 4, 4, 4}; device.begin(16, 2); device.createChar(1, bar); device.home(); device.write(1);';
    const { frame, codes } = runDeviceSketch({ type: 'characterLcd', setup });
    expect([frame.parts.part, codes]).toMatchObject([{ lines: ['\x01'.padEnd(16), ''.padEnd(16)] }, []]);
  });

  it('reports a missing init once', () => {
    expect(runDeviceSketch({ type: 'i2cLcd', setup: 'device.backlight();\ndevice.clear();' }).codes).toEqual([
      'call-missing',
    ]);
  });

  it('writes from the right on an 8-bit bus with RW', () => {
    const { frame, codes } = runDeviceSketch({
      type: 'characterLcd',
      wiring: '5V-vdd GND1-vss GND2-v0 12-rs 11-rw 10-e 2-d0 3-d1 4-d2 5-d3 6-d4 7-d5 8-d6 9-d7',
      globals: '#include <LiquidCrystal.h>\nLiquidCrystal device(12, 11, 10, 2, 3, 4, 5, 6, 7, 8, 9);',
      setup: 'device.begin(16, 2); device.setCursor(2, 7); device.rightToLeft(); device.write("abc"); device.cursor();',
    });
    expect(frame.parts.part).toMatchObject({ lines: [''.padEnd(16), 'cba'.padEnd(16)], isUnderlineOn: true });
    expect(codes).toEqual([]);
  });
});

describe('the OLED library', () => {
  const START = 'Serial.println(device.begin(SSD1306_SWITCHCAPVCC, 0x3C)); device.clearDisplay();';
  const drawPicture = (statements: string, globals = '') =>
    runDeviceSketch({
      type: 'oledDisplay',
      globals: `${DEVICES.oledDisplay[1]}\n${globals}`,
      setup: `${START} ${statements} device.display();`,
    });

  it.each([
    ['device.setTextColor(WHITE); device.print("L");', 11],
    ['device.setTextColor(BLACK, WHITE); device.setTextSize(2); device.print("L");', 4 * (48 - 11)],
    ['device.invertDisplay(true); device.dim(true); device.drawPixel(0, 0, WHITE);', 8191],
    ['device.fillRect(0, 0, 5, 5, WHITE); device.startscrolldiagleft(0, 7); device.stopscroll();', 25],
    [
      `GFXcanvas1 canvas(12, 5); canvas.setRotation(1); canvas.fillRect(3, 0, 9, 99, 1); canvas.drawPixel(4, 9, 0);
      device.drawBitmap(0, 0, canvas.getBuffer(), 12, 5, canvas.getPixel(4, 8));`,
      23,
    ],
  ])('draws %s', (statements, litCount) => {
    const { frame, codes } = drawPicture(statements);
    expect([countLitPixels(frame.parts.part), codes]).toEqual([litCount, []]);
  });

  it.each(['128, 64, 9, 10, 11, 13, 12', '128, 64, &SPI, 6, 8, 7', '9, 10, 11, 13, 12'])(
    'refuses SPI pins: %s',
    (values) => {
      const { frame } = runProgram(
        writeSketch('', '', `#include <Adafruit_SSD1306.h>\nAdafruit_SSD1306 oled(${values});`),
      );
      expect(frame.diagnostics).toMatchObject([{ messageKey: 'simulation:spiOledUnsupported', line: 2 }]);
    },
  );

  it('gives a named font the size of the real one', () => {
    const { lines } = drawPicture(
      `int16_t x, y; uint16_t w, h; device.setFont(&FreeSansBold18pt7b); device.getTextBounds("0", 0, 30, &x, &y, &w, &h);
      device.setTextColor(WHITE); device.setCursor(0, 30); device.print("0");
      Serial.println(String(y) + ' ' + h + ' ' + device.getCursorX());`,
      '#include <Fonts/FreeSansBold18pt7b.h>',
    );
    expect(lines[1]).toBe('6 25 19');
  });

  it.each([
    [300, '1', []],
    [600, '0', ['out-of-memory']],
  ])('beside an array of %i bytes, begin returns %s', (byteCount, result, expectedCodes) => {
    const { lines, codes } = drawPicture('samples[0]++;', `byte samples[${byteCount}];`);
    expect([lines[0], codes]).toEqual([result, expectedCodes]);
  });
});

it('notifies a keypad listener of every state of a key', () => {
  const { lines } = runDeviceSketch(
    {
      type: 'keypad',
      globals: `${DEVICES.keypad[1]}\nvoid printEvent(KeypadEvent key) { Serial.println(String(key) + device.getState()); }`,
      setup: 'device.addEventListener(printEvent); device.setHoldTime(200); device.setDebounceTime(5);',
      loop: "if (device.getKeys() && device.isPressed('8')) Serial.println(device.keyStateChanged());",
    },
    { events: [createEvent(100, '8'), createEvent(400, '')], durationMs: 500 },
  );
  expect(lines).toEqual(['81', '1', '82', '83', '80']);
});

it('lists keys that go down together row by row, as the real keypad library does', () => {
  const loop = 'if (device.getKeys()) for (int index = 0; index < 8; index++) Serial.print(device.key[index].kchar);';
  const events = ['9', '8'].map((pin) => ({ atMs: 0, pin, voltage: 0 }));
  expect(runDeviceSketch({ type: 'keypad', setup: '', loop }, { events, durationMs: 100 }).lines).toEqual(['123A456B']);
});

it('reads a temperature below zero through the unified interface', () => {
  const { lines } = runDeviceSketch(
    {
      type: 'humiditySensor',
      globals: '#include <DHT_U.h>\nDHT_Unified device(2, DHT22); sensors_event_t event; sensor_t sensor;',
      setup: `device.begin(); device.temperature().getEvent(&event); device.humidity().getSensor(&sensor);
        Serial.println(String(event.temperature) + sensor.name + sensor.max_value);`,
    },
    { events: [createEvent(0, -12.5, 'temperatureC')] },
  );
  expect(lines).toEqual(['-12.50DHT22100.00']);
});

it('shows digits and letters on a MAX7219', () => {
  const setup =
    "device.shutdown(0, false); device.setDigit(0, 0, 12, true); device.setChar(0, 1, 'H', false); device.setChar(0, 2, 'z', false);";
  expect(runDeviceSketch({ type: 'ledMatrix', setup }).frame.parts.part).toMatchObject({
    modules: [[0x8d, 0x37, 0, 0, 0, 0, 0, 0]],
  });
});

it('drives one digit whose common is tied to ground', () => {
  const segments = [...'abcdefg'];
  const schematic = buildSchematic(
    { digit: 'sevenSegment', ...Object.fromEntries(segments.map((name) => [name, 330])) },
    `uno:GND1-digit:common1 ${segments.map((name, index) => `uno:${index + 2}-${name}:1 ${name}:2-digit:${name}`).join(' ')}`,
  );
  const sketch = writeSketch(
    'byte digitPins[] = {}; byte pins[] = {2, 3, 4, 5, 6, 7, 8}; digit.begin(COMMON_CATHODE, 1, digitPins, pins, true, true, false, true);',
    'digit.setNumber(4); digit.refreshDisplay();',
    '#include <SevSeg.h>\nSevSeg digit;',
  );
  const { frame, codes } = runProgram(sketch, { schematic, durationMs: 200 });
  expect([frame.parts.digit, codes]).toMatchObject([{ digits: [0x66] }, []]);
});

it('measures a distance by median and from Timer2', () => {
  const { lines } = runDeviceSketch(
    {
      type: 'ultrasonicSensor',
      globals: `${DEVICES.ultrasonicSensor[1]}\nvoid checkEcho() { device.check_timer(); }`,
      setup: `Serial.println(device.convert_cm(device.ping_median(3))); delay(60); device.ping_timer(checkEcho); delay(60);
        Serial.println(device.ping_result / US_ROUNDTRIP_CM);`,
    },
    { events: [createEvent(0, 20)] },
  );
  expect(lines).toEqual(['20', '20']);
});

it("sets the clock to the build time, and keeps bytes in the clock's RAM", () => {
  const setup = `device.begin(); delay(1500); device.adjust(DateTime(__DATE__, __TIME__)); device.writenvram(3, 42);
    device.writeSqwPinMode(DS1307_ON); Serial.println(device.now().timestamp() + ' ' + device.readnvram(3) + ' ' + device.readSqwPinMode());`;
  expect(runDeviceSketch({ type: 'realTimeClock', setup }).lines).toEqual(['2026-01-01T12:00:00 42 128']);
});

it.each(['SPI_MODE0', 'SPI_MODE1', 'SPI_MODE2', 'SPI_MODE3'])(
  'reads back what it sends through a wire in %s',
  (mode) => {
    const setup = `Serial.begin(9600); SPI.begin(); SPI.beginTransaction(SPISettings(1000000, LSBFIRST, ${mode}));
    SPI.setClockDivider(SPI_CLOCK_DIV8); char text[] = "ok"; SPI.transfer(text, 2); Serial.println(text + String(SPI.transfer16(0x12C4), HEX));`;
    const schematic = buildSchematic({}, 'uno:11-uno:12');
    expect(runProgram(writeSketch(setup, '', '#include <SPI.h>'), { schematic }).lines).toEqual(['ok12c4']);
  },
);

it('starts with the given EEPROM bytes, and reverts a write on step back', () => {
  const sketch = writeSketch('EEPROM[0]++;\ndelay(5000);', '', '#include <EEPROM.h>');
  const { simulation } = runProgram(sketch, { eepromBytes: [7], isReversible: true });
  expect(simulation.readEeprom()).toEqual([8]);
  while (simulation.stepBack());
  expect(simulation.readEeprom()[0]).toBe(7);
});

it.each([
  [11, 1, []],
  [12, 0, ['value-out-of-range']],
])('of 16 Servo objects, that with index %i drives %i pins', (index, pinCount, expectedCodes) => {
  const setup = `servos[${index}].attach(9); servos[${index}].write(10);`;
  const { trace, codes } = runProgram(writeSketch(setup, '', '#include <Servo.h>\nServo servos[16];'));
  expect([trace.pinWaveforms.size, codes]).toEqual([pinCount, expectedCodes]);
});

it('joins 40 Strings in the memory of one, and leaves the first as it was', () => {
  const setup = `Serial.begin(9600); String word = "0123456789"; String text = word${' + word'.repeat(39)};
    Serial.println(word + ' ' + text.length());`;
  expect(runProgram(writeSketch(setup)).lines).toEqual(['0123456789 400']);
});

it('restarts the watchdog from assembly', () => {
  const sketch = writeSketch(
    'Serial.begin(9600); Serial.println(1); wdt_enable(WDTO_60MS);',
    'asm volatile("WDR"); delay(10);',
    '#include <avr/wdt.h>',
  );
  expect(runProgram(sketch, { durationMs: 300 }).lines).toEqual(['1']);
});

it('sets and clears bits with wiring_private.h', () => {
  const setup = 'Serial.begin(9600); sbi(DDRB, 5); sbi(DDRB, 0); cbi(DDRB, 0); Serial.println(DDRB);';
  expect(runProgram(writeSketch(setup, '', '#include <wiring_private.h>')).lines).toEqual(['32']);
});

it('shows a library object by its class in the debugger', () => {
  const { variables } = runDeviceSketch({ type: 'stepperMotor', setup: '' }).simulation.readValues();
  expect(JSON.stringify(variables)).not.toContain('stepsPerTurn');
  expect(variables).toMatchObject([{ name: 'device' }]);
});

it.each([
  ['LiquidCrystal lcd(1, 2, 3, 4, 5, 6);', 'LiquidCrystal.h'],
  ['DateTime now;', 'RTClib.h'],
  ['int value = EEPROM.read(0);', 'EEPROM.h'],
  ['const void *font = &FreeMono9pt7b;', 'Fonts/FreeMono9pt7b.h'],
])('names the header that %s needs', (declaration, header) => {
  expect(JSON.stringify(compileSketch(`${declaration} void setup() {} void loop() {}`).diagnostics)).toContain(
    `"${header}"`,
  );
});
