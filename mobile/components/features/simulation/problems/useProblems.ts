import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { SimulationController } from '../run/simulation-controller';

export interface Problems {
  /** Errors first. */
  diagnostics: Diagnostic[];
  errorCount: number;
  /** The problem that the panel explains. */
  openProblem: Diagnostic | undefined;
  /** The open problem, or else the first error, which stays marked after its panel is closed. */
  markedProblem: Diagnostic | undefined;
  highlight: CanvasHighlight | undefined;
  open: (diagnostic: Diagnostic) => void;
  close: () => void;
  /** Closes the panel, and keeps `diagnostic` marked. */
  mark: (diagnostic: Diagnostic) => void;
}

function useProblemHighlight(problem: Diagnostic | undefined): CanvasHighlight | undefined {
  const { t } = useTranslation('diagnostics');
  if (!problem) return undefined;
  const { code, componentIds, pinIds, wireIds } = problem;
  return {
    tone: isErrorDiagnostic(problem) ? 'error' : 'warning',
    label: t(`labels.${code}`),
    componentIds,
    pinIds,
    wireIds,
  };
}

/** Tracks which diagnostic of the latest run is shown. A new error opens by itself; a warning opens on request. */
export function useProblems(controller: SimulationController): Problems {
  const runDiagnostics = useStore(controller.store, (state) => state.diagnostics);
  const [selection, setSelection] = useState<{ diagnostic: Diagnostic | undefined; isOpen: boolean }>();
  const [dismissedDiagnostics, setDismissedDiagnostics] = useState<readonly Diagnostic[]>();

  const errors = runDiagnostics.filter(isErrorDiagnostic);
  const diagnostics = [...errors, ...runDiagnostics.filter((diagnostic) => !isErrorDiagnostic(diagnostic))];
  const requestedProblem = diagnostics.find((diagnostic) => diagnostic === selection?.diagnostic);
  const newError = dismissedDiagnostics === runDiagnostics ? undefined : errors.at(0);
  const openProblem = (selection?.isOpen ? requestedProblem : undefined) ?? newError;
  const markedProblem = openProblem ?? requestedProblem ?? errors.at(0);

  const highlight = useProblemHighlight(markedProblem);

  function closePanel(markedDiagnostic?: Diagnostic): void {
    setSelection({ diagnostic: markedDiagnostic, isOpen: false });
    setDismissedDiagnostics(runDiagnostics);
  }

  return {
    diagnostics,
    errorCount: errors.length,
    openProblem,
    markedProblem,
    highlight,
    open: (diagnostic) => setSelection({ diagnostic, isOpen: true }),
    close: () => closePanel(),
    mark: closePanel,
  };
}
