import { isErrorDiagnostic, type Diagnostic } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import { buildNetwork } from '../network';
import type { Schematic } from '../schematic';
import { validateSchematic } from '../validation';
import { checkLeds } from './led-checks';
import { checkOpenPaths } from './open-checks';
import { checkPotentiometers } from './potentiometer-checks';
import { checkPower } from './power-checks';
import { WIPER_SETTINGS, StaticAnalysis } from './static-analysis';

function checkWiring(schematic: Schematic): Diagnostic[] {
  const analysis = new StaticAnalysis(buildNetwork(schematic));
  // With two supplies joined, no node has a meaningful voltage for the other checks.
  if (WIPER_SETTINGS.every((setting) => analysis.findShorts(setting).length > 0)) {
    return analysis.findShorts('defaultValue');
  }
  const powerFaults = checkPower(analysis);
  const unpoweredIds = powerFaults.map((fault) => fault.componentIds?.[0]);
  // A part's signal wires matter once it has power.
  const openFaults = checkOpenPaths(analysis.network).filter(
    (fault) => !unpoweredIds.includes(fault.componentIds?.[0]),
  );
  const diagnostics = [...checkLeds(analysis), ...powerFaults, ...openFaults, ...checkPotentiometers(analysis.network)];
  const errors = diagnostics.filter(isErrorDiagnostic);
  const explainedIds = new Set<string | undefined>(errors.flatMap((error) => error.componentIds ?? []));
  return [...errors, ...diagnostics.filter((diagnostic) => !explainedIds.has(diagnostic.componentIds?.[0]))];
}

/** Runs every check that needs no program. Errors come first, and `componentIds[0]` is the part at fault. */
export function checkCircuit(schematic: Schematic): Diagnostic[] {
  const violations = validateSchematic(schematic);
  if (violations.length > 0) return violations;
  const boardIds = schematic.components.filter((component) => component.type === 'uno').map((board) => board.id);
  if (boardIds.length === 0) return [{ code: 'board-missing', severity: 'error', ...createMessage('board.missing') }];
  const diagnostics = checkWiring(schematic);
  if (boardIds.length > 1) {
    diagnostics.push({
      code: 'multiple-boards',
      severity: 'info',
      ...createMessage('board.multiple'),
      componentIds: boardIds.slice(1),
    });
  }
  return diagnostics;
}
