import type { PinRole, PinSlotDefinition } from '@blinkbench/engine/blocks';
import { getPartDefinition, IO_PIN_NAMES, PWM_PIN_NUMBERS, type BoardPinWiring } from '@blinkbench/engine/circuit';

import { PIN_PREDICATES_BY_ROLE, type PinPredicate } from './pin-predicates';

const INPUT_ROLES: PinRole[] = ['digitalInput', 'analogInput', 'temperature', 'echo'];
const OUTPUT_ROLES: PinRole[] = ['digitalOutput', 'servo', 'trigger'];

function isPwmPin(pinName: string): boolean {
  return PWM_PIN_NUMBERS.includes(IO_PIN_NAMES.indexOf(pinName));
}

/** Returns a pin as the board marks it: `~9` where it has PWM. */
export function formatPwmPin(pinName: string): string {
  return isPwmPin(pinName) ? `~${pinName}` : pinName;
}

/** Only the analog inputs can measure. Every other role may use any pin, since a wrong one is a mistake to learn from. */
export function listSelectablePins(role: PinRole): readonly string[] {
  const isAnalog = role === 'analogInput' || role === 'temperature';
  return isAnalog ? IO_PIN_NAMES.filter((pinName) => pinName.startsWith('A')) : IO_PIN_NAMES;
}

function matchesPart({ connections }: BoardPinWiring, predicate: PinPredicate): boolean {
  const connection = connections.at(0);
  if (!connection || connection.partType === 'uno') return false;
  return predicate(getPartDefinition(connection.partType), connection.pinName);
}

/** Returns the pin that a new block starts with: one wired to a fitting part, and of those `recentPinName`. */
export function suggestPin(slot: PinSlotDefinition, boardPins: BoardPinWiring[], recentPinName?: string): string {
  const wiredPinNames = PIN_PREDICATES_BY_ROLE[slot.role]
    .flatMap((predicate) => boardPins.filter((pin) => matchesPart(pin, predicate)))
    .map(({ pinName }) => pinName)
    .filter((pinName) => listSelectablePins(slot.role).includes(pinName));
  const bestPinNames =
    slot.role === 'pwmOutput' && wiredPinNames.some(isPwmPin) ? wiredPinNames.filter(isPwmPin) : wiredPinNames;
  if (recentPinName !== undefined && (bestPinNames.length === 0 || bestPinNames.includes(recentPinName))) {
    return recentPinName;
  }
  return bestPinNames[0] ?? slot.defaultValue;
}

export function hasPartForRole(role: PinRole, boardPins: BoardPinWiring[]): boolean {
  return boardPins.some((pin) => PIN_PREDICATES_BY_ROLE[role].some((predicate) => matchesPart(pin, predicate)));
}

/** Returns why a wired pin is a poor choice for `role`, as a key under `pins`, or null if it is not. */
export function findPinMismatch(role: PinRole, pin: BoardPinWiring): 'isInput' | 'isOutput' | 'noPwm' | null {
  const matchesAnyRole = (roles: PinRole[]): boolean => roles.some((candidate) => hasPartForRole(candidate, [pin]));
  if (INPUT_ROLES.includes(role)) return matchesAnyRole(OUTPUT_ROLES) ? 'isOutput' : null;
  if (matchesAnyRole(INPUT_ROLES)) return 'isInput';
  return role === 'pwmOutput' && !isPwmPin(pin.pinName) ? 'noPwm' : null;
}
