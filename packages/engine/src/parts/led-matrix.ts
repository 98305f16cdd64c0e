import {
  assignToAll,
  createAnchors,
  createDigitalOutput,
  createLoad,
  createPinColumn,
  definePart,
  listNumberedNames,
} from './definition';

const MODULE_WIDTH = 90;

/** A chain of MAX7219 drivers, each with 8 × 8 LEDs. */
export const LED_MATRIX = definePart({
  idPrefix: 'matrix',
  category: 'displays',
  searchTerms: ['MAX7219', '8x8', 'FC-16', 'LedControl', 'SPI'],
  props: { moduleCount: { kind: 'number', min: 1, max: 4, defaultValue: 1, commonValues: [1, 2, 3, 4] } },
  geometry: ({ moduleCount }) => {
    const width = 80 + MODULE_WIDTH * moduleCount;
    const dots = { y: 11.5, radius: 4.1, pitchX: 11, pitchY: 11, columnCount: 8, rowCount: 8 };
    return {
      width,
      height: 100,
      body: { x: 18, y: 0, width: width - 36, height: 100 },
      pins: {
        ...createPinColumn(width - 10, 30, {
          vcc: 'supply',
          gnd: 'ground',
          ...assignToAll(['din', 'cs', 'clk'], 'digitalInput'),
        }),
        dout: { x: 10, y: 50, role: 'digitalOutput' },
      },
      anchors: createAnchors(listNumberedNames('module', 0, moduleCount - 1), (index) => ({
        ...dots,
        x: 48.5 + MODULE_WIDTH * (moduleCount - 1 - index),
      })),
    };
  },
  hasLegs: false,
  optionalPins: ['dout'],
  outputs: {
    modules: { kind: 'matrix' },
    /** The lit LEDs, after the decoder, the scan limit and the display test. */
    litRows: { kind: 'matrix', isDetail: true },
    brightnesses: { kind: 'numbers', unit: 'ratio', isDetail: true },
  },
  elements: [createLoad(8, { minVoltage: 4, workingCurrentMa: 160 }), createDigitalOutput('dout')],
  connections: { dout: null },
});
