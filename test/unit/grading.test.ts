import { translateMessage } from '@blinkbench/cli/messages';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { describeCheck, gradeExercise, gradeGoal, runTask } from '@blinkbench/engine/grading';
import { createProgram } from '@blinkbench/engine/simulation';
import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';

const RESISTOR = ['resistor', { resistanceOhms: 220 }];
const createLedSchematic = (pin = 13, resistor = RESISTOR) =>
  buildSchematic({ r1: resistor, d1: 'led' }, `uno:${pin}-r1:1 r1:2-d1:anode d1:cathode-uno:GND1`);

const createBlockCircuit = (schematic, notation) => ({
  ...schematic,
  program: createProgram(parseBlockNotation(notation)),
});
const createTypedCircuit = (schematic, source) => ({ ...schematic, program: { blocks: null, generatedC: '', source } });
const createRoot = (name, ...statements) => [`${name}:`, ...statements].join('\n  ');
const createBlink = (pin, onMs, offMs) =>
  createRoot('loop', `digitalWrite(${pin}, HIGH)`, `wait(${onMs})`, `digitalWrite(${pin}, LOW)`, `wait(${offMs})`);

const gradeCircuit = (tests, circuit) => runTask(gradeGoal(tests, circuit));
const createBehavior = (expectation, inputs = []) => ({
  type: 'behavior',
  inputs,
  expect: [{ fromMs: 0, toMs: 4000, ...expectation }],
});

function getFailure(test, circuit, locale = 'en') {
  const check = gradeCircuit([test], circuit).testResults[0].checks.find(({ isPassed }) => !isPassed);
  return check && describeCheck(check, (message) => translateMessage(message, locale)).failure;
}

describe('a blink goal', () => {
  const blinkTest = createBehavior({ of: 'led', blinksEveryMs: 1000, onMs: 500 });
  const millisSketch = 'void setup() { pinMode(13, OUTPUT); } void loop() { digitalWrite(13, millis() % 1000 < 500); }';
  const parts = { r1: RESISTOR, d1: 'led' };

  it.each([
    ['blocks', createBlockCircuit(createLedSchematic(), createBlink(13, 500, 500))],
    ['another pin', createBlockCircuit(createLedSchematic(4), createBlink(4, 500, 500))],
    ['typed C with millis', createTypedCircuit(createLedSchematic(), millisSketch)],
    [
      'the resistor on the cathode',
      createBlockCircuit(
        buildSchematic(parts, 'uno:13-d1:anode d1:cathode-r1:1 r1:2-uno:GND2'),
        createBlink(13, 500, 500),
      ),
    ],
    [
      'a pin that sinks the current',
      createBlockCircuit(buildSchematic(parts, 'uno:5V-d1:anode d1:cathode-r1:1 r1:2-uno:7'), createBlink(7, 500, 500)),
    ],
    [
      'a breadboard',
      createBlockCircuit(
        buildSchematic(
          { ...parts, b: 'breadboard' },
          'uno:13-b:a5 b:c5-r1:1 r1:2-d1:anode d1:cathode-b:bn7 b:bn1-uno:GND1',
        ),
        createBlink(13, 500, 500),
      ),
    ],
  ])('passes with %s', (_name, circuit) => {
    expect(gradeCircuit([blinkTest], circuit)).toMatchObject({ isPassed: true, score: 100 });
  });

  it.each([
    [createBlink(13, 250, 250), 'The LED should turn on and off every 1 s, but it did so every 0.5 s.'],
    [createBlink(13, 200, 800), 'The LED should stay on for 0.5 s each time, but that lasted 0.2 s.'],
    [createRoot('setup', 'digitalWrite(13, HIGH)'), 'The LED should turn on and off every 1 s, but it stayed on.'],
    [
      createRoot('setup', createBlink(13, 500, 500).replace('loop', 'repeat 2').replaceAll('\n', '\n  ')),
      'The LED should turn on and off every 1 s, but it stopped after a few times.',
    ],
  ])('explains a wrong program (%#)', (notation, expectedFailure) => {
    expect(getFailure(blinkTest, createBlockCircuit(createLedSchematic(), notation))).toBe(expectedFailure);
  });
});

