import { getPartDefinition, PART_TYPES, type Component, type PartType, type Unit } from '@blinkbench/engine/circuit';
import { getOutlineBounds, getRectCenter } from '@blinkbench/engine/layout';

/** More bubbles than this would cover the circuit. */
const MAX_READOUT_COUNT = 6;
/** A bubble's size in canvas units, at the scale that fits a typical circuit on a phone. */
const BUBBLE_SIZE = { width: 130, height: 50 };

/** Brightness and the position of a control show in the drawing itself. */
const DRAWN_UNITS: readonly Unit[] = ['ratio', 'mA'];

const READOUT_VALUES = new Map(
  PART_TYPES.map((type) => {
    const { inputs, outputs } = getPartDefinition(type);
    const values = Object.entries({ ...outputs, ...inputs }).flatMap(([name, value]) =>
      'unit' in value && value.unit && !DRAWN_UNITS.includes(value.unit) ? { name, unit: value.unit } : [],
    );
    return [type, values.at(0)];
  }),
);

/** Returns the first output, or else input, that is a physical quantity. */
export function findReadoutValue(type: PartType): { name: string; unit: Unit } | undefined {
  return READOUT_VALUES.get(type);
}

/** Returns whether a part shows its value in a bubble during a run. */
export function hasReadout(type: PartType): boolean {
  return findReadoutValue(type) !== undefined;
}

interface Readout {
  component: Component;
  isBelow: boolean;
}

function doBubblesOverlap(component: Component, other: Component): boolean {
  const [bounds, otherBounds] = [component, other].map(getOutlineBounds);
  return (
    Math.abs(getRectCenter(bounds).x - getRectCenter(otherBounds).x) < BUBBLE_SIZE.width &&
    Math.abs(bounds.y - otherBounds.y) < BUBBLE_SIZE.height
  );
}

/** Lists the parts that get a bubble, from left to right. A bubble that would cover another goes below its part. */
export function listReadouts(components: readonly Component[]): Readout[] {
  const readouts: Readout[] = [];
  const readoutComponents = components.filter(({ type }) => hasReadout(type)).slice(0, MAX_READOUT_COUNT);
  for (const component of readoutComponents.sort((left, right) => left.x - right.x)) {
    const isBelow = readouts.some((other) => !other.isBelow && doBubblesOverlap(component, other.component));
    readouts.push({ component, isBelow });
  }
  return readouts;
}
