import type { Subcircuit } from './subcircuit';

/** The DC operating point of a subcircuit. Arrays are indexed like its `nodes`, `branches` and `ioPins`. */
export interface Solution {
  /** NaN for a floating node. */
  voltages: Float64Array;
  /** Positive from `fromNode` to `toNode`. */
  branchCurrentsMa: Float64Array;
  /** Positive out of the pin. */
  pinCurrentsMa: Float64Array;
  /** What the supplies would deliver with every diode removed. */
  resistiveSupplyCurrentMa: number;
  /** The first `litDiodeCount` entries are the branch indices of the diodes that carry current. */
  litDiodeIndices: number[];
  litDiodeCount: number;
}

export function createSolution({ nodes, branches, ioPins }: Subcircuit): Solution {
  return {
    voltages: new Float64Array(nodes.length),
    branchCurrentsMa: new Float64Array(branches.length),
    pinCurrentsMa: new Float64Array(ioPins.length),
    resistiveSupplyCurrentMa: 0,
    litDiodeIndices: [],
    litDiodeCount: 0,
  };
}
