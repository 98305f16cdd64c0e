import { generateSketch } from '../blocks';
import { tokenizeLines, type HighlightSpan } from '../c';
import type { Program } from '../simulation';
import { createGradingMessage, type Check } from './check';
import type { CodeRequirements } from './goal';

const CONCEPT_NAMES = ['loop', 'variable', 'function'];
const ENTRY_FUNCTION_NAMES = ['setup', 'loop', 'main'];
const ASSIGNMENT_PATTERN = /(^|[^=!<>])=($|[^=])|\+\+|--/;

/** Returns the lines that the learner wrote. For blocks, that omits the generator's inferred code. */
export function listAuthoredLines(program: Program): string[] {
  if (typeof program.source === 'string') {
    return [{ text: program.source }, ...(program.files ?? [])].flatMap(({ text }) => text.split('\n'));
  }
  if (!program.blocks) return [];
  const { source, sourceMap } = generateSketch(program.blocks);
  return source.split('\n').filter((line, index) => sourceMap.blockIdByLine[index + 1] || /^\s*} else/.test(line));
}

function listCodeSpans(lines: string[]): HighlightSpan[] {
  return tokenizeLines(lines)
    .flat()
    .filter(({ kind, text }) => kind !== 'comment' && kind !== 'string' && text.trim() !== '');
}

function findCodeFeatures(lines: string[]): Set<string> {
  const spans = listCodeSpans(lines);
  const words = spans.flatMap(({ text }) => text.match(/\w+/g) ?? []);
  const features = new Set(words.filter((word) => !CONCEPT_NAMES.includes(word)));
  if (features.has('for') || features.has('while')) features.add('loop');
  if (ASSIGNMENT_PATTERN.test(spans.map(({ text }) => text).join(''))) features.add('variable');
  // A function counts once it is both declared, after a type, and called.
  const functionUses = spans.flatMap(({ kind, text }, index) =>
    kind === 'function' ? { name: text, isDeclaration: spans[index - 1]?.kind === 'type' } : [],
  );
  const calledNames = new Set(functionUses.filter((use) => !use.isDeclaration).map((use) => use.name));
  const isOwnFunction = (name: string): boolean => calledNames.has(name) && !ENTRY_FUNCTION_NAMES.includes(name);
  if (functionUses.some((use) => use.isDeclaration && isOwnFunction(use.name))) features.add('function');
  return features;
}

export function checkCode({ uses = [], avoids = [] }: CodeRequirements, lines: string[]): Check[] {
  const features = findCodeFeatures(lines);
  const checkFeature = (name: string, isExpected: boolean): Check => ({
    isPassed: features.has(name) === isExpected,
    subject: createGradingMessage('subject.program'),
    expected: createGradingMessage(isExpected ? 'expected.uses' : 'expected.avoids', {
      featureForm: CONCEPT_NAMES.includes(name) || name === 'delay' ? name : 'named',
      name,
    }),
    observed: createGradingMessage(features.has(name) ? 'observed.uses' : 'observed.avoids'),
  });
  return [...uses.map((name) => checkFeature(name, true)), ...avoids.map((name) => checkFeature(name, false))];
}
