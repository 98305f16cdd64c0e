import type { Rect } from '@blinkbench/engine/circuit';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { SvgLayer } from '../scene/SvgLayer';

/** Bounds the bitmap that Android allocates for a region, in density-independent pixels. */
const MAX_AREA_PX = 150_000;

/** Pixels per canvas unit at which regions are rasterized. */
export const ResolutionContext = createContext(1);

/** Draws the part of its children that is inside `rect`, in an `Svg` of that size. Its parent is laid out in canvas units. */
export function SvgRegion({ rect, children }: PropsWithChildren<{ rect: Rect }>): ReactElement {
  const scale = Math.min(use(ResolutionContext), Math.sqrt(MAX_AREA_PX / (rect.width * rect.height)));
  const size = { width: Math.ceil(rect.width * scale), height: Math.ceil(rect.height * scale) };
  const transform = [{ translateX: rect.x }, { translateY: rect.y }, { scale: 1 / scale }];
  return (
    <View
      className="absolute left-0 top-0 web:will-change-transform"
      style={{ ...size, transformOrigin: 'top left', transform }}
    >
      <SvgLayer size={size} viewport={{ x: -rect.x * scale, y: -rect.y * scale, scale }}>
        {children}
      </SvgLayer>
    </View>
  );
}
