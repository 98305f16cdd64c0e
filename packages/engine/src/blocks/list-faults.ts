import type { Diagnostic } from '../diagnostics';
import { MAX_LIST_LENGTH, type BlockProgram } from './block-program';
import { findBlock, getTextSlot } from './tree';

/** Restates an array fault of the generated C in terms of the list blocks. Returns any other `error` unchanged. */
export function explainListFault(program: BlockProgram | null, error: Diagnostic): Diagnostic {
  if (!program || error.messageKey !== 'runtime:indexOutOfBounds') return error;
  const block = findBlock(program, error.blockId ?? '');
  if (block?.type !== 'listAdd' || error.params?.index !== MAX_LIST_LENGTH) return error;
  const params = { name: getTextSlot(block, 'list'), limit: MAX_LIST_LENGTH };
  return { ...error, messageKey: 'runtime:listFull', params };
}
