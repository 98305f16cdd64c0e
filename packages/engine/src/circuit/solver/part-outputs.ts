import type { OutputElement, PartInputs } from '../../parts';
import { clampNumber } from '../../utilities';
import type { AnalysisInputs, PartSettings } from './analysis-inputs';
import { MAX_CONDUCTANCE, type LinearModel } from './linear-model';
import { getLogicThreshold, THRESHOLD_TOLERANCE } from './logic-levels';

const CURRENT_TOLERANCE_AMPS = 1e-8;
const VOLTAGE_TOLERANCE = 1e-7;

interface Output {
  readonly index: number;
  readonly element: OutputElement;
  readonly part: PartSettings;
  readonly railNode: number;
  readonly powerNode: number;
  readonly groundNode: number;
  readonly senseNodes: number[];
  readonly minVoltage: number;
  isPowered: boolean;
  /** Set once the output has pulled its own part below the operating voltage, which has no steady state. */
  isTripped: boolean;
  isSinking: boolean;
  /** Above the part's ground. Null while the output does not drive. */
  voltage: number | null;
  railVoltage: number;
}

/** `OutputConditions` that record whether the output reads its part's inputs. */
class RecordingConditions {
  hasReadInputs = false;

  constructor(
    readonly supplyVoltage: number,
    readonly levels: number,
    readonly senseLevels: number,
    private readonly part: PartSettings,
  ) {}

  get inputs(): PartInputs {
    this.hasReadInputs = true;
    return this.part.inputs;
  }
}

/**
 * The outputs of a subcircuit's active parts. An output is a voltage drop from its supply pin while it sources current,
 * and to its ground pin while it sinks current, so that it never generates power.
 */
export class PartOutputs {
  /** Whether an output has ever depended on its part's inputs. */
  hasReadInputs = false;
  private readonly outputs: Output[];

  constructor(
    private readonly model: LinearModel,
    inputs: AnalysisInputs,
  ) {
    this.outputs = model.listElements('output').map(({ index, element, branch: { component, load, controlNodes } }) => {
      if (load?.element.kind !== 'load') throw new TypeError(`${component.type} must declare a load before an output`);
      return {
        index,
        element,
        part: inputs.getPart(component.id),
        railNode: model.fromNodes[index],
        powerNode: model.getNodeIndex(load.fromNode),
        groundNode: model.getNodeIndex(load.toNode),
        senseNodes: controlNodes.map((node) => model.getNodeIndex(node)),
        minVoltage: load.element.minVoltage - THRESHOLD_TOLERANCE,
        isPowered: false,
        isTripped: false,
        isSinking: false,
        voltage: null,
        railVoltage: 0,
      };
    });
  }

  /** Turns every output off. With `isTripped`, `updateOutputs` leaves them off. */
  resetOutputs(isTripped = false): void {
    const { outputs } = this;
    for (let index = 0; index < outputs.length; index++) {
      outputs[index].voltage = null;
      outputs[index].isTripped = isTripped;
      this.applyOutput(outputs[index]);
    }
  }

  /** Sets each output from the present voltages, and returns whether one changed. */
  updateOutputs(): boolean {
    const { outputs } = this;
    let hasChanged = false;
    for (let index = 0; index < outputs.length; index++) if (this.correctDirection(outputs[index])) hasChanged = true;
    // While an output's current flows the wrong way, the voltages are not physical.
    if (hasChanged) return true;
    for (let index = 0; index < outputs.length; index++) if (this.updateVoltage(outputs[index])) hasChanged = true;
    return hasChanged;
  }

  /** The output of an unpowered part holds an otherwise floating island at 0 V. */
  isIslandGrounded(islandRoot: number): boolean {
    const { outputs, model } = this;
    for (let index = 0; index < outputs.length; index++) {
      const output = outputs[index];
      if (!output.isPowered && model.matrix.islandRoots[model.toNodes[output.index]] === islandRoot) return true;
    }
    return false;
  }

  private correctDirection(output: Output): boolean {
    const currentAmps = this.model.getCurrentAmps(output.index);
    if ((output.isSinking ? currentAmps : -currentAmps) <= CURRENT_TOLERANCE_AMPS) return false;
    output.isSinking = !output.isSinking;
    this.applyOutput(output);
    return true;
  }

  private updateVoltage(output: Output): boolean {
    const { model } = this;
    const previousVoltage = output.voltage;
    const powerVoltage = model.getVoltageBetween(output.powerNode, output.groundNode);
    const railVoltage = model.getVoltageBetween(output.railNode, output.groundNode);
    output.isPowered = powerVoltage >= output.minVoltage;
    if (previousVoltage !== null && !output.isPowered) output.isTripped = true;
    const voltage =
      output.isPowered && !output.isTripped ? this.evaluateOutput(output, powerVoltage, railVoltage) : null;
    if (voltage === null || previousVoltage === null) {
      if (voltage === previousVoltage) return false;
      output.isSinking = voltage !== null && voltage < railVoltage / 2;
    } else if (Math.abs(voltage - previousVoltage) + Math.abs(railVoltage - output.railVoltage) < VOLTAGE_TOLERANCE) {
      return false;
    }
    output.voltage = voltage;
    output.railVoltage = railVoltage;
    this.applyOutput(output);
    return true;
  }

  private evaluateOutput(output: Output, powerVoltage: number, supplyVoltage: number): number | null {
    const { element, part, senseNodes, groundNode } = output;
    let senseLevels = 0;
    for (let bit = 0; bit < senseNodes.length; bit++) {
      const isLow = this.model.getVoltageBetween(senseNodes[bit], groundNode) < getLogicThreshold(powerVoltage);
      if (!isLow) senseLevels |= 1 << bit;
    }
    const levels = part.levels & (element.levelMask ?? 0);
    const conditions = new RecordingConditions(supplyVoltage, levels, senseLevels, part);
    const voltage = element.getVoltage(conditions);
    if (conditions.hasReadInputs) this.hasReadInputs = true;
    return voltage === null ? null : clampNumber(voltage, 0, supplyVoltage);
  }

  private applyOutput({ index, element, voltage, railVoltage, isSinking, railNode, groundNode }: Output): void {
    const { conductances, fromNodes, voltageDrops } = this.model;
    conductances[index] = 0;
    if (voltage === null) return;
    conductances[index] = element.resistanceOhms ? 1 / element.resistanceOhms : MAX_CONDUCTANCE;
    fromNodes[index] = isSinking ? groundNode : railNode;
    voltageDrops[index] = isSinking ? -voltage : railVoltage - voltage;
  }
}
