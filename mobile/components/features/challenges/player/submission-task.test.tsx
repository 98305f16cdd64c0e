import { AppState } from 'react-native';

import { runSubmissionTask } from './submission-task';

function* computeScore() {
  yield;
  return 75;
}

it.each([
  ['before any timer fires when the app goes to the background', 'background', [[75]]],
  ['in time slices while the app is only inactive', 'inactive', []],
] as const)('grades a submission once, %s', (_name, appState, expectedEarlyCalls) => {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const onResult = jest.fn();
  runSubmissionTask(computeScore(), onResult);

  addEventListener.mock.lastCall![1](appState);
  expect(onResult.mock.calls).toEqual(expectedEarlyCalls);
  jest.runAllTimers();
  expect(onResult.mock.calls).toEqual([[75]]);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
