import { getDiagnosticCause, type Diagnostic, type DiagnosticCode, type MessageParams } from '../../diagnostics';
import { findPartInput, SUPPLY_VOLTAGE } from '../../parts';
import { createMessage } from '../circuit-message';
import { listBranchPins, locatePins } from '../fault-path';
import { listTerminalPins } from '../netlist';
import { getNode, getSourcePinId, isSupplyNode, type Branch, type Network } from '../network';
import { findRoutes, listRouteBranches } from '../routes';
import type { PinId } from '../schematic';
import { canConduct, canDrive, findFixedVoltage, isDrivenOnlyByIoPin } from './conduction';
import {
  createPinWarning,
  getBoardPinId,
  isConsumer,
  isModule,
  isOptionalPin,
  isVariableResistor,
  listWiredParts,
} from './part-queries';
import type { PinDirection, UsedPin } from './pin-usage';
import { listEnablePins } from './signal-checks';
import { isLegWired, listJunctionLinks } from './wiring-queries';

const BUILT_IN_LED_PIN_NAME = '13';

interface UsageContext {
  network: Network;
  /** By pin number. */
  pins: UsedPin[];
  /** False if the wiring has a fault of its own, which can account for a pin that seems unwired or idle. */
  isWiringValid: boolean;
}

type UsageCheck = (context: UsageContext, pin: UsedPin) => Diagnostic | undefined;

/** The message can name `pin`, and the part and leg of the first of `legPinIds`. */
function createWarning(
  { network }: UsageContext,
  code: DiagnosticCode,
  key: string,
  [pin, ...otherPins]: UsedPin[],
  legPinIds: PinId[],
  params?: MessageParams,
): Diagnostic {
  const warning = createPinWarning(network.netlist, code, `usage.${key}`, legPinIds, { pin: pin.name, ...params });
  return { ...warning, pinIds: [pin.pinId, ...otherPins.map(({ pinId }) => pinId)] };
}

function createNote(code: DiagnosticCode, key: string, pin: UsedPin, params?: MessageParams): Diagnostic {
  return {
    code,
    severity: 'info',
    ...createMessage(`usage.${key}`, { pin: pin.name, ...params }),
    pinIds: [pin.pinId],
  };
}

const checkOutputMode: UsageCheck = (context, pin) => {
  if (pin.isOutput || !pin.isActivated || pin.mainPeer?.direction !== 'output') return undefined;
  return createWarning(context, 'pin-not-output', 'notOutput', [pin], [pin.mainPeer.pinId]);
};

/** Finds the nearest wired pin that the program has not used, and whose part needs the mode of the unwired `pin`. */
function findIdlePin(context: UsageContext, pin: UsedPin, direction: PinDirection): UsedPin | undefined {
  const mayBeUsedLater = (idlePin: UsedPin): boolean => idlePin.isNamed || idlePin.isUsed;
  const getRank = (idlePin: UsedPin): number =>
    Math.abs(idlePin.pinNumber - pin.pinNumber) + (mayBeUsedLater(idlePin) ? context.pins.length : 0);
  return context.pins
    .filter(({ mainPeer, isWritten, isRead }) => mainPeer?.direction === direction && !isWritten && !isRead)
    .filter((candidate) => !mayBeUsedLater(candidate) || (context.isWiringValid && !drivesBuiltInLed(pin, direction)))
    .sort((first, second) => getRank(first) - getRank(second))
    .at(0);
}

function drivesBuiltInLed(pin: UsedPin, direction: PinDirection): boolean {
  return pin.name === BUILT_IN_LED_PIN_NAME && direction === 'output';
}

