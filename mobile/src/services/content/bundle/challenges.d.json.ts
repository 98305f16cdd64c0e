import type { Challenge, ContentLocale } from '@blinkbench/contracts/content';

declare const challengesByLocale: Record<ContentLocale, Challenge[]>;
export default challengesByLocale;
