import { ChallengeSection, UpdatePrompt } from '@blinkbench/mobile/components/features/challenges';
import { CompetitionCard } from '@blinkbench/mobile/components/features/competition';
import { PageHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Deferred, FadeIn } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface PlayScreenProps extends PropsWithChildren {
  starTotal?: ReactNode;
  onOpenChallenge: (challengeId: string) => void;
  onOpenChallengeList: () => void;
  onOpenCompetition: () => void;
}

/** The Play tab. Its child is the section of the coding games. */
export function PlayScreen({
  starTotal,
  onOpenChallenge,
  onOpenChallengeList,
  onOpenCompetition,
  children,
}: PlayScreenProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const refreshControl = useSyncRefreshControl();

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <PageHeader title={t('tabs.play')} trailing={starTotal} />
      <UpdatePrompt />
      <FadeIn>
        <View className="gap-4">
          {children}
          <Deferred>
            <View className={isWide ? 'flex-row items-end gap-6' : 'gap-3.5'}>
              <View className={isWide ? 'flex-1' : undefined}>
                <ChallengeSection onOpenChallenge={onOpenChallenge} onOpenList={onOpenChallengeList} />
              </View>
              <View className={isWide ? 'min-h-[190px] flex-1' : undefined}>
                <CompetitionCard onPress={onOpenCompetition} />
              </View>
            </View>
          </Deferred>
        </View>
      </FadeIn>
    </ScrollScreen>
  );
}
