import { getPartDefinition, type PartType } from '@blinkbench/engine/circuit';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';

/** Returns the words of `text` in lower case, without accents, and with the hyphen of a part number removed. */
function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f-]/g, '')
      .replaceAll('×', 'x')
      .toLowerCase()
      .match(/[a-z0-9ω]+/g) ?? []
  );
}

function matchesWord(word: string, queryWord: string): boolean {
  // A part number is often typed without its prefix, as in "595", or as it is printed, as in "SN74HC595N".
  return /\d\d/.test(queryWord)
    ? word.includes(queryWord) || (/[a-z]\d\d/.test(word) && queryWord.includes(word))
    : word.startsWith(queryWord) || [`${word}s`, `${word}es`].includes(queryWord);
}

/** Lists the texts that identify a part in any language, from the most specific to the least. */
function listSearchTexts(type: PartType): string[] {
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
  const queryWords = listWords(query);
  function countMatches(text: string): number {
    const words = listWords(`${text} ${text.replaceAll('-', ' ')}`);
    return queryWords.filter((queryWord) => words.some((word) => matchesWord(word, queryWord))).length;
  }
  const results = types.map((type) => {
    const [nameMatchCount, matchCount] = listSearchTexts(type).map(countMatches);
    return { type, nameMatchCount, matchCount };
  });
  const requiredCount = Math.max(1, ...results.map(({ matchCount }) => matchCount));
  return results
    .filter(({ matchCount }) => matchCount === requiredCount)
    .sort((first, second) => second.nameMatchCount - first.nameMatchCount)
    .map(({ type }) => type);
}
