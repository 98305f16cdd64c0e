import { matchPunctuator } from './scanning';

const DASHES = /[\u2010-\u2015\u2212]/g;
const EM_DASH = '—';
const LOOKAHEAD_LENGTH = 8;

/**
 * Phones turn `--` into an em dash, and blogs turn both `-` and `--` into an en dash: the adjacent characters determine
 * which.
 */
function isDecrementDash(source: string, index: number): boolean {
  const followingText = source.slice(index + 1, index + LOOKAHEAD_LENGTH);
  if (/^\s*[);,\]]|^\s+[<>=!]/.test(followingText)) return true;
  if (source[index] !== EM_DASH || /^[\d.=>]/.test(followingText)) return false;
  return /[\w)\]]/.test(source.charAt(index - 1)) !== /^[\w(*]/.test(followingText);
}

/** Returns the punctuator that a typographic dash or ellipsis represents, and its length in `source`. */
export function matchTypographicPunctuator(
  source: string,
  index: number,
): { text: string; length: number } | undefined {
  if (source[index] === '…') return { text: '...', length: 1 };
  const text = matchPunctuator(source.slice(index, index + 2).replace(DASHES, '-'), 0);
  if (text === undefined) return undefined;
  return { text: text === '-' && isDecrementDash(source, index) ? '--' : text, length: text.length };
}
