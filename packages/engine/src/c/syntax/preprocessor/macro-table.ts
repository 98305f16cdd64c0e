import type { Dialect, HeaderSymbols, SyntaxEnvironment } from '../environment';
import { tokenizeSource } from '../lexer/lexer';
import { joinTokens, type Macro, type Token } from '../lexer/token';
import { ParseError } from '../parse-error';

type MacroSources = HeaderSymbols['macros'];

/** The engine has no clock, so every program is built at the time at which a real-time clock starts by default. */
const COMMON_MACROS = { __LINE__: '', __DATE__: '"Jan  1 2026"', __TIME__: '"12:00:00"', __STDC__: '1' };

const LANGUAGE_MACROS: Record<Dialect, MacroSources> = {
  c: { ...COMMON_MACROS, __FILE__: '"main.c"', __STDC_VERSION__: '201710L', __extension__: '' },
  'c++': { ...COMMON_MACROS, __FILE__: '"sketch.ino"', __cplusplus: '201103L', __extension__: '' },
};

/** Fills in the parameters that follow `tokens[1]`, the opening parenthesis, and returns the index of the body. */
function parseParameters(macro: Macro, tokens: readonly Token[]): number {
  macro.parameters = [];
  if (tokens[2]?.text === ')') return 3;
  for (let index = 2; ;) {
    const name = tokens[index]?.kind === 'identifier' ? tokens[index++].text : undefined;
    macro.isVariadic = tokens[index]?.text === '...';
    if (macro.isVariadic) index++;
    const separator = tokens[index++]?.text;
    const isSeparatorValid = separator === ')' || (separator === ',' && !macro.isVariadic);
    if (!isSeparatorValid || (name === undefined && !macro.isVariadic)) {
      throw new ParseError('invalidMacroParameters', tokens[0], { name: macro.name });
    }
    macro.parameters.push(name ?? '__VA_ARGS__');
    if (separator === ')') return index;
  }
}

/** `tokens` are those of a `#define` line, from the macro's name on. */
export function parseMacroDefinition(tokens: readonly Token[], isPredefined: boolean): Macro {
  const macro: Macro = { name: tokens[0].text, parameters: null, isVariadic: false, body: [], isPredefined };
  const isFunctionLike = tokens[1]?.text === '(' && !tokens[1].hasLeadingSpace;
  macro.body = tokens.slice(isFunctionLike ? parseParameters(macro, tokens) : 1);
  if (macro.body[0]?.text === '##' || tokens[tokens.length - 1].text === '##') {
    throw new ParseError('invalidPaste', tokens[0], { name: macro.name });
  }
  return macro;
}

/** A library's macro is tokenised when a program first uses it. */
interface MacroEntry {
  head: string;
  replacement: string;
  macro: Macro | null;
}

function indexMacros(sourcesList: readonly MacroSources[]): Map<string, MacroEntry> {
  const entries = new Map<string, MacroEntry>();
  for (const sources of sourcesList) {
    for (const head in sources) entries.set(getMacroName(head), { head, replacement: sources[head], macro: null });
  }
  return entries;
}

/** Returns `sq` for the head `sq(x)`. */
export function getMacroName(head: string): string {
  const parametersStart = head.indexOf('(');
  return parametersStart < 0 ? head : head.slice(0, parametersStart);
}

const entriesByOwner = new WeakMap<object, Map<string, MacroEntry>>();

function getEntries(owner: object, sourcesList: readonly MacroSources[]): Map<string, MacroEntry> {
  const entries = entriesByOwner.get(owner) ?? indexMacros(sourcesList);
  entriesByOwner.set(owner, entries);
  return entries;
}

/** One program's macros, as changes over the predefined ones, which all programs share. */
export class MacroTable {
  private readonly predefined: ReadonlyMap<string, MacroEntry>;
  /** Null for a macro that `#undef` removed. */
  private readonly changes = new Map<string, MacroEntry | null>();
  private readonly addedSources: Set<MacroSources>;

  /** The caller adds the rest of `predefined`. */
  constructor({ dialect, predefined, shared = predefined }: SyntaxEnvironment) {
    const sourcesList = shared.map(({ macros }) => macros);
    this.predefined = getEntries(shared, sourcesList);
    this.addedSources = new Set(sourcesList);
    this.addSources(LANGUAGE_MACROS[dialect]);
  }

  /** Does nothing for `sources` that were already added, as an include guard would. */
  addSources(sources: MacroSources): void {
    if (this.addedSources.has(sources)) return;
    this.addedSources.add(sources);
    getEntries(sources, [sources]).forEach((entry, name) => this.changes.set(name, entry));
  }

  addMacro(macro: Macro): void {
    this.changes.set(macro.name, { head: macro.name, replacement: '', macro });
  }

  removeMacro(name: string): void {
    this.changes.set(name, null);
  }

  /** Returns the macros that the source itself has defined. */
  listDefinitions(): MacroSources {
    const sources: Record<string, string> = {};
    this.changes.forEach((entry) => {
      if (!entry?.macro || entry.macro.isPredefined) return;
      const { name, parameters, isVariadic, body } = entry.macro;
      sources[parameters ? `${name}(${parameters.join()}${isVariadic ? '...' : ''})` : name] = joinTokens(body);
    });
    return sources;
  }

  hasMacro(name: string): boolean {
    return this.findMacro(name) !== undefined;
  }

  findMacro(name: string): Macro | undefined {
    const change = this.changes.get(name);
    const entry = change === undefined ? this.predefined.get(name) : change;
    if (!entry) return undefined;
    entry.macro ??= parseMacroDefinition(tokenizeSource(`${entry.head} ${entry.replacement}`, 'c').slice(0, -1), true);
    return entry.macro;
  }
}
