import { createPinId, getNet, type PinId } from '../../circuit';
import type { Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import type { RunContext } from '../core/run-context';

/** The active-low RESET pin. */
export class ResetLine {
  private readonly state;
  private readonly pinId: PinId;
  /** A pin of the board itself can pull the line low, so the reset waits for the end of the statement. */
  private readonly resetTimer: Timer;

  constructor(
    private readonly context: RunContext,
    onReset: () => void,
  ) {
    const { states, clock, electrical, plan } = context;
    const { solver } = electrical;
    this.pinId = createPinId(plan.boardId, 'RESET');
    this.state = states.register({ isAsserted: false, bootTimeUs: 0 });
    this.resetTimer = clock.createTimer(states, onReset);
    if (getNet(solver.netlist, this.pinId).links.length === 0) return;
    electrical.subscribe(solver.getPartPinMask(plan.boardId), () => this.sampleLine());
    this.sampleLine();
  }

  get isAsserted(): boolean {
    return this.state.isAsserted;
  }

  /** When the program last started, which is the zero of `millis()` and `micros()`. */
  get bootTimeUs(): number {
    return this.state.bootTimeUs;
  }

  set bootTimeUs(timeUs: number) {
    this.state.bootTimeUs = timeUs;
  }

  private sampleLine(): void {
    const { electrical, clock } = this.context;
    const isAsserted = !isHighVoltage(electrical.solver.getVoltage(this.pinId));
    if (isAsserted && !this.state.isAsserted) this.resetTimer.schedule(clock.timeUs);
    this.state.isAsserted = isAsserted;
  }
}
