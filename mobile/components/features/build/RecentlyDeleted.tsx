import { BottomSheet, Button, ConfirmDialog, IconButton, ListGroup, ListRow } from '@blinkbench/mobile/components/ui';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useDocuments } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import {
  countRemainingDays,
  DELETED_CIRCUITS,
  eraseDeletions,
  restoreDeletion,
  RETENTION_DAYS,
  type Deletion,
} from '@blinkbench/mobile/src/services/deleted-circuits.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

function DeletionRow({ deletion }: { deletion: Deletion }): ReactElement {
  const { t } = useTranslation('build', 'deleted');
  const count = useClockValue((nowMs) => countRemainingDays(deletion, nowMs));
  const { saved, draft } = deletion.value;
  const title = (draft?.content ?? saved)?.title ?? '';

  async function restoreCircuit(): Promise<void> {
    await restoreDeletion(deletion);
    showToast({ tone: 'accent', message: t('restored', { title }) });
  }

  return (
    <ListRow
      icon={saved ? 'cpu' : 'edit-2'}
      title={title}
      subtitle={`${t(saved ? 'circuit' : 'draft')} · ${t('remainingDays', { count })}`}
      trailing={
        <IconButton
          variant="outline"
          icon="rotate-ccw"
          label={t('restore', { title })}
          onPress={() => void restoreCircuit().catch(showSaveError)}
        />
      }
    />
  );
}

function DeletionList({ deletions }: { deletions: Deletion[] }): ReactElement {
  const { t } = useTranslation('build', 'deleted');
  const [page, setPage] = useState<'list' | 'erase' | null>(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-2"
          tone="neutral"
          title={t('title')}
          value={String(deletions.length)}
          onPress={() => setPage('list')}
        />
      </ListGroup>
      {page === 'list' && (
        <BottomSheet
          isOpen
          title={t('title')}
          subtitle={t('retention', { days: RETENTION_DAYS })}
          onClose={() => setPage(null)}
        >
          <ListGroup>
            {deletions.map((deletion) => (
              <DeletionRow key={deletion.id} deletion={deletion} />
            ))}
          </ListGroup>
          <Button variant="dangerTint" label={t('erase')} onPress={() => setPage('erase')} />
        </BottomSheet>
      )}
      <ConfirmDialog
        isOpen={page === 'erase'}
        icon="trash-2"
        tone="danger"
        title={t('eraseTitle')}
        message={t('eraseMessage', { count: deletions.length })}
        confirmLabel={t('erase')}
        onConfirm={() => void eraseDeletions(deletions).catch(showSaveError)}
        onClose={() => setPage('list')}
      />
    </>
  );
}

/** The row that opens the deleted circuits and drafts. Renders nothing if there are none. */
export function RecentlyDeleted(): ReactElement | null {
  const deletions = [...useDocuments(DELETED_CIRCUITS)].sort(
    (first, second) => Date.parse(second.value.deletedAt) - Date.parse(first.value.deletedAt),
  );
  return deletions.length > 0 ? <DeletionList deletions={deletions} /> : null;
}
