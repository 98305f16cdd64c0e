/** Returns the words of `text` in lower case, without accents, and with the hyphen of a part number removed. */
export function listWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f-]/g, '')
      .replaceAll('×', 'x')
      .toLowerCase()
      .match(/[a-z0-9ω]+/g) ?? []
  );
}

/**
 * Returns the distinct words by which `text` is found, each between two spaces, so that one substring search covers
 * them all. A hyphenated or camel-case word counts whole and in parts.
 */
export function indexWords(text: string): string {
  const words = new Set(listWords(`${text} ${text.replace(/-|([a-z])(?=[A-Z])/g, '$1 ')}`));
  return ` ${[...words].join(' ')} `;
}

/** Returns a test of whether `queryWord` matches a word in a result of `indexWords`. */
export function createWordMatcher(queryWord: string): (indexedWords: string) => boolean {
  // A part number is often typed without its prefix, as in "595", or as it is printed, as in "SN74HC595N".
  if (/\d\d/.test(queryWord)) {
    const isInQuery = (word: string): boolean => queryWord.includes(word) && /[a-z]\d\d/.test(word);
    return (indexedWords) => indexedWords.includes(queryWord) || indexedWords.split(' ').some(isInQuery);
  }
  const singulars = ['s', 'es'].flatMap((ending) =>
    queryWord.endsWith(ending) ? queryWord.slice(0, -ending.length) : [],
  );
  const substrings = [` ${queryWord}`, ...singulars.filter(Boolean).map((singular) => ` ${singular} `)];
  return (indexedWords) => substrings.some((substring) => indexedWords.includes(substring));
}
