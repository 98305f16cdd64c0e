import type { Diagnostic, Message } from '../../diagnostics';
import { checkCircuit } from '../checks/check-circuit';
import { findBoard, findComponent, type Schematic } from '../schematic';
import { isKnownPin, validateSchematic } from '../validation';
import { applySteps, type FixProposal } from './fix-steps';
import { proposeHigherResistance, proposeResistor, proposeReversal } from './led-fixes';
import { proposeDividerSupply, proposePower } from './power-fixes';
import { proposeBoard, proposeMissingWire, proposeWireRemoval } from './wiring-fixes';

export interface CircuitFix {
  label: Message;
  schematic: Schematic;
}

function proposeFixes(schematic: Schematic, diagnostic: Diagnostic): FixProposal[] {
  if (!findBoard(schematic)) return diagnostic.code === 'board-missing' ? proposeBoard(schematic) : [];
  const part = findComponent(schematic, diagnostic.componentIds?.[0] ?? '');
  // The diagnostic can predate an edit that removed what it names.
  if (!part || diagnostic.pinIds?.some((pinId) => !isKnownPin(schematic, pinId))) return [];
  switch (diagnostic.code) {
    case 'led-no-resistor':
      return proposeResistor(schematic, part, diagnostic);
    case 'led-overcurrent':
      return [...proposeHigherResistance(schematic, diagnostic), ...proposeResistor(schematic, part, diagnostic)];
    case 'pin-overcurrent':
      return proposeHigherResistance(schematic, diagnostic);
    case 'led-reversed':
      return proposeReversal(schematic, part);
    case 'part-unpowered':
      return proposePower(schematic, part, diagnostic);
    case 'divider-incomplete':
      return proposeDividerSupply(schematic, part);
    case 'open-circuit':
      return proposeMissingWire(diagnostic);
    case 'short-circuit':
      return [...proposeWireRemoval(schematic, diagnostic), ...proposeHigherResistance(schematic, diagnostic)];
    default:
      return [];
  }
}

function isSameFault(first: Diagnostic, second: Diagnostic): boolean {
  return first.code === second.code && first.componentIds?.[0] === second.componentIds?.[0];
}

/** Whether `target` is gone, and every new diagnostic is one that `target` was hiding. */
function isImprovement(target: Diagnostic, before: Diagnostic[], after: Diagnostic[]): boolean {
  if (after.some((diagnostic) => isSameFault(diagnostic, target))) return false;
  // These two errors suppress all other checks.
  if (target.code === 'short-circuit' || target.code === 'board-missing') return true;
  return after
    .filter((diagnostic) => !before.some((earlier) => isSameFault(earlier, diagnostic)))
    .every(({ code }) => code === 'led-overcurrent' || code === 'part-bypassed');
}

/** Returns the best one-tap fix for `diagnostic` that the checks confirm, or no fix where none is certain. */
export function findCircuitFixes(schematic: Schematic, diagnostic: Diagnostic): CircuitFix[] {
  if (validateSchematic(schematic).length > 0) return [];
  for (const { label, steps } of proposeFixes(schematic, diagnostic)) {
    const result = applySteps(schematic, steps);
    if (result.ok && isImprovement(diagnostic, checkCircuit(schematic), checkCircuit(result.schematic))) {
      return [{ label, schematic: result.schematic }];
    }
  }
  return [];
}
