import type { CurrentPath } from '../fault-path';
import type { Branch } from '../network';
import type { PinId } from '../schematic';
import type { NodalAnalysis } from './nodal-analysis';
import { PinDrive } from './pin-drive';
import type { Solution } from './solution';

const DOWNSTREAM = 1;
const UPSTREAM = -1;

/** Returns the index of the largest magnitude, or 0 when `currentsMa` is empty. */
export function findLargestCurrentIndex(currentsMa: ArrayLike<number>): number {
  let largestIndex = 0;
  let largestSquare = 0;
  for (let index = 0, count = currentsMa.length; index < count; index++) {
    const currentMa = currentsMa[index];
    if (currentMa * currentMa <= largestSquare) continue;
    largestSquare = currentMa * currentMa;
    largestIndex = index;
  }
  return largestIndex;
}

/** Returns the supply or output pin that set the voltage of `nodeIndex` in the last operating point. */
export function findDrivingPinId(
  { subcircuit, pinNodes, pinDrives }: NodalAnalysis,
  nodeIndex: number,
): PinId | undefined {
  const outputPin = subcircuit.ioPins.find(
    (_, index) => pinNodes[index] === nodeIndex && pinDrives[index] >= PinDrive.Low,
  );
  return (subcircuit.nodes[nodeIndex].supplies[0] ?? outputPin)?.pinId;
}

/** Follows the largest current from the branch at `startIndex` to a driving pin on each side. */
export function traceCurrentPath(analysis: NodalAnalysis, solution: Solution, startIndex: number): CurrentPath {
  const { fromNodes, toNodes, subcircuit } = analysis;
  const pathBranches = new Set<Branch>();

  function followCurrent(branchIndex: number, direction: number): PinId {
    const branch = subcircuit.branches[branchIndex];
    if (branch.element.kind === 'output') return branch.toPinId;
    if (branch.element.kind === 'source') return direction === UPSTREAM ? branch.fromPinId : branch.toPinId;
    pathBranches.add(branch);
    const isForward = direction * solution.branchCurrentsMa[branchIndex] > 0;
    const nodeIndex = (isForward ? toNodes : fromNodes)[branchIndex];
    return findPathEnd(nodeIndex, direction) ?? (isForward ? branch.toPinId : branch.fromPinId);
  }

  function findPathEnd(nodeIndex: number, direction: number): PinId | undefined {
    const drivingPinId = findDrivingPinId(analysis, nodeIndex);
    if (drivingPinId) return drivingPinId;
    const outflowsMa = subcircuit.branches.map((branch, index) => {
      const orientation = Number(fromNodes[index] === nodeIndex) - Number(toNodes[index] === nodeIndex);
      return pathBranches.has(branch) ? 0 : Math.max(0, direction * orientation * solution.branchCurrentsMa[index]);
    });
    const nextIndex = findLargestCurrentIndex(outflowsMa);
    return outflowsMa[nextIndex] > 0 ? followCurrent(nextIndex, direction) : undefined;
  }

  const start = subcircuit.branches[startIndex];
  const [sourcePinId, sinkPinId] = [UPSTREAM, DOWNSTREAM].map((direction) => {
    if (start.element.kind === 'source' && direction === DOWNSTREAM) {
      return findPathEnd(fromNodes[startIndex], direction) ?? start.toPinId;
    }
    // A part's output is itself one end of the path.
    const leavesOutput = start.element.kind === 'output' && direction * solution.branchCurrentsMa[startIndex] > 0;
    return (leavesOutput && findPathEnd(toNodes[startIndex], direction)) || followCurrent(startIndex, direction);
  });
  return { sourcePinId, sinkPinId, branches: [...pathBranches] };
}
