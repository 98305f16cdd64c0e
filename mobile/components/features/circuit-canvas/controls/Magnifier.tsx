import type { SchematicLayout } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import { Text } from '@blinkbench/mobile/components/ui';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DraggedWire } from '../scene/DraggedWire';
import { StaticLayer } from '../scene/SceneLayers';
import { SvgLayer } from '../scene/SvgLayer';
import type { CanvasPreviewStore } from '../types';
import type { ViewportController } from '../viewport/viewport-controller';

const RADIUS_PX = 56;
const SIZE = { width: 2 * RADIUS_PX, height: 2 * RADIUS_PX };
/** From the pointer to the lens's centre, which clears a fingertip. */
const OFFSET_PX = 92;
const LABEL_SIZE = { width: 220, height: 36 };
const MIN_SCALE = 2.4;
const MIN_MAGNIFICATION = 1.3;

interface MagnifierProps {
  layout: SchematicLayout;
  previewStore: CanvasPreviewStore;
  controller: ViewportController;
  viewWidth: number;
}

/** Shows and names what is under the end of a dragged wire: above the finger, or beside it at the top of the view. */
export function Magnifier({ layout, previewStore, controller, viewWidth }: MagnifierProps): ReactElement | null {
  const drag = useStore(previewStore, ({ wireDrag }) => wireDrag);
  const viewport = useStore(controller.store, (state) => drag && state);
  if (!drag || !viewport) return null;

  const pointer = { x: drag.end.x * viewport.scale + viewport.x, y: drag.end.y * viewport.scale + viewport.y };
  const centerY = Math.max(pointer.y - OFFSET_PX, RADIUS_PX + LABEL_SIZE.height);
  const sideOffset = Math.sqrt(Math.max(OFFSET_PX ** 2 - Math.max(pointer.y - centerY, 0) ** 2, 0));
  const sideSign = pointer.x > viewWidth / 2 ? -1 : 1;
  const centerX = clampNumber(pointer.x + sideSign * sideOffset, RADIUS_PX, viewWidth - RADIUS_PX);
  const labelLeft = clampNumber(centerX - LABEL_SIZE.width / 2, 0, viewWidth - LABEL_SIZE.width);
  const scale = Math.max(MIN_SCALE, viewport.scale * MIN_MAGNIFICATION);
  const lensViewport = { x: RADIUS_PX - drag.end.x * scale, y: RADIUS_PX - drag.end.y * scale, scale };
  return (
    <View className="pointer-events-none absolute inset-0">
      <View
        aria-hidden
        className="absolute rounded-full bg-canvas"
        style={[SHADOWS.soft, SIZE, { left: centerX - RADIUS_PX, top: centerY - RADIUS_PX }]}
      >
        <View className="overflow-hidden rounded-full" style={SIZE}>
          <SvgLayer size={SIZE} viewport={lensViewport}>
            <StaticLayer layout={layout} previewStore={previewStore} />
            <DraggedWire layout={layout} drag={drag} />
          </SvgLayer>
        </View>
        <View className="absolute -inset-1 rounded-full border-4 border-card" />
        <View className="absolute inset-0 rounded-full border-2 border-accent-deep" />
      </View>
      {drag.label !== undefined && (
        <View
          className="absolute items-center"
          style={[LABEL_SIZE, { left: labelLeft, top: centerY - RADIUS_PX - LABEL_SIZE.height }]}
        >
          <View className="max-w-full rounded-full bg-primary px-3 py-1">
            <Text variant="label" numberOfLines={1} className="text-white">
              {drag.label}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
