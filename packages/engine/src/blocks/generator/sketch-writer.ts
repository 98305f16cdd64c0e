import { isBlock, type Block, type BlockProgram, type BlockType } from '../block-program';
import { BLOCK_DEFINITIONS, isLevelSlot } from '../definitions';
import { NAME_KINDS, type NameKind } from '../definitions/block-definition';
import { getSlot, getTextSlot, listBlocks, listNames } from '../tree';
import { convertToBoolean, convertToInteger, convertToNumber, convertToString } from './conversions';
import {
  createLevelLiteral,
  createLiteral,
  createPrimary,
  getValueType,
  type Expression,
  type ValueRange,
} from './expression';
import type { HelperName } from './helper-functions';
import { IdentifierAllocator } from './identifier-allocator';
import type { PartResolver } from './part-resolver';
import { getVariableCType, UNKNOWN_VARIABLE_TYPE, type VariableTypes } from './variable-types';

/** When blocks use one pin in several ways, the later mode wins: an output can still be read back. */
const PIN_MODES = ['INPUT', 'INPUT_PULLUP', 'OUTPUT'] as const;
export type PinMode = (typeof PIN_MODES)[number];

export const INDENT = '  ';

export interface SourceLine {
  text: string;
  /** The block whose statement is on this line. */
  block?: Block;
  /** The block that this line belongs to without being a step of it, such as its closing brace. */
  owner?: Block;
}

/** What a global needs from the sketch. */
export interface Declaration {
  header?: string;
  globals: string[];
  setup?: string[];
  /** A statement that must run every millisecond. */
  tick?: string;
}

export interface GeneratorOptions {
  /** Passes each list index through `__checkListIndex`, which only the simulator has. No line number changes. */
  hasIndexChecks?: boolean;
}

/** Before these, as before a wait, whatever has been drawn must be visible. */
const PAUSING_TYPES: readonly BlockType[] = ['while', 'call', 'result', 'return', 'readLine'];

function mayPause(block: Block): boolean {
  return listBlocks([block]).some(({ type }) => BLOCK_DEFINITIONS[type].isWait || PAUSING_TYPES.includes(type));
}

/** Names what has an inferred type: a variable, a list's items or a function's result. */
function getStorageKey(kind: NameKind, name: string): string {
  return `${kind} ${name}`;
}

export function listStorageKeys(program: BlockProgram): string[] {
  return NAME_KINDS.flatMap((kind) => listNames(program, kind).map((name) => getStorageKey(kind, name)));
}

/** What block definitions generate into: the lines of a function, and what those lines need from the sketch. */
export class SketchWriter {
  readonly identifiers = new IdentifierAllocator();
  readonly assignments = new Map<string, Expression[]>();
  readonly pinModes = new Map<string, PinMode>();
  readonly declarations = new Map<string, Declaration & { identifier: string }>();
  readonly helperNames = new Set<string>();
  readonly blocks: readonly Block[];
  /** The root whose body is being written. */
  root?: Block;
  usesSerial = false;
  printedTextLength = 0;

  private readonly identifiersByKey = new Map<string, string>();
  private readonly counterRanges = new Map<string, ValueRange>();
  private readonly deferredStatements = new Set<string>();
  private lines: SourceLine[] = [];
  private depth = 0;

  constructor(
    readonly program: BlockProgram,
    private readonly variableTypes: VariableTypes,
    readonly parts: PartResolver,
    readonly options: GeneratorOptions = {},
  ) {
    this.blocks = listBlocks(program.roots);
    for (const kind of NAME_KINDS) {
      for (const name of listNames(program, kind)) {
        const identifier = this.identifiers.allocateIdentifier(name, kind === 'function' ? 'myFunction' : undefined);
        this.identifiersByKey.set(getStorageKey(kind, name), identifier);
      }
    }
  }

  /** Returns the lines between the braces of the C function for `root`. */
  generateBody(root: Block | undefined): SourceLine[] {
    this.lines = [];
    this.root = root;
    if (root) this.writeBody(root);
    return this.lines;
  }

  /** Has `statement` written once, after the blocks that follow without a pause. */
  deferStatement(statement: string): void {
    this.deferredStatements.add(statement);
  }

  writeStep(block: Block, code: string): void {
    this.lines.push({ text: INDENT.repeat(this.depth) + code, block });
  }

  writeSupportLine(owner: Block, code: string): void {
    this.lines.push({ text: INDENT.repeat(this.depth) + code, owner });
  }

  /** Writes `header {` and the body of `block`, and leaves the brace open for a following branch. */
  writeClause(block: Block, header: string): void {
    this.writeStep(block, `${header} {`);
    this.writeBody(block);
  }

  writeCompound(block: Block, header: string): void {
    this.writeClause(block, header);
    this.writeBlocks(block.branches);
    this.writeSupportLine(block, '}');
  }

