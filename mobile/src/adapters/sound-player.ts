import type { GainNode, OscillatorNode } from 'react-native-audio-api';

import { AudioContext } from './audio-context';

const TONE_GAIN = 0.06;
const MAX_AUDIBLE_FREQUENCY_HZ = 20_000;

export interface SoundPlayer {
  /** Plays one square wave per frequency until the next call. An empty list is silence. */
  setTones: (frequenciesHz: readonly number[]) => void;
}

interface AudioOutput {
  context: AudioContext;
  gainNode: GainNode;
}

function createAudioOutput(): AudioOutput {
  const context = new AudioContext();
  const gainNode = context.createGain();
  gainNode.gain.value = TONE_GAIN;
  gainNode.connect(context.destination);
  return { context, gainNode };
}

export function createSoundPlayer(): SoundPlayer {
  // Created with the first tone: browsers allow audio only after a user gesture.
  let output: AudioOutput | undefined;
  const oscillators: OscillatorNode[] = [];

  function startOscillator(frequencyHz: number): OscillatorNode {
    output ??= createAudioOutput();
    if (output.context.state === 'suspended') void output.context.resume();
    const oscillator = output.context.createOscillator();
    oscillator.type = 'square';
    oscillator.frequency.value = frequencyHz;
    oscillator.connect(output.gainNode);
    oscillator.start();
    return oscillator;
  }

  return {
    setTones(frequenciesHz) {
      const audibleFrequenciesHz = frequenciesHz.filter((frequencyHz) => frequencyHz <= MAX_AUDIBLE_FREQUENCY_HZ);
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
