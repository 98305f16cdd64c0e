import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import { defineDeviceDeclaration } from './support/device-declaration';
import { defineRequiredCall } from './support/required-call';
import { encodeSegments, SEGMENT_FONT } from './support/segment-font';

export const TM1637_DISPLAY_LIBRARY: ArduinoLibrary = {
  headers: ['TM1637Display.h'],
  macros: Object.fromEntries([...'ABCDEFG', 'DP'].map((name, index) => [`SEG_${name}`, String(1 << index)])),
  functions: [
    {
      signature: 'uint8_t __getDigitSegments(uint8_t digit)',
      isIdempotent: true,
      run: (call) => encodeSegments(SEGMENT_FONT[(call.getNumber(0) % 16).toString(16)], 'abcdefg'),
    },
    defineDeviceDeclaration('void __declareClockDisplay(uint8_t clockPin, uint8_t dataPin)', (call) => ({
      partTypes: ['clockDisplay'],
      pins: { clk: call.getNumber(0), dio: call.getNumber(1) },
    })),
    defineRequiredCall('__requireDigitBrightness', {
      methodName: 'TM1637Display::setBrightness',
      callText: 'setBrightness(7)',
      position: 'setup',
    }),
  ],
  source: `
class TM1637Display {
 public:
  TM1637Display(uint8_t clkPin, uint8_t dioPin, unsigned int bitDelayUs = 100)
      : clockPin(clkPin), dataPin(dioPin), bitDelayUs(bitDelayUs) {
    __declareClockDisplay(clockPin, dataPin);
    pinMode(clockPin, INPUT);
    pinMode(dataPin, INPUT);
  }

  // Takes effect with the next digits.
  void setBrightness(uint8_t level, bool isOn = true) { control = (level & 7) | isOn << 3; }
  void setSegments(const uint8_t segments[], uint8_t length = 4, uint8_t position = 0) {
    if (control == 0) __requireDigitBrightness(this);
    sendCommand(0x40, NULL, 0);
    sendCommand(0xC0 | (position & 3), segments, length);
    sendCommand(0x80 | control, NULL, 0);
  }
  void clear() {
    uint8_t segments[4] = {};
    setSegments(segments);
  }
  void showNumberDec(int value, bool hasLeadingZeros = false, uint8_t length = 4, uint8_t position = 0) {
    showNumberDecEx(value, 0, hasLeadingZeros, length, position);
  }
  void showNumberDecEx(int value, uint8_t dots = 0, bool hasLeadingZeros = false, uint8_t length = 4, uint8_t position = 0) {
    showDigits(value < 0 ? -(uint16_t)value : value, 10, value < 0, dots, hasLeadingZeros, length, position);
  }
  void showNumberHexEx(uint16_t value, uint8_t dots = 0, bool hasLeadingZeros = false, uint8_t length = 4, uint8_t position = 0) {
    showDigits(value, 16, false, dots, hasLeadingZeros, length, position);
  }
  static uint8_t encodeDigit(uint8_t digit) { return __getDigitSegments(digit); }

 private:
  uint8_t clockPin, dataPin, control = 0;
  unsigned int bitDelayUs;

  void showDigits(uint16_t value, uint8_t base, bool needsSign, uint8_t dots, bool hasLeadingZeros, uint8_t length, uint8_t position) {
    uint8_t segments[4];
    length = min(length, 4);
    for (int8_t index = length - 1; index >= 0; index--, value /= base) {
      segments[index] = value > 0 || hasLeadingZeros || index == length - 1 ? encodeDigit(value % base) : 0;
      if (value == 0 && needsSign) segments[index] = SEG_G;
      needsSign = needsSign && value > 0;
      segments[index] |= dots << index & SEG_DP;
    }
    setSegments(segments, length, position);
  }

  // Both lines are open-drain.
  void setLine(uint8_t pin, bool isHigh) {
    pinMode(pin, isHigh ? INPUT : OUTPUT);
    delayMicroseconds(bitDelayUs);
  }
  void sendBit(bool value) {
    setLine(clockPin, LOW);
    setLine(dataPin, value);
    setLine(clockPin, HIGH);
  }
  void sendCommand(uint8_t command, const uint8_t *bytes, uint8_t count) {
    setLine(dataPin, LOW);
    for (int16_t byteIndex = -1; byteIndex < count; byteIndex++) {
      // The ninth bit releases the line for the acknowledgement.
      for (uint16_t bits = 0x100 | (byteIndex < 0 ? command : bytes[byteIndex]); bits > 0; bits >>= 1) sendBit(bits & 1);
    }
    sendBit(LOW);
    setLine(dataPin, HIGH);
  }
};`,
};
