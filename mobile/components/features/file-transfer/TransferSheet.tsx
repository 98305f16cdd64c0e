import { appendToTitle, getCircuitContent, hasProgram, type CircuitContent } from '@blinkbench/contracts/records';
import type { Program } from '@blinkbench/engine/simulation';
import { GuestNameDialog } from '@blinkbench/mobile/components/features/auth';
import { copyCode } from '@blinkbench/mobile/components/features/code-view';
import { PartsList, useAssemblyText } from '@blinkbench/mobile/components/features/parts-list';
import type { LastRun } from '@blinkbench/mobile/components/features/simulation';
import { Banner, BottomSheet, IconButton, ListGroup, ListRow, SectionLabel } from '@blinkbench/mobile/components/ui';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import type { OutputFile } from '@blinkbench/mobile/src/adapters/file-transfer';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { saveCircuit } from '@blinkbench/mobile/src/services/records.service';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';

import { readSketch } from './input-files';
import { LinkSection } from './link/LinkSection';
import { createCircuitOutput, createPartsListOutput, createSketchOutput, getMainFile } from './output-files';
import { LastRunSection } from './report/LastRunSection';
import { PictureExport } from './report/PictureExport';
import { useOpenImport } from './useOpenImport';
import { useTransferTask } from './useTransferTask';

interface TransferSheetProps {
  circuit: CircuitContent;
  lastRun?: LastRun;
  /** Receives an imported sketch if `circuit` has no program. Otherwise the sketch opens in a copy of `circuit`. */
  onProgramChange?: (program: Program) => void;
  onNoteChange: (note: string | undefined) => void;
  onClose: () => void;
}

/** Shares a circuit as a link or a file, and imports a sketch into it. */
export function TransferSheet({
  circuit,
  lastRun,
  onProgramChange,
  onNoteChange,
  onClose,
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation('fileTransfer');
  const { fileTransfer } = useAdapters();
  const { failure, runTask } = useTransferTask();
  const openImport = useOpenImport();
  const assemblyText = useAssemblyText(circuit);
  const [isPartsListOpen, setIsPartsListOpen] = useState(false);
  const [isAskingName, setIsAskingName] = useState(false);
  const [pictureFormat, setPictureFormat] = useState<'picture' | 'report'>();
  const [note, setNote] = useState(circuit.note);
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const sharedCircuit = { ...circuit, note };
  const { exportMethod } = fileTransfer;
  const failureBanner = failure && <Banner tone="danger" {...failure} />;

  function exportFile(file: OutputFile): void {
    runTask('export', () => fileTransfer.exportFile(file));
  }

  function changeNote(newNote: string | undefined): void {
    setNote(newNote);
    onNoteChange(newNote);
  }

  function exportCircuit(): void {
    exportFile(createCircuitOutput(sharedCircuit));
  }

  async function copySketch(): Promise<void> {
    await copyCode(getMainFile(circuit, t).text);
    onClose();
  }

  async function importSketch(): Promise<void> {
    const files = await fileTransfer.pickFiles();
    if (files.length === 0) return;
    const { program } = await readSketch(files);
    const { title } = circuit;
    if (onProgramChange && !hasProgram(circuit)) {
      onProgramChange(program);
      showToast({ tone: 'accent', message: t('imported', { title: files[0].name }) });
    } else {
      const suffix = t(typeof circuit.program.source === 'string' ? 'build:copySuffix' : 'workbench:sketch.copySuffix');
      const copy = { ...getCircuitContent(circuit), title: appendToTitle(title, suffix), program };
      openImport(await saveCircuit(copy), t('importedIntoCopy', { title }));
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
  const hasParts = circuit.components.length > 0;
  const subtitle = t(hasProgram(circuit) ? 'sharing:summaryWithSketch' : 'sharing:summary', {
    parts: t('build:partCount', { count: circuit.components.length }),
    wires: t('sharing:wireCount', { count: circuit.wires.length }),
  });
  return (
    <BottomSheet
      isOpen
      title={t('sharing:title', { title: circuit.title })}
      subtitle={subtitle}
      banner={failureBanner}
      onClose={onClose}
    >
      {pictureFormat && (
        <PictureExport
          key={pictureFormat}
          format={pictureFormat}
          circuit={sharedCircuit}
          lastRun={lastRun}
          onReady={(task) => {
            setPictureFormat(undefined);
            runTask('export', task);
          }}
        />
      )}
      <LinkSection circuit={sharedCircuit} onNoteChange={changeNote} onExportFile={exportCircuit} />
      <SectionLabel title={t('sections.files')} />
      <ListGroup>
        <ListRow
          icon="file-text"
          title={t('sharing:report.title')}
          subtitle={t(lastRun ? 'sharing:report.hint' : 'sharing:report.hintWithoutRun')}
          value=".pdf"
          onPress={() => (isSignedIn ? setPictureFormat('report') : setIsAskingName(true))}
        />
        {hasParts && (
          <ListRow
            icon="image"
            title={t('sharing:picture.title')}
            subtitle={t('sharing:picture.hint')}
            value=".png"
            onPress={() => setPictureFormat('picture')}
          />
        )}
        <ListRow
          icon="code"
          title={t('sketch.title')}
          subtitle={t('sketch.hint')}
          value={circuit.program.files?.length ? '.zip' : '.ino'}
          onPress={() => exportFile(createSketchOutput(circuit, t))}
        />
        <ListRow
          icon="cpu"
          title={t('circuit.title')}
          subtitle={t('circuit.hint')}
          value=".json"
          onPress={exportCircuit}
        />
      </ListGroup>
      {lastRun && <LastRunSection title={circuit.title} lastRun={lastRun} onExport={exportFile} />}
      <SectionLabel title={t('sections.board')} />
      <ListGroup>
        <ListRow
          icon="copy"
          title={t('copy.title')}
          subtitle={t('copy.hint')}
          trailing={null}
          onPress={() => void copySketch()}
        />
        {hasParts && (
          <ListRow
            icon="list"
            title={t('partsList.title')}
            subtitle={t('partsList.hint')}
            onPress={() => setIsPartsListOpen(true)}
          />
        )}
        <ListRow
          icon="folder"
          tone="info"
          title={t('importSketch.title')}
          subtitle={t('importSketch.hint')}
          trailing={null}
          onPress={() => runTask('import', importSketch)}
        />
      </ListGroup>
      {isAskingName && (
        <GuestNameDialog
          confirmLabel={t('sharing:report.create')}
          onSave={() => setPictureFormat('report')}
          onClose={() => setIsAskingName(false)}
        />
      )}
    </BottomSheet>
  );
}
