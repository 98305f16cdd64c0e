import type { User } from '@blinkbench/contracts/records';
import CoverArtwork from '@blinkbench/mobile/assets/artwork/cover-profile.svg';
import { GuestNameDialog } from '@blinkbench/mobile/components/features/auth';
import { StreakChip } from '@blinkbench/mobile/components/features/learn';
import { Artwork, GradientFill, IconButton, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS, useTheme } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DisplayNameSheet } from './AccountSheets';
import { SyncIndicator } from './SyncIndicator';

function Cover(): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  return (
    <View aria-hidden className={mergeClasses('h-[108px]', !isWide && '-mx-5')}>
      <View className={mergeClasses('mb-px flex-1 overflow-hidden', isWide && 'rounded-t-card')}>
        <GradientFill direction="horizontal" radius={0} />
        <Artwork isDeferred source={CoverArtwork} fit="cover" className="absolute inset-x-0 bottom-0 h-[140px]" />
      </View>
      <View className="absolute inset-x-0 bottom-0 h-5">
        <Svg width="100%" height="100%" viewBox="0 0 390 20" preserveAspectRatio="none">
          <Path d="M0 20V0q195 26 390 0v20Z" fill={colors.page} />
        </Svg>
      </View>
    </View>
  );
}

export function ProfileHeader({ user, displayName }: { user: User | null; displayName: string }): ReactElement {
  const { t } = useTranslation('profile');
  const isWide = useIsWideLayout();
  const [isEditing, setIsEditing] = useState(false);
  const { streakDayCount } = useActivity();
  return (
    <View>
      <Cover />
      <View className="-mt-[72px] self-center rounded-full bg-page p-1" style={SHADOWS.soft}>
        <View className="h-[84px] w-[84px] items-center overflow-hidden rounded-full bg-accent-wash">
          <Mascot isDeferred className="mt-0.5 h-[106px] w-[91px]" />
        </View>
      </View>
      <Text variant="title" role="heading" className="mt-1 text-center">
        {displayName}
      </Text>
      <View className="-mb-3 -mt-1.5 min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1">
        <Text variant="caption" className="shrink py-1.5 text-center">
          {user?.email ?? t('guest.caption')}
        </Text>
        {streakDayCount > 0 && <StreakChip dayCount={streakDayCount} className="px-1.5" />}
        {user && <SyncIndicator />}
      </View>
      <View className={mergeClasses('absolute top-2.5', isWide ? 'right-3' : '-right-2')}>
        <IconButton variant="overlay" icon="edit-2" label={t('displayName.edit')} onPress={() => setIsEditing(true)} />
        {isEditing && user && <DisplayNameSheet user={user} onClose={() => setIsEditing(false)} />}
        {isEditing && !user && <GuestNameDialog onClose={() => setIsEditing(false)} />}
      </View>
    </View>
  );
}
