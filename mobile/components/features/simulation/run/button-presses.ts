import { getPartDefinition, readStateValue, type InputDefinition, type InputValue } from '@blinkbench/engine/circuit';
import type { Simulation } from '@blinkbench/engine/simulation';

/** A touchscreen tap is shorter than a press of a real button, and a debouncing program would miss it. */
const MIN_PRESS_DURATION_MS = 150;

export interface InputChange {
  componentId: string;
  input: string;
  value: InputValue;
}

interface Press {
  /** The earliest virtual time for the release. */
  releaseMs: number;
  /** Set once no finger holds the button. */
  release?: InputChange;
}

export function isMomentary({ kind }: InputDefinition): boolean {
  return kind === 'button' || kind === 'key';
}

/** The buttons and keys that are down in one run. */
export class ButtonPresses {
  /** By component id. */
  private readonly presses = new Map<string, Press>();

  constructor(private readonly simulation: Simulation) {}

  /** Steps take almost no virtual time, so a tap latches the button while stepping, and a second tap releases it. */
  applyChange(change: InputChange, isStepping: boolean): void {
    const press = this.presses.get(change.componentId);
    if (press && !change.value) {
      press.release = change;
      return;
    }
    const releaseMs = press && isStepping ? 0 : this.simulation.timeMs + MIN_PRESS_DURATION_MS;
    if (change.value) this.presses.set(change.componentId, { releaseMs });
    this.simulation.setInput(change);
  }

  releaseDueButtons(): void {
    this.presses.forEach(({ releaseMs, release }, componentId) => {
      if (!release || this.simulation.timeMs < releaseMs) return;
      this.presses.delete(componentId);
      this.simulation.setInput(release);
    });
  }

  /** Tracks the presses that a step back restored, which no finger would release. */
  trackRestoredPresses(): void {
    const { parts, timeMs } = this.simulation.getFrame();
    this.presses.clear();
    for (const [componentId, state] of Object.entries(parts)) {
      const { inputs, defaultInputs } = getPartDefinition(state.type);
      const input = Object.keys(inputs).find((name) => isMomentary(inputs[name]) && readStateValue(state, name));
      if (!input) continue;
      const release = { componentId, input, value: defaultInputs[input] };
      this.presses.set(componentId, { releaseMs: timeMs + MIN_PRESS_DURATION_MS, release });
    }
  }
}
