import { findBlock, parseBlockNotation } from '@blinkbench/engine/blocks';
import { runTask } from '@blinkbench/engine/grading';
import { createProgram, findProblemFixes } from '@blinkbench/engine/simulation';
import { expect, it, vi } from 'vitest';

import { createExampleContent } from '../../build/examples';
import { moveBreakpoints } from './breakpoints';
import { SimulationController, SLOW_MOTION_STEP_MS } from './simulation-controller';
import { installFakeFrames } from '../testing/fake-frames';

installFakeFrames();

function setUpRun(exampleId: Parameters<typeof createExampleContent>[0], notation?: string) {
  const circuit = createExampleContent(exampleId, () => 'name');
  if (notation) circuit.program = createProgram(parseBlockNotation(notation));
  const controller = new SimulationController();
  const { getState } = controller.store;
  return { circuit, controller, getState, listSerialText: () => getState().serialLines.map((line) => line.text) };
}

it('keeps virtual time to the clock, and stops it while suspended', () => {
  const { circuit, controller, getState } = setUpRun('blink');
  controller.run(circuit);
  vi.advanceTimersByTime(3200);
  expect(getState().frame.timeMs).toBeCloseTo(3200, -1);

  controller.setSuspended(true);
  vi.advanceTimersByTime(60_000);
  controller.setSuspended(false);
  vi.advanceTimersByTime(500);
  expect(getState().frame.timeMs).toBeCloseTo(3700, -1);

  controller.stop();
  expect(vi.getTimerCount()).toBe(0);
});

it('changes the readout of a part ten times a second at most, and makes it exact in a pause', () => {
  const notation = 'loop:\n  count level from 1 to 255:\n    analogWrite(9, level)\n    wait(10)';
  const { circuit, controller } = setUpRun('blink', notation);
  circuit.wires[0].fromPin = 'uno:9';
  const [states, readouts] = [new Set(), new Set()];
  controller.run(circuit);
  vi.advanceTimersByTime(200);
  controller.subscribe(() => {
    states.add(controller.getPartState('led1'));
    readouts.add(controller.getPartReadout('led1'));
  });
  vi.advanceTimersByTime(1000);
  expect(states.size).toBeGreaterThan(40);
  expect(readouts.size).toBeGreaterThanOrEqual(10);
  expect(readouts.size).toBeLessThanOrEqual(11);

  controller.step(circuit);
  expect(controller.getPartReadout('led1')).toBe(controller.getPartState('led1'));
});

it('runs one block per step from a stop, and shows its effect', () => {
  const { circuit, controller } = setUpRun('blink');
  const steps = Array.from({ length: 5 }, () => {
    controller.step(circuit);
    return [
      findBlock(circuit.program.blocks, controller.getBlockId())?.type,
      controller.getPartState('led1').brightness > 0,
    ];
  });
  expect(steps).toEqual([
    ['digitalWrite', true],
    ['wait', true],
    ['digitalWrite', false],
    ['wait', false],
    ['digitalWrite', true],
  ]);
});

it('pauses on the first step of a run, and resumes from there', () => {
  const { circuit, controller, getState } = setUpRun('blink');
  controller.run(circuit);
  vi.advanceTimersByTime(200);
  controller.step(circuit);
  vi.advanceTimersByTime(10_000);
  expect(getState()).toMatchObject({ status: 'paused', clockMs: 200 });

  controller.run(circuit);
  vi.advanceTimersByTime(100);
  expect(getState().frame.timeMs).toBe(300);
});

it('keeps sensor values between runs, and serial text after a stop', () => {
  const { circuit, controller, listSerialText } = setUpRun('nightLight');
  controller.run(circuit);
  controller.setInput('lightSensor1', 1);
  vi.advanceTimersByTime(500);
  controller.stop();
  expect(listSerialText().at(-1)).toBe('1023');

  controller.run(circuit);
  vi.advanceTimersByTime(140);
  expect(listSerialText()).toEqual(['1023']);
});

it('releases a held button between runs', () => {
  const { circuit, controller } = setUpRun('doorbell');
  controller.run(circuit);
  controller.setInput('pushButton1', 1);
  controller.stop();
  controller.run(circuit);
  expect(controller.getPartState('pushButton1')).toMatchObject({ pressed: 0 });
});

