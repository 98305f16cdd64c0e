import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import type { ChallengeParamList } from '@blinkbench/mobile/src/navigation/routes';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import type { ChallengeTestResult } from '../challenge-grader';
import { getWindowStatus } from '../challenge-schedule';
import { ChallengeEditor } from './ChallengeEditor';
import { ChallengeOverview } from './ChallengeOverview';
import type { ChallengePlayerProps } from './player-props';
import { useChallengeWork } from './useChallengeWork';
import { useSubmission } from './useSubmission';

const Stack = createNativeStackNavigator<ChallengeParamList>();

/** A challenge's overview, and above it the editor, whose route exists only while submissions are accepted. */
export function ChallengePlayer(props: ChallengePlayerProps): ReactElement {
  const { challenge, attempt } = props;
  const attemptStartedAt = attempt?.startedAt ?? null;
  const work = useChallengeWork(challenge, attemptStartedAt);
  const submission = useSubmission(challenge, work.circuit, attemptStartedAt);
  const windowStatus = useClockValue((nowMs) => getWindowStatus(challenge, nowMs));
  const [replayedTest, setReplayedTest] = useState<ChallengeTestResult>();
  const isReadOnly = windowStatus !== 'open' || Boolean(attempt?.hasEnded);
  // The wide layout shows both views, so going back from the code route would change nothing.
  const isCodeViewFirst = !useIsWideLayout() && challenge.task === 'code';
  const screenProps = { ...props, work, submission };

  return (
    // A swipe back would compete with dragging on the canvas.
    <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false, title: challenge.title }}>
      <Stack.Screen name="overview">
        {({ navigation }) => (
          <ChallengeOverview
            {...screenProps}
            windowStatus={windowStatus}
            isReadOnly={isReadOnly}
            onOpenEditor={(testToReplay) => {
              setReplayedTest(testToReplay);
              navigation.navigate('editor', { screen: isCodeViewFirst && !testToReplay ? 'code' : 'circuit' });
            }}
          />
        )}
      </Stack.Screen>
      {!isReadOnly && (
        <Stack.Screen name="editor">
          {({ navigation }) => (
            <ChallengeEditor {...screenProps} replayedTest={replayedTest} onBack={() => navigation.popTo('overview')} />
          )}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
