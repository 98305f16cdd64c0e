import type { Message } from '../diagnostics';
import { EXTENDED_FORMAT_VERSION, MAX_NAME_LENGTH, type Block, type BlockProgram } from './block-program';
import { BLOCK_DEFINITIONS, listBlockSlots } from './definitions';
import type { NameKind } from './definitions/block-definition';
import { setParameters } from './parameters';
import { listBlocks, listNames, listParameters, listSlotBlocks, transformProgram } from './tree';

/** Returns the slots through which `block` refers to names of `kind`, each with its name. */
export function listNameSlots(block: Block, kind: NameKind): [slotName: string, name: string][] {
  return listBlockSlots(block).flatMap(([slotName, slot]) =>
    slot.kind === kind ? [[slotName, String(block.slots?.[slotName])]] : [],
  );
}

function setNames(program: BlockProgram, kind: NameKind, names: string[]): BlockProgram {
  if (kind === 'list') return { ...program, formatVersion: EXTENDED_FORMAT_VERSION, lists: names };
  return kind === 'variable' ? { ...program, variables: names } : program;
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

/** Declares a variable or a list, unless it exists. */
export function addName(program: BlockProgram, kind: NameKind, name: string): BlockProgram {
  const names = listNames(program, kind);
  return names.includes(name) ? program : setNames(program, kind, [...names, name]);
}

/** Renames a variable, list or function everywhere, unless another one has `newName`. */
export function replaceName(program: BlockProgram, kind: NameKind, oldName: string, newName: string): BlockProgram {
  const names = listNames(program, kind);
  if (names.includes(newName)) return program;
  const result = transformProgram(program, (block) => {
    const slot = listNameSlots(block, kind).find(([, name]) => name === oldName);
    return slot ? { ...block, slots: { ...block.slots, [slot[0]]: newName } } : block;
  });
  return setNames(
    result,
    kind,
    names.map((name) => (name === oldName ? newName : name)),
  );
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
 * Deletes a function with its calls, or a variable or list with every statement and branch that sets or reads it. The statements
 * in the body of a deleted statement or branch remain.
 */
export function deleteName(program: BlockProgram, kind: NameKind, name: string): BlockProgram {
  const isDeleted = (block: Block): boolean => usesName(block, kind, name);
  const withoutParameter = program.roots
    .filter((root) => kind === 'variable' && listParameters(root).includes(name))
    .reduce(
      (edited, root) =>
        setParameters(
          edited,
          root,
          listParameters(root).filter((other) => other !== name),
        ),
      program,
    );
  const result = transformProgram(withoutParameter, (block) => {
    const { shape } = BLOCK_DEFINITIONS[block.type];
    if (shape === 'root' && isDeleted(block)) return [];
    return shape === 'statement' ? deleteClauses(block, isDeleted) : block;
  });
  return setNames(
    result,
    kind,
    listNames(program, kind).filter((other) => other !== name),
  );
}
