import { readFileSync } from 'node:fs';
import { findLinkFragment, parseLinkFragment } from '@blinkbench/contracts/links';
import { parseCircuitFile, serializeCircuitFile } from '@blinkbench/contracts/records';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';

const FILE_NAMES = [
  '0.1.0/every-part-and-block',
  '0.3.0/every-kit-part',
  '0.3.0/parts-beyond-kit',
  '0.3.0/scene',
  '0.3.0/several-files',
  '0.3.0/initial-inputs',
];

const readFixture = (path) => readFileSync(new URL(`../fixtures/stored-data/${path}`, import.meta.url), 'utf8');

it.each([
  ...FILE_NAMES.map((fileName) => [fileName, readFixture(`${fileName}.circuit.json`)]),
  ...JSON.parse(readFixture('0.3.0/block-circuits.json')).map((file) => [file.title, JSON.stringify(file)]),
])('imports the circuit file %s whole, can run it, and exports it whole', (_name, text) => {
  const { formatVersion, ...content } = JSON.parse(text);
  const result = parseCircuitFile(text);

  expect(result).toMatchObject({ circuit: content });
  expect(prepareSimulation(result.circuit).diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
  expect(JSON.parse(serializeCircuitFile(result.circuit))).toMatchObject(content);
});

it('opens a link of 0.3.0 whole', () => {
  const link = readFixture('0.3.0/circuit-link.txt');
  const { title, components, wires, program } = JSON.parse(readFixture(`${FILE_NAMES[0]}.circuit.json`));

  expect(parseLinkFragment(findLinkFragment(link))).toMatchObject({
    circuit: { title, components, wires, program: { blocks: program.blocks }, note: 'Paso 1: ¿qué pasa?\n<b>2</b>' },
  });
});
