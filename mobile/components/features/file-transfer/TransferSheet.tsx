import { appendToTitle, hasProgram, type CircuitContent } from '@blinkbench/contracts/records';
import type { Program } from '@blinkbench/engine/simulation';
import { copyCode } from '@blinkbench/mobile/components/features/code-view';
import { PartsList, useAssemblyText } from '@blinkbench/mobile/components/features/parts-list';
import { Banner, BottomSheet, IconButton, ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import type { OutputFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

import { readSketch } from './input-files';
import { createCircuitOutput, createPartsListOutput, createSketchOutput } from './output-files';
import { useOpenImport } from './useOpenImport';
import { useTransferTask } from './useTransferTask';

interface TransferSheetProps {
  circuit: CircuitContent;
  /** Receives an imported sketch if `circuit` has no program. Otherwise the sketch opens in a copy of `circuit`. */
  onProgramChange?: (program: Program) => void;
  onClose: () => void;
}

/** Exports a circuit, its sketch or its parts list, and imports a sketch into it. */
export function TransferSheet({ circuit, onProgramChange, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('fileTransfer');
  const { fileTransfer } = useAdapters();
  const { failure, runTask } = useTransferTask();
  const openImport = useOpenImport();
  const assemblyText = useAssemblyText(circuit);
  const [isPartsListOpen, setIsPartsListOpen] = useState(false);
  const { exportMethod } = fileTransfer;
  const failureBanner = failure && <Banner tone="danger" {...failure} />;

  function exportFile(file: OutputFile): void {
    runTask('export', () => fileTransfer.exportFile(file));
  }

  async function copySketch(): Promise<void> {
    await copyCode(createSketchOutput(circuit, t).text);
    onClose();
  }

  async function importSketch(): Promise<void> {
    const file = await fileTransfer.pickFile();
    if (!file) return;
    const { program } = await readSketch(file);
    const { title, components, wires } = circuit;
    if (onProgramChange && !hasProgram(circuit)) {
      onProgramChange(program);
      showToast({ tone: 'accent', message: t('imported', { title: file.name }) });
    } else {
      const suffix = t(typeof circuit.program.source === 'string' ? 'build:copySuffix' : 'workbench:sketch.copySuffix');
      const copy = { title: appendToTitle(title, suffix), components, wires, program };
      await openImport(copy, t('importedIntoCopy', { title }));
    }
    onClose();
  }

  if (isPartsListOpen) {
    return (
      <BottomSheet
        isOpen
        title={t('partsList.title')}
        leading={
          <IconButton icon="chevron-left" label={t('common:actions.back')} onPress={() => setIsPartsListOpen(false)} />
        }
        trailing={
          <IconButton
            variant="tint"
            icon={exportMethod}
            label={t(`partsList.${exportMethod}`)}
            onPress={() => exportFile(createPartsListOutput(circuit.title, assemblyText))}
          />
        }
        banner={failureBanner}
        onClose={onClose}
      >
        <PartsList schematic={circuit} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isOpen title={t('title')} subtitle={circuit.title} banner={failureBanner} onClose={onClose}>
      <SectionLabel hasMarker title={t('sections.board')} />
      <ListGroup>
        <ListRow
          icon={exportMethod}
          title={t(`sketch.${exportMethod}`)}
          subtitle={t('sketch.hint')}
          trailing={null}
          onPress={() => exportFile(createSketchOutput(circuit, t))}
        />
        <ListRow
          icon="copy"
          title={t('copy.title')}
          subtitle={t('copy.hint')}
          trailing={null}
          onPress={() => void copySketch()}
        />
        {circuit.components.length > 0 && (
          <ListRow
            icon="list"
            title={t('partsList.title')}
            subtitle={t('partsList.hint')}
            onPress={() => setIsPartsListOpen(true)}
          />
        )}
      </ListGroup>
      <SectionLabel hasMarker title={t('sections.files')} />
      <ListGroup>
        <ListRow
          icon="cpu"
          tone="info"
          title={t(`circuit.${exportMethod}`)}
          subtitle={t('circuit.hint')}
          trailing={null}
          onPress={() => exportFile(createCircuitOutput(circuit))}
        />
        <ListRow
          icon="folder"
          tone="info"
          title={t('importSketch.title')}
          subtitle={t('importSketch.hint')}
          trailing={null}
          onPress={() => runTask('import', importSketch)}
        />
      </ListGroup>
    </BottomSheet>
  );
}
