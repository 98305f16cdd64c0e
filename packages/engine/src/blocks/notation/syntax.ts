import type { BlockType } from '../block-program';

/**
 * Blocks that are written as a phrase. `$slot` represents a slot, and what follows `?` may be omitted. Parameters and
 * arguments follow in parentheses. Every other statement or value is written as a call, `type(slot, ...)`, or with an
 * operator.
 */
export const PHRASES: Partial<Record<BlockType, string[]>> = {
  setup: ['setup'],
  loop: ['loop'],
  function: ['function', '$function'],
  call: ['call', '$function'],
  return: ['return', '$value'],
  if: ['if', '$condition'],
  elseIf: ['else if', '$condition'],
  else: ['else'],
  repeat: ['repeat', '$times'],
  while: ['while', '$condition'],
  count: ['count', '$variable', 'from', '$from', 'to', '$to', '?', 'by', '$by'],
  set: ['set', '$variable', '=', '$value'],
  change: ['change', '$variable', 'by', '$by'],
};

interface OperatorLevel {
  type: 'logic' | 'not' | 'compare' | 'arithmetic';
  operators: string[];
}

/** From the loosest binding to the tightest. */
export const OPERATOR_LEVELS: OperatorLevel[] = [
  { type: 'logic', operators: ['or'] },
  { type: 'logic', operators: ['and'] },
  { type: 'not', operators: ['not'] },
  { type: 'compare', operators: ['==', '!=', '<', '<=', '>', '>='] },
  { type: 'arithmetic', operators: ['+', '-'] },
  { type: 'arithmetic', operators: ['*', '/', '%'] },
];

export const BOOLEAN_WORDS = new Map([
  ['true', true],
  ['false', false],
  ['HIGH', true],
  ['LOW', false],
]);

export const NAMED_SLOT_KINDS: readonly string[] = ['variable', 'list', 'function', 'part'];
