import { Circle, G, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from './materials';
import { PinHeader } from './PinHeader';
import { Labels, Stroke, useGradient } from './primitives';

const MOUNTING_HOLES_PATH = 'M7 7h.1M163 7h.1M7 70h.1M163 70h.1';

export function UltrasonicSensorDrawing(): ReactElement {
  const board = useGradient(SHADINGS.moduleBoard, 'diagonal');
  const metal = useGradient(SHADINGS.metal, 'diagonal');
  return (
    <>
      {board.definition}
      {metal.definition}
      <Rect x={0.5} y={0.5} width={169} height={76} rx={4} fill={board.fill} stroke={MATERIALS.boardEdge} />
      <Stroke d={MOUNTING_HOLES_PATH} stroke={MATERIALS.gold} strokeWidth={6.5} />
      <Stroke d={MOUNTING_HOLES_PATH} stroke={MATERIALS.boardHole} strokeWidth={3.9} />
      {[0, 102].map((offsetX) => (
        <G key={offsetX} transform={`translate(${offsetX} 0)`}>
          <Circle cx={34} cy={38} r={29.5} fill={metal.fill} stroke={MATERIALS.metalDark} />
          <Circle cx={34} cy={38} r={23} fill={MATERIALS.plastic} stroke={MATERIALS.metalEdge} strokeWidth={1.5} />
          <Circle cx={34} cy={38} r={11} fill={MATERIALS.plasticRidge} />
          <Stroke
            d="M16 25v26M21 20h26M22 20v36M16 26h36M28 17v42M13 32h42M34 16v44M12 38h44M40 17v42M13 44h42M46 20v36M16 50h36M52 25v26M21 56h26"
            stroke={MATERIALS.metalGroove}
            strokeWidth={0.6}
            strokeOpacity={0.6}
          />
        </G>
      ))}
      <Rect
        x={68}
        y={6}
        width={34}
        height={13}
        rx={6.5}
        fill={metal.fill}
        stroke={MATERIALS.metalDark}
        strokeWidth={0.6}
      />
      <Labels labels={[['HC-SR04', 85, 33]]} fontSize={7.5} />
      <PinHeader type="ultrasonicSensor" y={76} />
    </>
  );
}
