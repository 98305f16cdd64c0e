import { getDiagnosticCause, type Diagnostic, type Message } from '../../diagnostics';
import { getComponentDefinition } from '../../parts';
import type { Task } from '../../task';
import { getPinRole, listPinRow, listWiredParts, MAX_SMALL_PART_PIN_COUNT } from '../checks/part-queries';
import { inferPinUses, listUsedPins, type PinUse } from '../checks/pin-usage';
import { isReturnThroughInput } from '../checks/usage-checks';
import { isLegWired } from '../checks/wiring-queries';
import type { FaultLocation } from '../fault-path';
import { getJunctionId, getPinComponent, listTerminalPins, type Netlist } from '../netlist';
import { buildNetwork, type Network } from '../network';
import { findBoard, type PinId, type Schematic } from '../schematic';
import { isKnownPin, validateSchematic } from '../validation';
import {
  isFreeOfNewFaults,
  isResolved,
  listPreliminaryFindings,
  runChecksUpTo,
  sumFindingWeights,
  type Findings,
} from './findings';
import { applySteps, EditCost, type FixProposal } from './fix-steps';
import {
  listMarkedParts,
  proposeBoard,
  proposeGroupReversal,
  proposePartEdits,
  proposeProtection,
} from './part-proposals';
import { isExcessiveEdit, isSpeculativeEdit, type Wiring } from './side-effects';
import { proposeWireEdits, type SearchScope } from './wire-proposals';

export interface CircuitFix {
  label: Message;
  /** What the fix will change. */
  location: FaultLocation;
  schematic: Schematic;
  /** False if another edit is as likely to be what the learner meant. */
  isCertain: boolean;
}

interface Search extends SearchScope, Wiring {
  target: Diagnostic;
  uses: readonly PinUse[];
  before: Findings;
  protections: FixProposal[];
}

/** An edited circuit, with its preliminary findings. */
interface Candidate extends Wiring {
  schematic: Schematic;
  findings: Findings;
}

interface QueueEntry {
  proposal: FixProposal;
  minScore: number;
  candidate?: Candidate;
}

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

/** Another load on an LED's pin keeps the static check from proving its current, but does not limit that current. */
function isUnlimitedPathIntact(target: Diagnostic, before: Schematic, after: Schematic): boolean {
  if (target.code !== 'led-no-resistor' || getDiagnosticCause(target) !== 'missing') return false;
  const getPathKey = ({ components, wires }: Schematic): string =>
    JSON.stringify([components, wires.filter(({ id }) => target.wireIds?.includes(id))]);
  return getPathKey(before) === getPathKey(after);
}

function createFix({ label, location }: FixProposal, schematic: Schematic, isCertain: boolean): CircuitFix {
  return { label, location, schematic, isCertain };
}

/** Applies `proposal`. Returns null if the edit is refused, or if its preliminary findings rule it out. */
function createCandidate(search: Search, proposal: FixProposal): Candidate | null {
  const result = applySteps(search.schematic, proposal.steps);
  if (!result.ok || isUnlimitedPathIntact(search.target, search.schematic, result.schematic)) return null;
  const network = buildNetwork(result.schematic, search.network);
  const pins = listUsedPins(network, search.uses);
  const findings = listPreliminaryFindings(network, pins);
  const hasMoreAnomalies = findings.anomalies.length > search.before.anomalies.length;
  return hasMoreAnomalies ? null : { schematic: result.schematic, network, pins, findings };
}

