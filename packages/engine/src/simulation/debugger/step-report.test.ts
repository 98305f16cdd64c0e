import { translateMessage } from '@blinkbench/cli/messages';
import { expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { addConnectedParts } from '../../wiring';
import { buildLedCircuit, startProgram, writeBlocks, writeSketch } from '../testing/run-sketch';

function collectReports(program, stepCount: number, setup = {}) {
  const simulation = startProgram(program, { isReversible: true, ...setup });
  simulation.step();
  const reports = Array.from({ length: stepCount }, () => {
    simulation.step();
    return simulation.getFrame().debug.lastStep;
  });
  return { simulation, reports };
}

const SENSOR_CIRCUIT = buildSchematic({ s: 'lightSensor' }, 'uno:5V-s:vcc uno:GND1-s:gnd s:out-uno:A0');

const KIT = addConnectedParts(buildSchematic(), [
  { type: 'i2cLcd' },
  { type: 'dcMotor', label: 'Fan' },
  { type: 'relayModule' },
  { type: 'pixelStrip' },
  { type: 'sevenSegment' },
]);
const [LCD, MOTOR, RELAY, PIXELS, DIGIT] = KIT.componentIds;

const CASES = [
  {
    name: 'kit parts',
    schematic: KIT.schematic,
    lines: [
      'set n = 7',
      `lcdShow(${LCD}, "Temp", 0)`,
      `lcdShow(${LCD}, n, 1)`,
      `lcdClear(${LCD})`,
      `motorSpeed(${MOTOR}, 60)`,
      `motorSpeed(${MOTOR}, n + 1)`,
      `relaySet(${RELAY}, on)`,
      `digitShow(${DIGIT}, n)`,
      `pixelFill(${PIXELS}, "#ff0000")`,
    ],
    expected: [
      'n changed from 0 to 7.',
      'The screen now has the text “Temp”.',
      'The screen now has the text “Temp / 7”.',
      'The screen is blank now.',
      'The program set the motor (Fan) to speed 60%.',
      'The program updated the motor (Fan).',
      'The program switched the relay on.',
      'The program wrote 7 to the 7-segment display.',
      'The program picked colours for the pixel strip. They appear after the last pixel block.',
    ],
  },
  {
    name: 'a list',
    lines: ['listAdd(notes, 4)', 'listSet(notes, 0, 5)', 'listClear(notes)'],
    expected: ['notes changed from {} to {4}.', 'notes changed from {4} to {5}.', 'notes changed from {5} to {}.'],
  },
  {
    name: 'an LED',
    schematic: buildLedCircuit(9),
    lines: [
      'digitalWrite(9, HIGH)',
      'wait(3000)',
      'digitalWrite(9, HIGH)',
      'analogWrite(9, 51)',
      'digitalWrite(9, LOW)',
    ],
    expected: [
      'Pin 9 went HIGH, so 13.6 mA flows through the red LED.',
      'The program waited 3000 ms.',
      'Pin 9 stays HIGH, so 13.6 mA flows through the red LED.',
      'Pin 9 is HIGH 20% of the time, so the red LED gets 2.7 mA on average.',
      'Pin 9 went LOW, so no current flows through the red LED.',
    ],
  },
  {
    name: 'a reversed LED',
    schematic: buildSchematic({ r: 220, d: 'led' }, 'uno:9-r:1 r:2-d:cathode d:anode-uno:GND1'),
    lines: ['digitalWrite(9, HIGH)'],
    expected: ['Pin 9 went HIGH, but no current flows through the red LED.'],
  },
  {
    name: 'an LED behind 1 MΩ',
    schematic: buildSchematic({ r: 1_000_000, d: 'led' }, 'uno:9-r:1 r:2-d:anode d:cathode-uno:GND1'),
    lines: ['digitalWrite(9, HIGH)'],
    expected: ['Pin 9 went HIGH, but the current is too small to light the red LED.'],
  },
  {
    name: 'branches',
    schematic: SENSOR_CIRCUIT,
    lines: [
      'set light = 612',
      'if analogRead(A0) > 600:',
      '  wait(1)',
      'else if light < 300:',
      '  wait(1)',
      'else:',
      '  print(light)',
      'if not digitalReadPullup(2):',
      '  wait(1)',
      'if light > 1 and light > 2:',
      '  wait(1)',
    ],
    expected: [
      'light changed from 0 to 612.',
      'Pin A0 reads 512, not above 600, so the next condition is checked.',
      'light is 612, not below 300, so the else branch runs.',
      'The serial monitor got the line “612”.',
      'Pin 2 reads HIGH, so the blocks inside are skipped.',
      'The condition is true, so the blocks inside run.',
    ],
  },
  {
    name: 'loops',
    lines: [
      'repeat 1:',
      '  tone(8, 440)',
      'count angle from 90 to 90 by 1:',
      '  servoWrite(9, angle)',
      'while angle <= 91:',
      '  change angle by 1',
      'noTone(8)',
    ],
    expected: [
      'The loop has a round left, so the blocks inside run.',
      'Pin 8 plays a tone of 440 Hz.',
      'The loop has done all its rounds, so the program moves on.',
      'The blocks inside run with angle at 90.',
      'Pin 9 tells the servo to turn to 90°.',
      'The loop has done all its rounds, so the program moves on.',
      'angle is 91, not above 91, so the blocks inside run.',
      'angle changed from 91 to 92.',
      'angle is 92, above 91, so the loop ends.',
      'Pin 8 is silent now.',
    ],
  },
  {
    name: 'a count loop that follows an assignment',
    lines: ['set n = 10', 'count n from 1 to 2:', '  set total = n', '  change n by 0'],
    expected: [
      'n changed from 0 to 10.',
      'The blocks inside run with n at 1.',
      'total changed from 0 to 1.',
      'n is still 1.',
      'The blocks inside run with n at 2.',
    ],
  },
  {
    name: 'decimals that differ in their last digit',
    lines: ['set x = 1', 'change x by 0.0000001', 'if x == 1:', '  wait(1)'],
    expected: [
      'x changed from 0 to 1.',
      'x changed from 1 to 1.0000001.',
      'x is 1.0000001, not 1, so the blocks inside are skipped.',
    ],
  },
  {
    name: 'waiting',
    lines: ['waitUntil(digitalReadPullup(2) == HIGH)', 'waitUntil(digitalReadPullup(2) == LOW)'],
    expected: ['Pin 2 reads HIGH, so the wait is over.', 'Pin 2 reads HIGH, so the program keeps waiting.'],
  },
  {
    name: 'text that looks like a template',
    lines: ['print("{{text}} $t(simulation:steps.print)")'],
    expected: ['The serial monitor got the line “{{text}} $t(simulation:steps.print)”.'],
  },
];

it.each(CASES)('explains each step of $name', ({ schematic, lines, expected }) => {
  const program = writeBlocks('setup:', ...lines.map((line) => `  ${line}`));
  const { reports } = collectReports(program, expected.length, { schematic });
  expect(reports.map(({ explanation }) => translateMessage(explanation))).toEqual(expected);
});

it('explains a block that waits for the result of a function, and the return', () => {
  const program = writeBlocks(
    'setup:',
    '  set x = result(same, 3)',
    '  if result(same, x) > 1:',
    '    wait(1)',
    'function same(n):',
    '  return(n)',
  );
  expect(collectReports(program, 4).reports.map(({ explanation }) => translateMessage(explanation))).toEqual([
    'This block needs the result of same, so those blocks run first.',
    'same gives back 3.',
    'This block needs the result of same, so those blocks run first.',
    'same gives back 3.',
  ]);
});

it('translates and formats a step in Spanish', () => {
  const { reports } = collectReports(writeBlocks('setup:', '  digitalWrite(13, HIGH)'), 1, {
    schematic: buildLedCircuit(13),
  });
  expect(translateMessage(reports[0].explanation, 'es')).toBe(
    'El pin 13 pasó a HIGH, así que circulan 13,6 mA por el LED rojo.',
  );
});

it('names what each line of a typed sketch changed, also after a step back', () => {
  const program = writeSketch(
    'pinMode(13, OUTPUT);',
    'count++;\ndigitalWrite(13, HIGH);\ndelay(5);',
    'int count, other;',
  );
  const { simulation, reports } = collectReports(program, 4);
  expect(reports.slice(1)).toMatchObject([
    { line: 3, changedVariableNames: ['count'], changedPinNames: [] },
    { line: 4, changedVariableNames: [], changedPinNames: ['13'] },
    { line: 5, changedVariableNames: [], changedPinNames: [] },
  ]);
  simulation.stepBack();
  expect(simulation.getFrame().debug.lastStep).toEqual(reports[2]);
});

it.each([
  ['for (i = 1; i <= 2; i++)', ['2: 7', '3: 1', '4: 1', '3: 2', '4: 2', '3: 3']],
  ['for (i = 1; i < 3; i *= 2)', ['2: 7', '3: 1', '4: 1', '3: 2', '4: 2', '3: 4']],
  ['for (int i = 1; i <= 2; i++)', ['2: 7', '3: 1', '4: 1', '3: 2', '4: 2', '3: 7']],
  ['for (; i <= 8; i++)', ['2: 7', '3: 7', '4: 7', '3: 8', '4: 8', '3: 9']],
])('attributes the initializer and the update of %s to the header', (header, expected) => {
  const { simulation } = collectReports(writeSketch(`i = 7;\n${header}\ndelay(i);`, 'delay(1);', 'int i;'), 0);
  const steps = expected.map(() => {
    simulation.step();
    const { lastStep, variables } = simulation.getFrame().debug;
    return `${lastStep.line}: ${variables[0].text}`;
  });
  expect(steps).toEqual(expected);
});

it('lists arrays, structs and text in full', () => {
  const text = 'word '.repeat(30);
  const globals = `int numbers[40]; char letters[] = "${text}"; String words = letters; struct { int grid[1][1][1][2]; } box;`;
  const { simulation } = collectReports(writeSketch('delay(1);', '', globals), 0);
  expect(simulation.readValues().variables.map((variable) => variable.text)).toEqual([
    `{${new Array(40).fill(0).join(', ')}}`,
    `"${text}"`,
    `"${text}"`,
    '{grid: {{{{0, 0}}}}}',
  ]);
});

it('resolves a breakpoint on a comment or a root block to the next statement', () => {
  const sketch = startProgram(writeSketch('', '\n// Wait.\ndelay(5);\n'));
  expect([4, 5, 99].map((line) => sketch.resolveBreakpoint(line))).toEqual([5, 5, undefined]);
  expect(startProgram(writeBlocks('loop:', '  wait(5)')).resolveBreakpoint('b1')).toBe('b2');
});

it('resolves a breakpoint on a closing brace to the last statement of its block', () => {
  const simulation = startProgram(writeSketch('\ndelay(1);\n', 'if (millis()) {\ndelay(2);\n} else {\ndelay(3);\n}\n'));
  expect([4, 7, 9, 10].map((line) => simulation.resolveBreakpoint(line))).toEqual([3, 8, 8, 8]);
  simulation.setBreakpoints([4]);
  expect([simulation.advanceTo(100), simulation.getFrame().line]).toEqual(['breakpoint', 3]);
});

it.each([
  ['read line', writeBlocks('loop:', '  wait(1)', '  print(readLine())'), 'This block is waiting'],
  ['read command', writeBlocks('loop:', '  wait(1)', '  readCommand()', '  print(command())'), 'This block is waiting'],
  [
    'wait until',
    writeBlocks('loop:', '  wait(1)', '  waitUntil(serialAvailable())', '  print(readLine())'),
    'This block is waiting',
  ],
  [
    'a polling loop',
    writeSketch('Serial.begin(9600);', 'while (!Serial.available());\nSerial.println(Serial.parseInt());'),
    'Line 3 looks for serial input',
  ],
  [
    'a timed read',
    writeSketch('Serial.begin(9600);', 'if (Serial.parseInt() == 42) Serial.println(42);'),
    'Line 3 looks for serial input',
  ],
])('reports that %s waits for input, and steps on once it is sent', (_name, program, expected) => {
  const { simulation, reports } = collectReports(program, 2);
  expect(reports.map(({ isWaitingForInput }) => isWaitingForInput)).toEqual([false, true]);
  expect(translateMessage(reports[1].explanation)).toContain(expected);
  simulation.setInput({ serial: '42\n' });
  expect(simulation.getFrame().debug.lastStep?.isWaitingForInput).toBeFalsy();
  for (let count = 0; count < 3; count++) simulation.step();
  expect(simulation.getFrame().serialLines.map(({ text }) => text)).toEqual(['42']);
});
