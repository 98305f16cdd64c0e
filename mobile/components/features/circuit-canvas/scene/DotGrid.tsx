import { GRID_SIZE, type Size } from '@blinkbench/engine/circuit';
import type { Viewport } from '@blinkbench/engine/layout';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';

import { Stroke } from '../drawings/primitives';

const MIN_SPACING_PX = 14;
const DOT_LENGTH_PX = 0.01;

/** Draws dots on grid points, in pixels. Each row is one dashed line. */
export function DotGrid({ viewport, size }: { viewport: Viewport; size: Size }): ReactElement {
  const { colors } = useTheme();
  const pitch = GRID_SIZE * viewport.scale;
  const spacing = pitch * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_SPACING_PX / pitch)));
  const left = (viewport.x % spacing) - spacing;
  const rows = Array.from(
    { length: Math.ceil(size.height / spacing) + 1 },
    (_, index) => `M${left} ${(viewport.y % spacing) + index * spacing}H${size.width}`,
  );
  return (
    <Stroke
      d={rows.join('')}
      stroke={colors.faint}
      strokeOpacity={0.5}
      strokeWidth={1.8}
      strokeDasharray={[DOT_LENGTH_PX, spacing - DOT_LENGTH_PX]}
    />
  );
}