/** Returns the cost of `proposal` plus the weight of all its findings, or null if it is no fix or exceeds `maxScore`. */
function scoreCandidate(search: Search, proposal: FixProposal, candidate: Candidate, maxScore: number): number | null {
  const { target, before } = search;
  const { schematic, network, findings } = candidate;
  const { anomalies } = findings;
  // A part that has lost all its wires has no findings.
  if (listWiredParts(network.netlist).length < listWiredParts(search.network.netlist).length) return null;
  // An excess current that only a run shows has no finding here, and a reversed LED can hide one.
  const minImprovement = search.protections.includes(proposal) || proposal.cost === EditCost.Remedy ? 0 : 1;
  const maxWeight = Math.min(sumFindingWeights(before) - minImprovement, maxScore - proposal.cost);
  if (sumFindingWeights(findings) > maxWeight || validateSchematic(schematic).length > 0) return null;
  if (isExcessiveEdit(proposal, target, search, candidate)) return null;
  const staticFaults = runChecksUpTo(network, maxWeight - sumFindingWeights(findings));
  const after = { diagnostics: [...staticFaults, ...findings.diagnostics], anomalies };
  const pinFaults = findings.diagnostics.filter(isReturnThroughInput);
  const isFix =
    sumFindingWeights(after) <= maxWeight &&
    isResolved(target, before, after) &&
    isFreeOfNewFaults(target, before, { diagnostics: [...staticFaults, ...pinFaults], anomalies });
  return isFix ? sumFindingWeights(after) + proposal.cost : null;
}

function addMissingBoard(schematic: Schematic): CircuitFix[] {
  const proposal = proposeBoard(schematic);
  const result = applySteps(schematic, proposal.steps);
  return result.ok ? [createFix(proposal, result.schematic, true)] : [];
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
  if (!findBoard(schematic)) return target.code === 'board-missing' ? addMissingBoard(schematic) : [];
  // The diagnostic can predate an edit that removed what it names.
  if (!target.pinIds?.every((pinId) => isKnownPin(schematic, pinId))) return [];

  const originalNetwork = buildNetwork(schematic);
  const uses = inferPinUses(originalNetwork, pinUses);
  const pins = listUsedPins(originalNetwork, uses);
  const before = listPreliminaryFindings(originalNetwork, pins);
  before.diagnostics.push(...runChecksUpTo(originalNetwork, Infinity));
  const scope = createScope(schematic, originalNetwork, target, before);
  const protections = proposeProtection(scope, target);
  const search = { ...scope, pins, target, uses, before, protections };
  const queue = [
    ...protections,
    ...proposeWireEdits(scope, target),
    ...proposePartEdits(scope, target),
    ...proposeGroupReversal(scope, target, before.diagnostics),
  ]
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_PROPOSAL_COUNT)
    .map((proposal): QueueEntry => ({ proposal, minScore: proposal.cost }));

  // Best-first search: an edit with preliminary findings returns to the queue, so most never reach the solver.
  let bestScore = Infinity;
  let bestFixes = new Map<string, CircuitFix>();
  for (let entry = queue.shift(); entry && entry.minScore <= bestScore; entry = queue.shift()) {
    yield;
    const { proposal, candidate = createCandidate(search, proposal) } = entry;
    if (!candidate) continue;
    const minScore = proposal.cost + sumFindingWeights(candidate.findings);
    if (minScore > entry.minScore) {
      const index = queue.filter((other) => other.minScore <= minScore).length;
      queue.splice(index, 0, { proposal, minScore, candidate });
      continue;
    }
    const score = scoreCandidate(search, proposal, candidate, bestScore);
    if (score === null) continue;
    if (score < bestScore) bestFixes = new Map();
    bestScore = score;
    const key = getConnectivityKey(candidate.network.netlist);
    if (bestFixes.has(key)) continue;
    bestFixes.set(key, createFix(proposal, candidate.schematic, !isSpeculativeEdit(proposal, search, candidate)));
  }
  const fixes = [...bestFixes.values()];
  const labelCount = new Set(fixes.map(({ label }) => JSON.stringify(label))).size;
  return fixes.length > Math.min(MAX_FIX_COUNT, labelCount)
    ? []
    : fixes.map((fix) => ({ ...fix, isCertain: fix.isCertain && fixes.length === 1 }));
}
