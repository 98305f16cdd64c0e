import type { Diagnostic } from '../../diagnostics';
import { isDrivenOnlyByIoPin } from '../checks/conduction';
import { getPinRole } from '../checks/part-queries';
import { createMessage } from '../circuit-message';
import {
  createLedOvercurrentDiagnostic,
  createNoResistorDiagnostic,
  createShortDiagnostic,
  roundExcessCurrentMa,
} from '../fault-diagnostics';
import { listBranchPins, locatePins, type CurrentPath } from '../fault-path';
import type { Netlist } from '../netlist';
import { isSupplyNode, type Branch, type IoPin, type Network } from '../network';
import { IO_PIN_NAMES, MAX_LED_CURRENT_MA } from '../../parts';
import { MAX_PIN_CURRENT_MA, MAX_SUPPLY_CURRENT_MA, SUPPLY_VOLTAGE } from '../../parts/uno';
import { findDrivingPinId, findLargestCurrentIndex, traceCurrentPath } from './current-tracing';
import type { NodalAnalysis } from './nodal-analysis';
import { PinDrive } from './pin-drive';
import type { Overload, Solution } from './solution';

/** The smallest resistor passes 3 A through an LED. With none, even two LEDs in series pass 50 A. */
const UNLIMITED_LED_CURRENT_MA = 25_000;
/** Far above what a motor or the smallest resistor draws through a diode or transistor. */
const UNLIMITED_SEMICONDUCTOR_CURRENT_MA = 10_000;
/** With the whole supply across it, a TO-92 transistor reaches its 0.5 W at this current. */
const MAX_UNLOADED_TRANSISTOR_CURRENT_MA = 100;
/** A display's segments are rated for pulses of 100 mA, and the chip's supply pins for 200 mA: five times each limit. */
const MAX_PULSE_RATIO = 5;
const NO_OVERLOADS: readonly Overload[] = [];
/** Keeps a current that is exactly at a limit from exceeding it by a rounding error. */
const CURRENT_TOLERANCE_MA = 1e-6;
export const SUPPLY_OVERLOAD_MA = MAX_SUPPLY_CURRENT_MA + CURRENT_TOLERANCE_MA;
const PIN_OVERLOAD_MA = MAX_PIN_CURRENT_MA + CURRENT_TOLERANCE_MA;
/** A pin charges a capacitor up to this size within microseconds, which is within its rating. */
const MAX_NEGLIGIBLE_MICROFARADS = 1;

export interface OperatingPoint {
  analysis: NodalAnalysis;
  solution: Solution;
}

function sumCapacitorCurrentsMa(analysis: NodalAnalysis, solution: Solution, maxMicrofarads: number): number {
  return analysis.capacitors
    .filter(({ element }) => element.capacitanceMicrofarads <= maxMicrofarads)
    .reduce((sumMa, { index }) => sumMa + Math.abs(solution.branchCurrentsMa[index]), 0);
}

/** Inspects operating points for shorts and excess currents, and reports each fault once. */
export class FaultMonitor {
  private readonly netlist: Netlist;
  readonly onDiagnostic: (diagnostic: Diagnostic) => void;
  private readonly warnedSubjects = new Set<Branch | IoPin>();
  /** The warning for the largest pulse of each subject, which is reported only if the pulses last. */
  private readonly pulseWarnings = new Map<Branch | IoPin, { ratio: number; diagnostic: Diagnostic }>();
  /** An error makes the other currents meaningless, so nothing is reported after it. */
  private hasError = false;

  constructor(network: Network, onDiagnostic: (diagnostic: Diagnostic) => void) {
    this.netlist = network.netlist;
    this.onDiagnostic = onDiagnostic;
    for (const { supplies } of network.nodes) {
      if (supplies.every((supply) => supply.voltage === supplies[0].voltage)) continue;
      const sorted = [...supplies].sort((first, second) => first.voltage - second.voltage);
      this.reportShort({ sourcePinId: sorted[sorted.length - 1].pinId, sinkPinId: sorted[0].pinId, branches: [] });
    }
  }

  /** Makes every fault reportable again. */
  resetReports(): void {
    this.hasError = false;
    this.warnedSubjects.clear();
    this.pulseWarnings.clear();
  }

