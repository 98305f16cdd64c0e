import type { MachineSnapshot } from '../../c';
import type { Board } from '../board/board';
import { US_PER_SECOND } from '../core/clock';

const MAX_STEP_COUNT = 5000;
/** Temporary Strings rotate through a few heap blocks, so equal iterations can differ in their addresses. */
const MAX_PERIOD_ITERATION_COUNT = 6;

function haveEqualElements<Element>(left: ArrayLike<Element>, right: ArrayLike<Element>): boolean {
  for (let index = 0; index < left.length; index++) if (!Object.is(left[index], right[index])) return false;
  return left.length === right.length;
}

function haveEqualVariables(left: MachineSnapshot, right: MachineSnapshot): boolean {
  return (
    haveEqualElements(left.registerValues, right.registerValues) &&
    haveEqualElements(left.space.staticAndStack.bytes, right.space.staticAndStack.bytes) &&
    haveEqualElements(left.space.heap.bytes, right.space.heap.bytes)
  );
}

/**
 * Steps the program on, and returns true if one iteration of its outermost loop changes no variable and no output. The
 * caller must restore the run afterwards.
 */
export function probeIdleLoop({ machine, gpio }: Board): boolean {
  const endUs = machine.timeUs + US_PER_SECOND;
  if (machine.step(endUs) !== 'step') return false;
  const readOutputs = (): unknown[] => [
    gpio.registers.directionBits,
    gpio.registers.portBits,
    ...gpio.registers.waveforms,
  ];
  const outputs = readOutputs();
  const start = machine.takeSnapshot();
  const visitCounts = new Map<number, number>();
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    if (machine.step(endUs) !== 'step' || !haveEqualElements(outputs, readOutputs())) return false;
    const { address } = machine;
    visitCounts.set(address, (visitCounts.get(address) ?? 0) + 1);
    if (address === start.instruction.address && haveEqualVariables(start, machine.takeSnapshot())) {
      // A counter that wraps around also returns to its value, but only after many iterations.
      return Math.min(...visitCounts.values()) <= MAX_PERIOD_ITERATION_COUNT;
    }
  }
  return false;
}
