import { Circle, Path } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS, WIRE_MATERIALS } from './materials';
import { Legs, Stroke, useGradient, type OverlayProps } from './primitives';

export function BuzzerDrawing(): ReactElement {
  const housing = useGradient(SHADINGS.blackPlastic, 'diagonal');
  return (
    <>
      {housing.definition}
      <Legs d="M20 46V60M30 46V60" />
      <Path d="M20 46v7" stroke={WIRE_MATERIALS.red.fill} strokeWidth={3.4} />
      <Path d="M30 46v7" stroke={MATERIALS.plasticLight} strokeWidth={3.4} />
      <Circle cx={25} cy={25} r={23.5} fill={MATERIALS.plasticDark} stroke={MATERIALS.plasticEdge} />
      <Circle cx={25} cy={25} r={20.5} fill={housing.fill} />
      <Circle cx={25} cy={25} r={4.5} fill={MATERIALS.cavity} stroke={MATERIALS.plasticEdge} />
      <Stroke d="M9 20A17 17 0 0 1 20 9" stroke={MATERIALS.white} strokeWidth={1.4} strokeOpacity={0.3} />
      <Stroke d="M14 37h7M17.5 33.5v7" stroke={MATERIALS.white} strokeWidth={1.4} />
    </>
  );
}

export function BuzzerToneIcon({ state }: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  if (state?.type !== 'buzzer' || state.frequencyHz === 0) return null;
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
