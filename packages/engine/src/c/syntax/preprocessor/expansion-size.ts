import type { Macro } from '../lexer/token';
import { MAX_NESTING_DEPTH } from '../limits';
import type { MacroTable } from './macro-table';

/** Returns a lower bound on the tokens that expanding `rootMacro` copies, in time linear in the definitions. */
export function countExpandedTokens(rootMacro: Macro, macros: MacroTable): number {
  const countsByMacro = new Map<Macro, number>();

  function countTokens(macro: Macro, nestingDepth: number): number {
    const { body, parameters } = macro;
    const knownCount = countsByMacro.get(macro);
    if (knownCount !== undefined) return knownCount;
    // A macro is not expanded inside its own expansion.
    countsByMacro.set(macro, 0);
    if (nestingDepth > MAX_NESTING_DEPTH || body.some(({ text }) => text === '##' || text === '#')) return 0;

    let tokenCount = body.length;
    // A macro may discard its arguments, so whatever could be an argument list does not count.
    let argumentDepth = 0;
    for (let index = 0; index < body.length; index++) {
      const { text } = body[index];
      const followsOperand = index > 0 && (body[index - 1].kind === 'identifier' || body[index - 1].text === ')');
      if (text === '(' && (argumentDepth > 0 || followsOperand)) argumentDepth++;
      else if (text === ')' && argumentDepth > 0) argumentDepth--;
      const innerMacro = argumentDepth > 0 || parameters?.includes(text) ? undefined : macros.findMacro(text);
      if (innerMacro && (!innerMacro.parameters || body[index + 1]?.text === '(')) {
        tokenCount += countTokens(innerMacro, nestingDepth + 1);
      }
    }
    countsByMacro.set(macro, tokenCount);
    return tokenCount;
  }

  return countTokens(rootMacro, 0);
}
