import { PULL_UP_OHMS, SUPPLY_VOLTAGE } from '../../parts/uno';
import { isSupplyNode } from '../network';
import type { AnalysisInputs, PartSettings } from './analysis-inputs';
import { NO_ISLAND } from './conductance-matrix';
import { LinearModel, MAX_CONDUCTANCE, type IndexedElement } from './linear-model';
import { PartOutputs } from './part-outputs';
import { PIN_DRIVE_COUNT, PinDrive } from './pin-drive';
import { createSolution, type Solution } from './solution';
import type { Subcircuit } from './subcircuit';
import { Transistors } from './transistors';

/** Above the error of `MAX_CONDUCTANCE`, so that an LED at exactly its forward voltage stays dark. */
const LED_TURN_ON_VOLTAGE = 1e-6;
/** A transistor amplifies even nanoamperes in its base. */
const DIODE_TURN_ON_VOLTAGE = 1e-11;
/** 10 nA of reverse current through a diode's 0.01 Ω. */
const DIODE_TURN_OFF_VOLTAGE = -1e-10;
/** Below `MAX_CONDUCTANCE`, because the rounding error of a floating source's current grows with it. */
const SOURCE_CONDUCTANCE = 1e4;
const MIN_CURRENT_MA = 1e-5;
/** Rounding removes the error of `MAX_CONDUCTANCE`, so an exact 2.5 V does not fall below an ADC step. */
const VOLTAGE_STEPS_PER_VOLT = 1e7;
const BLOCK_PIVOT_COUNT = 8;
const MAX_PIVOT_COUNT = 1000;
const MAX_OUTPUT_ITERATION_COUNT = 50;

type VariableElement = IndexedElement<'resistor' | 'switch'> & { part: PartSettings };

function getVariableConductance({ element, part: { inputs, levels } }: VariableElement): number {
  if (element.kind === 'resistor') {
    return Math.min(1 / (element.getResistanceOhms?.(inputs) ?? element.resistanceOhms), MAX_CONDUCTANCE);
  }
  const value = element.input ? inputs[element.input] : levels & (element.levelMask ?? 0);
  return value === element.closedValue ? MAX_CONDUCTANCE : 0;
}

/** Finds DC operating points of one subcircuit. The fields of the linear model describe the last one. */
export class NodalAnalysis extends LinearModel {
  /** The last operating point without diodes, transistors, capacitors and motors, which defines a short circuit. */
  resistiveSolution: Solution;
  readonly ledIndices: number[];
  readonly capacitors: IndexedElement<'capacitor'>[];
  /** By branch, the conductance of the motors and capacitors, which is 0 until a capacitor is integrated. */
  readonly reactiveConductances: Float64Array;
  /** Whether a diode or transistor can carry a short circuit that `resistiveSolution` does not show. */
  readonly hasSemiconductor: boolean;
  readonly hasMultiplexedLed: boolean;
  /** Whether an external source took part in the last operating point. */
  hasForcedPin = false;
  readonly transistors: Transistors | null;
  private readonly outputs: PartOutputs | null;
  private readonly variableElements: VariableElement[] = [];
  private readonly reactiveIndices: number[] = [];
  private readonly diodeIndices: number[] = [];
  private readonly constantConductances: Float64Array;
  private readonly diodeConductances: number[];
  private readonly ledFlags: Uint8Array;
  private readonly supplyFlags: Uint8Array;
  private readonly driverCounts: Uint8Array;
  private readonly driverFlags: Uint8Array;
  private readonly nodeOutflowsMa: Float64Array;

  constructor(
    subcircuit: Subcircuit,
    private readonly inputs: AnalysisInputs,
  ) {
    super(subcircuit);
    const { nodes, branches, ioPins } = subcircuit;
    const leds = this.listElements('led');
    this.resistiveSolution = createSolution(subcircuit);
    this.ledIndices = leds.map(({ index }) => index);
    this.capacitors = this.listElements('capacitor');
    this.ledFlags = new Uint8Array(branches.map(({ element }) => Number(element.kind === 'led')));
    this.hasMultiplexedLed = leds.some(({ element }) => element.isMultiplexed);
    this.hasSemiconductor = this.listElements('diode', 'transistor').length > 0;
    this.outputs = this.listElements('output').length > 0 ? new PartOutputs(this, inputs) : null;
    this.transistors = this.listElements('transistor').length > 0 ? new Transistors(this, inputs) : null;
    this.reactiveConductances = new Float64Array(branches.length);
    this.constantConductances = new Float64Array(branches.length);
    this.diodeConductances = branches.map(() => 0);
    this.supplyFlags = new Uint8Array(nodes.map((node) => Number(isSupplyNode(node))));
    this.driverCounts = new Uint8Array(nodes.length);
    this.driverFlags = new Uint8Array(ioPins.length);
    this.nodeOutflowsMa = new Float64Array(nodes.length);
    this.indexElements();
  }

