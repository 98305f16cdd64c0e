import type { Dialect, HeaderSymbols, SyntaxEnvironment } from '../environment';
import { tokenizeSource } from '../lexer/lexer';
import type { Macro, Token } from '../lexer/token';
import { ParseError } from '../parse-error';

type MacroSources = HeaderSymbols['macros'];

/** The engine has no clock, so every program is built at the epoch. */
const COMMON_MACROS = { __LINE__: '', __DATE__: '"Jan  1 1970"', __TIME__: '"00:00:00"', __STDC__: '1' };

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
  definition: string;
  macro: Macro | null;
}

const entriesBySources = new WeakMap<MacroSources, Map<string, MacroEntry>>();

function getEntries(sources: MacroSources): Map<string, MacroEntry> {
  let entries = entriesBySources.get(sources);
  if (!entries) {
    entries = new Map();
    for (const head of Object.keys(sources)) {
      entries.set(head.split('(')[0], { definition: `${head} ${sources[head]}`, macro: null });
    }
    entriesBySources.set(sources, entries);
  }
  return entries;
}

const predefinedEntries = new WeakMap<SyntaxEnvironment, Map<string, MacroEntry>>();

function getPredefinedEntries(environment: SyntaxEnvironment): Map<string, MacroEntry> {
  let entries = predefinedEntries.get(environment);
  if (!entries) {
    const sources = environment.predefined.map(({ macros }) => macros);
    entries = getEntries(Object.assign({}, LANGUAGE_MACROS[environment.dialect], ...sources));
    predefinedEntries.set(environment, entries);
  }
  return entries;
}

/** One program's macros, as changes over the predefined ones, which all programs share. */
export class MacroTable {
  private readonly predefined: ReadonlyMap<string, MacroEntry>;
  /** Null for a macro that `#undef` removed. */
  private readonly changes = new Map<string, MacroEntry | null>();
  private readonly addedSources: Set<MacroSources>;

  constructor(environment: SyntaxEnvironment) {
    this.predefined = getPredefinedEntries(environment);
    this.addedSources = new Set(environment.predefined.map(({ macros }) => macros));
  }

  /** Does nothing for `sources` that it has seen, as an include guard would. */
  addSources(sources: MacroSources): void {
    if (this.addedSources.has(sources)) return;
    this.addedSources.add(sources);
    getEntries(sources).forEach((entry, name) => this.changes.set(name, entry));
  }

  addMacro(macro: Macro): void {
    this.changes.set(macro.name, { definition: '', macro });
  }

  removeMacro(name: string): void {
    this.changes.set(name, null);
  }

  hasMacro(name: string): boolean {
    return this.findMacro(name) !== undefined;
  }

  findMacro(name: string): Macro | undefined {
    const change = this.changes.get(name);
    const entry = change === undefined ? this.predefined.get(name) : change;
    if (!entry) return undefined;
    entry.macro ??= parseMacroDefinition(tokenizeSource(entry.definition, 'c').slice(0, -1), true);
    return entry.macro;
  }
}
