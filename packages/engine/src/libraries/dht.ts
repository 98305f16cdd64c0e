import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import { defineRequiredCall } from './support/required-call';

export const DHT_LIBRARY: ArduinoLibrary = {
  headers: ['DHT.h'],
  functions: [
    defineRequiredCall('__requireDhtBegin', { methodName: 'DHT::begin', callText: 'begin()', position: 'setup' }),
  ],
  source: `
#include <__DhtBus.h>

const uint8_t DHT11 = 11;
const uint8_t DHT12 = 12;
const uint8_t DHT21 = 21;
const uint8_t DHT22 = 22;
const uint8_t AM2301 = 21;

class DHT {
 public:
  DHT(uint8_t pin, uint8_t type, uint8_t unusedCount = 6) : bus(pin, type >= DHT21) {}
  void begin(uint8_t releaseDelayUs = 55) {
    pinMode(bus.dataPin, INPUT_PULLUP);
    releaseUs = releaseDelayUs;
    readMs = millis() - INTERVAL_MS;
  }

  float readTemperature(bool isFahrenheit = false, bool force = false) {
    if (!read(force)) return NAN;
    float celsius = bus.getCelsius();
    return isFahrenheit ? convertCtoF(celsius) : celsius;
  }
  float readHumidity(bool force = false) { return read(force) ? bus.getHumidity() : NAN; }
  // Keeps the previous result for two seconds, unless forced.
  bool read(bool force = false) {
    if (force || millis() - readMs >= INTERVAL_MS) {
      readMs = millis();
      isValid = bus.requestBytes(releaseUs) && bus.isChecksumValid();
    }
    if (releaseUs == 0) __requireDhtBegin(this);
    return isValid;
  }

  float convertCtoF(float celsius) { return celsius * 1.8 + 32; }
  float convertFtoC(float fahrenheit) { return (fahrenheit - 32) * 0.55555; }
  float computeHeatIndex(bool isFahrenheit = true) {
    return computeHeatIndex(readTemperature(isFahrenheit), readHumidity(), isFahrenheit);
  }
  float computeHeatIndex(float temperature, float humidity, bool isFahrenheit = true) {
    if (isFahrenheit) return computeFahrenheitIndex(temperature, humidity);
    return convertFtoC(computeFahrenheitIndex(convertCtoF(temperature), humidity));
  }

 private:
  enum { INTERVAL_MS = 2000 };
  __DhtBus bus;
  bool isValid = false;
  uint8_t releaseUs = 0;
  unsigned long readMs = 0;

  // The US National Weather Service's method: Steadman's formula, then Rothfusz's regression with two adjustments.
  static float computeFahrenheitIndex(float t, float h) {
    float simpleIndex = 0.5 * (t + 61.0 + (t - 68.0) * 1.2 + h * 0.094);
    if (!(simpleIndex > 79)) return simpleIndex;
    float index = -42.379 + t * (2.04901523 - 0.00683783 * t) +
                  h * (10.14333127 + t * (-0.22475541 + 0.00122874 * t)) +
                  h * h * (-0.05481717 + t * (0.00085282 - 0.00000199 * t));
    if (t >= 80 && t <= 112 && h < 13) return index - (13 - h) / 4 * sqrt((17 - fabs(t - 95)) / 17);
    if (t >= 80 && t <= 87 && h > 85) return index + (h - 85) * (87 - t) / 50;
    return index;
  }
};`,
};
