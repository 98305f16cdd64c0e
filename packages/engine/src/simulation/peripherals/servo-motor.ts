import { createPinId } from '../../circuit';
import type { Board } from '../board/board';
import { convertPulseToAngle } from '../board/servo-outputs';
import { getPulseWidthUs } from '../board/waveform';
import { isHighVoltage } from '../core/pins';
import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

const INITIAL_ANGLE_DEGREES = 90;
/** A servo's controller ignores pulses outside this range. */
const MIN_ACCEPTED_PULSE_US = 50;
const MAX_ACCEPTED_PULSE_US = 5000;

/** Follows the width of the pulses on `signal`, from a timer or made by the program, and holds its angle without them. */
export class ServoMotor extends Peripheral<PartState<'servo'>> {
  private readonly sourcePins = this.listSourcePins('signal');
  private readonly signalPinId = createPinId(this.componentId, 'signal');
  private readonly pulse: { startUs: number | null };

  constructor(board: Board, componentId: string) {
    super(board, componentId, { type: 'servo', angleDegrees: INITIAL_ANGLE_DEGREES, isPowered: false });
    this.pulse = board.context.states.register({ startUs: null });
  }

  protected update(): void {
    const { isPowered } = this;
    const pulseWidthUs = this.measurePulseWidth();
    let { angleDegrees } = this.state;
    if (isPowered && pulseWidthUs >= MIN_ACCEPTED_PULSE_US && pulseWidthUs <= MAX_ACCEPTED_PULSE_US) {
      angleDegrees = convertPulseToAngle(pulseWidthUs);
    }
    this.publishState({ type: 'servo', angleDegrees, isPowered });
  }

  /** Returns 0 unless a waveform reaches the signal pin or a pulse has just ended. */
  private measurePulseWidth(): number {
    const { electrical, clock } = this.context;
    const voltage = electrical.solver.getVoltage(this.signalPinId);
    const waveform = this.findWaveform(this.sourcePins);
    const startUs = this.pulse.startUs ?? clock.timeUs;
    const isInPulse = !waveform && isHighVoltage(voltage);
    this.pulse.startUs = isInPulse ? startUs : null;
    if (waveform) return voltage > 0 ? getPulseWidthUs(waveform) : 0;
    return isInPulse ? 0 : clock.timeUs - startUs;
  }
}
