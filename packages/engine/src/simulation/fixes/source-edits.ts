import { maskNonCode } from '../../c/syntax';

const PIN_CALL_PATTERN =
  /\b(pinMode|digitalWrite|digitalRead|analogWrite|tone|noTone|attach)\s*\(\s*([^,()]*?)(?=\s*[,()])/g;
const BODY_START_PATTERN = /\s*\(\s*(?:void\s*)?\)\s*\{(?:[ \t]*(?=\r?$))?/m;
const LOOP_START_PATTERN = /\bvoid\s+loop\s*\(\s*(?:void\s*)?\)\s*\{/;
const MACRO_PATTERN = /#\s*define(?:\\\r?\n|.)*/g;
/** Statements that can keep a function from reaching its end. */
const JUMP_PATTERN = /\b(for|while|goto|return)\b/;
const DRAWING_CALL_PATTERN = /\.(setPixelColor|fill|clear|rainbow|draw|print|write)/;
const INDENT = '  ';

interface SourceRange {
  start: number;
  end: number;
}

interface PinReference {
  functionName: string;
  /** The first argument as written, and the offset of its end. */
  argument: string;
  argumentEnd: number;
  /** The literal that gives the argument its value: the argument itself, or the value of the constant that it names. */
  literal: (SourceRange & { text: string }) | undefined;
}

function replaceRange(source: string, { start, end }: SourceRange, text: string): string {
  return source.slice(0, start) + text + source.slice(end);
}

function insertLine(source: string, offset: number, text: string): string {
  return replaceRange(source, { start: offset, end: offset }, (source.includes('\r\n') ? '\r\n' : '\n') + text);
}

function getMatchEnd(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** Finds the pin literal of a macro, or of a variable that is written only once. */
function findConstantLiteral(code: string, name: string): PinReference['literal'] {
  if (!/^\w+$/.test(name)) return undefined;
  const writes = code.match(
    new RegExp(`define\\s+${name}\\b|\\b${name}\\s*([-+*/]?=(?!=)|\\+\\+|--)|(\\+\\+|--)${name}\\b`, 'g'),
  );
  const definition = new RegExp(
    `(?:define\\s+${name}\\s+|\\b${name}\\s*=\\s*)(A?\\d+)(?=[ \\t]*([;,]|\\r?$))`,
    'm',
  ).exec(code);
  if (!definition || writes?.length !== 1) return undefined;
  const end = getMatchEnd(definition);
  return { text: definition[1], start: end - definition[1].length, end };
}

function listPinReferences(code: string): PinReference[] {
  const literalsByName = new Map<string, PinReference['literal']>();
  return Array.from(code.matchAll(PIN_CALL_PATTERN), (match) => {
    const [, functionName, argument] = match;
    const argumentEnd = getMatchEnd(match);
    const reference = { functionName, argument, argumentEnd };
    if (/^A?\d+$/.test(argument)) {
      return { ...reference, literal: { text: argument, start: argumentEnd - argument.length, end: argumentEnd } };
    }
    if (!literalsByName.has(argument)) literalsByName.set(argument, findConstantLiteral(code, argument));
    return { ...reference, literal: literalsByName.get(argument) };
  });
}

export function prependToFunction(source: string, name: 'setup' | 'loop', statement: string): string | null {
  const pattern = new RegExp(`\\bvoid\\s+${name}${BODY_START_PATTERN.source}`, 'm');
  const bodyStart = pattern.exec(maskNonCode(source));
  return bodyStart && insertLine(source, getMatchEnd(bodyStart), INDENT + statement);
}

/** Changes the pin's `pinMode(…, INPUT)`, or adds a call if it has none. Null where another call could undo that. */
export function setPinModeInSource(source: string, pinName: string, mode: 'OUTPUT' | 'INPUT_PULLUP'): string | null {
  const code = maskNonCode(source);
  const allReferences = listPinReferences(code);
  const references = allReferences.filter(({ literal }) => literal?.text === pinName);
  const isModeCall = ({ functionName }: PinReference): boolean => functionName === 'pinMode';
  const modeCalls = references.filter(isModeCall);
  if (modeCalls.length > 1 || allReferences.some((reference) => isModeCall(reference) && !reference.literal)) {
    return null;
  }
  if (modeCalls.length === 0) {
    return prependToFunction(source, 'setup', `pinMode(${references.at(0)?.argument ?? pinName}, ${mode});`);
  }
  const start = modeCalls[0].argumentEnd;
  const modeArgument = /^\s*,\s*INPUT\b/.exec(code.slice(start));
  return modeArgument && replaceRange(source, { start, end: start + modeArgument[0].length }, `, ${mode}`);
}

/** Null if the sketch computes any of its pins, since that one could be `fromPinName` too. */
export function replacePinInSource(source: string, fromPinName: string, toPinName: string): string | null {
  const literals = listPinReferences(maskNonCode(source)).map(({ literal }) => literal);
  const ranges = [...new Set(literals)].flatMap((literal) => (literal?.text === fromPinName ? literal : []));
  if (ranges.length === 0 || literals.includes(undefined)) return null;
  return ranges
    .sort((left, right) => right.start - left.start)
    .reduce((edited, range) => replaceRange(edited, range, toPinName), source);
}

/** Adds a delay after `line`, if that holds one unconditional `digitalWrite` and nothing else. */
export function addDelayAfterWrite(source: string, line: number, durationMs: number): string | null {
  const code = maskNonCode(source).split('\n').slice(0, line).join('\n').replace(/\r$/, '');
  const lineStart = code.lastIndexOf('\n') + 1;
  const write = /^([ \t]*)digitalWrite\s*\([^;]*;\s*$/.exec(code.slice(lineStart));
  if (!write || !/[;{}]$/.test(code.slice(0, lineStart).trimEnd())) return null;
  return insertLine(source, code.length, `${write[1]}delay(${durationMs});`);
}

/** Returns the offset of the brace that closes the block whose content begins at `start`, or -1. */
function findBlockEnd(code: string, start: number): number {
  let depth = 1;
  for (let offset = start; offset < code.length; offset++) {
    if (code[offset] === '{') depth++;
    else if (code[offset] === '}' && --depth === 0) return offset;
  }
  return -1;
}

/**
 * Adds a delay at the end of `loop()`, if the run stopped on `stoppedLine` in its body and every iteration reaches that
 * end.
 */
export function appendDelayToLoop(source: string, stoppedLine: number, durationMs: number): string | null {
  const code = maskNonCode(source);
  const loopStart = LOOP_START_PATTERN.exec(code);
  const end = loopStart ? findBlockEnd(code, getMatchEnd(loopStart)) : -1;
  if (!loopStart || end < 0) return null;
  const getLine = (offset: number): number => code.slice(0, offset).split('\n').length;
  if (stoppedLine < getLine(loopStart.index) || stoppedLine > getLine(end)) return null;
  const macros = code.match(MACRO_PATTERN) ?? [];
  if ([code.slice(loopStart.index, end), ...macros].some((text) => JUMP_PATTERN.test(text))) return null;
  const statement = `delay(${durationMs});`;
  const lastLineBreak = /\r?\n[ \t]*$/.exec(source.slice(0, end));
  if (lastLineBreak) return insertLine(source, lastLineBreak.index, INDENT + statement);
  return replaceRange(source, { start: end, end }, `${statement} `);
}

/** Replaces the constant `fromText`, in any case. Null unless the code holds it exactly once. */
export function replaceConstant(source: string, fromText: string, toText: string): string | null {
  const matches = Array.from(maskNonCode(source).matchAll(new RegExp(`\\b${fromText}\\b`, 'gi')));
  if (matches.length !== 1) return null;
  return replaceRange(source, { start: matches[0].index, end: matches[0].index + fromText.length }, toText);
}

/** Adds `statement` after each run of lines that only call methods of `objectName`, if one of them draws. */
export function addAfterDrawing(source: string, objectName: string, statement: string): string | null {
  const code = maskNonCode(source);
  const call = `${objectName}\\.\\w+\\([^;{}]*;`;
  const runs = Array.from(code.matchAll(new RegExp(`^([ \\t]*)${call}(?:\\s*${call})*[ \\t]*(?=\\r?$)`, 'gm'))).filter(
    (run) => DRAWING_CALL_PATTERN.test(run[0]) && /[;{}:]$/.test(code.slice(0, run.index).trimEnd()),
  );
  if (runs.length === 0) return null;
  return runs.reduceRight((edited, run) => insertLine(edited, getMatchEnd(run), run[1] + statement), source);
}

/** Adds `statement` after the first unconditional call of `init` or `begin` on `objectName`. */
export function addAfterStart(source: string, objectName: string, statement: string): string | null {
  const call = new RegExp(`[;{}]\\s*?([ \\t]*)${objectName}\\.(?:init|begin)\\([^;{}]*;`).exec(maskNonCode(source));
  if (!call) return null;
  const trailingComment = /^[ \t]*\/\/.*/.exec(source.slice(getMatchEnd(call)));
  return insertLine(source, getMatchEnd(call) + (trailingComment?.[0].length ?? 0), call[1] + statement);
}
