import {
  BLOCK_DEFINITIONS,
  BLOCK_TYPES,
  formatBlockNotation,
  generateSketch,
  listBlocks,
  parseBlockNotation,
} from '@blinkbench/engine/blocks';
import { createProgram, prepareSimulation, refreshGeneratedC } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';
import { buildPartCircuit, PART_BLOCK_CASES } from './part-block-cases';

it.each(PART_BLOCK_CASES)('runs blocks for $type', (blockCase) => {
  const { inputs = [], state = {}, lines, resultType = blockCase.type } = blockCase;
  const circuit = buildPartCircuit(blockCase);
  const componentId = circuit.components.find(({ type }) => type === resultType)!.id;
  const prepared = prepareSimulation(circuit);
  if (prepared.status === 'blocked') throw new Error(JSON.stringify(prepared.diagnostics));
  const simulation = prepared.start({
    events: inputs.map(([atMs, value, input]) => ({ atMs, componentId, value, input })),
  });
  simulation.advanceTo(1400);
  const frame = simulation.getFrame();
  expect(frame.diagnostics.filter(({ severity, code }) => severity !== 'info' && code !== 'pin-not-connected')).toEqual(
    [],
  );
  expect(frame.parts[componentId]).toMatchObject(state);
  expect(frame.serialLines.map(({ text }) => text)).toEqual(lines ?? []);
  expect(parseBlockNotation(formatBlockNotation(circuit.program.blocks!))).toEqual(circuit.program.blocks);
});

it('has a case for every block of a part', () => {
  const usedTypes = PART_BLOCK_CASES.flatMap((blockCase) =>
    listBlocks(buildPartCircuit(blockCase).program.blocks!.roots),
  ).map(({ type }) => type);
  expect(BLOCK_TYPES.filter((type) => BLOCK_DEFINITIONS[type].partTypes && !usedTypes.includes(type))).toEqual([]);
});

const strip = buildPartCircuit({ type: 'pixelStrip', statements: 'pixelFill($, "#010203")' });
const stripId = strip.components.find(({ type }) => type === 'pixelStrip')!.id;

it('shows a drawing once, before each pause', () => {
  const blocks = parseBlockNotation(
    `loop:
      count i from 0 to 3:
        pixelSet($, i, "#ff0000")
      wait(5)
      if i > 2:
        pixelFill($, "#000000")
      else:
        wait(9)`.replaceAll('$', stripId),
  );
  const labelledComponents = strip.components.map((component) => ({ ...component, label: 'Mi aro' }));
  const { source } = generateSketch(blocks, { ...strip, components: labelledComponents });
  expect(source.slice(source.indexOf('void loop')).match(/^ *(miAro\.\w+|delay)/gm)).toEqual([
    '    miAro.setPixelColor',
    '  miAro.show',
    '  delay',
    '    miAro.fill',
    '    miAro.show',
    '    delay',
  ]);
});

it('follows a wire to another pin', () => {
  const movePin = (pinId: string) => pinId.replace(/^(uno\w*):\d+$/, '$1:A3');
  const wires = strip.wires.map((wire) => ({ ...wire, fromPin: movePin(wire.fromPin), toPin: movePin(wire.toPin) }));
  expect(refreshGeneratedC({ ...strip, wires }).program.generatedC).toMatch(/Adafruit_NeoPixel \w+\(\d+, A3\);/);
  expect(refreshGeneratedC(strip)).toBe(strip);
});

it.each([
  ['unwired', { ...strip, wires: [] }],
  ['missing', { ...strip, program: createProgram(parseBlockNotation('setup:\n  motorSpeed(fan, 50)')) }],
  ...[
    ['joystick', 'x', 'joystickRead(p, x)'],
    ['soilMoistureSensor', 'out', 'sensorLevel(p)'],
  ].map(([type, pinName, value]) => [
    'notAnalog',
    {
      ...buildSchematic({ p: type }, `uno:5V-p:vcc uno:GND1-p:gnd uno:2-p:${pinName}`),
      program: createProgram(parseBlockNotation(`setup:\n  print(${value})`)),
    },
    'b3',
  ]),
])('stops at the block of a part that is %s', (cause, circuit, blockId = 'b2') => {
  const { status, diagnostics } = prepareSimulation(circuit);
  expect([status, diagnostics[0]]).toMatchObject(['blocked', { messageKey: `blocks:parts.${cause}`, blockId }]);
});
