import { definePart } from './part-definition';

export const MAX_LED_CURRENT_MA = 20;
export const LED_FORWARD_VOLTAGE = 2;

export const LED = definePart({
  idPrefix: 'led',
  width: 30,
  height: 60,
  pins: { cathode: { x: 10, y: 50 }, anode: { x: 20, y: 50 } },
  anchors: { glow: { x: 15, y: 16 } },
  defaultProps: { color: 'red' },
  elements: [
    { kind: 'diode', fromPin: 'anode', toPin: 'cathode', forwardVoltage: LED_FORWARD_VOLTAGE, resistanceOhms: 0.01 },
  ],
});
