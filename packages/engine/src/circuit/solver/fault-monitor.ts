import type { Diagnostic } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import {
  createLedOvercurrentDiagnostic,
  createNoResistorDiagnostic,
  createShortDiagnostic,
  roundExcessCurrentMa,
} from '../fault-diagnostics';
import { listBranchPins, locatePins, type CurrentPath } from '../fault-path';
import type { Netlist } from '../netlist';
import type { Branch, IoPin, Network } from '../network';
import { IO_PIN_NAMES, MAX_LED_CURRENT_MA } from '../../parts';
import { MAX_PIN_CURRENT_MA, MAX_SUPPLY_CURRENT_MA, SUPPLY_VOLTAGE } from '../../parts/uno';
import { findDrivingPinId, findLargestCurrentIndex, traceCurrentPath } from './current-tracing';
import type { NodalAnalysis } from './nodal-analysis';
import { PinDrive } from './pin-drive';
import type { Solution } from './solution';

/** The smallest resistor passes 3 A through an LED. With none, even two LEDs in series pass 50 A. */
const UNLIMITED_LED_CURRENT_MA = 25_000;
/** Keeps a current that is exactly at a limit from exceeding it by a rounding error. */
const CURRENT_TOLERANCE_MA = 1e-6;
export const SUPPLY_OVERLOAD_MA = MAX_SUPPLY_CURRENT_MA + CURRENT_TOLERANCE_MA;

export interface OperatingPoint {
  analysis: NodalAnalysis;
  solution: Solution;
}

/** Inspects operating points for shorts and excess currents, and reports each fault once. */
export class FaultMonitor {
  private readonly netlist: Netlist;
  private readonly onDiagnostic: (diagnostic: Diagnostic) => void;
  private readonly warnedSubjects = new Set<Branch | IoPin>();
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
  }

  /** `solution` must be the last one that `analysis` computed. */
  inspectSolution(analysis: NodalAnalysis, solution: Solution): void {
    if (this.hasError || analysis.hasForcedPin) return;
    this.inspectOutputConflicts(analysis, solution);
    this.inspectResistiveCurrents(analysis);
    if (!this.hasError) this.inspectLedCurrents(analysis, solution);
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
    const { diodeIndices } = analysis;
    for (let index = 0; index < diodeIndices.length; index++) {
      const branchIndex = diodeIndices[index];
      const currentMa = solution.branchCurrentsMa[branchIndex];
      if (currentMa <= MAX_LED_CURRENT_MA) continue;
      if (currentMa > UNLIMITED_LED_CURRENT_MA) {
        return this.reportError(
          createNoResistorDiagnostic(this.netlist, traceCurrentPath(analysis, solution, branchIndex)),
        );
      }
      const led = analysis.subcircuit.branches[branchIndex];
      if (this.warnedSubjects.has(led)) continue;
      this.warnedSubjects.add(led);
      const path = traceCurrentPath(analysis, solution, branchIndex);
      this.onDiagnostic(createLedOvercurrentDiagnostic(this.netlist, path, currentMa));
    }
  }

  private inspectPinCurrents(analysis: NodalAnalysis, solution: Solution): void {
    const { ioPins, branches } = analysis.subcircuit;
    for (let index = 0; index < ioPins.length; index++) {
      const currentMa = Math.abs(solution.pinCurrentsMa[index]);
      const ioPin = ioPins[index];
      if (currentMa <= MAX_PIN_CURRENT_MA + CURRENT_TOLERANCE_MA || this.warnedSubjects.has(ioPin)) continue;
      this.warnedSubjects.add(ioPin);
      const loadBranches = ioPin.node.branches
        .map((branch) => branches.indexOf(branch))
        .filter((branchIndex) => solution.branchCurrentsMa[branchIndex] !== 0)
        .flatMap((branchIndex) => traceCurrentPath(analysis, solution, branchIndex).branches);
      const message = createMessage('overcurrent.pin', {
        pin: IO_PIN_NAMES[ioPin.pinNumber],
        currentMa: roundExcessCurrentMa(currentMa, MAX_PIN_CURRENT_MA),
        limitMa: MAX_PIN_CURRENT_MA,
      });
      const location = locatePins(this.netlist, [...listBranchPins(loadBranches), ioPin.pinId]);
      const pinIds = [...new Set([ioPin.pinId, ...location.pinIds])];
      this.onDiagnostic({ code: 'pin-overcurrent', severity: 'warning', ...message, ...location, pinIds });
    }
  }
}
