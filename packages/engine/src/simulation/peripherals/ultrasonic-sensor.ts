import { createPinId } from '../../circuit';
import type { Board } from '../board/board';
import { roundToCycles } from '../board/cpu';
import type { Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

/** From the end of the trigger pulse to the start of the echo, during which an HC-SR04 sends its burst. */
const BURST_DURATION_US = 460;
const ECHO_US_PER_CM = 58;

export class UltrasonicSensor extends Peripheral<PartState<'ultrasonicSensor'>> {
  private readonly triggerPinId = createPinId(this.componentId, 'trig');
  private readonly trigger;
  private readonly echoStartTimer: Timer;
  private readonly echoEndTimer: Timer;

  constructor(board: Board, componentId: string) {
    super(board, componentId, { type: 'ultrasonicSensor', distanceCm: 0, isPowered: false });
    const { states, clock, electrical } = board.context;
    this.trigger = states.register({ isHigh: false });
    this.echoEndTimer = clock.createTimer(states, () => electrical.setPartOutput(componentId, false));
    this.echoStartTimer = clock.createTimer(states, (dueUs) => {
      this.echoEndTimer.schedule(dueUs + roundToCycles(this.inputValue * ECHO_US_PER_CM));
      electrical.setPartOutput(componentId, true);
    });
    electrical.setPartOutput(componentId, false);
  }

  protected override subscribe(): void {
    const { electrical } = this.context;
    const getPinMask = (pinName: string): number =>
      electrical.solver.getPinMask(createPinId(this.componentId, pinName));
    electrical.subscribe(getPinMask('vcc') | getPinMask('gnd'), () => this.update());
    electrical.subscribe(getPinMask('trig'), () => this.sampleTrigger());
    this.sampleTrigger();
  }

  protected update(): void {
    this.publishState({ type: 'ultrasonicSensor', distanceCm: this.inputValue, isPowered: this.isPowered });
  }

  private sampleTrigger(): void {
    const { electrical, clock } = this.context;
    const wasHigh = this.trigger.isHigh;
    this.trigger.isHigh = isHighVoltage(electrical.solver.getVoltage(this.triggerPinId));
    if (!wasHigh || this.trigger.isHigh) return;
    const isReady = this.state.isPowered && !this.echoStartTimer.isScheduled() && !this.echoEndTimer.isScheduled();
    if (isReady) this.echoStartTimer.schedule(clock.timeUs + BURST_DURATION_US);
  }
}
