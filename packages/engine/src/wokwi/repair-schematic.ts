import { checkCircuit, findCircuitFixes, parsePinId, validateSchematic, type Schematic } from '../circuit';
import { hasPartOutput } from '../circuit/checks/conduction';
import {
  findBranchRoutes,
  getPathResistanceOhms,
  listConductingPaths,
  listPathBranches,
} from '../circuit/checks/current-paths';
import { getBoardPinId, getUsualConnection, isLed } from '../circuit/checks/part-queries';
import { createNoResistorDiagnostic } from '../circuit/fault-diagnostics';
import { mergeLocations } from '../circuit/fault-path';
import { applySteps, type FixStep } from '../circuit/fixes/fix-steps';
import { proposeProtection } from '../circuit/fixes/part-proposals';
import { createConnectStep } from '../circuit/fixes/wire-proposals';
import { buildNetwork, getNode, isSourceNode } from '../circuit/network';
import { getDiagnosticCause, type Diagnostic, type Message } from '../diagnostics';
import type { Task } from '../task';
import { FIXED_BOARD_PINS } from '../wiring/planning/board-pins';
import type { Divider } from './convert-connections';
import { createListParams } from './diagram';

/** What Wokwi does not simulate, and a real circuit needs. */
type RepairKind = 'resistor' | 'power' | 'enable';

const DIVIDER_ENDS = [
  ['supplyPinId', '5V'],
  ['groundPinId', 'GND1'],
] as const;

export interface SchematicRepair {
  schematic: Schematic;
  /** One for each kind of fault, with the parts that have it. */
  faults: Message[];
  componentIds: string[];
}

export function getRepairKind({ code, messageKey, params }: Diagnostic): RepairKind | undefined {
  if (code === 'led-no-resistor') return 'resistor';
  if (code === 'part-unpowered') return 'power';
  const isOpenEnablePin = messageKey.startsWith('circuit:enable.') && params?.state === 'open';
  return isOpenEnablePin || getDiagnosticCause({ messageKey }) === 'lcdContrast' ? 'enable' : undefined;
}

function getFindingKey({ messageKey, componentIds }: Diagnostic): string {
  return `${messageKey} ${componentIds?.[0]}`;
}

/** Adds each LED without a resistor on a chip's output, which the checks leave to a run. */
function listFindings(schematic: Schematic): Diagnostic[] {
  const network = buildNetwork(schematic);
  const ledFindings = network.branches.filter(isLed).flatMap((led) => {
    const path = listConductingPaths(led, findBranchRoutes(led)).find(
      (candidate) =>
        getPathResistanceOhms(candidate) === 0 &&
        [candidate.source, candidate.sink].some(({ node }) => hasPartOutput(node)),
    );
    if (!path) return [];
    const [sourcePinId, sinkPinId] = [path.source, path.sink].map(({ node }) => node.net.pinIds[0]);
    return createNoResistorDiagnostic(network.netlist, {
      sourcePinId,
      sinkPinId,
      branches: [led, ...listPathBranches(path)],
    });
  });
  const findings = [...checkCircuit(schematic), ...ledFindings];
  return findings.map((finding) => ({
    ...finding,
    ...mergeLocations(findings.filter((other) => getFindingKey(other) === getFindingKey(finding))),
  }));
}

/** Returns the steps that add the missing resistors or wires, and none if a wire must move instead. */
function planAdditions(schematic: Schematic, target: Diagnostic): FixStep[] {
  const network = buildNetwork(schematic);
  if (target.code === 'led-no-resistor') {
    return proposeProtection({ schematic, network, focusPinIds: [], suspectPinIds: [] }, target).at(0)?.steps ?? [];
  }
  return (target.pinIds ?? []).flatMap((pinId) => {
    const connection = getUsualConnection(network.netlist, pinId);
    const boardPinName = connection && FIXED_BOARD_PINS[connection.to];
    if (!boardPinName || isSourceNode(getNode(network, pinId))) return [];
    return createConnectStep(getBoardPinId(network, boardPinName), pinId);
  });
}

function* repairFault(schematic: Schematic, target: Diagnostic): Task<Schematic | undefined> {
  const result = applySteps(schematic, planAdditions(schematic, target));
  const isUnresolved = (finding: Diagnostic): boolean =>
    finding.code === 'short-circuit' || getFindingKey(finding) === getFindingKey(target);
  const isValid = result.ok && validateSchematic(result.schematic).length === 0;
  if (isValid && !listFindings(result.schematic).some(isUnresolved)) return result.schematic;
  return (yield* findCircuitFixes(schematic, target)).at(0)?.schematic;
}

/** Wires each end of a divider that leads to nothing but other dividers, if the board reads its output. */
function planDividerPower(schematic: Schematic, divider: Divider, dividers: readonly Divider[]): FixStep[] {
  const network = buildNetwork(schematic);
  if (!isSourceNode(getNode(network, divider.outputPinId))) return [];
  return DIVIDER_ENDS.flatMap(([end, boardPinName]) => {
    const { pinIds } = getNode(network, divider[end]).net;
    const isOpen = pinIds.every((pinId) => dividers.some((other) => other[end] === pinId));
    return isOpen ? createConnectStep(getBoardPinId(network, boardPinName), divider[end]) : [];
  });
}

export function* repairSchematic(original: Schematic, dividers: readonly Divider[]): Task<SchematicRepair | undefined> {
  let schematic = original;
  const idsByKind: Record<RepairKind, string[]> = { resistor: [], power: [], enable: [] };
  const attemptedKeys = new Set<string>();
  // A fault can hide another on the same part, so the checks run again after each repair.
  for (;;) {
    const target = listFindings(schematic).find(
      (finding) => getRepairKind(finding) && !attemptedKeys.has(getFindingKey(finding)),
    );
    const kind = target && getRepairKind(target);
    if (!kind) break;
    attemptedKeys.add(getFindingKey(target));
    const repaired: Schematic | undefined = yield* repairFault(schematic, target);
    if (repaired) idsByKind[kind].push(...(target.componentIds ?? []).slice(0, 1));
    schematic = repaired ?? schematic;
    yield;
  }
  for (const divider of dividers) {
    const steps = planDividerPower(schematic, divider, dividers);
    const result = applySteps(schematic, steps);
    if (steps.length === 0 || !result.ok) continue;
    idsByKind.power.push(parsePinId(divider.outputPinId).componentId);
    schematic = result.schematic;
    yield;
  }
  const faults = Object.entries(idsByKind).flatMap(([kind, ids]) =>
    ids.length > 0 ? { messageKey: `circuitFile:wokwi.faults.${kind}`, params: createListParams(ids) } : [],
  );
  const componentIds = [...new Set(Object.values(idsByKind).flat())];
  return faults.length > 0 ? { schematic, faults, componentIds } : undefined;
}
