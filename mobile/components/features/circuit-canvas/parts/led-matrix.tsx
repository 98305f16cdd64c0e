import type { Anchor, Rect } from '@blinkbench/engine/circuit';
import InputEnd from '@blinkbench/mobile/assets/parts/led-matrix-input.svg';
import OutputEnd from '@blinkbench/mobile/assets/parts/led-matrix-output.svg';
import { G } from 'react-native-svg';
import { Fragment, type ReactElement } from 'react';

import { listLitDots } from '../drawings/bitmap';
import { getLightOpacity } from '../drawings/lights';
import { LED_MATERIALS, MATERIALS } from '../drawings/materials';
import { type DrawingFactory } from '../drawings/part-drawing';
import { formatDotsPath, ShadedRect, Stroke } from '../drawings/primitives';

const ALL_ROWS = Array<number>(8).fill(0xff);
const HEART_ROWS = [0, 0x66, 0xff, 0xff, 0xff, 0x7e, 0x3c, 0x18];

function getFace({ x, y }: Anchor): Rect {
  return { x: x - 6.2, y: y - 6.2, width: 89.4, height: 89.4 };
}

function formatModulePath(module: Anchor, rows: readonly number[]): string {
  return formatDotsPath(listLitDots(rows, 8, module, { x: module.pitchX ?? 0, y: module.pitchY ?? 0 }));
}

function LitDots({ module, rows }: { module: Anchor; rows: readonly number[] }): ReactElement {
  const pathData = formatModulePath(module, rows);
  return (
    <>
      <Stroke d={pathData} stroke={LED_MATERIALS.red.light} strokeOpacity={0.3} strokeWidth={12} />
      <Stroke d={pathData} stroke={LED_MATERIALS.red.light} strokeWidth={8.2} />
      <Stroke d={pathData} stroke={MATERIALS.white} strokeOpacity={0.5} strokeWidth={3.4} />
    </>
  );
}

/** `modules` run from the input on the right to the output on the left. */
function Board({ modules }: { modules: readonly Anchor[] }): ReactElement {
  const extraWidth = modules[0].x - modules[modules.length - 1].x;
  return (
    <>
      <ShadedRect
        shading="moduleBoard"
        x={18.5}
        y={0.5}
        width={133 + extraWidth}
        height={99}
        rx={4}
        stroke={MATERIALS.boardEdge}
      />
      {modules.map((module) => (
        <Fragment key={module.x}>
          <ShadedRect shading="chip" {...getFace(module)} rx={1.5} />
          <Stroke d={formatModulePath(module, ALL_ROWS)} stroke={MATERIALS.unlitSegment} strokeWidth={8.2} />
        </Fragment>
      ))}
      <OutputEnd />
      <G transform={`translate(${extraWidth} 0)`}>
        <InputEnd />
      </G>
    </>
  );
}

export const drawLedMatrix: DrawingFactory<'ledMatrix'> = ({ anchors, body }) => {
  const modules = Object.values(anchors);
  return {
    body: <Board modules={modules} />,
    sprites: modules.map((module, index) => ({
      rect: getFace(module),
      renderContent: ({ litRows }) => <LitDots module={module} rows={litRows[index]} />,
      getPose: ({ brightnesses }) => ({ opacity: getLightOpacity(brightnesses[index]) }),
    })),
    sample: <LitDots module={modules[0]} rows={HEART_ROWS} />,
    closeUp: { rect: body },
    describeState: ({ litRows }, words) => (litRows.flat().some(Boolean) ? words.picture : words.blank),
  };
};
