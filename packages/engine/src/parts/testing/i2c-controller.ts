export const I2C_PINS = { vcc: 'VCC', gnd: 'GND', sda: 'A4', scl: 'A5' };

/** An I2C controller that drives A4 and A5 bit by bit, as open-drain outputs. */
export const I2C_CONTROLLER_CODE = `
void setLine(int pin, bool isHigh) { pinMode(pin, isHigh ? INPUT : OUTPUT); }
bool transferBit(bool isHigh) { setLine(A4, isHigh); setLine(A5, 1); bool level = digitalRead(A4); setLine(A5, 0); return level; }
byte transferByte(byte value) { for (int i = 0; i < 8; i++) value = value << 1 | transferBit(value & 0x80); return value; }
bool writeByte(byte value) { transferByte(value); return !transferBit(1); }
byte readByte(bool isLast) { byte value = transferByte(0xFF); transferBit(isLast); return value; }
bool startTransfer(byte address, bool isRead) { setLine(A4, 0); setLine(A5, 0); return writeByte(address << 1 | isRead); }
void stopTransfer() { setLine(A4, 0); setLine(A5, 1); setLine(A4, 1); }`;

export function createI2cWriteCode(address: number, bytes: number[]): string {
  return `startTransfer(${address}, 0); ${bytes.map((value) => `writeByte(${value});`).join(' ')} stopTransfer();`;
}
