import {
  createLed,
  type LedColor,
  type LedElement,
  type PartBehavior,
  type PartContext,
  type PinRole,
  type UsualConnection,
} from '../definition';
import { watchLedCurrents } from './flicker-filter';

export const COMMON_PROP = { kind: 'choice', choices: ['cathode', 'anode'] } as const;
type Common = (typeof COMMON_PROP.choices)[number];

/** In the order of their bits. */
export const SEGMENT_NAMES = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'dp'];

export function getLedPinRoles(common: Common): { commonRole: PinRole; role: PinRole } {
  return common === 'cathode'
    ? { commonRole: 'negative', role: 'positive' }
    : { commonRole: 'positive', role: 'negative' };
}

export function createCommonLed(common: Common, commonPin: string, pin: string, color: LedColor): LedElement {
  return common === 'cathode' ? createLed(pin, commonPin, color) : createLed(commonPin, pin, color);
}

export function createDigitLeds(common: Common, commonPin: string): LedElement[] {
  return SEGMENT_NAMES.map((pin) => ({ ...createCommonLed(common, commonPin, pin, 'red'), isMultiplexed: true }));
}

export function getCommonConnection(common: Common): UsualConnection {
  return { to: common === 'cathode' ? 'ground' : 'supply' };
}

export function createLedArrayBehavior(part: PartContext, ledCount: number): PartBehavior<{ currentsMa: number[] }> {
  const getCurrentsMa = watchLedCurrents(part, ledCount);
  return { getOutputs: (isInstant) => ({ currentsMa: getCurrentsMa(isInstant) }) };
}

/** Returns the mask of each digit, with a bit for each of `segmentValues` that is at least `threshold`. */
export function getDigitMasks(segmentValues: readonly number[], threshold: number): number[] {
  const masks = new Array<number>(segmentValues.length / SEGMENT_NAMES.length).fill(0);
  for (let index = 0; index < segmentValues.length; index++) {
    if (segmentValues[index] >= threshold) masks[index >> 3] |= 1 << (index & 7);
  }
  return masks;
}
