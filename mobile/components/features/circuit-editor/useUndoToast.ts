import type { Schematic } from '@blinkbench/engine/circuit';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { hideToast, showToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

interface Announcement {
  message: string;
  /** The schematic after the edit. */
  schematic: Schematic;
}

/** Returns a function that announces an edit. Its toast stays only while Undo would reverse that very edit. */
export function useUndoToast(
  schematic: Schematic,
  isEnabled: boolean,
  onUndo: () => void,
): (announcement: Announcement) => void {
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState<Announcement | null>(null);
  const onUndoRef = useRef(onUndo);
  useLayoutEffect(() => {
    onUndoRef.current = onUndo;
  });
  const isLatestEdit =
    announcement?.schematic.components === schematic.components && announcement.schematic.wires === schematic.wires;

  useEffect(() => {
    if (!announcement || !isLatestEdit || !isEnabled) return;
    const toast = {
      message: announcement.message,
      action: { label: t('actions.undo'), onPress: () => onUndoRef.current() },
    };
    showToast(toast);
    return () => {
      if (useToastStore.getState().toast === toast) hideToast();
      setAnnouncement((current) => (current === announcement ? null : current));
    };
  }, [announcement, isLatestEdit, isEnabled, t]);

  return setAnnouncement;
}
