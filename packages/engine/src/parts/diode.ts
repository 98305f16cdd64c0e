import { createDiode, definePart } from './definition';

export const DIODE = definePart({
  idPrefix: 'diode',
  category: 'basics',
  searchTerms: ['1N4007', '1N4001', '1N4148', 'flyback'],
  geometry: {
    width: 60,
    height: 20,
    body: { x: 18, y: 4, width: 24, height: 12 },
    pins: {
      anode: { x: 10, y: 10, role: 'positive', textKey: 'plainEnd' },
      cathode: { x: 50, y: 10, role: 'negative', textKey: 'stripedEnd' },
    },
  },
  elements: [createDiode('anode', 'cathode')],
});
