import type { CircuitContent } from '@blinkbench/contracts/records';
import PART_EXAMPLES from '@blinkbench/mobile/src/services/content/bundle/part-examples.json';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';

/** Returns, in the user's language, the example that has this name, or that the About page of this part type opens. */
export function findPartExample(nameOrType = ''): CircuitContent | undefined {
  return PART_EXAMPLES[useSettingsStore.getState().language].find(({ name, partTypes }) =>
    [name, ...partTypes].includes(nameOrType),
  )?.circuit;
}