it('lets the program read a button tap that is shorter than a frame', () => {
  const { circuit, controller } = setUpRun('doorbell');
  controller.run(circuit);
  vi.advanceTimersByTime(100);
  controller.setInput('pushButton1', 1);
  controller.setInput('pushButton1', 0);
  vi.advanceTimersByTime(300);
  expect(controller.getPartState('buzzer1').frequencyHz).toBeCloseTo(659, -1);
  expect(controller.getPartState('pushButton1')).toMatchObject({ pressed: 0 });
});

it('delivers typed lines, and shows only new output after Clear', () => {
  const { circuit, controller, listSerialText } = setUpRun(
    'blink',
    'loop:\n  waitUntil(serialAvailable())\n  print(readLine())',
  );
  controller.run(circuit);
  vi.advanceTimersByTime(100);
  for (const text of ['hola', 'año']) {
    controller.clearSerialLines();
    controller.sendSerialText(`${text}\n`);
    vi.advanceTimersByTime(300);
    expect(listSerialText()).toEqual([text]);
  }
});

it('replays scripted inputs and pauses at their end', () => {
  const { circuit, controller, getState, listSerialText } = setUpRun('nightLight');
  const events = [
    { atMs: 0, componentId: 'lightSensor1', value: 1 },
    { atMs: 300, componentId: 'lightSensor1', value: 0 },
  ];
  controller.replay(circuit, { events, durationMs: 500 });
  vi.advanceTimersByTime(2000);
  expect(getState()).toMatchObject({ status: 'paused', clockMs: 500 });
  expect(listSerialText()).toEqual(['1023', '1023', '0']);
});

it('keeps a bounded amount of output in a long run', () => {
  const { circuit, controller, getState } = setUpRun('nightLight');
  controller.run(circuit);
  vi.advanceTimersByTime(300_000);
  expect(getState().serialLines.length).toBeLessThanOrEqual(500);
  expect(getState().serialLines.at(-1).atMs).toBeGreaterThan(299_000);
});

it.each([
  ['loop-timeout', 'blink', 'loop:\n  digitalWrite(13, HIGH)'],
  ['floating-input', 'doorbell', 'loop:\n  print(digitalRead(12))\n  wait(100)'],
  ['pin-not-connected', 'blink', 'loop:\n  digitalWrite(12, HIGH)\n  wait(100)'],
] as const)('removes %s with one fix', (code, exampleId, notation) => {
  const { circuit, controller, getState } = setUpRun(exampleId, notation);
  controller.run(circuit);
  vi.advanceTimersByTime(6000);
  expect(getState().diagnostics).toMatchObject([{ code }]);

  const [fix] = runTask(findProblemFixes(circuit, getState().diagnostics[0]));
  controller.reset(circuit.program);
  controller.run(fix.circuit);
  vi.advanceTimersByTime(6000);
  expect(getState()).toMatchObject({ status: 'running', diagnostics: [] });
});

it.each([
  ['serial-not-started', 'void setup() {}\nvoid loop() {\n  Serial.println("hi");\n  delay(500);\n}'],
  ['loop-timeout', 'int n;\nvoid setup() { Serial.begin(9600); Serial.println("hi"); }\nvoid loop() {\n  n++;\n}'],
])('removes %s from a typed sketch with one fix', (code, source) => {
  const { circuit, controller, getState, listSerialText } = setUpRun('blink');
  circuit.program.source = source;
  controller.run(circuit);
  vi.advanceTimersByTime(6000);
  expect(getState().diagnostics).toMatchObject([{ code }]);

  const [fix] = runTask(findProblemFixes(circuit, getState().diagnostics[0]));
  controller.reset(fix.circuit.program);
  controller.run(fix.circuit);
  vi.advanceTimersByTime(6000);
  expect(getState()).toMatchObject({ status: 'running', diagnostics: [] });
  expect(listSerialText()[0]).toBe('hi');
});

it('starts a prepared run once, and only for the circuit that it was prepared for', () => {
  const { circuit, controller, getState, listSerialText } = setUpRun('blink', 'loop:\n  print(1)\n  wait(1000)');
  const editedCircuit = { ...circuit, program: createProgram(parseBlockNotation('loop:\n  print(2)\n  wait(1000)')) };
  const outputs = [editedCircuit, circuit, circuit].map((startedCircuit) => {
    Array.from(controller.prepareInSteps(circuit));
    expect(controller.store.getState().status).toBe('stopped');
    controller.run(startedCircuit);
    expect(getState().frame.timeMs).toBe(0);
    vi.advanceTimersByTime(200);
    controller.stop();
    return listSerialText();
  });
  expect(outputs).toEqual([['2'], ['1'], ['1']]);
});

