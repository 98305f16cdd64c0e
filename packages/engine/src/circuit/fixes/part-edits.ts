import { getComponentDefinition } from '../../parts';
import { createRefusal } from '../circuit-message';
import type { EditResult } from '../edits';
import { getPinPosition } from '../geometry';
import { findPluggedLegs } from '../leg-contacts';
import { createPinId, parsePinId, type Component, type Rotation, type Schematic } from '../schematic';
import { createRewireStep } from './fix-steps';

const OPPOSITE_ROTATIONS: Record<Rotation, Rotation> = { 0: 180, 90: 270, 180: 0, 270: 90 };

/** Pairs each pin with the one whose position it takes after a half turn. Returns null if one has no such pin. */
function listOppositePins(part: Component): [pinName: string, oppositeName: string][] | null {
  const pins = Object.entries(getComponentDefinition(part).pins);
  const [sumX, sumY] = (['x', 'y'] as const).map((axis) => {
    const coordinates = pins.map(([, pin]) => pin[axis]);
    return Math.min(...coordinates) + Math.max(...coordinates);
  });
  const pairs = pins.flatMap(([pinName, { x, y }]) =>
    pins
      .filter(([, other]) => other.x === sumX - x && other.y === sumY - y)
      .map(([oppositeName]): [string, string] => [pinName, oppositeName]),
  );
  return pairs.length === pins.length ? pairs : null;
}

/** Turns a part around in its holes, and exchanges the wires that end on its legs. */
export function reversePart(schematic: Schematic, part: Component): EditResult {
  const pairs = listOppositePins(part);
  if (!pairs) return createRefusal('invalidPosition');
  const rotated = {
    ...part,
    x: 0,
    y: 0,
    props: { ...part.props, rotation: OPPOSITE_ROTATIONS[part.props.rotation ?? 0] },
  };
  const offset = getPinPosition(rotated, pairs[0][0]);
  const target = getPinPosition(part, pairs[0][1]);
  const isPlugged = findPluggedLegs(schematic).some(({ legPinId }) => parsePinId(legPinId).componentId === part.id);
  const components = schematic.components.map((component) =>
    isPlugged && component.id === part.id ? { ...rotated, x: target.x - offset.x, y: target.y - offset.y } : component,
  );
  const replacements = new Map(
    pairs.map(([first, second]) => [createPinId(part.id, first), createPinId(part.id, second)]),
  );
  return createRewireStep(replacements)({ ...schematic, components });
}
