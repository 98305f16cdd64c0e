import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import {
  blockRepeatTap,
  BottomSheet,
  Button,
  Card,
  ConfirmDialog,
  FadeIn,
  IconButton,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { StepWorkState } from '../useStepWork';

const FAILURE_COUNT_FOR_SOLUTION = 3;

interface StepHelpProps extends StepWorkState {
  hints: string[];
  solution: ReactNode;
  /** Shows the button as an icon. */
  isCompact?: boolean;
  /** Whether the solution replaces only the program of a circuit. */
  keepsWiring?: boolean;
  onUseSolution: () => void;
  onReset: () => void;
}

/** The Hint button, and its sheet: hints one at a time, the solution after repeated failure, and a reset. */
export function StepHelp({
  hints,
  solution,
  isCompact = false,
  keepsWiring = false,
  work,
  updateWork,
  onUseSolution,
  onReset,
}: StepHelpProps): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const [view, setView] = useState<'hints' | 'solution' | 'reset'>();
  const remainingFailureCount = FAILURE_COUNT_FOR_SOLUTION - work.failureCount;
  const isSolutionLocked = remainingFailureCount > 0 && !work.isPassed;
  const hintCount = Math.max(1, work.hintCount);
  const HintButton = isCompact ? IconButton : Button;

  function closeView(): void {
    setView(undefined);
  }

  function closeViewAfter(action: () => void): void {
    action();
    closeView();
  }

  return (
    <>
      <HintButton
        variant={isCompact ? 'outline' : 'tint'}
        {...(!isCompact && { size: 'sm', className: 'px-3' })}
        icon="help-circle"
        label={t('help.hint')}
        onPress={() => setView('hints')}
      />
      <BottomSheet
        isOpen={view === 'hints' || view === 'solution'}
        title={t(view === 'solution' ? 'help.solution' : 'help.title')}
        onClose={closeView}
      >
        {view === 'solution' ? (
          <>
            {solution}
            <Button label={t('help.useSolution')} onPress={() => closeViewAfter(onUseSolution)} />
            <Text variant="caption" className="text-center">
              {t(keepsWiring ? 'help.useProgramNote' : 'help.useSolutionNote')}
            </Text>
          </>
        ) : (
          <>
            {hints.slice(0, hintCount).map((hint, index) => (
              <FadeIn key={index}>
                <Card tone="warning" className="gap-1 rounded-panel p-3.5">
                  <Text variant="overline" className="text-warning-ink">
                    {t('help.hintPosition', { number: index + 1, total: hints.length })}
                  </Text>
                  <Markdown source={hint} textClassName="text-ink" />
                </Card>
              </FadeIn>
            ))}
            {hintCount < hints.length && (
              <Button
                label={t('help.nextHint')}
                onPress={() => {
                  blockRepeatTap();
                  updateWork({ hintCount: hintCount + 1 });
                }}
              />
            )}
            <Button
              variant="tint"
              icon={isSolutionLocked ? 'lock' : 'eye'}
              label={t('help.showSolution')}
              disabled={isSolutionLocked}
              onPress={() => setView('solution')}
            />
            {isSolutionLocked && (
              <Text variant="caption" className="text-center">
                {t('help.solutionLocked', { count: remainingFailureCount })}
              </Text>
            )}
            <Button
              variant="ghost"
              size="sm"
              icon="rotate-ccw"
              label={t('help.reset')}
              onPress={() => setView('reset')}
            />
          </>
        )}
      </BottomSheet>
      <ConfirmDialog
        isOpen={view === 'reset'}
        icon="rotate-ccw"
        tone="danger"
        title={t('help.resetTitle')}
        message={t('help.resetMessage')}
        confirmLabel={t('help.reset')}
        onConfirm={() => closeViewAfter(onReset)}
        onClose={closeView}
      />
    </>
  );
}
