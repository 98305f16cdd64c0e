import type { ArduinoLibrary } from '../simulation/library/arduino-library';
import { ACCEL_STEPPER_LIBRARY } from './accel-stepper';
import { BOUNCE_LIBRARY } from './bounce';
import { DALLAS_TEMPERATURE_LIBRARY } from './dallas-temperature';
import { DHT_LIBRARY } from './dht';
import { DHT_LIB_LIBRARY } from './dht-lib';
import { DHT_UNIFIED_LIBRARY, UNIFIED_SENSOR_LIBRARY } from './dht-unified';
import { AVR_EEPROM_LIBRARY, EEPROM_LIBRARY } from './eeprom';
import { FAST_LED_LIBRARY } from './fast-led/fast-led';
import { GFX_LIBRARY } from './graphics/gfx';
import { SCALED_FONT_LIBRARIES } from './graphics/scaled-fonts';
import { SSD1306_LIBRARY } from './graphics/ssd1306';
import { SSD1306_BUS_LIBRARY } from './graphics/ssd1306-bus';
import { ILI9341_LIBRARY, SPI_TFT_LIBRARY, ST7735_LIBRARY } from './graphics/tft';
import { U8G2_LIBRARY, U8G_BASE_LIBRARY, U8GLIB_LIBRARY } from './graphics/u8g';
import { U8G_FONT_LIBRARY } from './graphics/u8g-fonts';
import { HX711_LIBRARY } from './hx711';
import { IR_REMOTE_LIBRARY } from './ir-remote';
import { KEYPAD_LIBRARY } from './keypad';
import { LED_CONTROL_LIBRARY } from './led-control';
import { LIQUID_CRYSTAL_LIBRARY } from './liquid-crystal';
import { LIQUID_CRYSTAL_I2C_LIBRARY } from './liquid-crystal-i2c';
import { MAX72XX_LIBRARY } from './matrix/max72xx';
import { PAROLA_LIBRARY } from './matrix/parola';
import { MFRC522_LIBRARY } from './mfrc522';
import { ADAFRUIT_MPU6050_LIBRARY, MPU6050_LIBRARY, MPU6050_REGISTER_LIBRARY } from './mpu6050';
import { NEO_PIXEL_LIBRARY } from './neo-pixel';
import { NEW_PING_LIBRARY } from './new-ping';
import { ONE_WIRE_LIBRARY } from './one-wire';
import { RTC_LIBRARY } from './rtc';
import { SEV_SEG_LIBRARY } from './sev-seg';
import { SIMPLE_DHT_LIBRARY } from './simple-dht';
import { SPI_LIBRARY } from './spi';
import { STEPPER_LIBRARY } from './stepper';
import { BUFFER_PRIMITIVE } from './support/buffer-primitive';
import { CHARACTER_DISPLAY_LIBRARY } from './support/character-display';
import { DHT_BUS_LIBRARY } from './support/dht-bus';
import { SHIFT_PRIMITIVE } from './support/shift-primitive';
import { TIMING_PRIMITIVES } from './support/timing-primitives';
import { TIMER_ONE_LIBRARY } from './timer-one';
import { TM1637_DISPLAY_LIBRARY } from './tm1637-display';
import { TONE_CLASS_LIBRARY } from './tone';
import { WIRE_LIBRARY } from './wire';

/** The libraries for the parts, and what they are built on. */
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
  ACCEL_STEPPER_LIBRARY,
  DALLAS_TEMPERATURE_LIBRARY,
  DHT_LIB_LIBRARY,
  FAST_LED_LIBRARY,
  ILI9341_LIBRARY,
  SPI_TFT_LIBRARY,
  ST7735_LIBRARY,
  HX711_LIBRARY,
  MAX72XX_LIBRARY,
  PAROLA_LIBRARY,
  MFRC522_LIBRARY,
  ONE_WIRE_LIBRARY,
  TM1637_DISPLAY_LIBRARY,
  ADAFRUIT_MPU6050_LIBRARY,
  MPU6050_LIBRARY,
  U8G2_LIBRARY,
  U8GLIB_LIBRARY,
  TONE_CLASS_LIBRARY,
  BOUNCE_LIBRARY,
  SIMPLE_DHT_LIBRARY,
  U8G_BASE_LIBRARY,
  U8G_FONT_LIBRARY,
  SSD1306_BUS_LIBRARY,
  MPU6050_REGISTER_LIBRARY,
  DHT_BUS_LIBRARY,
  CHARACTER_DISPLAY_LIBRARY,
  BUFFER_PRIMITIVE,
  SHIFT_PRIMITIVE,
  TIMING_PRIMITIVES,
  ...SCALED_FONT_LIBRARIES,
];
