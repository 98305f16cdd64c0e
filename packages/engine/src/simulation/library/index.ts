import { AVR_LIBRARIES } from '../../c';
import { KIT_LIBRARIES } from '../../libraries';
import { ANALOG_IO_LIBRARY } from './analog-io';
import type { ArduinoLibrary } from './arduino-library';
import { BITS_LIBRARY } from './bits';
import { CHARACTER_LIBRARY } from './characters';
import { DIGITAL_IO_LIBRARY } from './digital-io';
import { ATOMIC_LIBRARY, INTERRUPT_LIBRARY } from './interrupts';
import { LIST_CHECK_LIBRARY } from './list-checks';
import { MATH_LIBRARY } from './math';
import { PIN_NAME_LIBRARY } from './pin-names';
import { POWER_LIBRARY, SLEEP_LIBRARY, WATCHDOG_LIBRARY, WATCHDOG_RESET } from './power';
import { PRINT_LIBRARY } from './print';
import { PULSE_LIBRARY } from './pulse';
import { BAUD_RATE_LIBRARY, REGISTER_LIBRARY } from './registers';
import { SERIAL_LIBRARY } from './serial';
import { SERIAL_RECEIVER_LIBRARY } from './serial-receiver';
import { SERVO_LIBRARY } from './servo';
import { SOFTWARE_SERIAL_LIBRARY } from './software-serial';
import { STREAM_LIBRARY } from './stream';
import { STRING_LIBRARY } from './string';
import { monitorComparisons } from './string-queries';
import { BUSY_WAIT_LIBRARY, TIME_LIBRARY } from './time';
import { TONE_LIBRARY } from './tone';
import { UNSUPPORTED_NAME_LIBRARY } from './unsupported-names';

/** The compiler and its command line define these, also for a file that includes nothing. */
const TARGET_LIBRARY: ArduinoLibrary = {
  headers: [],
  isImplicit: true,
  macros: {
    ARDUINO: '10819',
    ARDUINO_AVR_UNO: '1',
    ARDUINO_ARCH_AVR: '1',
    AVR: '1',
    __AVR__: '1',
    __AVR_ATmega328P__: '1',
  },
};

/** What the Arduino IDE includes for an Uno. */
const PLATFORM_LIBRARY: ArduinoLibrary = {
  headers:
    'Arduino.h HardwareSerial.h Print.h Printable.h Stream.h WCharacter.h WString.h binary.h pins_arduino.h'.split(' '),
  isImplicit: true,
  includes:
    'stdlib.h string.h math.h ctype.h stdio.h stddef.h stdint.h inttypes.h stdbool.h stdarg.h avr/pgmspace.h'.split(
      ' ',
    ),
  macros: { SERIAL: '0x0', DISPLAY: '0x1' },
  functions: [WATCHDOG_RESET],
};

const WIRING_PRIVATE_LIBRARY: ArduinoLibrary = {
  headers: ['wiring_private.h'],
  macros: { 'cbi(sfr, bit)': '((sfr) &= ~_BV(bit))', 'sbi(sfr, bit)': '((sfr) |= _BV(bit))' },
};

/** Everything that a sketch can use. */
export const SKETCH_LIBRARIES: readonly ArduinoLibrary[] = [
  ...AVR_LIBRARIES.map(monitorComparisons),
  TARGET_LIBRARY,
  PLATFORM_LIBRARY,
  WIRING_PRIVATE_LIBRARY,
  PIN_NAME_LIBRARY,
  DIGITAL_IO_LIBRARY,
  ANALOG_IO_LIBRARY,
  PULSE_LIBRARY,
  TIME_LIBRARY,
  BUSY_WAIT_LIBRARY,
  TONE_LIBRARY,
  INTERRUPT_LIBRARY,
  ATOMIC_LIBRARY,
  REGISTER_LIBRARY,
  BAUD_RATE_LIBRARY,
  SLEEP_LIBRARY,
  POWER_LIBRARY,
  WATCHDOG_LIBRARY,
  MATH_LIBRARY,
  BITS_LIBRARY,
  CHARACTER_LIBRARY,
  STRING_LIBRARY,
  PRINT_LIBRARY,
  STREAM_LIBRARY,
  SERIAL_RECEIVER_LIBRARY,
  SERIAL_LIBRARY,
  SERVO_LIBRARY,
  SOFTWARE_SERIAL_LIBRARY,
  LIST_CHECK_LIBRARY,
  ...KIT_LIBRARIES,
  UNSUPPORTED_NAME_LIBRARY,
];
