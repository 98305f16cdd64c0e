import type { Message } from '../diagnostics';
import { createMessage } from './circuit-message';
import { getComponentDefinition, getPartDefinition, IO_PIN_NAMES, PART_TYPES } from '../parts';
import { getHoleColumn, getPrintedColumn } from '../parts/breadboard';
import type { Component } from './schematic';

const PIN_MARKINGS = new Map(PART_TYPES.flatMap((type) => Object.entries(getPartDefinition(type).pinMarkings)));

/** Names a component by its type and its most visible prop, such as "Red LED" or "220 Ω resistor". */
export function describeComponent(component: Component): Message {
  return getComponentDefinition(component).variantName ?? createMessage(`parts.${component.type}.name`);
}

/** Returns the text printed beside a pin: the board's three ground pins all read `GND`. */
export function getPinMarking(pinName: string): string {
  return PIN_MARKINGS.get(pinName) ?? pinName.toUpperCase();
}

/** Names a pin within its component, such as "long leg (+)", "pin 13" or "hole e5". */
export function describePin({ type }: Component, pinName: string): Message {
  if (type === 'uno') {
    return createMessage(IO_PIN_NAMES.includes(pinName) ? 'pins.io' : 'pins.marked', { pin: getPinMarking(pinName) });
  }
  if (type !== 'breadboard') return createMessage(`pins.${getPartDefinition(type).pins[pinName].textKey ?? pinName}`);
  return getHoleColumn(pinName) === null
    ? createMessage(`pins.${pinName.slice(0, 2)}`, { column: getPrintedColumn(pinName) })
    : createMessage('pins.hole', { hole: pinName });
}
