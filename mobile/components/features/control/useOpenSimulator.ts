import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

/** Returns a function that opens a copy of the example circuit that obeys the pad. */
export function useOpenSimulator(): () => void {
  const { t } = useTranslation('control');
  const navigation = useNavigation();
  return () => {
    navigation.navigate('Circuit', { screen: 'circuit', circuitId: randomUUID(), example: 'remoteControl' });
    showToast({ tone: 'neutral', message: t('simulator.instructions') });
  };
}
