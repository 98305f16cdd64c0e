import type { CircuitStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import {
  findFailureDiagnostic,
  TaskInstructions,
  useGoalResult,
  usePanelHeight,
} from '@blinkbench/mobile/components/features/goals';
import type { RunStatus } from '@blinkbench/mobile/components/features/simulation';
import { Workbench, type WorkbenchHandle, type WorkbenchView } from '@blinkbench/mobile/components/features/workbench';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { useExternalCircuitRevision } from '../useStepWork';
import { CircuitSolution } from './CircuitSolution';
import { GoalPanel, type GoalPanelSize } from './GoalPanel';
import type { StepViewProps } from './step-props';
import { CompactStepHeader } from './StepBars';
import { StepHelp } from './StepHelp';

interface StepWorkbenchProps extends StepViewProps<CircuitStep> {
  /** The learner's circuit, or the starter until they edit it. */
  circuit: CircuitContent;
}

/** The workbench of a build or blocks step, graded after each edit. */
export function StepWorkbench({ step, circuit, work, updateWork, navigation }: StepWorkbenchProps): ReactElement {
  const { lesson } = navigation;
  const { isShortWindow } = usePanelHeight();
  const { result, isGrading } = useGoalResult(step.goal, circuit, ({ isPassed }) => {
    if (isPassed !== work.isPassed) updateWork({ isPassed });
  });
  const { saveToBuild } = useSaveToBuild(lesson.title, circuit);
  const [view, setView] = useState<WorkbenchView>(step.type === 'blocks' ? 'code' : 'circuit');
  const workbenchRef = useRef<WorkbenchHandle>(null);
  const externalRevision = useExternalCircuitRevision(lesson.id, step.id);
  const [replacementCount, setReplacementCount] = useState(0);
  const [checkedCircuit, setCheckedCircuit] = useState<CircuitContent>();
  // The learner's choice holds only in the phase in which it was made.
  const [panelChoice, setPanelChoice] = useState<{ phase: string; size: GoalPanelSize }>();

  const isGoalMet = result?.isPassed ?? work.isPassed;
  // The panel of a selected part or wire would cover the success message.
  useEffect(() => {
    if (isGoalMet) workbenchRef.current?.clearSelection();
  }, [isGoalMet]);

  const hasExplanation = checkedCircuit === circuit && !isGrading;
  const diagnostic = hasExplanation && result ? findFailureDiagnostic(result.testResults) : undefined;
  const hint: CanvasHighlight | undefined = diagnostic && { ...diagnostic, tone: 'warning' };

  function replaceCircuit(replacement: CircuitContent | undefined): void {
    if (replacement === work.circuit) return;
    updateWork({ circuit: replacement, isPassed: false });
    setReplacementCount(replacementCount + 1);
  }

  function recordAttempt(): void {
    setCheckedCircuit(circuit);
    if (!work.isPassed) updateWork({ failureCount: work.failureCount + 1 });
  }

  function getDefaultPanelSize(status: RunStatus, isCompact: boolean): GoalPanelSize {
    if (status !== 'stopped' || isGoalMet) return 'collapsed';
    const hasUnreadText = work.circuit === undefined || hasExplanation;
    return (isCompact || isShortWindow) && !hasUnreadText ? 'summary' : 'expanded';
  }

  function renderGoalPanel(status: RunStatus, isCompact: boolean): ReactElement {
    const phase = `${status}:${isGoalMet}:${isCompact}`;
    return (
      <GoalPanel
        step={step}
        result={result}
        isPassed={isGoalMet}
        size={panelChoice?.phase === phase ? panelChoice.size : getDefaultPanelSize(status, isCompact)}
        hasExplanation={hasExplanation}
        hasRun={checkedCircuit === circuit}
        helpButton={
          <StepHelp
            isCompact={isGoalMet}
            hints={step.hints}
            solution={<CircuitSolution step={step} />}
            work={work}
            updateWork={updateWork}
            onUseSolution={() => replaceCircuit(step.solution)}
            onReset={() => replaceCircuit(undefined)}
          />
        }
        onSizeChange={(size) => setPanelChoice({ phase, size })}
        onCheck={recordAttempt}
      />
    );
  }

  return (
    <Workbench
      key={externalRevision + replacementCount}
      ref={workbenchRef}
      title={step.title}
      subtitle={lesson.title}
      header={<CompactStepHeader {...navigation} />}
      initialCircuit={circuit}
      view={view}
      isCodeColumnInitiallyOpen={step.type === 'blocks'}
      task={{
        allowedParts: step.allowedParts,
        areFixesEnabled: false,
        hint,
        instructions: !isGoalMet && <TaskInstructions source={step.body} />,
        renderGoalPanel,
      }}
      onViewChange={setView}
      onChange={(changes) => updateWork({ circuit: { ...circuit, ...changes }, isPassed: false })}
      onRun={recordAttempt}
      onSave={saveToBuild}
      onBack={navigation.onClose}
    />
  );
}
