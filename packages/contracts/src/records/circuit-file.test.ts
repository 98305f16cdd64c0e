import { readFileSync, readdirSync } from 'node:fs';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { expect, it } from 'vitest';
import { LED_CIRCUIT } from '../testing';
import { appendToTitle } from './circuit';
import { createCircuitFile, parseCircuitFile, serializeCircuitFile } from './circuit-file';

const CASES_DIRECTORY = 'test/fixtures/cases/circuits';
const FILE = createCircuitFile({
  ...LED_CIRCUIT,
  program: { blocks: parseBlockNotation('loop:\n  wait(500)'), generatedC: '' },
});

it('reads every reference circuit unchanged', () => {
  const fileNames = readdirSync(CASES_DIRECTORY).filter((fileName) => fileName.endsWith('.circuit.json'));
  expect(fileNames.length).toBeGreaterThan(30);
  for (const fileName of fileNames) {
    const text = readFileSync(`${CASES_DIRECTORY}/${fileName}`, 'utf8');
    expect(parseCircuitFile(text), fileName).toEqual({ circuit: JSON.parse(text) });
  }
});

it('reads a file with a byte order mark and CRLF line ends', () => {
  const text = `\uFEFF${JSON.stringify(FILE, null, 2).replaceAll('\n', '\r\n')}`;
  expect(parseCircuitFile(text)).toEqual({ circuit: FILE });
});

it('reads back a sketch whose comment holds a replacement character', () => {
  const circuit = { ...FILE, program: { blocks: null, generatedC: '', source: '// a\uFFFDo' } };
  expect(parseCircuitFile(serializeCircuitFile(circuit))).toEqual({ circuit });
});

it.each([
  ['{"formatVersion":1', 'circuitFile:invalidJson', undefined],
  ['\r\n', 'circuitFile:emptyCircuit', undefined],
  ['{\0}\0', 'circuitFile:notText', undefined],
  ['{\n"title":"a\uFFFDo"}', 'circuitFile:invalidCharacter', { line: 2 }],
  [{ title: undefined }, 'circuitFile:missingField', { field: 'title' }],
  ['[]', 'circuitFile:missingFormatVersion', undefined],
  [{ formatVersion: 2, wires: 'new' }, 'circuitFile:newerFormatVersion', { formatVersion: 2 }],
  [{ title: 'x'.repeat(61) }, 'circuitFile:invalidTitle', { maxLength: 60 }],
  [{ wires: undefined }, 'circuitFile:missingField', { field: 'wires' }],
  [{ components: [{ id: 'a', type: 'lcd', x: 0, y: 0 }] }, 'circuitFile:unknownValue', { value: 'lcd' }],
  [{ components: [{ id: 'a', type: 'led', x: '0', y: 0 }] }, 'circuitFile:invalidField', { field: 'components[0].x' }],
  [{ wires: [{ id: 'w', fromPin: 'uno:14', toPin: 'r1:1' }] }, 'circuit:invalid.unknownPin', { pinId: 'uno:14' }],
  [{ program: { blocks: { roots: 1 } } }, expect.stringMatching(/^blocks:/), undefined],
])('names the cause for %j', (change, messageKey, params) => {
  const text = typeof change === 'string' ? change : JSON.stringify({ ...FILE, ...change });
  expect(parseCircuitFile(text)).toMatchObject({
    diagnostic: { code: 'invalid-circuit', severity: 'error', messageKey, ...(params && { params }) },
  });
});

it('shortens a title for a suffix without splitting a surrogate pair', () => {
  expect(appendToTitle('💡'.repeat(60), ' (copy)')).toBe(`${'💡'.repeat(53)} (copy)`);
});
