import { Button, Card, IconBadge, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function GuestCard(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <Card tone="accent" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="upload-cloud" size={44} className="bg-card" />
        <View className="flex-1">
          <Text variant="subheading">{t('guest.title')}</Text>
          <Text variant="caption">{t('guest.message')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="sm"
          className="grow"
          label={t('auth:signIn.title')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          size="sm"
          variant="outline"
          className="grow"
          label={t('auth:signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Card>
  );
}
