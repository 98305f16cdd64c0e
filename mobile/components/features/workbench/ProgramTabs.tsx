import { ConfirmDialog, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import type { WorkbenchState } from './useWorkbench';

/** Switches between the blocks and their C. In a typed sketch, the Blocks tab discards the source. */
export function ProgramTabs({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { t } = useTranslation('workbench');
  const [isConfirming, setIsConfirming] = useState(false);
  const { source, ...blockProgram } = workbench.circuit.program;
  const isTyped = typeof source === 'string';

  function discardSource(): void {
    setIsConfirming(false);
    workbench.editCircuit({ program: blockProgram });
    workbench.setProgramTab('blocks');
  }

  function selectTab(tab: WorkbenchState['programTab']): void {
    workbench.setPaletteOpen('code', false);
    if (!isTyped) workbench.setProgramTab(tab);
    else if (tab === 'blocks' && source === blockProgram.generatedC) discardSource();
    else setIsConfirming(tab === 'blocks');
  }

  return (
    <>
      <SegmentedTabs
        options={[
          { value: 'blocks', label: t('program.blocks'), icon: 'layers' },
          { value: 'code', label: t(isTyped ? 'sketch.tab' : 'program.generatedC'), icon: 'code' },
        ]}
        value={isTyped ? 'code' : workbench.programTab}
        onChange={selectTab}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="layers"
        tone="danger"
        title={t('sketch.discard.title')}
        message={t('sketch.discard.message')}
        confirmLabel={t('sketch.discard.confirm')}
        onConfirm={discardSource}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
