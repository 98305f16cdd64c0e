import { definePart } from './part-definition';

export const DEFAULT_RESISTANCE_OHMS = 220;

export const RESISTOR = definePart({
  idPrefix: 'r',
  width: 60,
  height: 20,
  pins: { '1': { x: 10, y: 10 }, '2': { x: 50, y: 10 } },
  defaultProps: { resistanceOhms: DEFAULT_RESISTANCE_OHMS },
  elements: [{ kind: 'resistor', fromPin: '1', toPin: '2' }],
});
