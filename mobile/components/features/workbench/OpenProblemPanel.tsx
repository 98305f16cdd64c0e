import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ProblemFix } from '@blinkbench/engine/simulation';
import { ProblemPanel } from '@blinkbench/mobile/components/features/simulation';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { hideToast, showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useState, type ReactElement } from 'react';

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
  const [remainingProblem, setRemainingProblem] = useState<Diagnostic>();

  // A toast would cover the part of the canvas that the problem marks.
  useEffect(hideToast, [diagnostic]);

  function applyFix({ circuit: fixedCircuit, isComplete }: ProblemFix): void {
    workbench.editCircuit(fixedCircuit);
    const diagnostics = workbench.controller.checkCircuit(fixedCircuit);
    const nextProblem =
      diagnostics.find(isErrorDiagnostic) ?? diagnostics.find(({ severity }) => severity === 'warning');
    setRemainingProblem(nextProblem);
    if (nextProblem) return workbench.problems.open(nextProblem);
    showToast({
      tone: isComplete ? 'accent' : 'neutral',
      message: t(isComplete ? 'fixApplied' : 'fixUnverified'),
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
      notice={
        diagnostic === remainingProblem && (
          <Text variant="caption" className="mb-1">
            {t('problemLeft')}
          </Text>
        )
      }
      onApplyFix={areFixesEnabled ? applyFix : undefined}
      onShowCode={showCode}
    />
  );
}
