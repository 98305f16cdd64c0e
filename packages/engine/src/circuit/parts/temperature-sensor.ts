import { definePart } from './part-definition';

const VOLTAGE_AT_ZERO_CELSIUS = 0.5;
const VOLTS_PER_CELSIUS = 0.01;

export const TEMPERATURE_SENSOR = definePart({
  idPrefix: 'temperature',
  width: 40,
  height: 60,
  pins: { vcc: { x: 10, y: 50 }, out: { x: 20, y: 50 }, gnd: { x: 30, y: 50 } },
  input: { min: -40, max: 125, step: 1, defaultValue: 25 },
  elements: [
    // 50 µA at 5 V: a TMP36.
    { kind: 'load', fromPin: 'vcc', toPin: 'gnd', resistanceOhms: 100_000 },
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'out',
      getVoltage: (_supplyVoltage, celsius) => VOLTAGE_AT_ZERO_CELSIUS + VOLTS_PER_CELSIUS * celsius,
    },
  ],
});
