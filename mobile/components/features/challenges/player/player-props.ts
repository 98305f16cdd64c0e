import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { ReactNode } from 'react';

import type { ChallengeWork } from './useChallengeWork';
import type { SubmissionState } from './useSubmission';

export interface ChallengePlayerProps {
  challenge: CircuitChallenge;
  /** The competition attempt that the work and its submissions belong to. Change the player's `key` with it. */
  attempt?: { startedAt: string; hasEnded: boolean; timer: ReactNode };
  /** The main button after a pass. */
  nextAction: { label: string; onPress: () => void };
  onBack: () => void;
}

/** The props that the overview and the editor share. */
export interface PlayerScreenProps extends ChallengePlayerProps {
  work: ChallengeWork;
  submission: SubmissionState;
}
