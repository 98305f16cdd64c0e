import type { PartType } from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TileGestures } from './tile-gestures';

const ICON_WIDTH = 66;
const ICON_PADDING = 4;
const MAX_LABEL_FONT_SCALE = 1.25;

interface PaletteTileProps {
  type: PartType;
  height: number;
  className: string;
  gestures: TileGestures;
}

export function PaletteTile({ type, height, className, gestures }: PaletteTileProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const reportTouch = (): void => gestures.handleTouch(type);
  return (
    // Phones send no pointer events, and a mouse sends no touch events.
    <View className={className} onPointerDown={reportTouch} onTouchStart={reportTouch}>
      <SpringPressable
        aria-label={t(`circuit:parts.${type}.name`)}
        className="gap-0.5 rounded-panel"
        onPress={() => gestures.handlePress(type)}
      >
        <View className="mx-1 items-center justify-center rounded-panel bg-inset" style={{ height }}>
          <PartIcon type={type} width={ICON_WIDTH} height={height - 2 * ICON_PADDING} />
        </View>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="-mx-2 text-center font-semibold text-xs tracking-[-0.2px] web:max-w-none"
        >
          {t([`parts:types.${type}.shortName`, `circuit:parts.${type}.name`])}
        </Text>
      </SpringPressable>
    </View>
  );
}
