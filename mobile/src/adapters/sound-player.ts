import { AppState } from 'react-native';
import type { AudioContext, GainNode, OscillatorNode } from 'react-native-audio-api';

import { createAudioContext } from './audio-context';

const TONE_GAIN = 0.06;
/** A few periods of a square wave sound like a contact closing. */
const CLICK_FREQUENCY_HZ = 700;
const CLICK_DURATION_SECONDS = 0.006;
/** Audio is rendered ahead of `currentTime`, which would cut off a click that starts at once. */
const CLICK_DELAY_SECONDS = 0.03;
const MAX_AUDIBLE_FREQUENCY_HZ = 20_000;

/** A running context keeps the audio hardware powered while it renders silence. */
const IDLE_TIMEOUT_MS = 10_000;

export interface SoundPlayer {
  /** Plays one square wave per frequency until the next call. An empty list is silence. */
  setTones: (frequenciesHz: readonly number[]) => void;
  playClick: () => void;
}

interface AudioOutput {
  context: AudioContext;
  gainNode: GainNode;
}

function createAudioOutput(): AudioOutput {
  const context = createAudioContext();
  const gainNode = context.createGain();
  gainNode.gain.value = TONE_GAIN;
  gainNode.connect(context.destination);
  return { context, gainNode };
}

export function createSoundPlayer(): SoundPlayer {
  // Created with the first tone: browsers allow audio only after a user gesture.
  let output: AudioOutput | undefined;
  const oscillators: OscillatorNode[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** On phones both calls run on a thread pool, so they are chained. They reject during a phone call. */
  function requestTransition(transition: 'resume' | 'suspend'): void {
    clearTimeout(idleTimer);
    lastTransition = lastTransition.then(() => Promise.allSettled([output?.context[transition]()]));
  }

  function scheduleSuspension(): void {
    // Timers stop in the background.
    if (AppState.currentState === 'background') requestTransition('suspend');
    else idleTimer = setTimeout(() => requestTransition('suspend'), IDLE_TIMEOUT_MS);
  }

  function startOscillator(frequencyHz: number, delaySeconds = 0): OscillatorNode {
    output ??= createAudioOutput();
    requestTransition('resume');
    const oscillator = output.context.createOscillator();
    oscillator.type = 'square';
    oscillator.frequency.value = frequencyHz;
    oscillator.connect(output.gainNode);
    oscillator.start(output.context.currentTime + delaySeconds);
    return oscillator;
  }

  return {
    playClick() {
      const oscillator = startOscillator(CLICK_FREQUENCY_HZ, CLICK_DELAY_SECONDS);
      oscillator.stop(oscillator.context.currentTime + CLICK_DELAY_SECONDS + CLICK_DURATION_SECONDS);
      if (oscillators.length === 0) scheduleSuspension();
    },
    setTones(frequenciesHz) {
      const audibleFrequenciesHz = frequenciesHz.filter((frequencyHz) => frequencyHz <= MAX_AUDIBLE_FREQUENCY_HZ);
      if (oscillators.length > 0 && audibleFrequenciesHz.length === 0) scheduleSuspension();
      for (const oscillator of oscillators.splice(audibleFrequenciesHz.length)) {
        oscillator.stop();
        oscillator.disconnect();
      }
      audibleFrequenciesHz.forEach((frequencyHz, index) => {
        if (index < oscillators.length) oscillators[index].frequency.value = frequencyHz;
        else oscillators.push(startOscillator(frequencyHz));
      });
    },
  };
}
