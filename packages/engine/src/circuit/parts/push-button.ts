import { definePart } from './part-definition';

export const PUSH_BUTTON = definePart({
  idPrefix: 'button',
  width: 40,
  height: 50,
  pins: { '1a': { x: 10, y: 10 }, '1b': { x: 10, y: 40 }, '2a': { x: 30, y: 10 }, '2b': { x: 30, y: 40 } },
  anchors: { cap: { x: 20, y: 25 } },
  input: { min: 0, max: 1, step: 1, defaultValue: 0 },
  joinedPins: [
    ['1a', '1b'],
    ['2a', '2b'],
  ],
  elements: [{ kind: 'switch', fromPin: '1a', toPin: '2a' }],
});
