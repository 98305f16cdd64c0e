import type { Diagnostic } from '../../diagnostics';
import { findFixedVoltage } from '../checks/conduction';
import {
  findCommonEnd,
  getUsualConnection,
  isConsumer,
  isFixedResistor,
  isModule,
  listWiredParts,
} from '../checks/part-queries';
import type { UsedPin } from '../checks/pin-usage';
import { listEnablePins } from '../checks/signal-checks';
import { hasPeer } from '../checks/wiring-queries';
import { listTerminalPins } from '../netlist';
import type { Branch, Network, NetworkNode } from '../network';
import { findRoutes } from '../routes';
import { EditCost, type FixProposal } from './fix-steps';

/** A circuit before or after an edit. `pins` is indexed by pin number. */
export interface Wiring {
  network: Network;
  pins: UsedPin[];
}

/** Whether no I/O pin can switch a load or capacitor on its own, because resistors alone join its legs to supplies. */
function isUnswitched(branch: Branch): boolean {
  const { component, element, fromNode, toNode } = branch;
  if (element.kind !== 'capacitor' && (!isConsumer(component) || isModule(component))) return false;
  const findSupplyVoltage = (start: NetworkNode): number[] =>
    findRoutes(start, isFixedResistor)
      .flatMap(({ node }) => findFixedVoltage(node) ?? [])
      .slice(0, 1);
  const common = findCommonEnd(branch);
  const ownNodes = common ? [common === 'anode' ? toNode : fromNode] : [fromNode, toNode];
  return new Set(ownNodes.flatMap(findSupplyVoltage)).size === ownNodes.length;
}

/** An I/O pin could close the path of that load as well as the supply does. */
function tiesLoadToSupply({ cost }: FixProposal, before: Wiring, after: Wiring): boolean {
  const countLoads = ({ network }: Wiring): number => network.branches.filter(isUnswitched).length;
  return cost === EditCost.Rewiring && countLoads(after) > countLoads(before);
}

function hasFewerWiredPins(before: Wiring, after: Wiring): boolean {
  const countWiredPins = ({ pins }: Wiring): number => pins.filter(({ isWired }) => isWired).length;
  return countWiredPins(after) < countWiredPins(before);
}

/** Lists the I/O pins that lose their wiring to a removal or a distant move, unless as many others gain one. */
function listUnwiredPins({ cost }: FixProposal, before: Wiring, after: Wiring): UsedPin[] {
  if (cost !== EditCost.Rewiring || !hasFewerWiredPins(before, after)) return [];
  return before.pins.filter(({ isWired, pinNumber }) => isWired && !after.pins[pinNumber].isWired);
}

/** Whether the parts of one I/O pin join those of another. */
function mergesIoPins(before: Wiring, after: Wiring): boolean {
  const hasNewPeer = ({ peers, pinNumber }: UsedPin): boolean => peers.length > before.pins[pinNumber].peers.length;
  return hasFewerWiredPins(before, after) && after.pins.some(hasNewPeer);
}

/** Such a pin can be optional, as a driver's enable or a keypad's last column is, and then has no finding when open. */
function disconnectsUsualPin(before: Wiring, after: Wiring): boolean {
  const { netlist } = after.network;
  return listWiredParts(netlist)
    .filter(({ id }) => before.network.netlist.componentsById.has(id))
    .flatMap((part) => [
      ...listTerminalPins(part).filter((pinId) => getUsualConnection(netlist, pinId)),
      ...listEnablePins(after.network, part).map(({ pinId }) => pinId),
    ])
    .some((pinId) => hasPeer(before.network.netlist, pinId) && !hasPeer(netlist, pinId));
}

/** Whether an edit gives up more than `target` justifies: a pin that it does not mark, or any signal for a note. */
export function isExcessiveEdit(proposal: FixProposal, target: Diagnostic, before: Wiring, after: Wiring): boolean {
  const unwiredPins = listUnwiredPins(proposal, before, after);
  if (unwiredPins.some(({ pinId }) => !target.pinIds?.includes(pinId))) return true;
  if (target.severity !== 'info') return false;
  const disconnectsPart = unwiredPins.some(({ peers }) => peers.length > 0);
  return disconnectsPart || mergesIoPins(before, after) || tiesLoadToSupply(proposal, before, after);
}

/** Whether an edit gives up a signal that the learner may have meant, which a run with no problem cannot rule out. */
export function isSpeculativeEdit(proposal: FixProposal, before: Wiring, after: Wiring): boolean {
  return (
    tiesLoadToSupply(proposal, before, after) ||
    listUnwiredPins(proposal, before, after).some(({ isUsed, peers }) => isUsed && peers.length > 0) ||
    (proposal.cost !== EditCost.Remedy && disconnectsUsualPin(before, after))
  );
}
