import Body from '@blinkbench/mobile/assets/parts/battery.svg';
import Cell from '@blinkbench/mobile/assets/parts/battery-cell.svg';
import Leads from '@blinkbench/mobile/assets/parts/battery-leads.svg';
import { G, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';

import { MATERIALS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { Labels, ShadedRect, Stroke } from '../drawings/primitives';

const CELL_VOLTS = 1.5;
const CELL_PITCH = 23;
/** The artwork is drawn for a holder of this width, with its cell centred on `CELL_CENTER`. */
const ARTWORK_WIDTH = 140;
const CELL_CENTER = { x: 17, y: 58 };

function CellHolder({ width, voltageVolts }: { width: number; voltageVolts: number }): ReactElement {
  const cellCount = voltageVolts / CELL_VOLTS;
  const holderWidth = width - 39;
  const centerX = 1 + holderWidth / 2;
  return (
    <>
      <G transform={`translate(${width - ARTWORK_WIDTH} 0)`}>
        <Leads />
      </G>
      <ShadedRect shading="chip" x={1} y={1.5} width={holderWidth} height={126} rx={5} stroke={MATERIALS.plasticEdge} />
      <Rect x={5} y={6} width={holderWidth - 8} height={104} rx={2} fill={MATERIALS.cavity} />
      {Array.from({ length: cellCount }, (_, index) => {
        const offsetX = centerX + CELL_PITCH * (index - (cellCount - 1) / 2) - CELL_CENTER.x;
        return (
          <G key={index} transform={`translate(${offsetX} 0) rotate(${180 * index} ${CELL_CENTER.x} ${CELL_CENTER.y})`}>
            <Stroke
              d="M10 7h14l-13 2.6l11 1.8l-9.5 2l7.5 1.8M10 108h14m-10-2h6"
              stroke={MATERIALS.metal}
              strokeWidth={1.4}
            />
            <Cell />
          </G>
        );
      })}
      <Labels fontSize={9} labels={[[`${voltageVolts}V`, centerX, 122]]} />
    </>
  );
}

export const drawBattery: DrawingFactory<'battery'> = ({ width }, { voltageVolts }) => ({
  body: voltageVolts === 9 ? <Body /> : <CellHolder width={width} voltageVolts={voltageVolts} />,
});
