import type { Mission } from '@blinkbench/contracts/content';
import { MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import type { MissionResult } from '@blinkbench/engine/grading';
import { readSceneValue, type SceneState } from '@blinkbench/engine/scenes';
import { useChallengeWork } from '@blinkbench/mobile/components/features/challenges';
import { TaskInstructions, usePanelHeight } from '@blinkbench/mobile/components/features/goals';
import type { RunStatus } from '@blinkbench/mobile/components/features/simulation';
import { Workbench, type WorkbenchHandle, type WorkbenchView } from '@blinkbench/mobile/components/features/workbench';
import { IconButton } from '@blinkbench/mobile/components/ui';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import isEqual from 'fast-deep-equal';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { saveLevelResult } from '../level/level-storage';
import { LevelCelebration } from '../level/LevelCelebration';
import { HintDialog } from '../level/LevelHelp';
import type { LevelPlayerProps } from '../level/LevelPlayer';
import { MissionPanel } from './MissionPanel';
import { useMissionCheck } from './useMissionCheck';

/** The workbench of a rover mission. Reaching the pad or crashing in the displayed arena checks the program in all of them. */
export function MissionPlayer({
  progress,
  nextLevel,
  onOpenLevel,
  onOpenMap,
}: LevelPlayerProps<Mission>): ReactElement {
  const { t } = useTranslation('games');
  const { formatNumber, formatSeconds } = useFormatters();
  const { isShortWindow } = usePanelHeight();
  const { level: mission, levelNumber } = progress;
  const { circuit, editCircuit, externalRevision } = useChallengeWork(mission, null);
  const { saveToBuild } = useSaveToBuild(mission.title, circuit);
  const workbenchRef = useRef<WorkbenchHandle>(null);
  const wasDecidedRef = useRef(false);
  const [view, setView] = useState<WorkbenchView>('circuit');
  const [openDialog, setOpenDialog] = useState<'hint' | 'result' | null>(null);
  const arenaIndex = Math.max(
    0,
    mission.tests.findIndex(({ arena }) => isEqual(arena, circuit.scene?.arena)),
  );
  const closeDialog = (): void => setOpenDialog(null);

  function selectArena(index: number): void {
    const { arena } = mission.tests[index];
    if (!isEqual(arena, circuit.scene?.arena)) {
      workbenchRef.current?.editCircuit({ scene: { type: 'rover', arena } }, 'arena');
    }
  }

  const handleResult = useLatestCallback(({ starCount, testResults }: MissionResult) => {
    saveLevelResult(progress, starCount);
    workbenchRef.current?.stop();
    if (starCount > 0) return setOpenDialog('result');
    const failedIndex = testResults[arenaIndex].isPassed
      ? testResults.findIndex(({ isPassed }) => !isPassed)
      : arenaIndex;
    selectArena(failedIndex);
    setView('circuit');
    if (failedIndex !== arenaIndex) {
      showToast({ tone: 'warning', message: t('mission.otherArena', { number: failedIndex + 1 }) });
    }
  });
  const check = useMissionCheck(mission, circuit, handleResult);
  const { result } = check;

  function handleSceneState(state: SceneState): void {
    const isDecided = mission.tests[arenaIndex].expect.some(
      (item) => ('becomes' in item || 'stays' in item) && readSceneValue(state, item.measure ?? '') > 0,
    );
    if (isDecided && !wasDecidedRef.current && !result && !check.isGrading) check.checkCircuit();
    wasDecidedRef.current = isDecided;
  }

  function restoreStarter(): void {
    workbenchRef.current?.editCircuit(mission.starter);
    closeDialog();
  }

  function renderGoalPanel(status: RunStatus, isCompact: boolean): ReactNode {
    if (status !== 'stopped' && isCompact) return null;
    return (
      <MissionPanel
        mission={mission}
        check={check}
        arenaIndex={arenaIndex}
        hasText={!isCompact || !isShortWindow}
        onSelectArena={selectArena}
      />
    );
  }

  const target = `${formatNumber(mission.timeLimitsMs.threeStars / 1000)} s`;
  return (
    <>
      <Workbench
        isSceneInitiallyInFront
        key={externalRevision}
        ref={workbenchRef}
        title={`${levelNumber}. ${mission.title}`}
        subtitle={t('mission.subtitle', { target })}
        trailing={
          <IconButton
            variant="ghost"
            icon="ion:bulb-outline"
            label={t('hint.open')}
            onPress={() => setOpenDialog('hint')}
          />
        }
        initialCircuit={circuit}
        view={view}
        task={{
          allowedParts: mission.allowedParts,
          areFixesEnabled: false,
          isSceneLocked: true,
          instructions: <TaskInstructions source={mission.body} />,
          renderGoalPanel,
        }}
        onViewChange={setView}
        onChange={editCircuit}
        onSceneState={handleSceneState}
        onSave={saveToBuild}
        onBack={onOpenMap}
      />
      <HintDialog level={mission} isOpen={openDialog === 'hint'} onClose={closeDialog} onStartOver={restoreStarter} />
      {openDialog === 'result' && result?.isPassed && (
        <LevelCelebration
          level={mission}
          nextLevel={nextLevel}
          starCount={result.starCount}
          message={t(result.starCount === MAX_STAR_COUNT ? 'mission.allStars' : 'mission.fewerStars', {
            time: formatSeconds(result.slowestMs),
            target,
          })}
          onOpenLevel={onOpenLevel}
          onOpenMap={onOpenMap}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
