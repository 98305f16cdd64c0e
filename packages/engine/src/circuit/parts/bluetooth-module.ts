import { definePart } from './part-definition';

export const BLUETOOTH_MODULE = definePart({
  idPrefix: 'bluetooth',
  width: 70,
  height: 160,
  pins: { vcc: { x: 20, y: 150 }, gnd: { x: 30, y: 150 }, tx: { x: 40, y: 150 }, rx: { x: 50, y: 150 } },
  anchors: { statusLed: { x: 59, y: 116 } },
  elements: [
    // 10 mA at 5 V: a connected module.
    { kind: 'load', fromPin: 'vcc', toPin: 'gnd', resistanceOhms: 500 },
    // A UART line idles high.
    {
      kind: 'output',
      fromPin: 'vcc',
      toPin: 'tx',
      getVoltage: (supplyVoltage, _inputValue, isHigh = true) => (isHigh ? supplyVoltage : 0),
    },
  ],
});
