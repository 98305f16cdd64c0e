import { createRefusal, type Refusal } from '../circuit-message';
import { findFreePosition, getComponentBounds, GRID_SIZE, snapPointToGrid } from '../geometry';
import { findPluggedComponentIds } from '../leg-contacts';
import { getPartDefinition, type Point } from '../parts';
import { isResistanceInRange } from '../resistance';
import {
  findComponent,
  MAX_COMPONENT_COUNT,
  MAX_RESISTANCE_OHMS,
  parsePinId,
  ROTATIONS,
  type Component,
  type ComponentProps,
  type PartType,
  type Schematic,
} from '../schematic';
import { createUniqueId, type EditResult } from './edit-result';

function checkProps({ resistanceOhms }: ComponentProps): Refusal | null {
  if (resistanceOhms === undefined || isResistanceInRange(resistanceOhms)) return null;
  return createRefusal(resistanceOhms > MAX_RESISTANCE_OHMS ? 'resistanceTooHigh' : 'resistanceTooLow');
}

function checkPosition(position: Point): Refusal | null {
  return Number.isFinite(position.x) && Number.isFinite(position.y) ? null : createRefusal('invalidPosition');
}

function updateComponents(
  schematic: Schematic,
  componentIds: string[],
  update: (component: Component) => Partial<Component>,
): EditResult {
  const components = schematic.components.map((component) =>
    componentIds.includes(component.id) ? { ...component, ...update(component) } : component,
  );
  return { ok: true, schematic: { ...schematic, components } };
}

/** Applies `transform` to the target component and, for a breadboard, to the parts plugged into it. */
function transformAssembly(
  schematic: Schematic,
  componentId: string,
  transform: (member: Component, target: Component) => Partial<Component>,
): EditResult {
  const target = findComponent(schematic, componentId);
  if (!target) return createRefusal('componentMissing');
  const pluggedIds = target.type === 'breadboard' ? findPluggedComponentIds(schematic, componentId) : [];
  return updateComponents(schematic, [componentId, ...pluggedIds], (member) => transform(member, target));
}

/** Adds a part at `position`, or by default at the free position nearest to the origin. */
export function addComponent(
  schematic: Schematic,
  type: PartType,
  position: Point = findFreePosition(schematic, getPartDefinition(type), { x: 0, y: 0 }),
  props: ComponentProps = {},
): EditResult {
  if (schematic.components.length >= MAX_COMPONENT_COUNT) {
    return createRefusal('componentLimit', { limit: MAX_COMPONENT_COUNT });
  }
  const refusal = checkPosition(position) ?? checkProps(props);
  if (refusal) return refusal;
  const { idPrefix, defaultProps } = getPartDefinition(type);
  const id =
    type === 'uno' && !findComponent(schematic, idPrefix) ? idPrefix : createUniqueId(idPrefix, schematic.components);
  const component = { id, type, ...snapPointToGrid(position), props: { ...defaultProps, ...props } };
  return { ok: true, schematic: { ...schematic, components: [...schematic.components, component] }, createdId: id };
}

export function moveComponent(schematic: Schematic, componentId: string, position: Point): EditResult {
  const { x, y } = snapPointToGrid(position);
  return (
    checkPosition(position) ??
    transformAssembly(schematic, componentId, (member, target) => ({
      x: x + (member.x - target.x),
      y: y + (member.y - target.y),
    }))
  );
}

/** Rotates 90° clockwise about the grid point nearest to the centre. Four rotations restore the position. */
export function rotateComponent(schematic: Schematic, componentId: string): EditResult {
  return transformAssembly(schematic, componentId, (member, target) => {
    const { x, y, width, height } = getComponentBounds(target);
    const centerOffset = Math.trunc((width - height) / 2 / GRID_SIZE) * GRID_SIZE;
    const rotation = ROTATIONS[(ROTATIONS.indexOf(member.props.rotation ?? 0) + 1) % ROTATIONS.length];
    return {
      x: x + centerOffset + height - (member.y - y) - getComponentBounds(member).height,
      y: y - centerOffset + (member.x - x),
      props: { ...member.props, rotation },
    };
  });
}

/** Adds an unwired copy at the nearest free position. */
export function duplicateComponent(schematic: Schematic, componentId: string): EditResult {
  const original = findComponent(schematic, componentId);
  if (!original) return createRefusal('componentMissing');
  const position = findFreePosition(schematic, getComponentBounds(original), original);
  return addComponent(schematic, original.type, position, original.props);
}

/** Removes the component and its wires. */
export function removeComponent(schematic: Schematic, componentId: string): EditResult {
  if (!findComponent(schematic, componentId)) return createRefusal('componentMissing');
  const components = schematic.components.filter((component) => component.id !== componentId);
  const wires = schematic.wires.filter((wire) =>
    [wire.fromPin, wire.toPin].every((pinId) => parsePinId(pinId).componentId !== componentId),
  );
  return { ok: true, schematic: { ...schematic, components, wires } };
}

/** Merges `props` into the component's props. */
export function setComponentProps(schematic: Schematic, componentId: string, props: ComponentProps): EditResult {
  if (!findComponent(schematic, componentId)) return createRefusal('componentMissing');
  return (
    checkProps(props) ??
    updateComponents(schematic, [componentId], (component) => ({ props: { ...component.props, ...props } }))
  );
}
