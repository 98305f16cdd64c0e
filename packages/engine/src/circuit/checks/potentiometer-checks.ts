import type { Diagnostic } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import { getPinMarking } from '../descriptions';
import { getNode, isSourceNode, isSupplyNode, type Network } from '../network';
import { IO_PIN_NAMES } from '../../parts';
import { createPinId, type Component, type PinId } from '../schematic';

interface OpenEnd {
  pinId: PinId;
  /** The board pin that would complete the voltage divider. */
  supplyPinName: string;
}

/** Finds an end of the potentiometer that leads nowhere while its other end is on a supply. */
export function findOpenEnd(network: Network, { id }: Component): OpenEnd | undefined {
  const ends = ['1', '2']
    .map((pinName) => createPinId(id, pinName))
    .map((pinId) => ({ pinId, node: getNode(network, pinId) }));
  const suppliedEnd = ends.find(({ node }) => isSupplyNode(node));
  const openEnd = ends.find(({ node }) => !isSourceNode(node) && node.branches.length === 1);
  if (!suppliedEnd || !openEnd) return undefined;
  return { pinId: openEnd.pinId, supplyPinName: suppliedEnd.node.supplies[0].voltage > 0 ? 'GND1' : '5V' };
}

function checkDivider(network: Network, potentiometer: Component): Diagnostic[] {
  const wiperNode = getNode(network, createPinId(potentiometer.id, 'wiper'));
  const isOnlyMeasured =
    wiperNode.ioPins.length > 0 &&
    !isSupplyNode(wiperNode) &&
    wiperNode.branches.every(({ component }) => component === potentiometer);
  const openEnd = isOnlyMeasured && findOpenEnd(network, potentiometer);
  if (!openEnd) return [];
  const message = createMessage('incompleteDivider', {
    pin: IO_PIN_NAMES[wiperNode.ioPins[0].pinNumber],
    supply: getPinMarking(openEnd.supplyPinName),
  });
  // Not a warning: with the pin's pull-up as its other half, the divider works.
  return [
    {
      code: 'divider-incomplete',
      severity: 'info',
      ...message,
      componentIds: [potentiometer.id],
      pinIds: [openEnd.pinId],
    },
  ];
}

/** Reports each potentiometer that only an I/O pin reads, and that lacks the supply or ground of a voltage divider. */
export function checkPotentiometers(network: Network): Diagnostic[] {
  return [...network.netlist.componentsById.values()]
    .filter(({ type }) => type === 'potentiometer')
    .flatMap((potentiometer) => checkDivider(network, potentiometer));
}
