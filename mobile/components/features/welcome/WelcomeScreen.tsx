import WelcomeArtwork from '@blinkbench/mobile/assets/artwork/welcome.svg';
import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Artwork, Banner, Button, GradientFill, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { continueAsGuest } from '@blinkbench/mobile/src/services/session.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredAccountsButton } from './StoredAccountsButton';
import { WelcomeHeader } from './WelcomeHeader';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('welcome');
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const endReason = useSessionStore((session) => session.endReason);
  return (
    <ScrollScreen
      contentClassName="gap-0"
      background={
        <View className="absolute inset-x-0 top-0 h-2/3">
          <GradientFill from="accentWash" to="page" direction="vertical" radius={0} />
        </View>
      }
    >
      <WelcomeHeader />
      {endReason && <Banner tone="warning" className="mt-2" message={t(`endReasons.${endReason}`)} />}
      <View className={isWide ? 'grow flex-row-reverse items-center gap-16' : 'w-full max-w-[520px] grow self-center'}>
        <Artwork source={WelcomeArtwork} className={isWide ? 'h-[580px] flex-1' : '-mx-5 min-h-[120px] grow'} />
        <View className={isWide ? 'w-[380px] gap-2' : 'gap-2'}>
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.1}>
            {t('headline')}
            {'\n'}
            <Text variant="span" className="text-accent-ink">
              {t('headlineAccent')}
            </Text>
          </Text>
          <Text className="font-medium text-base text-muted">{t('tagline')}</Text>
          <Button
            isRaised
            size="lg"
            trailingIcon="arrow-right"
            className="mb-2.5 mt-3"
            label={t('continueAsGuest')}
            onPress={() => void continueAsGuest()}
          />
          <View className="flex-row gap-2.5">
            <Button
              variant="outline"
              className="min-h-14 flex-1 px-2"
              label={t('auth:signIn.title')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="outline"
              className="min-h-14 flex-1 px-2"
              label={t('auth:signUp.title')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
          <StoredAccountsButton />
        </View>
      </View>
    </ScrollScreen>
  );
}
