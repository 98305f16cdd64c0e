import { getPartDefinition, type PartType } from '@blinkbench/engine/circuit';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';

import { createWordMatcher, indexWords, listWords } from './word-search';

/** Lists the texts that identify a part in any language, from the most specific to the least. */
export function listPartSearchTexts(type: PartType): string[] {
  const languages = Object.values(RESOURCES);
  const names = languages.map(({ circuit }) => circuit.parts[type].name).join(' ');
  const aliases = languages
    .map(({ parts }): { keywords: string; shortName?: string } => parts.types[type])
    .flatMap(({ keywords, shortName = '' }) => [keywords, shortName]);
  return [names, [names, ...getPartDefinition(type).searchTerms, ...aliases].join(' ')];
}

/**
 * Returns the `types` that match the most words of `query` by name, part number or synonym, so that a value or a
 * colour in the query excludes nothing. Matches by name come first.
 */
export function searchParts(types: readonly PartType[], query: string): PartType[] {
  const matchers = listWords(query).map(createWordMatcher);
  const results = types.map((type) => {
    const [nameMatchCount, matchCount] = listPartSearchTexts(type)
      .map(indexWords)
      .map((words) => matchers.filter((isMatch) => isMatch(words)).length);
    return { type, nameMatchCount, matchCount };
  });
  const requiredCount = Math.max(1, ...results.map(({ matchCount }) => matchCount));
  return results
    .filter(({ matchCount }) => matchCount === requiredCount)
    .sort((first, second) => second.nameMatchCount - first.nameMatchCount)
    .map(({ type }) => type);
}
