import { createPinId } from '../../circuit';
import type { Board } from '../board/board';
import { roundToCycles } from '../board/cpu';
import type { Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import type { SensorState } from '../frame';
import { Peripheral } from './peripheral';

/** From the end of the trigger pulse to the start of the echo, during which an HC-SR04 sends its burst. */
const BURST_DURATION_US = 460;
const ECHO_US_PER_CM = 58;

export class UltrasonicSensor extends Peripheral<SensorState> {
  private readonly triggerPinId = createPinId(this.componentId, 'trig');
  private readonly trigger;
  private readonly echoStartTimer: Timer;
  private readonly echoEndTimer: Timer;
  private isDrivingEcho = false;

  constructor(board: Board, componentId: string) {
    super(board, componentId, { type: 'ultrasonicSensor', value: 0, isPowered: false });
    const { states, clock, electrical } = board.context;
    this.trigger = states.register({ isHigh: false });
    this.echoEndTimer = clock.createTimer(states, () => this.driveEcho(false));
    this.echoStartTimer = clock.createTimer(states, (dueUs) => {
      this.echoEndTimer.schedule(dueUs + roundToCycles(this.inputValue * ECHO_US_PER_CM));
      this.driveEcho(true);
    });
    electrical.setPartOutput(componentId, false);
  }

  protected update(): void {
    if (this.isDrivingEcho) return;
    const { electrical, clock } = this.context;
    const { isPowered } = this;
    const isHigh = isHighVoltage(electrical.solver.getVoltage(this.triggerPinId));
    const isReady = isPowered && !this.echoStartTimer.isScheduled() && !this.echoEndTimer.isScheduled();
    if (isReady && this.trigger.isHigh && !isHigh) this.echoStartTimer.schedule(clock.timeUs + BURST_DURATION_US);
    this.trigger.isHigh = isHigh;
    this.publishState({ type: 'ultrasonicSensor', value: this.inputValue, isPowered });
  }

  /** The sensor does not react to its own echo. */
  private driveEcho(isHigh: boolean): void {
    this.isDrivingEcho = true;
    this.context.electrical.setPartOutput(this.componentId, isHigh);
    this.isDrivingEcho = false;
  }
}
