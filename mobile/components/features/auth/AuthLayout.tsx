import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, GradientFill, IconButton, Mascot, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { setPendingEmail } from './usePendingEmail';

const ALTERNATIVES = {
  signIn: { mode: 'signUp', routeName: 'SignUp' },
  signUp: { mode: 'signIn', routeName: 'SignIn' },
} as const;

interface AuthLayoutProps extends PropsWithChildren {
  mode: keyof typeof ALTERNATIVES;
  hasError: boolean;
  /** Returns the typed e-mail, which the other form starts with. */
  getEmail: () => string;
}

/** The page around the sign-in and sign-up forms, with the link from each to the other. */
export function AuthLayout({ mode, hasError, getEmail, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isGuest = useSessionStore((session) => session.status === 'guest');
  const alternative = ALTERNATIVES[mode];

  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace(isGuest ? 'Tabs' : 'Welcome'));
  }

  function openAlternative(): void {
    setPendingEmail(getEmail());
    navigation.dispatch(StackActions.replace(alternative.routeName));
  }

  return (
    <ScrollScreen
      contentClassName="max-w-[480px]"
      background={
        <View className="absolute inset-x-0 top-0 h-72">
          <GradientFill from="accentWash" to="page" direction="vertical" radius={0} />
        </View>
      }
    >
      <View className="mb-1 flex-row items-end gap-2">
        <View className="flex-1 gap-1">
          <IconButton icon="chevron-left" label={t('common:actions.back')} className="mb-4 bg-ink/5" onPress={goBack} />
          <Text variant="display" role="heading">
            {t(`${mode}.title`)}
          </Text>
          <Text className="text-base text-muted">{t(`${mode}.subtitle`)}</Text>
        </View>
        <Mascot mood={hasError ? 'puzzled' : 'happy'} className="-mr-2 mb-3 h-36 w-[30%]" />
      </View>
      <View role="form" className="gap-4">
        {children}
      </View>
      <View className="flex-row flex-wrap items-center justify-center">
        <Text className="text-muted">{t(`${alternative.mode}.prompt`)}</Text>
        <Button
          variant="link"
          size="sm"
          className="px-2"
          label={t(`${alternative.mode}.title`)}
          onPress={openAlternative}
        />
      </View>
    </ScrollScreen>
  );
}
