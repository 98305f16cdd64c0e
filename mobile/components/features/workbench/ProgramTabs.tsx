import { translateHelperComments } from '@blinkbench/engine/blocks';
import { ConfirmDialog, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { ProgramTab, WorkbenchState } from './useWorkbench';

/** Switches between the blocks and their C. In a typed sketch, the Blocks tab discards the source. */
export function ProgramTabs({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { t } = useTranslation('workbench');
  const isNarrow = useIsNarrowLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const { history, isTyped } = workbench;
  const programTab = useStore(workbench.editorStore, (state) => state.programTab);
  const hasBlocks = useStore(history, ({ value }) => Boolean(value.program.blocks?.roots.length));

  function discardSource(): void {
    const { blocks, generatedC } = history.getState().value.program;
    setIsConfirming(false);
    workbench.editCircuit({ program: { blocks, generatedC } });
    workbench.setProgramTab('blocks');
  }

  function selectTab(tab: ProgramTab): void {
    const { source, files, generatedC } = history.getState().value.program;
    const isUnedited = !files && (source === generatedC || source === translateHelperComments(generatedC, t));
    workbench.setPaletteOpen('code', false);
    if (!isTyped) workbench.setProgramTab(tab);
    else if (tab === 'blocks' && isUnedited) discardSource();
    else setIsConfirming(tab === 'blocks');
  }

  return (
    <>
      <SegmentedTabs
        options={[
          { value: 'blocks', label: t('program.blocks'), icon: isNarrow ? undefined : 'layers' },
          {
            value: 'code',
            label: t(isTyped ? 'sketch.tab' : 'program.generatedC'),
            icon: isNarrow ? undefined : 'code',
          },
        ]}
        value={isTyped ? 'code' : programTab}
        onChange={selectTab}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="layers"
        tone="danger"
        title={t(hasBlocks ? 'sketch.discard.title' : 'sketch.discard.titleWithoutBlocks')}
        message={t(hasBlocks ? 'sketch.discard.message' : 'sketch.discard.messageWithoutBlocks')}
        confirmLabel={t('sketch.discard.confirm')}
        onConfirm={discardSource}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
