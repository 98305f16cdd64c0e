import type { PinLevel, PinWaveform } from '../../frame';
import { CPU_CLOCK_HZ } from '../cpu';
import { MAX_PWM_DUTY } from '../waveform';
import {
  type Channel,
  type Counter,
  getCompareValue,
  getOutputMode,
  getPeriodTickCount,
  getTop,
  isDualSlope,
  OutputMode,
} from './counter';

/** A slower output blinks visibly, so its pin follows each edge. */
const MIN_WAVEFORM_FREQUENCY_HZ = 30;

/** Returns the waveform or constant level of a connected compare output, or null if its pin has to follow its edges. */
export function describeSteadyOutput(
  counter: Counter,
  channel: Channel,
  prescaler: number,
): PinWaveform | PinLevel | null {
  const { mode } = counter;
  const outputMode = getOutputMode(counter, channel);
  const value = getCompareValue(counter, channel);
  const top = getTop(counter);
  if (prescaler === 0) return null;
  const togglesOnce = outputMode === OutputMode.Toggle && (!isDualSlope(mode) || value === 0 || value >= top);
  const frequencyHz = CPU_CLOCK_HZ / prescaler / getPeriodTickCount(counter) / (togglesOnce ? 2 : 1);
  if (frequencyHz < MIN_WAVEFORM_FREQUENCY_HZ) return null;
  if (togglesOnce) return value > top ? null : { kind: 'tone', frequencyHz };
  if (mode.kind === 'plain') return null;
  // Fast PWM stays high for one more tick. At 8 bits the duty is the value itself, as `analogWrite` states it.
  const extraTickCount = mode.kind === 'fastPwm' && top !== MAX_PWM_DUTY ? 1 : 0;
  const normalDuty = value >= top ? MAX_PWM_DUTY : (MAX_PWM_DUTY * (value + extraTickCount)) / (top + extraTickCount);
  const duty = outputMode === OutputMode.Set ? MAX_PWM_DUTY - normalDuty : normalDuty;
  if (duty === 0) return 0;
  return duty === MAX_PWM_DUTY ? 1 : { kind: 'pwm', duty, frequencyHz };
}
