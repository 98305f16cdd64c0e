import type { ProfileName } from '../c';

/** Marks where a snippet leaves the caret, if that is not its end. */
export const CARET_MARKER = '$';

const splitWords = (text: string): string[] => text.split(/\s+/);
const createKeywords = (labels: string[]): Record<string, string> =>
  Object.fromEntries(labels.map((label) => [label, `${label} `]));

// Each table has the text to insert by its label, most used first.
export const TYPE_SNIPPETS = createKeywords([
  'int',
  'const int',
  'float',
  'bool',
  'unsigned long',
  'void',
  ...splitWords('long char const unsigned double static volatile struct enum class typedef'),
]);

export const STATEMENT_SNIPPETS = {
  if: 'if ($) {\n}',
  for: 'for (int i = 0; i < $; i++) {\n}',
  while: 'while ($) {\n}',
  return: 'return $;',
  switch: 'switch ($) {\n}',
  case: 'case $:',
  break: 'break;',
  continue: 'continue;',
  default: 'default:',
  do: 'do {\n  $\n} while ();',
};

export const ELSE_SNIPPETS = { else: 'else {\n  $\n}', 'else if': 'else if ($) {\n}' };

export const DIRECTIVE_SNIPPETS = { '#include': '#include <', '#define': '#define ' };

export const ENTRY_POINT_SNIPPETS: Record<ProfileName, Record<string, string>> = {
  sketch: { setup: 'void setup() {\n  $\n}', loop: 'void loop() {\n  $\n}' },
  hosted: { main: 'int main(void) {\n  $\n  return 0;\n}' },
};

export const ASSIGNMENT_SNIPPETS = { '=': ' = $;', '++': '++;', '+=': ' += $;', '--': '--;', '-=': ' -= $;' };
export const DEFINITION_SNIPPETS = { '=': ' = $;', '( ) { }': '() {\n  $\n}', '[ ] =': '[] = {$};' };
export const COMPARISON_OPERATORS = splitWords('== < > != && || >= <= - +');
export const ARITHMETIC_OPERATORS = splitWords('+ - * / % ==');
export const VALUE_KEYWORDS = splitWords('true false sizeof');

/** The library names that learners use most, at the start of a statement and inside an expression. */
export const COMMON_NAMES: Record<ProfileName, Record<'statement' | 'expression', string[]>> = {
  sketch: {
    statement: splitWords(
      'digitalWrite delay Serial pinMode analogWrite tone noTone delayMicroseconds String Servo attachInterrupt',
    ),
    expression: splitWords(
      'digitalRead analogRead millis map HIGH LOW random constrain pulseIn OUTPUT INPUT_PULLUP INPUT LED_BUILTIN Serial String micros',
    ),
  },
  hosted: {
    statement: splitWords('printf scanf puts putchar'),
    expression: splitWords('strlen getchar sqrt scanf NULL'),
  },
};
export const COMMON_HEADERS = splitWords(
  'stdio.h Servo.h LiquidCrystal.h LiquidCrystal_I2C.h Wire.h Keypad.h DHT.h Adafruit_NeoPixel.h Stepper.h',
);
export const COMMON_SETUP_NAMES = splitWords('pinMode Serial');

export const COMMON_MEMBER_NAMES = splitWords(
  `print println setCursor getKey setPixelColor show readTemperature readHumidity write begin attach clear available read
  display step now decode length`,
);
export const COMMON_SETUP_MEMBER_NAMES = splitWords('begin attach init backlight setSpeed');

/** The usual values of an argument, by a function's reference name and the argument's index. */
export const ARGUMENT_VALUES: Partial<Record<string, string[]>> = {
  'pinMode 1': splitWords('OUTPUT INPUT_PULLUP INPUT'),
  'digitalWrite 1': splitWords('HIGH LOW'),
  'analogWrite 1': splitWords('255 0'),
  'analogReference 0': splitWords('DEFAULT INTERNAL EXTERNAL'),
  'delay 0': splitWords('1000 500 100'),
  'attachInterrupt 2': splitWords('FALLING RISING CHANGE LOW'),
  'pulseIn 1': splitWords('HIGH LOW'),
  'shiftOut 2': splitWords('MSBFIRST LSBFIRST'),
  'shiftIn 2': splitWords('MSBFIRST LSBFIRST'),
  'HardwareSerial.begin 0': splitWords('9600 115200'),
  'SoftwareSerial.begin 0': ['9600'],
  'DHT.DHT 1': splitWords('DHT11 DHT22'),
  'LiquidCrystal.begin 0': ['16'],
  'LiquidCrystal.begin 1': ['2'],
  'LiquidCrystal_I2C.LiquidCrystal_I2C 0': splitWords('0x27 0x3F'),
  'LiquidCrystal_I2C.LiquidCrystal_I2C 1': ['16'],
  'LiquidCrystal_I2C.LiquidCrystal_I2C 2': ['2'],
};
