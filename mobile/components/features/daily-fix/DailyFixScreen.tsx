import { isKnownPin } from '@blinkbench/engine/circuit';
import type { CanvasHighlight } from '@blinkbench/mobile/components/features/circuit-canvas';
import { TaskInstructions, useGoalResult } from '@blinkbench/mobile/components/features/goals';
import { GoalPanel, type GoalPanelSize } from '@blinkbench/mobile/components/features/lesson-player';
import type { RunStatus } from '@blinkbench/mobile/components/features/simulation';
import { Workbench, type WorkbenchHandle, type WorkbenchView } from '@blinkbench/mobile/components/features/workbench';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import {
  blockRepeatTap,
  Button,
  Confetti,
  EmptyState,
  Skeleton,
  ToolbarButton,
} from '@blinkbench/mobile/components/ui';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { getLocalDay } from '@blinkbench/mobile/src/lib/streak';
import { recordPass } from '@blinkbench/mobile/src/services/activity.service';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listPartTypes } from './daily-fix';
import { FaultHint } from './FaultHint';
import { useDailyFix, type DailyFixState } from './useDailyFix';

/** The first hint names the kind of fault, and the second its repair. */
const MAX_HINT_COUNT = 2;

function DailyFixWorkbench({ fix, onBack }: { fix: DailyFixState; onBack: () => void }): ReactElement {
  const { t } = useTranslation('dailyFix');
  const { template, fault, starter, work } = fix;
  const circuit = work.circuit ?? starter;
  const workbenchRef = useRef<WorkbenchHandle>(null);
  const { saveToBuild } = useSaveToBuild(template.title, circuit);
  const [view, setView] = useState<WorkbenchView>('circuit');
  const [hintCount, setHintCount] = useState(0);
  const [isChecked, setIsChecked] = useState(false);
  const [isPanelExpanded, setIsPanelExpanded] = useState(false);
  const { result, isGrading } = useGoalResult(template.goal, circuit, ({ isPassed }) => {
    if (!isPassed) return;
    // The panel of a selected part or wire would cover the success message.
    workbenchRef.current?.clearSelection();
    if (!fix.isSolved) recordPass(work.date);
  });
  const isPassed = result?.isPassed ?? false;
  const body = `${template.body} ${t('task')}`;
  const hasRepairHint = hintCount === MAX_HINT_COUNT;
  const highlight: CanvasHighlight = {
    tone: 'hint',
    componentIds: fault.location.componentIds,
    pinIds: fault.location.pinIds.slice(-2).filter((pinId) => isKnownPin(circuit, pinId)),
  };

  function getPanelSize(status: RunStatus): GoalPanelSize {
    if (isPanelExpanded) return 'expanded';
    return status === 'stopped' && !isPassed ? 'summary' : 'collapsed';
  }

  const renderGoalPanel = (status: RunStatus, isCompact: boolean): ReactElement => (
    <GoalPanel
      step={{ ...template, body, success: t('success') }}
      result={result}
      isPassed={isPassed}
      size={getPanelSize(status)}
      hasExplanation={isChecked && !isGrading}
      hasRun={isChecked}
      isAboveTypedCode={isCompact && typeof circuit.program.source === 'string'}
      notices={null}
      helpButton={
        !hasRepairHint &&
        !isPassed && (
          <Button
            variant="tint"
            size="sm"
            icon="help-circle"
            className="px-3"
            label={t(hintCount === 0 ? 'lessonPlayer:help.hint' : 'answer')}
            onPress={() => {
              blockRepeatTap();
              setHintCount(hintCount + 1);
            }}
          />
        )
      }
      onSizeChange={(size) => setIsPanelExpanded(size === 'expanded')}
      onCheck={() => setIsChecked(true)}
    />
  );

  return (
    <View className="flex-1 bg-page">
      <Workbench
        key={fix.externalRevision}
        ref={workbenchRef}
        title={t('title')}
        subtitle={t('learn:card.level', { level: work.level })}
        banner={hintCount > 0 && !isPassed && <FaultHint fault={fault} hasRepair={hasRepairHint} />}
        lastButton={
          isPassed ? (
            <ToolbarButton variant="primary" icon="check" label={t('common:actions.done')} onPress={() => onBack()} />
          ) : (
            <ToolbarButton
              icon="rotate-ccw"
              label={t('reset')}
              disabled={!work.circuit}
              onPress={() => workbenchRef.current?.editCircuit(starter)}
            />
          )
        }
        initialCircuit={circuit}
        view={view}
        isCodeColumnInitiallyOpen={false}
        task={{
          allowedParts: listPartTypes(starter),
          areFixesEnabled: false,
          hasWiringHelp: false,
          hint: hasRepairHint && !isPassed ? highlight : undefined,
          instructions: !isPassed && hintCount === 0 && <TaskInstructions source={body} />,
          renderGoalPanel,
        }}
        onViewChange={setView}
        onChange={(changes) => {
          setIsChecked(false);
          fix.storeCircuit({ ...starter, ...changes });
        }}
        onRun={() => {
          setIsChecked(true);
          setIsPanelExpanded(false);
        }}
        onSave={saveToBuild}
        onBack={onBack}
      />
      {isPassed && <Confetti />}
    </View>
  );
}

export function DailyFixScreen({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation('dailyFix');
  // Midnight does not replace an open circuit.
  const [date] = useState(() => getLocalDay(Date.now()).date);
  const fix = useDailyFix(date);
  if (typeof fix !== 'string') {
    return <DailyFixWorkbench key={`${fix.template.id}:${fix.work.level}`} fix={fix} onBack={onBack} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} onBack={onBack} />} contentClassName="justify-center">
      {fix === 'loading' ? (
        <Skeleton className="flex-1 rounded-card" />
      ) : (
        <EmptyState icon="tool" title={t('lockedTitle')} message={t('lockedMessage')} />
      )}
    </ScrollScreen>
  );
}
