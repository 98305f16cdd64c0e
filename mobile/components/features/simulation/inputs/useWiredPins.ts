import { describeBoardPins, findComponent, getComponentDefinition, type Schematic } from '@blinkbench/engine/circuit';

/**
 * Returns a function that lists the names of the I/O pins to which a component is wired. With `inputName`, the
 * pins that only its other inputs act on are omitted.
 */
export function useWiredPins(schematic: Schematic): (componentId: string, inputName?: string) => string[] {
  const connections = describeBoardPins(schematic).flatMap((boardPin) =>
    boardPin.connections.map((connection) => ({ ...connection, boardPinName: boardPin.pinName })),
  );
  return (componentId, inputName) => {
    const component = findComponent(schematic, componentId);
    const elements = component && inputName ? getComponentDefinition(component).elements : [];
    const isRelevant = (pinName: string): boolean => {
      const inputNames = elements.flatMap((element) =>
        'input' in element && [element.fromPin, element.toPin].includes(pinName) ? (element.input ?? []) : [],
      );
      return inputNames.length === 0 || inputNames.some((name) => name === inputName);
    };
    const partConnections = connections.filter((item) => item.componentId === componentId && isRelevant(item.pinName));
    return [...new Set(partConnections.map(({ boardPinName }) => boardPinName))];
  };
}
