import type { Task } from '../../task';
import type { TranslationUnit } from './ast';
import type { Dialect, HeaderSymbols, SyntaxEnvironment } from './environment';
import { tokenizeSource } from './lexer/lexer';
import type { Token } from './lexer/token';
import { MAX_FILE_COUNT, MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from './limits';
import { ParseError } from './parse-error';
import { createParser } from './parser/parser-state';
import { parseFile } from './parser/translation-unit';
import { IncludedFiles } from './preprocessor/included-files';
import { preprocessTokens } from './preprocessor/preprocessor';
import { getFirstLine, type SourceFile, isSketchFile } from './source-files';

export interface ParsedHeader {
  unit: TranslationUnit;
  /** The macros and types that it defines. */
  symbols: HeaderSymbols;
}

/** What the main unit and the separately compiled files of each dialect start with. */
export type UnitEnvironments = Record<'main' | Dialect, SyntaxEnvironment>;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isSourceTooLarge(source: string): boolean {
  if (source.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_SOURCE_BYTES) return false;
  return source.length > MAX_SOURCE_BYTES || new TextEncoder().encode(source).length > MAX_SOURCE_BYTES;
}

/** Preprocesses and parses one self-contained file. Throws a `ParseError` at its first error. */
export function parseHeader(source: string, environment: SyntaxEnvironment, fileIndex = 0): ParsedHeader {
  const sourceTokens = tokenizeSource(source, environment.dialect, getFirstLine(fileIndex));
  const { tokens, headers, includedHeaders, macros } = preprocessTokens(sourceTokens, environment);
  const parser = createParser(tokens, environment, headers);
  return {
    unit: { environment, declarations: parseFile(parser), includedHeaders },
    symbols: { macros: macros.listDefinitions(), ...parser.typeNames.exportNames() },
  };
}

/** As the Arduino IDE does, appends the other `.ino` files to the main one in alphabetical order. */
function tokenizeMainUnit(source: string, files: readonly SourceFile[], dialect: Dialect): Token[] {
  let tokens = tokenizeSource(source, dialect);
  const sketchFiles = files
    .filter(isSketchFile)
    .sort((left, right) => (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1));
  for (const file of sketchFiles) {
    tokens = tokens.slice(0, -1).concat(tokenizeSource(file.text, dialect, getFirstLine(files.indexOf(file) + 1)));
  }
  return tokens;
}

/** Returns the main translation unit, then one for each `.cpp` and `.c` file. Throws a `ParseError` at the first error. */
export function* parseProgram(
  source: string,
  files: readonly SourceFile[],
  environments: UnitEnvironments,
): Task<TranslationUnit[]> {
  const start = { line: 1, column: 1 };
  if (files.length >= MAX_FILE_COUNT) throw new ParseError('tooManyFiles', start, { limit: MAX_FILE_COUNT });
  if (isSourceTooLarge(source + files.map(({ text }) => text).join(''))) {
    throw new ParseError('sourceTooLarge', start, { limit: MAX_SOURCE_KILOBYTES });
  }
  const includedFiles = new IncludedFiles(files);

  function* parseUnit(sourceTokens: Token[], environment: SyntaxEnvironment): Task<TranslationUnit> {
    yield;
    const { tokens, headers, includedHeaders } = preprocessTokens(sourceTokens, environment, includedFiles);
    yield;
    return {
      environment,
      declarations: parseFile(createParser(tokens, environment, headers)),
      includedHeaders,
    };
  }

  const units = [yield* parseUnit(tokenizeMainUnit(source, files, environments.main.dialect), environments.main)];
  for (const [index, { name, text }] of files.entries()) {
    // Neither the Arduino IDE nor PlatformIO compiles the files in `include`.
    if (!/\.(c|cc|cpp|cxx)$/i.test(name) || name.startsWith('include/')) continue;
    const dialect = name.endsWith('.c') ? 'c' : environments.main.dialect;
    units.push(yield* parseUnit(tokenizeSource(text, dialect, getFirstLine(index + 1)), environments[dialect]));
  }
  return units;
}
