import { MAX_LED_CURRENT_MA } from '@blinkbench/engine/circuit';
import Body from '@blinkbench/mobile/assets/parts/rgb-led.svg';

import { describeBrightness, getLightOpacity, LED_GLOW_RADIUS, LedLight, mixLight } from '../drawings/lights';
import { MATERIALS } from '../drawings/materials';
import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';

export const drawRgbLed: DrawingFactory<'rgbLed'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      isLiveOnly: true,
      rect: getSquareAround(anchors.glow, LED_GLOW_RADIUS),
      renderContent: ({ currentsMa }) => (
        <LedLight {...anchors.glow} color={mixLight(currentsMa)} rayColor={MATERIALS.metalEdge} />
      ),
      getPose: ({ currentsMa }) => ({ opacity: getLightOpacity(Math.max(...currentsMa) / MAX_LED_CURRENT_MA) }),
    },
  ],
  describeState: ({ currentsMa }, words) =>
    currentsMa
      .map((currentMa, index) => `${'RGB'[index]} ${words[describeBrightness(currentMa / MAX_LED_CURRENT_MA)]}`)
      .join(', '),
});
