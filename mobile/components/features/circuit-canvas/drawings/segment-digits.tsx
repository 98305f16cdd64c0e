import type { PartDefinition, PartState, Point } from '@blinkbench/engine/circuit';
import { Path } from 'react-native-svg';
import type { ReactElement } from 'react';

import { getLightOpacity } from './lights';
import { LED_MATERIALS, MATERIALS } from './materials';
import type { PartDrawing } from './part-drawing';

type DigitsState = PartState<'sevenSegment' | 'fourDigitDisplay' | 'clockDisplay'>;

const HORIZONTAL_BAR = 'l3.02-2.7h14.2l2.38 2.7l-3.02 2.7h-14.2z';
const VERTICAL_BAR = 'l2.37 2.7l-1.7 14.2l-3.03 2.7l-2.37-2.7l1.7-14.2z';
/** In the order of their bits. Each starts at an offset from the centre of its digit. */
const SEGMENTS: [x: number, y: number, pathData: string][] = [
  [-7.28, -21, HORIZONTAL_BAR],
  [12.94, -20.3, VERTICAL_BAR],
  [10.42, 0.7, VERTICAL_BAR],
  [-12.32, 21, HORIZONTAL_BAR],
  [-10.58, 0.7, VERTICAL_BAR],
  [-8.06, -20.3, VERTICAL_BAR],
  [-9.8, 0, HORIZONTAL_BAR],
  [12.88, 21, 'a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0-5.4 0z'],
];
const DECIMAL_POINT_MASK = 0x80;
const CHARACTERS = '0123456789AbCdEFHLP- ';
const CHARACTER_MASKS = [
  0x3f, 0x06, 0x5b, 0x4f, 0x66, 0x6d, 0x7d, 0x07, 0x7f, 0x6f, 0x77, 0x7c, 0x39, 0x5e, 0x79, 0x71, 0x76, 0x38, 0x73,
  0x40, 0,
];
/** Behind its dark face, a segment is readable at a fraction of an LED's rated current. */
const MIN_OPACITY = 0.7;

function formatSegmentsPath(centers: readonly Point[], masks: readonly number[]): string {
  return centers
    .flatMap((center, index) =>
      SEGMENTS.filter((_, bit) => (masks[index] >> bit) & 1).map(
        ([x, y, pathData]) => `M${center.x + x} ${center.y + y}${pathData}`,
      ),
    )
    .join('');
}

/** Returns the characters that `masks` show, with `?` for any other pattern. */
function decodeDigits(masks: readonly number[]): string {
  return masks
    .map(
      (mask) =>
        (CHARACTERS[CHARACTER_MASKS.indexOf(mask & ~DECIMAL_POINT_MASK)] ?? '?') +
        (mask & DECIMAL_POINT_MASK ? '.' : ''),
    )
    .join('')
    .trim();
}

export function createSegmentDrawing(
  housing: ReactElement,
  { anchors, body }: PartDefinition,
  sampleText: string,
): PartDrawing<DigitsState> {
  const centers = Object.values(anchors);
  const { light } = LED_MATERIALS.red;
  const renderDigits = (masks: readonly number[]): ReactElement => (
    <Path
      d={formatSegmentsPath(centers, masks)}
      fill={light}
      stroke={light}
      strokeOpacity={0.3}
      strokeWidth={2.4}
      strokeLinejoin="round"
    />
  );
  return {
    body: (
      <>
        {housing}
        <Path d={formatSegmentsPath(centers, Array<number>(centers.length).fill(0xff))} fill={MATERIALS.unlitSegment} />
      </>
    ),
    sprites: [
      {
        rect: body,
        renderContent: ({ digits }) => renderDigits(digits),
        getPose: ({ brightness }) => ({ opacity: MIN_OPACITY + getLightOpacity(brightness) }),
      },
    ],
    sample: renderDigits(Array.from(sampleText, (character) => CHARACTER_MASKS[CHARACTERS.indexOf(character)])),
    closeUp: { rect: body },
    describeState: ({ digits }, words) => decodeDigits(digits) || words.blank,
  };
}
