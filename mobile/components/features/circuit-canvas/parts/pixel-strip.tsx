import type { Anchor, PartDefinition, Point } from '@blinkbench/engine/circuit';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';

import { getLightOpacity, mixLight } from '../drawings/lights';
import { MATERIALS, SHADINGS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { formatDotsPath, formatRectsPath, Labels, ShadedRect, Stroke } from '../drawings/primitives';

const OFF_COLOR = '000000';
const SAMPLE_COLORS = ['ff0000', 'ff8000', 'ffff00', '00ff00', '00ffff', '0060ff', '8000ff', 'ff00c0'];
const PIN_LABELS = ['GND', 'DIN', '5V', 'DOUT'];
const DISC_RADIUS = 7.4;
const CORE_RADIUS = 2.4;
const HALO_WIDTH = 9.2;

function StripBoard({ body, width }: PartDefinition): ReactElement {
  return (
    <>
      <ShadedRect shading="sensorBoard" {...body} rx={4} stroke={MATERIALS.plasticEdge} />
      <Labels
        fontSize={7}
        textAnchor="start"
        labels={PIN_LABELS.map((text, index) => (index < 3 ? [text, 18, 12.5 + 10 * index] : [text, width - 34, 22.5]))}
      />
    </>
  );
}

function RingBoard({ center: { x, y, radius = 0 } }: { center: Anchor }): ReactElement {
  const [fill] = SHADINGS.sensorBoard;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill="none" stroke={MATERIALS.plasticEdge} strokeWidth={27} />
      <Rect x={x - 23} y={y + radius} width={46} height={41} rx={4} fill={fill} stroke={MATERIALS.plasticEdge} />
      <Circle cx={x} cy={y} r={radius} fill="none" stroke={fill} strokeWidth={25} />
      <Labels
        isVertical
        fontSize={7}
        textAnchor="start"
        labels={PIN_LABELS.map((text, index) => [text, x - 15 + 10 * index, y + radius + 28])}
      />
    </>
  );
}

function Packages({ pixels, pads }: { pixels: Point[]; pads: Point[] }): ReactElement {
  return (
    <>
      <Stroke d={formatDotsPath(pads)} stroke={MATERIALS.gold} strokeWidth={7} />
      <Stroke d={formatDotsPath(pads)} stroke={MATERIALS.phenolicHole} strokeWidth={2.6} />
      <Path d={formatRectsPath(pixels, 15)} fill={MATERIALS.white} />
      <Stroke d={formatDotsPath(pixels)} stroke={MATERIALS.breadboardSeam} strokeWidth={12} />
      <Path d={formatRectsPath(pixels, 2.6)} fill={MATERIALS.metalEdge} />
    </>
  );
}

/** The path data of one pixel. */
interface PixelPaths {
  disc: string;
  core: string;
}

function formatPixelPaths({ x, y }: Point): PixelPaths {
  const [disc, core] = [DISC_RADIUS, CORE_RADIUS].map((radius) => {
    const arc = `a${radius} ${radius} 0 0 0 `;
    return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc}${2 * radius} 0${arc}${-2 * radius} 0z`;
  });
  return { disc, core };
}

/** Pixels of one colour share a path, whose stroke is their halo. So do the white cores of one brightness. */
function LitPixels({ paths, colors }: { paths: PixelPaths[]; colors: readonly string[] }): ReactElement {
  const pathsByColor = new Map<string, PixelPaths>();
  colors.forEach((color, index) => {
    const { disc = '', core = '' } = pathsByColor.get(color) ?? {};
    if (color !== OFF_COLOR) {
      pathsByColor.set(color, { disc: disc + paths[index].disc, core: core + paths[index].core });
    }
  });
  const discs: ReactElement[] = [];
  const coresByOpacity = new Map<number, string>();
  for (const [color, { disc, core }] of pathsByColor) {
    const levels = [0, 2, 4].map((start) => Number.parseInt(color.slice(start, start + 2), 16) / 255);
    const maxLevel = Math.max(...levels);
    const fill = mixLight(levels);
    const fillOpacity = getLightOpacity(2 * maxLevel);
    const strokeOpacity = 0.5 * getLightOpacity(maxLevel);
    discs.push(
      <Path
        key={discs.length}
        d={disc}
        fill={fill}
        fillOpacity={fillOpacity}
        stroke={fill}
        strokeOpacity={strokeOpacity}
      />,
    );
    coresByOpacity.set(fillOpacity, (coresByOpacity.get(fillOpacity) ?? '') + core);
  }
  return (
    <G strokeWidth={HALO_WIDTH} fill={MATERIALS.white}>
      {discs}
      {Array.from(coresByOpacity, ([opacity, pathData], index) => (
        <Path key={index} d={pathData} fillOpacity={opacity} />
      ))}
    </G>
  );
}

export const drawPixelStrip: DrawingFactory<'pixelStrip'> = (definition) => {
  const { center, ...pixelAnchors } = definition.anchors;
  const pixels = Object.values(pixelAnchors);
  const paths = pixels.map(formatPixelPaths);
  return {
    body: (
      <>
        {center ? <RingBoard center={center} /> : <StripBoard {...definition} />}
        <Packages pixels={pixels} pads={Object.values(definition.pins)} />
      </>
    ),
    sprites: [{ rect: definition.body, renderContent: ({ colors }) => <LitPixels paths={paths} colors={colors} /> }],
    sample: <LitPixels paths={paths} colors={pixels.map((_, index) => SAMPLE_COLORS[index % SAMPLE_COLORS.length])} />,
    closeUp: { rect: definition.body },
    describeState: ({ colors }, words) => `${words.litCount} ${colors.filter((color) => color !== OFF_COLOR).length}`,
  };
};
