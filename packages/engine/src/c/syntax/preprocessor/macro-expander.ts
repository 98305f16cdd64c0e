import { quoteCString } from '../../../utilities';
import { tokenizeSource } from '../lexer/lexer';
import { deriveToken, joinTokens, type Macro, type Token } from '../lexer/token';
import { MAX_NESTING_DEPTH, MAX_SOURCE_BYTES, MAX_SOURCE_KILOBYTES } from '../limits';
import { ParseError } from '../parse-error';
import { getLineInFile } from '../source-files';
import { countExpandedTokens } from './expansion-size';
import type { MacroTable } from './macro-table';

/** Nested macros copy a token several times on its way to the output, so the work may exceed the output's limit. */
const MAX_COPIED_CHARACTERS = 3 * MAX_SOURCE_BYTES;
/** A short token takes as long to copy as a long one. */
const MIN_TOKEN_COST = 3;
/** The size of the expansion in progress is estimated this often, to refuse an exponential one early. */
const SIZE_CHECK_INTERVAL = MAX_COPIED_CHARACTERS / 32;

/** Tokens that are read before the rest of the source. While they last, `macro` is not expanded again. */
interface ExpansionContext {
  tokens: readonly Token[];
  index: number;
  macro: Macro | null;
}

function pasteTokens(left: Token, right: Token, macro: Macro): Token {
  const text = left.text + right.text;
  const tokens = text.startsWith('/*') ? [] : tokenizeSource(text, 'c');
  if (tokens.length !== 2) throw new ParseError('invalidPaste', left, { name: macro.name });
  return deriveToken(left, tokens[0].kind, tokens[0].text);
}

function checkCopyLimit(characterCount: number, use: Token): void {
  if (characterCount > MAX_COPIED_CHARACTERS) {
    throw new ParseError('expansionTooLarge', use, { limit: MAX_SOURCE_KILOBYTES });
  }
}

/** Macro replacement and rescanning, as in C11 6.10.3. */
export class MacroExpander {
  private readonly contexts: ExpansionContext[] = [];
  private readonly activeMacros = new Set<Macro>();
  private copiedCharacterCount = 0;
  private nextCheckedCharacterCount = SIZE_CHECK_INTERVAL;

  constructor(
    private readonly macros: MacroTable,
    private readonly readSourceToken: () => Token,
  ) {}

  readExpandedToken(): Token {
    for (;;) {
      const token = this.readToken();
      if (token.kind !== 'identifier' || token.isExpansionBlocked) return token;
      const macro = this.macros.findMacro(token.text);
      if (macro === undefined) return token;
      if (macro.name === '__LINE__') return deriveToken(token, 'number', String(getLineInFile(token.line)));
      token.isExpansionBlocked = this.activeMacros.has(macro);
      if (token.isExpansionBlocked || !this.beginExpansion(macro, token)) return token;
    }
  }

  /**
   * Expands `tokens` in isolation from what follows them, and leaves them unchanged. `replaceToken` maps each resulting
   * token, and may consume the next ones unexpanded with `readToken`.
   */
  expandTokens(tokens: readonly Token[], origin: Token, replaceToken?: (token: Token) => Token): Token[] {
    this.pushContext([...tokens, deriveToken(origin, 'end', '')], null, origin);
    const output: Token[] = [];
    for (let token = this.readExpandedToken(); token.kind !== 'end'; token = this.readExpandedToken()) {
      output.push(replaceToken ? replaceToken(token) : token);
    }
    return output;
  }

  readToken(): Token {
    const { contexts } = this;
    while (contexts.length > 0) {
      const context = contexts[contexts.length - 1];
      if (context.index < context.tokens.length) return context.tokens[context.index++];
      if (context.macro) this.activeMacros.delete(context.macro);
      contexts.pop();
    }
    return this.readSourceToken();
  }

  private pushContext(tokens: readonly Token[], macro: Macro | null, origin: Token): void {
    if (this.contexts.length >= MAX_NESTING_DEPTH) {
      throw new ParseError('nestingTooDeep', origin, { limit: MAX_NESTING_DEPTH });
    }
    this.contexts.push({ tokens, index: 0, macro });
    if (macro) this.activeMacros.add(macro);
  }

  private chargeCopy(token: Token, use: Token): void {
    this.copiedCharacterCount += Math.max(token.text.length, MIN_TOKEN_COST);
    if (this.copiedCharacterCount <= this.nextCheckedCharacterCount) return;
    this.nextCheckedCharacterCount += SIZE_CHECK_INTERVAL;
    const outermostMacro = this.contexts.find(({ macro }) => macro !== null)?.macro;
    const estimatedCount = outermostMacro ? countExpandedTokens(outermostMacro, this.macros) * MIN_TOKEN_COST : 0;
    checkCopyLimit(Math.max(this.copiedCharacterCount, estimatedCount), use);
  }

