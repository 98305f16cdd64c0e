import type { ContentLocale } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';

declare const examplesByLocale: Record<ContentLocale, { name: string; partTypes: string[]; circuit: CircuitContent }[]>;
export default examplesByLocale;
