import Body from '@blinkbench/mobile/assets/parts/buzzer.svg';
import { Circle } from 'react-native-svg';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';

import { getSquareAround, type DrawingFactory } from '../drawings/part-drawing';
import { Stroke } from '../drawings/primitives';

function ToneIcon(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Stroke
        d="M-2 14a30 30 0 0 0 0 22M-8 9a38 38 0 0 0 0 32M52 14a30 30 0 0 1 0 22M58 9a38 38 0 0 1 0 32"
        stroke={colors.accent}
        strokeWidth={2.6}
      />
      <Circle cx={25} cy={25} r={14} fill={colors.primary} stroke={colors.accent} strokeWidth={1.5} />
      <Stroke d="M22.5 30V19.5l9-2V28" stroke={colors.white} strokeWidth={1.8} />
      <Stroke d="M20.5 30.5h.1M29.5 28.5h.1" stroke={colors.white} strokeWidth={5.6} />
    </>
  );
}

export const drawBuzzer: DrawingFactory<'buzzer'> = ({ anchors }) => ({
  body: <Body />,
  sprites: [
    {
      isLiveOnly: true,
      rect: getSquareAround(anchors.toneIcon, 40),
      content: <ToneIcon />,
      getPose: ({ frequencyHz }) => ({ opacity: Number(frequencyHz > 0) }),
    },
  ],
  describeState: (_state, words) => words.silent,
});
