import { createRefusal, type Refusal } from '../circuit-message';
import { findFreePosition, getSchematicBounds } from '../geometry';
import { createPinId, MAX_COMPONENT_COUNT, MAX_WIRE_COUNT, parsePinId, type PinId, type Schematic } from '../schematic';
import { listAssembly, translateAssembly } from './collisions';
import { createComponent } from './create-component';
import { createUniqueId } from './edit-result';

/** Returns the parts, those that are plugged into them, and the wires among them all. */
export function copyComponents(schematic: Schematic, componentIds: readonly string[]): Schematic {
  const components = listAssembly(schematic, componentIds);
  const isCopied = (pinId: PinId): boolean => components.some(({ id }) => id === parsePinId(pinId).componentId);
  return { components, wires: schematic.wires.filter(({ fromPin, toPin }) => isCopied(fromPin) && isCopied(toPin)) };
}

/** Adds `fragment` with new ids at the nearest free position. A label that is in use is left off the copy. */
export function pasteComponents(
  schematic: Schematic,
  fragment: Schematic,
): { ok: true; schematic: Schematic; componentIds: string[] } | Refusal {
  const bounds = getSchematicBounds(fragment);
  if (!bounds) return createRefusal('componentMissing');
  if (schematic.components.length + fragment.components.length > MAX_COMPONENT_COUNT) {
    return createRefusal('componentLimit', { limit: MAX_COMPONENT_COUNT });
  }
  if (schematic.wires.length + fragment.wires.length > MAX_WIRE_COUNT) {
    return createRefusal('wireLimit', { limit: MAX_WIRE_COUNT });
  }
  const { x, y } = findFreePosition(schematic, bounds, bounds);
  const pasted = { components: [...schematic.components], wires: [...schematic.wires] };
  const newIds = new Map<string, string>();
  for (const original of translateAssembly(fragment.components, { x: x - bounds.x, y: y - bounds.y })) {
    const { label, ...fields } = original;
    const copy = { ...fields, ...createComponent(pasted, original.type, original, original.props) };
    pasted.components.push(
      label && schematic.components.every((other) => other.label !== label) ? { ...copy, label } : copy,
    );
    newIds.set(original.id, copy.id);
  }
  const renamePin = (pinId: PinId): PinId => {
    const { componentId, pinName } = parsePinId(pinId);
    return createPinId(newIds.get(componentId) ?? componentId, pinName);
  };
  for (const wire of fragment.wires) {
    const id = createUniqueId('w', pasted.wires);
    pasted.wires.push({ ...wire, id, fromPin: renamePin(wire.fromPin), toPin: renamePin(wire.toPin) });
  }
  return { ok: true, schematic: pasted, componentIds: [...newIds.values()] };
}
