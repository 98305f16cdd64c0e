import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { LineLog } from './line-log';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('logs only the lines that were written', async () => {
  const log = new LineLog({ send: async (line) => line === 'F', onLine: vi.fn() });
  await log.sendLine('F');
  await log.sendLine('B');
  vi.runAllTimers();
  expect(log.store.getState().entries).toMatchObject([{ direction: 'sent', text: 'F' }]);
});

it('keeps the latest 200 lines of a burst, and publishes it in two updates', () => {
  const onLine = vi.fn();
  const onUpdate = vi.fn();
  const log = new LineLog({ send: vi.fn(), onLine });
  log.store.subscribe(onUpdate);
  log.recordReceivedLines();
  for (let index = 1; index <= 5000; index++) onLine.mock.calls[0][0](String(index));
  vi.runAllTimers();
  const { entries } = log.store.getState();
  expect([entries.length, entries[0].text, entries[199].text]).toEqual([200, '4801', '5000']);
  expect(onUpdate).toHaveBeenCalledTimes(2);
});

it('keeps the lines of each device apart', async () => {
  const log = new LineLog({ send: async () => true, onLine: vi.fn() });
  log.selectDevice('first');
  await log.sendLine('F');
  log.selectDevice('second');
  expect(log.store.getState().entries).toEqual([]);
  await log.sendLine('B');
  log.selectDevice('first');
  vi.runAllTimers();
  expect(log.store.getState().entries).toMatchObject([{ text: 'F' }]);
});
