import { getPartDefinition } from '@blinkbench/engine/circuit';
import { Path, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';

import { MATERIALS, SHADINGS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { formatRectsPath, Labels, Stroke, useGradient, type Label } from '../drawings/primitives';

const { pins } = getPartDefinition('breadboard');

const HOLES_PATH = formatRectsPath(Object.values(pins), 4);
const COORDINATE_LABELS = [
  ...['1', '5', '10', '15', '20', '25', '30'].flatMap((column) =>
    [43, 172].map((y): Label => [column, pins[`a${column}`].x, y]),
  ),
  ...[...'abcdefghij'].flatMap((row) => [9, 321].map((x): Label => [row, x, pins[`${row}1`].y + 2.2])),
];

function BreadboardDrawing(): ReactElement {
  const body = useGradient(SHADINGS.breadboard, 'vertical');
  const gap = useGradient(SHADINGS.breadboardGap, 'vertical');
  return (
    <>
      {body.definition}
      {gap.definition}
      <Rect x={0.5} y={0.5} width={329} height={209} rx={6} fill={body.fill} stroke={MATERIALS.breadboardEdge} />
      <Rect x={1} y={100} width={328} height={10} fill={gap.fill} />
      <Path d="M1 32H329M1 178H329" stroke={MATERIALS.breadboardSeam} />
      <Stroke
        d="M26 4.5H314M26 184H314M13 10h6M16 7v6M13 190h6M16 187v6"
        stroke={MATERIALS.positiveRail}
        strokeWidth={1.1}
      />
      <Stroke d="M26 26H314M26 205.5H314M13 20h6M13 200h6" stroke={MATERIALS.negativeRail} strokeWidth={1.1} />
      <Path d={HOLES_PATH} fill={MATERIALS.breadboardHole} />
      <Labels labels={COORDINATE_LABELS} fontSize={6.5} fill={MATERIALS.breadboardInk} />
    </>
  );
}

export const drawBreadboard: DrawingFactory<'breadboard'> = () => ({ body: <BreadboardDrawing /> });
