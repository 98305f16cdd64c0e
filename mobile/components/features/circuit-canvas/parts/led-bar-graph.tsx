import { MAX_LED_CURRENT_MA, type Anchor } from '@blinkbench/engine/circuit';
import Body from '@blinkbench/mobile/assets/parts/led-bar-graph.svg';
import { Path } from 'react-native-svg';
import type { ReactElement } from 'react';

import { describeBrightness, getLightOpacity } from '../drawings/lights';
import { LED_MATERIALS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { formatRectsPath } from '../drawings/primitives';

function LitBars({
  anchors,
  currentsMa,
}: {
  anchors: Record<string, Anchor>;
  currentsMa: readonly number[];
}): ReactElement[] {
  return currentsMa.map((currentMa, index) => (
    <Path
      key={index}
      d={formatRectsPath([anchors[`bar${index + 1}`]], 6.4, 17.4)}
      fill={LED_MATERIALS.red.light}
      stroke={LED_MATERIALS.red.light}
      strokeOpacity={0.3}
      strokeWidth={3}
      opacity={getLightOpacity((2 * currentMa) / MAX_LED_CURRENT_MA)}
    />
  ));
}

export const drawLedBarGraph: DrawingFactory<'ledBarGraph'> = ({ anchors, body }) => ({
  body: <Body />,
  sprites: [{ rect: body, renderContent: ({ currentsMa }) => <LitBars anchors={anchors} currentsMa={currentsMa} /> }],
  sample: <LitBars anchors={anchors} currentsMa={Array<number>(7).fill(MAX_LED_CURRENT_MA)} />,
  closeUp: { rect: body },
  describeState: ({ currentsMa }, words) =>
    `${words.litCount} ${currentsMa.filter((currentMa) => describeBrightness(currentMa / MAX_LED_CURRENT_MA) !== 'off').length}`,
});
