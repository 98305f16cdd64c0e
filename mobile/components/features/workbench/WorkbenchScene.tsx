import { SceneSheet, SceneView } from '@blinkbench/mobile/components/features/scenes';
import { IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSceneSetup, useSchematic } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';

interface WorkbenchSceneProps {
  workbench: WorkbenchState;
  /** `none` also keeps the learner from dragging anything in the scene, and `all` offers its sheet. */
  access?: 'none' | 'drag' | 'all';
  tools?: ReactNode;
  /** A button after the readouts during a run. */
  runButton?: ReactNode;
}

function openSceneSheet({ editorStore }: WorkbenchState): void {
  editorStore.setState({ isSceneSheetOpen: true });
}

export function WorkbenchScene({
  workbench,
  access = 'all',
  tools,
  runButton,
}: WorkbenchSceneProps): ReactElement | null {
  const { t } = useTranslation('scenes');
  const schematic = useSchematic(workbench);
  const setup = useSceneSetup(workbench);
  if (!setup) return null;
  const sheetButton = access === 'all' && (
    <IconButton
      variant="outline"
      icon="settings"
      label={t('actions.change')}
      onPress={() => openSceneSheet(workbench)}
    />
  );
  return (
    <SceneView
      setup={setup}
      schematic={schematic}
      controller={workbench.controller}
      isCircuitVisible={workbench.isWide}
      isLocked={access === 'none'}
      tools={tools}
      trailing={workbench.status === 'stopped' ? sheetButton : runButton}
      onStartInputsChange={(inputs) => workbench.editCircuit({ scene: { ...setup, inputs } })}
    />
  );
}

/** Rendered once the circuit has more than its board. */
export function AddSceneButton({ workbench }: { workbench: WorkbenchState }): ReactElement | null {
  const { t } = useTranslation('scenes');
  const hasParts = useStore(workbench.history, ({ value }) => value.components.length > 1);
  if (!hasParts || workbench.hasScene || workbench.status !== 'stopped' || workbench.problems.openProblem) return null;
  return (
    <IconButton
      variant="outline"
      icon="image"
      label={t('actions.add')}
      style={SHADOWS.soft}
      onPress={() => openSceneSheet(workbench)}
    />
  );
}

export function WorkbenchSceneSheet({
  workbench,
  isSceneFixed,
}: {
  workbench: WorkbenchState;
  isSceneFixed: boolean;
}): ReactElement {
  const schematic = useSchematic(workbench);
  return (
    <SceneSheet
      setup={useSceneSetup(workbench)}
      schematic={schematic}
      isSceneFixed={isSceneFixed}
      onChange={(scene) => {
        workbench.editCircuit({ scene });
        workbench.setSceneInFront(true);
      }}
      onClose={() => workbench.editorStore.setState({ isSceneSheetOpen: false })}
    />
  );
}
