import { PageHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Banner, FadeIn } from '@blinkbench/mobile/components/ui';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The Play tab. Its children are the sections: games, challenges and the competition. */
export function PlayScreen({ starTotal, children }: PropsWithChildren<{ starTotal?: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  const { unsupportedCount } = useChallenges();
  const refreshControl = useSyncRefreshControl();

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <PageHeader title={t('tabs.play')} trailing={starTotal} />
      {unsupportedCount > 0 && (
        <Banner tone="info" icon="download" title={t('learn:update.title')} message={t('learn:update.message')} />
      )}
      <FadeIn>
        <View className="gap-4">{children}</View>
      </FadeIn>
    </ScrollScreen>
  );
}
