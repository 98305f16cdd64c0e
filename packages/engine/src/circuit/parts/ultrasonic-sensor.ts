import { definePart } from './part-definition';

export const ULTRASONIC_SENSOR = definePart({
  idPrefix: 'distance',
  width: 170,
  height: 100,
  pins: { vcc: { x: 70, y: 90 }, trig: { x: 80, y: 90 }, echo: { x: 90, y: 90 }, gnd: { x: 100, y: 90 } },
  input: { min: 2, max: 400, step: 1, defaultValue: 100 },
  elements: [
    // 2 mA at 5 V: an idle HC-SR04.
    { kind: 'load', fromPin: 'vcc', toPin: 'gnd', resistanceOhms: 2500 },
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'echo',
      getVoltage: (supplyVoltage, _distanceCm, isHigh = false) => (isHigh ? supplyVoltage : 0),
    },
  ],
});
