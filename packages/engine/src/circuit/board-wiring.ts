import type { Message } from '../diagnostics';
import { createMessage } from './circuit-message';
import { describeComponent, getPinMarking } from './descriptions';
import { getJunctionId, getPinComponent, type Netlist } from './netlist';
import { buildNetwork, isSupplyNode, type IoPin } from './network';
import { getPartDefinition, IO_PIN_NAMES, isFixedResistor, scaleResistance } from '../parts';
import { findRoutes } from './routes';
import { createPinId, parsePinId, type PartType, type PinId, type Schematic } from './schematic';

export interface PinConnection {
  componentId: string;
  partType: PartType;
  pinName: string;
  /** The resistance of the resistors between the board pin and this pin. */
  seriesOhms: number;
}

export interface BoardPinWiring {
  pinNumber: number;
  pinName: string;
  pinId: PinId;
  /** False also for a wire that ends in an empty breadboard strip. */
  isWired: boolean;
  /** Parts first, then other board pins, then the resistors themselves; each group by ascending `seriesOhms`. */
  connections: PinConnection[];
  /** Describes the first connection, such as "Red LED through 220 Ω". */
  label: Message | null;
}

function getConnectionRank({ partType }: PinConnection): number {
  return isFixedResistor(partType) ? 2 : Number(partType === 'uno');
}

function listConnections(netlist: Netlist, ioPin: IoPin): PinConnection[] {
  const routes = findRoutes(ioPin.node, (branch) => isFixedResistor(branch.component.type));
  const connections = routes.flatMap(({ node, resistanceOhms }) => {
    // Other parts on a supply net are unaffected by this pin.
    const pinIds = isSupplyNode(node) ? [node.supplies[0].pinId] : node.net.pinIds;
    return pinIds
      .filter((pinId) => pinId !== ioPin.pinId && pinId === getJunctionId(netlist, pinId))
      .map((pinId) => ({
        ...parsePinId(pinId),
        partType: getPinComponent(netlist, pinId).type,
        seriesOhms: resistanceOhms,
      }));
  });
  return [0, 1, 2].flatMap((rank) => connections.filter((connection) => getConnectionRank(connection) === rank));
}

/** Names the part's pin if the part is a module, or if `isShared` with other board pins. */
function describeConnection(
  netlist: Netlist,
  { componentId, partType, pinName, seriesOhms }: PinConnection,
  isShared: boolean,
): Message {
  const component = getPinComponent(netlist, createPinId(componentId, pinName));
  const { label } = component;
  const name = describeComponent(component);
  const nameKey = name.messageKey;
  const pin = getPinMarking(pinName);
  const resistance = scaleResistance(seriesOhms);
  if (partType === 'uno') {
    return createMessage(seriesOhms > 0 ? 'wiring.boardPinThroughResistor' : 'wiring.boardPin', { pin, ...resistance });
  }
  const shouldNamePin = isShared || getPartDefinition(partType).elements.some((element) => element.kind === 'load');
  if (label) return createMessage(shouldNamePin ? 'wiring.labelPin' : 'wiring.label', { label, pin });
  if (shouldNamePin) return createMessage('wiring.partPin', { nameKey, pin });
  return seriesOhms > 0 ? createMessage('wiring.throughResistor', { nameKey, ...resistance }) : name;
}

/** Describes what is wired to each I/O pin, by pin number. Empty when the schematic has no board. */
export function describeBoardPins(schematic: Schematic): BoardPinWiring[] {
  const { netlist, ioPins } = buildNetwork(schematic);
  const connectionsByPin = ioPins.map((ioPin) => listConnections(netlist, ioPin));
  const isShared = ({ componentId, pinName }: PinConnection): boolean =>
    connectionsByPin.some(
      (connections) => connections[0]?.componentId === componentId && connections[0].pinName !== pinName,
    );
  return ioPins.map(({ pinNumber, pinId }, index) => {
    const connections = connectionsByPin[index];
    const isWired = connections.length > 0;
    const label = isWired ? describeConnection(netlist, connections[0], isShared(connections[0])) : null;
    return { pinNumber, pinName: IO_PIN_NAMES[pinNumber], pinId, isWired, connections, label };
  });
}
