import { EXTENDED_FORMAT_VERSION, type Block, type BlockProgram, type SlotValue } from './block-program';
import { ARGUMENT_SLOT_NAMES, listParameters, PARAMETER_SLOT_NAMES, transformProgram } from './tree';

/** Gives a function the parameters `names`, which become variables. Its calls keep the arguments of those that stay. */
export function setParameters(program: BlockProgram, root: Block, names: string[]): BlockProgram {
  const previousNames = listParameters(root);
  const result = transformProgram(program, (block) => {
    const { slots } = block;
    if (slots?.function === undefined || slots.function !== root.slots?.function) return block;
    const entries = names.map((name, index): [string, SlotValue] =>
      block.type === 'function'
        ? [PARAMETER_SLOT_NAMES[index], name]
        : [ARGUMENT_SLOT_NAMES[index], slots[ARGUMENT_SLOT_NAMES[previousNames.indexOf(name)]] ?? 0],
    );
    return { ...block, slots: { function: slots.function, ...Object.fromEntries(entries) } };
  });
  return {
    ...result,
    formatVersion: names.length > 0 ? EXTENDED_FORMAT_VERSION : program.formatVersion,
    variables: [...new Set([...program.variables, ...names])],
  };
}
