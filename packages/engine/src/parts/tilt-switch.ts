import { createPinRow, definePart, TOGGLE_INPUT } from './definition';

export const TILT_SWITCH = definePart({
  idPrefix: 'tilt',
  category: 'inputs',
  searchTerms: ['SW-520D', 'KY-020'],
  geometry: {
    width: 30,
    height: 70,
    body: { x: 5, y: 2, width: 20, height: 45 },
    pins: createPinRow(10, 60, { '1': 'contact', '2': 'contact' }),
    anchors: { pivot: { x: 15, y: 45 } },
  },
  inputs: { tilted: TOGGLE_INPUT },
  elements: [{ kind: 'switch', fromPin: '1', toPin: '2', input: 'tilted', closedValue: 0 }],
  connections: { '1': { to: 'inputPullup' }, '2': { to: 'ground' } },
});
