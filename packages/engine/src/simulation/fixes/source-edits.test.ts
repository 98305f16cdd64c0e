import { expect, it } from 'vitest';
import {
  addAfterStart,
  addDelayAfterWrite,
  appendDelayToLoop,
  replacePinInSource,
  setPinModeInSource,
} from './source-edits';

it.each([
  ['pinMode(12, OUTPUT); delay(12); // digitalWrite(12, 1)', 'pinMode(13, OUTPUT); delay(12); // digitalWrite(12, 1)'],
  ['#define LED 12 // red\r\ntone(LED, 12); noTone( LED );', '#define LED 13 // red\r\ntone(LED, 12); noTone( LED );'],
  ['int led = 12, n = 12; print("led = 1"); s.attach(led);', 'int led = 13, n = 12; print("led = 1"); s.attach(led);'],
  ['int led = 12; digitalWrite(led, 1); led++;', null],
  ['pinMode(12, OUTPUT); digitalWrite(pins[0], 1);', null],
])('replaces pin 12 only where that is certain: %j', (source, expected) => {
  expect(replacePinInSource(source, '12', '13')).toBe(expected);
});

it.each([
  [
    'const int KEY = 2; void setup() { pinMode(KEY, INPUT); }',
    'const int KEY = 2; void setup() { pinMode(KEY, INPUT_PULLUP); }',
  ],
  [
    'void setup() { // once\r\n}\r\ndigitalRead(2);',
    'void setup() { // once\r\n  pinMode(2, INPUT_PULLUP);\r\n}\r\ndigitalRead(2);',
  ],
  ['void setup() { pinMode(2, INPUT); pinMode(2, OUTPUT); }', null],
  ['void setup() { for (int i = 2; i < 5; i++) pinMode(i, INPUT); }', null],
])('sets the mode of pin 2 only where no other call undoes it: %j', (source, expected) => {
  expect(setPinModeInSource(source, '2', 'INPUT_PULLUP')).toBe(expected);
});

it.each([
  ['{\r\n\tdigitalWrite(13, LOW); // off\r\n}', '{\r\n\tdigitalWrite(13, LOW); // off\r\n\tdelay(500);\r\n}'],
  ['if (isOff)\n  digitalWrite(13, LOW);\nelse f();', null],
])('adds a delay only after an unconditional write: %j', (source, expected) => {
  expect(addDelayAfterWrite(source, 2, 500)).toBe(expected);
});

it.each([
  [
    'void loop() {\r\n  if (a) { f("}"); } // for\r\n}',
    'void loop() {\r\n  if (a) { f("}"); } // for\r\n  delay(500);\r\n}',
  ],
  ['int n;\nvoid loop() { n++; }', 'int n;\nvoid loop() { n++; delay(500); }'],
  ['void loop() {\n  while (1) n++;\n}', null],
  ['void loop() {\n  if (n++) return;\n}', null],
  ['#define FOREVER for (;;)\nvoid loop() { FOREVER n++; }', null],
  ['void spin() {\n  for (;;) n++;\n}\nvoid loop() { spin(); }', null],
])('adds a delay to loop() only if every iteration reaches its end: %j', (source, expected) => {
  expect(appendDelayToLoop(source, 2, 500)).toBe(expected);
});

it.each([
  ['{\r\n\tlcd.init(); // start\r\n}', '{\r\n\tlcd.init(); // start\r\n\tlcd.backlight();\r\n}'],
  ['{\n  mylcd.init();\n  lcd.begin(16, 2);\n}', '{\n  mylcd.init();\n  lcd.begin(16, 2);\n  lcd.backlight();\n}'],
  ['{ if (isReady) lcd.init(); else wait(); }', null],
])('adds a call after an unconditional start of its object: %j', (source, expected) => {
  expect(addAfterStart(source, 'lcd', 'lcd.backlight();')).toBe(expected);
});
