import { isSupplyNode, type Branch } from '../network';
import type { PartInputs } from '../../parts';
import { PULL_UP_OHMS, SUPPLY_VOLTAGE } from '../../parts/uno';
import { ConductanceMatrix, NO_ISLAND } from './conductance-matrix';
import { PIN_DRIVE_COUNT, PinDrive } from './pin-drive';
import { createSolution, type Solution } from './solution';
import type { Subcircuit } from './subcircuit';

/** Everything besides the pin drives that an operating point depends on. */
export interface AnalysisInputs {
  /** By component id; every part that takes an input has an entry. */
  partInputs: Map<string, PartInputs>;
  /** The level of a part's digital output, by component id. */
  outputLevels: Map<string, boolean>;
  /** External sources, by pin number. */
  forcedVoltages: Map<number, number>;
}

const VOLTAGE_TOLERANCE = 1e-6;
export const MIN_OPERATING_VOLTAGE = 2.7 - VOLTAGE_TOLERANCE;

/** Stands for a closed switch, a potentiometer at its end, and an ideal output. */
const MAX_CONDUCTANCE = 1e6;
/** 10 nA of reverse current through a diode's 0.01 Ω. */
const DIODE_TURN_OFF_VOLTAGE = -1e-10;
const MIN_CURRENT_MA = 1e-5;
/** Rounding removes the error of `MAX_CONDUCTANCE`, so an exact 2.5 V does not fall below an ADC step. */
const VOLTAGE_STEPS_PER_VOLT = 1e7;
const BLOCK_PIVOT_COUNT = 8;
const MAX_PIVOT_COUNT = 5000;
const MAX_OUTPUT_ITERATION_COUNT = 50;
/** No part generates power, so no node is above the supply by more than rounding. */
const MAX_NODE_VOLTAGE = SUPPLY_VOLTAGE + 0.001;

export function createAnalysisInputs(): AnalysisInputs {
  return { partInputs: new Map(), outputLevels: new Map(), forcedVoltages: new Map() };
}

function getLinearConductance({ element, resistanceOhms }: Branch, inputs: PartInputs = {}): number {
  if (element.kind === 'switch') return inputs[element.input ?? ''] === element.closedValue ? MAX_CONDUCTANCE : 0;
  const variableOhms = element.kind === 'resistor' ? element.getResistanceOhms?.(inputs) : undefined;
  return Math.min(1 / (variableOhms ?? resistanceOhms), MAX_CONDUCTANCE);
}

/** Finds DC operating points of one subcircuit. All buffers are allocated in the constructor. */
export class NodalAnalysis {
  readonly subcircuit: Subcircuit;
  /** The last operating point with every diode removed, which defines a short circuit. */
  readonly resistiveSolution: Solution;
  /** The `PinDrive` of each I/O pin in the last operating point. */
  readonly pinDrives: Uint8Array;
  readonly pinNodes: number[];
  readonly fromNodes: number[];
  readonly toNodes: number[];
  readonly diodeIndices: number[];
  /** Whether an external source took part in the last operating point. */
  hasForcedPin = false;
  private readonly inputs: AnalysisInputs;
  private readonly matrix: ConductanceMatrix;
  private readonly linearIndices: number[];
  private readonly outputIndices: number[];
  /** By output: 1 once another source has driven it so hard that it would lift its part's own supply pin. */
  private readonly backDrivenFlags: Uint8Array;
  /** The node of the part's ground pin, for each entry of `outputIndices`. */
  private readonly outputGroundNodes: number[];
  private readonly supplyFlags: Uint8Array;
  /** 0 for a branch that does not conduct. */
  private readonly conductances: Float64Array;
  private readonly diodeConductances: number[];
  private readonly voltageDrops: number[];
  private readonly driverCounts: Uint8Array;
  private readonly driverFlags: Uint8Array;
  private readonly nodeOutflowsMa: Float64Array;

  constructor(subcircuit: Subcircuit, inputs: AnalysisInputs) {
    const { nodes, branches, ioPins } = subcircuit;
    const findIndices = (...kinds: Branch['element']['kind'][]): number[] =>
      branches.flatMap((branch, index) => (kinds.includes(branch.element.kind) ? [index] : []));
    this.subcircuit = subcircuit;
    this.inputs = inputs;
    this.resistiveSolution = createSolution(subcircuit);
    this.pinDrives = new Uint8Array(ioPins.length);
    this.pinNodes = ioPins.map((ioPin) => nodes.indexOf(ioPin.node));
    this.fromNodes = branches.map((branch) => nodes.indexOf(branch.fromNode));
    this.toNodes = branches.map((branch) => nodes.indexOf(branch.toNode));
    this.linearIndices = findIndices('resistor', 'switch', 'load');
    this.diodeIndices = findIndices('led');
    this.outputIndices = findIndices('output');
    this.backDrivenFlags = new Uint8Array(this.outputIndices.length);
    this.outputGroundNodes = this.outputIndices.map((outputIndex) => {
      const { component } = branches[outputIndex];
      return this.toNodes[
        branches.findIndex((branch) => branch.component === component && branch.element.kind === 'load')
      ];
    });
    this.supplyFlags = new Uint8Array(nodes.map((node) => Number(isSupplyNode(node))));
    this.conductances = new Float64Array(branches.length);
    this.diodeConductances = branches.map(({ element }) => (element.kind === 'led' ? 1 / element.resistanceOhms : 0));
    this.voltageDrops = branches.map(({ element }) => (element.kind === 'led' ? element.forwardVoltage : 0));
    this.driverCounts = new Uint8Array(nodes.length);
    this.driverFlags = new Uint8Array(ioPins.length);
    this.nodeOutflowsMa = new Float64Array(nodes.length);
    this.matrix = new ConductanceMatrix(nodes.length);
    this.matrix.voltages.set(nodes.map((node) => node.supplies[0]?.voltage ?? 0));
  }

