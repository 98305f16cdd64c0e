import { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, GradientFill, IconButton, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { RADII } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EntryHandlers } from './CircuitCard';
import type { StoredEntry } from './list-entries';

/** A card that opens the latest draft. */
export function DraftHero({ entry, onOpen, onOpenMenu }: EntryHandlers & { entry: StoredEntry }): ReactElement {
  const { t } = useTranslation('build');
  const { formatTimeAgo } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { title, components } = entry.content;
  return (
    <View className={`min-h-[186px] rounded-hero bg-primary p-2 ${isNarrow ? 'flex-col' : 'flex-row'}`}>
      <GradientFill radius={RADII.hero} />
      <View className={`justify-center gap-0.5 py-3 pl-3.5 pr-2 ${isNarrow ? '' : 'flex-1'}`}>
        <Text variant="overline" className="text-white/90">
          {t('yourDraft')}
        </Text>
        <Text variant="title" numberOfLines={3} className="text-white">
          {title}
        </Text>
        <Text
          variant="caption"
          className="text-white/90"
        >{`${t('partCount', { count: components.length })} · ${formatTimeAgo(entry.changedAt)}`}</Text>
        <Button
          variant="inverse"
          size="sm"
          trailingIcon="arrow-right"
          className="mt-3 self-start"
          label={t('common:actions.continue')}
          onPress={() => onOpen(entry)}
        />
        <IconButton
          variant="overlay"
          icon="more-vertical"
          label={t('menu.open', { title })}
          className="absolute right-0 top-0 border-0 bg-transparent"
          onPress={() => onOpenMenu(entry)}
        />
      </View>
      <SpringPressable
        aria-label={t('open.draft', { title })}
        className={`overflow-hidden rounded-sheet bg-accent-wash ${isNarrow ? 'h-36' : 'w-[45%] max-w-72'}`}
        onPress={() => onOpen(entry)}
      >
        <CircuitThumbnail schematic={entry.content} />
      </SpringPressable>
    </View>
  );
}
