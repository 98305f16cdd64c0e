import { getLedColor, getPartDefinition, type Component, type LedColor, type Point } from '@blinkbench/engine/circuit';
import type { PartState } from '@blinkbench/engine/simulation';

export interface PartLight {
  /** In the unrotated drawing. */
  center: Point;
  radius: number;
  color: LedColor;
  /** Whether it lights the lens of a 5 mm LED, and casts rays. */
  hasLens?: boolean;
  /** Returns a fraction of the rated current. */
  getBrightness: (state: PartState) => number;
}

export const UNO_POWER_LED: Point = { x: 249, y: 72 };

export function listPartLights(component: Component): PartLight[] {
  const { anchors } = getPartDefinition(component.type);
  switch (component.type) {
    case 'led':
      return [
        {
          center: anchors.glow,
          radius: 58,
          color: getLedColor(component),
          hasLens: true,
          getBrightness: (state) => (state.type === 'led' ? state.brightness : 0),
        },
      ];
    case 'uno':
      return [
        { center: UNO_POWER_LED, radius: 14, color: 'green', getBrightness: () => 1 },
        {
          center: anchors.builtInLed,
          radius: 16,
          color: 'yellow',
          getBrightness: (state) => (state.type === 'uno' ? state.builtInLedBrightness : 0),
        },
      ];
    case 'bluetoothModule':
      return [false, true].map((isLinked) => ({
        center: anchors.statusLed,
        radius: 14,
        color: isLinked ? 'green' : 'red',
        getBrightness: (state) =>
          Number(state.type === 'bluetoothModule' && state.isPowered && state.isLinked === isLinked),
      }));
    default:
      return [];
  }
}
