import { createLedArrayBehavior } from './common/led-arrays';
import {
  assignToAll,
  createAnchors,
  createLed,
  createPinRow,
  definePart,
  LED_SERIES_OHMS,
  listNumberedNames,
} from './definition';

const ANODES = listNumberedNames('a', 1, 10);
const CATHODES = listNumberedNames('c', 1, 10);

export const LED_BAR_GRAPH = definePart({
  idPrefix: 'bar',
  category: 'displays',
  searchTerms: ['B10R'],
  geometry: {
    width: 110,
    height: 50,
    body: { x: 3, y: 13, width: 104, height: 24 },
    pins: {
      ...createPinRow(10, 40, assignToAll(ANODES, 'positive')),
      ...createPinRow(10, 10, assignToAll(CATHODES, 'negative')),
    },
    anchors: createAnchors(listNumberedNames('bar', 1, 10), (index) => ({ x: 10 + 10 * index, y: 25 })),
  },
  optionalPins: [...ANODES, ...CATHODES],
  outputs: { currentsMa: { kind: 'numbers', unit: 'mA' } },
  elements: ANODES.map((anode, index) => createLed(anode, CATHODES[index], 'red')),
  connections: {
    ...assignToAll(ANODES, { to: 'output', seriesOhms: LED_SERIES_OHMS }),
    ...assignToAll(CATHODES, { to: 'ground' }),
  },
  createBehavior: (part) => createLedArrayBehavior(part, ANODES.length),
});
