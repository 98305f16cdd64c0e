import { EMPTY_BLOCK_PROGRAM } from '@blinkbench/engine/blocks';
import { createProgram } from '@blinkbench/engine/simulation';
import { BlockEditor, GeneratedCodeView } from '@blinkbench/mobile/components/features/block-editor';
import { StepPanel } from '@blinkbench/mobile/components/features/debugger';
import { Banner, Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';

import { RunningProgram } from './RunningProgram';
import { SketchEditor } from './SketchEditor';
import type { WorkbenchState } from './useWorkbench';
import { useWorkbenchLayout } from './useWorkbenchLayout';

interface ProgramPaneProps {
  workbench: WorkbenchState;
  panel: ReactNode;
  /** Opens `source` in a copy of the circuit. Without it, the source is added to this circuit, beside its blocks. */
  onCopyAsSketch?: (source: string) => void;
}

/** The program's editor, or its read-only view while it runs. */
export function ProgramPane({ workbench, panel, onCopyAsSketch }: ProgramPaneProps): ReactElement {
  const { t } = useTranslation('workbench');
  const [selectedBlockId, setSelectedBlockId] = useState<string | null>(null);
  const { hasSidebar } = useWorkbenchLayout();
  const { circuit } = workbench;
  const { source } = circuit.program;
  const blocks = circuit.program.blocks ?? EMPTY_BLOCK_PROGRAM;
  const isTyped = typeof source === 'string';
  const hasBlocks = blocks.roots.length > 0;

  function editAsC(): void {
    const program = createProgram(blocks);
    if (onCopyAsSketch && hasBlocks) onCopyAsSketch(program.generatedC);
    else workbench.editCircuit({ program: { ...program, source: program.generatedC } });
  }

  if (!isTyped && workbench.programTab === 'code')
    return <GeneratedCodeView program={blocks} selectedBlockId={selectedBlockId} onEditAsC={editAsC} />;
  if (workbench.status !== 'stopped') {
    return (
      <>
        <RunningProgram workbench={workbench} size="regular" />
        {workbench.isStepping ? (
          <StepPanel controller={workbench.controller} hasValues={!hasSidebar} />
        ) : (
          !isTyped && hasBlocks && <Banner className="m-4 bg-card" message={t('program.lockedWhileRunning')} />
        )}
      </>
    );
  }
  if (isTyped) {
    return (
      <>
        <SketchEditor workbench={workbench} source={source} />
        {panel}
      </>
    );
  }
  const newSketchButton = !hasBlocks && (
    <Button
      variant="link"
      size="sm"
      icon="code"
      className="mb-2 self-center"
      label={t('sketch.create')}
      onPress={editAsC}
    />
  );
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
      panel={panel || newSketchButton}
    />
  );
}