describe('a failed test', () => {
  const lightTest = createBehavior({ of: 'led', becomes: 'on', toMs: 2000 });
  const wrongPinCircuit = createBlockCircuit(createLedSchematic(), createBlink(12, 500, 500));

  it('reports the expected and the observed behaviour, in both languages', () => {
    expect(getFailure(lightTest, wrongPinCircuit)).toBe('The LED should be on within 2 s, but it stayed off.');
    expect(getFailure(lightTest, wrongPinCircuit, 'es')).toBe(
      'El LED debería estar encendido en 2 s como mucho, pero se quedó apagado.',
    );
  });

  it.each([
    ['pin-not-connected', wrongPinCircuit],
    ['led-no-resistor', createBlockCircuit(buildSchematic({ d1: 'led' }, 'uno:5V-d1:anode d1:cathode-uno:GND1'), '')],
    ['loop-timeout', createBlockCircuit(createLedSchematic(), createRoot('loop', 'digitalWrite(13, HIGH)'))],
    ['loop-timeout', createBlockCircuit(createLedSchematic(), 'setup:\n  wait(1500)\nloop:\n  digitalWrite(13, HIGH)')],
  ])('carries the diagnostic %s', (code, circuit) => {
    expect(gradeCircuit([lightTest], circuit).testResults[0]).toMatchObject({ isPassed: false, diagnostic: { code } });
  });

  it('contracts the Spanish article after the leg of an LED', () => {
    expect(getFailure({ type: 'connection', from: 'led:anode', to: 'uno:5V' }, wrongPinCircuit, 'es')).toBe(
      'La pata larga del LED debería conectarse con 5V, pero no hay conexión.',
    );
  });

  it('names a missing part', () => {
    expect(getFailure(createBehavior({ of: 'led.green', becomes: 'on' }), wrongPinCircuit)).toBe(
      "The circuit should include the green LED, but it isn't there yet.",
    );
  });
});

describe('scripted inputs', () => {
  const schematic = buildSchematic(
    { s1: 'pushButton', s2: 'pushButton', z: 'buzzer' },
    'uno:2-s1:1a s1:2a-uno:GND1 uno:3-s2:1a s2:2a-uno:GND2 uno:8-z:positive z:negative-uno:GND3',
  );
  const createPiano = (lowPin, highPin) =>
    createBlockCircuit(
      schematic,
      createRoot(
        'loop',
        `if digitalReadPullup(${lowPin}) == LOW:`,
        '  tone(8, 262)',
        `else if digitalReadPullup(${highPin}) == LOW:`,
        '  tone(8, 330)',
        'else:',
        '  noTone(8)',
        'wait(10)',
      ),
    );
  const tests = [262, 330].map((frequencyHz, index) =>
    createBehavior({ of: 'buzzer', becomes: frequencyHz, fromMs: 500, toMs: 700 }, [
      { atMs: 500, part: `pushButton#${index + 1}`, value: 1 },
    ]),
  );

  it('accepts equal parts in either order, and replays on the matching part', () => {
    expect(gradeCircuit(tests, createPiano(2, 3)).isPassed).toBe(true);
    const { isPassed, testResults } = gradeCircuit(tests, createPiano(3, 2));
    expect(isPassed).toBe(true);
    expect(testResults[0].replay).toEqual({ events: [{ atMs: 500, componentId: 's2', value: 1 }], durationMs: 700 });
  });

  it('scores the share of tests that hold', () => {
    expect(gradeCircuit(tests, createPiano(2, 2))).toMatchObject({ isPassed: false, score: 50 });
  });

  it('names the input in a failure', () => {
    const test = createBehavior({ of: 'buzzer', becomes: 440, fromMs: 500, toMs: 700 }, [
      { atMs: 500, part: 'pushButton', value: 1 },
    ]);
    expect(getFailure(test, createBlockCircuit(schematic, ''))).toBe(
      'When the push button is pressed, the buzzer should be at 440 Hz within 0.2 s, but it stayed silent.',
    );
  });

  const press = { atMs: 1000, part: 'pushButton', value: 1 };
  const createLevel = (stays, fromMs, toMs) => ({ of: 'buzzer', stays, fromMs, toMs });
  it.each([
    [[createLevel(440, 200, 1000)], [], 'The buzzer should stay at 440 Hz'],
    [[createLevel(440, 0, 3000)], [], 'The buzzer should stay at 440 Hz for 3 s'],
    [[createLevel(440, 200, 1000)], [press], 'The buzzer should stay at 440 Hz at first'],
    [[createLevel(440, 2200, 3000)], [press], 'When the push button is pressed, the buzzer should stay at 440 Hz'],
    [[createLevel(440, 3000, 4000)], [], 'The buzzer should be at 440 Hz within 3 s'],
    [
      [createLevel('off', 100, 400), createLevel(440, 600, 900)],
      [],
      'The buzzer should stay at 440 Hz from 0.6 s to 0.9 s into the run',
    ],
  ])('names a time window only where the expected level depends on it (%#)', (expectations, inputs, expectedClause) => {
    const test = { type: 'behavior', inputs, expect: expectations };
    expect(getFailure(test, createBlockCircuit(schematic, ''))).toBe(`${expectedClause}, but it stayed silent.`);
  });

  it.each([
    [
      { type: 'connection', from: 'buzzer:positive', to: 'uno:9' },
      "The + leg of the buzzer should lead to pin 9, but they aren't connected.",
      'El zumbador (pata +) debería conectarse con el pin 9, pero no hay conexión.',
    ],
    [
      { type: 'part', part: 'buzzer@9' },
      'The circuit should include the buzzer on pin 9, but none is wired to that pin yet.',
      'El circuito debería incluir el zumbador del pin 9, pero todavía falta esa conexión.',
    ],
    [
      createBehavior({ lastNumber: [1000, 2100], port: 'serial' }),
      'The program should print a number from 1000 to 2100, but it printed “7”.',
      'El programa debería imprimir un número de 1000 a 2100, pero imprimió «7».',
    ],
    [
      createBehavior({ lineCount: 0, port: 'serial' }),
      'The program should print nothing for 4 s, but it printed one line.',
      'El programa debería quedarse sin imprimir nada durante 4 s, pero imprimió una línea.',
    ],
  ])("formats a failure in the learner's terms (%#)", (test, expectedEnglish, expectedSpanish) => {
    const circuit = createBlockCircuit(schematic, createRoot('setup', 'print(7)'));
    expect(getFailure(test, circuit)).toBe(expectedEnglish);
    expect(getFailure(test, circuit, 'es')).toBe(expectedSpanish);
  });

  it('accepts a melody with or without rests, and rejects a wrong note', () => {
    const test = createBehavior({ of: 'buzzer', sequence: [{ is: 262, forMs: 300 }, { is: 294 }] });
    const createMelody = (...statements) =>
      createBlockCircuit(schematic, createRoot('setup', 'tone(8, 262)', 'wait(300)', ...statements));
    expect(getFailure(test, createMelody('tone(8, 294)'))).toBeUndefined();
    expect(getFailure(test, createMelody('noTone(8)', 'wait(50)', 'tone(8, 294)'))).toBeUndefined();
    expect(getFailure(test, createMelody('tone(8, 500)'))).toBe(
      'The buzzer should be at 294 Hz next, but it stayed at 500 Hz.',
    );
  });
});

