/** A scrollbar, or the shortcut bar of a hardware keyboard, covers less than this. */
const MIN_KEYBOARD_HEIGHT_PX = 100;

export interface KeyboardPadding {
  paddingTop: number;
  paddingBottom: number;
}

/**
 * Returns the parts of a page that an on-screen keyboard hides, or undefined if none is open. A keyboard shrinks
 * only the visual viewport, which the browser may then scroll down by `offsetTop` to reveal the focused field.
 */
export function getKeyboardPadding(
  pageHeight: number,
  { height, offsetTop, scale }: Pick<VisualViewport, 'height' | 'offsetTop' | 'scale'>,
): KeyboardPadding | undefined {
  const keyboardHeight = Math.round(pageHeight - height * scale);
  if (keyboardHeight < MIN_KEYBOARD_HEIGHT_PX) return undefined;
  const paddingTop = Math.min(Math.round(offsetTop), keyboardHeight);
  return { paddingTop, paddingBottom: keyboardHeight - paddingTop };
}