  getValue(block: Block, slotName: string): Expression {
    const value = getSlot(block, slotName);
    if (typeof value === 'boolean' && isLevelSlot(block, slotName)) return createLevelLiteral(value);
    if (!isBlock(value)) return createLiteral(value);
    const definition = BLOCK_DEFINITIONS[value.type];
    if (definition.shape !== 'value') throw new TypeError(`slot ${slotName} holds the non-value block ${value.type}`);
    return definition.generate(value, this);
  }

  getNumber(block: Block, slotName: string): Expression {
    return convertToNumber(this.getValue(block, slotName));
  }

  getInteger(block: Block, slotName: string): Expression {
    return convertToInteger(this.getValue(block, slotName));
  }

  getBoolean(block: Block, slotName: string): Expression {
    return convertToBoolean(this.getValue(block, slotName));
  }

  /** Returns the code for a pin slot. A fixed pin gets `mode` in `setup`. */
  getPin(block: Block, slotName: string, mode?: PinMode): string {
    const pinName = getSlot(block, slotName);
    if (typeof pinName !== 'string') return this.getInteger(block, slotName).code;
    const currentMode = this.pinModes.get(pinName) ?? 'INPUT';
    if (mode && PIN_MODES.indexOf(mode) >= PIN_MODES.indexOf(currentMode)) this.pinModes.set(pinName, mode);
    return pinName;
  }

  /** Returns the identifier of a name, with the type of what it holds or returns. */
  getStoredValue(kind: NameKind, name: string): Expression {
    const key = getStorageKey(kind, name);
    const identifier = this.identifiersByKey.get(key);
    if (identifier === undefined) throw new RangeError(`name must be declared in the program, received "${name}"`);
    const type = this.variableTypes.get(key) ?? UNKNOWN_VARIABLE_TYPE;
    return createPrimary(identifier, getVariableCType(type), type.range);
  }

  getVariable(name: string): Expression {
    const variable = this.getStoredValue('variable', name);
    return { ...variable, range: this.counterRanges.get(name) ?? variable.range };
  }

  /** Runs `write` knowing that the variable of `countBlock` lies in `range`, unless the block's body may assign it. */
  withCounterRange(countBlock: Block, range: ValueRange, write: () => void): void {
    const name = getTextSlot(countBlock, 'variable');
    const mayAssign = (block: Block): boolean =>
      block.slots?.function !== undefined || (block.type !== 'variable' && block.slots?.variable === name);
    if (!listBlocks(countBlock.body ?? []).some(mayAssign)) this.counterRanges.set(name, range);
    write();
    this.counterRanges.delete(name);
  }

  getFunctionIdentifier(block: Block): string {
    return this.getStoredValue('function', getTextSlot(block, 'function')).code;
  }

  getFunctionRoot(call: Block): Block {
    return this.program.roots.find(({ slots }) => slots?.function === call.slots?.function) ?? call;
  }

  /** Records that `value` is stored under a name, and returns it converted to the type there. */
  assignValue(kind: NameKind, name: string, value: Expression): Expression {
    const key = getStorageKey(kind, name);
    const values = this.assignments.get(key);
    if (values) values.push(value);
    else this.assignments.set(key, [value]);
    return this.getStoredValue(kind, name).cType === 'String' && getValueType(value) !== 'text'
      ? convertToString(value)
      : value;
  }

  requireHelper(name: HelperName): HelperName {
    this.helperNames.add(name);
    return name;
  }

  /** Declares a global once for each `owner` and `purpose`, and returns its identifier, which is named after both. */
  requireDeclaration(
    owner: { id: string; label?: string },
    purpose: string,
    declare: (identifier: string) => Declaration,
  ): string {
    const key = `${owner.id}:${purpose}`;
    const known = this.declarations.get(key);
    if (known) return known.identifier;
    const identifier = this.identifiers.allocateIdentifier(
      `${owner.label ?? owner.id.replace(/(\D)1$/, '$1')} ${purpose}`,
      'part',
    );
    this.declarations.set(key, { ...declare(identifier), identifier });
    return identifier;
  }

  private writeBody(block: Block): void {
    // What an earlier branch has deferred is still due after the statement.
    const outerStatements = [...this.deferredStatements];
    this.deferredStatements.clear();
    this.depth++;
    this.writeBlocks(block.body);
    if (this.deferredStatements.size > 0 && (block === this.root || mayPause(block))) this.writeDeferredStatements();
    this.depth--;
    outerStatements.forEach((statement) => this.deferStatement(statement));
  }

  private writeBlocks(blocks: Block[] = []): void {
    for (const block of blocks) {
      const definition = BLOCK_DEFINITIONS[block.type];
      if (this.deferredStatements.size > 0 && definition.shape === 'statement' && mayPause(block)) {
        this.writeDeferredStatements();
      }
      if (definition.shape !== 'root') definition.generate(block, this);
    }
  }

  private writeDeferredStatements(): void {
    for (const statement of this.deferredStatements) this.lines.push({ text: INDENT.repeat(this.depth) + statement });
    this.deferredStatements.clear();
  }
}
