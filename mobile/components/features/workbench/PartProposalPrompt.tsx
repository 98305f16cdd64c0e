import type { Schematic } from '@blinkbench/engine/circuit';
import type { Task } from '@blinkbench/engine/grading';
import { proposeParts, type PartProposal } from '@blinkbench/engine/inference';
import { hasPastedCode, ProposalSheet } from '@blinkbench/mobile/components/features/part-proposal';
import type { RunnableCircuit, SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { hideToast, showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useCircuit } from './useCircuit';
import type { WorkbenchState } from './useWorkbench';

/** A pasted sketch with an error gets its proposal at the first such pause in typing at which it compiles. */
const RETRY_DELAY_MS = 1500;

interface PartProposalPromptProps {
  workbench: WorkbenchState;
  onFitView: () => void;
}

/** Returns null if the sketch does not compile. */
function* findProposals({ runCache }: SimulationController, circuit: RunnableCircuit): Task<PartProposal[] | null> {
  const compilation = yield* runCache.compileInSteps(circuit.program, circuit);
  return compilation.program && (yield* proposeParts(circuit, compilation));
}

function PendingProposal({ workbench, onFitView }: PartProposalPromptProps): ReactElement | null {
  const { t } = useTranslation('workbench');
  const { controller, editorStore } = workbench;
  const circuit = useCircuit(workbench);
  const [firstCircuit] = useState(circuit);
  const [inference, setInference] = useState<{ circuit: RunnableCircuit; proposals: PartProposal[] }>();
  const closeProposal = (): void => editorStore.setState({ proposalTrigger: null });

  const handleResult = useEffectEvent((proposals: PartProposal[] | null) => {
    if (proposals?.length) {
      Keyboard.dismiss();
      hideToast();
      return setInference({ circuit, proposals });
    }
    const isRequested = editorStore.getState().proposalTrigger === 'requested';
    if (isRequested) showToast({ message: t(proposals ? 'partProposal.nothingMissing' : 'partProposal.hasErrors') });
    if (isRequested || proposals) closeProposal();
  });
  useEffect(
    () =>
      scheduleTask(
        findProposals(controller, circuit),
        (result) => handleResult(result),
        circuit === firstCircuit ? 0 : RETRY_DELAY_MS,
      ),
    [circuit, controller, firstCircuit],
  );

  function applySchematic(schematic: Schematic): void {
    closeProposal();
    workbench.editCircuit(schematic);
    if (workbench.isCodeInFront) workbench.setCodeVisible(false);
    requestAnimationFrame(onFitView);
    showToast({
      tone: 'accent',
      message: t('partProposal.built'),
      action: { label: t('common:actions.undo'), onPress: workbench.undo },
    });
  }

  if (inference?.circuit !== circuit) return null;
  return (
    <ProposalSheet
      proposals={inference.proposals}
      schematic={circuit}
      onBuild={applySchematic}
      onClose={closeProposal}
    />
  );
}

/** Proposes the missing parts of a typed sketch after a paste or an import, and on request. */
export function PartProposalPrompt(props: PartProposalPromptProps): ReactElement | null {
  const { history, editorStore } = props.workbench;
  const proposalTrigger = useStore(editorStore, (state) => state.proposalTrigger);

  useEffect(() => {
    // Undo and redo restore one of these.
    const seenPrograms = new WeakSet([history.getState().value.program]);
    return history.subscribe(({ value: { program } }, previousState) => {
      if (typeof program.source !== 'string') editorStore.setState({ proposalTrigger: null });
      if (seenPrograms.has(program)) return;
      seenPrograms.add(program);
      if (hasPastedCode(previousState.value.program, program)) editorStore.setState({ proposalTrigger: 'automatic' });
    });
  }, [editorStore, history]);

  return proposalTrigger && <PendingProposal key={proposalTrigger} {...props} />;
}