  /** Writes the operating point for `driveKey` into `solution`. The result does not depend on earlier calls. */
  solveOperatingPoint(driveKey: number, solution: Solution): void {
    this.applyPinDrives(driveKey);
    this.resetConductances();
    this.iterateOutputs(false);
    this.storeSolution(this.resistiveSolution);
    if (this.pivotDiodes(true)) this.iterateOutputs(true);
    this.storeSolution(solution);
    solution.resistiveSupplyCurrentMa = this.hasForcedPin ? 0 : this.resistiveSolution.resistiveSupplyCurrentMa;
  }

  /** Where drivers of one node disagree, a supply wins, then the lowest pin number. */
  private applyPinDrives(driveKey: number): void {
    const { matrix, pinNodes, pinDrives, driverCounts, driverFlags, supplyFlags } = this;
    matrix.fixedFlags.set(supplyFlags);
    driverCounts.fill(0);
    driverFlags.fill(0);
    this.hasForcedPin = false;
    for (let pinIndex = 0, remainingKey = driveKey; pinIndex < pinNodes.length; pinIndex++) {
      const drive = remainingKey % PIN_DRIVE_COUNT;
      remainingKey = (remainingKey - drive) / PIN_DRIVE_COUNT;
      pinDrives[pinIndex] = drive;
      const node = pinNodes[pinIndex];
      const isOutput = drive >= PinDrive.Low;
      const voltage = isOutput
        ? (drive - PinDrive.Low) * SUPPLY_VOLTAGE
        : this.inputs.forcedVoltages.get(this.subcircuit.ioPins[pinIndex].pinNumber);
      if (voltage === undefined || supplyFlags[node] === 1) continue;
      if (!isOutput) this.hasForcedPin = true;
      driverFlags[pinIndex] = 1;
      if (driverCounts[node]++ === 0) matrix.fixVoltage(node, voltage);
    }
  }

  /** Turns every diode and output off. */
  private resetConductances(): void {
    const { conductances, linearIndices } = this;
    conductances.fill(0);
    this.backDrivenFlags.fill(0);
    for (let index = 0; index < linearIndices.length; index++) {
      const branch = this.subcircuit.branches[linearIndices[index]];
      conductances[linearIndices[index]] = getLinearConductance(
        branch,
        this.inputs.partInputs.get(branch.component.id),
      );
    }
  }

  /** Fixed-point iteration, because a part's output depends on the supply voltage that it loads. */
  private iterateOutputs(includesDiodes: boolean): void {
    let iterationCount = 0;
    do {
      let pivotCount = 0;
      do this.solveLinearSystem();
      while (includesDiodes && ++pivotCount < MAX_PIVOT_COUNT && this.pivotDiodes(pivotCount < BLOCK_PIVOT_COUNT));
    } while (++iterationCount < MAX_OUTPUT_ITERATION_COUNT && this.updateOutputs());
  }

  private solveLinearSystem(): void {
    const { matrix, conductances, fromNodes, toNodes, voltageDrops, pinDrives, pinNodes } = this;
    for (let index = 0, count = fromNodes.length; index < count; index++) {
      const conductance = conductances[index];
      if (conductance !== 0) matrix.addBranch(fromNodes[index], toNodes[index], conductance, voltageDrops[index]);
    }
    for (
      let index = pinDrives.indexOf(PinDrive.PullUp);
      index >= 0;
      index = pinDrives.indexOf(PinDrive.PullUp, index + 1)
    ) {
      matrix.addSource(pinNodes[index], 1 / PULL_UP_OHMS, SUPPLY_VOLTAGE);
    }
    matrix.solveVoltages();
  }

  /**
   * Switches diodes whose state contradicts their voltage, and returns whether there was one. Switching all of them is
   * fast but can cycle; switching only the first is Murty's least-index rule, which terminates for passive networks.
   */
  private pivotDiodes(switchesAll: boolean): boolean {
    const { diodeIndices, conductances, fromNodes, toNodes, voltageDrops } = this;
    const { voltages } = this.matrix;
    let hasChanged = false;
    for (let index = 0, count = diodeIndices.length; index < count; index++) {
      const branchIndex = diodeIndices[index];
      const excessVoltage =
        voltages[fromNodes[branchIndex]] - voltages[toNodes[branchIndex]] - voltageDrops[branchIndex];
      const isOn = conductances[branchIndex] !== 0;
      if (isOn ? excessVoltage >= DIODE_TURN_OFF_VOLTAGE : excessVoltage <= VOLTAGE_TOLERANCE) continue;
      conductances[branchIndex] = isOn ? 0 : this.diodeConductances[branchIndex];
      hasChanged = true;
      if (!switchesAll) break;
    }
    return hasChanged;
  }

