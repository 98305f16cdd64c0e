import { EEPROM_BYTE_COUNT } from '../simulation/board/eeprom';
import { type ArduinoLibrary, blockUntil } from '../simulation/library/arduino-library';

const VALUE_TYPES = { byte: 'uint8_t', word: 'uint16_t', dword: 'uint32_t', float: 'float' };

function defineAccessFunctions([suffix, type]: [string, string]): string {
  return `
${type} eeprom_read_${suffix}(const ${type} *address) {
  ${type} value = 0;
  eeprom_read_block(&value, address, sizeof value);
  return value;
}
void eeprom_write_${suffix}(${type} *address, ${type} value) { eeprom_write_block(&value, address, sizeof value); }
void eeprom_update_${suffix}(${type} *address, ${type} value) { eeprom_update_block(&value, address, sizeof value); }`;
}

export const AVR_EEPROM_LIBRARY: ArduinoLibrary = {
  headers: ['avr/eeprom.h'],
  macros: { E2END: String(EEPROM_BYTE_COUNT - 1), 'eeprom_busy_wait()': '__readEeprom(0)' },
  functions: [
    {
      signature: 'uint8_t __readEeprom(unsigned int address)',
      costUs: 1,
      isIdempotent: true,
      run: (call, { eeprom }) => (blockUntil(call, eeprom.readyUs) ? 0 : eeprom.readByte(call.getNumber(0))),
    },
    {
      signature: 'void __writeEeprom(unsigned int address, uint8_t value)',
      costUs: 1.5,
      run(call, { eeprom, watchdog }) {
        watchdog.recordPoll();
        if (!blockUntil(call, eeprom.readyUs)) eeprom.writeByte(call.getNumber(0), call.getNumber(1));
      },
    },
  ],
  source: `
void __updateEeprom(unsigned int address, uint8_t value) {
  if (__readEeprom(address) != value) __writeEeprom(address, value);
}
void eeprom_read_block(void *target, const void *address, size_t length) {
  for (size_t index = 0; index < length; index++) ((uint8_t *)target)[index] = __readEeprom((size_t)address + index);
}
void eeprom_write_block(const void *source, void *address, size_t length) {
  for (size_t index = 0; index < length; index++) __writeEeprom((size_t)address + index, ((const uint8_t *)source)[index]);
}
void eeprom_update_block(const void *source, void *address, size_t length) {
  for (size_t index = 0; index < length; index++) __updateEeprom((size_t)address + index, ((const uint8_t *)source)[index]);
}
${Object.entries(VALUE_TYPES).map(defineAccessFunctions).join('')}`,
};

const COMPOUND_ASSIGNMENTS = '+ - * / % & | ^ << >>'
  .split(' ')
  .map(
    (operator) =>
      `EERef &operator${operator}=(uint8_t value) { return *this = __readEeprom(index) ${operator} value; }`,
  );

export const EEPROM_LIBRARY: ArduinoLibrary = {
  headers: ['EEPROM.h'],
  source: `
#include <avr/eeprom.h>

struct EERef {
  int index;
  EERef(int address) : index(address) {}
  operator uint8_t() const { return __readEeprom(index); }
  uint8_t operator*() const { return __readEeprom(index); }
  EERef &operator=(uint8_t value) {
    __writeEeprom(index, value);
    return *this;
  }
  EERef &operator=(const EERef &other) { return *this = __readEeprom(other.index); }
  EERef &update(uint8_t value) {
    __updateEeprom(index, value);
    return *this;
  }
  ${COMPOUND_ASSIGNMENTS.join('\n  ')}
  EERef &operator++() { return *this += 1; }
  EERef &operator--() { return *this -= 1; }
  uint8_t operator++(int) { return *(*this += 1) - 1; }
  uint8_t operator--(int) { return *(*this -= 1) + 1; }
};

struct EEPtr {
  int index;
  EEPtr(int address) : index(address) {}
  operator int() const { return index; }
  EERef operator*() { return EERef(index); }
  bool operator!=(const EEPtr &other) { return index != other.index; }
  EEPtr &operator++() { return *this = EEPtr(index + 1); }
  EEPtr &operator--() { return *this = EEPtr(index - 1); }
  EEPtr operator++(int) { return EEPtr(index++); }
  EEPtr operator--(int) { return EEPtr(index--); }
};

class EEPROMClass {
 public:
  uint8_t read(int address) { return __readEeprom(address); }
  void write(int address, uint8_t value) { __writeEeprom(address, value); }
  void update(int address, uint8_t value) { __updateEeprom(address, value); }
  template <typename T> T &get(int address, T &value) {
    eeprom_read_block((void *)&value, (const void *)address, sizeof(T));
    return value;
  }
  template <typename T> const T &put(int address, const T &value) {
    eeprom_update_block((const void *)&value, (void *)address, sizeof(T));
    return value;
  }
  uint16_t length() { return E2END + 1; }
  EERef operator[](int address) { return EERef(address); }
  EEPtr begin() { return EEPtr(0); }
  EEPtr end() { return EEPtr(E2END + 1); }
};

EEPROMClass EEPROM;`,
};
