import { tokenizeLines, type HighlightSpan } from './highlighting';
import { classifyCharacter, FIRST_NON_ASCII, type CharacterClass } from './lexer/characters';
import { matchTypographicPunctuator } from './lexer/typography';

const ASCII_BY_CLASS: Partial<Record<CharacterClass, string>> = { space: ' ', doubleQuote: '"', singleQuote: "'" };

function normalizeLine(line: string, spans: HighlightSpan[]): string {
  let normalizedLine = '';
  let index = 0;
  let spanEnd = 0;
  for (const { kind, text } of spans) {
    const spanStart = spanEnd;
    spanEnd += text.length;
    while (index < spanEnd) {
      const code = line.charCodeAt(index);
      const isVerbatim = kind === 'comment' || (kind === 'string' && index > spanStart && index < spanEnd - 1);
      if (code < FIRST_NON_ASCII || isVerbatim) {
        normalizedLine += line[index++];
      } else {
        const punctuator = matchTypographicPunctuator(line, index);
        normalizedLine += punctuator?.text ?? ASCII_BY_CLASS[classifyCharacter(code)] ?? line[index];
        index += punctuator?.length ?? 1;
      }
    }
  }
  return normalizedLine;
}

/**
 * Replaces the typographic quotes, dashes and spaces that the lexer accepts and gcc does not, and ends lines with LF.
 * Comments and the contents of literals are unchanged.
 */
export function normalizeTypography(source: string): string {
  const lines = source.split(/\r\n?|\n/);
  return tokenizeLines(lines)
    .map((spans, index) => normalizeLine(lines[index], spans))
    .join('\n');
}
