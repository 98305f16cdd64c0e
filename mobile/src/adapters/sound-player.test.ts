import { AppState } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import { createSoundPlayer } from './sound-player';

const context = {
  state: 'suspended',
  resume: vi.fn(async () => void (context.state = 'running')),
  suspend: vi.fn(async () => void (context.state = 'suspended')),
  createGain: () => ({ gain: {}, connect() {} }),
  createOscillator: () => ({ frequency: {}, connect() {}, disconnect() {}, start() {}, stop() {} }),
};

vi.mock('react-native', () => ({ AppState: {} }));
vi.mock('./audio-context', () => ({ createAudioContext: () => context }));

beforeEach(() => {
  AppState.currentState = 'active';
  vi.useFakeTimers().clearAllMocks();
  return () => vi.useRealTimers();
});

async function playSteps(...steps: [frequenciesHz: number[], durationMs: number][]) {
  const player = createSoundPlayer();
  const states = [];
  for (const [frequenciesHz, durationMs] of steps) {
    player.setTones(frequenciesHz);
    await vi.advanceTimersByTimeAsync(durationMs);
    states.push(context.state);
  }
  return states;
}

it('keeps the output running through a rest in a melody', async () => {
  await playSteps([[440], 100], [[], 1000], [[880], 60_000]);
  expect(context.suspend).not.toHaveBeenCalled();
});

it('suspends the output after a long silence, and resumes it for the next tone', async () => {
  expect(await playSteps([[440], 100], [[], 60_000], [[880], 0])).toEqual(['running', 'suspended', 'running']);
});

it('suspends the output without a timer in the background', async () => {
  AppState.currentState = 'background';
  expect(await playSteps([[440], 100], [[], 0])).toEqual(['running', 'suspended']);
});

it('plays the next tone after the system refused the output', async () => {
  context.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  expect((await playSteps([[440], 100], [[], 100], [[880], 0])).at(-1)).toBe('running');
});
