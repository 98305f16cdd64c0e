import { getRecordId, type RecordKind } from '@blinkbench/contracts/records';
import { Button, ListGroup, ListRow, type IconName } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { KindedEntry } from '@blinkbench/mobile/src/services/records/record-reads';
import { retryFailedRecords } from '@blinkbench/mobile/src/services/sync.service';
import type { ReactElement } from 'react';

const ICONS_BY_KIND: Record<RecordKind, IconName> = {
  progress: 'book-open',
  circuits: 'cpu',
  submissions: 'flag',
  layouts: 'bluetooth',
  work: 'edit-2',
};

/** The records that the server refused, each with its reason. */
export function FailedRecordList({ entries }: { entries: KindedEntry[] }): ReactElement {
  const { t } = useTranslation('profile', 'sync');
  const lessons = useCourses().items.flatMap((course) => course.lessons);
  const challenges = useChallenges().items;

  function getRecordTitle(record: KindedEntry['record']): string | undefined {
    if ('lessonId' in record) return lessons.find(({ id }) => id === record.lessonId)?.title;
    if ('challengeId' in record) return challenges.find(({ id }) => id === record.challengeId)?.title;
    if ('value' in record) return [...lessons, ...challenges].find(({ id }) => record.id.includes(id))?.title;
    if (record.deleted) return t('deletedItem');
    return 'title' in record ? record.title : record.name;
  }

  return (
    <>
      <ListGroup>
        {entries.map(
          ({ kind, record, sync }) =>
            sync.status === 'failed' && (
              <ListRow
                key={getRecordId(record)}
                icon={ICONS_BY_KIND[kind]}
                tone="warning"
                title={getRecordTitle(record) ?? t('unknownItem')}
                subtitle={t([`reasons.${sync.errorCode}`, 'reasons.other'], { detail: sync.field ?? sync.errorCode })}
              />
            ),
        )}
      </ListGroup>
      <Button variant="outline" label={t('retryFailed')} onPress={() => void retryFailedRecords()} />
    </>
  );
}
