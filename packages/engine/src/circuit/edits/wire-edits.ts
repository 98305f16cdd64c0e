import { createRefusal, type Refusal } from '../circuit-message';
import { findWiresAtPin, MAX_WIRE_COUNT, MAX_WIRES_PER_PIN, type PinId, type Schematic, type Wire } from '../schematic';
import { isKnownPin } from '../validation';
import { createUniqueId, type EditResult } from './edit-result';

function checkNewWire(schematic: Schematic, fromPin: PinId, toPin: PinId): Refusal | null {
  if (!isKnownPin(schematic, fromPin) || !isKnownPin(schematic, toPin)) return createRefusal('pinMissing');
  if (fromPin === toPin) return createRefusal('samePin');
  const fromWires = findWiresAtPin(schematic, fromPin);
  const toWires = findWiresAtPin(schematic, toPin);
  if (fromWires.some((wire) => toWires.includes(wire))) return createRefusal('duplicateWire');
  if (Math.max(fromWires.length, toWires.length) >= MAX_WIRES_PER_PIN) {
    return createRefusal('pinWireLimit', { limit: MAX_WIRES_PER_PIN });
  }
  return schematic.wires.length >= MAX_WIRE_COUNT ? createRefusal('wireLimit', { limit: MAX_WIRE_COUNT }) : null;
}

function updateWire(schematic: Schematic, wireId: string, changes: Partial<Wire>): EditResult {
  const original = schematic.wires.find((wire) => wire.id === wireId);
  if (!original) return createRefusal('wireMissing');
  const updated = { ...original, ...changes };
  const otherWires = schematic.wires.filter((wire) => wire !== original);
  const refusal = checkNewWire({ ...schematic, wires: otherWires }, updated.fromPin, updated.toPin);
  const wires = schematic.wires.map((wire) => (wire === original ? updated : wire));
  return refusal ?? { ok: true, schematic: { ...schematic, wires } };
}

export function addWire(schematic: Schematic, fromPin: PinId, toPin: PinId, color?: string): EditResult {
  const refusal = checkNewWire(schematic, fromPin, toPin);
  if (refusal) return refusal;
  const wire: Wire = { id: createUniqueId('w', schematic.wires), fromPin, toPin, ...(color && { color }) };
  return { ok: true, schematic: { ...schematic, wires: [...schematic.wires, wire] }, createdId: wire.id };
}

export function removeWire(schematic: Schematic, wireId: string): EditResult {
  const wires = schematic.wires.filter((wire) => wire.id !== wireId);
  if (wires.length === schematic.wires.length) return createRefusal('wireMissing');
  return { ok: true, schematic: { ...schematic, wires } };
}

export function moveWireEnd(schematic: Schematic, wireId: string, end: 'fromPin' | 'toPin', pinId: PinId): EditResult {
  return updateWire(schematic, wireId, { [end]: pinId });
}

export function setWireColor(schematic: Schematic, wireId: string, color: string): EditResult {
  return updateWire(schematic, wireId, { color });
}
