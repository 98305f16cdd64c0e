import { appendToTitle, getCircuitContent } from '@blinkbench/contracts/records';
import { TransferSheet } from '@blinkbench/mobile/components/features/file-transfer';
import { BottomSheet, ListGroup, ListRow } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { deleteToRecent, restoreDeletion } from '@blinkbench/mobile/src/services/deleted-circuits.service';
import { updateCircuitDetails, type CircuitDetails } from '@blinkbench/mobile/src/services/drafts.service';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

import type { StoredEntry } from './list-entries';
import { RenameDialog } from './RenameDialog';

/** The actions on one saved circuit or draft, with the dialog and the sheet that they open. */
export function CircuitMenu({ entry, onClose }: { entry: StoredEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation('build');
  const [page, setPage] = useState<'actions' | 'rename' | 'transfer'>('actions');
  const { title } = entry.content;
  const isDraft = entry.kind === 'draft';

  function closeAndRun(action: () => Promise<void>): void {
    onClose();
    action().catch(showSaveError);
  }

  async function duplicateEntry(): Promise<void> {
    const copy = await saveCircuit({
      ...getCircuitContent(entry.content),
      title: appendToTitle(title, t('copySuffix')),
    });
    showToast({ tone: 'accent', message: t('toasts.duplicated', { title: copy.title }) });
  }

  async function deleteEntry(): Promise<void> {
    const deletion = await deleteToRecent(entry.id, entry.kind);
    const message = t(isDraft ? 'toasts.discarded' : 'toasts.deleted', { title });
    showToast({
      message: deletion.isKept ? message : t('toasts.notKept', { message }),
      action: { label: t('common:actions.undo'), onPress: () => void restoreDeletion(deletion).catch(showSaveError) },
    });
  }

  function changeDetails(details: CircuitDetails): void {
    updateCircuitDetails(entry.id, details).catch(showSaveError);
  }

  if (page === 'transfer') {
    return <TransferSheet circuit={entry.content} onNoteChange={(note) => changeDetails({ note })} onClose={onClose} />;
  }
  if (page === 'rename') {
    return <RenameDialog title={title} onRename={(newTitle) => changeDetails({ title: newTitle })} onClose={onClose} />;
  }
  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <ListGroup>
        <ListRow icon="edit-2" title={t('common:actions.rename')} trailing={null} onPress={() => setPage('rename')} />
        <ListRow
          icon="copy"
          title={t('common:actions.duplicate')}
          trailing={null}
          onPress={() => closeAndRun(duplicateEntry)}
        />
        <ListRow icon="share" title={t('fileTransfer:title')} onPress={() => setPage('transfer')} />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t(isDraft ? 'menu.discardDraft' : 'common:actions.delete')}
          subtitle={entry.hasDraft ? t('menu.deletesDraft') : undefined}
          trailing={null}
          onPress={() => closeAndRun(deleteEntry)}
        />
      </ListGroup>
    </BottomSheet>
  );
}
