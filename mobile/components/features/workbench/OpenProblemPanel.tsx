import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { ProblemPanel, type RunnableCircuit } from '@blinkbench/mobile/components/features/simulation';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import type { ReactElement } from 'react';

import { useCircuit } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';

interface OpenProblemPanelProps {
  workbench: WorkbenchState;
  diagnostic: Diagnostic;
  areFixesEnabled?: boolean;
}

/** Connects the problem panel to the workbench's history and editors. */
export function OpenProblemPanel({
  workbench,
  diagnostic,
  areFixesEnabled = true,
}: OpenProblemPanelProps): ReactElement {
  const { t } = useTranslation('workbench');
  const circuit = useCircuit(workbench);

  function applyFix(fixedCircuit: RunnableCircuit): void {
    workbench.editCircuit(fixedCircuit);
    const diagnostics = workbench.controller.checkCircuit(fixedCircuit);
    const nextProblem =
      diagnostics.find(isErrorDiagnostic) ?? diagnostics.find(({ severity }) => severity === 'warning');
    if (nextProblem) workbench.problems.open(nextProblem);
    showToast({
      tone: 'accent',
      message: nextProblem ? t('problemsLeft', { count: diagnostics.length }) : t('fixApplied'),
      action: { label: t('common:actions.undo'), onPress: workbench.undo },
    });
  }

  function showCode(): void {
    workbench.setCodeVisible(true);
    workbench.setProgramTab('blocks');
    workbench.controller.stop();
    if (workbench.isTyped) workbench.setCaretTarget(diagnostic);
  }

  return (
    <ProblemPanel
      diagnostic={diagnostic}
      problems={workbench.problems}
      circuit={circuit}
      onApplyFix={areFixesEnabled ? applyFix : undefined}
      onShowCode={showCode}
    />
  );
}
