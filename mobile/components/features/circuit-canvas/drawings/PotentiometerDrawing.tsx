import { Circle, G, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { getKnobAngleDegrees } from '../controls/knob';
import { MATERIALS, SHADINGS } from './materials';
import { Legs, Stroke, useGradient, type OverlayProps } from './primitives';

export function PotentiometerDrawing(): ReactElement {
  const housing = useGradient(SHADINGS.metal, 'diagonal');
  return (
    <>
      {housing.definition}
      <Legs d="M10 58V70M30 58V70M50 58V70" />
      <Rect
        x={3}
        y={38}
        width={54}
        height={24}
        rx={4}
        fill={MATERIALS.phenolic}
        stroke={MATERIALS.phenolicEdge}
        strokeWidth={0.8}
      />
      {[10, 30, 50].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={57.5}
          r={2}
          fill={MATERIALS.phenolicHole}
          stroke={MATERIALS.metalLight}
          strokeWidth={1.4}
        />
      ))}
      <Circle cx={30} cy={28} r={25.5} fill={housing.fill} stroke={MATERIALS.metalEdge} />
    </>
  );
}

export function PotentiometerKnob({ state }: OverlayProps): ReactElement {
  const knob = useGradient(SHADINGS.bluePlastic, 'diagonal');
  const angleDegrees = state?.type === 'potentiometer' ? getKnobAngleDegrees(state.position) : 0;
  return (
    <G transform={`rotate(${angleDegrees} 30 28)`}>
      {knob.definition}
      <Circle
        cx={30}
        cy={28}
        r={18}
        fill={MATERIALS.bluePlasticEdge}
        stroke={MATERIALS.bluePlasticEdge}
        strokeWidth={3}
        strokeDasharray="3.4 2.255"
      />
      <Circle cx={30} cy={28} r={15} fill={knob.fill} />
      <Stroke d="M30 16v9" stroke={MATERIALS.white} strokeWidth={3} />
    </G>
  );
}
