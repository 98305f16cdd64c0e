import { createRefusal, type Refusal } from '../circuit-message';
import {
  findFreePosition,
  getComponentBounds,
  GRID_SIZE,
  isBoardType,
  listLegPositions,
  snapPointToGrid,
  type Rect,
} from '../geometry';
import { findInvalidProp, getComponentDefinition, getPartDefinition, type Point } from '../../parts';
import { getDistanceToRect, getEnclosingRect } from '../../layout/rects';
import { refusePropValue } from '../prop-values';
import {
  findComponent,
  MAX_COMPONENT_COUNT,
  MAX_LABEL_LENGTH,
  parsePinId,
  ROTATIONS,
  type Component,
  type ComponentProps,
  type PartType,
  type Schematic,
} from '../schematic';
import { hasCollision, listAssembly, resolveCollisions, translateAssembly } from './collisions';
import { createComponent } from './create-component';
import type { EditResult } from './edit-result';
import { updateSocketWires } from './socket-wires';

function checkProps(type: PartType, props: ComponentProps): Refusal | null {
  const name = findInvalidProp({ type, props });
  return name ? refusePropValue(getPartDefinition(type).props[name], Number(props[name])) : null;
}

function checkPosition(position: Point): Refusal | null {
  return Number.isFinite(position.x) && Number.isFinite(position.y) ? null : createRefusal('invalidPosition');
}

function replaceComponents(schematic: Schematic, replacements: readonly Component[]): Schematic {
  const components = schematic.components.map(
    (component) => replacements.find(({ id }) => id === component.id) ?? component,
  );
  return { ...schematic, components };
}

/** Applies `transform` to an assembly: the target components, followed by the parts that are plugged into them. */
function transformAssembly(
  schematic: Schematic,
  componentIds: readonly string[],
  transform: (assembly: Component[]) => Component[],
): EditResult {
  const assembly = listAssembly(schematic, componentIds);
  if (assembly.length === 0) return createRefusal('componentMissing');
  const memberIds = assembly.map(({ id }) => id);
  const transformed = replaceComponents(schematic, resolveCollisions(schematic, transform(assembly)));
  return updateSocketWires(schematic, transformed, memberIds);
}

/** Rotates 90° clockwise about the grid point nearest to the centre of `pivotRect`. Two rotations restore that rectangle. */
function rotateAssembly(assembly: readonly Component[], pivotRect: Rect): Component[] {
  const { x, y, width, height } = pivotRect;
  const centerOffset = Math.trunc((width - height) / 2 / GRID_SIZE) * GRID_SIZE;
  return assembly.map((member) => ({
    ...member,
    x: x + centerOffset + height - (member.y - y) - getComponentBounds(member).height,
    y: y - centerOffset + (member.x - x),
    props: {
      ...member.props,
      rotation: ROTATIONS[(ROTATIONS.indexOf(member.props.rotation ?? 0) + 1) % ROTATIONS.length],
    },
  }));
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
  const refusal = checkPosition(position) ?? checkProps(type, props);
  if (refusal) return refusal;
  const component = createComponent(schematic, type, position, props);
  const { id } = component;
  const components = [...schematic.components, ...resolveCollisions(schematic, [component])];
  const result = updateSocketWires(schematic, { ...schematic, components }, [id]);
  return result.ok ? { ...result, createdId: id } : result;
}

export function moveComponent(schematic: Schematic, componentId: string, position: Point): EditResult {
  const { x, y } = snapPointToGrid(position);
  return (
    checkPosition(position) ??
    transformAssembly(schematic, [componentId], (assembly) =>
      translateAssembly(assembly, { x: x - assembly[0].x, y: y - assembly[0].y }),
    )
  );
}

export function moveComponents(schematic: Schematic, componentIds: readonly string[], offset: Point): EditResult {
  return (
    checkPosition(offset) ??
    transformAssembly(schematic, componentIds, (assembly) => translateAssembly(assembly, snapPointToGrid(offset)))
  );
}

/**
 * Rotates 90° clockwise. On a board, a part rotates about its legs, so that two rotations reverse it in the same holes,
 * and it skips an orientation that collides.
 */
export function rotateComponent(schematic: Schematic, componentId: string): EditResult {
  return transformAssembly(schematic, [componentId], (assembly) => {
    const [target] = assembly;
    const boardRects = schematic.components.filter(({ type }) => isBoardType(type)).map(getComponentBounds);
    const isOnBoard = listLegPositions(target).some((leg) =>
      boardRects.some((rect) => getDistanceToRect(leg, rect) === 0),
    );
    if (!isOnBoard) return rotateAssembly(assembly, getComponentBounds(target));
    const rotateAboutLegs = (parts: Component[]): Component[] =>
      rotateAssembly(parts, getEnclosingRect(parts.flatMap(listLegPositions)));
    const quarterTurn = rotateAboutLegs(assembly);
    return [quarterTurn, rotateAboutLegs(quarterTurn)].find((parts) => !hasCollision(schematic, parts)) ?? quarterTurn;
  });
}

/** Adds an unwired copy at the nearest free position. */
export function duplicateComponent(schematic: Schematic, componentId: string): EditResult {
  const original = findComponent(schematic, componentId);
  if (!original) return createRefusal('componentMissing');
  const position = findFreePosition(schematic, getComponentBounds(original), original);
  return addComponent(schematic, original.type, position, original.props);
}

/** Removes one or more components, and their wires. */
export function removeComponent(schematic: Schematic, ...componentIds: string[]): EditResult {
  const components = schematic.components.filter(({ id }) => !componentIds.includes(id));
  if (components.length === schematic.components.length) return createRefusal('componentMissing');
  const wires = schematic.wires.filter((wire) =>
    [wire.fromPin, wire.toPin].every((pinId) => !componentIds.includes(parsePinId(pinId).componentId)),
  );
  return { ok: true, schematic: { ...schematic, components, wires } };
}

/** A blank `text` removes the label. */
export function setComponentLabel(schematic: Schematic, componentId: string, text: string): EditResult {
  const component = findComponent(schematic, componentId);
  if (!component) return createRefusal('componentMissing');
  const label = text.trim().replace(/\s+/g, ' ');
  if (label.length > MAX_LABEL_LENGTH) return createRefusal('labelLength', { limit: MAX_LABEL_LENGTH });
  const updated: Component = { ...component, label };
  if (label === '') delete updated.label;
  return { ok: true, schematic: replaceComponents(schematic, [updated]) };
}

/** Merges `props` into the component's props. */
export function setComponentProps(schematic: Schematic, componentId: string, props: ComponentProps): EditResult {
  const component = findComponent(schematic, componentId);
  if (!component) return createRefusal('componentMissing');
  const updated = { ...component, props: { ...component.props, ...props } };
  const refusal = checkProps(component.type, props);
  if (refusal) return refusal;
  const [previousSize, size] = [component, updated].map(getComponentDefinition);
  const isResized = size.width !== previousSize.width || size.height !== previousSize.height;
  return isResized
    ? transformAssembly(schematic, [componentId], () => [updated])
    : { ok: true, schematic: replaceComponents(schematic, [updated]) };
}
