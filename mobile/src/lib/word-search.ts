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

/** Returns the distinct words by which `text` is found. A hyphenated or camel-case word counts whole and in parts. */
export function indexWords(text: string): string[] {
  return [...new Set(listWords(`${text} ${text.replace(/-|([a-z])(?=[A-Z])/g, '$1 ')}`))];
}

function createWordMatcher(queryWord: string): (word: string) => boolean {
  // A part number is often typed without its prefix, as in "595", or as it is printed, as in "SN74HC595N".
  return /\d\d/.test(queryWord)
    ? (word) => word.includes(queryWord) || (/[a-z]\d\d/.test(word) && queryWord.includes(word))
    : (word) =>
        word.startsWith(queryWord) || (queryWord.startsWith(word) && /^e?s$/.test(queryWord.slice(word.length)));
}

/** Counts the `queryWords` that match one of `words`. */
export function countMatches(words: string[], queryWords: string[]): number {
  return queryWords.filter((queryWord) => words.some(createWordMatcher(queryWord))).length;
}
