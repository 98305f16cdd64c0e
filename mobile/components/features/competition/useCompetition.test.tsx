import { flushDeferredWrites } from '@blinkbench/mobile/src/services/deferred-writes';
import { guestPartition } from '@blinkbench/mobile/src/stores/session.store';
import { act, renderHook } from '@testing-library/react-native';

import { useCompetition } from './useCompetition';

afterEach(() => jest.mocked(Date.now).mockRestore());

it('keeps an expired attempt closed when the clock is set back', async () => {
  const startMs = Date.now();
  const clock = jest.spyOn(Date, 'now');
  const { result, rerender, unmount } = renderHook(useCompetition);
  await act(async () => result.current.startAttempt());
  expect(result.current.isRunning).toBe(true);
  clock.mockReturnValue(startMs + 3 * 3_600_000);
  rerender(undefined);
  unmount();
  await flushDeferredWrites();

  clock.mockReturnValue(startMs + 60_000);
  await guestPartition.load();
  expect(renderHook(useCompetition).result.current.isRunning).toBe(false);
});
