import type { BoardPinWiring, PinConnection } from '../../circuit';

function isLoad({ partType, pinName }: PinConnection): boolean {
  return partType === 'led' || partType === 'buzzer' || ['signal', 'trig', 'vcc'].includes(pinName);
}

/** Returns the nearest part that the pin has to drive. A pin with a button on it is taken to be an input. */
export function findLoad({ connections }: BoardPinWiring): PinConnection | undefined {
  return connections.some(({ partType }) => partType === 'pushButton') ? undefined : connections.find(isLoad);
}
