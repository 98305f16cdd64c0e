import type { Size } from '@blinkbench/engine/circuit';
import type { Viewport } from '@blinkbench/engine/layout';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { DotGrid } from './DotGrid';

interface SvgLayerProps extends PropsWithChildren {
  size: Size;
  viewport: Viewport;
  hasGrid?: boolean;
}

/** Draws its children, which are in canvas units. Android allocates a bitmap of `size`, so the content is transformed. */
export const SvgLayer = memo(function SvgLayer({
  size,
  viewport,
  hasGrid = false,
  children,
}: SvgLayerProps): ReactElement {
  return (
    <Svg width={size.width} height={size.height}>
      {hasGrid && <DotGrid viewport={viewport} size={size} />}
      <G transform={[viewport.scale, 0, 0, viewport.scale, viewport.x, viewport.y]}>{children}</G>
    </Svg>
  );
});
