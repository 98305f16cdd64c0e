import { copyComponents, pasteComponents, type Schematic } from '@blinkbench/engine/circuit';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { selectParts } from '../selection';
import type { Editor } from '../useEditor';

export interface Clipboard {
  /** How many parts a paste would add. */
  partCount: number;
  copyParts: (componentIds: readonly string[]) => void;
  pasteParts: (isTapToggling: boolean) => void;
}

function createClipboardStore(): StoreApi<Schematic> {
  return createStore<Schematic>(() => ({ components: [], wires: [] }));
}

const sharedStore = createClipboardStore();

/** A shared clipboard carries parts from one circuit to another. A task has its own, so nothing is pasted into it. */
export function useClipboard({ schematic, applyEdit, setSelection }: Editor, isShared: boolean): Clipboard {
  const { t } = useTranslation('circuitEditor');
  const [ownStore] = useState(createClipboardStore);
  const store = isShared ? sharedStore : ownStore;
  const fragment = useStore(store);
  return {
    partCount: fragment.components.length,
    copyParts(componentIds) {
      const copied = copyComponents(schematic, componentIds);
      store.setState(copied, true);
      AccessibilityInfo.announceForAccessibility(t('group.copied', { count: copied.components.length }));
    },
    pasteParts(isTapToggling) {
      const result = pasteComponents(schematic, fragment);
      applyEdit(result);
      if (result.ok) setSelection(selectParts(result.componentIds, isTapToggling));
    },
  };
}
