import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { getCircuitContent } from '@blinkbench/contracts/records';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { expect, it, vi } from 'vitest';

import { addPickedFiles, readCircuitOrSketch, readSketch } from './input-files';
import { createCircuitOutput, createSketchOutput } from './output-files';

const translateKey = (messageKey: string) => messageKey;

const BLOCK_CIRCUIT = getCircuitContent({
  ...LED_CIRCUIT,
  program: { blocks: parseBlockNotation('loop:\n  wait(500)'), generatedC: 'stale' },
});

function createPickedFile(name: string, text: string, sizeBytes = text.length) {
  return { name, sizeBytes, readBytes: vi.fn(async () => new TextEncoder().encode(text)) };
}

it.each([
  ['Traffic light (copy)', 'Traffic_light_copy.ino'],
  ['¡Semáforo del niño!', 'Semaforo_del_nino.ino'],
  ['Mum’s 5/10: "lamp".', 'Mums_5_10_lamp.ino'],
  ['💡', 'sketch.ino'],
  ['Aux', 'Aux_sketch.ino'],
])('names the sketch of %j', (title, expectedName) => {
  expect(createSketchOutput({ ...BLOCK_CIRCUIT, title }, translateKey).name).toBe(expectedName);
});

it('exports the C that the blocks generate, not the stored copy', () => {
  expect(createSketchOutput(BLOCK_CIRCUIT, translateKey).content).toContain('delay(500);');
});

it('exports a typed sketch with the punctuation that gcc accepts', () => {
  const program = { blocks: null, generatedC: '', source: 'Serial.print(“hi”);' };
  expect(createSketchOutput({ ...BLOCK_CIRCUIT, program }, translateKey).content).toBe('Serial.print("hi");');
});

it('imports an exported circuit unchanged, also as a repeated download', async () => {
  const file = createPickedFile('Blink.circuit (1).json', createCircuitOutput(BLOCK_CIRCUIT).content);
  expect(await readCircuitOrSketch([file])).toEqual(BLOCK_CIRCUIT);
});

it('replaces the control characters in an imported title', async () => {
  const { content: text } = createCircuitOutput({ ...BLOCK_CIRCUIT, title: 'Night\r\nlight 💡\0' });
  expect((await readCircuitOrSketch([createPickedFile('lamp.circuit.json', text)])).title).toBe('Night light 💡');
});

it.each([
  ['Night_light.INO', 'Night light'],
  ['lamp.ino.txt', 'lamp'],
  ['_.ino', '_.ino'],
  [`${'a'.repeat(70)}.ino`, 'a'.repeat(60)],
])('titles the sketch %s', async (name, title) => {
  expect(await readCircuitOrSketch([createPickedFile(name, 'int a;\r\n')])).toMatchObject({
    title,
    components: [{ type: 'uno' }],
    program: { source: 'int a;\n' },
  });
});

it.each([
  ['big.ino', 300_000, readSketch, 'circuitFile:sketchTooLarge'],
  ['big.circuit.json', 2e9, readCircuitOrSketch, 'circuitFile:tooLarge'],
  ['big.zip', 3e7, readSketch, 'circuitFile:zipTooLarge'],
  ['photo.png', 10, readCircuitOrSketch, 'fileTransfer:errors.unknownType'],
  ['lamp.circuit.json', 10, readSketch, 'fileTransfer:errors.notSketch'],
])('refuses %s without reading it', async (name, sizeBytes, readFile, messageKey) => {
  const file = createPickedFile(name, '', sizeBytes);
  await expect(readFile([file])).rejects.toMatchObject({ fileName: name, reason: { messageKey } });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('adds picked tabs to a sketch, in place of those with their names, but no second sketch', async () => {
  const program = { blocks: null, generatedC: '', source: 'main', files: [{ name: 'pins.h', text: 'old' }] };
  const picked = [
    createPickedFile('Pins.h', '\uFEFFnew\r\n'),
    createPickedFile('menu.ino.txt', ''),
    createPickedFile('README.md', 'a'),
  ];
  expect(await addPickedFiles(program, picked)).toEqual({
    ...program,
    files: [
      { name: 'Pins.h', text: 'new\n' },
      { name: 'menu.ino', text: '' },
    ],
  });
  await expect(addPickedFiles(program, [createPickedFile('Lamp.ino', 'void setup() {}')])).rejects.toThrow(
    'onlySketch',
  );
});

it('exports a sketch of several files as a zip, which imports unchanged', async () => {
  const program = {
    blocks: null,
    generatedC: '',
    source: '#include "notes.h"',
    files: [{ name: 'notes.h', text: '// Canción' }],
  };
  const { name, content } = createSketchOutput({ ...BLOCK_CIRCUIT, title: 'Door bell', program }, translateKey);
  expect(name).toBe('Door_bell.zip');
  const file = { name, sizeBytes: content.length, readBytes: async () => content };
  expect(await readCircuitOrSketch([file])).toMatchObject({ title: 'Door bell', program });
});
