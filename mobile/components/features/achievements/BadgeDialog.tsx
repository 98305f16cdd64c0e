import Sunburst from '@blinkbench/mobile/assets/artwork/sunburst.svg';
import { Artwork, Button, Confetti, Mascot, ModalFrame, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { CAN_SHARE_TEXT, shareText } from '@blinkbench/mobile/src/lib/text-sharing';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { BadgeState } from './badges';
import { BadgePicture, BadgeProgress } from './BadgeViews';

interface BadgeDialogProps {
  badge: BadgeState;
  hasConfetti?: boolean;
  onClose: () => void;
}

/** One badge, with what earned it or how to earn it. */
export function BadgeDialog({ badge, hasConfetti = false, onClose }: BadgeDialogProps): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const { id, isEarned, targetCount } = badge;
  const name = t(`${id}.name`);
  const status = t(isEarned ? 'earnedTitle' : 'lockedTitle');
  return (
    <ModalFrame label={`${status}: ${name}`} placement="center" overlay={hasConfetti && <Confetti />} onClose={onClose}>
      <View className="shrink overflow-hidden rounded-hero border-4 border-card bg-card">
        <ScrollView>
          <View className="h-52 items-center justify-center bg-inset">
            {isEarned && <Artwork source={Sunburst} fit="cover" className="absolute inset-0" />}
            <BadgePicture badge={badge} className="h-[140px] w-[136px]" />
            {isEarned && <Mascot mood="cheering" className="absolute bottom-0 right-1 h-28 w-[88px]" />}
          </View>
          <View className="gap-1 p-5">
            <Text variant="overline" className={isEarned ? 'text-center text-accent-ink' : 'text-center'}>
              {status}
            </Text>
            <Text variant="title" role="heading" aria-level={2} className="text-center">
              {name}
            </Text>
            <Text className="text-center text-muted">
              {t(`${id}.${isEarned ? 'reason' : 'goal'}`, { targetCount })}
            </Text>
            {!isEarned && <BadgeProgress badge={badge} className="mt-2 h-2.5 w-48" />}
            <View className="mt-3 flex-row flex-wrap-reverse gap-2">
              {isEarned && CAN_SHARE_TEXT && (
                <Button
                  variant="outline"
                  icon="share"
                  className="grow"
                  label={t('share')}
                  onPress={() => shareText(name, t('shareMessage', { name }))}
                />
              )}
              <Button trailingIcon="arrow-right" className="grow" label={t('dismiss')} onPress={() => onClose()} />
            </View>
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
