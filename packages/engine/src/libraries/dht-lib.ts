import type { ArduinoLibrary } from '../simulation/library/arduino-library';

/** DHTlib, whose one object reads any pin. */
export const DHT_LIB_LIBRARY: ArduinoLibrary = {
  headers: ['dht.h'],
  source: `
#include <__DhtBus.h>

#define DHT_LIB_VERSION "0.1"
#define DHTLIB_OK 0
#define DHTLIB_ERROR_CHECKSUM -1
#define DHTLIB_ERROR_TIMEOUT -2
#define DHTLIB_ERROR_CONNECT -3
#define DHTLIB_ERROR_ACK_L -4
#define DHTLIB_ERROR_ACK_H -5

class dht {
 public:
  float humidity = 0, temperature = 0;
  int8_t read11(uint8_t pin) { return readSensor(pin, false); }
  int8_t read(uint8_t pin) { return readSensor(pin, true); }
  int8_t read21(uint8_t pin) { return read(pin); }
  int8_t read22(uint8_t pin) { return read(pin); }

 private:
  int8_t readSensor(uint8_t pin, bool isDht22) {
    __DhtBus bus(pin, isDht22);
    if (!bus.requestBytes(55)) return DHTLIB_ERROR_TIMEOUT;
    humidity = bus.getHumidity();
    temperature = bus.getCelsius();
    return bus.isChecksumValid() ? DHTLIB_OK : DHTLIB_ERROR_CHECKSUM;
  }
};`,
};
