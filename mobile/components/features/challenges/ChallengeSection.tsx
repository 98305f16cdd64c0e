import { clampNumber } from '@blinkbench/engine/utilities';
import { SectionHeader, SeeAllButton } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countPassedChallenges, findNextChallenge } from './challenge-scores';
import { ChallengeGroup } from './ChallengeGroup';
import { useBestScores, useCircuitChallenges } from './useChallengeCatalog';

const ROW_COUNT = 3;

interface ChallengeSectionProps {
  onOpenChallenge: (challengeId: string) => void;
  onOpenList: () => void;
}

/** The next challenge to pass, between its neighbours in the list. */
export function ChallengeSection({ onOpenChallenge, onOpenList }: ChallengeSectionProps): ReactElement {
  const { t } = useTranslation('challenges');
  const challenges = useCircuitChallenges('practice');
  const bestScores = useBestScores();
  const nextId = useClockValue((nowMs) => findNextChallenge(challenges, bestScores, nowMs)?.id ?? '');
  const nextIndex = challenges.findIndex(({ id }) => id === nextId);
  const startIndex = clampNumber(nextIndex - 1, 0, challenges.length - ROW_COUNT);

  return (
    <View role="region" aria-label={t('title')} className="gap-2.5">
      <SectionHeader
        title={t('title')}
        subtitle={t('passedCount', {
          passedCount: countPassedChallenges(challenges, bestScores),
          totalCount: challenges.length,
        })}
        trailing={<SeeAllButton sectionTitle={t('title')} onPress={onOpenList} />}
      />
      <ChallengeGroup
        challenges={challenges.slice(startIndex, startIndex + ROW_COUNT)}
        bestScores={bestScores}
        onOpen={onOpenChallenge}
      />
    </View>
  );
}
