import { definePart } from './part-definition';

export const POTENTIOMETER = definePart({
  idPrefix: 'pot',
  width: 60,
  height: 80,
  pins: { '1': { x: 10, y: 70 }, '2': { x: 50, y: 70 }, wiper: { x: 30, y: 70 } },
  anchors: { knob: { x: 30, y: 28 } },
  defaultProps: { resistanceOhms: 10_000 },
  input: { min: 0, max: 1, step: 0.01, defaultValue: 0.5 },
  elements: [
    { kind: 'resistor', fromPin: '1', toPin: 'wiper', getFraction: (position) => position },
    { kind: 'resistor', fromPin: 'wiper', toPin: '2', getFraction: (position) => 1 - position },
  ],
});
