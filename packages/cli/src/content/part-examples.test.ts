import { areRectsOverlapping, isBoardType, PART_TYPES } from '@blinkbench/engine/circuit';
import { getBodyBounds } from '@blinkbench/engine/layout';
import { prepareSimulation } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';
import { loadPartExamples } from './part-examples';

const EXAMPLES = loadPartExamples(['content'], 'en');

it('has one example for each part', () => {
  expect(EXAMPLES.flatMap(({ partTypes }) => partTypes).sort()).toEqual([...PART_TYPES].sort());
});

it.each(EXAMPLES)('$circuit.title shows its parts apart, and runs with no diagnostic', ({ partTypes, circuit }) => {
  expect(circuit.components.map(({ type }) => type)).toEqual(expect.arrayContaining(partTypes));
  const bodies = circuit.components.filter(({ type }) => !isBoardType(type)).map(getBodyBounds);
  expect(bodies.filter((body) => bodies.some((other) => other !== body && areRectsOverlapping(body, other)))).toEqual(
    [],
  );
  const prepared = prepareSimulation(circuit);
  expect(prepared.diagnostics).toEqual([]);
  const simulation = prepared.start({});
  simulation.advanceTo(5000);
  expect(simulation.getFrame().diagnostics).toEqual([]);
});
