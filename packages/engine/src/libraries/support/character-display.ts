import type { ArduinoLibrary } from '../../simulation/library/arduino-library';

export function getLcdSize(columnCount: number, rowCount: number): string {
  return columnCount > 16 || rowCount > 2 ? '20x4' : '16x2';
}

/** The HD44780's instructions and their flags. */
const INSTRUCTION_MACROS = `CLEARDISPLAY=1 RETURNHOME=2 ENTRYMODESET=4 DISPLAYCONTROL=8 CURSORSHIFT=16 FUNCTIONSET=32
  SETCGRAMADDR=64 SETDDRAMADDR=128 ENTRYRIGHT=0 ENTRYLEFT=2 ENTRYSHIFTINCREMENT=1 ENTRYSHIFTDECREMENT=0 DISPLAYON=4
  DISPLAYOFF=0 CURSORON=2 CURSOROFF=0 BLINKON=1 BLINKOFF=0 DISPLAYMOVE=8 CURSORMOVE=0 MOVERIGHT=4 MOVELEFT=0
  8BITMODE=16 4BITMODE=0 2LINE=8 1LINE=0 5x10DOTS=4 5x8DOTS=0`.split(/\s+/);

/** What the parallel and the I2C library share: everything above the transfer of a byte. */
export const CHARACTER_DISPLAY_LIBRARY: ArduinoLibrary = {
  headers: ['__CharacterDisplay.h'],
  macros: Object.fromEntries(INSTRUCTION_MACROS.map((definition) => `LCD_${definition}`.split('='))),
  source: `
class __CharacterDisplay : public Print {
 public:
  size_t write(uint8_t value) override {
    sendByte(value, true);
    return 1;
  }
  void command(uint8_t instruction) { sendByte(instruction, false); }
  void clear() { runSlowCommand(LCD_CLEARDISPLAY); }
  void home() { runSlowCommand(LCD_RETURNHOME); }
  void setCursor(uint8_t column, uint8_t row) {
    if (row > maxRow) row = rowCount - 1;
    command(LCD_SETDDRAMADDR | (rowAddresses[row & 3] + column));
  }
  void createChar(uint8_t code, const uint8_t rows[]) {
    command(LCD_SETCGRAMADDR | (code & 7) << 3);
    // Many sketches omit the eighth row, which is the cursor's.
    for (uint8_t row = 0; row < 8; row++) write(row < __getCapacity(rows) ? rows[row] : 0);
  }
  void createChar(uint8_t code, const char *rows) { createChar(code, (const uint8_t *)rows); }

  void display() { command(displayControl |= LCD_DISPLAYON); }
  void noDisplay() { command(displayControl &= ~LCD_DISPLAYON); }
  void cursor() { command(displayControl |= LCD_CURSORON); }
  void noCursor() { command(displayControl &= ~LCD_CURSORON); }
  void blink() { command(displayControl |= LCD_BLINKON); }
  void noBlink() { command(displayControl &= ~LCD_BLINKON); }
  void leftToRight() { command(entryMode |= LCD_ENTRYLEFT); }
  void rightToLeft() { command(entryMode &= ~LCD_ENTRYLEFT); }
  void autoscroll() { command(entryMode |= LCD_ENTRYSHIFTINCREMENT); }
  void noAutoscroll() { command(entryMode &= ~LCD_ENTRYSHIFTINCREMENT); }
  void scrollDisplayLeft() { command(LCD_CURSORSHIFT | LCD_DISPLAYMOVE | LCD_MOVELEFT); }
  void scrollDisplayRight() { command(LCD_CURSORSHIFT | LCD_DISPLAYMOVE | LCD_MOVERIGHT); }

 protected:
  uint8_t rowAddresses[4] = {0x00, 0x40, 0x14, 0x54};
  // A row above maxRow represents the last row.
  uint8_t rowCount = 1, maxRow = 0;
  bool isEightBit = false;

  // Puts value on D0 to D7, of which a 4-bit bus has the upper half, and pulses E.
  virtual void strobeBus(uint8_t value, bool isData) = 0;

  // The sequence "initializing by instruction" of the datasheet.
  void resetController(uint8_t font) {
    for (uint8_t attempt = 0; attempt < 3; attempt++) {
      strobeBus(LCD_FUNCTIONSET | LCD_8BITMODE, false);
      delayMicroseconds(attempt < 2 - isEightBit ? 4500 : 150);
    }
    if (!isEightBit) strobeBus(LCD_FUNCTIONSET, false);
    command(LCD_FUNCTIONSET | (isEightBit ? LCD_8BITMODE : 0) | (rowCount > 1 ? LCD_2LINE : font ? LCD_5x10DOTS : 0));
    command(displayControl = LCD_DISPLAYCONTROL | LCD_DISPLAYON);
    clear();
    command(entryMode = LCD_ENTRYMODESET | LCD_ENTRYLEFT);
  }

 private:
  uint8_t displayControl = LCD_DISPLAYCONTROL, entryMode = LCD_ENTRYMODESET;

  void sendByte(uint8_t value, bool isData) {
    strobeBus(value, isData);
    if (!isEightBit) strobeBus(value << 4, isData);
  }
  void runSlowCommand(uint8_t instruction) {
    command(instruction);
    delayMicroseconds(2000);
  }
};`,
};
