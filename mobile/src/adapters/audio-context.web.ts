/** react-native-audio-api implements this browser API on phones, so the web bundle needs none of it. */
export function createAudioContext(): AudioContext {
  return new AudioContext();
}
