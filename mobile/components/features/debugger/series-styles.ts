import type { ColorName } from '@blinkbench/mobile/src/theme';

/** The corners of shapes about 12 pixels wide, around the origin. */
const SQUARE = '-5,-5 5,-5 5,5 -5,5';
const TRIANGLE = '0,-7 7,5 -7,5';
const DIAMOND = '0,-7 7,0 0,7 -7,0';
const HOURGLASS = '-6,-6 6,-6 -6,6 6,6';

/** The marker distinguishes series where their colours do not. */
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
