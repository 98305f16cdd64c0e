import { getFaultKey, isErrorDiagnostic, type Diagnostic } from '../../diagnostics';
import type { TimeSource } from './clock';
import type { StateStore } from './state-store';

export type SourceLocation = Pick<Diagnostic, 'file' | 'line' | 'blockId'>;

/** The diagnostics of one run, each fault once. The first error stops the run. */
export class DiagnosticLog {
  private readonly state: { diagnostics: readonly Diagnostic[]; faultKeys: readonly string[]; hasError: boolean };

  constructor(
    states: StateStore,
    private readonly timeSource: TimeSource,
    diagnostics: readonly Diagnostic[],
  ) {
    this.state = states.register({ diagnostics, faultKeys: diagnostics.map(getFaultKey), hasError: false });
  }

  get diagnostics(): readonly Diagnostic[] {
    return this.state.diagnostics;
  }

  get hasError(): boolean {
    return this.state.hasError;
  }

  report(diagnostic: Diagnostic): void {
    const { state } = this;
    const faultKey = getFaultKey(diagnostic);
    if (state.hasError || state.faultKeys.includes(faultKey)) return;
    state.hasError = isErrorDiagnostic(diagnostic);
    state.diagnostics = state.hasError ? [diagnostic, ...state.diagnostics] : [...state.diagnostics, diagnostic];
    state.faultKeys = [...state.faultKeys, faultKey];
    if (state.hasError) this.timeSource.shortenRun(this.timeSource.clock.getTimeUs());
  }

  /** Removes warnings that the program's later behaviour has disproved. */
  retract(isDisproved: (diagnostic: Diagnostic) => boolean): void {
    const { state } = this;
    if (!state.diagnostics.some(isDisproved)) return;
    state.diagnostics = state.diagnostics.filter((diagnostic) => !isDisproved(diagnostic));
    state.faultKeys = state.diagnostics.map(getFaultKey);
  }
}