describe('signals', () => {
  it.each([220, 1000])('measures brightness independently of a %i Ω resistor', (resistanceOhms) => {
    const circuit = createBlockCircuit(
      createLedSchematic(9, ['resistor', { resistanceOhms }]),
      createRoot('setup', 'analogWrite(9, 128)'),
    );
    expect(getFailure(createBehavior({ of: 'led', stays: 50, fromMs: 100 }), circuit)).toBeUndefined();
    expect(getFailure(createBehavior({ of: 'led', becomes: 25 }), circuit)).toContain('at 50% brightness');
  });

  it('distinguishes a fade from a blink', () => {
    const test = createBehavior({ of: 'led', ramps: 'up' });
    const fade = createRoot('loop', 'count level from 0 to 255 by 5:', '  analogWrite(9, level)', '  wait(20)');
    expect(getFailure(test, createBlockCircuit(createLedSchematic(9), fade))).toBeUndefined();
    expect(getFailure(test, createBlockCircuit(createLedSchematic(9), createBlink(9, 500, 500)))).toContain(
      'it jumped',
    );
  });

  it('ignores a change that is too short to see', () => {
    const notation = createRoot('loop', 'digitalWrite(13, LOW)', 'digitalWrite(13, HIGH)', 'wait(100)');
    const circuit = createBlockCircuit(createLedSchematic(), notation);
    expect(getFailure(createBehavior({ of: 'uno:13', stays: 'on' }), circuit)).toBeUndefined();
    expect(getFailure(createBehavior({ of: 'led', pulseCount: 1 }), circuit)).toBeUndefined();
  });

  it('reads a servo angle', () => {
    const schematic = buildSchematic({ m: 'servo' }, 'uno:9-m:signal uno:5V-m:vcc uno:GND1-m:gnd');
    const circuit = createBlockCircuit(schematic, createRoot('setup', 'servoWrite(9, 45)'));
    expect(getFailure(createBehavior({ of: 'servo', stays: 45, fromMs: 100 }), circuit)).toBeUndefined();
    expect(getFailure(createBehavior({ of: 'servo', stays: 120, fromMs: 100 }), circuit)).toContain('stayed at 45°');
  });
});

