import type { Diagnostic } from '../../diagnostics';
import type { Overload, Period } from './solution';

/** Several scans of a display that is multiplexed too slowly to look steady. */
const WINDOW_US = 100_000;

export interface OverloadWindow {
  /** Infinity while no current is above its limit. */
  dueUs: number;
  changeUs: number;
  /** The overloads since `changeUs`. */
  overloads: readonly Overload[];
  /** By subject, the integral of its ratio over the window. */
  integralsUs: number[];
  diagnostics: Diagnostic[];
}

function listOverloads({ phaseCount, phaseSolutions, phaseWeights }: Period): readonly Overload[] {
  if (phaseCount === 1) return phaseSolutions[0].overloads;
  return phaseSolutions
    .slice(0, phaseCount)
    .flatMap(({ overloads }, phase) =>
      overloads.map((overload) => ({ ...overload, ratio: overload.ratio * phaseWeights[phase] })),
    );
}

export function copyOverloadWindow(window: OverloadWindow): OverloadWindow {
  return { ...window, integralsUs: window.integralsUs.slice(), diagnostics: window.diagnostics.slice() };
}

/** Reports the currents around a multiplexed display whose mean, and not only whose peak, is above the limit. */
export class OverloadMeter {
  window: OverloadWindow = { dueUs: Infinity, changeUs: 0, overloads: [], integralsUs: [], diagnostics: [] };

  constructor(private readonly onDiagnostic: (diagnostic: Diagnostic) => void) {}

  /** False if no window is open and `period` cannot open one. */
  shouldRecord({ phaseCount, phaseSolutions }: Period): boolean {
    return phaseCount > 1 || phaseSolutions[0].overloads.length > 0 || this.window.dueUs !== Infinity;
  }

  /** Call after each change of `period`, and when the window is due. */
  recordPeriod(period: Period, timeUs: number): void {
    const { window } = this;
    const { overloads, integralsUs, diagnostics } = window;
    for (let index = 0; index < overloads.length; index++) {
      const { subjectIndex, ratio, diagnostic } = overloads[index];
      integralsUs[subjectIndex] = (integralsUs[subjectIndex] ?? 0) + ratio * (timeUs - window.changeUs);
      diagnostics[subjectIndex] = diagnostic;
    }
    if (timeUs >= window.dueUs) {
      integralsUs.forEach((integralUs, subjectIndex) => {
        if (integralUs > WINDOW_US) this.onDiagnostic(diagnostics[subjectIndex]);
      });
      integralsUs.fill(0);
      window.dueUs = Infinity;
    }
    window.changeUs = timeUs;
    window.overloads = listOverloads(period);
    if (window.overloads.length > 0 && window.dueUs === Infinity) window.dueUs = timeUs + WINDOW_US;
  }
}
