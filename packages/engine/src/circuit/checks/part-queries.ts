import type { Diagnostic, DiagnosticCode, MessageParams } from '../../diagnostics';
import {
  getComponentDefinition,
  isFixedResistor as isFixedResistorType,
  type PinRole,
  type UsualConnection,
} from '../../parts';
import { createMessage } from '../circuit-message';
import { describePin } from '../descriptions';
import { isBoardType } from '../geometry';
import { getJunctionId, getPinComponent, getPinInfo, listTerminalPins, type Netlist } from '../netlist';
import type { Branch, Network } from '../network';
import { createPinId, parsePinId, type Component, type PinId } from '../schematic';
import { isComponentWired } from './wiring-queries';

export const INPUT_ROLES: readonly PinRole[] = ['control', 'digitalInput', 'pwmInput', 'analogInput', 'serialInput'];
export const OUTPUT_ROLES: readonly PinRole[] = ['digitalOutput', 'analogOutput', 'driverOutput', 'serialOutput'];
export const SIGNAL_ROLES: readonly PinRole[] = [
  ...INPUT_ROLES,
  ...OUTPUT_ROLES,
  'bidirectional',
  'i2cData',
  'i2cClock',
];

/** A part with more pins is a chip or a display. */
export const MAX_SMALL_PART_PIN_COUNT = 5;

export function getPinRole(netlist: Netlist, pinId: PinId): PinRole {
  const { definition, pinName } = getPinInfo(netlist, pinId);
  return definition.pins[pinName].role;
}

export function getUsualConnection(netlist: Netlist, pinId: PinId): UsualConnection | undefined {
  const { definition, pinName } = getPinInfo(netlist, pinId);
  return definition.connections[pinName];
}

/** Returns the name of the board pin that feeds the supply pin `pinId`. */
export function getBoardSupplyName(netlist: Netlist, pinId: PinId): string {
  return getUsualConnection(netlist, pinId)?.to === 'lowSupply' ? '3V3' : '5V';
}

export function isOptionalPin(netlist: Netlist, pinId: PinId): boolean {
  const { definition, pinName } = getPinInfo(netlist, pinId);
  return definition.optionalPins.includes(pinName);
}

export function isEnablePin(netlist: Netlist, pinId: PinId): boolean {
  const { definition, pinName } = getPinInfo(netlist, pinId);
  return pinName in definition.enablePins;
}

/** Of pins that are joined inside the part, only the first is listed. */
export function listPinsWithRole(netlist: Netlist, component: Component, roles: readonly PinRole[]): PinId[] {
  return listTerminalPins(component).filter(
    (pinId) => roles.includes(getPinRole(netlist, pinId)) && getJunctionId(netlist, pinId) === pinId,
  );
}

/** Lists the pins with the role of `pinId`, if they are as many as a display or a port has. */
export function listPinRow(netlist: Netlist, pinId: PinId): PinId[] {
  const pinIds = listPinsWithRole(netlist, getPinComponent(netlist, pinId), [getPinRole(netlist, pinId)]);
  return pinIds.length > MAX_SMALL_PART_PIN_COUNT && pinIds.includes(pinId) ? pinIds : [];
}

/** Returns a pin of the board that runs the program. */
export function getBoardPinId({ ioPins }: Network, pinName: string): PinId {
  return createPinId(parsePinId(ioPins[0].pinId).componentId, pinName);
}

const wiredPartsCache = new WeakMap<Netlist, readonly Component[]>();

/** Lists the components, other than boards, that have a connection. */
export function listWiredParts(netlist: Netlist): readonly Component[] {
  const parts =
    wiredPartsCache.get(netlist) ??
    [...netlist.componentsById.values()].filter(
      (component) => !isBoardType(component.type) && isComponentWired(netlist, component),
    );
  wiredPartsCache.set(netlist, parts);
  return parts;
}

/** A module is a part with its own supply and ground pins. */
export function isModule(component: Component): boolean {
  if (isBoardType(component.type)) return false;
  return Object.values(getComponentDefinition(component).pins).some(({ role }) => role === 'supply');
}

/** Whether the part lights, sounds, moves or computes, so that a current through it has a purpose. */
export function isConsumer(component: Component): boolean {
  if (isBoardType(component.type)) return false;
  return (
    isModule(component) || Object.values(getComponentDefinition(component).outputs).some(({ isDetail }) => !isDetail)
  );
}

export function isLed({ element }: Branch): boolean {
  return element.kind === 'led';
}

/** Whether the branch is a diode, and not a junction of a transistor. */
export function isRectifier(netlist: Netlist, { element, fromPinId }: Branch): boolean {
  return element.kind === 'diode' && getPinRole(netlist, fromPinId) === 'positive';
}

/** Whether the part holds several LEDs. */
export function isLedArray(component: Component): boolean {
  return getComponentDefinition(component).elements.filter(({ kind }) => kind === 'led').length > 1;
}

/** Returns which end of `led` is the pin that it shares with most other LEDs of its part. */
export function findCommonEnd(led: Branch): 'anode' | 'cathode' | undefined {
  const anodeCount = led.fromNode.branches.filter(({ fromPinId }) => fromPinId === led.fromPinId).length;
  const cathodeCount = led.toNode.branches.filter(({ toPinId }) => toPinId === led.toPinId).length;
  if (!isLed(led) || anodeCount === cathodeCount) return undefined;
  return anodeCount > cathodeCount ? 'anode' : 'cathode';
}

export function isVariableResistor({ element }: Branch): boolean {
  return element.kind === 'resistor' && element.getResistanceOhms !== undefined;
}

export function isFixedResistor(branch: Branch): boolean {
  return isFixedResistorType(branch.component.type);
}

/** Returns the message params that name a pin and its part. */
export function describePartPin(netlist: Netlist, pinId: PinId): MessageParams {
  const component = getPinComponent(netlist, pinId);
  return { partType: component.type, pinKey: describePin(component, parsePinId(pinId).pinName).messageKey };
}

/** Creates a warning that marks `pinIds` and their parts. Its message can name the first pin and its part. */
export function createPinWarning(
  netlist: Netlist,
  code: DiagnosticCode,
  key: string,
  pinIds: PinId[],
  params?: MessageParams,
): Diagnostic {
  const message = createMessage(key, { ...describePartPin(netlist, pinIds[0]), ...params });
  const componentIds = [...new Set(pinIds.map((pinId) => parsePinId(pinId).componentId))];
  return { code, severity: 'warning', ...message, componentIds, pinIds, wireIds: [] };
}
