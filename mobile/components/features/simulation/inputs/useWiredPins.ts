import {
  describeBoardPins,
  findComponent,
  getComponentDefinition,
  type Component,
  type Schematic,
} from '@blinkbench/engine/circuit';

/** Lists the pins that belong to one of a part's several inputs: the pin of its name, and those of its switch. */
function listInputPinNames(component: Component, inputName: string): string[] {
  const { inputs, pins, elements } = getComponentDefinition(component);
  if (Object.keys(inputs).length < 2) return [];
  if (inputName in pins) return [inputName];
  return elements.flatMap((element) =>
    element.kind === 'switch' && element.input === inputName ? [element.fromPin, element.toPin] : [],
  );
}

/**
 * Returns a function that lists the names of the I/O pins to which a component is wired. If its input `inputName` has
 * pins of its own, only those count.
 */
export function useWiredPins(schematic: Schematic): (componentId: string, inputName?: string) => string[] {
  const connections = describeBoardPins(schematic).flatMap((boardPin) =>
    boardPin.connections.map((connection) => ({ ...connection, boardPinName: boardPin.pinName })),
  );
  return (componentId, inputName) => {
    const component = findComponent(schematic, componentId);
    const pinNames = component && inputName ? listInputPinNames(component, inputName) : [];
    const partConnections = connections.filter(
      (connection) =>
        connection.componentId === componentId && (pinNames.length === 0 || pinNames.includes(connection.pinName)),
    );
    return [...new Set(partConnections.map(({ boardPinName }) => boardPinName))];
  };
}
