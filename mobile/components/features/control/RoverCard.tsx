import CoverRover from '@blinkbench/mobile/assets/artwork/cover-rover.svg';
import { Artwork, Card, Gradient, IconBadge, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { WORLD_COLORS } from '@blinkbench/mobile/src/theme';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Opens and runs a copy of the example rover that the pad controls. */
export function RoverCard(): ReactElement {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  return (
    <Card
      aria-label={t('rover.open')}
      className="flex-row items-center gap-3 overflow-hidden p-0 pr-3"
      onPress={() =>
        navigation.navigate('Circuit', { screen: 'circuit', circuitId: randomUUID(), example: 'example-rover' })
      }
    >
      <View className="justify-center self-stretch">
        <Gradient colors={WORLD_COLORS.rover.cover} style={StyleSheet.absoluteFill} />
        <Artwork isDeferred source={CoverRover} className="h-24 w-28" />
      </View>
      <View className="flex-1 py-2">
        <Text variant="subheading">{t('rover.open')}</Text>
        <Text variant="caption">{t('rover.hint')}</Text>
      </View>
      <IconBadge icon="chevron-right" tone="neutral" size={30} />
    </Card>
  );
}
