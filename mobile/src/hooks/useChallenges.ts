import { challengeSchema, type Challenge } from '@blinkbench/contracts/content';
import BUNDLED_CHALLENGES from '@blinkbench/mobile/src/services/content/bundle/challenges.json';
import type { Catalog } from '@blinkbench/mobile/src/services/content/catalog-merge';
import { useCatalog } from './useCatalog';

/** Has a module of its own, which keeps the challenges out of the first screen's download. */
export function useChallenges(): Catalog<Challenge> {
  return useCatalog('challenges', challengeSchema, BUNDLED_CHALLENGES);
}
