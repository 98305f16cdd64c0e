import type { GameLevel } from '@blinkbench/contracts/content';
import { createStartFrame } from '@blinkbench/engine/robot';
import { Gradient, LiveAnnouncement, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { WORLD_COLORS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeFrame } from '../board/board-description';
import { getGridSize } from '../board/board-layout';
import { GameBoard } from '../board/GameBoard';
import { OutcomeBadge } from '../board/OutcomeBadge';
import { getAnimationDurationMs, getFailure, type Playback } from './playback';
import { usePlaybackSpeed, type PlaybackStore } from './playback.store';

const PANEL_PADDING = 8;
const TAB_COLUMN_WIDTH = 48;
const MAX_CELL_SIZE = 150;

function BoardTab({
  index,
  playback,
  onPress,
}: {
  index: number;
  playback: Playback;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('games');
  const isSelected = index === playback.boardIndex;
  const isWon = playback.wonBoardIndexes.includes(index);
  const isFailed = isSelected && playback.status === 'failed';
  const unfinishedKey = isFailed ? 'board.tabFailed' : 'board.tab';
  return (
    <SpringPressable
      role="tab"
      aria-selected={isSelected}
      aria-label={t(isWon ? 'board.tabWon' : unfinishedKey, { number: index + 1 })}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-panel',
        isSelected ? 'bg-white' : 'bg-black/30',
      )}
      onPress={onPress}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.2} className={isSelected ? 'text-black' : 'text-white'}>
        {index + 1}
      </Text>
      {(isWon || isFailed) && (
        <OutcomeBadge outcome={isWon ? 'positive' : 'error'} className="absolute -right-1 -top-1" />
      )}
    </SpringPressable>
  );
}

interface BoardPanelProps {
  level: GameLevel;
  playbackStore: PlaybackStore;
  maxWidth: number;
  maxHeight: number;
  className?: string;
}

/** The displayed board, with a tab for each of the level's boards. It alone renders again on every step. */
export function BoardPanel({ level, playbackStore, maxWidth, maxHeight, className }: BoardPanelProps): ReactElement {
  const { t } = useTranslation('games');
  const { formatMessage } = useFormatters();
  const { playback, reset } = useStore(playbackStore);
  const speed = usePlaybackSpeed();
  const { boardIndex, frameIndex, runs } = playback;
  const boards = level.tests;
  const board = boards[boardIndex];
  const colors = WORLD_COLORS[level.world];
  const gridSize = getGridSize(boards);
  const frames = runs[boardIndex]?.frames.slice(0, frameIndex + 1) ?? [createStartFrame(board)];
  const hasTabs = boards.length > 1;
  const gridWidth = maxWidth - 2 * PANEL_PADDING - (hasTabs ? TAB_COLUMN_WIDTH : 0);
  const cellSize = Math.floor(
    Math.min(MAX_CELL_SIZE, gridWidth / gridSize.columnCount, (maxHeight - 2 * PANEL_PADDING) / gridSize.rowCount),
  );
  const failure = getFailure(playback);
  const stepText = playback.status === 'paused' ? describeFrame(frames[frameIndex], t) : '';

  return (
    <View
      className={mergeClasses('flex-row items-center justify-center overflow-hidden rounded-input', className)}
      style={{ padding: PANEL_PADDING }}
    >
      <Gradient colors={colors.ground} style={StyleSheet.absoluteFill} />
      <GameBoard
        key={boardIndex}
        board={board}
        frames={frames}
        frameDurationMs={getAnimationDurationMs(playback) / speed}
        gridSize={gridSize}
        cellSize={cellSize}
        colors={colors}
      />
      {hasTabs && (
        <View
          role="tablist"
          aria-label={t('board.tabs')}
          className="items-end gap-1.5"
          style={{ width: TAB_COLUMN_WIDTH }}
        >
          {boards.map((_, index) => (
            <BoardTab key={index} index={index} playback={playback} onPress={() => reset(index)} />
          ))}
        </View>
      )}
      <LiveAnnouncement message={failure ? formatMessage(failure) : stepText} />
    </View>
  );
}
