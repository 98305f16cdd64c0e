import { findCallHint, findOpenBracket, getLineCode } from './call-hint';
import {
  type Candidate,
  type CaretContext,
  listCandidates,
  listOperators,
  listSnippets,
  type Suggestion,
} from './candidates';
import { endsInCommentOrLiteral } from './mask-text';
import { findSymbols, type Outline } from './outline';
import * as vocabulary from './vocabulary';

const MAX_SUGGESTION_COUNT = 8;
const NUMBER_TYPE_PATTERN = /^(void|bool|char|short|int|long|float|double)$/;
const STATEMENT_START_PATTERN = /(^|[;{}]|\b(else|do)|^\s*(case|default)\b.*:|\b(if|for|while) *\(.*\))\s*$/;

/** Returns the first candidates that start with `word` or have it as their initials. Only a typed capital ranks by case. */
function selectMatches(candidates: readonly Candidate[], word: string): Suggestion[] {
  const lowerCaseWord = word.toLowerCase();
  const matchers = [
    (label: string) => word !== lowerCaseWord && label.startsWith(word),
    (label: string) => label.toLowerCase().startsWith(lowerCaseWord, label.startsWith('#') ? 1 : 0),
    (label: string) => label.replace(/(?!^)[a-z]/g, '').toLowerCase() === lowerCaseWord,
  ];
  const matches = new Map<string, Suggestion>();
  for (const isMatch of matchers) {
    for (const [label, createSuggestion] of candidates) {
      if (matches.size === MAX_SUGGESTION_COUNT) break;
      const suggestion = isMatch(label) && !matches.has(label) && createSuggestion();
      if (suggestion) matches.set(label, suggestion);
    }
  }
  return [...matches.values()];
}

function listHeaderSuggestions({ catalog }: Outline, word: string): Suggestion[] {
  const names = [...vocabulary.COMMON_HEADERS.filter((name) => catalog.headers.includes(name)), ...catalog.headers];
  const headers = Object.fromEntries(names.map((name) => [name, `${name}>`]));
  return selectMatches(listSnippets(headers, 'header'), word);
}

/** Returns what may be typed at the caret's `offset` in `text`, most likely first. `outline` is that of the caret's line. */
export function listSuggestions(
  outline: Outline,
  text: string,
  offset: number,
  wiredPinNumbers: readonly number[] = [],
): Suggestion[] {
  if (endsInCommentOrLiteral(text.slice(0, offset))) return [];
  const code = getLineCode(text, offset);
  const headerMatch = /^\s*#\s*include\s*<([\w./]*)$/.exec(code);
  if (headerMatch) return listHeaderSuggestions(outline, headerMatch[1]);
  if (/^\s*#\s*(include\b.|\w+\s+\w*$)|;$/.test(code)) return [];

  const before = code.replace(/#?\w*$/, '');
  const word = code.slice(before.length);
  const context: CaretContext = {
    outline,
    wiredPinNumbers,
    word,
    before,
    after: /^\w*(.*)/.exec(text.slice(offset))?.[1] ?? '',
    isStatementStart:
      STATEMENT_START_PATTERN.test(before) &&
      before[findOpenBracket(before).offset] !== '(' &&
      !/= *\{[^}]*$/.test(before),
    followsBlock: text
      .slice(0, offset - word.length)
      .trimEnd()
      .endsWith('}'),
    call: findCallHint(outline, text, offset),
  };
  const previousWord = /(\w+)[\s*&]+$/.exec(before)?.[1] ?? '';
  if (NUMBER_TYPE_PATTERN.test(previousWord) || findSymbols(outline, previousWord).at(0)?.kind === 'type') {
    const canDefine = word !== '' && context.after.trim() === '';
    return canDefine ? selectMatches(listSnippets(vocabulary.DEFINITION_SNIPPETS, 'operator'), '') : [];
  }
  const followsOperand =
    !context.isStatementStart &&
    /[\w)\]"']\s*$/.test(before) &&
    !/\b(return|case|new|const|static|volatile|unsigned|define\s+\w+)\s+$/.test(before);
  const matches = followsOperand ? [] : selectMatches(listCandidates(context), word);
  const isComplete = ({ label, kind }: Suggestion): boolean =>
    label === word && (kind === 'variable' || kind === 'constant');
  const operators =
    followsOperand || /^\d/.test(word) || matches.some(isComplete) ? selectMatches(listOperators(context), '') : [];
  return [...matches.filter(({ insertion, endsCall }) => insertion !== word || endsCall), ...operators].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
