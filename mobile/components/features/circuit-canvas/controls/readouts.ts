import type { PartType } from '@blinkbench/engine/circuit';

const READOUT_PART_TYPES: readonly PartType[] = [
  'buzzer',
  'servo',
  'ultrasonicSensor',
  'lightSensor',
  'temperatureSensor',
];

/** Returns whether a part shows its value in a bubble during a run. */
export function hasReadout(type: PartType): boolean {
  return READOUT_PART_TYPES.includes(type);
}
