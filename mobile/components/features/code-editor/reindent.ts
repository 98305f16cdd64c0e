import { maskText, type TextEdit } from '@blinkbench/engine/code-assist';

import { splitSourceLines } from '../code-view/highlight-source';
import { getOffset, getPosition, INDENT } from './text-edits';

/** A line after which one statement follows without braces. */
const BRACELESS_HEADER_PATTERN = /^(\}\s*)?((else\s+)?(if|for|while)\b.*\)|else|do)$/;
const CONTINUED_LINE_PATTERN = /([=+\-/&|?"]|<<)$/;
const CASE_LABEL_PATTERN = /^(case\b|default\s*:)/;
const ACCESS_LABEL_PATTERN = /^(public|private|protected)\s*:/;

interface OpenBracket {
  character: string;
  /** The indentation level of the statement that opened it. */
  level: number;
  hasCaseLabel?: boolean;
  /** The number of braceless headers above the latest `if` inside it, with which an `else` aligns. */
  ifHeaderCount?: number;
}

/** Returns the level of a line that starts with `code` inside `bracket`, after `headerCount` braceless headers. */
function findLevel(code: string, bracket: OpenBracket, headerCount: number): number {
  if (/^[)\]}]/.test(code) || ACCESS_LABEL_PATTERN.test(code)) return Math.max(0, bracket.level);
  if (CASE_LABEL_PATTERN.test(code)) return bracket.level + 1;
  return (
    bracket.level + (bracket.hasCaseLabel ? 2 : 1) + (code.startsWith('{') ? Math.max(0, headerCount - 1) : headerCount)
  );
}

/** Changes only the indentation, and not that inside a block comment or after a backslash. */
function reindentLines(text: string): string[] {
  const maskedLines = maskText(text).split('\n');
  const brackets: OpenBracket[] = [{ character: '{', level: -1 }];
  let headerCount = 0;
  let isContinued = false;
  return splitSourceLines(text).map(({ text: line, startsInComment }, index, lines) => {
    const code = maskedLines[index].trim();
    if (lines[index - 1]?.text.endsWith('\\')) return line;
    if (code.startsWith('#')) return line.trimStart();
    const innermost = brackets[brackets.length - 1];
    if (/^if\b/.test(code)) innermost.ifHeaderCount = headerCount;
    if (/^else\b/.test(code)) headerCount = innermost.ifHeaderCount ?? 0;
    const lineLevel = findLevel(code, innermost, headerCount + Number(isContinued && innermost.character === '{'));
    if (CASE_LABEL_PATTERN.test(code)) innermost.hasCaseLabel = true;
    let level = lineLevel;
    for (const character of code) {
      if ('([{'.includes(character)) brackets.push({ character, level });
      else if (')]}'.includes(character) && brackets.length > 1) level = brackets.pop()?.level ?? level;
    }
    const isHeader = BRACELESS_HEADER_PATTERN.test(code) && brackets[brackets.length - 1].character === '{';
    if (code !== '') {
      isContinued = CONTINUED_LINE_PATTERN.test(code);
      if (!isContinued) headerCount = isHeader ? headerCount + 1 : 0;
    }
    return startsInComment || line === '' ? line : INDENT.repeat(lineLevel) + line.trimStart();
  });
}

/** Indents each line by its nesting. The caret at `offset` stays before the same code. */
export function reindentText(text: string, offset: number): TextEdit {
  const { lineIndex, columnIndex } = getPosition(text, offset);
  const lines = reindentLines(text);
  const growth = lines[lineIndex].length - text.split('\n')[lineIndex].length;
  const nextText = lines.join('\n');
  return {
    text: nextText,
    caretOffset: getOffset(nextText, { lineIndex, columnIndex: Math.max(0, columnIndex + growth) }),
  };
}
