import {
  getDiagnosticCause,
  isErrorDiagnostic,
  isSameFault,
  type Diagnostic,
  type DiagnosticSeverity,
  type Message,
} from '../../diagnostics';
import { getComponentDefinition } from '../../parts';
import type { Task } from '../../task';
import { runChecks } from '../checks/check-circuit';
import { getPinRole, listPinRow, listWiredParts, MAX_SMALL_PART_PIN_COUNT } from '../checks/part-queries';
import { inferPinUses, listUsedPins, type PinUse } from '../checks/pin-usage';
import { checkPinUsage, isReturnThroughInput } from '../checks/usage-checks';
import { isLegWired } from '../checks/wiring-queries';
import type { FaultLocation } from '../fault-path';
import { getJunctionId, getPinComponent, listTerminalPins, type Netlist } from '../netlist';
import { buildNetwork, type Network } from '../network';
import { findBoard, type PinId, type Schematic } from '../schematic';
import { isKnownPin, validateSchematic } from '../validation';
import { countUnswitchedLoads, listAnomalies, type Anomaly } from './anomalies';
import { applySteps, EditCost, type FixProposal } from './fix-steps';
import {
  listMarkedParts,
  proposeBoard,
  proposeGroupReversal,
  proposePartEdits,
  proposeProtection,
} from './part-proposals';
import { proposeWireEdits, type SearchScope } from './wire-proposals';

export interface CircuitFix {
  label: Message;
  /** What the fix will change. */
  location: FaultLocation;
  schematic: Schematic;
  /** False if another edit is as likely to be what the learner meant. */
  isCertain: boolean;
}

interface Findings {
  diagnostics: Diagnostic[];
  anomalies: Anomaly[];
}

/** Each outweighs any difference in `EditCost`. */
const FINDING_WEIGHTS: Record<DiagnosticSeverity | 'anomaly', number> = {
  error: 1000,
  warning: 100,
  info: 10,
  anomaly: 10,
};
/** With more equally good edits than this, none is likely to be the intended one. */
const MAX_FIX_COUNT = 2;
const MAX_PROPOSAL_COUNT = 500;
const MAX_SUSPECT_PIN_COUNT = 40;

/** Returns a key that is equal for netlists that differ only in their wires, or in the direction of a symmetric part. */
export function getConnectivityKey(netlist: Netlist): string {
  const getTerminalKey = (pinId: PinId): string => {
    const component = getPinComponent(netlist, pinId);
    const { elements, outputs } = getComponentDefinition(component);
    const isSymmetric =
      elements.length === 1 &&
      Object.keys(outputs).length === 0 &&
      ['terminal', 'contact'].includes(getPinRole(netlist, pinId));
    return isSymmetric ? component.id : getJunctionId(netlist, pinId);
  };
  return netlist.nets
    .map(({ pinIds }) => [...new Set(pinIds.map(getTerminalKey))].sort().join())
    .filter((key) => key !== '')
    .sort()
    .join(' ');
}

function sumFindingWeights({ diagnostics, anomalies }: Findings): number {
  return diagnostics.reduce(
    (sum, { severity }) => sum + FINDING_WEIGHTS[severity],
    anomalies.length * FINDING_WEIGHTS.anomaly,
  );
}

/** Omits the stages that follow the one with which the diagnostics exceed `maxWeight`. */
function runChecksUpTo(network: Network, maxWeight: number): Diagnostic[] {
  const diagnostics: Diagnostic[] = [];
  for (const stage of runChecks(network)) {
    diagnostics.push(...stage);
    if (sumFindingWeights({ diagnostics, anomalies: [] }) > maxWeight) break;
  }
  return diagnostics;
}

function createScope(schematic: Schematic, network: Network, target: Diagnostic, findings: Findings): SearchScope {
  const listPins = (diagnostic: Diagnostic): PinId[] => [
    ...(diagnostic.pinIds ?? []),
    ...listMarkedParts({ network }, diagnostic)
      .map(listTerminalPins)
      .flatMap((pinIds) => (pinIds.length <= MAX_SMALL_PART_PIN_COUNT ? pinIds : [])),
  ];
  const focusPinIds = listPins(target);
  const { netlist } = network;
  const sparePinIds = listWiredParts(netlist)
    .flatMap(listTerminalPins)
    .filter((pinId) => !isLegWired(netlist, pinId) && listPinRow(netlist, pinId).length > 0);
  const suspectPinIds = [
    ...new Set([
      ...focusPinIds,
      ...findings.anomalies.flat(),
      ...findings.diagnostics.flatMap(listPins),
      ...sparePinIds,
    ]),
  ];
  return { schematic, network, focusPinIds, suspectPinIds: suspectPinIds.slice(0, MAX_SUSPECT_PIN_COUNT) };
}

/** Whether every finding in `after` was there before, or can have been hidden by `target`. */
function isFreeOfNewFaults(target: Diagnostic, before: Findings, after: Findings): boolean {
  // An error hides other faults, and an edit that also removes an anomaly is likely to be its cause.
  if (isErrorDiagnostic(target) && after.anomalies.length < before.anomalies.length) return true;
  return after.diagnostics.every(
    (finding) =>
      finding.code === 'led-overcurrent' || before.diagnostics.some((earlier) => isSameFault(earlier, finding)),
  );
}

