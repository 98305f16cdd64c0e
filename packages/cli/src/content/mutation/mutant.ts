/** A solution with one mistake. */
export interface Mutant<Answer> {
  /** What `accept` lists. It has no line number, so that it outlives edits, and no character that YAML needs quoted. */
  name: string;
  answer: Answer;
}

/** Above this, a difference of one is within the tolerance of a duration, level or sensor reading. */
const MAX_COUNTING_NUMBER = 10;

const OPERATOR_REPLACEMENTS = new Map([
  ['<', ['<=', '>']],
  ['<=', ['<', '>=']],
  ['>', ['>=', '<']],
  ['>=', ['>', '<=']],
  ['==', ['!=']],
  ['!=', ['==']],
  ['and', ['or']],
  ['or', ['and']],
  ['&&', ['||']],
  ['||', ['&&']],
  ['+', ['-']],
  ['-', ['+']],
  ['*', ['+']],
  ['/', ['*']],
  ['%', ['/']],
  ['+=', ['-=', '=']],
  ['-=', ['+=', '=']],
  ['++', ['--']],
  ['--', ['++']],
  ['<<', ['>>']],
  ['>>', ['<<']],
  ['|', ['&']],
  ['|=', ['&=', '=']],
]);

export function listOperatorReplacements(operator: string): string[] {
  return OPERATOR_REPLACEMENTS.get(operator) ?? [];
}

export function listNumberReplacements(value: number): number[] {
  return Math.abs(value) <= MAX_COUNTING_NUMBER ? [value + 1, value - 1] : [value * 2, Math.trunc(value / 2)];
}

/** Appends `(2)`, `(3)` and so on to a name that an earlier mutant has. */
export function disambiguateNames<Item extends { name: string }>(mutants: Item[]): Item[] {
  const countsByName = new Map<string, number>();
  return mutants.map((mutant) => {
    const count = (countsByName.get(mutant.name) ?? 0) + 1;
    countsByName.set(mutant.name, count);
    return count === 1 ? mutant : { ...mutant, name: `${mutant.name} (${count})` };
  });
}
