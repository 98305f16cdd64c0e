import { clampNumber } from '../utilities';
import { createLoad, createPinRow, definePart, type PartBehavior, type PartContext } from './definition';

export const MIN_SERVO_PULSE_US = 544;
export const MAX_SERVO_PULSE_US = 2400;
export const MAX_SERVO_ANGLE_DEGREES = 180;
/** A servo's controller ignores pulses outside this range. */
const MIN_ACCEPTED_PULSE_US = 50;
const MAX_ACCEPTED_PULSE_US = 5000;

export function convertPulseToAngle(pulseWidthUs: number): number {
  const fraction = (pulseWidthUs - MIN_SERVO_PULSE_US) / (MAX_SERVO_PULSE_US - MIN_SERVO_PULSE_US);
  return Math.round(clampNumber(fraction, 0, 1) * MAX_SERVO_ANGLE_DEGREES);
}

/** Follows the width of the pulses on `signal`, from a timer or made by the program, and holds its angle without them. */
function createPulseFollower(part: PartContext): PartBehavior<{ angleDegrees: number }> {
  const signal = part.getPin('signal');
  const state = part.createState({ angleDegrees: MAX_SERVO_ANGLE_DEGREES / 2, pulseStartUs: null as number | null });

  /** Returns 0 unless a waveform reaches the signal pin or a pulse has just ended. */
  function measurePulseWidthUs(): number {
    const waveform = signal.getWaveform();
    const startUs = state.pulseStartUs ?? part.getTimeUs();
    const isInPulse = !waveform && signal.isHigh();
    state.pulseStartUs = isInPulse ? startUs : null;
    if (waveform) return signal.getDutyCycle() > 0 ? waveform.pulseWidthUs : 0;
    return isInPulse ? 0 : part.getTimeUs() - startUs;
  }

  part.watchPins(['signal'], () => {
    const pulseWidthUs = measurePulseWidthUs();
    if (pulseWidthUs < MIN_ACCEPTED_PULSE_US || pulseWidthUs > MAX_ACCEPTED_PULSE_US) return;
    state.angleDegrees = convertPulseToAngle(pulseWidthUs);
    part.publishOutputs();
  });
  return { isPersistent: true, getOutputs: () => ({ angleDegrees: state.angleDegrees }) };
}

export const SERVO = definePart({
  idPrefix: 'servo',
  category: 'actuators',
  searchTerms: ['SG90', 'MG90S', 'MG996R'],
  geometry: {
    width: 180,
    height: 140,
    // The body includes the sweep of the horn.
    body: { x: 5, y: 5, width: 170, height: 117 },
    pins: createPinRow(150, 130, { gnd: 'ground', vcc: 'supply', signal: 'digitalInput' }),
    anchors: { horn: { x: 60, y: 60 } },
  },
  outputs: { angleDegrees: { kind: 'number', unit: '°' } },
  timerPins: [9, 10],
  elements: [createLoad(10, { workingCurrentMa: 200 })],
  createBehavior: createPulseFollower,
});
