import { circuitChallengeSchema } from '@blinkbench/contracts/content';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Chip, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { countPassedChallenges } from './challenge-scores';
import { ChallengeGroup } from './ChallengeGroup';
import { UpdatePrompt } from './UpdatePrompt';
import { useBestScores, useCircuitChallenges } from './useChallengeCatalog';

const DIFFICULTIES = circuitChallengeSchema.shape.difficulty.options;
const TASK_FILTERS = ['all', ...circuitChallengeSchema.shape.task.options] as const;

interface ChallengeListScreenProps {
  onOpenChallenge: (challengeId: string) => void;
  onBack: () => void;
}

export function ChallengeListScreen({ onOpenChallenge, onBack }: ChallengeListScreenProps): ReactElement {
  const { t } = useTranslation('challenges');
  const challenges = useCircuitChallenges('practice');
  const bestScores = useBestScores();
  const isWide = useIsWideLayout();
  const refreshControl = useSyncRefreshControl();
  const [taskFilter, setTaskFilter] = useState<(typeof TASK_FILTERS)[number]>('all');
  const shownChallenges = challenges.filter(({ task }) => taskFilter === 'all' || task === taskFilter);
  const counts = { passedCount: countPassedChallenges(challenges, bestScores), totalCount: challenges.length };

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      contentClassName="max-w-[1200px]"
      header={<ScreenHeader title={t('title')} subtitle={t('passedCount', counts)} onBack={onBack} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5 grow-0"
        contentContainerClassName="gap-1.5 px-5"
      >
        {TASK_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`tasks.${filter}`)}
            isSelected={filter === taskFilter}
            onPress={() => setTaskFilter(filter)}
          />
        ))}
      </ScrollView>
      <UpdatePrompt />
      <View className={isWide ? 'flex-row gap-4' : 'gap-5'}>
        {DIFFICULTIES.map((difficulty) => {
          const group = shownChallenges.filter((challenge) => challenge.difficulty === difficulty);
          if (group.length === 0) return null;
          return (
            <View key={difficulty} className={isWide ? 'flex-1 gap-2.5' : 'gap-2.5'}>
              <SectionLabel hasMarker title={t(`difficulties.${difficulty}`)} />
              <ChallengeGroup challenges={group} bestScores={bestScores} onOpen={onOpenChallenge} />
            </View>
          );
        })}
      </View>
    </ScrollScreen>
  );
}