/** Explains an unwired pin that the program uses by an idle pin, or by a neighbouring pin with two wires. */
const checkUnwiredPin: UsageCheck = (context, pin) => {
  if (pin.isWired) return undefined;
  const { netlist } = context.network;
  const direction = pin.isRead && !pin.isOutput ? 'input' : 'output';
  const isActive = direction === 'input' ? pin.hasPullUp : pin.isActivated;
  if (!isActive && !pin.isOutput) return undefined;
  const idlePin = isActive ? findIdlePin(context, pin, direction) : undefined;
  const sharedPin = context.pins.find(
    ({ pinNumber, pinId }) => Math.abs(pinNumber - pin.pinNumber) === 1 && listJunctionLinks(netlist, pinId).length > 1,
  );
  const hasModeConflict = new Set(sharedPin?.peers.flatMap((peer) => peer.direction ?? [])).size > 1;
  if (idlePin?.mainPeer && (!hasModeConflict || idlePin === sharedPin)) {
    const [key, params] = [`otherPin.${direction}`, { wiredPin: idlePin.name }];
    return createWarning(context, 'pin-not-connected', key, [pin, idlePin], [idlePin.mainPeer.pinId], params);
  }
  if (!context.isWiringValid) return undefined;
  if (sharedPin) {
    const note = createNote('pin-not-connected', 'sharedPin', pin, { sharedPin: sharedPin.name });
    return { ...note, severity: idlePin ? 'warning' : 'info', pinIds: [pin.pinId, sharedPin.pinId] };
  }
  const isIntended = drivesBuiltInLed(pin, direction)
    ? pin.node.net.links.length === 0
    : listWiredParts(netlist).length === 0;
  return isIntended || !isActive ? undefined : createNote('pin-not-connected', 'unwired', pin);
};

/** Reports an output whose current could leave its load only through a pin that has always been an input. */
const checkReturnPin: UsageCheck = (context, pin) => {
  if (!pin.isOutput || !pin.isActivated) return undefined;
  const sinks = findRoutes(pin.node, (branch, node) => canConduct('sink', branch, node)).filter(
    ({ node }) => node !== pin.node && canDrive('sink', node),
  );
  const areInputs = sinks.every(
    ({ node }) => isDrivenOnlyByIoPin(node) && node.ioPins.every(({ pinNumber }) => !context.pins[pinNumber].isOutput),
  );
  for (const sink of areInputs ? sinks : []) {
    const load = listRouteBranches(sink).find(({ component }) => isConsumer(component));
    const returnPin = context.pins[sink.node.ioPins[0].pinNumber];
    if (load) return createWarning(context, 'pin-not-output', 'returnPin', [returnPin], [load.toPinId]);
  }
  return undefined;
};

/** Reports an input pin that holds a part's ground or supply, or a leg which the part needs besides those in use. */
const checkIdlePin: UsageCheck = (context, pin) => {
  for (const { pinId, component, role } of pin.isOutput ? [] : pin.peers) {
    const isPartUsed = context.pins.some(
      (other) => other !== pin && other.isUsed && other.peers.some((peer) => peer.component === component),
    );
    if (isPartUsed && (role === 'supply' || role === 'ground')) {
      return createWarning(context, 'pin-not-output', 'powerPin', [pin], [pinId], {
        supply: role === 'supply' ? '5V' : 'GND',
      });
    }
    const isNeeded = role === 'negative' || (isPartUsed && !isOptionalPin(context.network.netlist, pinId));
    if (isNeeded && (isConsumer(component) || role === 'contact') && !pin.isUsed && !pin.isNamed) {
      return { ...createWarning(context, 'pin-not-connected', 'idlePin', [pin], [pinId]), severity: 'info' };
    }
  }
  return undefined;
};

