import { expandRect } from '@blinkbench/engine/layout';
import Body from '@blinkbench/mobile/assets/parts/color-display.svg';
import { Circle, G, Path } from 'react-native-svg';

import { listColorPaths } from '../drawings/bitmap';
import { LED_MATERIALS } from '../drawings/materials';
import { getAnchorRect, type DrawingFactory } from '../drawings/part-drawing';

export const drawColorDisplay: DrawingFactory<'colorDisplay'> = ({ anchors: { screen } }) => ({
  body: <Body />,
  sprites: [
    {
      rect: getAnchorRect(screen),
      renderContent: ({ colorRuns, isBacklightOn }) => (
        <G transform={`translate(${screen.x} ${screen.y}) scale(${screen.pitchX} ${screen.pitchY})`}>
          {listColorPaths(isBacklightOn ? colorRuns : []).map(({ fill, pathData }) => (
            <Path key={fill} d={pathData} fill={fill} />
          ))}
        </G>
      ),
    },
  ],
  sample: (
    <G>
      <Circle cx={90} cy={84} r={34} fill={LED_MATERIALS.red.light} />
      <Circle cx={60} cy={140} r={34} fill={LED_MATERIALS.green.light} />
      <Circle cx={120} cy={140} r={34} fill={LED_MATERIALS.blue.light} />
    </G>
  ),
  closeUp: { rect: expandRect(getAnchorRect(screen), 3) },
  describeState: ({ colorRuns, isBacklightOn }, words) =>
    isBacklightOn && colorRuns.some((runs) => runs.length > 2 || runs[0] !== 0) ? words.picture : words.blank,
});
