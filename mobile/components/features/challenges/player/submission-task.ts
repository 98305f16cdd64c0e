import { runTask, type Task } from '@blinkbench/engine/grading';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { AppState } from 'react-native';

/**
 * Runs `task` in time slices, and the rest of it at once if the app goes to the background: timers stop there, and the
 * system may end the process before the submission is saved.
 */
export function runSubmissionTask<Result>(task: Task<Result>, onResult: (result: Result) => void): void {
  const cancelSlices = scheduleTask(task, completeTask);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') completeTask(runTask(task));
  });

  function completeTask(result: Result): void {
    cancelSlices();
    subscription.remove();
    onResult(result);
  }
}
