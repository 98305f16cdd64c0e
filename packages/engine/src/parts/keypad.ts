import { assignToAll, createPinRow, definePart, listNumberedNames } from './definition';

const KEYS = [...'123A456B789C*0#D'];
const ROW_PINS = listNumberedNames('r', 1, 4);
const COLUMN_PINS = listNumberedNames('c', 1, 4);

export const KEYPAD = definePart({
  idPrefix: 'keypad',
  category: 'inputs',
  searchTerms: ['4x4', 'Keypad'],
  geometry: {
    width: 150,
    height: 220,
    body: { x: 0, y: 0, width: 150, height: 156 },
    pins: createPinRow(40, 210, assignToAll([...ROW_PINS, ...COLUMN_PINS], 'contact')),
    anchors: { keys: { x: 13, y: 14, width: 28, height: 28, pitchX: 32, pitchY: 33, columnCount: 4, rowCount: 4 } },
  },
  hasLegs: false,
  // Many sketches read only the three columns of a telephone keypad.
  optionalPins: ['c4'],
  inputs: { key: { kind: 'key', keys: KEYS, defaultValue: '' } },
  elements: KEYS.map((key, index) => ({
    kind: 'switch',
    fromPin: ROW_PINS[Math.floor(index / COLUMN_PINS.length)],
    toPin: COLUMN_PINS[index % COLUMN_PINS.length],
    input: 'key',
    closedValue: key,
  })),
  connections: { ...assignToAll(ROW_PINS, { to: 'inputPullup' }), ...assignToAll(COLUMN_PINS, { to: 'output' }) },
});