/** Reports a pin that is read while every position of its switch, knob or sensor gives it the same voltage. */
const checkStuckInput: UsageCheck = (context, pin) => {
  if (!pin.isRead || pin.isOutput) return undefined;
  const tiedVoltage = findFixedVoltage(pin.node);
  if (tiedVoltage !== undefined) {
    const hasParts = listWiredParts(context.network.netlist).length > 0;
    const { wireIds } = locatePins(context.network.netlist, [pin.pinId, getSourcePinId(pin.node)]);
    return hasParts ? { ...createNote('input-stuck', 'tiedInput', pin, { voltage: tiedVoltage }), wireIds } : undefined;
  }
  const isPassive = ({ element }: Branch): boolean => element.kind === 'resistor' || element.kind === 'switch';
  const nodes = findRoutes(pin.node, isPassive).map(({ node }) => node);
  const freeNodes = nodes.filter((node) => findFixedVoltage(node) === undefined);
  const branches = freeNodes.flatMap((node) => node.branches);
  const ioPins = freeNodes.flatMap((node) => node.ioPins).map(({ pinNumber }) => context.pins[pinNumber]);
  const control = branches.find((branch) => isVariableResistor(branch) || branch.element.kind === 'switch');
  if (!control || !branches.every(isPassive) || ioPins.some(({ isOutput }) => isOutput)) return undefined;
  const hasPullUp = ioPins.some((ioPin) => ioPin.hasPullUp);
  const [voltage, ...otherVoltages] = new Set([
    ...nodes.flatMap((node) => findFixedVoltage(node) ?? []),
    ...(hasPullUp ? [SUPPLY_VOLTAGE] : []),
  ]);
  // Behind switches alone, the pin floats.
  const isHeld = hasPullUp || branches.some(({ element }) => element.kind === 'resistor');
  if (voltage === undefined || otherVoltages.length > 0 || !isHeld) return undefined;
  const cause = isVariableResistor(control) ? 'divider' : voltage > 0 ? 'switchHigh' : 'switchLow';
  const warning = createWarning(context, 'input-stuck', `stuck.${cause}`, [pin], listTerminalPins(control.component), {
    voltage,
  });
  const pathPinIds = [
    ...listBranchPins(branches),
    ...freeNodes.flatMap(({ net }) => net.junctionIds),
    ...nodes.filter(isSupplyNode).map(getSourcePinId),
  ];
  return { ...warning, wireIds: locatePins(context.network.netlist, pathPinIds).wireIds };
};

/** Notes a knob or sensor whose output is a fraction of a supply that is below the 5 V reference. */
const checkReadingRange: UsageCheck = (context, pin) => {
  if (!pin.isRead) return undefined;
  const { network } = context;
  const [supplyPinId, referencePinId] = ['3V3', 'AREF'].map((pinName) => getBoardPinId(network, pinName));
  const sensor = pin.peers.find(
    ({ role, direction }) => role === 'analogOutput' || (role === 'terminal' && direction === 'input'),
  )?.component;
  if (!sensor || isLegWired(network.netlist, referencePinId)) return undefined;
  const input = findPartInput(sensor.type);
  const legPinId = listTerminalPins(sensor).find((pinId) => getNode(network, pinId) === getNode(network, supplyPinId));
  if (!legPinId || input?.kind !== 'range' || (isModule(sensor) && input.unit !== 'ratio')) return undefined;
  const warning = createWarning(context, 'part-unpowered', 'lowRange', [pin], [legPinId]);
  return { ...warning, severity: 'info', pinIds: [pin.pinId, supplyPinId] };
};

/** It is a note, because the program may enable the part later. */
const checkEnableLevel: UsageCheck = (context, pin) => {
  if (!pin.isOutput || pin.isWritten) return undefined;
  for (const { pinId, component } of pin.peers) {
    const enablePin = listEnablePins(context.network, component).find(
      (each) => each.pinId === pinId && each.level === 1,
    );
    const isPartDriven = listTerminalPins(component).some((legPinId) =>
      getNode(context.network, legPinId).ioPins.some(({ pinNumber }) => context.pins[pinNumber].isActivated),
    );
    if (enablePin && isPartDriven) {
      return { ...createWarning(context, 'part-disabled', 'neverEnabled', [pin], [pinId]), severity: 'info' };
    }
  }
  return undefined;
};

/** Whether a part's current would have to pass through an input. It is then the wire that is wrong, not the program. */
export function isReturnThroughInput(diagnostic: Diagnostic): boolean {
  return ['returnPin', 'powerPin'].includes(getDiagnosticCause(diagnostic));
}

/** Compares how the program has used its pins with how they are wired. `pinIds[0]` is the board pin at fault. */
export function checkPinUsage(network: Network, pins: UsedPin[], isWiringValid: boolean): Diagnostic[] {
  const context = { network, pins, isWiringValid };
  const checks = [
    checkOutputMode,
    checkUnwiredPin,
    checkReturnPin,
    checkIdlePin,
    checkStuckInput,
    checkReadingRange,
    checkEnableLevel,
  ];
  const activePins = pins.filter(({ isUsed, isWired }) => isUsed || isWired);
  const diagnostics = (isWiringValid ? checks : [checkOutputMode, checkUnwiredPin]).flatMap((checkPin) =>
    activePins.flatMap((pin) => checkPin(context, pin) ?? []),
  );
  const warnings = diagnostics.filter(({ severity }) => severity === 'warning');
  return warnings.length > 0 ? warnings : diagnostics;
}
