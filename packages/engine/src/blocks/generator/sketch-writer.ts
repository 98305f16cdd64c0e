import { isBlock, type Block, type BlockProgram } from '../block-program';
import { BLOCK_DEFINITIONS, isLevelSlot } from '../definitions';
import { getSlot, getTextSlot, listBlocks, listFunctionNames } from '../tree';
import { convertToBoolean, convertToInteger, convertToNumber } from './conversions';
import { createLevelLiteral, createLiteral, createPrimary, type Expression, type ValueRange } from './expression';
import type { HelperName } from './helper-functions';
import { IdentifierAllocator } from './identifier-allocator';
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

/** What block definitions generate into: the lines of a function, and what those lines need from the sketch. */
export class SketchWriter {
  readonly identifiers = new IdentifierAllocator();
  readonly assignments = new Map<string, Expression[]>();
  readonly pinModes = new Map<string, PinMode>();
  readonly servoIdentifiers = new Map<string, string>();
  readonly helperNames = new Set<string>();
  usesSerial = false;
  printedTextLength = 0;

  private readonly variableIdentifiers = new Map<string, string>();
  private readonly functionIdentifiers = new Map<string, string>();
  private readonly counterRanges = new Map<string, ValueRange>();
  private lines: SourceLine[] = [];
  private depth = 0;

  constructor(
    program: BlockProgram,
    private readonly variableTypes: VariableTypes,
  ) {
    for (const name of program.variables) this.variableIdentifiers.set(name, this.identifiers.allocateIdentifier(name));
    for (const name of listFunctionNames(program)) {
      this.functionIdentifiers.set(name, this.identifiers.allocateIdentifier(name, 'myFunction'));
    }
  }

  /** Returns the lines between the braces of the C function for `root`. */
  generateBody(root: Block | undefined): SourceLine[] {
    this.lines = [];
    if (root) this.writeBody(root);
    return this.lines;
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

  getVariable(name: string): Expression {
    const type = this.variableTypes.get(name) ?? UNKNOWN_VARIABLE_TYPE;
    const range = this.counterRanges.get(name) ?? type.range;
    return createPrimary(getIdentifier(this.variableIdentifiers, name), getVariableCType(type), range);
  }

  /** Runs `write` knowing that the variable of `countBlock` lies in `range`, unless the block's body may assign it. */
  withCounterRange(countBlock: Block, range: ValueRange, write: () => void): void {
    const name = getTextSlot(countBlock, 'variable');
    const mayAssign = (block: Block): boolean =>
      block.type === 'call' || (block.type !== 'variable' && block.slots?.variable === name);
    if (!listBlocks(countBlock.body ?? []).some(mayAssign)) this.counterRanges.set(name, range);
    write();
    this.counterRanges.delete(name);
  }

  getFunctionIdentifier(block: Block): string {
    return getIdentifier(this.functionIdentifiers, getTextSlot(block, 'function'));
  }

  recordAssignment(name: string, value: Expression): void {
    const values = this.assignments.get(name);
    if (values) values.push(value);
    else this.assignments.set(name, [value]);
  }

  requireHelper(name: HelperName): HelperName {
    this.helperNames.add(name);
    return name;
  }

  requireServo(pinName: string): string {
    const identifier = this.servoIdentifiers.get(pinName) ?? this.identifiers.allocateIdentifier(`servo ${pinName}`);
    this.servoIdentifiers.set(pinName, identifier);
    return identifier;
  }

  private writeBody(block: Block): void {
    this.depth++;
    this.writeBlocks(block.body);
    this.depth--;
  }

  private writeBlocks(blocks: Block[] = []): void {
    for (const block of blocks) {
      const definition = BLOCK_DEFINITIONS[block.type];
      if (definition.shape !== 'root') definition.generate(block, this);
    }
  }
}

function getIdentifier(identifiers: Map<string, string>, name: string): string {
  const identifier = identifiers.get(name);
  if (identifier === undefined) throw new RangeError(`name must be declared in the program, received "${name}"`);
  return identifier;
}
