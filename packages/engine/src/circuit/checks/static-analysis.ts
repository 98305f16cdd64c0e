import type { Diagnostic } from '../../diagnostics';
import { isSupplyNode, type Branch, type Network, type NetworkNode } from '../network';
import { getPartDefinition } from '../../parts';
import { listRouteBranches, type Route } from '../routes';
import { FaultMonitor, SUPPLY_OVERLOAD_MA, type OperatingPoint } from '../solver/fault-monitor';
import { AnalysisInputs } from '../solver/analysis-inputs';
import { NodalAnalysis } from '../solver/nodal-analysis';
import { getDriveKeyWeight, PinDrive } from '../solver/pin-drive';
import { createSolution } from '../solver/solution';
import { splitNetwork } from '../solver/subcircuit';

/** The field of `PartInput` that every variable resistor is set to. */
export type WiperSetting = 'defaultValue' | 'min' | 'max';

/** A fault is certain before a run only if it occurs at all of these settings. */
export const WIPER_SETTINGS: WiperSetting[] = ['defaultValue', 'min', 'max'];

/** The routes from the two ends of a branch to the nodes that would drive current through it. */
export interface DrivePath {
  source: Route;
  sink: Route;
}

export interface BranchMeasurement {
  currentMa: number;
  voltage: number;
  /** Whether no pin or part input can change the measurement. */
  isConstant: boolean;
}

function isVariable({ component, element }: Branch): boolean {
  return element.levelMask !== undefined || Object.keys(getPartDefinition(component.type).defaultInputs).length > 0;
}

/** Solves hypothetical states before a run. */
export class StaticAnalysis {
  readonly network: Network;
  private readonly inputs: AnalysisInputs;
  private readonly pointsByBranch = new Map<Branch, OperatingPoint>();

  constructor(network: Network) {
    this.network = network;
    this.inputs = new AnalysisInputs(network);
    for (const subcircuit of splitNetwork(network).filter(({ branches }) => branches.length > 0)) {
      const point = { analysis: new NodalAnalysis(subcircuit, this.inputs), solution: createSolution(subcircuit) };
      for (const branch of subcircuit.branches) this.pointsByBranch.set(branch, point);
    }
  }

  /** Finds the shorts that exist with every pin an input and every button released. */
  findShorts(setting: WiperSetting): Diagnostic[] {
    this.resetInputs(setting);
    const diagnostics: Diagnostic[] = [];
    const monitor = new FaultMonitor(this.network, (diagnostic) => diagnostics.push(diagnostic));
    const points = [...new Set(this.pointsByBranch.values())];
    let supplyCurrentMa = 0;
    for (const { analysis, solution } of points) {
      analysis.solveOperatingPoint(0, solution);
      monitor.inspectResistiveCurrents(analysis);
      supplyCurrentMa += solution.resistiveSupplyCurrentMa;
    }
    if (supplyCurrentMa > SUPPLY_OVERLOAD_MA) monitor.reportSupplyOverload(points, supplyCurrentMa);
    return diagnostics;
  }

  /** Measures `branch` with the path's source pin high, its sink pin low, its switches and transistors on, and all else idle. */
  measureBranch(
    branch: Branch,
    { source, sink }: DrivePath,
    setting: WiperSetting = 'defaultValue',
  ): BranchMeasurement {
    this.resetInputs(setting);
    const { analysis, solution } = this.pointsByBranch.get(branch)!;
    const { branches, ioPins } = analysis.subcircuit;
    const getDriveDigit = (node: NetworkNode, drive: PinDrive): number =>
      isSupplyNode(node) || !ioPins.includes(node.ioPins[0])
        ? 0
        : drive * getDriveKeyWeight(ioPins.indexOf(node.ioPins[0]));
    for (const pathBranch of [source, sink].flatMap(listRouteBranches)) this.inputs.closeBranch(pathBranch);
    for (const { element, component, toNode } of source.node.branches) {
      const isDriver = element.kind === 'output' && toNode === source.node;
      if (isDriver) this.inputs.getPart(component.id).levels |= element.levelMask ?? 0;
    }
    analysis.solveOperatingPoint(
      getDriveDigit(source.node, PinDrive.High) + getDriveDigit(sink.node, PinDrive.Low),
      solution,
    );
    const index = branches.indexOf(branch);
    return {
      currentMa: solution.branchCurrentsMa[index],
      voltage: solution.voltages[analysis.fromNodes[index]] - solution.voltages[analysis.toNodes[index]],
      isConstant: ioPins.length === 0 && !branches.some(isVariable),
    };
  }

  private resetInputs(setting: WiperSetting): void {
    this.inputs.closedBranches.clear();
    for (const { id, type } of this.network.netlist.componentsById.values()) {
      const { inputs, defaultInputs, elements } = getPartDefinition(type);
      const part = Object.assign(this.inputs.getPart(id), { inputs: defaultInputs, levels: 0 });
      if (!elements.some((element) => element.kind === 'resistor' && element.getResistanceOhms)) continue;
      for (const [name, input] of Object.entries(inputs)) {
        if (input.kind === 'range') part.inputs = { ...part.inputs, [name]: input[setting] };
      }
    }
  }
}
