import { browserWindow, TEXT_FIELD_SELECTOR } from './browser';

/**
 * Clears a caret outside text fields when a gesture starts. Once the text that held it is removed or hidden, Chromium
 * searches the document for its position on every frame.
 */
export function clearStaleCaretOnPointerDown(): void {
  browserWindow?.addEventListener(
    'pointerdown',
    ({ shiftKey }) => {
      if (shiftKey || browserWindow?.document.activeElement?.matches(TEXT_FIELD_SELECTOR)) return;
      const selection = browserWindow?.getSelection();
      if (selection?.isCollapsed) selection.removeAllRanges();
    },
    { capture: true },
  );
}
