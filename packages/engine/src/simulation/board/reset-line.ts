import { createPinId, getNet, type PinId } from '../../circuit';
import { US_PER_MS, type Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import type { RunContext } from '../core/run-context';

/** However short the pulse, the program starts again no sooner than this. */
const MIN_RESET_DURATION_US = US_PER_MS;

/** The active-low RESET pin. */
export class ResetLine {
  private readonly state;
  private readonly pinId: PinId;
  /** A pin of the board itself can pull the line low, so the reset waits for the end of the statement. */
  private readonly resetTimer: Timer;
  private readonly holdTimer: Timer;

  constructor(
    private readonly context: RunContext,
    onReset: () => void,
  ) {
    const { states, clock, electrical, plan } = context;
    const { solver } = electrical;
    this.pinId = createPinId(plan.boardId, 'RESET');
    this.state = states.register({ isLow: false });
    this.holdTimer = clock.createTimer(states, onReset);
    this.resetTimer = clock.createTimer(states, () => {
      this.holdTimer.schedule(clock.timeUs + MIN_RESET_DURATION_US);
      onReset();
    });
    if (getNet(solver.netlist, this.pinId).links.length === 0) return;
    solver.watchNets([this.pinId], () => this.sampleLine());
    this.sampleLine();
  }

  get isAsserted(): boolean {
    return this.state.isLow || this.holdTimer.isScheduled();
  }

  private sampleLine(): void {
    const { electrical, clock } = this.context;
    const isLow = !isHighVoltage(electrical.solver.getVoltage(this.pinId));
    if (isLow && !this.state.isLow) this.resetTimer.schedule(clock.timeUs);
    this.state.isLow = isLow;
  }
}
