import type { ColorName } from '@blinkbench/mobile/src/theme';

/** The corners of shapes about 9 pixels wide, around the origin. */
const SQUARE = '-3.5,-3.5 3.5,-3.5 3.5,3.5 -3.5,3.5';
const TRIANGLE = '0,-5 5,4 -5,4';
const DIAMOND = '0,-5 5,0 0,5 -5,0';
const HOURGLASS = '-4,-4 4,-4 -4,4 4,4';

/** The marker tells series apart where their colours do not. */
interface SeriesStyle {
  color: ColorName;
  markerPoints: string;
  isMarkerFilled: boolean;
}

const SERIES_COLORS: readonly ColorName[] = [
  'codeString',
  'codeKeyword',
  'codeVariable',
  'padSky',
  'padViolet',
  'padRose',
  'codeInk',
  'warning',
];
const MARKER_SHAPES = [SQUARE, TRIANGLE, DIAMOND, HOURGLASS];

export const SERIES_STYLES = SERIES_COLORS.map((color, index): SeriesStyle => ({
  color,
  markerPoints: MARKER_SHAPES[index % MARKER_SHAPES.length],
  isMarkerFilled: index < MARKER_SHAPES.length,
}));
