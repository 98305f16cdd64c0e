import { tokenizeLines, type HighlightSpan } from '@blinkbench/engine/c';
import { listNumberReplacements, listOperatorReplacements, type Mutant } from './mutant';

const OPPOSITE_CONSTANTS = new Map([
  ['HIGH', 'LOW'],
  ['LOW', 'HIGH'],
  ['true', 'false'],
  ['false', 'true'],
]);

function listTokenReplacements({ kind, text }: HighlightSpan, isExact: boolean): (string | number)[] {
  if (kind === 'operator') return listOperatorReplacements(text);
  if (kind === 'constant') return [OPPOSITE_CONSTANTS.get(text) ?? []].flat();
  const value = Number(text);
  if (kind !== 'number' || Number.isNaN(value)) return [];
  const values = new Set([...(isExact ? [value + 1, value - 1] : []), ...listNumberReplacements(value)]);
  return [...values].map((newValue) => (text.includes('.') ? newValue.toFixed(1) : newValue));
}

function isStatementLine(spans: HighlightSpan[] = []): boolean {
  const codeSpans = spans.filter(({ kind }) => kind !== 'comment');
  return codeSpans.at(-1)?.text.trimEnd().endsWith(';') ?? false;
}

/**
 * Mutates C that has one statement on each line, as `listBlockMutants` does blocks. Some results do not compile.
 * `isExact` also changes large numbers by one, for output that is compared with no tolerance.
 */
export function listSourceMutants(source: string, { isExact = false } = {}): Mutant<string>[] {
  const lines = source.split('\n');
  const spansByLine = tokenizeLines(lines);
  return spansByLine.flatMap((spans, index) => {
    const createMutant = (name: string, ...newLines: string[]): Mutant<string> => ({
      name,
      answer: [...lines.slice(0, index), ...newLines, ...lines.slice(index + newLines.length)].join('\n'),
    });
    const label = /[A-Za-z_]\w*/.exec(lines[index])?.[0] ?? 'value';
    const isStatement = isStatementLine(spans);
    const canSwap = isStatement && isStatementLine(spansByLine[index + 1]);
    return [
      ...(isStatement ? [createMutant(`delete ${label}`, '')] : []),
      ...(canSwap ? [createMutant(`swap ${label}`, lines[index + 1], lines[index])] : []),
      ...spans.flatMap((span) =>
        listTokenReplacements(span, isExact).map((replacement) =>
          createMutant(
            `${label} ${span.text} to ${replacement}`,
            spans.map((other) => (other === span ? ` ${replacement} ` : other.text)).join(''),
          ),
        ),
      ),
    ];
  });
}
