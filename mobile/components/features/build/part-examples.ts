import type { CircuitContent } from '@blinkbench/contracts/records';
import PART_EXAMPLES from '@blinkbench/mobile/src/services/content/bundle/part-examples.json';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';

/** Returns, in the user's language, the example that the About page of `partType` opens. */
export function findPartExample(partType = ''): CircuitContent | undefined {
  return PART_EXAMPLES[useSettingsStore.getState().language].find(({ partTypes }) => partTypes.includes(partType))
    ?.circuit;
}
