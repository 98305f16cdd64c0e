import CoverConditions from '@blinkbench/mobile/assets/artwork/cover-conditions.svg';
import CoverLoops from '@blinkbench/mobile/assets/artwork/cover-loops.svg';
import CoverRover from '@blinkbench/mobile/assets/artwork/cover-rover.svg';
import CoverSequencing from '@blinkbench/mobile/assets/artwork/cover-sequencing.svg';
import type { GameWorld } from '@blinkbench/contracts/content';
import { Artwork, Card, Gradient, Icon, ProgressBar, SectionHeader, Text } from '@blinkbench/mobile/components/ui';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { WORLD_COLORS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStarTotal, type WorldProgress } from './game-progress';
import { StarTotalBadge } from './Stars';
import { useWorldProgress } from './useWorldProgress';

const MIN_TWO_COLUMN_WIDTH = 270;

const WORLD_COVERS = { sequencing: CoverSequencing, loops: CoverLoops, conditions: CoverConditions, rover: CoverRover };

function WorldCard({ world, levels, onPress }: WorldProgress & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('games');
  const isWide = useIsWideLayout();
  const phoneBasisClass = useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH) ? 'basis-full' : 'basis-2/5';
  const title = t(`worlds.${world}`);
  const total = getStarTotal(levels);
  return (
    <Card
      aria-label={`${title}, ${t('stars.totalLabel', total)}`}
      className={`grow overflow-hidden rounded-tile p-0 ${isWide ? 'basis-1/5' : phoneBasisClass}`}
      onPress={onPress}
    >
      <Gradient colors={WORLD_COLORS[world].cover}>
        <Artwork isDeferred source={WORLD_COVERS[world]} className={isWide ? 'h-40' : 'h-[88px]'} />
      </Gradient>
      <View className={isWide ? 'gap-1 p-4' : 'gap-0.5 px-3 pb-3.5 pt-2'}>
        <Text variant={isWide ? 'heading' : 'label'}>{title}</Text>
        <View className="flex-row items-center gap-1">
          <Icon name="ion:star" size={14} color="warning" />
          <Text variant="caption" className="shrink">
            {t('stars.total', total)}
          </Text>
        </View>
        <ProgressBar label={title} value={total.starCount / total.maxStarCount} className="mt-1" />
      </View>
    </Card>
  );
}

export function GameWorldsSection({ onOpenWorld }: { onOpenWorld: (world: GameWorld) => void }): ReactElement {
  const { t } = useTranslation('games');
  const worlds = useWorldProgress();
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('title')} subtitle={t('subtitle')} />
      <View className="flex-row flex-wrap gap-2">
        {worlds.map((progress) => (
          <WorldCard key={progress.world} {...progress} onPress={() => onOpenWorld(progress.world)} />
        ))}
      </View>
    </View>
  );
}

export function GameStarTotal(): ReactElement {
  return <StarTotalBadge levels={useWorldProgress().flatMap(({ levels }) => levels)} />;
}
