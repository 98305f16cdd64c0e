import { translateMessage } from '@blinkbench/cli/messages';
import { expect, it } from 'vitest';
import { checkCircuit } from '../../circuit';
import { buildSchematic } from '../../circuit/testing';
import { runTask } from '../../task';
import { runProgram, writeBlocks } from '../testing/run-sketch';
import { findProblemFixes } from './problem-fixes';

it('offers to repair all LEDs that lack a resistor, after the fix for the first', () => {
  const schematic = buildSchematic(
    { d1: 'led', d2: 'led' },
    'uno:8-d1:anode d1:cathode-uno:GND1 uno:9-d2:anode d2:cathode-uno:GND2',
  );
  const program = writeBlocks('setup:', '  digitalWrite(8, HIGH)', '  digitalWrite(9, HIGH)');
  const [, bulkFix] = runTask(findProblemFixes({ ...schematic, program }, checkCircuit(schematic)[0]));
  expect([translateMessage(bulkFix.label), bulkFix.isComplete]).toEqual(['Repair all 2 parts', true]);
  expect(runProgram(program, { schematic: bulkFix.circuit }).codes).toEqual([]);
});

it('offers an LED a resistor, and no edit of another part that only hides its fault', () => {
  const schematic = buildSchematic(
    { d1: 'led', d2: 'led', b: 'buzzer' },
    'uno:11-b:positive b:negative-uno:GND1 uno:12-d1:anode uno:13-d2:anode d1:cathode-uno:GND1 d2:cathode-d1:cathode',
  );
  const program = writeBlocks('setup:', ...[11, 12, 13].map((pin) => `  digitalWrite(${pin}, HIGH)`));
  const fixes = runTask(findProblemFixes({ ...schematic, program }, checkCircuit(schematic)[0]));
  expect(fixes.map(({ label }) => label.messageKey)).toEqual([
    'circuit:fixes.insertResistor',
    'simulation:fixes.repairAll',
  ]);
});
