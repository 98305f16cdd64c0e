import type { Diagnostic } from '../../diagnostics';
import { getPinMarking } from '../descriptions';
import { locatePins } from '../fault-path';
import { getNode, getSourcePinId, isSourceNode, isSupplyNode, type Branch, type Network } from '../network';
import { parsePinId, type Component, type PinId } from '../schematic';
import { canDrive, findPowerRoutes } from './conduction';
import { getPathVoltage, listPathBranches } from './current-paths';
import {
  createPinWarning,
  getBoardSupplyName,
  isModule,
  listPinsWithRole,
  listWiredParts,
  OUTPUT_ROLES,
} from './part-queries';
import { WIPER_SETTINGS, type StaticAnalysis } from './static-analysis';
import { findRail } from './wiring-queries';

type UnpoweredCause = 'both' | 'supply' | 'ground' | 'swapped' | 'rail' | 'lowVoltage';

/** A supply pin of a module, with the module's ground pin. */
interface PowerInput {
  component: Component;
  supplyPinId: PinId;
  groundPinId: PinId;
}

function listPowerInputs({ netlist }: Network, component: Component): PowerInput[] {
  const [groundPinId] = listPinsWithRole(netlist, component, ['ground']);
  return listPinsWithRole(netlist, component, ['supply']).map((supplyPinId) => ({
    component,
    supplyPinId,
    groundPinId,
  }));
}

function findLoad(network: Network, { supplyPinId }: PowerInput): { branch: Branch; minVoltage: number } | undefined {
  for (const branch of getNode(network, supplyPinId).branches) {
    const { element, fromPinId } = branch;
    if (element.kind === 'load' && fromPinId === supplyPinId) return { branch, minVoltage: element.minVoltage };
  }
  return undefined;
}

function findUnpoweredCause(analysis: StaticAnalysis, input: PowerInput): UnpoweredCause | null {
  const { network } = analysis;
  const [supplyNode, groundNode] = [input.supplyPinId, input.groundPinId].map((pinId) => getNode(network, pinId));
  const { source, sink } = findPowerRoutes(supplyNode, groundNode);
  if (source && sink) {
    if (source.node === sink.node) return 'both';
    // An output on a supply beside a power pin on an I/O pin means that the two wires are exchanged.
    const outputRoles = [...OUTPUT_ROLES, 'i2cData', 'bidirectional'] as const;
    const hasOutputOnSupply = listPinsWithRole(network.netlist, input.component, outputRoles).some((pinId) =>
      isSupplyNode(getNode(network, pinId)),
    );
    if (hasOutputOnSupply && !isSupplyNode(source.node)) return 'supply';
    if (hasOutputOnSupply && !isSupplyNode(sink.node)) return 'ground';
    const load = findLoad(network, input);
    if (!load) return null;
    const path = { source, sink };
    const needsSolver = listPathBranches(path).length > 0 && isSourceNode(source.node) && isSourceNode(sink.node);
    const voltages = needsSolver
      ? WIPER_SETTINGS.map((setting) => analysis.measureBranch(load.branch, path, setting).voltage)
      : [getPathVoltage(path)];
    return voltages.some((voltage) => voltage >= load.minVoltage) ? null : 'lowVoltage';
  }
  const deadNodes = [...(source ? [] : [supplyNode]), ...(sink ? [] : [groundNode])];
  if (deadNodes.every((node) => !isSourceNode(node) && findRail(network.netlist, node.net))) return 'rail';
  if (source || sink) return source ? 'ground' : 'supply';
  return canDrive('sink', supplyNode) && canDrive('source', groundNode) ? 'swapped' : 'both';
}

function createPowerDiagnostic(network: Network, input: PowerInput, cause: UnpoweredCause): Diagnostic {
  const { supplyPinId, groundPinId } = input;
  const pinIds = [...(cause === 'ground' ? [] : [supplyPinId]), ...(cause === 'supply' ? [] : [groundPinId])];
  const warning = createPinWarning(network.netlist, 'part-unpowered', `unpowered.${cause}`, pinIds, {
    supplyPin: getPinMarking(parsePinId(supplyPinId).pinName),
    boardSupply: getPinMarking(getBoardSupplyName(network.netlist, supplyPinId)),
    groundPin: getPinMarking(parsePinId(groundPinId).pinName),
    minVoltage: findLoad(network, input)?.minVoltage ?? 0,
  });
  // The wiring is marked as far as it leads: to a board pin, or to a rail.
  const endPinIds = pinIds
    .map((pinId) => getNode(network, pinId))
    .flatMap((node) => (isSourceNode(node) ? getSourcePinId(node) : (findRail(network.netlist, node.net) ?? [])));
  return { ...warning, wireIds: locatePins(network.netlist, [...pinIds, ...endPinIds]).wireIds };
}

/** Reports a module whose supply is too low during a run. */
export function createUnpoweredDiagnostic(network: Network, module: Component): Diagnostic {
  return createPowerDiagnostic(network, listPowerInputs(network, module)[0], 'lowVoltage');
}

/** Reports `part-unpowered` for each wired module that no pin or button state can power. */
export function checkPower(analysis: StaticAnalysis): Diagnostic[] {
  const { network } = analysis;
  return listWiredParts(network.netlist)
    .filter(isModule)
    .flatMap((module) => listPowerInputs(network, module))
    .flatMap((input) => {
      const cause = findUnpoweredCause(analysis, input);
      return cause ? createPowerDiagnostic(network, input, cause) : [];
    });
}
