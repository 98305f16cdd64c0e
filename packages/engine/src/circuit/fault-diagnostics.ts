import type { Diagnostic, MessageParams } from '../diagnostics';
import { findPartInput, IO_PIN_NAMES, MAX_LED_CURRENT_MA } from '../parts';
import { MAX_SUPPLY_CURRENT_MA } from '../parts/uno';
import { getPinRole, isFixedResistor, isLedArray, isVariableResistor, OUTPUT_ROLES } from './checks/part-queries';
import { createMessage } from './circuit-message';
import { describePath, type CurrentPath } from './fault-path';
import { listJoinedPins, type Netlist } from './netlist';
import { isSupplyNode, type Branch } from './network';
import { parsePinId, type PinId } from './schematic';

/** Rounds to 0.1 mA, but never down to the limit that the current exceeds. */
export function roundExcessCurrentMa(currentMa: number, limitMa: number): number {
  return Math.max(Math.round(currentMa * 10), limitMa * 10 + 1) / 10;
}

function findShortCause(netlist: Netlist, path: CurrentPath, pinIds: PinId[]): string {
  if (path.branches.some(isVariableResistor)) return 'potentiometer';
  if (path.branches.some((branch) => branch.resistanceOhms > 0)) return 'lowResistance';
  const endPinIds = [path.sourcePinId, path.sinkPinId];
  const endRoles = endPinIds.map((pinId) => getPinRole(netlist, pinId));
  const hasIoPin = endPinIds.some((pinId) => IO_PIN_NAMES.includes(parsePinId(pinId).pinName));
  const hasButton = path.branches.some(
    ({ element, component }) =>
      element.kind === 'switch' && findPartInput(component.type, element.input)?.kind === 'button',
  );
  if (hasButton) return hasIoPin ? 'buttonOutput' : 'button';
  if (path.branches.length > 0) return 'throughPart';
  if (hasIoPin && endRoles.some((role) => OUTPUT_ROLES.includes(role))) return 'partOutput';
  if (endRoles.includes('positive')) return endRoles.includes('supply') ? 'batteryOnSupply' : 'battery';
  const crossesJoinedLegs = pinIds.some((pinId) => {
    const joinedPinIds = getPinRole(netlist, pinId) === 'contact' ? listJoinedPins(netlist, pinId) : [];
    return joinedPinIds.length > 1 && joinedPinIds.every((joinedPinId) => pinIds.includes(joinedPinId));
  });
  return crossesJoinedLegs ? 'joinedLegs' : 'direct';
}

/** `currentMa` is needed only where the path has resistance. */
export function createShortDiagnostic(netlist: Netlist, path: CurrentPath, currentMa = 0): Diagnostic {
  const { location, params } = describePath(netlist, path);
  const cause = findShortCause(netlist, path, location.pinIds);
  const currentParams = cause === 'lowResistance' && {
    currentMa: Math.ceil(currentMa - 1e-6),
    limitMa: MAX_SUPPLY_CURRENT_MA,
  };
  const message = createMessage(`short.${cause}`, {
    ...params,
    ...currentParams,
    ...(cause === 'throughPart' && describeBranch(path.branches[0])),
  });
  return { code: 'short-circuit', severity: 'error', ...message, ...location };
}

/** Returns the message params that name the branch's part, and the colour of an LED. */
export function describeBranch({ element, component }: Branch): MessageParams {
  return { partType: component.type, ...(element.kind === 'led' && { color: element.color }) };
}

/** Finds a resistor that was probably meant to protect the LED, but is bypassed, in parallel with it or a dead end. */
function findIneffectiveResistor(led: Branch): { resistor: Branch; cause: string } | undefined {
  const ledNodes = [led.fromNode, led.toNode];
  for (const resistor of ledNodes.flatMap((node) => node.branches).filter(isFixedResistor)) {
    const nodes = [resistor.fromNode, resistor.toNode];
    if (nodes[0] === nodes[1]) return { resistor, cause: 'bypassed' };
    if (nodes.every((node) => ledNodes.includes(node))) return { resistor, cause: 'parallel' };
    if (!nodes.some(isSupplyNode) && nodes.some(({ net }) => net.pinIds.length === 1)) {
      return { resistor, cause: 'deadEnd' };
    }
  }
  return undefined;
}

/** The first branch of `path` is the LED. */
export function createNoResistorDiagnostic(netlist: Netlist, path: CurrentPath, isReversed = false): Diagnostic {
  const [led] = path.branches;
  const { location, params } = describePath(netlist, path);
  const ineffective = findIneffectiveResistor(led);
  if (ineffective) location.componentIds.push(ineffective.resistor.component.id);
  let cause = isReversed ? 'reversed' : (ineffective?.cause ?? 'missing');
  if (isLedArray(led.component)) cause = 'ledArray';
  if (path.branches.some(isVariableResistor)) cause = 'potentiometer';
  const message = createMessage(`noResistor.${cause}`, { ...params, ...describeBranch(led) });
  return { code: 'led-no-resistor', severity: 'error', ...message, ...location };
}

/** The first branch of `path` is the LED. */
export function createLedOvercurrentDiagnostic(netlist: Netlist, path: CurrentPath, currentMa: number): Diagnostic {
  const message = createMessage('overcurrent.led', {
    ...describeBranch(path.branches[0]),
    currentMa: roundExcessCurrentMa(currentMa, MAX_LED_CURRENT_MA),
    limitMa: MAX_LED_CURRENT_MA,
  });
  return { code: 'led-overcurrent', severity: 'warning', ...message, ...describePath(netlist, path).location };
}
