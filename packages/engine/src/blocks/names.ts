import type { Message } from '../diagnostics';
import { isBlock, MAX_NAME_LENGTH, type Block, type BlockProgram } from './block-program';
import { getSlotDefinition } from './definitions';
import type { NameKind } from './definitions/block-definition';
import { listBlocks, listFunctionNames, transformProgram } from './tree';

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

export function countNameUses(program: BlockProgram, kind: NameKind, name: string): number {
  return listBlocks(program.roots).filter((block) => block.slots?.[kind] === name).length;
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

function resetVariableReads(block: Block, name: string): Block {
  let result = block;
  for (const [slotName, value] of Object.entries(block.slots ?? {})) {
    if (!isBlock(value) || value.slots?.variable !== name) continue;
    result = {
      ...result,
      slots: { ...result.slots, [slotName]: getSlotDefinition(block.type, slotName).defaultValue },
    };
  }
  return result;
}

/**
 * Deletes a function with its calls, or a variable with the statements that assign it. A `count` block leaves its body
 * behind, and a slot that read the variable returns to its default.
 */
export function deleteName(program: BlockProgram, kind: NameKind, name: string): BlockProgram {
  const result = transformProgram(program, (block) => {
    if (block.slots?.[kind] === name && block.type !== 'variable') {
      return block.type === 'count' ? (block.body ?? []) : [];
    }
    return kind === 'variable' ? resetVariableReads(block, name) : block;
  });
  if (kind === 'function') return result;
  return { ...result, variables: program.variables.filter((variableName) => variableName !== name) };
}
