import { definePart } from './part-definition';

export const SERVO = definePart({
  idPrefix: 'servo',
  width: 180,
  height: 140,
  pins: { gnd: { x: 150, y: 130 }, vcc: { x: 160, y: 130 }, signal: { x: 170, y: 130 } },
  anchors: { horn: { x: 60, y: 60 } },
  elements: [
    // 10 mA at 5 V: a micro servo at rest.
    { kind: 'load', fromPin: 'vcc', toPin: 'gnd', resistanceOhms: 500 },
  ],
});
