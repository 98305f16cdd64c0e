import type { ArduinoLibrary } from '../simulation/library/arduino-library';

const NOTE_NAMES = 'C CS D DS E F FS G GS A AS B'.split(' ');
/** In semitones above C0. The library names the notes from B0 to D♯8. */
const Semitone = { First: 11, A4: 57, Last: 99 };

const NOTE_MACROS = Array.from({ length: Semitone.Last + 1 }, (_, semitone) => [
  `NOTE_${NOTE_NAMES[semitone % 12]}${Math.floor(semitone / 12)}`,
  String(Math.round(440 * 2 ** ((semitone - Semitone.A4) / 12))),
]).slice(Semitone.First);

export const TONE_CLASS_LIBRARY: ArduinoLibrary = {
  headers: ['Tone.h'],
  source: `
${NOTE_MACROS.map(([name, frequencyHz]) => `#define ${name} ${frequencyHz}`).join('\n')}

class Tone {
 public:
  void begin(uint8_t tonePin) { pinMode(pin = tonePin, OUTPUT); }
  // Without a duration, it plays until it is stopped.
  void play(uint16_t frequencyHz, uint32_t newDurationMs = 0) {
    startMs = millis();
    isStarted = true;
    tone(pin, frequencyHz, durationMs = newDurationMs);
  }
  void stop() {
    isStarted = false;
    noTone(pin);
  }
  bool isPlaying() { return isStarted && (durationMs == 0 || millis() - startMs < durationMs); }

 private:
  uint8_t pin = 0;
  bool isStarted = false;
  uint32_t startMs = 0, durationMs = 0;
};`,
};
