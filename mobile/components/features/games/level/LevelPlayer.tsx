import type { GameLevel } from '@blinkbench/contracts/content';
import { MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import { getStarCount } from '@blinkbench/engine/robot';
import { BlockTrayEditor } from '@blinkbench/mobile/components/features/block-editor';
import { Screen } from '@blinkbench/mobile/components/layout';
import { Banner, IconButton } from '@blinkbench/mobile/components/ui';
import { useEditorShortcuts } from '@blinkbench/mobile/src/hooks/useEditorShortcuts';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { LevelProgress, PlayLevel } from '../game-progress';
import { BoardPanel } from './BoardPanel';
import { LevelCelebration } from './LevelCelebration';
import { LevelHeader } from './LevelHeader';
import { HintDialog, LevelIntroduction, StarRulesDialog, StarterDialog } from './LevelHelp';
import { LevelToolbar } from './LevelToolbar';
import { getFailure } from './playback';
import { useLevelLayout } from './useLevelLayout';
import { useLevelSession } from './useLevelSession';

export interface LevelPlayerProps<Level = GameLevel> {
  progress: LevelProgress<Level>;
  nextLevel: PlayLevel | undefined;
  onOpenLevel: (level: PlayLevel) => void;
  onOpenMap: () => void;
}

export function LevelPlayer({ progress, nextLevel, onOpenLevel, onOpenMap }: LevelPlayerProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatMessage } = useFormatters();
  const { level } = progress;
  const session = useLevelSession(progress);
  const { history, playbackStore, status, blockCount } = session;
  const starCount = getStarCount(level.blockLimits, blockCount);
  const failure = useStore(playbackStore, ({ playback }) => getFailure(playback));
  const { isSideBySide, editorWidth, boardBounds } = useLevelLayout();
  const hasStarterBlocks = history.value === level.starter && blockCount > 0;
  const [openDialog, setOpenDialog] = useState<'hint' | 'starRules' | 'starter' | null>(
    hasStarterBlocks ? 'starter' : null,
  );
  const openHint = (): void => setOpenDialog('hint');
  const closeDialog = (): void => setOpenDialog(null);
  useEditorShortcuts(history, { enter: session.toggleRun });

  function restoreStarter(): void {
    history.edit(() => level.starter);
    closeDialog();
  }

  return (
    <Screen>
      <View className={isSideBySide ? 'flex-1 flex-row' : 'flex-1'}>
        <View className={isSideBySide ? 'flex-1' : undefined}>
          <LevelHeader progress={progress} onBack={onOpenMap} onOpenStarRules={() => setOpenDialog('starRules')} />
          <BoardPanel
            level={level}
            playbackStore={playbackStore}
            {...boardBounds}
            className={isSideBySide ? 'mx-3 mb-3 flex-1' : 'mx-3 mb-2'}
          />
        </View>
        <View
          className={isSideBySide ? 'border-l border-line' : 'flex-1 border-t border-line'}
          style={{ width: editorWidth }}
        >
          <BlockTrayEditor
            program={history.value}
            onChange={(program, mergeKey) => history.edit(() => program, mergeKey)}
            blockTypes={level.allowedParts}
            maxStatementCount={level.blockLimits.oneStar}
            runningBlock={session.runningBlock}
            errorBlockId={failure?.blockId}
            isRunShown={status !== 'idle' && failure?.blockId !== null}
            footer={<LevelIntroduction level={level} onOpenHint={openHint} />}
          />
          {failure && (
            <Banner
              tone="danger"
              message={formatMessage(failure)}
              className="rounded-none border-x-0 border-b-0 py-1.5 pr-2"
              trailing={
                <IconButton variant="outline" icon="ion:bulb-outline" label={t('hint.open')} onPress={openHint} />
              }
            />
          )}
          <LevelToolbar session={session} />
        </View>
      </View>
      <StarterDialog level={level} isOpen={openDialog === 'starter'} onClose={closeDialog} />
      <HintDialog level={level} isOpen={openDialog === 'hint'} onClose={closeDialog} onStartOver={restoreStarter} />
      <StarRulesDialog level={level} isOpen={openDialog === 'starRules'} onClose={closeDialog} />
      {status === 'won' && (
        <LevelCelebration
          level={level}
          nextLevel={nextLevel}
          starCount={starCount}
          message={t(starCount === MAX_STAR_COUNT ? 'won.allStars' : 'won.fewerStars', {
            blockCount,
            limit: level.blockLimits.threeStars,
          })}
          onOpenLevel={onOpenLevel}
          onOpenMap={onOpenMap}
          onClose={() => playbackStore.getState().reset()}
        />
      )}
    </Screen>
  );
}
