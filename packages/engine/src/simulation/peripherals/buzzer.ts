import type { Board } from '../board/board';
import { US_PER_SECOND, type Timer } from '../core/clock';
import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

/** The pitch of a typical self-oscillating buzzer. */
export const STEADY_PITCH_HZ = 2300;
/** Above the 0.14 mA that a pull-up drives through the buzzer. */
const MIN_AUDIBLE_CURRENT_MA = 0.2;
/** Slower switching is heard as separate beeps. */
const MAX_TONE_PERIOD_US = US_PER_SECOND / 30;
/** A smaller relative change of period is jitter of the program's loop. */
const PITCH_TOLERANCE = 0.01;
const STEADY_CURRENT_RATIO = 0.999;

export class Buzzer extends Peripheral<PartState<'buzzer'>> {
  private readonly sourcePins = this.listSourcePins('positive', 'negative');
  private readonly drive;
  /** Runs while the program makes a tone by toggling the pin. */
  private readonly toggleTimer: Timer;

  constructor(board: Board, componentId: string) {
    super(board, componentId, { type: 'buzzer', frequencyHz: 0 });
    const { states, clock } = board.context;
    this.drive = states.register({ isOn: false, turnOnUs: -Infinity });
    this.toggleTimer = clock.createTimer(states, () => this.update());
  }

  protected update(): void {
    const { solver } = this.context.electrical;
    const peakCurrentMa = solver.getPeakCurrentMa(this.componentId);
    const isAudible = peakCurrentMa >= MIN_AUDIBLE_CURRENT_MA;
    const waveform = isAudible ? this.findWaveform(this.sourcePins) : null;
    if (waveform && solver.getPartCurrentMa(this.componentId) < peakCurrentMa * STEADY_CURRENT_RATIO) {
      this.drive.isOn = false;
      this.toggleTimer.cancel();
      this.publishFrequency(waveform.frequencyHz);
      return;
    }
    if (isAudible && !this.drive.isOn) this.measurePeriod();
    this.drive.isOn = isAudible;
    if (!this.toggleTimer.isScheduled()) this.publishFrequency(isAudible ? STEADY_PITCH_HZ : 0);
  }

  private measurePeriod(): void {
    const { timeUs } = this.context.clock;
    const periodUs = timeUs - this.drive.turnOnUs;
    this.drive.turnOnUs = timeUs;
    if (periodUs === 0 || periodUs > MAX_TONE_PERIOD_US) return;
    const frequencyHz = US_PER_SECOND / periodUs;
    if (Math.abs(frequencyHz - this.state.frequencyHz) > frequencyHz * PITCH_TOLERANCE) {
      this.publishFrequency(frequencyHz);
    }
    this.toggleTimer.schedule(timeUs + 2 * periodUs);
  }

  private publishFrequency(frequencyHz: number): void {
    this.publishState({ type: 'buzzer', frequencyHz: Math.round(frequencyHz) });
  }
}
