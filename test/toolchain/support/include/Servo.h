// The interface of the Servo library, which Debian's Arduino core lacks. A sketch that uses it compiles but cannot link.
#pragma once
#include <stdint.h>

class Servo {
 public:
  uint8_t attach(int pin);
  uint8_t attach(int pin, int minPulseUs, int maxPulseUs);
  void detach();
  void write(int angle);
  void writeMicroseconds(int pulseUs);
  int read();
  int readMicroseconds();
  bool attached();
};
