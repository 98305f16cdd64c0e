import { TaskInstructions } from '@blinkbench/mobile/components/features/goals';
import type { RunStatus } from '@blinkbench/mobile/components/features/simulation';
import { Workbench, WorkbenchViewRouter, type WorkbenchHandle } from '@blinkbench/mobile/components/features/workbench';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useRef, type ReactElement } from 'react';

import type { ChallengeTestResult } from '../challenge-grader';
import { formatChallengeKind } from '../challenge-labels';
import type { PlayerScreenProps } from './player-props';
import { SubmitPanel } from './SubmitPanel';

interface ChallengeEditorProps extends PlayerScreenProps {
  /** The failed test whose inputs are replayed when the editor opens. */
  replayedTest: ChallengeTestResult | undefined;
}

export function ChallengeEditor({
  challenge,
  attempt,
  work,
  submission,
  replayedTest,
  onBack,
}: ChallengeEditorProps): ReactElement {
  const { t } = useTranslation();
  const workbenchRef = useRef<WorkbenchHandle>(null);
  const { saveToBuild } = useSaveToBuild(challenge.title, work.circuit);

  useEffect(() => {
    if (replayedTest?.replay) workbenchRef.current?.replay(replayedTest.replay);
  }, [replayedTest]);

  // The key folds the panel when a run starts, which uncovers the circuit.
  const renderGoalPanel = (status: RunStatus): ReactElement => (
    <SubmitPanel
      key={status}
      challenge={challenge}
      failedTest={replayedTest ?? submission.result?.testResults.find(({ isPassed }) => !isPassed)}
      isRunning={status !== 'stopped'}
      timer={attempt?.timer}
      onSubmit={() => {
        submission.submitCircuit();
        onBack();
      }}
    />
  );

  return (
    <WorkbenchViewRouter>
      {(viewProps) => (
        <Workbench
          key={work.externalRevision}
          {...viewProps}
          ref={workbenchRef}
          title={challenge.title}
          subtitle={formatChallengeKind(challenge, t)}
          initialCircuit={work.circuit}
          task={{
            allowedParts: challenge.allowedParts,
            areFixesEnabled: false,
            hasWiringHelp: false,
            instructions: <TaskInstructions source={challenge.body} />,
            renderGoalPanel,
          }}
          onChange={work.editCircuit}
          onSave={saveToBuild}
          onBack={onBack}
        />
      )}
    </WorkbenchViewRouter>
  );
}
