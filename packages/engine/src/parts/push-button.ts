import { BUTTON_INPUT, definePart } from './definition';

export const PUSH_BUTTON = definePart({
  idPrefix: 'button',
  category: 'inputs',
  searchTerms: ['KY-004'],
  geometry: {
    width: 40,
    height: 50,
    body: { x: 6, y: 12, width: 28, height: 26 },
    pins: {
      '1a': { x: 10, y: 10, role: 'contact' },
      '1b': { x: 10, y: 40, role: 'contact' },
      '2a': { x: 30, y: 10, role: 'contact' },
      '2b': { x: 30, y: 40, role: 'contact' },
    },
    anchors: { cap: { x: 20, y: 25 } },
  },
  joinedPins: [
    ['1a', '1b'],
    ['2a', '2b'],
  ],
  inputs: { pressed: BUTTON_INPUT },
  elements: [{ kind: 'switch', fromPin: '1a', toPin: '2a', input: 'pressed', closedValue: 1 }],
  connections: { '1a': { to: 'inputPullup' }, '2a': { to: 'ground' } },
});
