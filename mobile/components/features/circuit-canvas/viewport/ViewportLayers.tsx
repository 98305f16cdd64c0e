import type { Size } from '@blinkbench/engine/circuit';
import { containsRect, convertToCanvasRect, expandRect, type Viewport } from '@blinkbench/engine/layout';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SvgLayer } from '../scene/SvgLayer';
import type { ViewportController } from './viewport-controller';

/** How far the drawn region extends past each edge of the view. */
const OVERSCAN_PX = 96;
const MIN_OVERSCAN_PX = 16;
const MAX_MAGNIFICATION = 2;
const SETTLE_DELAY_MS = 150;

/**
 * A browser then lays out and composites each layer on its own, so a change in one does not invalidate the rest of the
 * page.
 */
const LAYER_CLASSES = 'absolute web:will-change-transform web:contain-strict';

/** A browser then passes a new transform to its compositor, without painting. NativeWind skips animated views. */
const COMPOSITED_STYLE = Platform.select<object>({ web: { willChange: 'transform' } });

const styles = StyleSheet.create({
  transformed: { position: 'absolute', inset: 0, transformOrigin: 'top left', pointerEvents: 'box-none' },
});

/** Returns whether layers that are drawn at `drawn` fill a view of `size` at `shown`, without blurring. */
function canShowViewport(drawn: Viewport, shown: Viewport, size: Size): boolean {
  const view = { x: 0, y: 0, ...size };
  const drawnRect = convertToCanvasRect(drawn, expandRect(view, OVERSCAN_PX - MIN_OVERSCAN_PX));
  return shown.scale < drawn.scale * MAX_MAGNIFICATION && containsRect(drawnRect, convertToCanvasRect(shown, view));
}

/**
 * Returns the viewport at which the layers are drawn. It lags behind the live one, and is updated when the view stops,
 * nears the edge of the drawn region, or is magnified enough to blur. A transition is drawn at its target if possible,
 * so that it needs no further redraw.
 */
function useDrawnViewport(controller: ViewportController, size: Size): Viewport {
  const { store } = controller;
  const [drawnViewport, setDrawnViewport] = useState(store.getState);
  useEffect(() => {
    const redraw = (): void => setDrawnViewport(store.getState());
    let settleTimer = setTimeout(redraw, SETTLE_DELAY_MS);
    const unsubscribe = store.subscribe((viewport) => {
      clearTimeout(settleTimer);
      if (canShowViewport(drawnViewport, viewport, size)) settleTimer = setTimeout(redraw, SETTLE_DELAY_MS);
      else setDrawnViewport(canShowViewport(controller.target, viewport, size) ? controller.target : viewport);
    });
    return () => {
      clearTimeout(settleTimer);
      unsubscribe();
    };
  }, [controller, store, size, drawnViewport]);
  return drawnViewport;
}

interface ViewportLayersProps extends PropsWithChildren {
  controller: ViewportController;
  animatedViewport: SharedValue<Viewport>;
  size: Size;
  staticLayer: ReactElement;
  dynamicLayer: ReactElement;
}

/**
 * Shows the layers, and children that are positioned in canvas units, through the viewport. A gesture transforms the
 * drawn layers as a whole. The inner view undoes the drawn viewport in the commit that draws it, so nothing flickers.
 */
export function ViewportLayers({
  controller,
  animatedViewport,
  size,
  staticLayer,
  dynamicLayer,
  children,
}: ViewportLayersProps): ReactElement {
  const { x, y, scale } = useDrawnViewport(controller, size);
  const layerProps = {
    viewport: { x: x + OVERSCAN_PX, y: y + OVERSCAN_PX, scale },
    size: { width: size.width + 2 * OVERSCAN_PX, height: size.height + 2 * OVERSCAN_PX },
  };
  const inverseTransform = [{ scale: 1 / scale }, { translateX: -x - OVERSCAN_PX }, { translateY: -y - OVERSCAN_PX }];
  const viewportStyle = useAnimatedStyle(() => {
    const viewport = animatedViewport.get();
    return { transform: [{ translateX: viewport.x }, { translateY: viewport.y }, { scale: viewport.scale }] };
  });

  return (
    <Animated.View style={[styles.transformed, COMPOSITED_STYLE, viewportStyle]}>
      <View aria-hidden style={[styles.transformed, { transform: inverseTransform, pointerEvents: 'none' }]}>
        <View className={LAYER_CLASSES} style={layerProps.size}>
          <SvgLayer {...layerProps} hasGrid>
            {staticLayer}
          </SvgLayer>
        </View>
        <View className={LAYER_CLASSES} style={layerProps.size}>
          <SvgLayer {...layerProps}>{dynamicLayer}</SvgLayer>
        </View>
      </View>
      {children}
    </Animated.View>
  );
}
