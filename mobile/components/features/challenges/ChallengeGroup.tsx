import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { ListGroup } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';

import type { BestScores } from './challenge-scores';
import { ChallengeRow } from './ChallengeRow';

interface ChallengeGroupProps {
  challenges: CircuitChallenge[];
  bestScores?: BestScores;
  /** Without it, the rows are locked. */
  onOpen?: (challengeId: string) => void;
}

export function ChallengeGroup({ challenges, bestScores, onOpen }: ChallengeGroupProps): ReactElement {
  return (
    <ListGroup>
      {challenges.map((challenge) => (
        <ChallengeRow
          key={challenge.id}
          challenge={challenge}
          bestScore={bestScores?.get(challenge.id)}
          onOpen={onOpen}
        />
      ))}
    </ListGroup>
  );
}
