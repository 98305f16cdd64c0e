import { expect, it } from 'vitest';

import { diffOutputs, type DiffSegment } from './output-diff';

function formatSegments(segments: DiffSegment[]) {
  return segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join('');
}

it.each([
  ['Hello', 'hello', 'letterCase', '[H]ello', '[h]ello'],
  ['Hello', 'Helo', 'characters', 'Hel[l]o', 'Helo'],
  ['Hello', '', 'empty', '[Hello]', ''],
  ['Age: 12', 'Age:12', 'spaces', 'Age:[ ]12', 'Age:12'],
  ['a\nb', 'a b', 'lineBreaks', 'a[\n]b', 'a[ ]b'],
  ['3\n2', '3/n2', 'slash', '3[\n]2', '3[/n]2'],
  ['Hi!', 'Hi', 'missing', 'Hi[!]', 'Hi'],
  ['1\n2', '1\n2\n3', 'extra', '1\n2', '1\n2[\n3]'],
  ['10', '1', 'characters', '1[0]', '1'],
])('marks %j against %j as %s', (expected, actual, kind, markedExpected, markedActual) => {
  const diff = diffOutputs(expected, actual);
  expect(diff.kind).toBe(kind);
  expect(formatSegments(diff.expectedSegments)).toBe(markedExpected);
  expect(formatSegments(diff.actualSegments)).toBe(markedActual);
});

it('truncates a megabyte of output', () => {
  const { actualSegments } = diffOutputs('Hi', 'Hi'.repeat(500_000));
  expect(formatSegments(actualSegments)).toBe(`Hi[${'Hi'.repeat(60)}…]`);
});
