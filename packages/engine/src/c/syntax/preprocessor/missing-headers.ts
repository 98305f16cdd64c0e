import { capitalizeText } from '../../../utilities';
import type { SyntaxEnvironment } from '../environment';
import type { Token } from '../lexer/token';
import { findOtherBoard } from '../other-boards';
import { ParseError } from '../parse-error';

/** By an available header, the names of other libraries for the same part. The first match counts. */
const ALTERNATIVE_PATTERNS = {
  'Adafruit_SSD1306.h': /ssd1306|sh110|u8g|u8x8|oled/i,
  'LiquidCrystal_I2C.h':
    /(lcd|liquidcrystal).*(i2c|pcf8574|twi)|i2c.*(lcd|liquidcrystal)|rgb_lcd|_liquidcrystal|hd44780/i,
  'LiquidCrystal.h': /liquidcr[iy]stal|^lcd$/i,
  'FastLED.h': /fastled/i,
  'Adafruit_NeoPixel.h': /neopixel|ws281/i,
  'MD_Parola.h': /parola/i,
  'MD_MAX72xx.h': /md_max72/i,
  'LedControl.h': /max72|ledcontrol|ledmatrix|maxmatrix/i,
  'Adafruit_ILI9341.h': /ili934|tft/i,
  'Adafruit_GFX.h': /gfx/i,
  'DHT.h': /dht|am230/i,
  'Keypad.h': /keypad/i,
  'IRremote.h': /irremote|irlib|irrecv|irreceiver|irmp/i,
  'RTClib.h': /rtc|ds130[27]|ds323[12]/i,
  'NewPing.h': /ultrasonic|sr04|^(new)?ping$/i,
  'TM1637Display.h': /tm1637/i,
  'SevSeg.h': /sev(en)?_?seg/i,
  'Adafruit_MPU6050.h': /mpu6050/i,
  'HX711.h': /hx711/i,
  'DallasTemperature.h': /dallas|ds18b20/i,
  'OneWire.h': /onewire/i,
  'MFRC522.h': /rc522|^rfid$/i,
  'AccelStepper.h': /accelstepper|a4988/i,
  'Stepper.h': /stepper/i,
  'Servo.h': /servo/i,
  'TimerOne.h': /timer(one|two|three|[12]|interrupt)/i,
  'SoftwareSerial.h': /s(oft|w)(ware)?serial/i,
  'EEPROM.h': /eeprom/i,
  'Wire.h': /^(i2c|twi|(tiny|soft)?wirem?)$/i,
  'SPI.h': /^(soft)?spi$/i,
};

/** Real headers often differ by one letter, so only a spelling that no real header has counts as a misspelling. */
export function createHeaderError(environment: SyntaxEnvironment, name: string, position: Token): ParseError {
  const isAvailable = (header: string): boolean => environment.resolveHeader(header) !== undefined;
  const stem = name.replace(/\s/g, '').replace(/\.h(pp)?$/i, '');
  const lowerCaseName = `${stem.toLowerCase().replace(/^studio$/, 'stdio')}.h`;
  const sameNames = Object.keys(ALTERNATIVE_PATTERNS).filter((header) => header.toLowerCase() === lowerCaseName);
  const suggestion = [`${stem}.h`, lowerCaseName, capitalizeText(lowerCaseName), ...sameNames].find(isAvailable);
  if (suggestion && name !== 'string') return new ParseError('misspelledWord', position, { name, suggestion });

  const board = findOtherBoard(name);
  if (board) return new ParseError('otherBoard', position, { name, board });
  const header = Object.entries(ALTERNATIVE_PATTERNS).find(([, pattern]) => pattern.test(stem))?.[0];
  const isQuoted = position.kind === 'string';
  if (header && isAvailable(header)) {
    return isQuoted
      ? new ParseError('missingFileWithAlternative', position, { name, header })
      : new ParseError('unsupported.libraryWithAlternative', position, { name: stem, header });
  }
  return isQuoted
    ? new ParseError('missingFile', position, { name })
    : new ParseError('unsupported.library', position, { name: stem });
}
