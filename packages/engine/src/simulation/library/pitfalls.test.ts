import { describe, expect, it } from 'vitest';
import { compileSketch } from '../prepare-simulation';
import { runProgram, writeSketch } from '../testing/run-sketch';

const PRESS = [
  { atMs: 0, pin: '2', voltage: 5 },
  { atMs: 100, pin: '2', voltage: 0 },
];
const ATTACH = 'Serial.begin(9600); attachInterrupt(0, handlePress, FALLING);';

describe('a variable shared with an interrupt handler', () => {
  const runShared = (type: string, loop: string) =>
    runProgram(
      writeSketch(ATTACH, loop, `${type} flag; void set() { flag = 1; } void handlePress() { if (!flag) set(); }`),
      { events: PRESS, durationMs: 1 },
    ).codes;

  it.each(['while (!flag) {}', 'if (flag) digitalWrite(13, 0);'])('needs volatile for %s', (loop) => {
    expect(runShared('bool', loop)).toEqual(['missing-volatile']);
    expect(runShared('volatile bool', loop)).toEqual([]);
  });

  it('needs none behind noInterrupts()', () => {
    expect(runShared('int', 'noInterrupts(); if (flag) flag = 0; interrupts();')).toEqual([]);
  });
});

describe('time while interrupts are off', () => {
  const runHandler = (body: string) =>
    runProgram(
      writeSketch(
        ATTACH,
        '',
        `void handlePress() { long start = millis(); ${body} Serial.println(millis() - start); }`,
      ),
      { events: PRESS },
    );

  it('ends a delay early, with millis stopped', () => {
    const { codes, frame } = runHandler('delay(1000);');
    expect(codes).toEqual(['wait-in-interrupt']);
    expect(frame.serialLines).toMatchObject([{ text: '0', atMs: expect.closeTo(106, 0) }]);
  });

  it.each(['while (micros() - start * 1000 < 50000) {}', 'while (!Serial.available()) {}'])('never ends %s', (body) => {
    expect(runHandler(body)).toMatchObject({ codes: ['wait-in-interrupt'], lines: [] });
  });

  it.each([
    ['delayMicroseconds(9000);', '0'],
    ['interrupts(); delay(50);', '50'],
  ])('accepts %s', (body, elapsedMs) => {
    expect(runHandler(body)).toMatchObject({ codes: [], lines: [elapsedMs] });
  });

  it('loses the overflows that came meanwhile', () => {
    const setup = 'Serial.begin(9600); noInterrupts(); _delay_ms(100); interrupts(); Serial.println(millis());';
    expect(runProgram(writeSketch(setup))).toMatchObject({ codes: [], lines: ['1'] });
  });

  it('notes an edge that comes while the interrupt is detached', () => {
    const program = writeSketch(`${ATTACH} detachInterrupt(0); delay(200); ${ATTACH}`, '', 'void handlePress() {}');
    expect(runProgram(program, { events: PRESS }).frame.diagnostics).toMatchObject([
      { code: 'board-difference', severity: 'info' },
    ]);
  });
});

describe('line endings', () => {
  const runCommand = (serial: string, statement: string) =>
    runProgram(writeSketch(`Serial.begin(9600); String text = Serial.readString(); ${statement}`), {
      events: [{ atMs: 10, serial }],
    }).codes;

  it.each(['text.equalsIgnoreCase("ON");', 'if (text != "on") {}', 'strcmp(text.c_str(), "on");'])(
    'explains %s',
    (statement) => {
      expect(runCommand('on\r\n', statement)).toEqual(['serial-line-ending']);
      expect(runCommand('on', statement)).toEqual([]);
      expect(runCommand('off\n', statement)).toEqual([]);
    },
  );

  it.each(['text.trim(); if (text == "on") {}', 'if (text == "on" || text == "on\\n") {}'])(
    'accepts %s',
    (statement) => {
      expect(runCommand('on\n', statement)).toEqual([]);
    },
  );
});

describe('the Servo library', () => {
  const runServo = (setup: string) =>
    runProgram(writeSketch(`Serial.begin(9600); ${setup}`, '', '#include <Servo.h>\nServo arm;'));

  it('reads 93 degrees before any write', () => {
    const { lines } = runServo('arm.attach(5); Serial.println(arm.read()); Serial.println(arm.readMicroseconds());');
    expect(lines).toEqual(['93', '1502']);
  });

  it('names a missing attach, but accepts a write before it', () => {
    expect(runServo('arm.write(45);').frame.diagnostics).toMatchObject([
      { code: 'call-missing', params: { statement: 'arm.attach(…);' } },
    ]);
    expect(runServo('arm.write(45); delay(500); arm.attach(5);').codes).toEqual([]);
  });

  it('leaves pins 9 and 10 without PWM after detach', () => {
    expect(runServo('arm.attach(5); arm.detach(); analogWrite(10, 100);').codes).toEqual(['pin-not-pwm']);
  });

  it.each([
    [1000, '1000', []],
    [1100, '76', ['value-out-of-range']],
  ])('stores a lower limit of %d in 8 bits', (minUs, expectedUs, codes) => {
    const setup = `arm.attach(5, ${minUs}, 2000); arm.write(0); Serial.println(arm.readMicroseconds());`;
    expect(runServo(setup)).toMatchObject({ lines: [expectedUs], codes });
  });
});

it('takes a SoftwareSerial as a condition', () => {
  const program = writeSketch(
    'Serial.begin(9600); while (!port) {} Serial.print(1);',
    '',
    '#include <SoftwareSerial.h>\nSoftwareSerial port(2, 3);',
  );
  expect(runProgram(program).lines).toEqual(['1']);
});

it('keeps the pin levels through a restart by a null function pointer', () => {
  const program = writeSketch(
    'pinMode(13, OUTPUT); digitalWrite(13, !digitalRead(13)); delay(700); restart();',
    '',
    'void (*restart)();',
  );
  const { trace, codes } = runProgram(program);
  expect(
    trace.pinLevels
      .get('13')
      ?.listChanges()
      .map(([, level]) => level),
  ).toEqual([1, 0, 1]);
  expect(codes).toEqual(['board-difference']);
});

it.each([
  ['Serial println(1);', 'syntax:missingDot', { name: 'Serial', memberName: 'println' }],
  ['String text; text trim();', 'syntax:missingDot', { name: 'text', memberName: 'trim' }],
  ['println(1);', 'compiler:methodWithoutObject', { objectName: 'Serial', name: 'println' }],
  ['Serialbegin(9600);', 'compiler:methodWithoutObject', { objectName: 'Serial', name: 'begin' }],
  ['static byte samples[1900]; samples[0]++;', 'compiler:lowMemory', { freeByteCount: 148 }],
  ['static const byte table[32500] PROGMEM = {1}; pgm_read_byte(table);', 'compiler:flashDataTooLarge', {}],
])('explains %s', (setup, messageKey, params) => {
  expect(compileSketch(`void setup() { ${setup} } void loop() {}`).diagnostics).toMatchObject([{ messageKey, params }]);
});
