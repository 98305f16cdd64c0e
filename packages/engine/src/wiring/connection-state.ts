import { createPinId, getComponentDefinition, hasPeer, type Component, type Netlist } from '../circuit';

/** `partial` means that `connectPart` can complete the wiring, and `settled` that it has nothing to add. */
export type ConnectionState = 'unconnected' | 'partial' | 'settled';

export function getConnectionState(netlist: Netlist, component: Component): ConnectionState {
  const { pins, connections, optionalPins } = getComponentDefinition(component);
  const isOpen = (name: string): boolean => !hasPeer(netlist, createPinId(component.id, name));
  const names = Object.keys(connections);
  if (names.length > 0 && Object.keys(pins).every(isOpen)) return 'unconnected';
  // Either leg of an unpolarised pair may be the one that is wired, so the declaration does not determine what is
  // missing.
  const isAmbiguous = names.length <= 2 && names.every((name) => ['contact', 'terminal'].includes(pins[name].role));
  return !isAmbiguous && names.some((name) => isOpen(name) && !optionalPins.includes(name)) ? 'partial' : 'settled';
}
