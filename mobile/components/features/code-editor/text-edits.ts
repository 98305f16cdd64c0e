import { tokenizeForHighlighting } from '@blinkbench/engine/c/highlighting';

export const INDENT = '  ';

export interface TextSelection {
  start: number;
  end: number;
}

/** Both indexes start at 0. */
export interface TextPosition {
  lineIndex: number;
  columnIndex: number;
}

function expandTabs(line: string): string {
  if (!line.includes('\t')) return line;
  return tokenizeForHighlighting(line, false)
    .spans.map(({ kind, text }) => text.replaceAll('\t', kind === 'string' ? '\\t' : INDENT))
    .join('');
}

/** Returns equivalent C with no tab or carriage return, whose widths differ between platforms. */
export function normalizeWhitespace(source: string): string {
  if (!/[\t\r]/.test(source)) return source;
  return source
    .split(/\r\n?|\n/)
    .map(expandTabs)
    .join('\n');
}

/** Returns the single character that replaced `selection`, or undefined for any other change, such as a paste. */
export function findTypedCharacter(previousText: string, selection: TextSelection, text: string): string | undefined {
  const character = text.charAt(selection.start);
  const isTyped = text === previousText.slice(0, selection.start) + character + previousText.slice(selection.end);
  return character !== '' && isTyped ? character : undefined;
}

/** Returns the shortest range of `previousText`, and the insertion in its place, that give `text`. */
export function findReplacement(previousText: string, text: string): TextSelection & { insertion: string } {
  const growth = text.length - previousText.length;
  let start = 0;
  let end = previousText.length;
  while (start < end && previousText[start] === text[start]) start++;
  while (Math.min(end, end + growth) > start && previousText[end - 1] === text[end + growth - 1]) end--;
  return { start, end, insertion: text.slice(start, end + growth) };
}

/** Returns where `offset` of `previousText` is in `text`. */
export function mapOffset(previousText: string, text: string, offset: number): number {
  const { start, end } = findReplacement(previousText, text);
  return offset <= start ? offset : Math.max(offset, end) + text.length - previousText.length;
}

/** Returns the offsets at which `query` appears in `text`, in any case. */
export function listMatchOffsets(text: string, query: string): number[] {
  if (query === '') return [];
  const pattern = new RegExp(query.replace(/[^\w\s]/g, '\\$&'), 'gi');
  return Array.from(text.matchAll(pattern), ({ index }) => index);
}

export function getIndent(line: string): string {
  return line.slice(0, line.length - line.trimStart().length);
}

export function getPosition(text: string, offset: number): TextPosition {
  let lineIndex = 0;
  let lineStart = 0;
  for (let index = text.indexOf('\n'); index >= 0 && index < offset; index = text.indexOf('\n', index + 1)) {
    lineIndex++;
    lineStart = index + 1;
  }
  return { lineIndex, columnIndex: Math.min(offset, text.length) - lineStart };
}

/** A position past the end of its line, or of the text, gives that end. */
export function getOffset(text: string, { lineIndex, columnIndex }: TextPosition): number {
  const lines = text.split('\n');
  if (lineIndex >= lines.length) return text.length;
  return [...lines.slice(0, lineIndex), lines[lineIndex].slice(0, columnIndex)].join('\n').length;
}

/** Captures the header of `main` or `loop`, and its body, which ends on the same line or at a brace in column 1. */
const ENTRY_FUNCTION_PATTERN = /^((?:int|void) +(?:main|loop) *\([^()]*\)\s*\{)(.*(?=\} *$)|[\s\S]*?(?=\n\}))/m;

/** The comment with which a lesson marks where to type, and the blank line below it. */
const PLACEHOLDER_PATTERN = /\/\/ (?:Type (?:here|below)|Escribe (?:aquí|debajo))\n *$/m;

/** Returns the end of the first line that a lesson has left blank for the learner. */
export function findPlaceholderOffset(text: string): number | undefined {
  const match = PLACEHOLDER_PATTERN.exec(text);
  return match ? match.index + match[0].length : undefined;
}

/**
 * Returns the caret offset for an untouched `text`: its placeholder, or in `main` or `loop` the first indented blank line,
 * or else the end of the body before a final `return`. Without either function, it is the end of `text`.
 */
export function findInitialCaretOffset(text: string): number {
  const placeholderOffset = findPlaceholderOffset(text);
  if (placeholderOffset !== undefined) return placeholderOffset;
  const match = ENTRY_FUNCTION_PATTERN.exec(text);
  if (!match) return text.length;
  const [, header, body] = match;
  const bodyOffset = match.index + header.length;
  const blankLine = /\n +$/m.exec(body);
  if (blankLine) return bodyOffset + blankLine.index + blankLine[0].length;
  return bodyOffset + body.replace(/\n *return\b.*\n*$/, '').length;
}
