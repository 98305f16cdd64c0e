import { mergeLocations } from '@blinkbench/engine/circuit';
import { describeDiagnostic, isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ProblemFix } from '@blinkbench/engine/simulation';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useFormatters } from '@blinkbench/mobile/src/i18n';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { SimulationController } from '../run/simulation-controller';

interface FixSearchResult {
  diagnostic: Diagnostic;
  fixes: ProblemFix[];
}

export interface Problems {
  /** Errors first. */
  diagnostics: Diagnostic[];
  errorCount: number;
  /** The problem that the panel explains. */
  openProblem: Diagnostic | undefined;
  /** The open problem, or else the first error, which stays marked after its panel is closed. */
  markedProblem: Diagnostic | undefined;
  /** The fixes of the open problem, once they are found. */
  fixes: ProblemFix[] | undefined;
  /** Marks the problem, and what its fixes will change. */
  highlight: CanvasHighlight | undefined;
  setFixSearchResult: (result: FixSearchResult) => void;
  open: (diagnostic: Diagnostic) => void;
  close: () => void;
  /** Closes the panel, and keeps `diagnostic` marked. */
  mark: (diagnostic: Diagnostic) => void;
}

function useProblemHighlight(
  problem: Diagnostic | undefined,
  fixes: ProblemFix[] | undefined,
): CanvasHighlight | undefined {
  const { formatMessage } = useFormatters();
  if (!problem) return undefined;
  const fixLocations = (fixes ?? []).flatMap(({ location }) => location ?? []);
  // A short names the whole board, which would take the label and the view away from the wire to change.
  const isWireAtFault = problem.code === 'short-circuit' && fixLocations.length > 0;
  const locations = isWireAtFault ? [...fixLocations, { wireIds: problem.wireIds }] : [problem, ...fixLocations];
  return {
    tone: isErrorDiagnostic(problem) ? 'error' : 'warning',
    label: formatMessage(describeDiagnostic(problem, 'labels')),
    ...mergeLocations(locations),
  };
}

/** Tracks which diagnostic of the latest run is shown. A new error opens by itself; a warning opens on request. */
export function useProblems(controller: SimulationController): Problems {
  const runDiagnostics = useStore(controller.store, (state) => state.diagnostics);
  const [selection, setSelection] = useState<{ diagnostic: Diagnostic | undefined; isOpen: boolean }>();
  const [dismissedDiagnostics, setDismissedDiagnostics] = useState<readonly Diagnostic[]>();
  const [fixSearchResult, setFixSearchResult] = useState<FixSearchResult>();

  const errors = runDiagnostics.filter(isErrorDiagnostic);
  const diagnostics = [...errors, ...runDiagnostics.filter((diagnostic) => !isErrorDiagnostic(diagnostic))];
  const requestedProblem = diagnostics.find((diagnostic) => diagnostic === selection?.diagnostic);
  const newError = dismissedDiagnostics === runDiagnostics ? undefined : errors.at(0);
  const openProblem = (selection?.isOpen ? requestedProblem : undefined) ?? newError;
  const markedProblem = openProblem ?? requestedProblem ?? errors.at(0);

  const fixes = fixSearchResult?.diagnostic === openProblem ? fixSearchResult?.fixes : undefined;
  const highlight = useProblemHighlight(markedProblem, fixes);

  function closePanel(markedDiagnostic?: Diagnostic): void {
    setSelection({ diagnostic: markedDiagnostic, isOpen: false });
    setDismissedDiagnostics(runDiagnostics);
  }

  return {
    diagnostics,
    errorCount: errors.length,
    openProblem,
    markedProblem,
    fixes,
    highlight,
    setFixSearchResult,
    open: (diagnostic) => setSelection({ diagnostic, isOpen: true }),
    close: () => closePanel(),
    mark: closePanel,
  };
}