  /** Returns false for the name of a function-like macro that no parenthesis follows. */
  private beginExpansion(macro: Macro, use: Token): boolean {
    let args: Token[][] = [];
    if (macro.parameters) {
      const nextToken = this.readToken();
      if (nextToken.text !== '(') {
        this.pushContext([nextToken], null, use);
        return false;
      }
      args = this.readArguments(macro, macro.parameters.length, use);
    }
    this.pushContext(this.substituteArguments(macro, args, use), macro, use);
    return true;
  }

  private readArguments({ name, isVariadic }: Macro, parameterCount: number, use: Token): Token[][] {
    const args: Token[][] = [[]];
    let depth = 0;
    let token = this.readToken();
    for (; depth > 0 || token.text !== ')'; token = this.readToken()) {
      if (token.kind === 'end') throw new ParseError('unterminatedMacroCall', use, { name });
      this.chargeCopy(token, use);
      if (token.text === '(') depth++;
      else if (token.text === ')') depth--;
      if (token.text === ',' && depth === 0 && !(isVariadic && args.length === parameterCount)) args.push([]);
      else args[args.length - 1].push(token);
    }
    if (token.line === use.line) use.endColumn = token.endColumn;
    if (isVariadic && args.length === parameterCount - 1) args.push([]);
    const actual = parameterCount !== 1 && args.length === 1 && args[0].length === 0 ? 0 : args.length;
    if (actual !== parameterCount) {
      throw new ParseError('macroArgumentCount', use, { name, expected: parameterCount, actual });
    }
    return args;
  }

  private substituteArguments(macro: Macro, args: readonly Token[][], use: Token): Token[] {
    const { body } = macro;
    const parameters = macro.parameters ?? [];
    const expandedArgs: Token[][] = [];
    const output: Token[] = [];
    // Where the left operand of a `##` starts in `output`; an empty argument leaves nothing after it.
    let operandStart = 0;
    for (let index = 0; index < body.length; index++) {
      const isPasted = body[index].text === '##';
      if (isPasted) index++;
      else operandStart = output.length;
      const { hasLeadingSpace } = body[index];
      const isStringized = body[index].text === '#' && parameters.includes(body[index + 1]?.text);
      if (isStringized) index++;
      const bodyToken = body[index];
      const parameterIndex = parameters.indexOf(bodyToken.text);
      const start = output.length;

      if (parameterIndex < 0) {
        this.appendCopy(output, bodyToken, use, use).macro = macro;
      } else if (isStringized) {
        this.appendCopy(output, deriveToken(use, 'string', quoteCString(joinTokens(args[parameterIndex]))), use, use);
      } else {
        this.chargeCopy(bodyToken, use);
        const isVerbatim = isPasted || body[index + 1]?.text === '##';
        const argument = args[parameterIndex];
        const tokens = isVerbatim ? argument : (expandedArgs[parameterIndex] ??= this.expandTokens(argument, use));
        checkCopyLimit(this.copiedCharacterCount + tokens.length * MIN_TOKEN_COST, use);
        for (let offset = 0; offset < tokens.length; offset++) {
          const token = tokens[offset];
          // Only an identifier and the first token are changed later, so the others are shared.
          if (offset === 0 || token.kind === 'identifier') this.appendCopy(output, token, token, use);
          else this.chargeCopy((output[start + offset] = token), use);
        }
      }

      const isEmpty = output.length === start;
      if (!isEmpty) output[start].hasLeadingSpace = start === 0 ? use.hasLeadingSpace : hasLeadingSpace;
      if (!isPasted || start === operandStart) continue;
      if (macro.isVariadic && parameterIndex === parameters.length - 1 && output[start - 1].text === ',') {
        // GNU's `, ##__VA_ARGS__` drops the comma when there are no variadic arguments.
        if (isEmpty) output.pop();
      } else if (!isEmpty) {
        output.splice(start - 1, 2, pasteTokens(output[start - 1], output[start], macro));
        this.chargeCopy(output[start - 1], use);
      }
    }
    return output;
  }

  private appendCopy(output: Token[], token: Token, origin: Token, use: Token): Token {
    this.chargeCopy(token, use);
    const copy = deriveToken(origin, token.kind, token.text);
    copy.isExpansionBlocked = token.isExpansionBlocked;
    output.push(copy);
    return copy;
  }
}
