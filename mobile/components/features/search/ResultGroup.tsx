import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SearchEntry, SearchGroup } from './search-index';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;
const KIND_ICONS = { lesson: 'book-open', project: 'tool', function: 'code', part: 'cpu' } as const;

function ResultRow({ entry, onOpen }: { entry: SearchEntry; onOpen: (entry: SearchEntry) => void }): ReactElement {
  return (
    <ListRow
      title={entry.title}
      subtitle={entry.subtitle}
      icon={KIND_ICONS[entry.kind]}
      leading={entry.kind === 'part' ? <PartIcon type={entry.id} width={44} height={44} /> : undefined}
      trailing={null}
      onPress={() => onOpen(entry)}
    />
  );
}

export function ResultGroup({
  kind,
  entries,
  onOpen,
}: SearchGroup & { onOpen: (entry: SearchEntry) => void }): ReactElement {
  const { t } = useTranslation('search');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const title = t(`kinds.${kind}`);
  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionLabel hasMarker title={title} />
      <ListGroup>
        {entries.slice(0, rowCount).map((entry) => (
          <ResultRow key={entry.id} entry={entry} onOpen={onOpen} />
        ))}
        {entries.length > rowCount && (
          <Button
            variant="link"
            size="sm"
            label={t('showMore', { rowCount: Math.min(PAGE_ROW_COUNT, entries.length - rowCount) })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
    </View>
  );
}
