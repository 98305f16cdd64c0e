import { getPinMarking, PWM_PIN_NUMBERS } from '@blinkbench/engine/circuit';

/** Returns a board pin's label as printed beside it, where a tilde marks PWM. */
export function getBoardPinLabel(pinName: string): string {
  return PWM_PIN_NUMBERS.includes(Number(pinName)) ? `~${pinName}` : getPinMarking(pinName);
}
