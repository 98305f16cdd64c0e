import { diffChars } from 'diff';

/** An endless loop prints far more than a screen can show. */
const MAX_EXTRA_CHARACTER_COUNT = 120;
const MAX_EDIT_LENGTH = 400;

export interface DiffSegment {
  text: string;
  isDifferent: boolean;
}

type DifferenceKind = 'empty' | 'letterCase' | 'lineBreaks' | 'slash' | 'spaces' | 'missing' | 'extra' | 'characters';

interface OutputDiff {
  kind: DifferenceKind;
  /** The larger of the two sides' counts of marked characters. */
  characterCount: number;
  expectedSegments: DiffSegment[];
  actualSegments: DiffSegment[];
}

function classifyDifference(expected: string, actual: string): DifferenceKind {
  const isEqualWithout = (pattern: RegExp): boolean => expected.replace(pattern, '') === actual.replace(pattern, '');
  if (actual === '') return 'empty';
  if (expected.toLowerCase() === actual.toLowerCase()) return 'letterCase';
  if (actual.includes('/n') && !expected.includes('/n')) return 'slash';
  if (isEqualWithout(/[ \t]/g)) return 'spaces';
  if (isEqualWithout(/\s/g)) return 'lineBreaks';
  // Comparing whole words keeps 1 for 10 from being classified as incomplete.
  if (expected.startsWith(actual) && /\W/.test(expected[actual.length])) return 'missing';
  if (actual.startsWith(expected) && /\W/.test(actual[expected.length])) return 'extra';
  return 'characters';
}

function countDifferentCharacters(segments: DiffSegment[]): number {
  return segments.reduce((count, { text, isDifferent }) => count + (isDifferent ? text.length : 0), 0);
}

export function truncateOutput(actual: string, expected: string): string {
  const maxLength = expected.length + MAX_EXTRA_CHARACTER_COUNT;
  return actual.length > maxLength ? `${actual.slice(0, maxLength)}…` : actual;
}

export function diffOutputs(expected: string, actual: string): OutputDiff {
  const shownActual = truncateOutput(actual, expected);
  const changes = diffChars(expected, shownActual, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
    { value: expected, added: false, removed: true },
    { value: shownActual, added: true, removed: false },
  ];
  const expectedSegments = changes.flatMap(({ value, added, removed }) =>
    added ? [] : { text: value, isDifferent: removed },
  );
  const actualSegments = changes.flatMap(({ value, added, removed }) =>
    removed ? [] : { text: value, isDifferent: added },
  );
  return {
    kind: classifyDifference(expected, actual),
    characterCount: Math.max(countDifferentCharacters(expectedSegments), countDifferentCharacters(actualSegments)),
    expectedSegments,
    actualSegments,
  };
}
