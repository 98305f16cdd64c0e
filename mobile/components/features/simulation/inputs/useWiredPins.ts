import { describeBoardPins, type Schematic } from '@blinkbench/engine/circuit';

/**
 * Returns a function that lists the names of the I/O pins to which a component is wired. Where its pin `partPinName`
 * is wired, only that pin counts.
 */
export function useWiredPins(schematic: Schematic): (componentId: string, partPinName?: string) => string[] {
  const connections = describeBoardPins(schematic).flatMap((boardPin) =>
    boardPin.connections.map((connection) => ({ ...connection, boardPinName: boardPin.pinName })),
  );
  return (componentId, partPinName) => {
    const partConnections = connections.filter((connection) => connection.componentId === componentId);
    const pinConnections = partConnections.filter(({ pinName }) => pinName === partPinName);
    return [
      ...new Set(
        (pinConnections.length > 0 ? pinConnections : partConnections).map(({ boardPinName }) => boardPinName),
      ),
    ];
  };
}
