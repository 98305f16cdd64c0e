import { getCircuitContent, MAX_TITLE_LENGTH, type CircuitContent } from '@blinkbench/contracts/records';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { hasSameContent } from '@blinkbench/mobile/src/services/records/record-writes';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState } from 'react';

interface SaveToBuild {
  /** The id of the circuit in Build that equals the given one. */
  savedCircuitId: string | undefined;
  saveToBuild: () => void;
}

/** Copies a task's circuit to Build. Saving again updates that copy, unless it has been edited there. */
export function useSaveToBuild(title: string, taskCircuit: Omit<CircuitContent, 'title'>): SaveToBuild {
  const { t } = useTranslation('build');
  const circuits = useRecords('circuits');
  const [lastCopy, setLastCopy] = useState<{ id: string; updatedAt: string }>();
  const content = getCircuitContent({ ...taskCircuit, title: title.slice(0, MAX_TITLE_LENGTH).trim() });
  const savedCircuitId = circuits.find((circuit) => hasSameContent(circuit, content))?.id;

  async function saveCopy(): Promise<void> {
    const uneditedCopy = circuits.find(({ id, updatedAt }) => id === lastCopy?.id && updatedAt === lastCopy.updatedAt);
    setLastCopy(await saveCircuit({ ...content, id: savedCircuitId ?? uneditedCopy?.id }));
    showToast({ tone: 'accent', message: t('toasts.savedToBuild', { title: content.title }) });
  }

  return { savedCircuitId, saveToBuild: () => void saveCopy().catch(showSaveError) };
}
