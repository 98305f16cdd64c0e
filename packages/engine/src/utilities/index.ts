/** Limits `value` to the range from `min` to `max`. Returns `min` if `max` is below it. */
export function clampNumber(value: number, min: number, max: number): number {
  const cappedValue = value > max ? max : value;
  return cappedValue < min ? min : cappedValue;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const C_ESCAPES: Record<string, string> = { '\\': '\\\\', '"': '\\"', '\n': '\\n', '\t': '\\t' };

/** Returns the C string literal that holds `text`. */
export function quoteCString(text: string): string {
  const characters = text.split('').map((character, index) => {
    // Two question marks would start a trigraph.
    if (character === '?' && text[index - 1] === '?') return '\\?';
    const isControl = character < ' ' || character === '\x7f';
    return (
      C_ESCAPES[character] ?? (isControl ? `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}` : character)
    );
  });
  return `"${characters.join('')}"`;
}
