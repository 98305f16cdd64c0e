import { IO_PIN_NAMES } from '../parts';
import type { Message, MessageParams } from '../diagnostics';
import {
  BLOCKS_FORMAT_VERSION,
  EXTENDED_FORMAT_VERSION,
  MAX_BLOCK_COUNT,
  MAX_BLOCK_DEPTH,
  MAX_NAME_LENGTH,
  MAX_NUMBER_MAGNITUDE,
  MAX_TEXT_LENGTH,
  MAX_VARIABLE_COUNT,
  type Block,
  type BlockProgram,
  type BlockType,
  type Literal,
  type SlotValue,
} from './block-program';
import { BLOCK_DEFINITIONS, isBlockType, listSlotDefinitions } from './definitions';
import { acceptsValueBlock, NAME_KINDS, type BlockShape, type SlotDefinition } from './definitions/block-definition';
import { listNameSlots } from './names';
import { ARGUMENT_SLOT_NAMES, listBlocks, listNames, listParameters, PARAMETER_SLOT_NAMES } from './tree';

const MAX_ID_LENGTH = 40;

export type BlockValidationResult = { program: BlockProgram } | { error: Message };

class InvalidProgramError extends Error {
  constructor(readonly reason: Message) {
    super(`invalid block program: ${JSON.stringify(reason)}`);
  }
}

function rejectProgram(key: string, params?: MessageParams): never {
  throw new InvalidProgramError({ messageKey: `blocks:invalid.${key}`, params });
}

function isRecord(json: unknown): json is Record<string, unknown> {
  return typeof json === 'object' && json !== null && !Array.isArray(json);
}

function isName(json: unknown): json is string {
  return typeof json === 'string' && json.trim() !== '' && json.length <= MAX_NAME_LENGTH;
}

function readList(json: unknown, field: string): unknown[] {
  return Array.isArray(json) ? json : rejectProgram('field', { field });
}

export function acceptsLiteral(slot: SlotDefinition, json: unknown): json is Literal {
  const isNumber = typeof json === 'number' && Math.abs(json) <= MAX_NUMBER_MAGNITUDE;
  switch (slot.kind) {
    case 'number':
      return isNumber;
    case 'condition':
    case 'level':
      return typeof json === 'boolean';
    case 'any':
      return isNumber || typeof json === 'boolean' || (typeof json === 'string' && json.length <= MAX_TEXT_LENGTH);
    case 'pin':
      return IO_PIN_NAMES.some((pinName) => pinName === json);
    case 'option':
      return slot.options.some((option) => option === json);
    case 'color':
      return typeof json === 'string' && /^#[\da-f]{6}$/.test(json);
    case 'picture':
      return typeof json === 'string' && /^[\da-f]{16}$/.test(json);
    case 'part':
      return typeof json === 'string' && json !== '' && json.length <= MAX_TEXT_LENGTH;
    case 'list':
    case 'variable':
    case 'function':
      return isName(json);
  }
}

/** Rebuilds blocks from untrusted JSON, keeping only known fields, and stops at the first fault or exceeded limit. */
class BlockReader {
  private readonly ids = new Set<string>();

  readBlock(json: unknown, shape: BlockShape, depth: number): Block {
    if (this.ids.size >= MAX_BLOCK_COUNT) rejectProgram('tooManyBlocks', { limit: MAX_BLOCK_COUNT });
    if (depth > MAX_BLOCK_DEPTH) rejectProgram('tooDeep', { limit: MAX_BLOCK_DEPTH });
    if (!isRecord(json) || typeof json.type !== 'string') rejectProgram('field', { field: 'type' });
    const { id, type } = json;
    if (!isBlockType(type)) rejectProgram('unknownType', { type: type.slice(0, MAX_NAME_LENGTH) });
    if (BLOCK_DEFINITIONS[type].shape !== shape) rejectProgram('misplaced', { type });
    if (typeof id !== 'string' || id === '' || id.length > MAX_ID_LENGTH) rejectProgram('field', { field: 'id' });
    if (this.ids.has(id)) rejectProgram('repeated', { name: id });
    this.ids.add(id);

    const block: Block = { id, type };
    for (const [slotName, slot] of listSlotDefinitions(type)) {
      const slotJson = isRecord(json.slots) ? json.slots[slotName] : undefined;
      if (slot.isOptional && slotJson === undefined) break;
      const value = this.readSlot(slot, slotJson, depth) ?? rejectProgram('slot', { type, slot: slotName });
      (block.slots ??= {})[slotName] = value;
    }
    if (BLOCK_DEFINITIONS[type].hasBody) {
      block.body = readList(json.body, 'body').map((statement) => this.readBlock(statement, 'statement', depth + 1));
    } else if (json.body !== undefined) rejectProgram('field', { field: 'body' });
    if (json.branches !== undefined) block.branches = this.readBranches(type, json.branches, depth);
    return block;
  }