  /** Sets each part's output from its present supply voltage, and returns whether one changed. */
  private updateOutputs(): boolean {
    const { outputIndices, conductances, voltageDrops, inputs } = this;
    const { voltages } = this.matrix;
    let hasChanged = false;
    for (let index = 0; index < outputIndices.length; index++) {
      const branchIndex = outputIndices[index];
      const { element, component } = this.subcircuit.branches[branchIndex];
      const supplyVoltage = voltages[this.fromNodes[branchIndex]] - voltages[this.outputGroundNodes[index]];
      if (voltages[this.fromNodes[branchIndex]] > MAX_NODE_VOLTAGE) this.backDrivenFlags[index] = 1;
      let conductance = 0;
      let voltageDrop = 0;
      if (element.kind === 'output' && supplyVoltage >= MIN_OPERATING_VOLTAGE && this.backDrivenFlags[index] === 0) {
        conductance = MAX_CONDUCTANCE;
        voltageDrop =
          supplyVoltage -
          (element.getVoltage({
            supplyVoltage,
            inputs: inputs.partInputs.get(component.id) ?? {},
            levels: Number(inputs.outputLevels.get(component.id) ?? 0),
            senseLevels: 0,
          }) ?? 0);
      }
      const dropChange = Math.abs(voltageDrop - voltageDrops[branchIndex]) * VOLTAGE_STEPS_PER_VOLT;
      if (conductance === conductances[branchIndex] && (conductance === 0 || dropChange < 1)) continue;
      conductances[branchIndex] = conductance;
      voltageDrops[branchIndex] = voltageDrop;
      hasChanged = true;
    }
    return hasChanged;
  }

  private storeSolution(solution: Solution): void {
    this.storeCurrents(solution);
    const { voltages, islandRoots, fixedFlags } = this.matrix;
    const { supplyFlags, nodeOutflowsMa } = this;
    solution.voltages.set(voltages);
    solution.resistiveSupplyCurrentMa = 0;
    for (let node = 0, count = voltages.length; node < count; node++) {
      if (supplyFlags[node] === 1 && nodeOutflowsMa[node] > 0) {
        solution.resistiveSupplyCurrentMa += nodeOutflowsMa[node];
      }
      if (fixedFlags[node] === 1) continue;
      solution.voltages[node] = this.isIslandFloating(islandRoots[node])
        ? NaN
        : Math.round(voltages[node] * VOLTAGE_STEPS_PER_VOLT) / VOLTAGE_STEPS_PER_VOLT + 0;
    }
  }

  /** The output of an unpowered part holds its island at 0 V. */
  private isIslandFloating(islandRoot: number): boolean {
    if (islandRoot === NO_ISLAND) return false;
    for (let index = 0; index < this.outputIndices.length; index++) {
      if (this.matrix.islandRoots[this.toNodes[this.outputIndices[index]]] === islandRoot) return false;
    }
    return true;
  }

  private storeCurrents(solution: Solution): void {
    const { branchCurrentsMa, pinCurrentsMa } = solution;
    const { conductances, fromNodes, toNodes, pinNodes, pinDrives, driverFlags, nodeOutflowsMa } = this;
    const { voltages } = this.matrix;
    nodeOutflowsMa.fill(0);
    branchCurrentsMa.fill(0);
    pinCurrentsMa.fill(0);
    solution.litDiodeCount = 0;
    for (let index = 0, count = fromNodes.length; index < count; index++) {
      if (conductances[index] === 0) continue;
      const voltage = voltages[fromNodes[index]] - voltages[toNodes[index]] - this.voltageDrops[index];
      const currentMa = 1000 * conductances[index] * voltage;
      if (currentMa < MIN_CURRENT_MA && currentMa > -MIN_CURRENT_MA) continue;
      branchCurrentsMa[index] = currentMa;
      if (currentMa > 0 && this.diodeConductances[index] > 0) {
        solution.litDiodeIndices[solution.litDiodeCount++] = index;
      }
      nodeOutflowsMa[fromNodes[index]] += currentMa;
      nodeOutflowsMa[toNodes[index]] -= currentMa;
    }
    for (let index = 0; index < pinNodes.length; index++) {
      if (pinDrives[index] !== PinDrive.PullUp) continue;
      pinCurrentsMa[index] = (1000 * (SUPPLY_VOLTAGE - voltages[pinNodes[index]])) / PULL_UP_OHMS;
      nodeOutflowsMa[pinNodes[index]] -= pinCurrentsMa[index];
    }
    for (let index = 0; index < pinNodes.length; index++) {
      const node = pinNodes[index];
      if (driverFlags[index] === 1) pinCurrentsMa[index] += nodeOutflowsMa[node] / this.driverCounts[node];
    }
  }
}
