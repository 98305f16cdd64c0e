import type { ContentLocale, ContentSet } from '@blinkbench/contracts/content';

declare const catalogByLocale: Record<ContentLocale, Pick<ContentSet, 'courses' | 'challenges'>>;
export default catalogByLocale;
