import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { TFunction } from 'i18next';

/** Returns a caption such as "Code it · Medium". */
export function formatChallengeKind({ task, difficulty }: CircuitChallenge, t: TFunction): string {
  return `${t(`challenges:tasks.${task}`)} · ${t(`challenges:difficulties.${difficulty}`)}`;
}
