import type { Board } from '../board/board';
import { isShallowEqual } from '../core/identity';
import { listPins } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { PartState, PinWaveform } from '../frame';

/** The behaviour over time of one part. The solver supplies its voltages and currents. */
export abstract class Peripheral<State extends PartState = PartState> {
  protected readonly context: RunContext;
  private readonly published: { state: State };

  constructor(
    protected readonly board: Board,
    readonly componentId: string,
    initialState: State,
  ) {
    this.context = board.context;
    this.published = this.context.states.register({ state: initialState });
  }

  /** What a person would see or hear. */
  get state(): State {
    return this.published.state;
  }

  /** The state at this instant, for a paused run. */
  get instantState(): State {
    return this.published.state;
  }

  /** Takes up the circuit's state at time 0, and follows its changes from then on. */
  start(): void {
    const initialState = this.state;
    this.subscribe();
    this.update();
    if (this.state === initialState) this.notifyObserver();
  }

  protected subscribe(): void {
    const { electrical } = this.context;
    electrical.subscribe(electrical.solver.getPartPinMask(this.componentId), () => this.update());
  }

  /** Reacts to the solver's present solution. */
  protected abstract update(): void;

  protected get isPowered(): boolean {
    return this.context.electrical.solver.isPartPowered(this.componentId);
  }

  protected get inputValue(): number {
    return Number(Object.values(this.context.electrical.solver.getPartInputs(this.componentId))[0]);
  }

  /** Lists the board pins that reach one of `pinNames` of this part, directly or through resistors. */
  protected listWiredPins(...pinNames: string[]): number[] {
    return this.context.plan.pinWirings
      .filter(({ connections }) =>
        connections.some(({ componentId, pinName }) => componentId === this.componentId && pinNames.includes(pinName)),
      )
      .map(({ pinNumber }) => pinNumber);
  }

  /** Lists the wired pins, then the pins that reach the part in other ways, such as through a button. */
  protected listSourcePins(...pinNames: string[]): number[] {
    const pinMask = this.context.electrical.solver.getPartPinMask(this.componentId);
    return [...this.listWiredPins(...pinNames), ...listPins(pinMask)];
  }

  protected findWaveform(pins: readonly number[]): PinWaveform | null {
    for (let index = 0; index < pins.length; index++) {
      const waveform = this.board.gpio.getWaveform(pins[index]);
      if (waveform) return waveform;
    }
    return null;
  }

  protected publishState(state: State): void {
    if (isShallowEqual(this.published.state, state)) return;
    this.published.state = state;
    this.notifyObserver();
  }

  private notifyObserver(): void {
    const { observer, clock } = this.context;
    observer.onPartState?.(clock.timeMs, this.componentId, this.state);
  }
}