  /** `solution` must be the last one that `analysis` computed. */
  inspectSolution(analysis: NodalAnalysis, solution: Solution): void {
    solution.overloads = NO_OVERLOADS;
    if (this.hasError || analysis.hasForcedPin) return;
    this.inspectOutputConflicts(analysis, solution);
    this.inspectResistiveCurrents(analysis);
    if (!this.hasError) this.inspectLedCurrents(analysis, solution);
    if (!this.hasError && analysis.hasSemiconductor) this.inspectSemiconductorCurrents(analysis, solution);
    if (!this.hasError) this.inspectPinCurrents(analysis, solution);
  }

  /** Reports loads in separate subcircuits that together draw `totalCurrentMa`, more than the supply's limit. */
  reportSupplyOverload(operatingPoints: OperatingPoint[], totalCurrentMa: number): void {
    if (this.hasError) return;
    const paths = operatingPoints
      .filter(({ solution }) => solution.resistiveSupplyCurrentMa >= totalCurrentMa / 100)
      .map(({ analysis, solution }) =>
        traceCurrentPath(analysis, solution, findLargestCurrentIndex(solution.branchCurrentsMa)),
      );
    this.reportShort({ ...paths[0], branches: paths.flatMap((path) => path.branches) }, totalCurrentMa);
  }

  private reportError(diagnostic: Diagnostic): void {
    this.hasError = true;
    this.onDiagnostic(diagnostic);
  }

  private reportShort(path: CurrentPath, currentMa?: number): void {
    this.reportError(createShortDiagnostic(this.netlist, path, currentMa));
  }

  private inspectOutputConflicts(analysis: NodalAnalysis, solution: Solution): void {
    const { pinDrives, pinNodes } = analysis;
    for (let index = 0; index < pinNodes.length; index++) {
      const drive = pinDrives[index];
      if (drive < PinDrive.Low || solution.voltages[pinNodes[index]] === (drive - PinDrive.Low) * SUPPLY_VOLTAGE) {
        continue;
      }
      const { pinId } = analysis.subcircuit.ioPins[index];
      const otherPinId = findDrivingPinId(analysis, pinNodes[index]) ?? pinId;
      const [sourcePinId, sinkPinId] = drive === PinDrive.High ? [pinId, otherPinId] : [otherPinId, pinId];
      return this.reportShort({ sourcePinId, sinkPinId, branches: [] });
    }
  }

  /** Reports a short if resistors alone carry more than the supply's limit in the last operating point. */
  inspectResistiveCurrents(analysis: NodalAnalysis): void {
    const { branchCurrentsMa, pinCurrentsMa, resistiveSupplyCurrentMa } = analysis.resistiveSolution;
    const branchIndex = findLargestCurrentIndex(branchCurrentsMa);
    const currentMa = Math.max(
      Math.abs(branchCurrentsMa[branchIndex] ?? 0),
      Math.abs(pinCurrentsMa[findLargestCurrentIndex(pinCurrentsMa)] ?? 0),
      resistiveSupplyCurrentMa,
    );
    if (this.hasError || currentMa <= SUPPLY_OVERLOAD_MA) return;
    this.reportShort(traceCurrentPath(analysis, analysis.resistiveSolution, branchIndex), currentMa);
  }

  private inspectLedCurrents(analysis: NodalAnalysis, solution: Solution): void {
    const { ledIndices } = analysis;
    for (let index = 0; index < ledIndices.length; index++) {
      const branchIndex = ledIndices[index];
      const currentMa = solution.branchCurrentsMa[branchIndex];
      if (currentMa <= MAX_LED_CURRENT_MA) continue;
      if (currentMa > UNLIMITED_LED_CURRENT_MA) {
        return this.reportError(
          createNoResistorDiagnostic(this.netlist, traceCurrentPath(analysis, solution, branchIndex)),
        );
      }
      this.reportExcess({ analysis, solution }, branchIndex, currentMa / MAX_LED_CURRENT_MA, () =>
        createLedOvercurrentDiagnostic(this.netlist, traceCurrentPath(analysis, solution, branchIndex), currentMa),
      );
    }
  }

