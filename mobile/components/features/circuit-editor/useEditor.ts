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

import { isSelectionValid, type Selection } from './selection';
import { useUndoToast } from './useUndoToast';

export interface EditorOptions {
  schematic: Schematic;
  /** Called once for each finished edit. A drag is one edit. */
  onChange: (schematic: Schematic) => void;
  /** Reverses the latest edit. */
  onUndo: () => void;
  isReadOnly?: boolean;
}

/** The schematic and the actions on it. Its identity changes only with the schematic. */
export interface Editor {
  schematic: Schematic;
  layout: SchematicLayout;
  setSelection: (selection: Selection | null) => void;
  /** Commits an edit, or shows why it was refused. Returns the id of what the edit created, if anything. */
  applyEdit: (result: EditResult) => string | undefined;
  connectPins: (fromPin: PinId, toPin: PinId) => void;
  /** Deletes a part or a wire. */
  deleteTarget: (target: CanvasTarget) => void;
}

export function useEditor({ onChange, onUndo, isReadOnly = false, ...options }: EditorOptions): {
  editor: Editor;
  selection: Selection | null;
} {
  const { t } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const formatPartName = usePartName();
  const layout = useSchematicLayout(options.schematic);
  const { schematic } = layout;
  const announceDeletion = useUndoToast(schematic, !isReadOnly, onUndo);
  const [storedSelection, setSelection] = useState<Selection | null>(null);
  const selection =
    storedSelection && !isReadOnly && isSelectionValid(storedSelection, schematic) ? storedSelection : null;
  if (selection !== storedSelection) setSelection(null);

  const applyEdit = useLatestCallback((result: EditResult): string | undefined => {
    if (!result.ok) {
      showToast({ message: formatMessage(result.refusal), tone: 'warning' });
      return undefined;
    }
    onChange(result.schematic);
    return result.createdId;
  });

  const connectPins = useLatestCallback((fromPin: PinId, toPin: PinId): void => {
    const wireId = applyEdit(addWire(schematic, fromPin, toPin));
    setSelection(wireId ? { kind: 'wire', wireId, end: 'toPin', isNew: true } : null);
  });

  function applyDeletion(result: EditResult, message: string): void {
    applyEdit(result);
    if (result.ok) announceDeletion({ message, schematic: result.schematic });
  }

  const deleteTarget = useLatestCallback((target: CanvasTarget): void => {
    if (target.kind === 'wire') applyDeletion(removeWire(schematic, target.wireId), t('wireDeleted'));
    const component = target.kind === 'component' && findComponent(schematic, target.componentId);
    if (component) {
      applyDeletion(removeComponent(schematic, component.id), t('partDeleted', { name: formatPartName(component) }));
    }
  });

  const editor = { schematic, layout, setSelection, applyEdit, connectPins, deleteTarget };
  return { editor, selection };
}
