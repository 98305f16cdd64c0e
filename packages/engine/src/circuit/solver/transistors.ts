import { isSupplyNode } from '../network';
import { findRoutes } from '../routes';
import type { AnalysisInputs } from './analysis-inputs';
import type { IndexedElement, LinearModel } from './linear-model';
import type { Solution } from './solution';

const CURRENT_TOLERANCE_AMPS = 1e-9;
const VOLTAGE_TOLERANCE = 1e-6;
/** An active transistor is a current source. This parallel conductance gives an open collector a defined voltage. */
const LEAKAGE_SIEMENS = 1e-9;
const TEST_CURRENT_AMPS = 1e-3;
/** After more pivots than this, one in three assumes that the search is in a cycle. */
const MAX_DIRECT_PIVOT_COUNT = 16;

type Region = 'off' | 'active' | 'saturated';

interface Transistor extends IndexedElement<'transistor'> {
  controlNode: number;
  region: Region;
}

/** Solves the equations `rows`, each with its constant last, by Gauss-Jordan elimination with partial pivoting. */
function solveLinearEquations(rows: number[][]): number[] {
  for (let column = 0; column < rows.length; column++) {
    for (let row = column + 1; row < rows.length; row++) {
      if (Math.abs(rows[row][column]) > Math.abs(rows[column][column])) {
        [rows[row], rows[column]] = [rows[column], rows[row]];
      }
    }
    const pivotRow = rows[column].map((value) => value / rows[column][column]);
    rows = rows.map((row, index) =>
      index === column ? pivotRow : row.map((value, term) => value - row[column] * pivotRow[term]),
    );
  }
  return rows.map((row) => (Number.isFinite(row[rows.length]) ? row[rows.length] : 0));
}

/** Lists the transistors that a collector or drain can control. It takes two of them to hold a state. */
function listLatchTransistors(transistors: Transistor[]): Transistor[] {
  const drivenNodes = transistors
    .filter(({ branch }) => !isSupplyNode(branch.fromNode))
    .flatMap(({ branch }) => findRoutes(branch.fromNode, () => true).map(({ node }) => node))
    .filter((node) => !isSupplyNode(node));
  const controlled = transistors.filter(({ branch }) => drivenNodes.includes(branch.controlNodes[0]));
  return controlled.length > 1 ? controlled : [];
}

/** The transistors of a subcircuit, each piecewise linear in three regions. */
export class Transistors {
  /** The branch indices of the latch transistors that last conducted. They select among stable operating points. */
  latchedIndices: readonly number[] = [];
  private readonly transistors: Transistor[];
  private readonly latchTransistors: Transistor[];

  constructor(
    private readonly model: LinearModel,
    private readonly inputs: AnalysisInputs,
  ) {
    this.transistors = model
      .listElements('transistor')
      .map((entry) => ({ ...entry, controlNode: model.getNodeIndex(entry.branch.controlNodes[0]), region: 'off' }));
    this.latchTransistors = listLatchTransistors(this.transistors);
  }

  get canLatch(): boolean {
    return this.latchTransistors.length > 0;
  }

  /** Sets `latchedIndices` from `solution`, and returns whether they changed. */
  recordLatchState({ branchCurrentsMa }: Solution): boolean {
    const indices = this.latchTransistors.map(({ index }) => index).filter((index) => branchCurrentsMa[index] > 0);
    const hasChanged = indices.join() !== this.latchedIndices.join();
    this.latchedIndices = indices;
    return hasChanged;
  }

  applyLatchState(): void {
    for (const transistor of this.latchTransistors) {
      if (this.latchedIndices.includes(transistor.index)) this.setRegion(transistor, 'saturated');
    }
  }

  resetRegions(): void {
    for (const transistor of this.transistors) this.setRegion(transistor, 'off');
  }

