import type { NativeCall } from '../../c';
import { defineCoreLibrary } from './arduino-library';
import { formatPrintFloat, formatPrintInteger } from './print-format';
import { INTEGER_TYPES } from './string-operands';

/** Each digit takes a 32-bit division. A decimal also takes a float division, multiplication and subtraction. */
const DIGIT_US = 40;
const DECIMAL_US = 65;

/** Stores `text` in the buffer that is the call's first argument, and returns its length. */
function storeDigits(call: NativeCall, text: string, decimalCount: number): number {
  call.chargeTime(text.length * DIGIT_US + decimalCount * DECIMAL_US);
  call.memory.writeString(call.getNumber(0), text);
  return text.length;
}

/** The parameters and the body of each `print`. */
const PRINT_OVERLOADS = [
  ['const String &text', 'return write((const uint8_t *)text.c_str(), text.length());'],
  ['const char *text', 'return text ? write((const uint8_t *)text, strlen(text)) : 0;'],
  ['const __FlashStringHelper *text', 'return print((const char *)text);'],
  ['char character', 'return write((uint8_t)character);'],
  ...Object.keys(INTEGER_TYPES).map((type) => [
    `${type} value, int base = DEC`,
    'uint8_t text[33]; return write(text, __formatInteger(text, value, value < 0, base));',
  ]),
  [
    'double value, int decimals = 2',
    'uint8_t text[13 + (uint8_t)decimals]; return write(text, __formatFloat(text, value, decimals));',
  ],
  ['const Printable &value', 'return value.printTo(*this);'],
];

function definePrintMethods([parameters, body]: string[]): string {
  const names = parameters.split(',').map((parameter) => /(\w+)( = \w+)?$/.exec(parameter)?.[1]);
  return `size_t print(${parameters}) { ${body} }
  size_t println(${parameters}) { size_t count = print(${names.join(', ')}); return count + println(); }`;
}

export const PRINT_LIBRARY = defineCoreLibrary({
  macros: { DEC: '10', HEX: '16', OCT: '8', BIN: '2' },
  functions: [
    {
      signature: 'size_t __formatInteger(uint8_t *text, unsigned long bits, bool isNegative, int base)',
      run(call) {
        const value = call.getNumber(2) ? call.getNumber(1) | 0 : call.getNumber(1);
        return storeDigits(call, formatPrintInteger(value, call.getNumber(3)), 0);
      },
    },
    {
      signature: 'size_t __formatFloat(uint8_t *text, double value, uint8_t decimalCount)',
      run: (call) => storeDigits(call, formatPrintFloat(call.getNumber(1), call.getNumber(2)), call.getNumber(2)),
    },
  ],
  source: String.raw`
class Print;

class Printable {
 public:
  virtual size_t printTo(Print &output) const = 0;
};

class Print {
 public:
  virtual size_t write(uint8_t value) = 0;
  virtual size_t write(const uint8_t *buffer, size_t length) {
    size_t count = 0;
    while (count < length && write(buffer[count])) count++;
    return count;
  }
  size_t write(const char *text) { return print(text); }
  size_t write(const char *buffer, size_t length) { return write((const uint8_t *)buffer, length); }
  virtual int availableForWrite() { return 0; }
  virtual void flush() {}
  ${PRINT_OVERLOADS.map(definePrintMethods).join('\n  ')}
  size_t println() { return write((const uint8_t *)"\r\n", 2); }
  int getWriteError() { return writeError; }
  void clearWriteError() { writeError = 0; }

 protected:
  void setWriteError(int error = 1) { writeError = error; }

 private:
  int writeError = 0;
};`,
});

/** For a port's class, so that `write(0)` is a byte and not a null pointer. */
export const INTEGER_WRITE_OVERLOADS = ['int', 'unsigned int', 'long', 'unsigned long']
  .map((type) => `size_t write(${type} value) { return write((uint8_t)value); }`)
  .concat('using Print::write;')
  .join('\n  ');
