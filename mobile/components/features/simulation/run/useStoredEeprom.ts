import { editDocument, getDocument } from '@blinkbench/mobile/src/services/documents.service';
import { EEPROMS } from '@blinkbench/mobile/src/services/eeprom.service';
import { useEffect } from 'react';

import type { SimulationController } from './simulation-controller';

/** Keeps the controller's EEPROM on the device, from the time that its circuit is saved under `circuitId`. */
export function useStoredEeprom({ store }: SimulationController, circuitId: string | undefined): void {
  useEffect(() => {
    if (circuitId === undefined) return undefined;
    const storeBytes = (bytes: readonly number[]): void =>
      editDocument(EEPROMS, circuitId, () => (bytes.length > 0 ? bytes : undefined));
    const unsavedBytes = store.getState().eepromBytes;
    if (unsavedBytes.length > 0) storeBytes(unsavedBytes);
    else store.setState({ eepromBytes: getDocument(EEPROMS, circuitId) ?? unsavedBytes });
    return store.subscribe(({ eepromBytes }, previousState) => {
      if (eepromBytes !== previousState.eepromBytes) storeBytes(eepromBytes);
    });
  }, [circuitId, store]);
}
