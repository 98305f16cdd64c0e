import {
  areRectsOverlapping,
  buildNetlist,
  findLegContacts,
  listTerminalPins,
  parsePinId,
  type Component,
  type Schematic,
} from '../../circuit';
import { getBodyBounds, getDistanceToRect, getOutlineBounds, locatePin } from '../../layout';

/** Lists parts that overlap, wire ends under another part's body, and holes that take more than one leg or wire. */
export function listLayoutFaults(schematic: Schematic): string[] {
  const { components, wires } = schematic;
  const contacts = findLegContacts(schematic);
  const isPluggedInto = (part: Component, board: Component): boolean =>
    board.type === 'breadboard' &&
    part.type !== 'breadboard' &&
    listTerminalPins(part).every((pinId) => contacts.some(({ legPinId }) => legPinId === pinId));
  const overlaps = components.flatMap((first, index) =>
    components
      .slice(index + 1)
      .filter((second) => areRectsOverlapping(getOutlineBounds(first), getOutlineBounds(second)))
      .filter((second) => !isPluggedInto(first, second) && !isPluggedInto(second, first))
      .map((second) => `${first.id} overlaps ${second.id}`),
  );
  const wireEnds = wires.flatMap(({ fromPin, toPin }) => [fromPin, toPin]);
  const hiddenPins = wireEnds.flatMap((pinId) => {
    const { component, position } = locatePin(schematic, pinId)!;
    return components
      .filter((other) => other !== component && other.type !== 'breadboard')
      .filter((other) => getDistanceToRect(position, getBodyBounds(other)) === 0)
      .map((other) => `${other.id} hides ${pinId}`);
  });
  const sharedHoles = [...wireEnds, ...contacts.map(({ holePinId }) => holePinId)]
    .filter((pinId, index, all) => parsePinId(pinId).componentId.startsWith('breadboard') && all.indexOf(pinId) < index)
    .map((pinId) => `${pinId} is used twice`);
  return [...overlaps, ...hiddenPins, ...sharedHoles];
}

/** Lists the legs and board pins of every net, in an order that does not depend on the layout. */
export function listNets(schematic: Schematic): string[] {
  return buildNetlist(schematic)
    .nets.map(({ pinIds }) => [...pinIds].sort().join(' '))
    .filter(Boolean)
    .sort();
}
