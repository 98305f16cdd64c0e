import type { Circuit } from '@blinkbench/contracts/records';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a saved import and shows `message`. A typed sketch can get a proposal of its parts. */
export function useOpenImport(): (circuit: Circuit, message: string, shouldProposeParts?: boolean) => void {
  const navigation = useNavigation();
  return ({ id, program }, message, shouldProposeParts = true) => {
    const hasImportedSketch = (shouldProposeParts && typeof program.source === 'string') || undefined;
    navigation.dispatch(StackActions.push('Circuit', { screen: 'circuit', circuitId: id, hasImportedSketch }));
    showToast({ tone: 'accent', message });
  };
}
