import { addMissingWait, enablePullup, replacePin, type BlockProgram } from '@blinkbench/engine/blocks';
import { findCircuitFixes } from '@blinkbench/engine/circuit';
import type { Diagnostic, Message } from '@blinkbench/engine/diagnostics';
import { createProgram } from '@blinkbench/engine/simulation';

import type { RunnableCircuit } from './simulation-controller';

interface ProblemFix {
  label: Message;
  circuit: RunnableCircuit;
}

function fixBlocks(blocks: BlockProgram, { code, blockId, params }: Diagnostic): BlockProgram | null {
  switch (code) {
    case 'loop-timeout':
    case 'wait-missing':
      return addMissingWait(blocks, blockId);
    case 'floating-input':
      return enablePullup(blocks, String(params?.pin));
    case 'pin-not-connected':
      return replacePin(blocks, String(params?.pin), String(params?.wiredPin));
    default:
      return null;
  }
}

/** Returns the one-tap fixes for `diagnostic`, the most likely first. */
export function findProblemFixes(circuit: RunnableCircuit, diagnostic: Diagnostic): ProblemFix[] {
  const circuitFixes = findCircuitFixes(circuit, diagnostic).map(({ label, schematic }) => ({
    label,
    circuit: { ...circuit, ...schematic },
  }));
  const fixedBlocks = circuit.program.blocks && fixBlocks(circuit.program.blocks, diagnostic);
  if (!fixedBlocks) return circuitFixes;
  const label = { messageKey: `run:fixes.${diagnostic.code}`, params: diagnostic.params };
  return [{ label, circuit: { ...circuit, program: createProgram(fixedBlocks) } }, ...circuitFixes];
}
