import { Path, Rect } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from './materials';
import { PinHeader } from './PinHeader';
import { Labels, Stroke, useGradient } from './primitives';

export function BluetoothModuleDrawing(): ReactElement {
  const board = useGradient(SHADINGS.moduleBoard, 'diagonal');
  return (
    <>
      {board.definition}
      <Rect x={3} y={0.5} width={64} height={138} rx={4} fill={board.fill} stroke={MATERIALS.boardEdge} />
      <Rect
        x={10}
        y={5}
        width={50}
        height={100}
        rx={1.5}
        fill={MATERIALS.radioBoard}
        stroke={MATERIALS.radioBoardEdge}
      />
      <Stroke d="M16 32V11h7v12h7V11h7v12h7V11h10v16" stroke={MATERIALS.gold} strokeWidth={2} />
      <Path d="M10 36v66M60 36v66" stroke={MATERIALS.gold} strokeWidth={5} strokeDasharray="3 3" />
      <Path d="M23 54h25" stroke={MATERIALS.metal} strokeWidth={32} strokeDasharray="1.5 2.25" />
      <Rect x={21} y={40} width={28} height={28} rx={2} fill={MATERIALS.plastic} />
      <Rect x={19} y={78} width={19} height={19} rx={1.5} fill={MATERIALS.plastic} />
      <Rect x={43} y={79} width={9} height={16} rx={2} fill={MATERIALS.metal} />
      <Labels labels={[['BLE', 35, 57]]} fontSize={8} />
      <Rect x={56.5} y={112} width={5} height={8} rx={1} fill={MATERIALS.unlitRed} />
      <PinHeader type="bluetoothModule" y={137} />
    </>
  );
}
