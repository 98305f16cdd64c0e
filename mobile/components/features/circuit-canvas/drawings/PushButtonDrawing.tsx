import { Circle, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from './materials';
import { Legs, Stroke, useGradient, type OverlayProps } from './primitives';

export function PushButtonDrawing(): ReactElement {
  const plate = useGradient(SHADINGS.metal, 'diagonal');
  return (
    <>
      {plate.definition}
      <Legs d="M10 10V40M30 10V40" />
      <Rect x={6} y={12.5} width={28} height={25} rx={3} fill={MATERIALS.plasticLight} />
      <Rect x={7.2} y={13.7} width={25.6} height={22.6} rx={2} fill={plate.fill} />
      <Stroke d="M10.5 17h.1M29.5 17h.1M10.5 33h.1M29.5 33h.1" stroke={MATERIALS.plasticLight} strokeWidth={3.2} />
      <Circle cx={20} cy={25} r={8.8} fill={MATERIALS.metalEdge} />
    </>
  );
}

export function PushButtonCap({ state }: OverlayProps): ReactElement {
  const cap = useGradient(SHADINGS.blackPlastic, 'diagonal');
  if (state?.type === 'pushButton' && state.pressed) {
    return <Circle cx={20} cy={25} r={7.2} fill={MATERIALS.cavity} stroke={MATERIALS.plasticRidge} strokeWidth={2.4} />;
  }
  return (
    <>
      {cap.definition}
      <Circle cx={20} cy={25} r={7.5} fill={cap.fill} />
      <Stroke d="M15 24a5 5 0 0 1 4-4" stroke={MATERIALS.white} strokeOpacity={0.45} />
    </>
  );
}
