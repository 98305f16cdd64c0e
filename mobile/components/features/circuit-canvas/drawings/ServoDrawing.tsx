import { Circle, G, Path, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS, WIRE_MATERIALS } from './materials';
import { Labels, Legs, Stroke, useGradient, type Label, type OverlayProps } from './primitives';
import { useSlewedValue } from './useSlewedValue';

const CENTER_ANGLE_DEGREES = 90;
/** A micro servo turns 60° in about 0.1 s. */
const SPEED_DEGREES_PER_MS = 0.6;
const PIN_LABELS: Label[] = [
  ['-', 150, 114],
  ['+', 160, 114],
  ['S', 170, 114],
];

export function ServoDrawing(): ReactElement {
  const housing = useGradient(SHADINGS.bluePlastic, 'vertical');
  return (
    <>
      {housing.definition}
      <Stroke d="M124 65h21a10 10 0 0 1 10 10v14l-5 12" stroke={WIRE_MATERIALS.brown.fill} strokeWidth={5} />
      <Stroke d="M124 60h21a15 15 0 0 1 15 15v26" stroke={WIRE_MATERIALS.red.fill} strokeWidth={5} />
      <Stroke d="M124 55h21a20 20 0 0 1 20 20v14l5 12" stroke={WIRE_MATERIALS.orange.fill} strokeWidth={5} />
      <Legs d="M150 120v10M160 120v10M170 120v10" />
      <Rect
        x={144}
        y={99}
        width={32}
        height={23}
        rx={2}
        fill={MATERIALS.plastic}
        stroke={MATERIALS.plasticEdge}
        strokeWidth={0.8}
      />
      <Labels labels={PIN_LABELS} fontSize={8} />
      <G stroke={MATERIALS.bluePlasticEdge}>
        <Rect x={17} y={39} width={128} height={42} rx={5} fill={MATERIALS.bluePlasticLight} />
        <Circle cx={26} cy={60} r={4} fill={MATERIALS.bluePlasticHole} />
        <Circle cx={136} cy={60} r={4} fill={MATERIALS.bluePlasticHole} />
        <Rect x={35} y={35} width={92} height={50} rx={4} fill={housing.fill} />
        <Circle cx={86} cy={60} r={11} fill={MATERIALS.bluePlastic} />
        <Circle cx={60} cy={60} r={23} fill={MATERIALS.bluePlastic} />
      </G>
      <Rect x={103} y={41} width={18} height={38} rx={2} fill={MATERIALS.plastic} />
      <Labels labels={[['SERVO', 112, 60]]} fontSize={8} isVertical />
    </>
  );
}

/** The horn points right at 0°, up at 90° and left at 180°, as on a protractor. */
export function ServoHorn({ state }: OverlayProps): ReactElement {
  const commandedDegrees = state?.type === 'servo' ? state.angleDegrees : CENTER_ANGLE_DEGREES;
  const angleDegrees = useSlewedValue(commandedDegrees, SPEED_DEGREES_PER_MS);
  return (
    <G transform={`rotate(${CENTER_ANGLE_DEGREES - angleDegrees} 60 60)`}>
      <Path
        d="M53.5 10a6.5 6.5 0 0 1 13 0L73 59a13 13 0 1 1-26 0z"
        fill={MATERIALS.white}
        stroke={MATERIALS.metalGroove}
      />
      <Stroke d="M60 11h.1M60 20h.1M60 29h.1M60 38h.1" stroke={MATERIALS.metalEdge} strokeWidth={3.4} />
      <Circle cx={60} cy={60} r={6.5} fill={MATERIALS.metal} stroke={MATERIALS.metalEdge} />
      <Stroke d="M57 60h6M60 57v6" stroke={MATERIALS.plasticRidge} strokeWidth={1.4} />
    </G>
  );
}
