import type { ArduinoLibrary } from '../simulation/library/arduino-library';

const MODEL_CLASSES = [11, 22].map(
  (model) => `
class SimpleDHT${model} : public SimpleDHT {
 public:
  SimpleDHT${model}(int pin = -1) : SimpleDHT(pin, ${model === 22}) {}
};`,
);

export const SIMPLE_DHT_LIBRARY: ArduinoLibrary = {
  headers: ['SimpleDHT.h'],
  source: `
#include <__DhtBus.h>

#define SimpleDHTErrSuccess 0
#define SimpleDHTErrStartLow 16
#define SimpleDHTErrDataChecksum 21
#define SimpleDHTErrNoPin 23
#define SimpleDHTErrCode(error) ((error) & 0xFF)
#define SimpleDHTErrDuration(error) ((error) >> 8)

class SimpleDHT {
 public:
  SimpleDHT(int pin, bool isDht22) : dataPin(pin), isDht22(isDht22) {}
  int read2(float *temperature, float *humidity, byte *rawBytes) {
    if (dataPin < 0) return SimpleDHTErrNoPin;
    __DhtBus bus(dataPin, isDht22);
    if (!bus.requestBytes(55)) return SimpleDHTErrStartLow;
    if (!bus.isChecksumValid()) return SimpleDHTErrDataChecksum;
    if (temperature) *temperature = bus.getCelsius();
    if (humidity) *humidity = bus.getHumidity();
    if (rawBytes) memcpy(rawBytes, bus.bytes, sizeof bus.bytes);
    return SimpleDHTErrSuccess;
  }
  int read(byte *temperature, byte *humidity, byte *rawBytes) {
    float celsius, percent;
    int error = read2(&celsius, &percent, rawBytes);
    if (!error && temperature) *temperature = (int)celsius;
    if (!error && humidity) *humidity = percent;
    return error;
  }
  int read2(int pin, float *temperature, float *humidity, byte *rawBytes) {
    dataPin = pin;
    return read2(temperature, humidity, rawBytes);
  }
  int read(int pin, byte *temperature, byte *humidity, byte *rawBytes) {
    dataPin = pin;
    return read(temperature, humidity, rawBytes);
  }

 private:
  int dataPin;
  bool isDht22;
};
${MODEL_CLASSES.join('\n')}`,
};
