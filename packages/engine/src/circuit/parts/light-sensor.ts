import { definePart } from './part-definition';

export const LIGHT_SENSOR = definePart({
  idPrefix: 'light',
  width: 40,
  height: 80,
  pins: { vcc: { x: 10, y: 70 }, out: { x: 20, y: 70 }, gnd: { x: 30, y: 70 } },
  input: { min: 0, max: 1, step: 0.01, defaultValue: 0.5 },
  elements: [
    // A photoresistor in a divider with 10 kΩ, at medium light.
    { kind: 'load', fromPin: 'vcc', toPin: 'gnd', resistanceOhms: 20_000 },
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      getVoltage: (supplyVoltage, lightLevel) => lightLevel * supplyVoltage,
    },
  ],
});
