import { AudioContext, AudioManager } from 'react-native-audio-api';

export function createAudioContext(): AudioContext {
  // The library's default iOS session stops the audio of other apps, such as a video that the learner is following.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] });
  return new AudioContext();
}
