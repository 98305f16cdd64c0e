import { endsInCommentOrLiteral, maskText, type TextEdit } from '@blinkbench/engine/code-assist';

import { getIndent, INDENT, type TextSelection } from './text-edits';

/** What smart punctuation types, on keyboards that ignore the request to turn it off. */
const ASCII_BY_TYPOGRAPHIC_CHARACTER: Partial<Record<string, string>> = {
  '“': '"',
  '”': '"',
  '‘': "'",
  '’': "'",
  '\u00a0': ' ',
};

const PAIRS = ['()', '[]', '{}', '""', "''"];
/** What pairing or a suggestion leaves between the caret and the end of the line. */
const CLOSING_TAIL_PATTERN = /^(["']?[)\]]*\}?;|["']?[)\]]+( \{|:)?|:|; \w+\+\+\) \{) *$/;

/** The text on both sides of the selection. */
interface Surroundings {
  prefix: string;
  suffix: string;
  linePrefix: string;
  lineSuffix: string;
}

function joinAtCaret(prefix: string, suffix: string): TextEdit {
  return { text: prefix + suffix, caretOffset: prefix.length };
}

/** Negative when there are more closing brackets of `pair` than opening ones. */
function countUnclosed(text: string, [opening, closing]: string): number {
  const code = maskText(text);
  return code.split(opening).length - code.split(closing).length;
}

/** Returns the indentation of the line with the last unclosed brace of `text`. */
function getOpenBlockIndent(text: string): string {
  const code = maskText(text);
  let depth = 0;
  for (let offset = code.length - 1; offset >= 0; offset--) {
    if (code[offset] === '}') depth++;
    if (code[offset] === '{' && depth-- === 0) return getIndent(text.slice(text.lastIndexOf('\n', offset) + 1));
  }
  return '';
}

/** Before the closing brackets of a finished value, the break goes after them. */
function breakLine({ prefix, suffix, linePrefix, lineSuffix }: Surroundings): TextEdit {
  const endsValue = /[\w)\]"']$/.test(linePrefix) || /^["']/.test(lineSuffix);
  const tail = endsValue && CLOSING_TAIL_PATTERN.test(lineSuffix) ? lineSuffix : '';
  const rest = suffix.slice(tail.length);
  const lineBreak = `\n${getIndent(linePrefix)}`;
  const opensBlock = /(\{|^\s*(case\b.*|default):)\s*$/.test(maskText(linePrefix + tail));
  return joinAtCaret(
    prefix + tail + lineBreak + (opensBlock ? INDENT : ''),
    opensBlock && rest.startsWith('}') ? lineBreak + rest : rest,
  );
}

/** Moves past the block's closing brace if it has one, and else aligns the new one with the block. */
function closeBlock({ prefix, suffix, linePrefix }: Surroundings): TextEdit {
  const isLineBlank = linePrefix.trim() === '';
  const precedingLines = prefix.slice(0, prefix.length - linePrefix.length);
  const existing = countUnclosed(prefix + suffix, '{}') <= 0 ? (/^\s*\}/.exec(suffix)?.[0] ?? '') : '';
  const closedPrefix = isLineBlank ? `${precedingLines}${getOpenBlockIndent(prefix)}}` : prefix + (existing || '}');
  return joinAtCaret(closedPrefix, suffix.slice(existing.length));
}

/** Returns how many characters after the caret the typed `character` overtypes, or 0. */
function countOvertyped({ linePrefix, lineSuffix }: Surroundings, character: string): number {
  if (character === ';') {
    const pattern = /\bfor\b/.test(linePrefix) ? /^;/ : /^[)\]]*;/;
    return pattern.exec(lineSuffix)?.[0].length ?? 0;
  }
  const pair = ['()', '[]'].find((brackets) => brackets[1] === character);
  return pair && lineSuffix.startsWith(character) && countUnclosed(linePrefix + lineSuffix, pair) <= 0 ? 1 : 0;
}

/** Returns the closing delimiter of a typed bracket or quote, unless it would precede text or already exists. */
function findClosingDelimiter({ prefix, suffix, linePrefix, lineSuffix }: Surroundings, character: string): string {
  const pair = PAIRS.find(([opening]) => opening === character);
  if (!pair || !/^\s*($|[)\]};,]|\/\/)/.test(lineSuffix)) return '';
  if (pair[0] === pair[1]) return /\w$/.test(linePrefix) ? '' : character;
  return countUnclosed(pair === '{}' ? prefix + suffix : linePrefix + lineSuffix, pair) < 0 ? '' : pair[1];
}

/** Replaces `selection` with `typedText`. It indents new lines, pairs brackets and quotes, and types over closing ones. */
export function insertText(text: string, selection: TextSelection, typedText: string): TextEdit {
  const prefix = text.slice(0, selection.start);
  const suffix = text.slice(selection.end);
  const linePrefix = prefix.slice(prefix.lastIndexOf('\n') + 1);
  const [lineSuffix] = suffix.split('\n', 1);
  const surroundings = { prefix, suffix, linePrefix, lineSuffix };
  const insertion = ASCII_BY_TYPOGRAPHIC_CHARACTER[typedText] ?? typedText;

  if (insertion === '\n') return breakLine(surroundings);
  if (endsInCommentOrLiteral(prefix)) {
    const isClosingQuote =
      /^["']/.test(suffix) && suffix.startsWith(insertion) && !endsInCommentOrLiteral(prefix + insertion);
    return joinAtCaret(prefix + insertion, suffix.slice(isClosingQuote ? 1 : 0));
  }
  if (insertion === '}') return closeBlock(surroundings);
  if (insertion === ';' && /^[)\]]+$/.test(lineSuffix) && !/\bfor\b/.test(linePrefix)) {
    return joinAtCaret(`${prefix}${lineSuffix};`, suffix.slice(lineSuffix.length));
  }
  const overtypedCount = countOvertyped(surroundings, insertion);
  if (overtypedCount > 0) return joinAtCaret(prefix + suffix.slice(0, overtypedCount), suffix.slice(overtypedCount));
  return joinAtCaret(prefix + insertion, findClosingDelimiter(surroundings, insertion) + suffix);
}

/** If `inputText` is `text` after a backspace inside an empty pair, returns the edit that removes both halves. */
export function deleteEmptyPair(text: string, { start, end }: TextSelection, inputText: string): TextEdit | undefined {
  const prefix = text.slice(0, start - 1);
  if (start !== end || !PAIRS.includes(text.slice(start - 1, end + 1)) || inputText !== prefix + text.slice(end)) {
    return undefined;
  }
  return endsInCommentOrLiteral(prefix) ? undefined : joinAtCaret(prefix, text.slice(end + 1));
}
