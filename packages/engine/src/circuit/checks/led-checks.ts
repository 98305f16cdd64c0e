import type { Diagnostic } from '../../diagnostics';
import { createMessage } from '../circuit-message';
import { createLedOvercurrentDiagnostic, createNoResistorDiagnostic } from '../fault-diagnostics';
import { listBranchPins, locatePins, type CurrentPath } from '../fault-path';
import { buildNetwork, getSourcePinId, type Branch, type Network } from '../network';
import { getLedColor, LED_FORWARD_VOLTAGE, MAX_LED_CURRENT_MA } from '../../parts';
import { listRouteBranches } from '../routes';
import type { Schematic } from '../schematic';
import { canLightLed, findDrivePath, findLedRoutes, getDriveVoltage, getPathResistanceOhms, isLed } from './led-paths';
import { WIPER_SETTINGS, StaticAnalysis, type DrivePath } from './static-analysis';

export interface LedCurrentEstimate {
  ledId: string;
  currentMa: number;
  /** The LED and the parts in series with it. */
  componentIds: string[];
}

function listLeds(network: Network): Branch[] {
  return network.branches.filter((branch) => isLed(branch) && branch.fromNode !== branch.toNode);
}

function createCurrentPath(led: Branch, { source, sink }: DrivePath): CurrentPath {
  return {
    sourcePinId: getSourcePinId(source.node),
    sinkPinId: getSourcePinId(sink.node),
    branches: [led, ...listRouteBranches(source), ...listRouteBranches(sink)],
  };
}

function createReversedDiagnostic({ netlist }: Network, led: Branch): Diagnostic {
  const message = createMessage('reversed', { color: getLedColor(led.component) });
  return { code: 'led-reversed', severity: 'warning', ...message, ...locatePins(netlist, listBranchPins([led])) };
}

function checkForwardPath(analysis: StaticAnalysis, led: Branch, drivePath: DrivePath): Diagnostic | undefined {
  const { network } = analysis;
  const path = createCurrentPath(led, drivePath);
  if (getPathResistanceOhms(drivePath) === 0) return createNoResistorDiagnostic(network.netlist, path);
  const { currentMa, voltage, isConstant } = analysis.measureBranch(led, drivePath);
  const isOvercurrent =
    currentMa > MAX_LED_CURRENT_MA &&
    WIPER_SETTINGS.every((setting) => analysis.measureBranch(led, drivePath, setting).currentMa > MAX_LED_CURRENT_MA);
  if (isOvercurrent) return createLedOvercurrentDiagnostic(network.netlist, path, currentMa);
  return isConstant && -voltage > LED_FORWARD_VOLTAGE ? createReversedDiagnostic(network, led) : undefined;
}

function checkReversal(network: Network, led: Branch, darkLeds: Branch[]): Diagnostic | undefined {
  if (!darkLeds.includes(led)) return undefined;
  const routes = findLedRoutes(led, darkLeds);
  if (!canLightLed(routes)) return undefined;
  const drivePath = findDrivePath(routes);
  return drivePath && getPathResistanceOhms(drivePath) === 0
    ? createNoResistorDiagnostic(network.netlist, createCurrentPath(led, drivePath), true)
    : createReversedDiagnostic(network, led);
}

/** Reports, on its first LED, a series chain whose forward voltages add up to more than its supply. */
function checkSeriesVoltage({ netlist }: Network, led: Branch, drivePath: DrivePath): Diagnostic | undefined {
  const { source, sink } = drivePath;
  if (listRouteBranches(source).some(isLed)) return undefined;
  const chain = [led, ...listRouteBranches(sink).filter(isLed)];
  const requiredVoltage = chain.length * LED_FORWARD_VOLTAGE;
  const supplyVoltage = getDriveVoltage('source', source) - getDriveVoltage('sink', sink);
  if (chain.length === 1 || supplyVoltage <= 0 || supplyVoltage > requiredVoltage) return undefined;
  const message = createMessage('undervoltage', { ledCount: chain.length, requiredVoltage, supplyVoltage });
  return { code: 'led-undervoltage', severity: 'info', ...message, ...locatePins(netlist, listBranchPins(chain)) };
}

/** Reports at most one diagnostic for each LED. */
export function checkLeds(analysis: StaticAnalysis): Diagnostic[] {
  const leds = listLeds(analysis.network);
  // A sensor or servo with its supply reversed does not work, but it still passes current.
  const loads = analysis.network.branches.filter((branch) => branch.element.kind === 'load');
  const darkLeds = leds.filter((led) => !canLightLed(findLedRoutes(led, loads)));
  return leds.flatMap((led) => {
    const drivePath = findDrivePath(findLedRoutes(led));
    return (
      (drivePath && checkForwardPath(analysis, led, drivePath)) ??
      checkReversal(analysis.network, led, darkLeds) ??
      (drivePath && darkLeds.includes(led) ? checkSeriesVoltage(analysis.network, led, drivePath) : undefined) ??
      []
    );
  });
}

/** Returns the current of each LED that has a series resistor, with its pin high and its buttons pressed. */
export function estimateLedCurrents(schematic: Schematic): LedCurrentEstimate[] {
  const analysis = new StaticAnalysis(buildNetwork(schematic));
  return listLeds(analysis.network).flatMap((led) => {
    const drivePath = findDrivePath(findLedRoutes(led));
    if (!drivePath || getPathResistanceOhms(drivePath) === 0) return [];
    const componentIds = createCurrentPath(led, drivePath).branches.map((branch) => branch.component.id);
    return { ledId: led.component.id, currentMa: analysis.measureBranch(led, drivePath).currentMa, componentIds };
  });
}
