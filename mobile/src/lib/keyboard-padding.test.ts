import { expect, it } from 'vitest';

import { getKeyboardPadding } from './keyboard-padding';

it.each([
  ['no keyboard', { height: 640, offsetTop: 0, scale: 1 }, undefined],
  ['a pinch zoom', { height: 320, offsetTop: 150, scale: 2 }, undefined],
  ['a shortcut bar', { height: 585, offsetTop: 0, scale: 1 }, undefined],
  ['a keyboard', { height: 380, offsetTop: 0, scale: 1 }, { paddingTop: 0, paddingBottom: 260 }],
  ['a keyboard and a scroll', { height: 380, offsetTop: 60, scale: 1 }, { paddingTop: 60, paddingBottom: 200 }],
  ['a keyboard and a zoom', { height: 190, offsetTop: 400, scale: 2 }, { paddingTop: 260, paddingBottom: 0 }],
])('pads a 640 px page for %s', (_name, viewport, expected) => {
  expect(getKeyboardPadding(640, viewport)).toEqual(expected);
});
