import type { Point } from '@blinkbench/engine/circuit';
import { Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { createContext, useContext, useId, type ReactElement } from 'react';
import type { PathProps, RectProps } from 'react-native-svg';

import { MATERIALS, SHADINGS } from './materials';

const GRADIENT_VECTORS = {
  horizontal: { x1: 0, y1: 0, x2: 1, y2: 0 },
  vertical: { x1: 0, y1: 0, x2: 0, y2: 1 },
  diagonal: { x1: 0, y1: 0, x2: 1, y2: 1 },
};

/**
 * Returns a gradient's definition and the `fill` that refers to it. Each instance has its own id: on web, ids are
 * global to the page, and a gradient inside a hidden screen paints nothing.
 */
export function useGradient(
  colors: readonly string[],
  direction: keyof typeof GRADIENT_VECTORS,
): { definition: ReactElement; fill: string } {
  const id = useId();
  const definition = (
    <Defs>
      <LinearGradient id={id} {...GRADIENT_VECTORS[direction]}>
        {colors.map((color, index) => (
          <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
  return { definition, fill: `url(#${id})` };
}

/** Returns path data for one rectangle around each of `centers`, so that hundreds of holes are a single node. */
export function formatRectsPath(centers: readonly Point[], width: number, height = width): string {
  const outline = `h${width}v${height}h${-width}z`;
  return centers.map(({ x, y }) => `M${x - width / 2} ${y - height / 2}${outline}`).join('');
}

/** Returns path data that a round stroke draws as one dot at each of `centers`. */
export function formatDotsPath(centers: readonly Point[]): string {
  return centers.map(({ x, y }) => `M${x} ${y}h.01`).join('');
}

export function ShadedRect({ shading, ...rectProps }: RectProps & { shading: keyof typeof SHADINGS }): ReactElement {
  const { definition, fill } = useGradient(SHADINGS[shading], 'diagonal');
  return (
    <>
      {definition}
      <Rect {...rectProps} fill={fill} />
    </>
  );
}

export function Stroke(props: PathProps): ReactElement {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

export function Legs({ d }: { d: string }): ReactElement {
  return (
    <>
      <Stroke d={d} stroke={MATERIALS.metalDark} strokeWidth={2.6} />
      <Stroke d={d} stroke={MATERIALS.metal} strokeWidth={1.3} />
    </>
  );
}

export type Label = readonly [text: string, x: number, y: number];

interface LabelsProps {
  labels: readonly Label[];
  fontSize: number;
  fill?: string;
  textAnchor?: 'start' | 'middle' | 'end';
  /** Turns each label to read upwards, centred on its `x`. */
  isVertical?: boolean;
}

const CAP_CENTER_RATIO = 0.36;

/** False where labels would be too small to read. Text is the costliest part of a drawing to lay out. */
export const LabelVisibilityContext = createContext(true);

export function Labels({
  labels,
  fontSize,
  fill = MATERIALS.white,
  textAnchor = 'middle',
  isVertical = false,
}: LabelsProps): ReactElement | null {
  if (!useContext(LabelVisibilityContext)) return null;
  return (
    <G fill={fill} transform={isVertical ? 'rotate(-90)' : undefined} {...{ fontSize, textAnchor }}>
      {labels.map(([text, x, y], index) => (
        <Text key={index} x={isVertical ? -y : x} y={isVertical ? x + fontSize * CAP_CENTER_RATIO : y}>
          {text}
        </Text>
      ))}
    </G>
  );
}
