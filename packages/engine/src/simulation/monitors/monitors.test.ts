import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { buildLedCircuit, runProgram, writeBlocks, writeSketch } from '../testing/run-sketch';

const createBlinkCode = (pin: number) =>
  `digitalWrite(${pin}, HIGH); delay(200); digitalWrite(${pin}, LOW); delay(200);`;
const BUTTON_TO_SUPPLY = buildSchematic({ s1: 'pushButton' }, 'uno:2-s1:1a s1:2a-uno:5V');
const BUTTON_TO_GROUND = buildSchematic({ s1: 'pushButton' }, 'uno:2-s1:1a s1:2a-uno:GND1');
const SERVO_GLOBALS = '#include <Servo.h>\nServo arm;';

describe('faults of the program on its circuit', () => {
  it.each([
    ['floatingInput.digital', BUTTON_TO_SUPPLY, '', 'digitalRead(2);'],
    ['floatingInput.digital', BUTTON_TO_SUPPLY, 'attachInterrupt(0, loop, RISING);', ''],
    ['floatingInput.unwired', undefined, 'randomSeed(analogRead(A0));', 'analogRead(A0);'],
    ['floatingInput.reference', buildSchematic({}, 'uno:A0-uno:3V3'), 'analogReference(EXTERNAL);', 'analogRead(A0);'],
    ['usage.notOutput', buildLedCircuit(7), '', createBlinkCode(7)],
    ['usage.stuck.switchHigh', BUTTON_TO_SUPPLY, 'pinMode(2, INPUT_PULLUP);', 'digitalRead(2);'],
    ['usage.unwired', buildLedCircuit(7), 'pinMode(7, 1); pinMode(8, 1);', createBlinkCode(8) + createBlinkCode(7)],
    ['pinNotPwm.noTimer', buildLedCircuit(7), 'analogWrite(7, 100);', ''],
    ['pinNotPwm.tone', undefined, 'tone(8, 440); analogWrite(3, 100);', ''],
    ['pinNotPwm.tone', undefined, 'analogWrite(11, 100); tone(8, 440);', ''],
    ['pinNotPwm.servo', undefined, 'arm.attach(5); analogWrite(9, 100);', ''],
    ['usage.otherPin.output', buildLedCircuit(13), 'pinMode(12, OUTPUT);', createBlinkCode(12)],
    ['usage.otherPin.output', buildLedCircuit(12), 'pinMode(13, OUTPUT);', createBlinkCode(13)],
    ['serialPinConflict', buildLedCircuit(1), 'Serial.begin(9600); pinMode(1, OUTPUT);', createBlinkCode(1)],
    ['serialNotStarted', undefined, 'Serial.println(1); Serial.println(2);', ''],
    [
      'waitMissing.alwaysOn',
      buildLedCircuit(7),
      'pinMode(7, 1);',
      'digitalWrite(7, 1); delay(500); digitalWrite(7, 0);',
    ],
    [
      'waitMissing.alwaysOff',
      buildLedCircuit(7),
      'pinMode(7, 1);',
      'digitalWrite(7, 1); digitalWrite(7, 0); delay(500);',
    ],
    ['waitMissing.alwaysOn', undefined, 'pinMode(13, 1);', 'digitalWrite(13, 1); delay(500); digitalWrite(13, 0);'],
    ['outOfRange.pin', undefined, 'digitalWrite(99, HIGH);', ''],
    ['outOfRange.analogPin', undefined, 'analogRead(7);', ''],
    ['outOfRange.interrupt', undefined, 'attachInterrupt(digitalPinToInterrupt(4), loop, RISING);', ''],
    ['outOfRange.duty', buildLedCircuit(9), 'analogWrite(9, 1023);', ''],
    ['outOfRange.angle', undefined, 'arm.attach(9); arm.write(200);', ''],
    ['outOfRange.delay', undefined, 'int seconds = 60; delay(seconds * 1000);', ''],
  ])('reports %s (%#)', (messageName, schematic, setup, loop) => {
    const { diagnostics } = runProgram(writeSketch(setup, loop, SERVO_GLOBALS), { schematic }).frame;
    expect(diagnostics).toMatchObject([
      { messageKey: expect.stringMatching(`:${messageName}$`), line: expect.any(Number) },
    ]);
  });

  it.each([
    ['noise as a random seed', undefined, 'randomSeed(analogRead(A0));', ''],
    ['a level set before the mode', buildLedCircuit(7), 'digitalWrite(7, HIGH); pinMode(7, OUTPUT);', ''],
    ['a pull-up enabled by digitalWrite', BUTTON_TO_GROUND, 'digitalWrite(2, HIGH);', 'digitalRead(2);'],
    ['a pull-up enabled after the interrupt', undefined, 'attachInterrupt(0, loop, LOW + 2); pinMode(2, 2);', ''],
    ['the built-in LED beside an idle load', buildLedCircuit(7), 'pinMode(7, 1); pinMode(13, 1);', createBlinkCode(13)],
    ['full and zero duty with no timer', buildLedCircuit(7), 'analogWrite(7, 255); analogWrite(7, 0);', ''],
    [
      'a level chosen from an input',
      buildSchematic(
        { r: 220, d: 'led', s: 'pushButton' },
        'uno:7-r:1 r:2-d:anode d:cathode-uno:GND1 uno:2-s:1a s:2a-uno:GND2',
      ),
      'pinMode(7, OUTPUT); pinMode(2, INPUT_PULLUP);',
      'digitalWrite(7, LOW); if (digitalRead(2)) digitalWrite(7, HIGH); delay(100);',
    ],
    [
      'outputs cleared and then set',
      buildLedCircuit(7),
      'pinMode(7, OUTPUT); pinMode(8, OUTPUT);',
      'digitalWrite(7, LOW); digitalWrite(8, LOW); digitalWrite(7, HIGH); delay(100);',
    ],
    [
      'a deliberate short flash',
      buildLedCircuit(7),
      'pinMode(7, OUTPUT);',
      'digitalWrite(7, HIGH); delayMicroseconds(500); digitalWrite(7, LOW); delay(100);',
    ],
  ])('accepts %s', (_name, schematic, setup, loop) => {
    expect(runProgram(writeSketch(setup, loop), { schematic }).codes).toEqual([]);
  });

  it('names the block after which a wait is missing', () => {
    const program = writeBlocks('loop:', '  digitalWrite(7, HIGH)', '  wait(500)', '  digitalWrite(7, LOW)');
    expect(runProgram(program, { schematic: buildLedCircuit(7) }).frame.diagnostics).toMatchObject([
      { code: 'wait-missing', blockId: 'b4', componentIds: ['d1'], pinIds: ['uno:7'] },
    ]);
  });

  it('reads the same noise from a floating pin in every run', () => {
    const program = writeSketch('Serial.begin(9600);', 'Serial.println(digitalRead(2)); delay(50);');
    const { lines } = runProgram(program);
    expect(new Set(lines)).toEqual(new Set(['0', '1']));
    expect(runProgram(program).lines).toEqual(lines);
  });

  it('measures no pulse on a floating pin, in a paced run too', () => {
    const program = writeSketch('Serial.begin(9600); Serial.print(pulseIn(2, HIGH));');
    expect(runProgram(program, { isReversible: true })).toMatchObject({ lines: ['0'], codes: ['floating-input'] });
  });

  it('keeps an LED on pin 1 lit while Serial is on', () => {
    const program = writeSketch('pinMode(1, OUTPUT); Serial.begin(9600); digitalWrite(1, LOW);');
    const { parts } = runProgram(program, { schematic: buildLedCircuit(1) }).frame;
    expect(parts.d1).toMatchObject({ currentMa: expect.closeTo(13.636, 2) });
  });

  it('stops at the statement that shorts an output', () => {
    const program = writeSketch('pinMode(5, OUTPUT); delay(300);', 'digitalWrite(5, HIGH); delay(1000);');
    expect(runProgram(program, { schematic: buildSchematic({}, 'uno:5-uno:GND1') }).frame).toMatchObject({
      isStopped: true,
      timeMs: expect.closeTo(300, 0),
      diagnostics: [{ code: 'short-circuit', line: 3 }],
    });
  });
});