  private readSlot(slot: SlotDefinition, json: unknown, depth: number): SlotValue | undefined {
    if (isRecord(json) && acceptsValueBlock(slot)) return this.readBlock(json, 'value', depth + 1);
    return acceptsLiteral(slot, json) ? json : undefined;
  }

  private readBranches(parentType: BlockType, json: unknown, depth: number): Block[] {
    if (parentType !== 'if') rejectProgram('field', { field: 'branches' });
    // In C, each `else if` nests inside the one before it.
    const branches = readList(json, 'branches').map((branch, index) => this.readBlock(branch, 'branch', depth + index));
    if (branches.slice(0, -1).some((branch) => branch.type === 'else')) rejectProgram('misplaced', { type: 'else' });
    return branches;
  }
}

function checkUnique(names: string[]): void {
  const seenNames = new Set<string>();
  for (const name of names) {
    if (seenNames.has(name)) rejectProgram('repeated', { name });
    seenNames.add(name);
  }
}

function checkNames(program: BlockProgram): void {
  checkUnique(program.roots.map((root) => root.type).filter((type) => type !== 'function'));
  const blocks = listBlocks(program.roots);
  for (const kind of NAME_KINDS) {
    const names = listNames(program, kind);
    checkUnique(names);
    for (const [, name] of blocks.flatMap((block) => listNameSlots(block, kind))) {
      if (!names.includes(name)) rejectProgram('unknownName', { name });
    }
  }
  for (const root of program.roots.filter(({ type }) => type === 'function')) {
    checkUnique(listParameters(root));
    for (const { type, slots } of blocks) {
      if (type === 'function' || !slots || slots.function !== root.slots?.function) continue;
      const slot = ARGUMENT_SLOT_NAMES.find(
        (name, index) => name in slots !== PARAMETER_SLOT_NAMES[index] in (root.slots ?? {}),
      );
      if (slot) rejectProgram('slot', { type, slot });
    }
  }
}

function readNames(json: unknown, field: string): string[] {
  const names = readList(json, field);
  if (names.length > MAX_VARIABLE_COUNT) rejectProgram('tooManyVariables', { limit: MAX_VARIABLE_COUNT });
  return names.every(isName) ? names : rejectProgram('field', { field });
}

function readProgram(json: unknown): BlockProgram {
  if (!isRecord(json)) rejectProgram('field', { field: 'blocks' });
  const { formatVersion } = json;
  if (typeof formatVersion === 'number' && formatVersion > EXTENDED_FORMAT_VERSION) rejectProgram('newerFormat');
  if (formatVersion !== BLOCKS_FORMAT_VERSION && formatVersion !== EXTENDED_FORMAT_VERSION) {
    rejectProgram('field', { field: 'formatVersion' });
  }
  const variables = readNames(json.variables, 'variables');

  const reader = new BlockReader();
  const roots = readList(json.roots, 'roots').map((root) => reader.readBlock(root, 'root', 0));
  const program: BlockProgram = { formatVersion, variables, roots };
  if (json.lists !== undefined) program.lists = readNames(json.lists, 'lists');
  checkNames(program);
  return program;
}

/** Checks stored or received JSON, or the result of an edit, against the format and its limits. */
export function validateBlockProgram(json: unknown): BlockValidationResult {
  try {
    return { program: readProgram(json) };
  } catch (error) {
    if (error instanceof InvalidProgramError) return { error: error.reason };
    throw error;
  }
}
