import type { Dialect } from '../environment';
import { tokenizeSource } from '../lexer/lexer';
import type { Token } from '../lexer/token';
import { MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../limits';
import { ParseError } from '../parse-error';
import { findIncludedFile, getFileIndex, getFirstLine, type SourceFile } from '../source-files';

/** Each translation unit reads its headers again, so together they may read more than the program holds. */
const MAX_INCLUDED_CHARACTER_COUNT = 8 * MAX_SOURCE_BYTES;

/** The program's own files, as `#include` reads them. All translation units share one. */
export class IncludedFiles {
  private characterCount = 0;
  private readonly guardNames = new Map<SourceFile, string>();

  constructor(private readonly files: readonly SourceFile[] = []) {}

  findFile(name: string, directive: Token): SourceFile | undefined {
    return findIncludedFile(this.files, name, this.files[getFileIndex(directive.line) - 1]?.name);
  }

  getFileIndex(file: SourceFile): number {
    return this.files.indexOf(file) + 1;
  }

  /** Returns the macro of the `#ifndef` that encloses all of a file that has been read before. */
  findGuardName(file: SourceFile): string | undefined {
    return this.guardNames.get(file);
  }

  readTokens(file: SourceFile, dialect: Dialect, directive: Token): Token[] {
    this.characterCount += file.text.length;
    if (this.characterCount > MAX_INCLUDED_CHARACTER_COUNT) {
      throw new ParseError('expansionTooLarge', directive, { limit: MAX_SOURCE_KILOBYTES });
    }
    const tokens = tokenizeSource(file.text, dialect, getFirstLine(this.getFileIndex(file)));
    if (isGuarded(tokens)) this.guardNames.set(file, tokens[2].text);
    return tokens;
  }
}

function isGuarded(tokens: readonly Token[]): boolean {
  if (tokens[0].text !== '#' || tokens[1].text !== 'ifndef') return false;
  let depth = 0;
  for (let index = 1; index < tokens.length; index++) {
    const name = tokens[index - 1].text === '#' ? tokens[index].text : '';
    if (name.startsWith('if')) depth++;
    else if (name === 'endif' ? --depth === 0 : name.startsWith('el') && depth === 1) {
      return index === tokens.length - 2;
    }
  }
  return false;
}
