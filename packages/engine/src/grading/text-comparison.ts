import type { Message } from '../diagnostics';
import type { Timeline } from '../simulation';
import { createGradingMessage, type Comparison } from './check';
import type { Quantity, TextCondition, TimeWindow } from './goal';
import { getQuantityParams, matchesQuantity, NO_TOLERANCE } from './quantity';

const NUMBER_PATTERN = /-?\d+(\.\d+)?/g;
const MAX_QUOTED_LENGTH = 60;

interface PrintedLine {
  atMs: number;
  text: string;
}

/** Lists the lines, without blank ones, whose first character was printed inside `window`. */
export function listPrintedLines(timeline: Timeline<string>, { fromMs, toMs }: TimeWindow): PrintedLine[] {
  const lines: PrintedLine[] = [];
  let isLineOpen = false;
  for (const [atMs, text] of timeline) {
    if (!isLineOpen && atMs > toMs) break;
    for (const fragment of text.match(/[^\n]*\n|[^\n]+/g) ?? []) {
      if (isLineOpen) lines[lines.length - 1].text += fragment;
      else lines.push({ atMs, text: fragment });
      isLineOpen = !fragment.endsWith('\n');
    }
  }
  return lines
    .map(({ atMs, text }) => ({ atMs, text: text.trim() }))
    .filter(({ atMs, text }) => atMs >= fromMs && atMs <= toMs && text);
}

function describeLines(lines: string[]): Message {
  if (lines.length === 0) return createGradingMessage('observed.printedNothing');
  const text = lines.slice(0, MAX_QUOTED_LENGTH).join(' / ');
  const isTruncated = text.length > MAX_QUOTED_LENGTH;
  return createGradingMessage('observed.printed', {
    text: isTruncated ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  });
}

/** Letter case and spacing do not count: the goal is what the program does, not how the learner types a label. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\S\n]/g, '');
}

function containsInOrder(lines: string[], expectedTexts: string[]): boolean {
  const printedText = normalizeText(lines.join('\n'));
  let offset = 0;
  return expectedTexts.map(normalizeText).every((expectedText) => {
    const index = printedText.indexOf(expectedText, offset);
    offset = index + expectedText.length;
    return index >= 0;
  });
}

/** Digits around `text` make it part of another number, as when a display keeps the end of an older value. */
export function containsWholeText(line: string, text: string): boolean {
  const characters = [...normalizeText(text)].map((character) => character.replace(/\W/, '\\$&'));
  const pattern = [/^\d/.test(text) ? '(^|\\D)' : '', characters.join('\\s*'), /\d$/.test(text) ? '(?!\\d)' : ''];
  return new RegExp(pattern.join('')).test(line.toLowerCase());
}

export function listAllNumbers(line: string): number[] {
  return line.match(NUMBER_PATTERN)?.map(Number) ?? [];
}

/** Takes the last number of each line, so that a label such as `A0:` before it is ignored. */
function listNumbers(lines: string[]): number[] {
  return lines.flatMap((line) => listAllNumbers(line).slice(-1));
}

function startsWithNumbers(numbers: number[], quantities: Quantity[]): boolean {
  return quantities.every((quantity, index) => matchesQuantity(numbers[index], quantity, NO_TOLERANCE));
}

export function compareText(lines: string[], condition: TextCondition): Comparison {
  if ('prints' in condition) {
    return {
      isPassed: containsInOrder(lines, condition.prints),
      expected: createGradingMessage('expected.prints', { text: condition.prints.join(' / ') }),
      observed: describeLines(lines),
    };
  }
  if ('neverPrints' in condition) {
    const forbiddenLine = lines.find((line) => containsInOrder([line], [condition.neverPrints]));
    return {
      isPassed: forbiddenLine === undefined,
      expected: createGradingMessage('expected.neverPrints', { text: condition.neverPrints }),
      observed: describeLines(forbiddenLine === undefined ? lines : [forbiddenLine]),
    };
  }
  if ('printsNumbers' in condition) {
    const numbers = condition.printsNumbers.map((quantity) => [quantity].flat().join('–')).join(' / ');
    return {
      isPassed: startsWithNumbers(listNumbers(lines), condition.printsNumbers),
      expected: createGradingMessage('expected.printsNumbers', { numbers }),
      observed: describeLines(lines),
    };
  }
  if ('lastNumber' in condition) {
    return {
      isPassed: startsWithNumbers(listNumbers(lines).slice(-1), [condition.lastNumber]),
      expected: createGradingMessage('expected.lastNumber', getQuantityParams(condition.lastNumber)),
      observed: describeLines(lines.slice(-1)),
    };
  }
  const count = [condition.lineCount].flat().at(-1) ?? 0;
  return {
    isPassed: matchesQuantity(lines.length, condition.lineCount, NO_TOLERANCE),
    expected: createGradingMessage('expected.lineCount', { ...getQuantityParams(condition.lineCount), count }),
    observed: createGradingMessage('observed.lineCount', { count: lines.length }),
  };
}
