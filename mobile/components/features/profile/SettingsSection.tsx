import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { StorageSheet } from '@blinkbench/mobile/components/features/stored-accounts';
import { LanguageSheet, ThemeSheet } from '@blinkbench/mobile/components/features/settings';
import { Banner, ConfirmDialog, ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import { LANGUAGE_NAMES, useTranslation } from '@blinkbench/mobile/src/i18n';
import { clearGuestData } from '@blinkbench/mobile/src/services/account.service';
import type { PartitionState } from '@blinkbench/mobile/src/services/records/partition-state';
import { guestPartition, useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

function hasStoredData({ entries, documents, unreadablePaths }: PartitionState): boolean {
  return documents.size > 0 || unreadablePaths.size > 0 || RECORD_KINDS.some((kind) => entries[kind].size > 0);
}

export function SettingsSection(): ReactElement {
  const { t } = useTranslation('profile');
  const { language, theme } = useSettingsStore();
  const isSignedIn = useSessionStore((session) => session.user !== null);
  const hasGuestData = useStore(guestPartition.store, hasStoredData);
  const [openModal, setOpenModal] = useState<'language' | 'theme' | 'storage' | 'clearGuest' | null>(null);
  const closeModal = (): void => setOpenModal(null);

  async function confirmClearGuest(): Promise<void> {
    await clearGuestData();
    closeModal();
    showToast({ message: t('clearGuest.done') });
  }

  return (
    <View>
      <SectionLabel hasMarker title={t('settings')} className="mb-2.5" />
      <ListGroup>
        <ListRow
          icon="globe"
          title={t('common:settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenModal('language')}
        />
        <ListRow
          icon="moon"
          title={t('common:settings.theme')}
          value={t(`common:settings.themes.${theme}`)}
          onPress={() => setOpenModal('theme')}
        />
        <ListRow icon="hard-drive" title={t('auth:storage.title')} onPress={() => setOpenModal('storage')} />
        {hasGuestData && (
          <ListRow
            icon="x-circle"
            tone="danger"
            title={t('clearGuest.action')}
            onPress={() => setOpenModal('clearGuest')}
          />
        )}
      </ListGroup>
      <LanguageSheet isOpen={openModal === 'language'} onClose={closeModal} />
      <ThemeSheet isOpen={openModal === 'theme'} onClose={closeModal} />
      {openModal === 'storage' && (
        <StorageSheet onClose={closeModal}>
          <Banner tone="neutral" message={t(isSignedIn ? 'storageTips.account' : 'storageTips.guest')} />
        </StorageSheet>
      )}
      <ConfirmDialog
        isOpen={openModal === 'clearGuest'}
        icon="x-circle"
        tone="danger"
        title={t('clearGuest.title')}
        message={t('clearGuest.message')}
        confirmLabel={t('common:actions.clear')}
        onConfirm={() => void confirmClearGuest()}
        onClose={closeModal}
      />
    </View>
  );
}
