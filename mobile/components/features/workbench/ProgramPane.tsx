import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { createProgram } from '@blinkbench/engine/simulation';
import { BlockEditor, BlockProgramView, GeneratedCodeView } from '@blinkbench/mobile/components/features/block-editor';
import { Banner, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

export function ProgramTabs({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { t } = useTranslation('workbench');
  return (
    <SegmentedTabs
      options={[
        { value: 'blocks', label: t('program.blocks'), icon: 'layers' },
        { value: 'generatedC', label: t('program.generatedC'), icon: 'code' },
      ]}
      value={workbench.programTab}
      onChange={(tab) => {
        workbench.setPaletteOpen('code', false);
        workbench.setProgramTab(tab);
      }}
    />
  );
}

/** The read-only program of an active run, with its current statement marked. */
export function RunningProgram({
  workbench,
  size,
}: {
  workbench: WorkbenchState;
  size: 'compact' | 'regular';
}): ReactElement {
  const { t } = useTranslation('workbench');
  const { circuit, controller } = workbench;
  const { blocks } = circuit.program;
  const hasStepped = useStore(controller.store, (state) => state.steppedStatement !== null);
  if (!blocks?.roots.length) return <Banner className="m-4 bg-card" message={t('program.emptyWhileRunning')} />;
  return (
    <BlockProgramView
      program={blocks}
      size={size}
      runningBlock={controller}
      runningLabel={t(hasStepped ? 'program.justRan' : 'program.now')}
    />
  );
}

/** The program's editor, or its read-only view while it runs. */
export function ProgramPane({ workbench, panel }: { workbench: WorkbenchState; panel: ReactNode }): ReactElement {
  const { t } = useTranslation('workbench');
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  const { circuit } = workbench;
  const blocks = circuit.program.blocks ?? EMPTY_BLOCK_PROGRAM;

  if (workbench.programTab === 'generatedC')
    return <GeneratedCodeView program={blocks} selectedBlockId={selectedBlockId} />;
  if (workbench.status !== 'stopped') {
    return (
      <>
        <RunningProgram workbench={workbench} size="regular" />
        {blocks.roots.length > 0 && <Banner className="m-4 bg-card" message={t('program.lockedWhileRunning')} />}
      </>
    );
  }
  return (
    <BlockEditor
      program={blocks}
      onChange={(changedBlocks, mergeKey) => workbench.editCircuit({ program: createProgram(changedBlocks) }, mergeKey)}
      schematic={circuit}
      selectedBlockId={selectedBlockId}
      onSelectBlock={(blockId) => {
        setSelectedBlockId(blockId);
        if (blockId) workbench.clearSelection();
      }}
      isPaletteOpen={workbench.openPalette === 'code'}
      onPaletteOpenChange={(isOpen) => workbench.setPaletteOpen('code', isOpen)}
      errorBlockId={workbench.problems.markedProblem?.blockId}
      panel={panel}
    />
  );
}
