import { getPartDefinition, type Component } from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { BottomSheet, Button, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPinSymbol } from '../usePinText';
import { listPinGuide } from './pin-guide';

/** Excludes the search terms that are words, sizes or library names. */
const PART_NUMBER_PATTERN = /^[A-Z-]*\d[A-Z\d-]*$/;

/** What a part does, how it is used, its pins, and an example to run. */
export function AboutSheet({ component, onClose }: { component: Component; onClose: () => void }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const navigation = useNavigation<RootRouteProps<'Circuit'>['navigation']>();
  const { type, props } = component;
  const partNumbers = getPartDefinition(type).searchTerms.filter((term) => PART_NUMBER_PATTERN.test(term));

  function openExample(): void {
    onClose();
    navigation.push('Circuit', { screen: 'circuit', circuitId: randomUUID(), example: type });
  }

  return (
    <BottomSheet isOpen title={t(`circuit:parts.${type}.name`)} subtitle={partNumbers.join(' · ')} onClose={onClose}>
      <View className="items-center rounded-panel bg-inset p-3">
        <PartIcon type={type} props={{ ...props, rotation: 0 }} width={280} height={116} />
      </View>
      <Text variant="subheading">{t(`circuit:parts.${type}.description`)}</Text>
      <Text>{t(`parts:types.${type}.usage`)}</Text>
      <Button icon="play" label={t('about.example')} onPress={openExample} />
      {listPinGuide(type, t).map(({ pinNames, text }, index) => (
        <View key={text} className="gap-2">
          {index === 0 && <Text variant="overline">{t('inspector.pins')}</Text>}
          <View accessible className="flex-row items-center gap-3">
            <Text
              variant="mono"
              className="w-[104px] rounded-xl bg-inset px-2 py-2 text-center font-mono-bold text-caption"
            >
              {[...new Set(pinNames.map((pinName) => getPinSymbol(component, pinName)))].join(' ')}
            </Text>
            <Text variant="caption" className="flex-1 text-ink">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}