/** A module can have several open pins, and a fix need only connect one. */
function isResolved(target: Diagnostic, before: Findings, after: Findings): boolean {
  const [earlierFindings, remainingFindings] = [before, after].map(({ diagnostics }) =>
    diagnostics.filter((finding) => isSameFault(finding, target)),
  );
  if (remainingFindings.length === 0) return true;
  const countCauses = (findings: Diagnostic[]): number =>
    findings.filter(({ messageKey }) => messageKey === target.messageKey).length;
  return (
    target.code === 'open-circuit' &&
    remainingFindings.length < earlierFindings.length &&
    countCauses(remainingFindings) < countCauses(earlierFindings)
  );
}

/** Another load on an LED's pin keeps the static check from proving its current, but does not limit that current. */
function isUnlimitedPathIntact(target: Diagnostic, before: Schematic, after: Schematic): boolean {
  if (target.code !== 'led-no-resistor' || getDiagnosticCause(target) !== 'missing') return false;
  const getPathKey = ({ components, wires }: Schematic): string =>
    JSON.stringify([components, wires.filter(({ id }) => target.wireIds?.includes(id))]);
  return getPathKey(before) === getPathKey(after);
}

function applyProposal(schematic: Schematic, { label, location, steps }: FixProposal): CircuitFix[] {
  const result = applySteps(schematic, steps);
  return result.ok && validateSchematic(result.schematic).length === 0
    ? [{ label, location, schematic: result.schematic, isCertain: true }]
    : [];
}

/**
 * Searches the small edits around `target` for the one that removes it and leaves the fewest findings of any kind.
 * Returns one fix if it is better than all others, two if they are equally good and differ in label, or none.
 */
export function* findCircuitFixes(
  schematic: Schematic,
  target: Diagnostic,
  pinUses?: readonly PinUse[],
): Task<CircuitFix[]> {
  if (validateSchematic(schematic).length > 0) return [];
  if (!findBoard(schematic)) {
    return target.code === 'board-missing' ? applyProposal(schematic, proposeBoard(schematic)) : [];
  }
  // The diagnostic can predate an edit that removed what it names.
  if (!target.pinIds?.every((pinId) => isKnownPin(schematic, pinId))) return [];

  const originalNetwork = buildNetwork(schematic);
  const uses = inferPinUses(originalNetwork, pinUses);
  const listPreliminaryFindings = (network: Network): Findings => {
    const pins = listUsedPins(network, uses);
    return { diagnostics: checkPinUsage(network, pins, true), anomalies: listAnomalies(network, pins) };
  };
  const wiredPartCount = listWiredParts(originalNetwork.netlist).length;
  const before = listPreliminaryFindings(originalNetwork);
  before.diagnostics.push(...runChecksUpTo(originalNetwork, Infinity));
  const scope = createScope(schematic, originalNetwork, target, before);
  const protections = proposeProtection(scope, target);
  const proposals = [
    ...protections,
    ...proposeWireEdits(scope, target),
    ...proposePartEdits(scope, target),
    ...proposeGroupReversal(scope, target, before.diagnostics),
  ];

  let bestScore = Infinity;
  let bestFixes = new Map<string, CircuitFix>();
  for (const proposal of proposals.sort((first, second) => first.cost - second.cost).slice(0, MAX_PROPOSAL_COUNT)) {
    if (proposal.cost > bestScore) break;
    yield;
    const [fix] = applyProposal(schematic, proposal);
    if (!fix || isUnlimitedPathIntact(target, schematic, fix.schematic)) continue;
    const network = buildNetwork(fix.schematic, originalNetwork);
    const preliminaryFindings = listPreliminaryFindings(network);
    const { anomalies } = preliminaryFindings;
    if (
      anomalies.length > before.anomalies.length ||
      sumFindingWeights(preliminaryFindings) + proposal.cost > bestScore
    ) {
      continue;
    }
    // A part that has lost all its wires has no findings.
    if (listWiredParts(network.netlist).length < wiredPartCount) continue;
    const maxWeight = Math.min(sumFindingWeights(before), bestScore - proposal.cost);
    const findings = runChecksUpTo(network, maxWeight - sumFindingWeights(preliminaryFindings));
    const diagnostics = [...findings, ...preliminaryFindings.diagnostics];
    const weight = sumFindingWeights({ diagnostics, anomalies });
    // An excess current that only a run shows has no finding here, and a reversed LED can hide one.
    const isImprovement =
      protections.includes(proposal) || proposal.cost === EditCost.Remedy
        ? weight <= sumFindingWeights(before)
        : weight < sumFindingWeights(before);
    const score = weight + proposal.cost;
    if (!isImprovement || score > bestScore || !isResolved(target, before, { diagnostics, anomalies })) continue;
    const pinFaults = preliminaryFindings.diagnostics.filter(isReturnThroughInput);
    if (!isFreeOfNewFaults(target, before, { diagnostics: [...findings, ...pinFaults], anomalies })) continue;
    if (score < bestScore) bestFixes = new Map();
    bestScore = score;
    const key = getConnectivityKey(network.netlist);
    // An I/O pin could close the path of a load as well as a supply does.
    const isGuess =
      proposal.cost === EditCost.Rewiring && countUnswitchedLoads(network) > countUnswitchedLoads(originalNetwork);
    if (!bestFixes.has(key)) bestFixes.set(key, { ...fix, isCertain: !isGuess });
  }
  const fixes = [...bestFixes.values()];
  const labelCount = new Set(fixes.map(({ label }) => JSON.stringify(label))).size;
  return fixes.length > Math.min(MAX_FIX_COUNT, labelCount)
    ? []
    : fixes.map((fix) => ({ ...fix, isCertain: fix.isCertain && fixes.length === 1 }));
}
