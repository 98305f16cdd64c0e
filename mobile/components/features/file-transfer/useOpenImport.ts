import type { CircuitContent } from '@blinkbench/contracts/records';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that saves `content` as a new circuit, opens it and shows `message`. */
export function useOpenImport(): (content: CircuitContent, message: string) => Promise<void> {
  const navigation = useNavigation();
  return async (content, message) => {
    const { id } = await saveCircuit(content);
    const hasImportedSketch = typeof content.program.source === 'string' || undefined;
    navigation.dispatch(StackActions.push('Circuit', { screen: 'circuit', circuitId: id, hasImportedSketch }));
    showToast({ tone: 'accent', message });
  };
}
