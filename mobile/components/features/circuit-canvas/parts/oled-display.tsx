import type { Anchor } from '@blinkbench/engine/circuit';
import { expandRect } from '@blinkbench/engine/layout';
import Body from '@blinkbench/mobile/assets/parts/oled-display.svg';
import { Path } from 'react-native-svg';
import type { ReactElement } from 'react';

import { formatBitmapPath } from '../drawings/bitmap';
import { MATERIALS } from '../drawings/materials';
import { getAnchorRect, type DrawingFactory } from '../drawings/part-drawing';
import { Labels } from '../drawings/primitives';

/** The panel is still readable at its lowest contrast setting. */
const MIN_OPACITY = 0.5;

function Pixels({ screen, rows }: { screen: Anchor; rows: readonly string[] }): ReactElement {
  return (
    <Path
      d={formatBitmapPath(rows)}
      fill={MATERIALS.oledPixel}
      transform={`translate(${screen.x} ${screen.y}) scale(${screen.pitchX})`}
    />
  );
}

export const drawOledDisplay: DrawingFactory<'oledDisplay'> = ({ anchors: { screen } }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getAnchorRect(screen),
      renderContent: ({ rows }) => <Pixels screen={screen} rows={rows} />,
      getPose: ({ brightness }) => ({ opacity: MIN_OPACITY + (1 - MIN_OPACITY) * brightness }),
    },
  ],
  sample: <Labels fontSize={34} fill={MATERIALS.oledPixel} labels={[['Hi!', 57, 82]]} />,
  closeUp: { rect: expandRect(getAnchorRect(screen), 3) },
  describeState: ({ rows }, words) => (rows.some((row) => /[^0]/.test(row)) ? words.picture : words.blank),
});
