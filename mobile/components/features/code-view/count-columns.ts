/** Tabs, control characters and the glyphs of a fallback font. */
const UNKNOWN_WIDTH_PATTERN = /[^\u0020-\u007e\u00a0-\u017f]/;

/** Returns the width of `text` in characters of the monospace font, or Infinity if it must be measured. */
export function countColumns(text: string): number {
  return UNKNOWN_WIDTH_PATTERN.test(text) ? Infinity : text.length;
}
