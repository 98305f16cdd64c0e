import { getPartDefinition, IO_PIN_NAMES, type PartType, type PinRole } from '../../parts';
import { getPinComponent, type Netlist } from '../netlist';
import type { IoPin, Network, NetworkNode } from '../network';
import { findRoutes } from '../routes';
import { parsePinId, type Component, type PinId } from '../schematic';
import { findFixedVoltage } from './conduction';
import { getPinRole, INPUT_ROLES, isFixedResistor, OUTPUT_ROLES } from './part-queries';

/** What a program has done with one I/O pin so far. */
export interface PinUse {
  /** Whether it has ever been an output. */
  isOutput: boolean;
  isWritten: boolean;
  /** Whether it was written HIGH or given a waveform. */
  isActivated: boolean;
  isRead: boolean;
  hasPullUp: boolean;
  /** Whether its number or name occurs in the source, so that the program may yet use it. */
  isNamed: boolean;
}

/** The mode of a board pin. */
export type PinDirection = 'input' | 'output';

/** A pin of a part that an I/O pin reaches directly or through resistors. */
export interface Peer {
  pinId: PinId;
  component: Component;
  role: PinRole;
  direction?: PinDirection;
}

/** An I/O pin with both its use and its wiring. */
export interface UsedPin extends PinUse, IoPin {
  name: string;
  isWired: boolean;
  /** True also for a pin whose hardware bus has a part on it. */
  isUsed: boolean;
  peers: Peer[];
  /** The peer that decides which mode the pin needs. */
  mainPeer?: Peer;
}

const BUS_PIN_NAMES: Partial<Record<PinRole, string>> = {
  serialOutput: '0',
  serialInput: '1',
  i2cData: 'A4',
  i2cClock: 'A5',
};

/** Returns the mode that a board pin needs for a part's pin, or undefined if either can be right. */
export function getRequiredDirection(partType: PartType, pinName: string): PinDirection | undefined {
  const { pins, connections, inputs, outputs } = getPartDefinition(partType);
  const { role } = pins[pinName];
  if (partType === 'uno' || role in BUS_PIN_NAMES) return undefined;
  // A program can scan a matrix of switches by its rows or by its columns.
  if (role === 'contact') return Object.values(connections).some(({ to }) => to === 'output') ? undefined : 'input';
  if (OUTPUT_ROLES.includes(role) || (role === 'terminal' && Object.keys(inputs).length > 0)) return 'input';
  const isLoadLeg =
    ['terminal', 'positive', 'negative'].includes(role) && Object.values(outputs).some(({ isDetail }) => !isDetail);
  return isLoadLeg || role === 'supply' || INPUT_ROLES.includes(role) ? 'output' : undefined;
}

/** A pin with both a load and a button or sensor on it is taken to be an input. */
export function findMainPeer<Candidate extends Pick<Peer, 'direction'>>(peers: Candidate[]): Candidate | undefined {
  return peers.find(({ direction }) => direction === 'input') ?? peers.find(({ direction }) => direction === 'output');
}

function isPinUsed({ isOutput, isWritten, isRead, hasPullUp }: PinUse): boolean {
  return isOutput || isWritten || isRead || hasPullUp;
}

/** Returns `uses`, unless the program uses no pin yet. It is then taken to name exactly the pins that are wired. */
export function inferPinUses({ ioPins }: Network, uses: readonly PinUse[] = []): readonly PinUse[] {
  const idleUse = { isOutput: false, isWritten: false, isActivated: false, isRead: false, hasPullUp: false };
  return uses.some(isPinUsed) ? uses : ioPins.map(({ node }) => ({ ...idleUse, isNamed: node.net.links.length > 0 }));
}

export function listNodePeers(netlist: Netlist, node: NetworkNode): Peer[] {
  return (node.net.links.length > 0 ? findRoutes(node, isFixedResistor) : [])
    .flatMap((route) => (findFixedVoltage(route.node) === undefined ? route.node.net.pinIds : []))
    .flatMap((pinId): Peer[] => {
      const component = getPinComponent(netlist, pinId);
      const direction = getRequiredDirection(component.type, parsePinId(pinId).pinName);
      return component.type === 'uno' ? [] : [{ pinId, component, role: getPinRole(netlist, pinId), direction }];
    });
}

/** `uses` is indexed by pin number. */
export function listUsedPins({ netlist, ioPins }: Network, uses: readonly PinUse[]): UsedPin[] {
  return ioPins.map(({ pinNumber, pinId, node }) => {
    const peers = listNodePeers(netlist, node);
    const use = uses[pinNumber];
    const name = IO_PIN_NAMES[pinNumber];
    const isWired = peers.length > 0 || node.ioPins.length > 1 || findFixedVoltage(node) !== undefined;
    const isOnBus = peers.some(({ role }) => BUS_PIN_NAMES[role] === name);
    const isUsed = isPinUsed(use) || isOnBus;
    const { isOutput, isWritten, isActivated, isRead, hasPullUp, isNamed } = use;
    // A spread is several times slower, and the fix search calls this for every edit.
    return {
      pinNumber,
      pinId,
      node,
      name,
      isOutput,
      isWritten,
      isActivated,
      isRead,
      hasPullUp,
      isNamed,
      isWired,
      isUsed,
      peers,
      mainPeer: findMainPeer(peers),
    };
  });
}
