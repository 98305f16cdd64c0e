import type { Size } from '@blinkbench/engine/circuit';
import type { Viewport } from '@blinkbench/engine/layout';
import Svg, { G } from 'react-native-svg';
import { FONT_FAMILIES } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';

import { LabelVisibilityContext } from '../drawings/primitives';
import { DotGrid } from './DotGrid';

/** Below this scale, a pin's label is under 2 px high. */
const MIN_LABEL_SCALE = 0.26;

/** Without it, a browser loads each font at every new scale, and shapes every label again. */
const SCALABLE_TEXT_PROPS = Platform.select<object>({ web: { textRendering: 'geometricPrecision' } });

interface SvgLayerProps extends PropsWithChildren {
  size: Size;
  viewport: Viewport;
  hasGrid?: boolean;
}

/** Draws its children, which are in canvas units. Android allocates a bitmap of `size`, so the content is transformed. */
export function SvgLayer({ size, viewport, hasGrid = false, children }: SvgLayerProps): ReactElement {
  return (
    <Svg width={size.width} height={size.height} {...SCALABLE_TEXT_PROPS}>
      {hasGrid && <DotGrid viewport={viewport} size={size} />}
      <G
        fontFamily={FONT_FAMILIES.monoBold}
        transform={`translate(${viewport.x} ${viewport.y}) scale(${viewport.scale})`}
      >
        <LabelVisibilityContext value={viewport.scale >= MIN_LABEL_SCALE}>{children}</LabelVisibilityContext>
      </G>
    </Svg>
  );
}
