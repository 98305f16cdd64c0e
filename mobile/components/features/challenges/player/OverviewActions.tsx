import { Button, ConfirmDialog, IconButton } from '@blinkbench/mobile/components/ui';
import { useSaveToBuild } from '@blinkbench/mobile/src/hooks/useSaveToBuild';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import type { ChallengeResult } from '../challenge-grader';
import type { PlayerScreenProps } from './player-props';

interface OverviewActionsProps extends PlayerScreenProps {
  result: ChallengeResult | undefined;
  isReadOnly: boolean;
  onOpenEditor: () => void;
}

/** The buttons of the overview's footer. */
export function OverviewActions({
  challenge,
  work,
  submission,
  result,
  isReadOnly,
  nextAction,
  onOpenEditor,
}: OverviewActionsProps): ReactElement {
  const { t } = useTranslation('challenges', 'actions');
  const { saveToBuild } = useSaveToBuild(challenge.title, work.circuit);

  if (submission.isGrading) return <Button isLoading className="flex-1" label={t('grading')} />;
  if (isReadOnly) {
    return (
      <>
        {work.isEdited && <Button variant="outline" className="shrink" label={t('saveCopy')} onPress={saveToBuild} />}
        <Button disabled className="grow" icon="lock" label={t('submit')} />
      </>
    );
  }
  if (result?.isPassed) {
    return (
      <>
        <Button variant="outline" label={t('edit')} onPress={onOpenEditor} />
        <Button
          className="flex-1"
          trailingIcon="arrow-right"
          label={nextAction.label}
          onPress={() => nextAction.onPress()}
        />
      </>
    );
  }
  if (result) return <Button className="flex-1" icon="tool" label={t('fix')} onPress={onOpenEditor} />;
  return (
    <>
      <Button variant="outline" label={t('submit')} onPress={submission.submitCircuit} />
      <Button className="flex-1" icon="tool" label={t(work.isEdited ? 'resume' : 'start')} onPress={onOpenEditor} />
    </>
  );
}

export function ResetButton({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('challenges', 'reset');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="rotate-ccw" label={t('action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        tone="danger"
        icon="rotate-ccw"
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={onReset}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
