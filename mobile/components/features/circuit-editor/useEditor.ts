import {
  addWire,
  findComponent,
  removeComponent,
  removeWire,
  type EditResult,
  type PinId,
  type Schematic,
} from '@blinkbench/engine/circuit';
import type { CanvasTarget, SchematicLayout } from '@blinkbench/engine/layout';
import { usePartName, useSchematicLayout } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { isSelectionValid, listSelectedIds, type GroupSelection, type Selection } from './selection';
import { useUndoToast } from './useUndoToast';

export interface EditorOptions {
  schematic: Schematic;
  /** Called once for each finished edit. A drag is one edit. */
  onChange: (schematic: Schematic) => void;
  /** Reverses the latest edit. */
  onUndo: () => void;
  isReadOnly?: boolean;
  /** Whether the editor offers to connect parts and to tidy the circuit. */
  hasWiringHelp?: boolean;
}

/** The schematic and the actions on it. Its identity changes only with the schematic. */
export interface Editor {
  schematic: Schematic;
  layout: SchematicLayout;
  hasWiringHelp: boolean;
  setSelection: (selection: Selection | null) => void;
  /**
   * Commits an edit, or shows why it was refused. `message` is shown in a toast with Undo. Returns the id of what the
   * edit created, if anything.
   */
  applyEdit: (result: EditResult, message?: string) => string | undefined;
  connectPins: (fromPin: PinId, toPin: PinId) => void;
  /** Deletes parts or a wire. */
  deleteTarget: (target: CanvasTarget | GroupSelection) => void;
}

export function useEditor({ onChange, onUndo, isReadOnly = false, hasWiringHelp = false, ...options }: EditorOptions): {
  editor: Editor;
  selection: Selection | null;
} {
  const { t } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const formatPartName = usePartName();
  const layout = useSchematicLayout(options.schematic);
  const { schematic } = layout;
  const announceEdit = useUndoToast(schematic, !isReadOnly, onUndo);
  const [storedSelection, setSelection] = useState<Selection | null>(null);
  const selection =
    storedSelection && !isReadOnly && isSelectionValid(storedSelection, schematic) ? storedSelection : null;
  if (selection !== storedSelection) setSelection(null);

  const applyEdit = useLatestCallback((result: EditResult, message?: string): string | undefined => {
    if (!result.ok) {
      showToast({ message: formatMessage(result.refusal), tone: 'warning' });
      return undefined;
    }
    onChange(result.schematic);
    if (message) announceEdit({ message, schematic: result.schematic });
    return result.createdId;
  });

  const connectPins = useLatestCallback((fromPin: PinId, toPin: PinId): void => {
    const wireId = applyEdit(addWire(schematic, fromPin, toPin));
    setSelection(wireId ? { kind: 'wire', wireId, end: 'toPin', isNew: true } : null);
  });

  const deleteTarget = useLatestCallback((target: CanvasTarget | GroupSelection): void => {
    if (target.kind === 'wire') {
      applyEdit(removeWire(schematic, target.wireId), t('wireDeleted'));
      return;
    }
    const ids = listSelectedIds(target);
    const component = findComponent(schematic, ids[0]);
    if (!component) return;
    const message =
      ids.length > 1
        ? t('group.deleted', { partCount: ids.length })
        : t('partDeleted', { name: formatPartName(component) });
    applyEdit(removeComponent(schematic, ...ids), message);
  });

  const editor = { schematic, layout, hasWiringHelp, setSelection, applyEdit, connectPins, deleteTarget };
  return { editor, selection };
}
