import { listWiringFaults } from '@blinkbench/engine/circuit';
import { expect, it } from 'vitest';
import { createFaultEvaluator } from './fault-injection/evaluate-fault';
import { listSubjects } from './fault-injection/subjects';

const rover = listSubjects().find(({ name }) => name.includes('the-bend'));

it.each([
  ['two driver inputs on one board pin', 'driver:in4 uno:8 uno:7'],
  ['a motor lead on the ground pin of its driver', 'driver:out1 driver:gnd'],
])('locates %s, where the blocks follow the wiring', (_name, pinIds) => {
  const fault = listWiringFaults(rover.circuit).find(({ location }) => location.pinIds.join(' ').includes(pinIds));
  const verdict = createFaultEvaluator(rover)(fault);
  expect(verdict).toMatchObject({ changesBehavior: true, isLocated: true, hasWrongCompleteFix: false });
  expect(verdict.description).not.toContain('Remove the wire');
});
