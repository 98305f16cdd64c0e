import { findSocketContacts, findSocketWires, type LegContact } from '../leg-contacts';
import { parsePinId, type Schematic } from '../schematic';
import type { EditResult } from './edit-result';
import { addWire } from './wire-edits';

/** Removes the socket wires of legs that have left their sockets, and connects the legs of `movedIds` that lie on one. */
export function updateSocketWires(previous: Schematic, moved: Schematic, movedIds: readonly string[]): EditResult {
  const socketWires = findSocketWires(moved);
  const staleWires = [...findSocketWires(previous).keys()].filter((wire) => !socketWires.has(wire));
  const connectedLegIds = Array.from(socketWires.values(), ({ legPinId }) => legPinId);
  const isNewContact = ({ legPinId, holePinId }: LegContact): boolean =>
    !connectedLegIds.includes(legPinId) &&
    [legPinId, holePinId].some((pinId) => movedIds.includes(parsePinId(pinId).componentId));
  // The layout reuses its netlist while `wires` keeps its identity.
  const wires = staleWires.length > 0 ? moved.wires.filter((wire) => !staleWires.includes(wire)) : moved.wires;
  return findSocketContacts(moved)
    .filter(isNewContact)
    .reduce<EditResult>(
      (result, { legPinId, holePinId }) => (result.ok ? addWire(result.schematic, holePinId, legPinId) : result),
      { ok: true, schematic: { ...moved, wires } },
    );
}
