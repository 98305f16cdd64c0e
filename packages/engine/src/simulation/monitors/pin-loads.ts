import { findMainPeer, getRequiredDirection, type BoardPinWiring, type PinConnection } from '../../circuit';

/** Returns the nearest part that the pin has to drive. */
export function findLoad({ connections }: BoardPinWiring): PinConnection | undefined {
  const peer = findMainPeer(
    connections.map((connection) => ({
      ...connection,
      direction: getRequiredDirection(connection.partType, connection.pinName),
    })),
  );
  return peer?.direction === 'output' ? peer : undefined;
}
