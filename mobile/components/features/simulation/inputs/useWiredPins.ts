import { describeBoardPins, type Schematic } from '@blinkbench/engine/circuit';

/** Returns a function that lists the names of the I/O pins to which a component is wired. */
export function useWiredPins(schematic: Schematic): (componentId: string) => string[] {
  const boardPins = describeBoardPins(schematic);
  return (componentId) =>
    boardPins
      .filter(({ connections }) => connections.some((connection) => connection.componentId === componentId))
      .map(({ pinName }) => pinName);
}
