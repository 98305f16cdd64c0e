import type { ContentLocale, DailyFixTemplate } from '@blinkbench/contracts/content';

declare const templatesByLocale: Record<ContentLocale, DailyFixTemplate[]>;
export default templatesByLocale;