describe('loop timeout', () => {
  it.each([
    ['b1', ['loop:']],
    ['b1', ['loop:', '  repeat 3:', '    print(1)']],
    ['b2', ['loop:', '  while 1 < 2:', '    print(1)', '  wait(10)']],
  ])('names the loop block %s of %j', (blockId, lines) => {
    const { diagnostics } = runProgram(writeBlocks(...lines), { durationMs: 6000 }).frame;
    expect(diagnostics).toMatchObject([{ code: 'loop-timeout', blockId }]);
  });

  it.each([
    ['blocks with no wait', writeBlocks('loop:', '  digitalWrite(13, HIGH)')],
    ['blocks that only poll', writeBlocks('loop:', '  digitalWrite(13, digitalReadPullup(2))')],
    ['blocks that wait 0 ms', writeBlocks('loop:', '  wait(0)')],
    ['an empty loop block', writeBlocks('loop:')],
    ['a sketch that toggles a pin', writeSketch('', 'digitalWrite(13, HIGH); digitalWrite(13, LOW);')],
    ['a sketch that counts in a byte', writeSketch('', 'count++;', 'byte count;')],
    ['an endless computation in setup', writeSketch('for (byte i = 0; i < 300; i++) total += i;', '', 'int total;')],
  ])('stops %s after 5 s', (_name, program) => {
    const { codes, frame } = runProgram(program, { durationMs: 12_000 });
    expect(codes[0]).toBe('loop-timeout');
    expect(frame.timeMs).toBeCloseTo(5000, 0);
  });

  it.each([
    ['a wait until block', writeBlocks('loop:', '  waitUntil(digitalReadPullup(2) == LOW)')],
    ['blocks with no loop block', writeBlocks('setup:', '  digitalWrite(13, HIGH)')],
    ['one long wait', writeSketch('', 'delay(11000);')],
    ['polling the clock', writeSketch('', 'if (millis() == 99999) digitalWrite(13, HIGH);')],
    ['polling an input', writeSketch('pinMode(2, INPUT_PULLUP); while (digitalRead(2));')],
    ['polling serial', writeSketch('Serial.begin(9600);', 'Serial.available();')],
    ['a long serial timeout', writeSketch('Serial.begin(9600); Serial.setTimeout(60000); Serial.parseInt();')],
    ['an interrupt', writeSketch('pinMode(2, 2); attachInterrupt(0, loop, FALLING);', 'digitalWrite(13, LOW);')],
    ['a sketch that only prints', writeSketch('Serial.begin(9600);', 'Serial.println(1);')],
    ['outputs held by an inner loop', writeSketch('', 'for (int pin = 2; pin < 6; pin++) analogWrite(pin, 255);')],
    ['a loop that computes the same text', writeSketch('', 'text = String("a") + 1 + "b";', 'String text;')],
    ['an endless loop that only continues', writeSketch('', 'while (true) { continue; }')],
    ['an empty endless loop', writeSketch('', 'while (1);')],
    ['microsecond waits', writeSketch('', 'delayMicroseconds(1000);')],
  ])('accepts %s', (_name, program) => {
    expect(runProgram(program, { durationMs: 12_000 }).codes).toEqual([]);
  });
});

it('does not stop an idle loop whose iteration is longer than a slice of a live run', () => {
  const sketch = writeSketch('pinMode(13, OUTPUT);', 'for (int i = 0; i < 600; i++) digitalWrite(13, HIGH);');
  expect(runProgram(sketch, { durationMs: 5100, isReversible: true }).codes).toEqual([]);
});
