import { createZip } from '@blinkbench/contracts/archives';
import { LED_CIRCUIT } from '@blinkbench/contracts/testing';
import { getCircuitContent } from '@blinkbench/contracts/records';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { expect, it, vi } from 'vitest';

import { addPickedFiles, readCircuits, readSketch } from './input-files';
import { createCircuitOutput, createSketchOutput } from './output-files';

const translateKey = (messageKey: string) => messageKey;

const BLOCK_CIRCUIT = getCircuitContent({
  ...LED_CIRCUIT,
  program: { blocks: parseBlockNotation('loop:\n  wait(500)'), generatedC: 'stale' },
});

function createPickedFile(name: string, text: string, sizeBytes = text.length) {
  return { name, sizeBytes, readBytes: vi.fn(async () => new TextEncoder().encode(text)) };
}

async function readCircuitOrSketch(files) {
  const { circuits, failures } = await readCircuits(files);
  if (failures.length > 0) throw failures[0];
  return circuits[0].content;
}

function createPickedZip(name, textsByPath) {
  const bytes = createZip(Object.entries(textsByPath).map(([path, text]) => ({ name: path, text })));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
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
  ['big.zip', 2e8, readSketch, 'circuitFile:zipTooLarge'],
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

const SKETCH = 'void setup() {}\nvoid loop() {}\n';
const createDiagram = (boardId) => JSON.stringify({ parts: [{ id: boardId, type: 'wokwi-arduino-uno' }] });

it('imports the files of a whole class, and names each failure', async () => {
  const { content: starter } = createCircuitOutput(BLOCK_CIRCUIT);
  const { circuits, failures } = await readCircuits([
    createPickedFile('Desk_1.circuit.json', starter),
    createPickedFile('Desk_2.circuit.json', starter.slice(0, 40)),
    createPickedFile('Desk_3.circuit.json', starter),
    createPickedFile('Desk_4.ino', `#include "pins.h"\n${SKETCH}`),
    createPickedFile('pins.h', '// Pins'),
    createPickedFile('Desk_5.ino', SKETCH),
    { name: 'Desk_6.ino', sizeBytes: 1, readBytes: () => Promise.reject(new Error('Not downloaded')) },
    createPickedZip('Desk_7.zip', { 'Lamp/Lamp.ino': SKETCH }),
    createPickedZip('Desk_8.zip', { 'Lamp/Lamp.ino': SKETCH }),
    createPickedZip('Desk_9.zip', { 'sketch.ino': SKETCH, 'diagram.json': createDiagram('uno') }),
    createPickedZip('Desk_10.zip', { 'Lamp/Lamp.ino': '' }),
    createPickedFile('Desk_11.docx', ''),
    createPickedFile('README.md', ''),
  ]);
  expect(circuits.map(({ content }) => content.title)).toEqual([1, 3, 4, 5, 7, 8, 9].map((number) => `Desk ${number}`));
  expect(circuits.flatMap(({ fileName, content }) => (content.program.files ? fileName : []))).toEqual(['Desk_4.ino']);
  expect(failures.map(({ fileName, reason }) => `${fileName} ${reason.messageKey}`)).toEqual([
    'Desk_2.circuit.json circuitFile:invalidJson',
    'Desk_6.ino fileTransfer:errors.importMessage',
    'Desk_11.docx fileTransfer:errors.unknownType',
    'Desk_10.zip/Lamp/Lamp.ino circuitFile:emptySketch',
  ]);
});

it('pairs repeated Wokwi downloads by their numbers, and gives a zipped library to the sketch that includes it', async () => {
  const { circuits, failures } = await readCircuits([
    createPickedFile('diagram (1).json', createDiagram('second')),
    createPickedFile('diagram.json', createDiagram('first')),
    createPickedFile('sketch.ino', SKETCH),
    createPickedFile('sketch (1).ino', `#include <Fader.h>\n${SKETCH}`),
    createPickedZip('Fader.zip', { 'Fader/src/Fader.h': '// Fader' }),
    createPickedFile('libraries.txt', ''),
  ]);
  expect(failures).toEqual([]);
  expect(circuits.map(({ content }) => [content.title, content.components[0].id, content.program.files])).toEqual([
    ['sketch', 'first', undefined],
    ['sketch (1)', 'second', [{ name: 'Fader.h', text: '// Fader' }]],
  ]);
});
