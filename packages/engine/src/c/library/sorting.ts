import type { NativeCall } from '../native-library';

/*
 * Both functions return to the machine for every comparison, so their whole state is in `call.state`. That of `qsort`
 * is the two merge cursors, the order of the elements so far, a merge buffer, and a stack of ranges to merge.
 */
const LEFT_CURSOR = 0;
const RIGHT_CURSOR = 1;
const ORDER_OFFSET = 2;

function beginMerge(state: number[]): void {
  const start = state[state.length - 2];
  state[LEFT_CURSOR] = start;
  state[RIGHT_CURSOR] = (start + state[state.length - 1]) >>> 1;
}

function initializeSort(state: number[], count: number): void {
  state.push(0, 0);
  for (let index = 0; index < 2 * count; index++) state.push(index);
  // Breadth first, so that both halves of a range are popped before it.
  for (let index = state.push(0, count) - 2; index < state.length; index += 2) {
    const start = state[index];
    const end = state[index + 1];
    const middle = (start + end) >>> 1;
    if (end - middle > 1) state.push(middle, end);
    if (middle - start > 1) state.push(start, middle);
  }
  beginMerge(state);
}

/** Applies the last comparison to the range on top of the stack, and pops the range if that completes it. */
function advanceMerge(state: number[], count: number, isLeftFirst: boolean): void {
  const start = state[state.length - 2];
  const end = state[state.length - 1];
  const middle = (start + end) >>> 1;
  const bufferOffset = ORDER_OFFSET + count;
  const mergedEnd = state[LEFT_CURSOR] + state[RIGHT_CURSOR] - middle + 1;
  state[bufferOffset + mergedEnd - 1] = state[ORDER_OFFSET + state[isLeftFirst ? LEFT_CURSOR : RIGHT_CURSOR]++];
  if (state[LEFT_CURSOR] < middle && state[RIGHT_CURSOR] < end) return;
  state.copyWithin(ORDER_OFFSET + mergedEnd, ORDER_OFFSET + state[LEFT_CURSOR], ORDER_OFFSET + middle);
  state.copyWithin(ORDER_OFFSET + start, bufferOffset + start, bufferOffset + mergedEnd);
  state.length -= 2;
  beginMerge(state);
}

/** `qsort`, as the stable merge sort that glibc uses. */
export function sortArray(call: NativeCall): void {
  const { state, memory } = call;
  const baseAddress = call.getNumber(0);
  const count = call.getNumber(1);
  const size = call.getNumber(2);
  if (count < 2 || size === 0) return;
  if (call.isResumed) {
    advanceMerge(state, count, call.callbackResult <= 0);
  } else {
    // Reports a count that exceeds the array before any work depends on it.
    memory.readBytes(baseAddress, count * size);
    initializeSort(state, count);
  }
  if (state.length > ORDER_OFFSET + 2 * count) {
    const leftAddress = baseAddress + state[ORDER_OFFSET + state[LEFT_CURSOR]] * size;
    const rightAddress = baseAddress + state[ORDER_OFFSET + state[RIGHT_CURSOR]] * size;
    return call.callFunction(call.getNumber(3), [leftAddress, rightAddress]);
  }
  const elements = memory.readBytes(baseAddress, count * size).slice();
  for (let index = 0; index < count; index++) {
    const offset = state[ORDER_OFFSET + index] * size;
    memory.writeBytes(baseAddress + index * size, elements.subarray(offset, offset + size));
  }
}

/** `bsearch`, whose state is the bounds of the remaining range. */
export function searchArray(call: NativeCall): number {
  const { state } = call;
  const getMiddleAddress = (): number => call.getNumber(1) + ((state[0] + state[1]) >>> 1) * call.getNumber(3);
  if (!call.isResumed) state.push(0, call.getNumber(2));
  else if (call.callbackResult === 0) return getMiddleAddress();
  else if (call.callbackResult < 0) state[1] = (state[0] + state[1]) >>> 1;
  else state[0] = ((state[0] + state[1]) >>> 1) + 1;
  if (state[0] < state[1]) call.callFunction(call.getNumber(4), [call.getNumber(0), getMiddleAddress()]);
  return 0;
}
