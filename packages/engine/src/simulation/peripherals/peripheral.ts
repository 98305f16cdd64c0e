import {
  createPinId,
  explainInvertedScan,
  explainReverseCurrent,
  findPartInput,
  getComponentDefinition,
  getPartProps,
  normalizeInputValue,
  type BusDevice,
  type ByteBuffer,
  type Component,
  type ElementCurrent,
  type InputValue,
  type PartBehavior,
  type PartContext,
  type PartInputs,
  type PartPin,
  type PartState,
  type SerialLink,
} from '../../circuit';
import type { DiagnosticCode } from '../../diagnostics';
import type { Board } from '../board/board';
import { US_PER_MS, type Timer } from '../core/clock';
import { reuseNestedIfEqual } from '../core/identity';
import type { RunContext } from '../core/run-context';
import { StateStore, type StateSnapshot } from '../core/state-store';
import { createPartPin } from './part-pin';
import { BoardSerialLink } from './serial-link';

/** A bitmap changes with every byte that it receives, so the observer gets it at a display's refresh rate. */
const BITMAP_REFRESH_US = 10 * US_PER_MS;

/** Runs the behaviour of one part, and keeps its state for frames and the observer. */
export class Peripheral implements PartContext<unknown, PartInputs> {
  readonly componentId: string;
  readonly props: unknown;
  readonly localTimeMs: number;
  /** Called when the outputs may have changed. */
  onOutputsChange: (() => void) | null = null;
  /** Receives each valid input first, and returns true if it consumes the input. */
  interceptInput: ((name: string, value: InputValue) => boolean) | null = null;
  private readonly context: RunContext;
  private readonly machineClock: RunContext['machine']['clock'];
  private readonly status;
  /** What a loss of power clears. */
  private readonly volatileStates: StateStore;
  private readonly powerOnSnapshot: StateSnapshot;
  private readonly pinListeners: (() => void)[] = [];
  private readonly ledListeners: (() => void)[] = [];
  /** Null for a passive part. */
  private readonly testPower: (() => boolean) | null;
  private readonly refreshTimer: Timer | null;
  private readonly behavior: PartBehavior;

  constructor(
    private readonly board: Board,
    private readonly component: Component,
  ) {
    const { states, clock, machine, electrical, localTimeMs } = board.context;
    const { outputs, createBehavior } = getComponentDefinition(component);
    this.context = board.context;
    this.componentId = component.id;
    this.props = getPartProps(component.type, component.props);
    this.localTimeMs = localTimeMs;
    this.machineClock = machine.clock;
    this.testPower = electrical.solver.createPowerTest(component.id);
    this.status = states.register({
      isOperating: this.testPower?.() ?? true,
      levels: 0,
      isStale: true,
      state: null as PartState | null,
      reportedState: null as PartState | null,
    });
    const hasBitmap = Object.values(outputs).some(({ kind }) => kind === 'bitmap' || kind === 'picture');
    this.refreshTimer = hasBitmap ? clock.createTimer(states, () => this.notifyObserver()) : null;
    this.volatileStates = new StateStore(states);
    this.behavior = createBehavior?.(this) ?? {};
    this.powerOnSnapshot = this.volatileStates.takeSnapshot();
  }

  /** Call once every part is constructed, since a part can drive others from the start. */
  start(): void {
    const { solver } = this.context.electrical;
    const load = solver.listBranches(this.componentId).find(({ element }) => element.kind === 'load');
    if (load) solver.watchNets([load.fromPinId, load.toPinId], () => this.updatePower());
    for (const listener of this.ledListeners) listener();
    if (this.status.isOperating) this.startBehavior();
    this.notifyObserver();
  }

  /** Returns what a person perceives, or with `isInstant` the values at this instant. */
  getState(isInstant = false): PartState {
    const { status } = this;
    if (isInstant) return this.createPartState(true);
    if (status.isStale || !status.state) status.state = this.createPartState(false);
    status.isStale = false;
    return status.state;
  }

  applyInput(value: InputValue, inputName?: string): void {
    const input = findPartInput(this.component.type, inputName);
    const normalizedValue = input && normalizeInputValue(input, value);
    if (!input || normalizedValue === undefined) {
      throw new RangeError(`${this.componentId} must have an input ${inputName ?? ''} that takes the value ${value}`);
    }
    if (this.interceptInput?.(input.name, normalizedValue)) return;
    if ('defaultValue' in input) return this.setInputValue(input.name, normalizedValue);
    if (this.status.isOperating) this.behavior.handleEvent?.(normalizedValue);
    this.publishOutputs();
  }

  /** Sets an input that keeps its value. `value` must be within its range. */
  setInputValue(name: string, value: InputValue): void {
    this.context.electrical.setPartInput(this.componentId, value, name);
    if (this.status.isOperating) this.behavior.handleInputs?.();
    this.publishOutputs();
  }

  getTimeUs(): number {
    return this.machineClock.getTimeUs();
  }

  getInputs(): PartInputs {
    return this.context.electrical.solver.getPartInputs(this.componentId);
  }

