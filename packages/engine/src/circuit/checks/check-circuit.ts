import { isErrorDiagnostic, type Diagnostic } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import { mergeLocations } from '../fault-path';
import { buildNetwork, type Network } from '../network';
import type { Schematic } from '../schematic';
import { validateSchematic } from '../validation';
import { checkGrounds } from './ground-checks';
import { checkLedCurrents } from './led-checks';
import { checkOpenPaths } from './open-checks';
import { checkPolarity } from './polarity-checks';
import { checkPower } from './power-checks';
import { checkRatings } from './rating-checks';
import { checkSignals } from './signal-checks';
import { StaticAnalysis, WIPER_SETTINGS } from './static-analysis';
import { checkUnusedPins } from './unused-pin-checks';

/** Yields every finding, in stages. A finding can be the consequence of one from an earlier stage on the same part. */
export function* runChecks(network: Network): Generator<Diagnostic[]> {
  const analysis = new StaticAnalysis(network);
  // With two supplies joined, no node has a meaningful voltage for the other checks.
  if (WIPER_SETTINGS.every((setting) => analysis.findShorts(setting).length > 0)) {
    yield analysis.findShorts('defaultValue');
    return;
  }
  const groundFindings = checkGrounds(network);
  // Every part that a reversed battery feeds would seem reversed.
  const hasReversedBattery = groundFindings.some(({ code }) => code === 'part-reversed');
  yield [...groundFindings, ...checkPower(analysis)];
  yield [...checkOpenPaths(network), ...checkSignals(network)];
  yield [
    ...(hasReversedBattery ? [] : checkPolarity(network)),
    ...checkLedCurrents(analysis),
    ...checkRatings(network),
  ];
  yield checkUnusedPins(network);
}

/** Drops consequences, puts errors first, and merges the findings that one part has for the same reason. */
function selectCauses(stages: Diagnostic[][]): Diagnostic[] {
  const causes = stages.flat().filter(isErrorDiagnostic);
  for (const stage of stages) {
    const explainedIds = new Set<string | undefined>(causes.flatMap((cause) => cause.componentIds ?? []));
    // Any fault can leave a pin unused.
    const hasFault = causes.some(({ severity }) => severity !== 'info');
    const isExplained = ({ code, componentIds }: Diagnostic): boolean =>
      explainedIds.has(componentIds?.[0]) || (hasFault && code === 'pin-not-connected');
    causes.push(...stage.filter((finding) => !isExplained(finding)));
  }
  const causesByKey = new Map<string, Diagnostic>();
  for (const cause of causes) {
    const key = `${cause.messageKey} ${cause.componentIds?.[0]}`;
    const earlierCause = causesByKey.get(key);
    causesByKey.set(key, earlierCause ? { ...earlierCause, ...mergeLocations([earlierCause, cause]) } : cause);
  }
  return [...causesByKey.values()];
}

/** Runs every check that needs no program. Errors come first, and `componentIds[0]` is the part at fault. */
export function checkCircuit(schematic: Schematic): Diagnostic[] {
  const violations = validateSchematic(schematic);
  if (violations.length > 0) return violations;
  const boardIds = schematic.components.filter((component) => component.type === 'uno').map((board) => board.id);
  if (boardIds.length === 0) return [{ code: 'board-missing', severity: 'error', ...createMessage('board.missing') }];
  const diagnostics = selectCauses([...runChecks(buildNetwork(schematic))]);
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
