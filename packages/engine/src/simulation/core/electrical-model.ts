import {
  CircuitSolver,
  type InputValue,
  type PartInputs,
  type PinConnection,
  type PinDrive,
  type Schematic,
} from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import type { LedElement } from '../../parts';
import type { Clock } from './clock';
import type { PinMask } from './pins';
import type { StateStore } from './state-store';

/** Ends a loop of parts that switch each other with no delay, such as a relay that cuts its own input. */
const MAX_PROPAGATION_COUNT = 1000;

/** Connects the solver to a run: its clock, its snapshots, and the parts that react to one another. */
export class ElectricalModel {
  readonly solver: CircuitSolver;
  /**
   * Reactions wait here until every part has been notified of their cause, as a propagation delay makes them on a real
   * board.
   */
  private readonly pendingLevels: [componentId: string, levels: number][] = [];
  /** Null between changes, which includes the restoring of a snapshot. */
  private changeSource: 'program' | 'input' | null = 'input';

  constructor(
    { states, clock }: { states: StateStore; clock: Clock },
    schematic: Schematic,
    inputs: Record<string, PartInputs>,
    onFault: (diagnostic: Diagnostic, isCausedByProgram: boolean) => void,
  ) {
    const timer = clock.createTimer(states, (dueUs) => this.applyChange(() => this.solver.advanceTime(dueUs)));
    this.solver = new CircuitSolver(schematic, {
      inputs,
      clock: { getTimeUs: () => clock.timeUs, schedule: timer.schedule },
      onDiagnostic: (diagnostic) => {
        if (this.changeSource) onFault(diagnostic, this.changeSource === 'program');
      },
    });
    states.registerSource(this.solver);
    this.changeSource = null;
  }

  /** Calls `listener` after a change that can affect a pin in `pinMask`. */
  subscribe(pinMask: PinMask, listener: (changedMask: PinMask) => void): void {
    this.solver.watchIoPins(pinMask, listener);
  }

  /** Finds the one LED that ends at a pin of a part, unless it is a segment of a digit. */
  findLed({ componentId, pinName }: PinConnection): { element: LedElement; currentMa: number } | undefined {
    const leds = this.solver.listBranches(componentId).flatMap((branch) => {
      const { element } = branch;
      return element.kind === 'led' && !element.isMultiplexed && [element.fromPin, element.toPin].includes(pinName)
        ? { element, currentMa: this.solver.createAmmeter(branch).getMeanMa() }
        : [];
    });
    return leds.length === 1 ? leds[0] : undefined;
  }

  setPinDrive(pin: number, drive: PinDrive): void {
    this.changeSource = 'program';
    this.solver.setPinDrive(pin, drive);
    if (this.pendingLevels.length > 0) this.propagateLevels();
    this.changeSource = null;
  }

  setPinDutyCycle(pin: number, dutyCycle: number): void {
    this.changeSource = 'program';
    this.solver.setPinDuty(pin, dutyCycle);
    if (this.pendingLevels.length > 0) this.propagateLevels();
    this.changeSource = null;
  }

  forcePinVoltage(pin: number, voltage: number): void {
    this.applyChange(() => this.solver.forcePinVoltage(pin, voltage));
  }

  setPartInput(componentId: string, value: InputValue, inputName: string): void {
    this.applyChange(() => this.solver.setPartInput(componentId, value, inputName));
  }

  setPartLevels(componentId: string, levels: number): void {
    if (this.changeSource) this.pendingLevels.push([componentId, levels]);
    else this.applyChange(() => this.solver.setPartLevels(componentId, levels));
  }

  private applyChange(change: () => void): void {
    this.changeSource = 'input';
    change();
    this.propagateLevels();
    this.changeSource = null;
  }

  private propagateLevels(): void {
    const { pendingLevels } = this;
    for (let index = 0; index < pendingLevels.length && index < MAX_PROPAGATION_COUNT; index++) {
      this.solver.setPartLevels(pendingLevels[index][0], pendingLevels[index][1]);
    }
    pendingLevels.length = 0;
  }
}
