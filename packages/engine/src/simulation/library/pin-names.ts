import { FIRST_ANALOG_PIN } from '../core/pins';
import { ADC_CHANNEL_COUNT } from './analog-io';
import { defineCoreLibrary } from './arduino-library';

const PINS_BY_MACRO_PREFIX: Record<string, Record<string, number>> = {
  PIN_: Object.fromEntries(
    Array.from({ length: ADC_CHANNEL_COUNT }, (_, channel) => [`A${channel}`, FIRST_ANALOG_PIN + channel]),
  ),
  PIN_SPI_: { SS: 10, MOSI: 11, MISO: 12, SCK: 13 },
  PIN_WIRE_: { SDA: 18, SCL: 19 },
};

const NAMED_PINS = Object.entries(PINS_BY_MACRO_PREFIX).flatMap(([prefix, pins]) =>
  Object.entries(pins).map(([name, pin]) => ({ name, macroName: prefix + name, pin })),
);

/** The core has a constant and a macro for each of these pins, such as `A0` and `PIN_A0`. */
export const PIN_NAME_LIBRARY = defineCoreLibrary({
  constants: Object.fromEntries(NAMED_PINS.map(({ name, pin }) => [name, { type: 'uint8_t', value: pin }])),
  macros: Object.fromEntries(NAMED_PINS.map(({ macroName, pin }) => [macroName, String(pin)])),
});
