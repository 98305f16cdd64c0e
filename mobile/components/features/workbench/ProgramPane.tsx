import { EMPTY_BLOCK_PROGRAM, translateHelperComments, type BlockProgram } from '@blinkbench/engine/blocks';
import { createProgram, refreshGeneratedC, type Program } from '@blinkbench/engine/simulation';
import { BlockEditor, GeneratedCodeView } from '@blinkbench/mobile/components/features/block-editor';
import { StepPanel } from '@blinkbench/mobile/components/features/debugger';
import { useBreakpoints } from '@blinkbench/mobile/components/features/simulation';
import { Banner, Button, RetainedView } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { RunningGeneratedCode } from './RunningGeneratedCode';
import { RunningProgram } from './RunningProgram';
import { SketchEditor } from './SketchEditor';
import { useSchematic } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';
import { useWorkbenchLayout } from './useWorkbenchLayout';

const NO_PROGRAM: Program = { blocks: null, generatedC: '' };

interface ProgramPaneProps {
  workbench: WorkbenchState;
  panel: ReactNode;
  /** Opens `source` in a copy of the circuit. Without it, the source is added to this circuit, beside its blocks. */
  onCopyAsSketch?: (source: string) => void;
}

/** A hidden field keeps the focus on a phone. In a browser it keeps the selection, which slows every later layout. */
function releaseTextField(): void {
  Keyboard.dismiss();
  browserWindow?.getSelection()?.removeAllRanges();
}

/** The program's editor. It is retained behind the C of its blocks, and behind the read-only view of a run. */
export function ProgramPane({ workbench, panel, onCopyAsSketch }: ProgramPaneProps): ReactElement {
  const { t } = useTranslation('workbench');
  const { hasSidebar } = useWorkbenchLayout();
  const { isTyped } = workbench;
  const schematic = useSchematic(workbench);
  // A typed sketch is left to its own editor, so that a keystroke does not render this pane.
  const blockProgram = useStore(workbench.history, ({ value }) => (isTyped ? NO_PROGRAM : value.program));
  const blocks = blockProgram.blocks ?? EMPTY_BLOCK_PROGRAM;
  const breakpoints = useBreakpoints(workbench.controller, blockProgram);
  const programTab = useStore(workbench.editorStore, (state) => state.programTab);
  const isPaletteOpen = useStore(workbench.editorStore, (state) => state.openPalette === 'code');
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  const hasBlocks = blocks.roots.length > 0;
  const isStopped = workbench.status === 'stopped';
  const isGeneratedCodeShown = !isTyped && programTab === 'code';
  const isEditable = workbench.isCodeVisible && isStopped;
  const isEditorVisible = isEditable && !isGeneratedCodeShown;
  if (!isEditable && selectedBlockId !== null) setSelectedBlockId(null);

  useEffect(() => (isEditorVisible ? releaseTextField : undefined), [isEditorVisible]);

  const editBlocks = useLatestCallback((changedBlocks: BlockProgram, mergeKey?: string) =>
    workbench.editCircuit({ program: createProgram(changedBlocks) }, mergeKey),
  );
  const selectBlock = useLatestCallback((blockId: string | null) => {
    setSelectedBlockId(blockId);
    if (blockId) workbench.clearSelection();
  });
  const setPaletteOpen = useLatestCallback((isOpen: boolean) => workbench.setPaletteOpen('code', isOpen));
  const setSheetOpen = useLatestCallback((isBlockSheetOpen: boolean) =>
    workbench.editorStore.setState({ isBlockSheetOpen }),
  );

  function editAsC(): void {
    const { program } = refreshGeneratedC({ ...workbench.history.getState().value, program: createProgram(blocks) });
    const source = translateHelperComments(program.generatedC, t);
    if (onCopyAsSketch && hasBlocks) onCopyAsSketch(source);
    else workbench.editCircuit({ program: { ...program, source } });
  }

  function renderEditor(visiblePanel: ReactNode): ReactElement {
    if (isTyped) {
      return (
        <>
          <SketchEditor workbench={workbench} />
          {visiblePanel}
        </>
      );
    }
    return (
      <BlockEditor
        isHidden={!isEditorVisible}
        program={blocks}
        onChange={editBlocks}
        schematic={schematic}
        selectedBlockId={selectedBlockId}
        onSelectBlock={selectBlock}
        isPaletteOpen={isPaletteOpen}
        onPaletteOpenChange={setPaletteOpen}
        onSheetOpenChange={setSheetOpen}
        errorBlockId={workbench.problems.markedProblem?.blockId}
        breakpointBlockIds={breakpoints.blockIds}
        onToggleBreakpoint={breakpoints.toggle}
        panel={visiblePanel}
        emptyProgramAction={
          <Button
            variant="link"
            size="sm"
            icon="code"
            className="mb-2 self-center"
            label={t('sketch.create')}
            onPress={editAsC}
          />
        }
      />
    );
  }

  function renderReadOnlyView(): ReactElement {
    if (isStopped) {
      const markedBlockId = selectedBlockId ?? workbench.problems.markedProblem?.blockId;
      return (
        <>
          <GeneratedCodeView program={blocks} markedBlockId={markedBlockId} onEditAsC={editAsC} />
          {workbench.problems.openProblem && panel}
        </>
      );
    }
    return (
      <>
        {isGeneratedCodeShown ? (
          <RunningGeneratedCode workbench={workbench} />
        ) : (
          <RunningProgram workbench={workbench} size="regular" />
        )}
        {workbench.isStepping ? (
          <StepPanel controller={workbench.controller} hasValues={!hasSidebar} />
        ) : (
          !isTyped &&
          !isGeneratedCodeShown &&
          hasBlocks && <Banner className="m-4 bg-card" message={t('program.lockedWhileRunning')} />
        )}
      </>
    );
  }

  return (
    <View className="flex-1">
      <RetainedView isVisible={isEditorVisible} className="absolute inset-0">
        {renderEditor(isEditorVisible && panel)}
      </RetainedView>
      {workbench.isCodeVisible && !isEditorVisible && renderReadOnlyView()}
    </View>
  );
}
