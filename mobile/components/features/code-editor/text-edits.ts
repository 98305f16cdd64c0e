import { tokenizeForHighlighting } from '@blinkbench/engine/c/syntax';

export const INDENT = '  ';

/** What smart punctuation types, on keyboards that ignore the request to turn it off. */
const ASCII_BY_TYPOGRAPHIC_CHARACTER: Partial<Record<string, string>> = {
  '“': '"',
  '”': '"',
  '‘': "'",
  '’': "'",
  '\u00a0': ' ',
};

export interface TextSelection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  caretOffset: number;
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

/** Replaces `selection` with `insertion`, indenting after a line break and outdenting a closing brace. */
export function insertText(text: string, selection: TextSelection, insertion: string): TextEdit {
  let prefix = text.slice(0, selection.start);
  let suffix = text.slice(selection.end);
  const linePrefix = prefix.slice(prefix.lastIndexOf('\n') + 1);
  const indent = getIndent(linePrefix);

  if (insertion === '\n') {
    const opensBlock = /\{\s*(\/\/.*)?$/.test(linePrefix);
    prefix += `\n${indent}${opensBlock ? INDENT : ''}`;
    if (opensBlock && suffix.startsWith('}')) suffix = `\n${indent}${suffix}`;
  } else if (insertion === '}' && linePrefix === indent) {
    prefix = `${prefix.slice(0, prefix.length - indent.length)}${getOpenBlockIndent(prefix)}}`;
  } else {
    prefix += ASCII_BY_TYPOGRAPHIC_CHARACTER[insertion] ?? insertion;
  }
  return { text: prefix + suffix, caretOffset: prefix.length };
}

function getIndent(line: string): string {
  return line.slice(0, line.length - line.trimStart().length);
}

/** Returns the indentation of the line with the last unclosed brace of `text`. */
function getOpenBlockIndent(text: string): string {
  let depth = 0;
  for (let offset = text.length - 1; offset >= 0; offset--) {
    if (text[offset] === '}') depth++;
    if (text[offset] === '{' && depth-- === 0) return getIndent(text.slice(text.lastIndexOf('\n', offset) + 1));
  }
  return '';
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

/**
 * Returns the caret offset for an untouched `text`: in `main` or `loop`, the first indented blank line, or else the end
 * of the body before a final `return`. Without either function, it is the end of `text`.
 */
export function findInitialCaretOffset(text: string): number {
  const match = ENTRY_FUNCTION_PATTERN.exec(text);
  if (!match) return text.length;
  const [, header, body] = match;
  const bodyOffset = match.index + header.length;
  const blankLine = /\n +$/m.exec(body);
  if (blankLine) return bodyOffset + blankLine.index + blankLine[0].length;
  return bodyOffset + body.replace(/\n *return\b.*\n*$/, '').length;
}
