import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import { DHT_LIBRARY } from './dht';
import { DHT_UNIFIED_LIBRARY, UNIFIED_SENSOR_LIBRARY } from './dht-unified';
import { AVR_EEPROM_LIBRARY, EEPROM_LIBRARY } from './eeprom';
import { GFX_LIBRARY } from './graphics/gfx';
import { SCALED_FONT_LIBRARIES } from './graphics/scaled-fonts';
import { SSD1306_LIBRARY } from './graphics/ssd1306';
import { IR_REMOTE_LIBRARY } from './ir-remote';
import { KEYPAD_LIBRARY } from './keypad';
import { LED_CONTROL_LIBRARY } from './led-control';
import { LIQUID_CRYSTAL_LIBRARY } from './liquid-crystal';
import { LIQUID_CRYSTAL_I2C_LIBRARY } from './liquid-crystal-i2c';
import { NEO_PIXEL_LIBRARY } from './neo-pixel';
import { NEW_PING_LIBRARY } from './new-ping';
import { RTC_LIBRARY } from './rtc';
import { SEV_SEG_LIBRARY } from './sev-seg';
import { SPI_LIBRARY } from './spi';
import { STEPPER_LIBRARY } from './stepper';
import { BUFFER_PRIMITIVE } from './support/buffer-primitive';
import { CHARACTER_DISPLAY_LIBRARY } from './support/character-display';
import { SHIFT_PRIMITIVE } from './support/shift-primitive';
import { TIMING_PRIMITIVES } from './support/timing-primitives';
import { TIMER_ONE_LIBRARY } from './timer-one';
import { WIRE_LIBRARY } from './wire';

/** The libraries of the starter kit, and what they are built on. */
export const KIT_LIBRARIES: readonly ArduinoLibrary[] = [
  WIRE_LIBRARY,
  SPI_LIBRARY,
  AVR_EEPROM_LIBRARY,
  EEPROM_LIBRARY,
  LIQUID_CRYSTAL_LIBRARY,
  LIQUID_CRYSTAL_I2C_LIBRARY,
  KEYPAD_LIBRARY,
  DHT_LIBRARY,
  DHT_UNIFIED_LIBRARY,
  UNIFIED_SENSOR_LIBRARY,
  NEO_PIXEL_LIBRARY,
  GFX_LIBRARY,
  SSD1306_LIBRARY,
  LED_CONTROL_LIBRARY,
  STEPPER_LIBRARY,
  IR_REMOTE_LIBRARY,
  RTC_LIBRARY,
  NEW_PING_LIBRARY,
  SEV_SEG_LIBRARY,
  TIMER_ONE_LIBRARY,
  CHARACTER_DISPLAY_LIBRARY,
  BUFFER_PRIMITIVE,
  SHIFT_PRIMITIVE,
  TIMING_PRIMITIVES,
  ...SCALED_FONT_LIBRARIES,
];
