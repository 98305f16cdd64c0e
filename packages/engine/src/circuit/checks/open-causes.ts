import type { Diagnostic, DiagnosticCode, MessageParams } from '../../diagnostics';
import { listBranchPins, locatePins, mergeLocations } from '../fault-path';
import { findLegHole, getNet, getPinComponent, listJoinedPins, type Netlist } from '../netlist';
import { getNode, getSourcePinId, isSourceNode, type Branch, type Network } from '../network';
import type { PinId } from '../schematic';
import { createPinWarning, getBoardPinId, isOptionalPin } from './part-queries';
import { findRail, findUnbridgedGap, isLegWired, listNeighborPins, listNetWireIds } from './wiring-queries';

/** The likeliest reason why no current can flow through the leg `legPinId`, and the pins where the learner should look. */
export interface OpenCause {
  key: string;
  legPinId: PinId;
  pinIds: PinId[];
  params?: MessageParams;
}

/** `legPinIds` are the legs of all parts that the cause affects. */
export function createOpenDiagnostic(
  network: Network,
  code: DiagnosticCode,
  cause: OpenCause,
  legPinIds: PinId[],
): Diagnostic {
  const { key, legPinId, pinIds, params } = cause;
  const pathPinIds = [...legPinIds, ...pinIds];
  const sourceNodes =
    code === 'open-circuit' ? pathPinIds.map((pinId) => getNode(network, pinId)).filter(isSourceNode) : [];
  const { wireIds } = mergeLocations([
    locatePins(network.netlist, [...pathPinIds, ...sourceNodes.map(getSourcePinId)]),
    { wireIds: key === 'open.looseEnd' ? listNetWireIds(network.netlist, legPinId) : [] },
  ]);
  return { ...createPinWarning(network.netlist, code, key, [legPinId, ...legPinIds], params), pinIds, wireIds };
}

export function explainBypass(netlist: Netlist, branch: Branch): OpenCause {
  const pinIds = listBranchPins([branch]);
  const key = locatePins(netlist, pinIds).wireIds.length === 0 ? 'bypassed.sameStrip' : 'bypassed.wire';
  return { key, legPinId: pinIds[0], pinIds };
}

function explainJoinedLegs(netlist: Netlist, branch: Branch): OpenCause[] {
  if (branch.element.kind !== 'switch') return [];
  const [first, second] = listBranchPins([branch]).map((pinId) =>
    listJoinedPins(netlist, pinId).filter((legPinId) => isLegWired(netlist, legPinId)),
  );
  const pinIds = [...first, ...second];
  const usesOneSide = pinIds.length > 1 && (first.length === 0 || second.length === 0);
  return usesOneSide ? [{ key: 'open.joinedLegs', legPinId: pinIds[0], pinIds }] : [];
}

/** Explains a dead end at `legPinId` by the board's AREF pin, an unwired rail or the breadboard's centre gap. */
export function explainDeadEnd(network: Network, legPinId: PinId): OpenCause[] {
  const { netlist } = network;
  const { net } = getNode(network, legPinId);
  const referencePinId = getBoardPinId(network, 'AREF');
  if (net.pinIds.includes(referencePinId)) return [{ key: 'open.reference', legPinId, pinIds: [referencePinId] }];
  const railPinId = findRail(netlist, net);
  if (railPinId) return [{ key: 'open.rail', legPinId, pinIds: [railPinId] }];
  const gap = findUnbridgedGap(netlist, net);
  return gap ? [{ key: 'open.centerGap', legPinId, pinIds: gap.holePinIds, params: { column: gap.column } }] : [];
}

/** Explains an unconnected leg by an unconnected leg of another part in the next breadboard strip. */
function explainMissedStrip(netlist: Netlist, legPinId: PinId): OpenCause[] {
  const holePinId = findLegHole(netlist, legPinId);
  return (holePinId ? listNeighborPins(netlist, holePinId) : []).flatMap((neighbor) => {
    const { pinIds } = getNet(netlist, neighbor);
    const otherPart = pinIds.length === 1 && getPinComponent(netlist, pinIds[0]);
    if (!otherPart || otherPart === getPinComponent(netlist, legPinId) || !findLegHole(netlist, pinIds[0])) return [];
    if (isOptionalPin(netlist, pinIds[0])) return [];
    return {
      key: 'open.missedStrip',
      legPinId,
      pinIds: [legPinId, pinIds[0]].sort(),
      params: { otherPartType: otherPart.type },
    };
  });
}

/** Explains a connected group of branches, none of which has a closed path. */
export function explainOpenBranches(network: Network, branches: Branch[]): OpenCause {
  const { netlist } = network;
  const pinIds = listBranchPins(branches).filter((pinId) => !isSourceNode(getNode(network, pinId)));
  const countBranches = (pinId: PinId): number => getNode(network, pinId).branches.length;
  // The pin that most elements share, such as a switch's common, is the one that the part requires.
  const unconnectedPinIds = pinIds
    .filter((pinId) =>
      getNode(network, pinId).net.pinIds.every((peer) => {
        const component = getPinComponent(netlist, peer);
        return component.type === 'uno' || component === getPinComponent(netlist, pinId);
      }),
    )
    .sort((first, second) => countBranches(second) - countBranches(first));
  const causes: OpenCause[] = [
    ...branches.flatMap((branch) => explainJoinedLegs(netlist, branch)),
    ...branches.filter((branch) => isBypassed(network, branch)).map((branch) => explainBypass(netlist, branch)),
    ...(unconnectedPinIds.length > 0 ? unconnectedPinIds : pinIds).flatMap((pinId) => explainDeadEnd(network, pinId)),
    ...unconnectedPinIds.flatMap((pinId) => explainMissedStrip(netlist, pinId)),
    ...unconnectedPinIds.map((legPinId) => ({ key: 'open.looseEnd', legPinId, pinIds: [legPinId] })),
  ];
  return causes[0] ?? { key: 'open.noLoop', legPinId: branches[0].fromPinId, pinIds: listBranchPins([branches[0]]) };
}

/** Whether all legs of the branch's component are in one net. */
export function isBypassed(network: Network, { component }: Branch): boolean {
  return network.branches.every((branch) => branch.component !== component || branch.fromNode === branch.toNode);
}
