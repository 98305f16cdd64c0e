import { tokenizeForHighlighting, type HighlightSpan } from './highlighting';
import { classifyCharacter, FIRST_NON_ASCII, type CharacterClass } from './lexer/characters';
import { matchTypographicPunctuator } from './lexer/typography';

const ASCII_BY_CLASS: Partial<Record<CharacterClass, string>> = { space: ' ', doubleQuote: '"', singleQuote: "'" };

function normalizeSpan({ kind, text }: HighlightSpan, line: string, spanStart: number): string {
  if (kind === 'comment') return text;
  let normalizedText = '';
  let offset = 0;
  while (offset < text.length) {
    const code = text.charCodeAt(offset);
    const isInsideLiteral = kind === 'string' && offset > 0 && offset < text.length - 1;
    if (code < FIRST_NON_ASCII || isInsideLiteral) {
      normalizedText += text[offset++];
    } else {
      const punctuator = matchTypographicPunctuator(line, spanStart + offset);
      normalizedText += punctuator?.text ?? ASCII_BY_CLASS[classifyCharacter(code)] ?? text[offset];
      offset += punctuator?.length ?? 1;
    }
  }
  return normalizedText;
}

/**
 * Replaces the typographic quotes, dashes and spaces that the lexer accepts and gcc does not, and ends lines with LF.
 * Comments and the contents of literals are unchanged.
 */
export function normalizeTypography(source: string): string {
  let isInComment = false;
  const lines = source.split(/\r\n?|\n/).map((line) => {
    const { spans, endsInComment } = tokenizeForHighlighting(line, isInComment);
    isInComment = endsInComment;
    let normalizedLine = '';
    let spanStart = 0;
    for (const span of spans) {
      normalizedLine += normalizeSpan(span, line, spanStart);
      spanStart += span.text.length;
    }
    return normalizedLine;
  });
  return lines.join('\n');
}
