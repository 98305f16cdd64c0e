import { findComponent, GRID_SIZE, moveComponent, rotateComponent, type Point } from '@blinkbench/engine/circuit';
import { isFocusInGroup } from '@blinkbench/mobile/components/features/circuit-canvas';

import type { Selection } from './selection';
import type { Editor } from './useEditor';

const ARROW_OFFSETS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -GRID_SIZE, y: 0 },
  ArrowRight: { x: GRID_SIZE, y: 0 },
  ArrowUp: { x: 0, y: -GRID_SIZE },
  ArrowDown: { x: 0, y: GRID_SIZE },
};

/** Applies the shortcut for `key` to the selection. Returns false if there is none. */
export function applyShortcut(editor: Editor, selection: Selection | null, key: string): boolean {
  if (!selection) return false;
  const { schematic } = editor;
  const component = selection.kind === 'component' && findComponent(schematic, selection.componentId);
  const offset = ARROW_OFFSETS[key];
  if (key === 'Delete' || key === 'Backspace') {
    editor.deleteTarget(selection);
  } else if (component && key.toLowerCase() === 'r') {
    editor.applyEdit(rotateComponent(schematic, component.id));
  } else if (component && offset && !isFocusInGroup()) {
    editor.applyEdit(moveComponent(schematic, component.id, { x: component.x + offset.x, y: component.y + offset.y }));
  } else {
    return false;
  }
  return true;
}
