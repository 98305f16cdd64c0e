import { useBottomClearance } from '@blinkbench/mobile/components/layout';
import { SectionLabel } from '@blinkbench/mobile/components/ui';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { CircuitCard, type EntryHandlers } from './CircuitCard';
import { createExamplePreview, EXAMPLE_IDS } from './examples';
import {
  createSectionRows,
  sortEntries,
  type ListEntry,
  type ListRow,
  type SortOrder,
  type StoredEntry,
} from './list-entries';
import { SortButton } from './SortButton';

const MAX_CONTENT_WIDTH = 1040;
const PREFERRED_CARD_WIDTH = 240;
const MIN_COLUMN_COUNT = 2;

interface CircuitListProps extends EntryHandlers {
  header: ReactElement;
  drafts: StoredEntry[];
  savedCircuits: StoredEntry[];
}

/** Drafts, saved circuits and examples in one virtualised grid. */
export function CircuitList({ header, drafts, savedCircuits, ...handlers }: CircuitListProps): ReactElement {
  const { t, language } = useTranslation('build');
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useBottomClearance();
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const unscaledColumnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / PREFERRED_CARD_WIDTH));
  const columnCount = Math.round(unscaledColumnCount / Math.max(1, useFontScale()));
  const [order, setOrder] = useState<SortOrder>('newest');

  const examples = EXAMPLE_IDS.map((id): ListEntry => ({ kind: 'example', id, content: createExamplePreview(id, t) }));
  const sortedCircuits = sortEntries(savedCircuits, order, language);
  const rows = [drafts, sortedCircuits, examples].flatMap((entries) => createSectionRows(entries, columnCount));

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'heading') {
      const isSortable = row.key === 'saved' && row.entryCount > 1;
      return (
        <SectionLabel
          className="min-h-11 px-2.5"
          title={t(`sections.${row.key}`, { total: row.entryCount })}
          trailing={isSortable && <SortButton order={order} onChange={setOrder} />}
        />
      );
    }
    return (
      <View className="flex-row pb-2.5">
        {row.entries.map((entry, columnIndex) => (
          <View key={entry.id} className="px-[5px]" style={{ width: `${100 / columnCount}%` }}>
            <CircuitCard entry={entry} index={row.firstIndex + columnIndex} {...handlers} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      initialNumToRender={5}
      maxToRenderPerBatch={1}
      windowSize={3}
      contentContainerStyle={{
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: 11,
        paddingBottom,
      }}
    />
  );
}
