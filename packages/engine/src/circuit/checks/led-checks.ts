import type { Diagnostic } from '../../diagnostics';
import { LED_FORWARD_VOLTAGE, MAX_LED_CURRENT_MA } from '../../parts';
import { createLedOvercurrentDiagnostic, createNoResistorDiagnostic } from '../fault-diagnostics';
import { buildNetwork, type Branch, type Network } from '../network';
import type { Schematic } from '../schematic';
import { createCurrentPath, findBranchRoutes, findDrivePath, getPathResistanceOhms } from './current-paths';
import { isLed } from './part-queries';
import { createReversedDiagnostic } from './polarity-checks';
import { StaticAnalysis, WIPER_SETTINGS, type DrivePath } from './static-analysis';

export interface LedCurrentEstimate {
  ledId: string;
  currentMa: number;
  /** The LED and the parts in series with it. */
  componentIds: string[];
}

function listDrivenLeds(network: Network): { led: Branch; drivePath: DrivePath }[] {
  return network.branches.flatMap((led) => {
    const drivePath = isLed(led) && led.fromNode !== led.toNode && findDrivePath(findBranchRoutes(led));
    return drivePath ? { led, drivePath } : [];
  });
}

function checkLedCurrent(analysis: StaticAnalysis, led: Branch, drivePath: DrivePath): Diagnostic | undefined {
  const { netlist } = analysis.network;
  const path = createCurrentPath(led, drivePath);
  if (getPathResistanceOhms(drivePath) === 0) return createNoResistorDiagnostic(netlist, path);
  const { currentMa, voltage, isConstant } = analysis.measureBranch(led, drivePath);
  // The mean current of a multiplexed segment depends on the program.
  const isPulsed = led.element.kind === 'led' && led.element.isMultiplexed;
  const isOvercurrent =
    !isPulsed &&
    currentMa > MAX_LED_CURRENT_MA &&
    WIPER_SETTINGS.every((setting) => analysis.measureBranch(led, drivePath, setting).currentMa > MAX_LED_CURRENT_MA);
  if (isOvercurrent) return createLedOvercurrentDiagnostic(netlist, path, currentMa);
  return isConstant && -voltage > LED_FORWARD_VOLTAGE ? createReversedDiagnostic(netlist, led) : undefined;
}

/** Solves the current of each LED that the board can drive forward. */
export function checkLedCurrents(analysis: StaticAnalysis): Diagnostic[] {
  return listDrivenLeds(analysis.network).flatMap(
    ({ led, drivePath }) => checkLedCurrent(analysis, led, drivePath) ?? [],
  );
}

/** Returns the current of each LED that has a series resistor, with its pin high and its buttons pressed. */
export function estimateLedCurrents(schematic: Schematic): LedCurrentEstimate[] {
  const analysis = new StaticAnalysis(buildNetwork(schematic));
  return listDrivenLeds(analysis.network)
    .filter(({ drivePath }) => getPathResistanceOhms(drivePath) > 0)
    .map(({ led, drivePath }) => ({
      ledId: led.component.id,
      currentMa: analysis.measureBranch(led, drivePath).currentMa,
      componentIds: createCurrentPath(led, drivePath).branches.map((branch) => branch.component.id),
    }));
}