  private inspectSemiconductorCurrents(analysis: NodalAnalysis, solution: Solution): void {
    const { branchCurrentsMa } = solution;
    const branchIndex = findLargestCurrentIndex(branchCurrentsMa);
    const currentMa = Math.abs(branchCurrentsMa[branchIndex]);
    const { element, fromNode, toNode } = analysis.subcircuit.branches[branchIndex];
    const isUnloaded = element.kind === 'transistor' && isSupplyNode(fromNode) && isSupplyNode(toNode);
    const limitMa = isUnloaded ? MAX_UNLOADED_TRANSISTOR_CURRENT_MA : UNLIMITED_SEMICONDUCTOR_CURRENT_MA;
    if (currentMa < limitMa || currentMa - sumCapacitorCurrentsMa(analysis, solution, Infinity) < limitMa) return;
    const path = traceCurrentPath(analysis, solution, branchIndex);
    // A real pin limits the current of a base to about 80 mA, so the transistor works while the pin is overloaded.
    const isBaseOnPin = path.branches.some(
      ({ fromPinId, fromNode }) => getPinRole(this.netlist, fromPinId) === 'control' && isDrivenOnlyByIoPin(fromNode),
    );
    if (!isBaseOnPin) this.reportShort(path, currentMa);
  }

  private inspectPinCurrents(analysis: NodalAnalysis, solution: Solution): void {
    const { ioPins, branches } = analysis.subcircuit;
    for (let index = 0; index < ioPins.length; index++) {
      const currentMa = Math.abs(solution.pinCurrentsMa[index]);
      if (currentMa <= PIN_OVERLOAD_MA) continue;
      if (currentMa - sumCapacitorCurrentsMa(analysis, solution, MAX_NEGLIGIBLE_MICROFARADS) <= PIN_OVERLOAD_MA) {
        continue;
      }
      this.reportExcess({ analysis, solution }, branches.length + index, currentMa / MAX_PIN_CURRENT_MA, () =>
        this.createPinWarning({ analysis, solution }, ioPins[index], currentMa),
      );
    }
  }

  private createPinWarning({ analysis, solution }: OperatingPoint, ioPin: IoPin, currentMa: number): Diagnostic {
    const loadBranches = ioPin.node.branches
      .map((branch) => analysis.subcircuit.branches.indexOf(branch))
      .filter((branchIndex) => solution.branchCurrentsMa[branchIndex] !== 0)
      .flatMap((branchIndex) => traceCurrentPath(analysis, solution, branchIndex).branches);
    const message = createMessage('overcurrent.pin', {
      pin: IO_PIN_NAMES[ioPin.pinNumber],
      currentMa: roundExcessCurrentMa(currentMa, MAX_PIN_CURRENT_MA),
      limitMa: MAX_PIN_CURRENT_MA,
    });
    const location = locatePins(this.netlist, [...listBranchPins(loadBranches), ioPin.pinId]);
    const pinIds = [...new Set([ioPin.pinId, ...location.pinIds])];
    return { code: 'pin-overcurrent', severity: 'warning', ...message, ...location, pinIds };
  }

  /** Warns of a current `ratio` times its limit. Around a multiplexed display, leaves that to the `OverloadMeter`. */
  private reportExcess(
    { analysis, solution }: OperatingPoint,
    subjectIndex: number,
    ratio: number,
    createWarning: () => Diagnostic,
  ): void {
    const { branches, ioPins } = analysis.subcircuit;
    const subject = branches.at(subjectIndex) ?? ioPins[subjectIndex - branches.length];
    if (this.warnedSubjects.has(subject)) return;
    if (!analysis.hasMultiplexedLed || ratio > MAX_PULSE_RATIO) {
      this.warnedSubjects.add(subject);
      return this.onDiagnostic(createWarning());
    }
    let largest = this.pulseWarnings.get(subject);
    if (!largest || ratio > largest.ratio) {
      this.pulseWarnings.set(subject, (largest = { ratio, diagnostic: createWarning() }));
    }
    solution.overloads = [...solution.overloads, { subjectIndex, ratio, diagnostic: largest.diagnostic }];
  }
}
