import { LED_COLORS, type LedColor } from '@blinkbench/engine/circuit';
import { FocusGroup, LED_MATERIALS } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { ColorSwatch } from '../ColorSwatch';

export function LedColorField({
  value,
  onChange,
}: {
  value: LedColor;
  onChange: (color: LedColor) => void;
}): ReactElement {
  const { t } = useTranslation('circuitEditor');
  return (
    <>
      <Text variant="overline">{t('inspector.color', { color: t(`circuit:colors.${value}`) })}</Text>
      <FocusGroup className="flex-row gap-1.5">
        {LED_COLORS.map((color) => (
          <ColorSwatch
            key={color}
            colorName={color}
            fill={LED_MATERIALS[color].lens[0]}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
      </FocusGroup>
    </>
  );
}
