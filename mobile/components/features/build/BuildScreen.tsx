import { ImportButton, OpenLinkButton } from '@blinkbench/mobile/components/features/file-transfer';
import { PageHeader, Screen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState, FadeIn, IconButton } from '@blinkbench/mobile/components/ui';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CircuitList } from './CircuitList';
import { CircuitMenu } from './CircuitMenu';
import { DraftHero } from './DraftHero';
import { findUnusedTitleNumber, type ListEntry, type StoredEntry } from './list-entries';
import { RecentlyDeleted } from './RecentlyDeleted';
import { useStoredEntries } from './useStoredEntries';

const MIN_HEIGHT_FOR_ILLUSTRATION_AND_EXAMPLES = 740;
const MIN_WIDTH_FOR_BUTTON_LABEL = 390;

export function BuildScreen(): ReactElement {
  const { t } = useTranslation('build');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_BUTTON_LABEL);
  const { drafts, savedCircuits } = useStoredEntries();
  const [menuEntry, setMenuEntry] = useState<StoredEntry | null>(null);
  const [latestDraft, ...olderDrafts] = drafts;
  const isEmpty = drafts.length + savedCircuits.length === 0;

  const openEntry = ({ kind, id }: ListEntry): void =>
    navigation.navigate('Circuit', {
      screen: 'circuit',
      ...(kind === 'example' ? { circuitId: randomUUID(), example: id } : { circuitId: id }),
    });

  function createCircuit(): void {
    const number = findUnusedTitleNumber(
      [...drafts, ...savedCircuits].map(({ content }) => content.title),
      (candidate) => t('defaultTitle', { number: candidate }),
    );
    navigation.navigate('Circuit', { screen: 'circuit', circuitId: randomUUID(), number });
  }

  const newCircuitButton =
    isNarrow && !isEmpty ? (
      <IconButton icon="plus" variant="primary" label={t('newCircuit')} onPress={createCircuit} />
    ) : (
      <Button icon="plus" size={isEmpty ? 'md' : 'sm'} label={t('newCircuit')} onPress={createCircuit} />
    );
  const header = (
    <View className="gap-3 px-[5px] pb-1 pt-3">
      <View className="pl-1">
        <PageHeader
          title={t('common:tabs.build')}
          trailing={
            <>
              <OpenLinkButton />
              <ImportButton />
              {!isEmpty && newCircuitButton}
            </>
          }
        />
      </View>
      {isEmpty && (
        <EmptyState
          icon="cpu"
          minHeightForIllustration={MIN_HEIGHT_FOR_ILLUSTRATION_AND_EXAMPLES}
          className="pb-2"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          {newCircuitButton}
        </EmptyState>
      )}
      {latestDraft && <DraftHero entry={latestDraft} onOpen={openEntry} onOpenMenu={setMenuEntry} />}
      <RecentlyDeleted />
    </View>
  );

  return (
    <Screen>
      <FadeIn style={{ flex: 1 }}>
        <CircuitList
          header={header}
          drafts={olderDrafts}
          savedCircuits={savedCircuits}
          onOpen={openEntry}
          onOpenMenu={setMenuEntry}
        />
      </FadeIn>
      {menuEntry && <CircuitMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />}
    </Screen>
  );
}
