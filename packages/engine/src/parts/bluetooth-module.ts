import { createLoad, createPinRow, definePart } from './definition';

/** An HC-05: a UART bridge between a serial port of the board and the in-app controller. */
export const BLUETOOTH_MODULE = definePart({
  idPrefix: 'bluetooth',
  category: 'modules',
  searchTerms: ['HC-05', 'HC-06', 'HM-10', 'BLE', 'UART'],
  geometry: {
    width: 70,
    height: 160,
    body: { x: 3, y: 0, width: 64, height: 141 },
    pins: createPinRow(20, 150, { vcc: 'supply', gnd: 'ground', tx: 'serialOutput', rx: 'serialInput' }),
    anchors: { statusLed: { x: 59, y: 116 } },
  },
  inputs: { line: { kind: 'text' } },
  outputs: { isLinked: { kind: 'boolean', isDetail: true } },
  elements: [
    createLoad(10),
    // A UART line idles high.
    { kind: 'output', fromPin: 'vcc', toPin: 'tx', getVoltage: ({ supplyVoltage }) => supplyVoltage },
  ],
  createBehavior(part) {
    const link = part.connectSerial();
    return {
      handleEvent: (line) => link.sendText(String(line).replace(/\n?$/, '\n')),
      getOutputs: () => ({ isLinked: part.isPowered() && link.isLinked() }),
    };
  },
});
