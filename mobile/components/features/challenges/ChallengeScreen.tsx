import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { findNextChallenge } from './challenge-scores';
import { ChallengePlayer } from './player/ChallengePlayer';
import { UnavailableChallenge } from './UnavailableChallenge';
import { useBestScores, useCircuitChallenges } from './useChallengeCatalog';

interface ChallengeScreenProps {
  challengeId: string;
  onOpenChallenge: (challengeId: string) => void;
  onBack: () => void;
}

export function ChallengeScreen({ challengeId, onOpenChallenge, onBack }: ChallengeScreenProps): ReactElement {
  const { t } = useTranslation('challenges');
  const challenges = useCircuitChallenges('practice');
  const bestScores = useBestScores();
  const nextId = useClockValue((nowMs) => findNextChallenge(challenges, bestScores, nowMs, challengeId)?.id ?? '');
  const challenge = challenges.find(({ id }) => id === challengeId);
  if (!challenge) return <UnavailableChallenge onBack={onBack} />;

  const nextAction = nextId
    ? { label: t('actions.next'), onPress: () => onOpenChallenge(nextId) }
    : { label: t('common:actions.done'), onPress: onBack };
  return <ChallengePlayer key={challengeId} challenge={challenge} nextAction={nextAction} onBack={onBack} />;
}
