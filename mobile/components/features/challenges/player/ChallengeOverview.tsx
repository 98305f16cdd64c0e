import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Screen, ScreenFooter, ScreenHeader } from '@blinkbench/mobile/components/layout';
import { Banner, Confetti } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import type { ChallengeResult, ChallengeTestResult } from '../challenge-grader';
import { formatChallengeKind } from '../challenge-labels';
import type { WindowStatus } from '../challenge-schedule';
import { ResultView } from '../result/ResultView';
import { useBestScores } from '../useChallengeCatalog';
import { OverviewActions, ResetButton } from './OverviewActions';
import { AllowedParts, CircuitPreview, ProgramPreview, TestList } from './OverviewSections';
import type { PlayerScreenProps } from './player-props';
import { WindowBanner } from './WindowBanner';

const RESULT_SCROLL_MARGIN = 12;

interface ChallengeOverviewProps extends PlayerScreenProps {
  windowStatus: WindowStatus;
  isReadOnly: boolean;
  onOpenEditor: (testToReplay?: ChallengeTestResult) => void;
}

/** The goal and the allowed parts, followed by the tests or by the result of a submission. */
export function ChallengeOverview(props: ChallengeOverviewProps): ReactElement {
  const { challenge, attempt, work, submission, windowStatus, isReadOnly, onOpenEditor, onBack } = props;
  const { t } = useTranslation('challenges');
  const isWide = useIsWideLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedResultRef = useRef<ChallengeResult>(undefined);
  const bestScore = useBestScores(attempt?.startedAt).get(challenge.id);
  const result = submission.isResultCurrent ? submission.result : undefined;
  const columnClass = isWide ? 'flex-1 gap-4' : 'gap-4';

  // The banner at the top explains why the challenge has become read-only.
  useEffect(() => {
    if (isReadOnly) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isReadOnly]);

  function revealNewResult({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isWide || !result || revealedResultRef.current === result) return;
    revealedResultRef.current = result;
    scrollViewRef.current?.scrollTo({ y: layout.y - RESULT_SCROLL_MARGIN });
  }

  return (
    <Screen>
      <ScreenHeader
        title={challenge.title}
        subtitle={formatChallengeKind(challenge, t)}
        trailing={
          <View className="flex-row items-center gap-1">
            {attempt?.timer}
            {work.isEdited && !isReadOnly && <ResetButton onReset={work.resetCircuit} />}
          </View>
        }
        onBack={onBack}
      />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerClassName={`w-full max-w-[1040px] self-center px-5 py-4 ${isWide ? 'flex-row items-start gap-8' : 'gap-4'}`}
      >
        <View className={columnClass}>
          <WindowBanner challenge={challenge} status={windowStatus} />
          {attempt?.hasEnded && (
            <Banner tone="warning" icon="lock" title={t('attemptEnded.title')} message={t('attemptEnded.message')} />
          )}
          <Markdown
            source={`**${t('goal')}:** ${challenge.body}`}
            className="gap-2"
            textClassName="text-body text-muted"
          />
          <AllowedParts partTypes={challenge.allowedParts} />
          {!result && <TestList challenge={challenge} bestScore={bestScore} />}
        </View>
        {/* The key makes a new result report its layout. */}
        <View key={result ? 'result' : 'work'} className={columnClass} onLayout={revealNewResult}>
          {result && <ResultView result={result} onWatch={isReadOnly ? undefined : onOpenEditor} />}
          {(!result || isReadOnly) && <CircuitPreview circuit={work.circuit} />}
          {isReadOnly && <ProgramPreview program={work.circuit.program} />}
        </View>
      </ScrollView>
      <ScreenFooter>
        <OverviewActions {...props} result={result} onOpenEditor={() => onOpenEditor()} />
      </ScreenFooter>
      {result?.isPassed && <Confetti />}
    </Screen>
  );
}
