import type { FileLine } from '../c';
import { IO_PIN_NAMES } from '../circuit';
import { maskText } from '../code-assist/mask-text';
import type { Program } from '../simulation';

/** The code from which a part was read. */
export interface SourceReference extends FileLine {
  code: string;
}

/** A pin number, with the names through which an expression reaches it and the offset at which it is written. */
export interface PinConstant {
  value: number;
  names: string[];
  offset: number;
}

interface Definition {
  valueText: string;
  offset: number;
}

const MACRO_PATTERN = /#[ \t]*define[ \t]+(\w+)[ \t]+(\S.*)/g;
const ASSIGNMENT_PATTERN = /\b(\w+)\s*(?:\[[^\]\n]*\]\s*)*=(?!=)\s*(\{(?:[^{};]|\{[^{};]*\}){0,1000}\}|[^;,)]+)/g;
const MODIFICATION_PATTERN = /\b(\w+)\s*(?:\+\+|--|[-+*/]=)|(?:\+\+|--)\s*(\w+)/g;
const MAX_ALIAS_DEPTH = 3;
/** Bounds the work for each call in a sketch that is one long line. */
const MAX_CONTEXT_LENGTH = 200;

/** The text of all files of a sketch. It has the macro names and the comments that the compiled program has lost. */
export class SketchText {
  readonly text: string;
  /** `text` without its comments and the contents of its literals. */
  readonly code: string;
  private readonly fileStarts: { file?: string; offset: number }[] = [];
  /** Null for a name whose value changes. */
  private readonly definitions = new Map<string, Definition | null>();

  constructor({ source, files = [] }: Program) {
    this.text = '';
    for (const { name, text } of [{ name: undefined, text: source ?? '' }, ...files]) {
      this.fileStarts.unshift({ file: name, offset: this.text.length });
      this.text += `${text}\n`;
    }
    this.code = maskText(this.text);
    for (const match of [...this.code.matchAll(MACRO_PATTERN), ...this.code.matchAll(ASSIGNMENT_PATTERN)]) {
      const [{ length }, name, valueText] = match;
      const offset = match.index + length - valueText.length;
      this.definitions.set(name, this.definitions.has(name) ? null : { valueText, offset });
    }
    for (const match of this.code.matchAll(MODIFICATION_PATTERN)) this.definitions.set(match[1] ?? match[2], null);
  }

  /**
   * Lists the constants that `expression` can evaluate to. An array with a computed index represents all its elements.
   */
  resolveConstants(expression: string, offset: number, names: string[] = []): PinConstant[] {
    const [, name = '', subscript] = /^(\w+)(?:\[(.*)\])?$/.exec(expression.replace(/[\s(){}]/g, '')) ?? [];
    const value = /^\d+$/.test(name) ? Number(name) : IO_PIN_NAMES.indexOf(name === 'LED_BUILTIN' ? '13' : name);
    if (value >= 0) return [{ value, names: name === 'LED_BUILTIN' ? [...names, name] : names, offset }];
    const definition = this.definitions.get(name);
    if (!definition || names.length === MAX_ALIAS_DEPTH) return [];
    const elements = [...definition.valueText.matchAll(/[^,]+/g)];
    return (elements.length > IO_PIN_NAMES.length ? [] : elements)
      .filter((_, index) => Number.isNaN(Number(subscript)) || index === Number(subscript))
      .flatMap((element) => this.resolveConstants(element[0], definition.offset + element.index, [...names, name]));
  }

  /** Returns the offsets at which the line starts and ends. */
  getLineRange({ file, line }: FileLine): [start: number, end: number] {
    let start = this.fileStarts.find((fileStart) => fileStart.file === file)?.offset ?? 0;
    for (let count = 1; count < line; count++) start = this.text.indexOf('\n', start) + 1;
    return [start, this.text.indexOf('\n', start)];
  }

  /** Returns the comment between `offset` and the end of its line. */
  getComment(offset: number): string {
    return /^.*?\/[/*](.*)/.exec(this.text.slice(offset, offset + MAX_CONTEXT_LENGTH))?.[1] ?? '';
  }

  /** Returns the name of the variable to which the expression at `offset` is assigned. */
  findAssignedName(offset: number): string | undefined {
    return /\b(\w+)\s*=\s*$/.exec(this.code.slice(Math.max(offset - MAX_CONTEXT_LENGTH, 0), offset))?.[1];
  }

  /** Refers to the statement or declarator at `offset`, without its type. */
  createReference(offset: number): SourceReference {
    const { file, offset: fileOffset = 0 } = this.fileStarts.find((fileStart) => fileStart.offset <= offset) ?? {};
    const lines = this.code.slice(fileOffset, offset).split('\n');
    const before = lines[lines.length - 1].split(';').pop() ?? '';
    const [after] = this.code.slice(offset, this.code.indexOf('\n', offset)).split(';');
    const declarator = /\b\w+\s*=\s*$/.exec(before)?.[0];
    const statement = declarator ? declarator + after.split(',')[0] : before + after;
    const code = statement
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^#define |^(\w+ )+(?=\w)/, '');
    return { file, line: lines.length, code };
  }
}
