import { ImportError } from '@blinkbench/contracts/archives';
import type { Circuit } from '@blinkbench/contracts/records';
import type { PickedFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { getSaveErrorKey } from '@blinkbench/mobile/src/services/records/save-error';
import { hideToast, showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState } from 'react';

import { readCircuits, type ImportedCircuit } from './input-files';
import { useOpenImport } from './useOpenImport';

export interface SavedImport extends ImportedCircuit {
  content: Circuit;
}

export interface ImportReport {
  circuits: SavedImport[];
  failures: ImportError[];
}

interface CircuitImport {
  /** Set while the user has something to read or decide. Its circuits are already saved, without repairs. */
  report: ImportReport | null;
  /** Rejects with `ImportError` if the only result is one failure. */
  importFiles: (files: readonly PickedFile[]) => Promise<void>;
  /** Closes the report, and opens its circuit if it has only one. */
  finishImport: (circuits: readonly SavedImport[]) => void;
  applyRepairs: (circuits: readonly SavedImport[]) => Promise<void>;
  closeReport: () => void;
}

export function useCircuitImport(): CircuitImport {
  const { t } = useTranslation('fileTransfer');
  const openImport = useOpenImport();
  const [report, setReport] = useState<ImportReport | null>(null);

  function finishImport(circuits: readonly SavedImport[]): void {
    setReport(null);
    if (circuits.length !== 1) return;
    const [{ content, isFromWokwi }] = circuits;
    openImport(content, t('imported', { title: content.title }), !isFromWokwi);
  }

  async function importFiles(files: readonly PickedFile[]): Promise<void> {
    if (files.length === 0) return;
    showToast({ message: t('batch.importing', { count: files.length }) });
    const { circuits: unsavedCircuits, failures } = await readCircuits(files);
    const circuits: SavedImport[] = [];
    for (const circuit of unsavedCircuits) {
      try {
        circuits.push({ ...circuit, content: await saveCircuit(circuit.content) });
      } catch (error) {
        failures.push(new ImportError(circuit.fileName, { messageKey: getSaveErrorKey(error) }));
      }
    }
    hideToast();
    if (circuits.length + failures.length === 1 && !report) {
      if (failures.length > 0) throw failures[0];
      if (!circuits[0].repair && circuits[0].notices.length === 0) return finishImport(circuits);
    }
    // Files can be dropped while a report is open.
    setReport((earlier) => ({
      circuits: [...(earlier?.circuits ?? []), ...circuits],
      failures: [...(earlier?.failures ?? []), ...failures],
    }));
  }

  async function applyRepairs(circuits: readonly SavedImport[]): Promise<void> {
    for (const { content, repair } of circuits) {
      if (repair) await saveCircuit({ ...content, ...repair.schematic });
    }
    finishImport(circuits);
    showToast({
      tone: 'accent',
      message: t('batch.repaired', { count: circuits.filter(({ repair }) => repair).length }),
    });
  }

  return { report, importFiles, finishImport, applyRepairs, closeReport: () => setReport(null) };
}
