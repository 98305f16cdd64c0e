import { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Card, IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ListEntry, StoredEntry } from './list-entries';

const TILE_CLASSES = ['bg-tile-amber', 'bg-tile-violet', 'bg-tile-sky', 'bg-tile-rose', 'bg-accent-wash'];

export interface EntryHandlers {
  onOpen: (entry: ListEntry) => void;
  onOpenMenu: (entry: StoredEntry) => void;
}

interface CircuitCardProps extends EntryHandlers {
  entry: ListEntry;
  /** The position in its section, which picks the tile's colour. */
  index: number;
}

export function CircuitCard({ entry, index, onOpen, onOpenMenu }: CircuitCardProps): ReactElement {
  const { t } = useTranslation('build');
  const { formatTimeAgo } = useFormatters();
  const { title } = entry.content;
  const isExample = entry.kind === 'example';
  return (
    <View className="grow">
      <Card aria-label={t(`open.${entry.kind}`, { title })} className="grow p-1.5" onPress={() => onOpen(entry)}>
        <View
          className={mergeClasses(
            'aspect-[4/3] w-full overflow-hidden rounded-tile',
            TILE_CLASSES[index % TILE_CLASSES.length],
          )}
        >
          <CircuitThumbnail schematic={entry.content} />
        </View>
        <View className={mergeClasses('px-2.5 py-2', !isExample && 'pr-7')}>
          <Text variant="subheading" className="leading-5">
            {title}
          </Text>
          <Text variant="caption">
            {isExample ? t(`examples.${entry.id}.description`) : formatTimeAgo(entry.changedAt)}
          </Text>
          {!isExample && (entry.hasDraft || entry.isConflictCopy) && (
            <Text variant="caption" className="text-warning-ink">
              {t(entry.hasDraft ? 'status.changed' : 'status.conflictCopy')}
            </Text>
          )}
        </View>
      </Card>
      {!isExample && (
        <IconButton
          variant="ghost"
          icon="more-vertical"
          label={t('menu.open', { title })}
          className="absolute bottom-3 right-0"
          onPress={() => onOpenMenu(entry)}
        />
      )}
    </View>
  );
}
