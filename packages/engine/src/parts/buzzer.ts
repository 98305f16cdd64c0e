import { createPinRow, definePart } from './definition';

export const BUZZER = definePart({
  idPrefix: 'buzzer',
  category: 'actuators',
  searchTerms: ['piezo', 'KY-006', 'KY-012'],
  geometry: {
    width: 50,
    height: 70,
    body: { x: 1, y: 1, width: 48, height: 48 },
    pins: createPinRow(20, 60, { positive: 'positive', negative: 'negative' }),
    anchors: { toneIcon: { x: 25, y: 25 } },
  },
  outputs: { frequencyHz: { kind: 'number', unit: 'Hz', sound: 'tone' } },
  elements: [{ kind: 'resistor', fromPin: 'positive', toPin: 'negative', resistanceOhms: 1000 }],
  connections: { positive: { to: 'output' }, negative: { to: 'ground' } },
});
