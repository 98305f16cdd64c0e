import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createHistory, recordEdit, redoEdit, undoEdit } from './undo-history';

it('undoes any edit sequence to its start, and redoes it to its end', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { minLength: 1, maxLength: 50 }), (values) => {
      let history = values.slice(1).reduce((current, value) => recordEdit(current, value), createHistory(values[0]));
      for (const expected of [...values].reverse()) {
        expect(history.present).toBe(expected);
        history = undoEdit(history);
      }
      for (const expected of values) {
        expect(history.present).toBe(expected);
        history = redoEdit(history);
      }
    }),
    { seed: 1 },
  );
});

it('drops the redo steps when an edit follows an undo', () => {
  const history = recordEdit(undoEdit(recordEdit(createHistory('a'), 'b')), 'c');
  expect(redoEdit(history).present).toBe('c');
});

it('merges consecutive edits with one key, but not across an undo', () => {
  const typed = ['5', '50', '500'].reduce((history, text) => recordEdit(history, text, 'wait'), createHistory('1000'));
  expect(typed.past).toEqual(['1000']);
  expect(recordEdit(undoEdit(typed), '2', 'wait').past).toEqual(['1000']);
});
