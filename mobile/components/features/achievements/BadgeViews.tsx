import { Artwork, ProgressBar, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { BadgeState } from './badges';

/** iOS has no grayscale filter, so there the opacity alone fades the picture. */
const LOCKED_STYLE: ViewStyle = { filter: 'grayscale(1)', opacity: 0.5 };

export function BadgePicture({ badge, className }: { badge: BadgeState; className: string }): ReactElement {
  return (
    <View style={!badge.isEarned && LOCKED_STYLE}>
      <Artwork isDeferred source={badge.artwork} className={className} />
    </View>
  );
}

export function BadgeProgress({ badge, className }: { badge: BadgeState; className: string }): ReactElement {
  const { t } = useTranslation('profile', 'badges');
  const { id, currentCount, targetCount } = badge;
  return (
    <View className="items-center gap-0.5">
      <ProgressBar label={t(`${id}.name`)} value={currentCount / targetCount} className={className} />
      <Text variant="caption" className="text-xs">
        {t('progress', { currentCount, targetCount })}
      </Text>
    </View>
  );
}
