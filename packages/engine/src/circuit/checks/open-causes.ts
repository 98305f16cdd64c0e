import type { MessageParams } from '../../diagnostics';
import { listBranchPins, locatePins } from '../fault-path';
import { getPinComponent, listJoinedPins, type Netlist } from '../netlist';
import { getNode, isSourceNode, type Branch, type Network } from '../network';
import { parsePinId, type Component, type PinId } from '../schematic';
import { findRail, findUnbridgedGap, isLegWired } from './wiring-queries';

/** The likeliest reason why no current can flow through `component`, and the pins where the learner should look. */
export interface OpenCause {
  key: string;
  component: Component;
  pinIds: PinId[];
  params?: MessageParams;
}

export function explainBypass(netlist: Netlist, branch: Branch): OpenCause {
  const pinIds = listBranchPins([branch]);
  const key = locatePins(netlist, pinIds).wireIds.length === 0 ? 'bypassed.sameStrip' : 'bypassed.wire';
  return { key, component: branch.component, pinIds };
}

function explainJoinedLegs(netlist: Netlist, branch: Branch): OpenCause[] {
  if (branch.element.kind !== 'switch') return [];
  const [first, second] = listBranchPins([branch]).map((pinId) =>
    listJoinedPins(netlist, pinId).filter((legPinId) => isLegWired(netlist, legPinId)),
  );
  const pinIds = [...first, ...second];
  const usesOneSide = pinIds.length > 1 && (first.length === 0 || second.length === 0);
  return usesOneSide ? [{ key: 'open.joinedLegs', component: branch.component, pinIds }] : [];
}

/** Explains a dead end at `pinId` by the breadboard's centre gap or an unwired rail. */
export function explainBreadboardEnd(network: Network, pinId: PinId): OpenCause[] {
  const { netlist } = network;
  const { net } = getNode(network, pinId);
  const component = getPinComponent(netlist, pinId);
  const railPinId = findRail(netlist, net);
  if (railPinId) return [{ key: 'open.rail', component, pinIds: [railPinId] }];
  const gap = findUnbridgedGap(netlist, net);
  return gap ? [{ key: 'open.centerGap', component, pinIds: gap.holePinIds, params: { column: gap.column } }] : [];
}

/** Explains a connected group of branches, none of which has a closed path. */
export function explainOpenBranches(network: Network, branches: Branch[]): OpenCause {
  const { netlist } = network;
  const pinIds = listBranchPins(branches).filter((pinId) => !isSourceNode(getNode(network, pinId)));
  const loosePinIds = pinIds.filter((pinId) => getNode(network, pinId).branches.length === 1);
  const causes: OpenCause[] = [
    ...branches.flatMap((branch) => explainJoinedLegs(netlist, branch)),
    ...branches.filter((branch) => isBypassed(network, branch)).map((branch) => explainBypass(netlist, branch)),
    ...(loosePinIds.length > 0 ? loosePinIds : pinIds).flatMap((pinId) => explainBreadboardEnd(network, pinId)),
    ...loosePinIds.map((pinId) => ({
      key: 'open.looseEnd',
      component: getPinComponent(netlist, pinId),
      pinIds: [pinId],
      params: { pinName: parsePinId(pinId).pinName },
    })),
  ];
  return causes[0] ?? { key: 'open.noLoop', component: branches[0].component, pinIds: listBranchPins([branches[0]]) };
}

/** Whether all legs of the branch's component are in one net. */
export function isBypassed(network: Network, { component }: Branch): boolean {
  return network.branches.every((branch) => branch.component !== component || branch.fromNode === branch.toNode);
}
