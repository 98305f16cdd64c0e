const UNIT_SPACE_PATTERN = /(\d) (?=(?:[mµ]?s|k?Hz|m?V|[mµ]?A|cm|°C|[kM]?[\u03A9\u2126]|%)(?![\wÀ-ÿ]))/g;

/** Replaces the space between each number and its unit symbol with a no-break space. */
export function joinUnits(text: string): string {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00A0');
}
