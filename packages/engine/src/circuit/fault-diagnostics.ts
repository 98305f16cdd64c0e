import type { Diagnostic } from '../diagnostics';
import { createMessage } from './circuit-message';
import { describePath, type CurrentPath } from './fault-path';
import { getPinComponent, listJoinedPins, type Netlist } from './netlist';
import type { Branch } from './network';
import { getLedColor, IO_PIN_NAMES, MAX_LED_CURRENT_MA } from '../parts';
import { MAX_SUPPLY_CURRENT_MA } from '../parts/uno';
import { createPinId, parsePinId, type Component, type PartType, type PinId } from './schematic';

export type UnpoweredCause = 'both' | 'supply' | 'ground' | 'swapped' | 'rail' | 'lowVoltage';

/** Rounds to 0.1 mA, but never down to the limit that the current exceeds. */
export function roundExcessCurrentMa(currentMa: number, limitMa: number): number {
  return Math.max(Math.round(currentMa * 10), limitMa * 10 + 1) / 10;
}

function includesPartType(path: CurrentPath, type: PartType): boolean {
  return path.branches.some((branch) => branch.component.type === type);
}

function findShortCause(netlist: Netlist, path: CurrentPath, pinIds: PinId[]): string {
  if (includesPartType(path, 'potentiometer')) return 'potentiometer';
  if (path.branches.some((branch) => branch.resistanceOhms > 0)) return 'lowResistance';
  const endPinIds = [path.sourcePinId, path.sinkPinId];
  const hasIoPin = endPinIds.some((pinId) => IO_PIN_NAMES.includes(parsePinId(pinId).pinName));
  if (includesPartType(path, 'pushButton')) return hasIoPin ? 'buttonOutput' : 'button';
  if (hasIoPin && endPinIds.some((pinId) => getPinComponent(netlist, pinId).type !== 'uno')) return 'partOutput';
  const crossesJoinedLegs = pinIds.some(
    (pinId) =>
      getPinComponent(netlist, pinId).type === 'pushButton' &&
      listJoinedPins(netlist, pinId).every((joinedPinId) => pinIds.includes(joinedPinId)),
  );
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
  const message = createMessage(`short.${cause}`, { ...params, ...currentParams });
  return { code: 'short-circuit', severity: 'error', ...message, ...location };
}

/** Finds a resistor that was probably meant to protect the LED, but is bypassed or in parallel with it. */
function findIneffectiveResistor(led: Branch): Branch | undefined {
  const ledNodes = [led.fromNode, led.toNode];
  return ledNodes
    .flatMap((node) => node.branches)
    .find(
      ({ component, fromNode, toNode }) =>
        component.type === 'resistor' && ledNodes.includes(fromNode) && ledNodes.includes(toNode),
    );
}

/** The first branch of `path` is the LED. */
export function createNoResistorDiagnostic(netlist: Netlist, path: CurrentPath, isReversed = false): Diagnostic {
  const [led] = path.branches;
  const { location, params } = describePath(netlist, path);
  const resistor = findIneffectiveResistor(led);
  let cause = isReversed ? 'reversed' : 'missing';
  if (includesPartType(path, 'potentiometer')) {
    cause = 'potentiometer';
  } else if (resistor && !isReversed) {
    cause = resistor.fromNode === resistor.toNode ? 'bypassed' : 'parallel';
    location.componentIds.push(resistor.component.id);
  }
  const message = createMessage(`noResistor.${cause}`, { ...params, color: getLedColor(led.component) });
  return { code: 'led-no-resistor', severity: 'error', ...message, ...location };
}

/** The first branch of `path` is the LED. */
export function createLedOvercurrentDiagnostic(netlist: Netlist, path: CurrentPath, currentMa: number): Diagnostic {
  const message = createMessage('overcurrent.led', {
    color: getLedColor(path.branches[0].component),
    currentMa: roundExcessCurrentMa(currentMa, MAX_LED_CURRENT_MA),
    limitMa: MAX_LED_CURRENT_MA,
  });
  return { code: 'led-overcurrent', severity: 'warning', ...message, ...describePath(netlist, path).location };
}

export function createUnpoweredDiagnostic(component: Component, cause: UnpoweredCause = 'lowVoltage'): Diagnostic {
  const pinNames = [...(cause === 'ground' ? [] : ['vcc']), ...(cause === 'supply' ? [] : ['gnd'])];
  return {
    code: 'part-unpowered',
    severity: 'warning',
    ...createMessage(`unpowered.${cause}`, { partType: component.type }),
    componentIds: [component.id],
    pinIds: pinNames.map((pinName) => createPinId(component.id, pinName)),
    wireIds: [],
  };
}
