import type { BlockCategory } from '@blinkbench/engine/blocks';
import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale, useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BLOCK_TONES, CATEGORY_ICONS } from '../blocks/block-appearance';

/** Larger text needs the icon's width. */
const MAX_FONT_SCALE_WITH_ICON = 1.1;
/** In a shorter window, a second row of tabs would leave space for only one block. */
const MIN_HEIGHT_FOR_TWO_ROWS = 480;

interface CategoryTabProps {
  category: BlockCategory;
  /** Omits the icon, so that more tabs fit a row. */
  isCompact: boolean;
  isSelected: boolean;
  onSelect: (category: BlockCategory) => void;
}

export function CategoryTab({ category, isCompact, isSelected, onSelect }: CategoryTabProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { colors } = useTheme();
  const { fill, ink } = BLOCK_TONES[category];
  const isNarrow = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_ROWS || isCompact;
  const hasIcon = useFontScale() <= MAX_FONT_SCALE_WITH_ICON && !isNarrow;
  const label = t(`categories.${category}`);
  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      className={`min-h-11 grow flex-row items-center gap-1 rounded-full pl-1.5 pr-1 ${isNarrow ? 'basis-auto' : 'basis-[30%]'}`}
      style={{ backgroundColor: colors[isSelected ? fill : 'inset'] }}
      onPress={() => onSelect(category)}
    >
      {hasIcon && (
        <View
          className="h-7 w-7 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[isSelected ? ink : fill] }}
        >
          <Icon name={CATEGORY_ICONS[category]} size={15} color={isSelected ? fill : ink} />
        </View>
      )}
      <Text
        variant="label"
        numberOfLines={1}
        className={hasIcon ? 'shrink text-caption' : 'shrink grow text-center text-caption'}
        style={{ color: colors[isSelected ? ink : 'ink'] }}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
