import type { SourceFile } from '@blinkbench/engine/c';
import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { Program } from '@blinkbench/engine/simulation';
import {
  EditorButton,
  FileDialog,
  FileTabs,
  KEEP_FOCUS_PROPS,
} from '@blinkbench/mobile/components/features/code-editor';
import { AddFilesButton } from '@blinkbench/mobile/components/features/file-transfer';
import { Button, IconButton } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SketchTools } from './SketchTools';
import type { WorkbenchState } from './useWorkbench';

interface SketchFileBarProps {
  workbench: WorkbenchState;
  activeName: string | undefined;
  diagnostics: readonly Diagnostic[];
  onSelect: (name: string | undefined) => void;
  onToggleFind: () => void;
}

/** The tabs of a typed sketch, which add, rename and delete its files. */
export function SketchFileBar({
  workbench,
  activeName,
  diagnostics,
  onSelect,
  onToggleFind,
}: SketchFileBarProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const isKeyboardVisible = useIsKeyboardVisible();
  const [openDialog, setOpenDialog] = useState<'add' | 'rename' | null>(null);
  const fileNames = useStore(
    workbench.history,
    useShallow(({ value }) => value.program.files?.map(({ name }) => name) ?? []),
  );
  const missingName = diagnostics.find(({ messageKey }) => messageKey.startsWith('syntax:missingFile'))?.params?.name;

  const undoAction = { label: t('common:actions.undo'), onPress: workbench.undo };
  const getProgram = (): Program => workbench.history.getState().value.program;

  function editFiles(updateFiles: (files: readonly SourceFile[]) => readonly SourceFile[]): void {
    const { files: previousFiles = [], ...program } = getProgram();
    const files = updateFiles(previousFiles);
    setOpenDialog(null);
    workbench.editCircuit({ program: files.length > 0 ? { ...program, files } : program });
  }

  function deleteActiveFile(): void {
    editFiles((files) => files.filter(({ name }) => name !== activeName));
    showToast({ message: t('files.deleted', { name: activeName }), action: undoAction });
  }

  function applyImport({ files = [] }: Program): void {
    const importedNames = files.filter((file) => !getProgram().files?.includes(file)).map(({ name }) => name);
    const isReplacement = fileNames.length + importedNames.length > files.length;
    editFiles(() => files);
    showToast({
      message: t(isReplacement ? 'files.replaced' : 'files.added', { count: importedNames.length }),
      action: undoAction,
    });
  }

  return (
    <FileTabs
      fileNames={fileNames}
      activeName={activeName}
      namesWithErrors={diagnostics.filter(isErrorDiagnostic).map(({ file }) => file)}
      onSelect={onSelect}
      onOpenMenu={() => setOpenDialog('rename')}
    >
      <EditorButton icon="plus" label={t('files.add.title')} onPress={() => setOpenDialog('add')} />
      <View className="grow flex-row items-center justify-end" {...KEEP_FOCUS_PROPS}>
        {!(isKeyboardVisible && workbench.isCodeInFront) && <SketchTools workbench={workbench} />}
        <EditorButton icon="search" label={t('find.label')} onPress={onToggleFind} />
        {/* The keyboard replaces the action bar. */}
        {isKeyboardVisible && workbench.isCodeInFront && (
          <IconButton
            variant="primary"
            icon="ion:play"
            className="m-0.5 mr-1.5"
            label={t('workbench:actions.run')}
            onPress={workbench.run}
          />
        )}
      </View>
      {openDialog === 'add' && (
        <FileDialog
          action="add"
          initialName={String(missingName ?? '')}
          otherNames={fileNames}
          onConfirm={(name) => editFiles((files) => [...files, { name, text: '' }])}
          onClose={() => setOpenDialog(null)}
        >
          <AddFilesButton getProgram={getProgram} onProgramChange={applyImport} />
        </FileDialog>
      )}
      {openDialog === 'rename' && activeName !== undefined && (
        <FileDialog
          action="rename"
          initialName={activeName}
          otherNames={fileNames.filter((name) => name !== activeName)}
          onConfirm={(name) =>
            editFiles((files) => files.map((file) => (file.name === activeName ? { ...file, name } : file)))
          }
          onClose={() => setOpenDialog(null)}
        >
          <Button variant="secondary" icon="trash-2" label={t('files.delete')} onPress={deleteActiveFile} />
        </FileDialog>
      )}
    </FileTabs>
  );
}
