import { describeComponent, findComponent, PART_TYPES, type Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { TFunction } from 'i18next';

/** Returns the offset after the first `phrase` of `text` that is no possessive and does not start one of `longerPhrases`. */
function findPhraseEnd(text: string, phrase: string, longerPhrases: string[]): number | undefined {
  for (let start = text.indexOf(phrase); start >= 0; start = text.indexOf(phrase, start + 1)) {
    const end = start + phrase.length;
    const isPrefix = longerPhrases.some((other) => other.length > phrase.length && text.startsWith(other, start));
    if (!isPrefix && !/[\p{L}'’]/u.test(text.charAt(end))) return end;
  }
  return undefined;
}

/** Adds the label of the diagnostic's first part after its first mention in `sentence`, as in "the red LED (Stop)". */
export function insertPartLabel(
  sentence: string,
  { componentIds = [] }: Pick<Diagnostic, 'componentIds'>,
  schematic: Schematic,
  t: TFunction,
): string {
  const [part, ...otherParts] = componentIds.map((id) => findComponent(schematic, id));
  // With two parts of a type, a mention can mean either.
  if (!part?.label || otherParts.some((other) => other?.type === part.type)) return sentence;
  const formatDefinite = (type: string): string => t(`circuit:parts.${type}.definite`).toLowerCase();
  const { messageKey, params } = describeComponent(part);
  const definite = formatDefinite(part.type);
  const variant = `${definite.split(' ')[0]} ${t(messageKey, { ...params }).toLowerCase()}`;
  const phrases = [variant, ...PART_TYPES.map(formatDefinite)];
  const ends = [variant, definite].flatMap((phrase) => findPhraseEnd(sentence.toLowerCase(), phrase, phrases) ?? []);
  if (ends.length === 0) return sentence;
  const end = Math.min(...ends);
  return `${sentence.slice(0, end)} (${part.label})${sentence.slice(end)}`;
}
