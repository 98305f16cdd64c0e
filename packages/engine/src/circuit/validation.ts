import type { Diagnostic, MessageParams } from '../diagnostics';
import { createMessage } from './circuit-message';
import { findInvalidProp, getPartDefinition, hasPin, PART_TYPES } from '../parts';
import {
  findComponent,
  MAX_COMPONENT_COUNT,
  MAX_WIRE_COUNT,
  MAX_WIRES_PER_PIN,
  parsePinId,
  ROTATIONS,
  type Component,
  type PinId,
  type Schematic,
} from './schematic';

function createViolation(key: string, params: MessageParams, location?: Partial<Diagnostic>): Diagnostic {
  return { code: 'invalid-circuit', severity: 'error', ...createMessage(`invalid.${key}`, params), ...location };
}

export function isKnownPin(schematic: Schematic, pinId: PinId): boolean {
  const { componentId, pinName } = parsePinId(pinId);
  const component = findComponent(schematic, componentId);
  return component !== undefined && hasPin(component.type, pinName);
}

function findViolationKey(schematic: Schematic, component: Component, index: number): string | null {
  const { rotation } = component.props;
  if (schematic.components.findIndex(({ id }) => id === component.id) !== index) return 'duplicateId';
  if (!PART_TYPES.includes(component.type)) return 'partType';
  if (!Number.isFinite(component.x) || !Number.isFinite(component.y)) return 'position';
  if (rotation !== undefined && !ROTATIONS.includes(rotation)) return 'rotation';
  return null;
}

function validateProps(component: Component): Diagnostic[] {
  const { id, type } = component;
  const name = findInvalidProp(component);
  if (!name) return [];
  const prop = getPartDefinition(type).props[name];
  const limits: MessageParams =
    prop.kind === 'choice' ? { choices: prop.choices.join(', ') } : { min: prop.min, max: prop.max };
  return [createViolation(`${prop.kind}Prop`, { id, name, ...limits }, { componentIds: [id] })];
}

function validateWires(schematic: Schematic): Diagnostic[] {
  const violations: Diagnostic[] = [];
  const wireIds = new Set<string>();
  const neighborsByPin = new Map<PinId, PinId[]>();
  for (const { id, fromPin, toPin } of schematic.wires) {
    const reportViolation = (key: string, params?: MessageParams): void => {
      violations.push(createViolation(key, { id, ...params }, { wireIds: [id] }));
    };
    if (wireIds.has(id)) reportViolation('duplicateId');
    wireIds.add(id);
    if (fromPin === toPin) reportViolation('samePin');
    else if (neighborsByPin.get(fromPin)?.includes(toPin)) reportViolation('duplicateWire', { fromPin, toPin });
    for (const pinId of fromPin === toPin ? [fromPin] : [fromPin, toPin]) {
      const neighbors = [...(neighborsByPin.get(pinId) ?? []), pinId === fromPin ? toPin : fromPin];
      neighborsByPin.set(pinId, neighbors);
      if (!isKnownPin(schematic, pinId)) reportViolation('unknownPin', { pinId });
      if (neighbors.length === MAX_WIRES_PER_PIN + 1) {
        reportViolation('pinWireLimit', { pinId, limit: MAX_WIRES_PER_PIN });
      }
    }
  }
  return violations;
}

/** Returns an `invalid-circuit` error for each broken limit or reference. The rest of this package assumes none. */
export function validateSchematic(schematic: Schematic): Diagnostic[] {
  const { components, wires } = schematic;
  if (components.length > MAX_COMPONENT_COUNT) {
    return [createViolation('componentLimit', { actual: components.length, limit: MAX_COMPONENT_COUNT })];
  }
  if (wires.length > MAX_WIRE_COUNT) {
    return [createViolation('wireLimit', { actual: wires.length, limit: MAX_WIRE_COUNT })];
  }
  const violations = components.flatMap((component, index) => {
    const key = findViolationKey(schematic, component, index);
    return key
      ? [createViolation(key, { id: component.id, type: component.type }, { componentIds: [component.id] })]
      : validateProps(component);
  });
  return violations.length > 0 ? violations : validateWires(schematic);
}
