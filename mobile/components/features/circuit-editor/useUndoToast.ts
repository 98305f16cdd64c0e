import type { Schematic } from '@blinkbench/engine/circuit';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { hideToast, showToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

interface Deletion {
  message: string;
  /** The schematic after the deletion. */
  schematic: Schematic;
}

/** Returns a function that announces a deletion. Its toast stays only while Undo would reverse that very edit. */
export function useUndoToast(
  schematic: Schematic,
  isEnabled: boolean,
  onUndo: () => void,
): (deletion: Deletion) => void {
  const { t } = useTranslation();
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const onUndoRef = useRef(onUndo);
  useLayoutEffect(() => {
    onUndoRef.current = onUndo;
  });
  const isLatestEdit =
    deletion?.schematic.components === schematic.components && deletion.schematic.wires === schematic.wires;

  useEffect(() => {
    if (!deletion || !isLatestEdit || !isEnabled) return;
    const toast = {
      message: deletion.message,
      action: { label: t('actions.undo'), onPress: () => onUndoRef.current() },
    };
    showToast(toast);
    return () => {
      if (useToastStore.getState().toast === toast) hideToast();
      setDeletion((current) => (current === deletion ? null : current));
    };
  }, [deletion, isLatestEdit, isEnabled, t]);

  return setDeletion;
}
