import type { GameLevel } from '@blinkbench/contracts/content';
import { listCells, type Board } from '@blinkbench/engine/robot';
import { ScreenHeader } from '@blinkbench/mobile/components/layout';
import { SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LevelProgress } from '../game-progress';
import { StarRow } from '../Stars';

function describeObjective(boards: Board[], t: TFunction): string {
  const count = Math.max(...boards.map((board) => listCells(board, 'item').length));
  if (count === 0) return t('games:objective.goal');
  const hasGoal = boards.some((board) => listCells(board, 'goal').length > 0);
  return t(hasGoal ? 'games:objective.itemsAndGoal' : 'games:objective.items', { count });
}

interface LevelHeaderProps {
  progress: LevelProgress<GameLevel>;
  onBack: () => void;
  onOpenStarRules: () => void;
}

export function LevelHeader({
  progress: { level, levelNumber },
  onBack,
  onOpenStarRules,
}: LevelHeaderProps): ReactElement {
  const { t } = useTranslation('games');
  const limit = level.blockLimits.threeStars;
  return (
    <ScreenHeader
      className="gap-2 border-b-0"
      onBack={onBack}
      trailing={
        <SpringPressable aria-label={t('stars.targetLabel', { limit })} onPress={() => onOpenStarRules()}>
          <View className="min-h-11 items-center justify-center rounded-panel border border-warning-line bg-warning-tint px-2.5">
            <StarRow size={13} />
            <Text variant="label" className="text-xs text-warning-ink">
              {t('blockEditor:tray.count', { count: limit })}
            </Text>
          </View>
        </SpringPressable>
      }
      title={`${levelNumber}. ${level.title}`}
      subtitle={describeObjective(level.tests, t)}
    />
  );
}
