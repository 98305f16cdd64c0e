import { FONT_FAMILIES } from '@blinkbench/mobile/src/theme';
import { render, screen } from '@testing-library/react-native';
import { LinearGradient, Rect, Text } from 'react-native-svg';

import { SvgMarkup } from './SvgMarkup';

const MARKUP = `<svg viewBox="0 0 9 9" font-family="JetBrains Mono, monospace">
  <defs><linearGradient id="glow"><stop offset="0" stop-color="#fff"/></linearGradient></defs>
  <rect width="9" height="9" fill="url(#glow)"/><text font-weight="700">a &lt; b &#39;c&#39;</text></svg>`;

it('gives each instance its own ids', () => {
  render(
    <>
      <SvgMarkup markup={MARKUP} />
      <SvgMarkup markup={MARKUP} />
    </>,
  );
  const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(2);
  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.fill)).toEqual(ids.map((id) => `url(#${id})`));
});

it('decodes text, and sets it in the bundled font of its inherited family and its weight', () => {
  render(<SvgMarkup markup={MARKUP} />);
  expect(screen.UNSAFE_getByType(Text).props).toEqual({ fontFamily: FONT_FAMILIES.monoBold, children: ["a < b 'c'"] });
});

it('leaves out malformed markup', () => {
  render(<SvgMarkup markup="<svg><rect></svg>" />);
  expect(screen.UNSAFE_queryByType(Rect)).toBeNull();
});
