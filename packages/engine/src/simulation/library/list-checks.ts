import { EMPTY_BLOCK_PROGRAM, listNames } from '../../blocks';
import { defineCoreLibrary } from './arduino-library';

/** Stops a block program at an index that its list does not have. */
export const LIST_CHECK_LIBRARY = defineCoreLibrary({
  functions: [
    {
      // Arguments are evaluated from the right, so `length` includes the items that the `index` expression adds.
      signature: 'int __checkListIndex(int listIndex, int length, long index)',
      isIdempotent: true,
      run(call, { context }) {
        const length = call.getNumber(1);
        const index = call.getNumber(2);
        if (index >= 0 && index < length) return index;
        const name = listNames(context.plan.blocks ?? EMPTY_BLOCK_PROGRAM, 'list').at(call.getNumber(0)) ?? '';
        return call.fail(length === 0 ? 'runtime:listEmpty' : 'runtime:listIndex', {
          name,
          index,
          lastIndex: length - 1,
        });
      },
    },
  ],
});
