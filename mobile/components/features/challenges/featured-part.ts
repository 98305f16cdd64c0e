import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { ComponentProps, PartType } from '@blinkbench/engine/circuit';

/** Parts that most challenges have, the most recognisable first. */
const COMMON_PART_TYPES: PartType[] = ['led', 'pushButton', 'resistor', 'breadboard', 'uno'];

/** Returns the allowed part that best distinguishes the challenge, with the props that it has in the starter. */
export function findFeaturedPart({ allowedParts, starter }: CircuitChallenge): {
  type: PartType;
  props?: ComponentProps;
} {
  const type =
    allowedParts.find((partType) => !COMMON_PART_TYPES.includes(partType)) ??
    COMMON_PART_TYPES.find((partType) => allowedParts.includes(partType)) ??
    'uno';
  return { type, props: starter.components.find((component) => component.type === type)?.props };
}
