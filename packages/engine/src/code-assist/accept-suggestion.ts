import type { Suggestion } from './candidates';
import { addInclude } from './source-fixes';
import { CARET_MARKER } from './vocabulary';

export interface TextEdit {
  text: string;
  caretOffset: number;
}

/** What a suggestion replaces before the caret, if that is not a word. */
const REPLACED_PATTERNS: Partial<Record<Suggestion['kind'], RegExp>> = { operator: / *$/, header: /[\w./]*$/ };

/** Returns `text` with `suggestion` in place of the word at the caret's `offset`. */
export function acceptSuggestion(
  text: string,
  offset: number,
  { kind, insertion, header, endsCall }: Suggestion,
): TextEdit {
  const lineStart = text.slice(0, offset).lastIndexOf('\n') + 1;
  const linePrefix = text.slice(lineStart, offset).replace(REPLACED_PATTERNS[kind] ?? /#?\w*$/, '');
  const indent = /^ */.exec(linePrefix)?.[0] ?? '';
  const [head, tail = ''] = insertion.replaceAll('\n', `\n${indent}`).split(CARET_MARKER);
  const suffix = text.slice(offset).replace(kind === 'header' ? /^[\w./]*>?/ : /^\w*/, '');
  const prefix = text.slice(0, lineStart) + linePrefix + (linePrefix.endsWith('}') ? ' ' : '') + head;
  const fullPrefix = header ? addInclude(prefix, header) : prefix;
  return { text: fullPrefix + tail + suffix, caretOffset: fullPrefix.length + (endsCall ? 1 : 0) };
}
