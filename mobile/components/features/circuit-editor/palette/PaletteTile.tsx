import type { PartType } from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PartPlacer } from './usePartPlacer';

const DRAG_THRESHOLD_PX = 10;
const ICON_WIDTH = 62;
const ICON_PADDING = 6;

interface PaletteTileProps {
  type: PartType;
  height: number;
  placer: PartPlacer;
}

export function PaletteTile({ type, height, placer }: PaletteTileProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  // A browser sends a click to the tile at the end of a mouse drag.
  const [hasDragged, setHasDragged] = useState(false);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .onBegin(placer.prepareDrag)
    .onStart(() => setHasDragged(true))
    .onUpdate(({ absoluteX, absoluteY }) => placer.updateDrag(type, { x: absoluteX, y: absoluteY }))
    .onEnd(({ absoluteX, absoluteY }, isSuccess) => {
      if (isSuccess) placer.finishDrag(type, { x: absoluteX, y: absoluteY });
    })
    .onFinalize(() => {
      placer.cancelDrag();
      setTimeout(() => setHasDragged(false));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <SpringPressable
          aria-label={t(`circuit:parts.${type}.name`)}
          className="gap-0.5"
          onPress={() => {
            if (!hasDragged) placer.placeInFreeSpot(type);
          }}
        >
          <View className="mx-1 items-center justify-center rounded-panel bg-inset" style={{ height }}>
            <PartIcon type={type} width={ICON_WIDTH} height={height - 2 * ICON_PADDING} />
          </View>
          <Text
            variant="label"
            numberOfLines={1}
            className="-mx-2 text-center font-semibold text-xs tracking-[-0.2px] web:max-w-none"
          >
            {t([`palette.shortNames.${type}`, `circuit:parts.${type}.name`])}
          </Text>
        </SpringPressable>
      </View>
    </GestureDetector>
  );
}
