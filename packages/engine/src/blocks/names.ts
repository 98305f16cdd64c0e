import type { Message } from '../diagnostics';
import { MAX_NAME_LENGTH, type Block, type BlockProgram } from './block-program';
import { BLOCK_DEFINITIONS } from './definitions';
import type { NameKind } from './definitions/block-definition';
import { listBlocks, listFunctionNames, listSlotBlocks, transformProgram } from './tree';

// A block refers to a variable or a function through the slot that is named after the kind.

export function listNames(program: BlockProgram, kind: NameKind): string[] {
  return kind === 'variable' ? program.variables : listFunctionNames(program);
}

/** Returns typed text as a name: trimmed, with single spaces and composed accents. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns why `name` cannot join `existingNames`, or null if it can. */
export function findNameError(name: string, existingNames: string[]): Message | null {
  if (name === '') return { messageKey: 'blocks:names.empty' };
  if (name.length > MAX_NAME_LENGTH) return { messageKey: 'blocks:names.tooLong', params: { limit: MAX_NAME_LENGTH } };
  const duplicate = existingNames.find((existingName) => existingName.toLowerCase() === name.toLowerCase());
  return duplicate === undefined ? null : { messageKey: 'blocks:names.duplicate', params: { name: duplicate } };
}

/** Whether `block` or a value in its slots, at any depth, refers to `name`. */
function usesName(block: Block, kind: NameKind, name: string): boolean {
  return [block, ...listBlocks(listSlotBlocks(block))].some(({ slots }) => slots?.[kind] === name);
}

/** Counts the roots, statements and branches that `deleteName` removes for their use of `name`. */
export function countNameUses(program: BlockProgram, kind: NameKind, name: string): number {
  return listBlocks(program.roots).filter(
    (block) => BLOCK_DEFINITIONS[block.type].shape !== 'value' && usesName(block, kind, name),
  ).length;
}

export function addVariable(program: BlockProgram, name: string): BlockProgram {
  return program.variables.includes(name) ? program : { ...program, variables: [...program.variables, name] };
}

/** Renames a variable or function everywhere, unless another one has `newName`. */
export function replaceName(program: BlockProgram, kind: NameKind, oldName: string, newName: string): BlockProgram {
  if (listNames(program, kind).includes(newName)) return program;
  const result = transformProgram(program, (block) =>
    block.slots?.[kind] === oldName ? { ...block, slots: { ...block.slots, [kind]: newName } } : block,
  );
  if (kind === 'function') return result;
  return { ...result, variables: program.variables.map((name) => (name === oldName ? newName : name)) };
}

/** Returns what remains of `statement` without the clauses, itself or its branches, that match `isDeleted`. */
function deleteClauses(statement: Block, isDeleted: (clause: Block) => boolean): Block | Block[] {
  const clauses = [statement, ...(statement.branches ?? [])];
  const deletedClauses = clauses.filter(isDeleted);
  if (deletedClauses.length === 0) return statement;
  const listBodies = (blocks: Block[]): Block[] => blocks.flatMap(({ body }) => body ?? []);
  const [head, ...branches] = clauses.filter((clause) => !deletedClauses.includes(clause));
  if (!head || head.type === 'else') return listBodies(clauses);
  return [{ ...head, type: 'if', branches }, ...listBodies(deletedClauses)];
}

/**
 * Deletes a function with its calls, or a variable with every statement and branch that sets or reads it. The statements
 * in the body of a deleted statement or branch remain.
 */
export function deleteName(program: BlockProgram, kind: NameKind, name: string): BlockProgram {
  const isDeleted = (block: Block): boolean => usesName(block, kind, name);
  const result = transformProgram(program, (block) => {
    const { shape } = BLOCK_DEFINITIONS[block.type];
    if (shape === 'root' && isDeleted(block)) return [];
    return shape === 'statement' ? deleteClauses(block, isDeleted) : block;
  });
  if (kind === 'function') return result;
  return { ...result, variables: program.variables.filter((variableName) => variableName !== name) };
}
