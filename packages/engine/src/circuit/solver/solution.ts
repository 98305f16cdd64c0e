import type { Diagnostic } from '../../diagnostics';
import type { Subcircuit } from './subcircuit';

/** A current that is a fault only if it lasts. */
export interface Overload {
  /** The index of an LED's branch, or the branch count plus the index of an I/O pin. */
  subjectIndex: number;
  /** The current divided by its limit. */
  ratio: number;
  diagnostic: Diagnostic;
}

/** The DC operating point of a subcircuit. Arrays are indexed like its `nodes`, `branches` and `ioPins`. */
export interface Solution {
  /** NaN for a floating node. */
  voltages: Float64Array;
  /**
   * Unrounded voltages, which for a floating node are relative to the root of its island. Null unless a battery or a
   * capacitor can keep a voltage within an island.
   */
  islands: { voltages: Float64Array; roots: Int32Array } | null;
  /** Positive from `fromNode` to `toNode`. */
  branchCurrentsMa: Float64Array;
  /** Positive out of the pin. */
  pinCurrentsMa: Float64Array;
  /** What the supplies would deliver through resistors alone. */
  resistiveSupplyCurrentMa: number;
  /** The first `litDiodeCount` entries are the branch indices of the LEDs that carry current. */
  litDiodeIndices: number[];
  litDiodeCount: number;
  overloads: readonly Overload[];
}

/** The operating points that one PWM period passes through. The arrays can be longer than `phaseCount`. */
export interface Period {
  readonly phaseCount: number;
  readonly phaseSolutions: readonly Solution[];
  /** Fractions of the period. */
  readonly phaseWeights: readonly number[];
}

export function createSolution({ nodes, branches, ioPins }: Subcircuit): Solution {
  const hasIslandVoltages = branches.some(({ element }) => element.kind === 'source' || element.kind === 'capacitor');
  return {
    voltages: new Float64Array(nodes.length),
    islands: hasIslandVoltages
      ? { voltages: new Float64Array(nodes.length), roots: new Int32Array(nodes.length) }
      : null,
    branchCurrentsMa: new Float64Array(branches.length),
    pinCurrentsMa: new Float64Array(ioPins.length),
    resistiveSupplyCurrentMa: 0,
    litDiodeIndices: [],
    litDiodeCount: 0,
    overloads: [],
  };
}
