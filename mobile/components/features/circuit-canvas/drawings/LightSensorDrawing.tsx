import { Circle, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from './materials';
import { PinHeader } from './PinHeader';
import { Stroke, useGradient } from './primitives';

export function LightSensorDrawing(): ReactElement {
  const board = useGradient(SHADINGS.sensorBoard, 'diagonal');
  return (
    <>
      {board.definition}
      <Rect x={1.5} y={0.5} width={37} height={60} rx={4} fill={board.fill} stroke={MATERIALS.plasticEdge} />
      <Circle cx={20} cy={19} r={14} fill={MATERIALS.photocell} stroke={MATERIALS.photocellRim} strokeWidth={2} />
      <Stroke
        d="M14 10.5h10a1.7 1.7 0 0 1 0 3.4h-8a1.7 1.7 0 0 0 0 3.4h8a1.7 1.7 0 0 1 0 3.4h-8a1.7 1.7 0 0 0 0 3.4h8a1.7 1.7 0 0 1 0 3.4H14"
        stroke={MATERIALS.photocellTrack}
        strokeWidth={1.5}
      />
      <Stroke d="M10 19h.1M30 19h.1" stroke={MATERIALS.metalEdge} strokeWidth={3} />
      <PinHeader type="lightSensor" y={59.5} />
    </>
  );
}