  isPowered(): boolean {
    return this.testPower !== null && this.status.isOperating;
  }

  getPin(name: string): PartPin {
    return createPartPin(this.board, this.component, name);
  }

  getCurrent(elementIndex: number): ElementCurrent {
    const { solver } = this.context.electrical;
    return solver.createAmmeter(solver.listBranches(this.componentId)[elementIndex]);
  }

  reportReverseCurrent(elementIndex: number): void {
    const { solver } = this.context.electrical;
    const diagnostic = explainReverseCurrent(solver.network, solver.listBranches(this.componentId)[elementIndex]);
    if (diagnostic) this.context.diagnostics.report(diagnostic);
  }

  reportInvertedScan(): void {
    const {
      diagnostics,
      electrical: { solver },
    } = this.context;
    // A library that declares its kind of display has reported the mismatch itself.
    if (diagnostics.diagnostics.some(({ componentIds }) => componentIds?.[0] === this.componentId)) return;
    const diagnostic = explainInvertedScan(solver.network, solver.listBranches(this.componentId)[0]);
    if (diagnostic) diagnostics.report(diagnostic);
  }

  reportLimit(code: DiagnosticCode, cause: string): void {
    const fault = { messageKey: `simulation:partLimits.${cause}`, componentIds: [this.componentId] };
    this.context.diagnostics.report({ code, severity: 'warning', ...fault });
  }

  createState<State extends object>(state: State): State {
    return this.volatileStates.register(state);
  }

  createBuffer(byteCount: number, initialValue?: number): ByteBuffer {
    return this.volatileStates.createBuffer(byteCount, initialValue);
  }

  createTimer(callback: (dueUs: number) => void): Timer {
    return this.context.clock.createTimer(this.volatileStates, callback);
  }

  watchPins(names: readonly string[], listener: () => void): void {
    const { status } = this;
    const callIfOperating = (): void => {
      if (status.isOperating) listener();
    };
    const pinIds = names.map((name) => createPinId(this.componentId, name));
    this.context.electrical.solver.watchNets(pinIds, this.testPower ? callIfOperating : listener);
    this.pinListeners.push(listener);
  }

  watchLed(elementIndex: number, listener: (currentMa: number) => void): void {
    const { solver } = this.context.electrical;
    solver.watchLed(solver.listBranches(this.componentId)[elementIndex], listener);
    this.ledListeners.push(() => listener(this.getCurrent(elementIndex).getMeanMa()));
  }

  setLevels(levels: number): void {
    if (levels === this.status.levels) return;
    this.status.levels = levels;
    this.context.electrical.setPartLevels(this.componentId, levels);
  }

  publishOutputs(): void {
    const { refreshTimer } = this;
    this.status.isStale = true;
    this.onOutputsChange?.();
    if (!refreshTimer) this.notifyObserver();
    else if (!refreshTimer.isScheduled()) refreshTimer.schedule(this.getTimeUs() + BITMAP_REFRESH_US);
  }

  connectBus(device: BusDevice): void {
    this.context.buses.addDevice(this.component, device, () => this.status.isOperating);
  }

  connectSerial(): SerialLink {
    return new BoardSerialLink(this.board, this.component, this);
  }

  private startBehavior(): void {
    for (const listener of this.pinListeners) listener();
    this.behavior.handleInputs?.();
  }

  private updatePower(): void {
    const isPowered = this.testPower?.() ?? true;
    if (isPowered === this.status.isOperating) return;
    this.status.isOperating = isPowered;
    if (isPowered) {
      this.startBehavior();
    } else {
      if (!this.behavior.isPersistent) this.volatileStates.restoreSnapshot(this.powerOnSnapshot);
      for (const listener of this.ledListeners) listener();
      this.setLevels(0);
    }
    this.publishOutputs();
  }

  private createPartState(isInstant: boolean): PartState {
    const state = {
      type: this.component.type,
      ...(this.testPower && { isPowered: this.status.isOperating }),
      ...this.getInputs(),
      ...this.behavior.getOutputs?.(isInstant),
    };
    // `definePart` has checked the inputs and outputs against the declarations that `PartState` derives from.
    return reuseNestedIfEqual(this.status.state, state as PartState);
  }

  private notifyObserver(): void {
    const { observer, clock } = this.context;
    if (!observer.onPartState) return;
    const state = this.getState();
    if (state === this.status.reportedState) return;
    this.status.reportedState = state;
    observer.onPartState(clock.timeMs, this.componentId, state);
  }
}

/** Starts every part that has inputs, outputs or a behaviour. */
export function startPeripherals(board: Board): Peripheral[] {
  const peripherals = board.context.plan.schematic.components.flatMap((component) => {
    const { inputs, createBehavior, elements } = getComponentDefinition(component);
    const hasState = createBehavior || Object.keys(inputs).length > 0 || elements.some(({ kind }) => kind === 'load');
    return hasState ? new Peripheral(board, component) : [];
  });
  for (const peripheral of peripherals) peripheral.start();
  return peripherals;
}