  /**
   * Writes the operating point for `driveKey` into `solution`. The result does not depend on earlier calls. A subcircuit
   * with a capacitor can pass `resistiveCache`, which must be cleared when anything but a capacitor changes.
   */
  solveOperatingPoint(driveKey: number, solution: Solution, resistiveCache?: Map<number, Solution>): void {
    const { reactiveIndices, conductances, reactiveConductances } = this;
    this.applyPinDrives(driveKey);
    this.resetConductances();
    const cachedSolution = resistiveCache?.get(driveKey);
    resistiveCache?.set(driveKey, (this.resistiveSolution = cachedSolution ?? createSolution(this.subcircuit)));
    if (!cachedSolution) {
      this.iterateOutputs(false);
      this.storeSolution(this.resistiveSolution);
    }
    for (let index = 0; index < reactiveIndices.length; index++) {
      conductances[reactiveIndices[index]] = reactiveConductances[reactiveIndices[index]];
    }
    this.transistors?.applyLatchState();
    if (reactiveIndices.length > 0 || this.transistors || this.pivotDiodes(true)) this.iterateOutputs(true);
    this.storeSolution(solution);
    solution.resistiveSupplyCurrentMa = this.hasForcedPin ? 0 : this.resistiveSolution.resistiveSupplyCurrentMa;
  }

  /** Whether any operating point so far has depended on the inputs of a part. */
  hasReadInputs(): boolean {
    return this.variableElements.length > 0 || (this.outputs?.hasReadInputs ?? false);
  }

  private indexElements(): void {
    this.subcircuit.branches.forEach((branch, index) => {
      const { element, component } = branch;
      if (element.kind === 'diode' || element.kind === 'led') {
        this.diodeIndices.push(index);
        this.diodeConductances[index] = 1 / element.resistanceOhms;
        this.voltageDrops[index] = element.forwardVoltage;
      } else if (element.kind === 'source') {
        this.constantConductances[index] = SOURCE_CONDUCTANCE;
        this.voltageDrops[index] = element.voltage;
      } else if (element.kind === 'capacitor' || (element.kind === 'resistor' && element.isInductive)) {
        this.reactiveIndices.push(index);
        if (element.kind === 'resistor') this.reactiveConductances[index] = 1 / element.resistanceOhms;
      } else if (element.kind === 'switch' || (element.kind === 'resistor' && element.getResistanceOhms)) {
        this.variableElements.push({ index, branch, element, part: this.inputs.getPart(component.id) });
      } else if (element.kind === 'resistor' || element.kind === 'load') {
        this.constantConductances[index] = 1 / element.resistanceOhms;
      }
    });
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

  /** Turns off every element that `resistiveSolution` omits. */
  private resetConductances(): void {
    const { conductances, variableElements } = this;
    conductances.set(this.constantConductances);
    this.transistors?.resetRegions();
    for (let index = 0; index < variableElements.length; index++) {
      conductances[variableElements[index].index] = getVariableConductance(variableElements[index]);
    }
  }

  /** Fixed-point iteration, because a part's output depends on the supply voltage that it loads. */
  private iterateOutputs(includesSemiconductors: boolean): void {
    const { outputs } = this;
    let iterationCount = 0;
    outputs?.resetOutputs();
    do {
      if (++iterationCount === MAX_OUTPUT_ITERATION_COUNT) outputs?.resetOutputs(true);
      if (includesSemiconductors) this.iterateSemiconductors();
      else this.solveVoltages();
    } while (outputs?.updateOutputs());
  }

  /** A transistor turns on only once the diodes are settled, because its base junction is one of them. */
  private iterateSemiconductors(): void {
    const { transistors } = this;
    let pivotCount = 0;
    do {
      if (transistors) transistors.solveVoltages();
      else this.solveVoltages();
    } while (
      ++pivotCount < MAX_PIVOT_COUNT &&
      (transistors?.pivotRegion(true, pivotCount) ||
        this.pivotDiodes(pivotCount < BLOCK_PIVOT_COUNT) ||
        transistors?.pivotRegion(false, pivotCount))
    );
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
      if (isOn ? excessVoltage >= DIODE_TURN_OFF_VOLTAGE : excessVoltage <= DIODE_TURN_ON_VOLTAGE) continue;
      if (!isOn && excessVoltage <= LED_TURN_ON_VOLTAGE && this.ledFlags[branchIndex] === 1) continue;
      conductances[branchIndex] = isOn ? 0 : this.diodeConductances[branchIndex];
      hasChanged = true;
      if (!switchesAll) break;
    }
    return hasChanged;
  }

  private storeSolution(solution: Solution): void {
    this.storeCurrents(solution);
    const { voltages, islandRoots, fixedFlags } = this.matrix;
    const { supplyFlags, nodeOutflowsMa, outputs } = this;
    solution.voltages.set(voltages);
    solution.islands?.voltages.set(voltages);
    solution.islands?.roots.set(islandRoots);
    solution.resistiveSupplyCurrentMa = 0;
    for (let node = 0, count = voltages.length; node < count; node++) {
      if (supplyFlags[node] === 1 && nodeOutflowsMa[node] > 0) {
        solution.resistiveSupplyCurrentMa += nodeOutflowsMa[node];
      }
      if (fixedFlags[node] === 1) continue;
      if (islandRoots[node] === NO_ISLAND) {
        solution.voltages[node] = Math.round(voltages[node] * VOLTAGE_STEPS_PER_VOLT) / VOLTAGE_STEPS_PER_VOLT + 0;
      } else {
        solution.voltages[node] = voltages[node] === 0 && outputs?.isIslandGrounded(islandRoots[node]) ? 0 : NaN;
      }
    }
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
      if (currentMa > 0 && this.ledFlags[index] === 1) {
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
