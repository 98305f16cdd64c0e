import { EditorButton } from '@blinkbench/mobile/components/features/code-editor';
import { EepromSheet } from '@blinkbench/mobile/components/features/debugger';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

/** The code editor's buttons for the sketch's parts and, while it holds bytes, for the EEPROM. */
export function SketchTools({ workbench }: { workbench: WorkbenchState }): ReactElement {
  const { t } = useTranslation('workbench');
  const { controller, editorStore } = workbench;
  const [isEepromOpen, setIsEepromOpen] = useState(false);
  const hasEepromBytes = useStore(controller.store, ({ eepromBytes }) => eepromBytes.length > 0);
  return (
    <>
      {hasEepromBytes && (
        <EditorButton icon="database" label={t('debugger:tools.eeprom.title')} onPress={() => setIsEepromOpen(true)} />
      )}
      {workbench.shouldProposeParts && (
        <EditorButton
          icon="tool"
          label={t('partProposal.request')}
          onPress={() => editorStore.setState({ proposalTrigger: 'requested' })}
        />
      )}
      {isEepromOpen && <EepromSheet controller={controller} onClose={() => setIsEepromOpen(false)} />}
    </>
  );
}
