import { findComponent, GRID_SIZE, moveComponent, rotateComponent, type Point } from '@blinkbench/engine/circuit';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

import type { Editor } from './useEditor';

const ARROW_OFFSETS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -GRID_SIZE, y: 0 },
  ArrowRight: { x: GRID_SIZE, y: 0 },
  ArrowUp: { x: 0, y: -GRID_SIZE },
  ArrowDown: { x: 0, y: GRID_SIZE },
};

/** Applies the shortcut for `key` to the selection. Returns false if there is none. */
function applyShortcut({ schematic, selection, ...editor }: Editor, key: string): boolean {
  if (!selection) return false;
  const component = selection.kind === 'component' && findComponent(schematic, selection.componentId);
  const offset = ARROW_OFFSETS[key];
  if (key === 'Delete' || key === 'Backspace') {
    editor.deleteTarget(selection);
  } else if (component && key.toLowerCase() === 'r') {
    editor.applyEdit(rotateComponent(schematic, component.id));
  } else if (component && offset) {
    editor.applyEdit(moveComponent(schematic, component.id, { x: component.x + offset.x, y: component.y + offset.y }));
  } else {
    return false;
  }
  return true;
}

/** On web: Delete, R, the arrow keys and Escape, unless the user has since turned to a control outside `viewRef`. */
export function useEditorShortcuts(viewRef: RefObject<View | null>, editor: Editor, onEscape: () => void): void {
  const isActiveRef = useRef(true);

  useEffect(() => {
    const element: unknown = viewRef.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };

    const trackActivity = ({ target }: Event): void => {
      if (target instanceof Element && !target.closest('[aria-modal]')) isActiveRef.current = element.contains(target);
    };
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isInField = event.target instanceof Element && event.target.closest('input, textarea, [aria-modal]');
      if (isInField || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key === 'Escape') onEscape();
      else if (isActiveRef.current && applyShortcut(editor, event.key)) event.preventDefault();
    };

    document.addEventListener('pointerdown', trackActivity, options);
    document.addEventListener('focusin', trackActivity, options);
    document.addEventListener('keydown', handleKeyDown, options);
    return () => abortController.abort();
  }, [viewRef, editor, onEscape]);
}