it('does not start a prepared run with the EEPROM bytes of its preparation', () => {
  const { circuit, controller, listSerialText } = setUpRun('blink');
  circuit.program.source =
    '#include <EEPROM.h>\nvoid setup() { Serial.begin(9600); Serial.println(EEPROM.read(0)); }\nvoid loop() {}';
  Array.from(controller.prepareInSteps(circuit));
  controller.setEepromBytes([7]);
  controller.run(circuit);
  vi.advanceTimersByTime(300);
  expect(listSerialText()).toEqual(['7']);
});

it('reports a compile error as a new diagnostic on each run, so that its panel opens again', () => {
  const { circuit, controller, getState } = setUpRun('blink');
  circuit.program.source = 'void setup() {';
  controller.run(circuit);
  const [firstError] = getState().diagnostics;
  controller.run(circuit);
  expect(getState().diagnostics[0]).toEqual(firstError);
  expect(getState().diagnostics[0]).not.toBe(firstError);
});

it('runs one block per interval in slow motion, up to a breakpoint', () => {
  const { circuit, controller, getState } = setUpRun('blink');
  const { body } = circuit.program.blocks.roots.at(-1);
  controller.setSlowMotion(true);
  controller.run(circuit);
  controller.toggleBreakpoint(body[2].id, circuit.program);
  vi.advanceTimersByTime(SLOW_MOTION_STEP_MS);
  expect(getState()).toMatchObject({ status: 'running', steppedStatement: { blockId: body[0].id } });
  vi.advanceTimersByTime(10 * SLOW_MOTION_STEP_MS);
  expect(getState()).toMatchObject({ status: 'paused', isAtBreakpoint: true });
  expect(controller.getBlockId()).toBe(body[2].id);
});

it('moves a breakpoint that was set before the run across an edit, and on to its statement', () => {
  const { circuit, controller, getState } = setUpRun('blink');
  const source = 'void setup() {}\nvoid loop() {\n  // Waits.\n  delay(10);\n}';
  for (const line of [3, 4]) controller.toggleBreakpoint(line, { ...circuit.program, source });
  const program = { ...circuit.program, source: `// Title\n${source}` };
  controller.reset(program);
  controller.run({ ...circuit, program });
  vi.advanceTimersByTime(100);
  expect(getState()).toMatchObject({ status: 'paused', isAtBreakpoint: true, line: 5, breakpoints: [5] });
});

it('latches a tapped button while paused, until the next tap', () => {
  const { circuit, controller } = setUpRun('doorbell');
  controller.step(circuit);
  const tapButton = () => {
    for (const value of [1, 0]) controller.setInput('pushButton1', value);
    return controller.getPartState('pushButton1').pressed === 1;
  };
  expect([tapButton(), tapButton()]).toEqual([true, false]);
});

it.each([
  ['a\nnew\nb\nc', [1, 3, 4]],
  ['a\nc', [1, 2]],
  ['a\nedited\nc', [1, 2, 3]],
])('moves line breakpoints to fit the edited source %j', (source, expected) => {
  expect(moveBreakpoints([1, 2, 3], { source: 'a\nb\nc' }, { source })).toEqual(expected);
});

it('keeps the EEPROM between runs, apart from a replay, until it is erased', () => {
  const { circuit, controller, listSerialText } = setUpRun('blink');
  circuit.program.source = `#include <EEPROM.h>
    void setup() { Serial.begin(9600); Serial.println(++EEPROM[3]); } void loop() {}`;
  const printCount = (start = () => controller.run(circuit)) => {
    start();
    vi.advanceTimersByTime(40);
    controller.stop();
    return listSerialText()[0];
  };
  const replay = () => controller.replay(circuit, { events: [], durationMs: 1000 });
  expect([printCount(), printCount(), printCount(replay), printCount()]).toEqual(['0', '1', '0', '2']);
  controller.setEepromBytes([]);
  expect(printCount()).toBe('0');
});
