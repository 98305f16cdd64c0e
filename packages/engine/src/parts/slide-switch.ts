import { definePart, TOGGLE_INPUT } from './definition';

export const SLIDE_SWITCH = definePart({
  idPrefix: 'switch',
  category: 'inputs',
  searchTerms: ['SPDT', 'SS12D00'],
  geometry: {
    width: 40,
    height: 50,
    body: { x: 3, y: 2, width: 34, height: 30 },
    pins: {
      '1': { x: 10, y: 40, role: 'contact' },
      '2': { x: 30, y: 40, role: 'contact' },
      common: { x: 20, y: 40, role: 'contact' },
    },
    anchors: { lever: { x: 14, y: 8, pitchX: 12 } },
  },
  optionalPins: ['1', '2'],
  inputs: { position: TOGGLE_INPUT },
  elements: [
    { kind: 'switch', fromPin: '1', toPin: 'common', input: 'position', closedValue: 0 },
    { kind: 'switch', fromPin: 'common', toPin: '2', input: 'position', closedValue: 1 },
  ],
  connections: { common: { to: 'inputPullup' }, '1': { to: 'ground' } },
});
