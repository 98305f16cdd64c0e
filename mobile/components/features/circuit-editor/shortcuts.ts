import { GRID_SIZE, moveComponents, rotateComponent, type Point } from '@blinkbench/engine/circuit';
import { isFocusInGroup } from '@blinkbench/mobile/components/features/circuit-canvas';

import type { Clipboard } from './group/useClipboard';
import { listSelectedIds, selectParts, type Selection } from './selection';
import type { Editor } from './useEditor';

const ARROW_OFFSETS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -GRID_SIZE, y: 0 },
  ArrowRight: { x: GRID_SIZE, y: 0 },
  ArrowUp: { x: 0, y: -GRID_SIZE },
  ArrowDown: { x: 0, y: GRID_SIZE },
};

/** Applies the shortcut for `key`. Returns false if there is none for the selection. */
export function applyShortcut(editor: Editor, selection: Selection | null, clipboard: Clipboard, key: string): boolean {
  const { schematic } = editor;
  const componentIds = listSelectedIds(selection);
  const hasParts = componentIds.length > 0;
  const offset = ARROW_OFFSETS[key];
  if (key === 'Control+a') {
    editor.setSelection(selectParts(schematic.components.map(({ id }) => id)));
  } else if (key === 'Control+v' && clipboard.partCount > 0) {
    clipboard.pasteParts(false);
  } else if (key === 'Control+c' && hasParts) {
    clipboard.copyParts(componentIds);
  } else if (selection && (key === 'Delete' || key === 'Backspace')) {
    editor.deleteTarget(selection);
  } else if (selection?.kind === 'component' && key.toLowerCase() === 'r') {
    editor.applyEdit(rotateComponent(schematic, selection.componentId));
  } else if (hasParts && offset && !isFocusInGroup()) {
    editor.applyEdit(moveComponents(schematic, componentIds, offset));
  } else {
    return false;
  }
  return true;
}
