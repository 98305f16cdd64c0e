import { US_PER_SECOND } from '../core/clock';
import type { PinWaveform } from '../frame';

export const MAX_PWM_DUTY = 255;

/** Returns the fraction of each period, 0 to 1, for which `waveform` is high. */
export function getDutyCycle(waveform: PinWaveform): number {
  switch (waveform.kind) {
    case 'pwm':
      return waveform.duty / MAX_PWM_DUTY;
    case 'tone':
      return 0.5;
    case 'servo':
      return (waveform.pulseWidthUs * waveform.frequencyHz) / US_PER_SECOND;
  }
}

export function getPulseWidthUs(waveform: PinWaveform): number {
  return (getDutyCycle(waveform) * US_PER_SECOND) / waveform.frequencyHz;
}

export function isSameWaveform(left: PinWaveform, right: PinWaveform): boolean {
  if (left.frequencyHz !== right.frequencyHz) return false;
  if (left.kind === 'pwm') return right.kind === 'pwm' && left.duty === right.duty;
  return left.kind === right.kind && getDutyCycle(left) === getDutyCycle(right);
}