  /**
   * Moves one conducting, or else non-conducting, transistor whose region is wrong, and returns whether there was one.
   * Any fixed order cycles in some feedback circuit, so the search starts at an aperiodic function of `pivotCount`.
   */
  pivotRegion(isConducting: boolean, pivotCount: number): boolean {
    const { transistors } = this;
    const startIndex = Math.floor(pivotCount * pivotCount * Math.SQRT2);
    const isCycling = pivotCount > MAX_DIRECT_PIVOT_COUNT && startIndex % 3 === 0;
    for (let offset = 0; offset < transistors.length; offset++) {
      const transistor = transistors[(startIndex + offset) % transistors.length];
      if ((transistor.region !== 'off') !== isConducting) continue;
      const region = this.findRegion(transistor);
      if (region === transistor.region) continue;
      // Positive feedback has no active operating point, so the transistor switches directly from saturated to off.
      const shouldSwitchOff = isCycling && region === 'active' && this.getLimitAmps(transistor) < 0;
      this.setRegion(transistor, shouldSwitchOff ? 'off' : region);
      return true;
    }
    return false;
  }

  /**
   * Solves the model with each active transistor at its current limit. Gain makes the system asymmetric, which the
   * conductance matrix cannot hold, so the currents are found by superposition.
   */
  solveVoltages(): void {
    const active = this.transistors.filter(({ region }) => region === 'active');
    const findResiduals = (currentsAmps: number[]): number[] => {
      active.forEach(({ index }, order) => (this.model.voltageDrops[index] = -currentsAmps[order] / LEAKAGE_SIEMENS));
      this.model.solveVoltages();
      return active.map((transistor, order) => this.getLimitAmps(transistor) - currentsAmps[order]);
    };
    const offsets = findResiduals(active.map(() => 0));
    if (active.length === 0) return;
    const responses = active.map((tested) =>
      findResiduals(active.map((other) => (other === tested ? TEST_CURRENT_AMPS : 0))),
    );
    const equations = offsets.map((offset, row) => [
      ...responses.map((residuals) => (residuals[row] - offset) / TEST_CURRENT_AMPS),
      -offset,
    ]);
    findResiduals(solveLinearEquations(equations));
  }

  /** Returns the current that the control voltage allows: negative below the threshold, and NaN for an open gate. */
  private getLimitAmps({ index, branch, element, controlNode }: Transistor): number {
    if (this.inputs.closedBranches.has(branch)) return Infinity;
    const controlVoltage = this.model.getVoltageBetween(controlNode, this.model.toNodes[index]);
    return element.transconductanceSiemens * (controlVoltage - element.thresholdVoltage);
  }

  private findRegion(transistor: Transistor): Region {
    const { model } = this;
    const { index, element, region } = transistor;
    const { voltages } = model.matrix;
    const limitAmps = this.getLimitAmps(transistor);
    const currentAmps = model.getCurrentAmps(index);
    const excessVoltage = voltages[model.fromNodes[index]] - voltages[model.toNodes[index]] - element.saturationVoltage;
    const isBidirectional = element.saturationVoltage === 0;
    if (Number.isNaN(limitAmps)) return 'off';
    switch (region) {
      case 'off':
        return limitAmps > CURRENT_TOLERANCE_AMPS && (isBidirectional || excessVoltage > VOLTAGE_TOLERANCE)
          ? 'saturated'
          : 'off';
      case 'active':
        if (limitAmps < -CURRENT_TOLERANCE_AMPS) return 'off';
        return excessVoltage < currentAmps * element.resistanceOhms - VOLTAGE_TOLERANCE ? 'saturated' : 'active';
      case 'saturated':
        if (currentAmps > CURRENT_TOLERANCE_AMPS) return currentAmps > limitAmps ? 'active' : 'saturated';
        if (currentAmps >= -CURRENT_TOLERANCE_AMPS) return 'saturated';
        return isBidirectional && limitAmps > 0 ? 'saturated' : 'off';
    }
  }

  private setRegion(transistor: Transistor, region: Region): void {
    const { index, element } = transistor;
    transistor.region = region;
    this.model.conductances[index] = { off: 0, active: LEAKAGE_SIEMENS, saturated: 1 / element.resistanceOhms }[region];
    this.model.voltageDrops[index] = element.saturationVoltage;
  }
}
