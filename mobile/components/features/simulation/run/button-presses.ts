import type { Simulation } from '@blinkbench/engine/simulation';

/** A tap can start and end within one frame. A button stays down at least this long, as under a real finger. */
const MIN_PRESS_DURATION_MS = 80;

/** The push buttons that are down in one run. */
export class ButtonPresses {
  /** By component id. `releaseMs` is the earliest virtual time for the release. */
  private readonly presses = new Map<string, { releaseMs: number; isHeld: boolean }>();

  constructor(private readonly simulation: Simulation) {}

  /** Steps take almost no virtual time, so a tap latches the button while stepping, and a second tap releases it. */
  setPressed(componentId: string, isPressed: boolean, isStepping: boolean): void {
    const press = this.presses.get(componentId);
    if (press && !isPressed) {
      press.isHeld = false;
      return;
    }
    const releaseMs = press && isStepping ? 0 : this.simulation.timeMs + MIN_PRESS_DURATION_MS;
    if (isPressed) this.presses.set(componentId, { releaseMs, isHeld: true });
    this.simulation.setInput({ componentId, value: Number(isPressed) });
  }

  releaseDueButtons(): void {
    this.presses.forEach(({ releaseMs, isHeld }, componentId) => {
      if (isHeld || this.simulation.timeMs < releaseMs) return;
      this.presses.delete(componentId);
      this.simulation.setInput({ componentId, value: 0 });
    });
  }

  /** Adopts the presses that a step back restored, which no finger would release. */
  adoptRestoredPresses(): void {
    const { parts, timeMs } = this.simulation.getFrame();
    this.presses.clear();
    for (const [componentId, part] of Object.entries(parts)) {
      if (part.type === 'pushButton' && part.pressed) {
        this.presses.set(componentId, { releaseMs: timeMs + MIN_PRESS_DURATION_MS, isHeld: false });
      }
    }
  }
}
