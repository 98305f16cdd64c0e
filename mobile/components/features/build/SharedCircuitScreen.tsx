import { parseLinkFragment } from '@blinkbench/contracts/links';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { CircuitViewer } from '@blinkbench/mobile/components/features/workbench';
import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState, IconBadge, OverflowScrollView, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { continueAsGuest } from '@blinkbench/mobile/src/services/session.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** A wide layout has more height for the note. */
const MAX_NOTE_HEIGHT_FRACTIONS = { phone: 0.14, wide: 0.27 };

type Navigation = RootRouteProps<'Shared'>['navigation'];

function subscribeToLocation(listener: () => void): () => void {
  browserWindow?.addEventListener('popstate', listener);
  return () => browserWindow?.removeEventListener('popstate', listener);
}

function closeScreen(navigation: Navigation): void {
  if (navigation.canGoBack()) navigation.goBack();
  else navigation.replace(useSessionStore.getState().status === 'signedOut' ? 'Welcome' : 'Tabs');
}

function SharedCircuit({ circuit, navigation }: { circuit: CircuitContent; navigation: Navigation }): ReactElement {
  const { t } = useTranslation('sharing');
  const [isSaving, setIsSaving] = useState(false);
  const { height } = useWindowDimensions();
  const maxNoteHeight = height * MAX_NOTE_HEIGHT_FRACTIONS[useIsWideLayout() ? 'wide' : 'phone'];
  const { title, note } = circuit;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  async function saveCopy(): Promise<void> {
    setIsSaving(true);
    if (useSessionStore.getState().status === 'signedOut') await continueAsGuest();
    const { id } = await saveCircuit(circuit);
    navigation.reset({
      routes: [
        { name: 'Tabs', params: { screen: 'Build' } },
        { name: 'Circuit', params: { screen: 'circuit', circuitId: id } },
      ],
    });
    showToast({ tone: 'accent', message: t('build:toasts.savedToBuild', { title }) });
  }

  function reportFailure(error: unknown): void {
    setIsSaving(false);
    showSaveError(error);
  }

  return (
    <CircuitViewer
      title={title}
      circuit={circuit}
      action={
        <Button
          icon="copy"
          className="px-3"
          label={t('received.save')}
          isLoading={isSaving}
          onPress={() => void saveCopy().catch(reportFailure)}
        />
      }
      onClose={() => closeScreen(navigation)}
    >
      <View className="flex-row gap-3">
        <IconBadge icon="link" size={44} />
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={2}>
            {t('received.title')}
          </Text>
          {note ? (
            <OverflowScrollView minHiddenHeight={4} style={{ maxHeight: maxNoteHeight }}>
              <Text selectable className="text-sm">
                {note}
              </Text>
            </OverflowScrollView>
          ) : (
            <Text variant="caption">{t('received.hint')}</Text>
          )}
        </View>
      </View>
    </CircuitViewer>
  );
}

/** Runs the circuit in a link. It needs no session, and stores nothing until the visitor saves a copy. */
export function SharedCircuitScreen({ navigation, route }: RootRouteProps<'Shared'>): ReactElement {
  const { t } = useTranslation('sharing');
  // React Navigation neither reads nor follows the fragment of a browser's address.
  const locationFragment = useSyncExternalStore(subscribeToLocation, () => browserWindow?.location.hash.slice(1));
  const fragment = route.params?.fragment ?? locationFragment ?? '';
  const result = parseLinkFragment(fragment);
  if ('circuit' in result) return <SharedCircuit key={fragment} circuit={result.circuit} navigation={navigation} />;
  return (
    <ScrollScreen contentClassName="justify-center">
      <EmptyState
        mood="puzzled"
        title={t(`faults.${result.fault}.title`)}
        message={t(`faults.${result.fault}.message`)}
      >
        <Button label={t('received.continue')} onPress={() => closeScreen(navigation)} />
      </EmptyState>
    </ScrollScreen>
  );
}