describe('serial text', () => {
  const counter = createBlockCircuit(
    buildSchematic({}, ''),
    createRoot('loop', 'change n by 1', 'print(join("A0 count: ", n))', 'wait(1000)'),
  );
  const createTextTest = (condition) => createBehavior({ port: 'serial', toMs: 2500, ...condition });

  it.each([
    [{ prints: ['COUNT:1', 'count: 2'] }, true],
    [{ prints: ['count: 2', 'count: 1'] }, false],
    [{ neverPrints: 'count: 4' }, true],
    [{ printsNumbers: [1, 2, [3, 4]] }, true],
    [{ printsNumbers: [1, 3] }, false],
    [{ lastNumber: 3 }, true],
    [{ lineCount: 2, fromMs: 500 }, true],
  ])('grades %j as %s', (condition, isExpectedToPass) => {
    expect(gradeCircuit([createTextTest(condition)], counter).isPassed).toBe(isExpectedToPass);
  });
});

describe('structure', () => {
  const circuit = createBlockCircuit(createLedSchematic(), createBlink(13, 500, 500));

  it.each([
    [{ type: 'connection', from: 'led:anode', to: 'uno:digital', through: 'resistor' }, undefined],
    [{ type: 'connection', from: 'led@13:cathode', to: 'uno:GND' }, undefined],
    [
      { type: 'connection', from: 'led:anode', to: 'uno:pwm' },
      "The long leg of the LED should lead to a pin marked ~, but they aren't connected.",
    ],
    [
      { type: 'part', part: 'resistor', resistanceOhms: [300, 500] },
      'The resistor should be 300 to 500 Ω, but it is 220 Ω.',
    ],
    [
      { type: 'part', part: 'led', onBreadboard: true },
      'The LED should have every leg in a breadboard hole, but a leg is outside.',
    ],
    [
      { type: 'allowedParts', partTypes: ['uno', 'led'] },
      'The circuit should use only the allowed parts, but it uses the resistor.',
    ],
    [{ type: 'code', uses: ['digitalWrite'], avoids: ['loop', 'variable', 'function'] }, undefined],
    [{ type: 'code', avoids: ['delay'] }, 'The program should work without wait (delay), but it uses it.'],
  ])('checks %j', (test, expectedFailure) => {
    expect(getFailure(test, circuit)?.replaceAll('\u00a0', ' ')).toBe(expectedFailure);
  });

  it('finds code features in blocks and in C, but not in comments or text', () => {
    const tests = [{ type: 'code', uses: ['loop', 'variable', 'function'] }];
    const notation = `${createRoot('setup', 'set n = 2', 'repeat n:', '  call flash')}\n${createRoot('function flash', 'wait(1)')}`;
    const source = 'void flash() {}\nvoid setup() { int n = 2; while (n--) flash(); }\nvoid loop() {}';
    const sourceWithQuotedKeywords =
      '// for (;;) n = 1;\nvoid setup() { Serial.println("while n = 1"); }\nvoid loop() {}';
    expect(gradeCircuit(tests, createBlockCircuit(circuit, notation)).isPassed).toBe(true);
    expect(gradeCircuit(tests, createTypedCircuit(circuit, source)).isPassed).toBe(true);
    expect(
      gradeCircuit(tests, createTypedCircuit(circuit, sourceWithQuotedKeywords)).testResults[0].checks.some(
        (check) => check.isPassed,
      ),
    ).toBe(false);
  });
});

describe('a C exercise', () => {
  const gradeBody = (exercise, body) =>
    runTask(gradeExercise(exercise, `#include <stdio.h>\nint main(void) {\n${body}\n}`));

  it.each([
    ['printf("Hello");', true],
    ['printf("Hello  \\r\\n");', true],
    ['printf("hello");', false],
    ['printf(" Hello");', false],
  ])('grades %s as %s', (body, isExpectedToPass) => {
    expect(gradeBody({ expectedOutput: 'Hello' }, body).isPassed).toBe(isExpectedToPass);
  });

  it('fails a printed answer on the second input', () => {
    const exercise = { input: '2', expectedOutput: '4', moreCases: [{ input: '5', expectedOutput: '10' }] };
    expect(gradeBody(exercise, 'int n; scanf("%d", &n); printf("%d", 2 * n);').isPassed).toBe(true);
    expect(gradeBody(exercise, 'printf("4");').caseResults.map(({ isPassed }) => isPassed)).toEqual([true, false]);
  });

  it('stops an endless loop with a diagnostic', () => {
    const { isPassed, caseResults } = gradeBody(
      { expectedOutput: 'Hello' },
      'printf("Hello"); int n = 0; while (1) n = !n;',
    );
    expect(isPassed).toBe(false);
    expect(caseResults[0].diagnostic?.severity).toBe('error');
  });
});
