import { readFileSync } from 'node:fs';
import { findLinkFragment, parseLinkFragment } from '@blinkbench/contracts/links';
import { parseCircuitFile, serializeCircuitFile } from '@blinkbench/contracts/records';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';

const FILE_URL = new URL('../fixtures/stored-data/0.1.0/every-part-and-block.circuit.json', import.meta.url);

it('imports a circuit file of 0.1.0 whole, can run it, and exports it whole', () => {
  const text = readFileSync(FILE_URL, 'utf8');
  const { formatVersion, ...content } = JSON.parse(text);
  const result = parseCircuitFile(text);

  expect(result).toMatchObject({ circuit: content });
  expect(prepareSimulation(result.circuit).diagnostics.filter(({ severity }) => severity === 'error')).toEqual([]);
  expect(JSON.parse(serializeCircuitFile(result.circuit))).toMatchObject(content);
});

it('opens a link of 0.3.0 whole', () => {
  const link = readFileSync(new URL('../fixtures/stored-data/0.3.0/circuit-link.txt', import.meta.url), 'utf8');
  const { title, components, wires, program } = JSON.parse(readFileSync(FILE_URL, 'utf8'));

  expect(parseLinkFragment(findLinkFragment(link))).toMatchObject({
    circuit: { title, components, wires, program: { blocks: program.blocks }, note: 'Paso 1: ¿qué pasa?\n<b>2</b>' },
  });
});
