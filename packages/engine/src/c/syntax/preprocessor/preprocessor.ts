import { findClosestName } from '../closest-name';
import type { HeaderSymbols, SyntaxEnvironment } from '../environment';
import { RESERVED_WORDS, type ReservedWord } from '../lexer/keywords';
import { createInvalidTokenError } from '../lexer/lexer';
import { deriveToken, joinTokens, type Token } from '../lexer/token';
import { MAX_NESTING_DEPTH, MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../limits';
import { ParseError } from '../parse-error';
import { createParser } from '../parser/parser-state';
import { parseDirectiveCondition } from '../parser/translation-unit';
import { getFileIndex, type SourceFile } from '../source-files';
import { evaluateCondition } from './condition';
import { IncludedFiles } from './included-files';
import { MacroExpander } from './macro-expander';
import { MacroTable, parseMacroDefinition } from './macro-table';
import { createHeaderError } from './missing-headers';

const DIRECTIVE_NAMES = 'include define undef ifdef ifndef if elif else endif error warning pragma line'.split(' ');

export interface PreprocessedSource {
  tokens: Token[];
  includedHeaders: string[];
  /** The predefined symbols, and those of the included library headers. */
  headers: Set<HeaderSymbols>;
  macros: MacroTable;
}

interface Conditional {
  directive: Token;
  isActive: boolean;
  /** True once no later branch may be taken. */
  isResolved: boolean;
  hasElse: boolean;
}

function readMacroName(directive: Token, name: Token | undefined): string {
  if (name?.kind === 'invalid') throw createInvalidTokenError(name);
  if (name?.kind !== 'identifier') throw new ParseError('expectedMacroName', directive, { directive: directive.text });
  return name.text;
}

class Preprocessor {
  private readonly output: PreprocessedSource;
  private readonly reservedWords: ReadonlyMap<string, ReservedWord>;
  private readonly macros: MacroTable;
  private readonly expander: MacroExpander;
  private readonly conditionals: Conditional[] = [];
  /** Where reading resumes in each file that is waiting for one that it includes. */
  private readonly includers: { sourceTokens: readonly Token[]; index: number; conditionalCount: number }[] = [];
  /** The files with `#pragma once`. */
  private readonly onceFileIndexes = new Set<number>();
  private isActive = true;
  private index = 0;

  constructor(
    private sourceTokens: readonly Token[],
    private readonly environment: SyntaxEnvironment,
    private readonly files: IncludedFiles,
  ) {
    this.reservedWords = RESERVED_WORDS[environment.dialect];
    this.macros = new MacroTable(environment);
    this.expander = new MacroExpander(this.macros, () => this.readSourceToken());
    this.output = { tokens: [], includedHeaders: [], headers: new Set(), macros: this.macros };
    this.addSymbols(environment.predefined);
  }

  processSource(): PreprocessedSource {
    const { tokens } = this.output;
    let characterCount = 0;
    let token: Token;
    do {
      token = this.convertToken(this.expander.readExpandedToken());
      characterCount += token.text.length;
      if (characterCount > MAX_SOURCE_BYTES) {
        throw new ParseError('expansionTooLarge', token, { limit: MAX_SOURCE_KILOBYTES });
      }
      tokens.push(token);
    } while (token.kind !== 'end');
    this.requireClosedConditionals(0);
    return this.output;
  }

  private requireClosedConditionals(outerCount: number): void {
    const directive = this.conditionals.length > outerCount ? this.conditionals.pop()?.directive : undefined;
    if (directive) throw new ParseError('missingEndif', directive, { directive: directive.text });
  }

  /** Turns a preprocessing token into one for the parser, in place. */
  private convertToken(token: Token): Token {
    if (token.kind === 'identifier') {
      const reservedWord = this.reservedWords.get(token.text);
      if (reservedWord !== undefined) {
        token.kind = reservedWord.kind;
        token.text = reservedWord.text;
      }
    } else if (token.kind === 'invalid') {
      if (!this.environment.isTolerant) throw createInvalidTokenError(token);
    }
    return token;
  }

  private readSourceToken(): Token {
    for (;;) {
      const { sourceTokens } = this;
      const token = sourceTokens[this.index];
      if (token.isLineStart && token.kind === 'end') {
        const includer = this.includers.pop();
        if (!includer) return token;
        this.requireClosedConditionals(includer.conditionalCount);
        ({ sourceTokens: this.sourceTokens, index: this.index } = includer);
        continue;
      }
      const nextIndex = ++this.index;
      if (token.isLineStart && token.text === '#') {
        while (!sourceTokens[this.index].isLineStart) this.index++;
        if (this.index > nextIndex) {
          this.runDirective(sourceTokens[nextIndex], sourceTokens.slice(nextIndex + 1, this.index));
        }
      } else if (this.isActive) {
        return token;
      }
    }
  }

  private runDirective(directive: Token, operands: Token[]): void {
    const name = directive.text;
    if (name === 'if' || name === 'ifdef' || name === 'ifndef') return this.openConditional(directive, operands);
    if (name === 'elif' || name === 'else' || name === 'endif') return this.continueConditional(directive, operands);
    if (!this.isActive) return;
    switch (name) {
      case 'include':
        return this.includeHeader(directive, operands);
      case 'define':
        readMacroName(directive, operands[0]);
        return this.macros.addMacro(parseMacroDefinition(operands, false));
      case 'undef':
        return this.macros.removeMacro(readMacroName(directive, operands[0]));
      case 'error':
        throw new ParseError('errorDirective', directive, { text: joinTokens(operands) });
      case 'pragma':
        if (operands[0]?.text === 'once') this.onceFileIndexes.add(getFileIndex(directive.line));
        // The Uno aligns nothing, so packing changes only a hosted program.
        if (operands[0]?.text === 'pack' && this.environment.dialect === 'c') {
          throw new ParseError('unsupported.keyword', directive, { name: '#pragma pack' });
        }
        return;
      case 'warning':
      case 'line':
        return;
    }
    const suggestion = findClosestName(name, DIRECTIVE_NAMES);
    throw suggestion
      ? new ParseError('misspelledWord', directive, { name: `#${name}`, suggestion: `#${suggestion}` })
      : new ParseError('unknownDirective', directive, { name });
  }

  private addSymbols(headers: readonly HeaderSymbols[]): void {
    for (const header of headers) {
      this.macros.addSources(header.macros);
      this.output.headers.add(header);
    }
  }

  private readHeaderName(directive: Token, operands: Token[]): string {
    const tokens = operands[0]?.kind === 'identifier' ? this.expander.expandTokens(operands, directive) : operands;
    const name = /^[<"]([^>"]+)[>"]/.exec(joinTokens(tokens))?.[1];
    if (name === undefined) throw new ParseError('invalidInclude', directive);
    return name;
  }

  private includeHeader(directive: Token, operands: Token[]): void {
    const name = this.readHeaderName(directive, operands);
    const file = this.files.findFile(name, directive);
    if (file) return this.includeFile(file, directive);
    if (this.output.includedHeaders.includes(name)) return;
    const headers = this.environment.resolveHeader(name);
    if (!headers && this.environment.isTolerant) return;
    if (!headers) throw createHeaderError(this.environment, name, operands[0]);
    this.output.includedHeaders.push(name);
    this.addSymbols(headers);
  }

  private includeFile(file: SourceFile, directive: Token): void {
    const { files, includers, sourceTokens, index } = this;
    if (this.onceFileIndexes.has(files.getFileIndex(file)) || this.macros.hasMacro(files.findGuardName(file) ?? '')) {
      return;
    }
    if (includers.length >= MAX_NESTING_DEPTH) throw new ParseError('circularInclude', directive, { name: file.name });
    includers.push({ sourceTokens, index, conditionalCount: this.conditionals.length });
    this.sourceTokens = files.readTokens(file, this.environment.dialect, directive);
    this.index = 0;
  }

  private openConditional(directive: Token, operands: Token[]): void {
    if (this.conditionals.length >= MAX_NESTING_DEPTH) {
      throw new ParseError('nestingTooDeep', directive, { limit: MAX_NESTING_DEPTH });
    }
    const isActive = this.isActive && this.testCondition(directive, operands);
    this.conditionals.push({ directive, isActive, isResolved: isActive || !this.isActive, hasElse: false });
    this.isActive = isActive;
  }

  private continueConditional(directive: Token, operands: Token[]): void {
    const { conditionals } = this;
    const conditional = conditionals[conditionals.length - 1];
    if (!conditional || (conditional.hasElse && directive.text !== 'endif')) {
      throw new ParseError('unmatchedDirective', directive, { directive: directive.text });
    }
    if (directive.text === 'endif') {
      conditionals.pop();
    } else {
      conditional.hasElse = directive.text === 'else';
      conditional.isActive =
        !conditional.isResolved && (conditional.hasElse || this.testCondition(directive, operands));
      conditional.isResolved ||= conditional.isActive;
    }
    this.isActive = conditionals[conditionals.length - 1]?.isActive ?? true;
  }

  private testCondition(directive: Token, operands: Token[]): boolean {
    if (directive.text === 'ifdef' || directive.text === 'ifndef') {
      return this.macros.hasMacro(readMacroName(directive, operands[0])) === (directive.text === 'ifdef');
    }
    const expandedTokens = this.expander.expandTokens(operands, directive, (token) =>
      this.replaceQueryOperator(directive, token),
    );
    const tokens = [...expandedTokens.map((token) => this.convertToken(token)), deriveToken(directive, 'end', '')];
    const expression = parseDirectiveCondition(createParser(tokens, this.environment, []));
    if (!expression) throw new ParseError('invalidCondition', directive);
    return evaluateCondition(expression);
  }

  /** As in GCC, the operator may come from a macro. */
  private replaceQueryOperator(directive: Token, token: Token): Token {
    if (token.text !== 'defined' && token.text !== '__has_include') return token;
    const operand = this.readQueryOperand(directive);
    if (token.text === 'defined') {
      const isDefined = this.macros.hasMacro(readMacroName(directive, operand[0]));
      if (operand.length > 1) throw new ParseError('invalidCondition', directive);
      return deriveToken(token, 'number', isDefined ? '1' : '0');
    }
    const name = this.readHeaderName(directive, operand);
    const header = this.files.findFile(name, directive) ?? this.environment.resolveHeader(name);
    return deriveToken(token, 'number', header ? '1' : '0');
  }

  /** Reads one unexpanded token, or those in a pair of parentheses. */
  private readQueryOperand(directive: Token): Token[] {
    const firstToken = this.expander.readToken();
    if (firstToken.text !== '(') return [firstToken];
    const tokens: Token[] = [];
    for (let token = this.expander.readToken(); token.text !== ')'; token = this.expander.readToken()) {
      if (token.kind === 'end') throw new ParseError('invalidCondition', directive);
      tokens.push(token);
    }
    return tokens;
  }
}

export function preprocessTokens(
  sourceTokens: readonly Token[],
  environment: SyntaxEnvironment,
  files = new IncludedFiles(),
): PreprocessedSource {
  return new Preprocessor(sourceTokens, environment, files).processSource();
}
