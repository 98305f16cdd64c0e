const COMMENT_OR_LITERAL_PATTERN = /\/\/.*|\/\*[\s\S]*?(?:\*\/|$)|(["'])((?:\\.?|(?!\1)[^\\\n])*)(\1?)/g;

/** Returns `text` with spaces for its comments and for the contents of its literals, so that offsets stay valid. */
export function maskText(text: string): string {
  return text.replace(COMMENT_OR_LITERAL_PATTERN, (match, opening?: string, contents = '', closing = '') =>
    opening ? opening + ' '.repeat(contents.length) + closing : match.replace(/[^\n]/g, ' '),
  );
}

/** Returns whether a character that is appended to `text` would be in a comment or a literal. */
export function endsInCommentOrLiteral(text: string): boolean {
  const commentStart = text.lastIndexOf('/*');
  const mayBeInBlockComment = commentStart >= 0 && !text.includes('*/', commentStart + 2);
  const line = text.slice(text.lastIndexOf('\n') + 1);
  return !maskText(`${mayBeInBlockComment || line.includes('*/') ? text : line}x`).endsWith('x');
}
