import { classifyCharacter } from './lexer/characters';
import { BUILTIN_TYPE_KEYWORDS, RESERVED_WORDS } from './lexer/keywords';
import { findNumberEnd, findQuotedEnd, findWordEnd, isNumberStart } from './lexer/scanning';

type HighlightKind =
  'plain' | 'keyword' | 'type' | 'function' | 'constant' | 'number' | 'string' | 'comment' | 'directive' | 'operator';

export interface HighlightSpan {
  kind: HighlightKind;
  text: string;
}

export interface HighlightedLine {
  /** Their texts join to the line, and neighbours differ in kind. */
  spans: HighlightSpan[];
  /** The next line's `startsInComment`. */
  endsInComment: boolean;
}

const DIRECTIVE_PATTERN = /^(\s*#\s*include\s*)(<[^>]*>?)|^\s*#\s*\w*/;
const OPERATOR_CHARACTERS = '+-*/%=<>!&|^~?:';
const LIBRARY_TYPE_NAMES = new Set(['byte', 'boolean', 'word', 'String', 'Servo', 'Serial', 'SoftwareSerial', 'FILE']);
const LITERAL_KEYWORDS = new Set(['true', 'false', 'nullptr']);

function classifyWord(line: string, start: number, end: number): HighlightKind {
  const word = line.slice(start, end);
  if (BUILTIN_TYPE_KEYWORDS.has(word) || LIBRARY_TYPE_NAMES.has(word) || word.endsWith('_t')) return 'type';
  if (LITERAL_KEYWORDS.has(word)) return 'constant';
  if (RESERVED_WORDS['c++'].has(word)) return 'keyword';
  let nextIndex = end;
  while (line[nextIndex] === ' ') nextIndex++;
  if (line[nextIndex] === '(') return 'function';
  return word.length > 1 && word === word.toUpperCase() ? 'constant' : 'plain';
}

function scanSpan(line: string, start: number): [kind: HighlightKind, end: number] {
  if (line.startsWith('//', start)) return ['comment', line.length];
  if (isNumberStart(line, start)) return ['number', findNumberEnd(line, start)];
  const characterClass = classifyCharacter(line.charCodeAt(start));
  if (characterClass === 'letter') {
    const end = findWordEnd(line, start);
    return [classifyWord(line, start, end), end];
  }
  if (characterClass === 'doubleQuote' || characterClass === 'singleQuote') {
    const end = findQuotedEnd(line, start);
    return ['string', end < 0 ? line.length : end];
  }
  return [OPERATOR_CHARACTERS.includes(line[start]) ? 'operator' : 'plain', start + 1];
}

/** Splits one line of any text, valid C or not, into spans to colour. */
export function tokenizeForHighlighting(line: string, startsInComment: boolean): HighlightedLine {
  const spans: HighlightSpan[] = [];
  let index = 0;
  let isInComment = startsInComment;

  function addSpan(kind: HighlightKind, end: number): void {
    const text = line.slice(index, end);
    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.kind === kind) lastSpan.text += text;
    else spans.push({ kind, text });
    index = end;
  }

  const directive = isInComment ? null : DIRECTIVE_PATTERN.exec(line);
  if (directive) {
    const [whole, includePrefix, headerName] = directive;
    addSpan('directive', (includePrefix ?? whole).length);
    if (headerName) addSpan('string', whole.length);
  }
  while (index < line.length) {
    if (isInComment || line.startsWith('/*', index)) {
      const terminatorIndex = line.indexOf('*/', isInComment ? index : index + 2);
      isInComment = terminatorIndex < 0;
      addSpan('comment', isInComment ? line.length : terminatorIndex + 2);
    } else {
      addSpan(...scanSpan(line, index));
    }
  }
  return { spans, endsInComment: isInComment };
}

/** Returns the spans of each of a source's consecutive `lines`. */
export function tokenizeLines(lines: readonly string[]): HighlightSpan[][] {
  let isInComment = false;
  return lines.map((line) => {
    const { spans, endsInComment } = tokenizeForHighlighting(line, isInComment);
    isInComment = endsInComment;
    return spans;
  });
}

/** Replaces comments and quoted text with spaces, so that offsets stay valid. */
export function maskNonCode(source: string): string {
  return tokenizeLines(source.split('\n'))
    .map((spans) =>
      spans
        .map(({ kind, text }) => (kind === 'comment' || kind === 'string' ? text.replace(/[^\r]/g, ' ') : text))
        .join(''),
    )
    .join('\n');
}
