import type { ArduinoLibrary } from '../simulation/library/arduino-library';

export const BOUNCE_LIBRARY: ArduinoLibrary = {
  headers: ['Bounce2.h'],
  source: `
class Bounce {
 public:
  Bounce() {}
  Bounce(uint8_t inputPin, unsigned long newIntervalMs) : intervalMs(newIntervalMs) { attach(inputPin); }
  void attach(int inputPin) {
    level = rawLevel = digitalRead(pin = inputPin);
    rawChangeMs = millis();
  }
  void attach(int inputPin, int mode) {
    pinMode(inputPin, mode);
    attach(inputPin);
  }
  void interval(uint16_t newIntervalMs) { intervalMs = newIntervalMs; }
  int getPin() const { return pin; }

  // Accepts a level once it has been steady for the interval.
  bool update() {
    bool newLevel = digitalRead(pin);
    isChanged = newLevel == rawLevel && newLevel != level && millis() - rawChangeMs >= intervalMs;
    if (newLevel != rawLevel) rawChangeMs = millis();
    rawLevel = newLevel;
    if (!isChanged) return false;
    level = newLevel;
    previousDurationMs = currentDuration();
    changeMs = millis();
    return true;
  }
  bool read() const { return level; }
  bool changed() const { return isChanged; }
  bool rose() const { return isChanged && level; }
  bool fell() const { return isChanged && !level; }
  bool risingEdge() const { return rose(); }
  bool fallingEdge() const { return fell(); }
  unsigned long currentDuration() const { return millis() - changeMs; }
  unsigned long duration() const { return currentDuration(); }
  unsigned long previousDuration() const { return previousDurationMs; }

 private:
  uint8_t pin = 0;
  bool level = LOW, rawLevel = LOW, isChanged = false;
  uint16_t intervalMs = 10;
  unsigned long rawChangeMs = 0, changeMs = 0, previousDurationMs = 0;
};

namespace Bounce2 {
class Button : public Bounce {
 public:
  void setPressedState(bool level) { pressedLevel = level; }
  bool getPressedState() const { return pressedLevel; }
  bool isPressed() const { return read() == pressedLevel; }
  bool pressed() const { return changed() && isPressed(); }
  bool released() const { return changed() && !isPressed(); }

 private:
  bool pressedLevel = HIGH;
};
}`,
};
