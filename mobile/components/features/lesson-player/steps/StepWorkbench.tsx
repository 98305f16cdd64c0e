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
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasSameSchematic } from '../starter-circuit';
import { getStepSolution, type StepSolution } from '../step-solution';
import { useExternalCircuitRevision } from '../useStepWork';
import { MissingPartNotice, OwnCircuitNotice, WiringNotice } from './CircuitNotices';
import { CircuitSolution } from './CircuitSolution';
import { GoalPanel, type GoalPanelSize } from './GoalPanel';
import type { StepViewProps } from './step-props';
import { CompactStepHeader, NextToolbarButton, StepFooter, StepHeader } from './StepBars';
import { StepHelp } from './StepHelp';
import { SuccessMessage } from './SuccessMessage';

interface StepWorkbenchProps extends StepViewProps<CircuitStep> {
  /** The learner's circuit, or the starter until they edit it. */
  circuit: CircuitContent;
}

/** The workbench of a build or blocks step, graded after each edit. */
export function StepWorkbench({ step, circuit, work, updateWork, navigation }: StepWorkbenchProps): ReactElement {
  const { lesson } = navigation;
  const isWide = useIsWideLayout();
  const { isShortWindow } = usePanelHeight();
  const { result, isGrading } = useGoalResult(step.goal, circuit, ({ isPassed }) => {
    if (isPassed !== work.isPassed) updateWork({ isPassed });
  });
  const { saveToBuild } = useSaveToBuild(lesson.title, circuit);
  const [view, setView] = useState<WorkbenchView>(step.type === 'blocks' ? 'code' : 'circuit');
  const workbenchRef = useRef<WorkbenchHandle>(null);
  const externalRevision = useExternalCircuitRevision(lesson.id, step.id);
  const [resetCount, setResetCount] = useState(0);
  const [checkedCircuit, setCheckedCircuit] = useState<CircuitContent>();
  // The learner's choice holds only in the phase in which it was made.
  const [panelChoice, setPanelChoice] = useState<{ phase: string; size: GoalPanelSize }>();

  const isGoalMet = result?.isPassed ?? work.isPassed;
  // The panel of a selected part or wire would cover the success message.
  useEffect(() => {
    if (isGoalMet) workbenchRef.current?.clearSelection();
  }, [isGoalMet]);

  const hasRun = checkedCircuit === circuit;
  const hasExplanation = hasRun && !isGrading;
  const diagnostic = hasExplanation && result ? findFailureDiagnostic(result.testResults) : undefined;
  const hint: CanvasHighlight | undefined = diagnostic && { ...diagnostic, tone: 'warning' };

  function resetCircuit(): void {
    if (work.circuit === undefined) return;
    updateWork({ circuit: undefined, isPassed: false });
    setResetCount(resetCount + 1);
  }

  /** Makes one edit, which the workbench's Undo reverts. */
  function applySolution({ schematic, program }: StepSolution): void {
    const changes = { ...schematic, program: program ?? circuit.program };
    if (!isEqual({ ...circuit, ...changes }, circuit)) workbenchRef.current?.editCircuit(changes);
  }

  function renderNotices(): ReactElement {
    const { components, wires } = step.solution;
    return (
      <>
        {work.circuit === undefined && <OwnCircuitNotice lesson={lesson} step={step} />}
        {step.type === 'build' && !isGoalMet && (
          <MissingPartNotice
            lesson={lesson}
            step={step}
            schematic={circuit}
            onReplaceSchematic={(schematic) => applySolution({ schematic })}
          />
        )}
        {step.type === 'blocks' && !isGoalMet && !hasSameSchematic(circuit, step.solution) && (
          <WiringNotice
            key={JSON.stringify([circuit.components, circuit.wires])}
            step={step}
            initialSchematic={circuit}
            onUseLessonWiring={() => applySolution({ schematic: { components, wires } })}
          />
        )}
      </>
    );
  }

  function recordAttempt(): void {
    setCheckedCircuit(circuit);
    if (!work.isPassed) updateWork({ failureCount: work.failureCount + 1 });
  }

  function handleRun(): void {
    // Phases recur, and a panel that was expanded during the previous run would cover the circuit in this one.
    setPanelChoice(undefined);
    recordAttempt();
  }

  function getDefaultPanelSize(status: RunStatus, isCompact: boolean): GoalPanelSize {
    if (status !== 'stopped' || isGoalMet) return 'collapsed';
    const hasUnreadText = work.circuit === undefined || hasExplanation;
    return (isCompact || isShortWindow) && !hasUnreadText ? 'summary' : 'expanded';
  }

  function renderGoalPanel(status: RunStatus, isCompact: boolean): ReactElement {
    const phase = `${status}:${isGoalMet}:${isCompact}`;
    const solution = getStepSolution(step, circuit);
    return (
      <GoalPanel
        step={step}
        result={result}
        isPassed={isGoalMet}
        size={panelChoice?.phase === phase ? panelChoice.size : getDefaultPanelSize(status, isCompact)}
        hasExplanation={hasExplanation}
        hasRun={hasRun}
        isAboveTypedCode={isCompact && typeof circuit.program.source === 'string'}
        notices={renderNotices()}
        helpButton={
          <StepHelp
            isCompact={isGoalMet}
            hints={step.hints}
            solution={<CircuitSolution solution={solution} />}
            keepsWiring={!solution.schematic}
            work={work}
            updateWork={updateWork}
            onUseSolution={() => applySolution(solution)}
            onReset={resetCircuit}
          />
        }
        onSizeChange={(size) => setPanelChoice({ phase, size })}
        onCheck={recordAttempt}
      />
    );
  }

  return (
    <View className="flex-1 bg-page">
      <Workbench
        key={externalRevision + resetCount}
        ref={workbenchRef}
        title={step.title}
        subtitle={lesson.title}
        header={isWide ? <StepHeader {...navigation} /> : <CompactStepHeader {...navigation} onSave={saveToBuild} />}
        lastButton={isWide ? undefined : <NextToolbarButton {...navigation} />}
        initialCircuit={circuit}
        view={view}
        isCodeColumnInitiallyOpen={step.type === 'blocks'}
        task={{
          allowedParts: step.allowedParts,
          areFixesEnabled: false,
          hasWiringHelp: step.hasWiringHelp ?? step.type === 'blocks',
          hint,
          instructions: isGoalMet ? (
            <SuccessMessage step={step} hasRun={hasRun} />
          ) : (
            <TaskInstructions source={step.body} />
          ),
          renderGoalPanel,
        }}
        onViewChange={setView}
        onChange={(changes) => updateWork({ circuit: { ...circuit, ...changes }, isPassed: false })}
        onRun={handleRun}
        onSave={saveToBuild}
        onBack={navigation.onClose}
      />
      {isWide && <StepFooter {...navigation} />}
    </View>
  );
}
