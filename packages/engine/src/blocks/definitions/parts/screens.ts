import { getPartProps } from '../../../parts';
import { listNumberedNames } from '../../../parts/definition';
import { convertToString } from '../../generator/conversions';
import { getValueType, type Expression } from '../../generator/expression';
import type { Block } from '../../block-program';
import { getTextSlot, listBlocks } from '../../tree';
import { defineAnySlot, defineNumberSlot, defineOptionSlot, type CategoryDefinitions } from '../block-definition';
import { definePartStatement, formatPins, type PartContext } from './part-block';

const LCD_TYPES = ['i2cLcd', 'characterLcd'] as const;
const OLED_TYPES = ['oledDisplay'] as const;

/** The codes of characters beyond ASCII. A screen shows any other accented letter without its accent. */
const LCD_CODES = { '°': 0xdf, ñ: 0xee, ü: 0xf5 };
const OLED_CODES = { '°': 247, á: 160, é: 130, í: 161, ó: 162, ú: 163, ü: 129, ñ: 164, Ñ: 165, '¿': 168, '¡': 173 };

type ScreenCodes = Partial<Record<string, number>>;

/** The blocks that keep or pass on a value, and those that give such a value back. */
const STORING_BLOCK_TYPES = ['set', 'listAdd', 'listSet', 'call', 'result', 'return'];
const LOADING_BLOCK_TYPES = ['variable', 'listItem', 'result'];
const NAME_SLOT_NAMES = ['variable', 'list', 'function', 'part'];

/** Only the text literals of `code` can hold such characters. */
function encodeLiterals(code: string, codes: ScreenCodes): string {
  return code.replace(/[^ -~]/gu, (character) => {
    const screenCode = codes[character];
    return screenCode
      ? `\\${screenCode.toString(8)}`
      : character
          .normalize('NFD')
          .replace(/[‘’“”]/, "'")
          .replace(/[^\w']/gu, '');
  });
}

/** Lists the characters beyond ASCII in the texts that `blocks` store. */
function listStoredCharacters(blocks: readonly Block[]): string[] {
  const texts = listBlocks(blocks.filter(({ type }) => STORING_BLOCK_TYPES.includes(type))).flatMap(({ slots = {} }) =>
    Object.entries(slots).flatMap(([slotName, value]) =>
      typeof value === 'string' && !NAME_SLOT_NAMES.includes(slotName) ? value : [],
    ),
  );
  return [...new Set(texts.join(''))].filter((character) => character > '\x7f');
}

/** Encodes the block's own texts now, and stored texts when they are shown. */
function encodeForScreen({ block, writer }: PartContext, value: Expression, codes: ScreenCodes): string {
  const hasStoredText =
    getValueType(value) === 'text' && listBlocks([block]).some(({ type }) => LOADING_BLOCK_TYPES.includes(type));
  return (hasStoredText ? listStoredCharacters(writer.blocks) : []).reduce(
    (code, character) =>
      `${writer.requireHelper('replaceText')}(${code}, "${character}", "${encodeLiterals(character, codes)}")`,
    encodeLiterals(value.code, codes),
  );
}

function formatAddress(address: number): string {
  return `0x${address.toString(16).toUpperCase()}`;
}

function getLcdSize({ part }: PartContext): string[] {
  return getPartProps('characterLcd', part.props).size.split('x');
}

function requireLcd(context: PartContext): string {
  const { writer, part } = context;
  const size = getLcdSize(context).join(', ');
  return writer.requireDeclaration(part, '', (name) => {
    if (part.type === 'i2cLcd') {
      return {
        header: 'LiquidCrystal_I2C.h',
        globals: [`LiquidCrystal_I2C ${name}(${formatAddress(getPartProps(part.type, part.props).address)}, ${size});`],
        setup: [`${name}.init();`, `${name}.backlight();`],
      };
    }
    const controlPins = writer.parts.findBoardPin(part, 'rw') ? ['rs', 'rw', 'e'] : ['rs', 'e'];
    return {
      header: 'LiquidCrystal.h',
      globals: [`LiquidCrystal ${name}(${formatPins(context, [...controlPins, ...listNumberedNames('d', 4, 7)])});`],
      setup: [`${name}.begin(${size});`],
    };
  });
}

/** Returns the display's object for a block that draws on it. */
function requireOled({ writer, part }: PartContext): string {
  const address = formatAddress(getPartProps('oledDisplay', part.props).address);
  const identifier = writer.requireDeclaration(part, '', (name) => ({
    header: 'Adafruit_SSD1306.h',
    globals: [`Adafruit_SSD1306 ${name}(128, 64);`],
    setup: [
      `${name}.begin(SSD1306_SWITCHCAPVCC, ${address});`,
      `${name}.setTextColor(WHITE, BLACK);`,
      `${name}.clearDisplay();`,
    ],
  }));
  writer.deferStatement(`${identifier}.display();`);
  return identifier;
}

function formatIntegers({ block, writer }: PartContext, ...slotNames: string[]): string {
  return slotNames.map((slotName) => writer.getInteger(block, slotName).code).join(', ');
}

function defineShape(
  methodSuffix: string,
  defaults: Record<string, number>,
  isFillable = false,
): ReturnType<typeof definePartStatement> {
  const numberSlots = Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, defineNumberSlot(value)]),
  );
  return definePartStatement(
    OLED_TYPES,
    { ...numberSlots, ...(isFillable && { style: defineOptionSlot('outline', 'filled') }) },
    (context) => {
      const verb = isFillable && getTextSlot(context.block, 'style') === 'filled' ? 'fill' : 'draw';
      return `${requireOled(context)}.${verb}${methodSuffix}(${formatIntegers(context, ...Object.keys(defaults))}, WHITE);`;
    },
  );
}

const ROW_SLOT = defineNumberSlot(0, [0, 1, 2, 3]);

export type ScreenBlockType =
  `lcd${'Show' | 'Print' | 'Clear'}` | `oled${'Text' | 'Rectangle' | 'Circle' | 'Line' | 'Pixel' | 'Clear'}`;

export const SCREEN_BLOCKS: CategoryDefinitions<ScreenBlockType> = {
  lcdShow: definePartStatement(LCD_TYPES, { value: defineAnySlot('Hello'), row: ROW_SLOT }, (context) => {
    const { block, writer } = context;
    const lcd = requireLcd(context);
    const value = writer.getValue(block, 'value');
    const text = encodeForScreen(context, getValueType(value) === 'text' ? value : convertToString(value), LCD_CODES);
    return [
      `${lcd}.setCursor(0, ${formatIntegers(context, 'row')});`,
      `${lcd}.print(${writer.requireHelper('fitText')}(${text}, ${getLcdSize(context)[0]}));`,
    ];
  }),
  lcdPrint: definePartStatement(
    LCD_TYPES,
    { value: defineAnySlot('Hello'), column: defineNumberSlot(0, [0, 4, 8, 12, 15]), row: ROW_SLOT },
    (context) => [
      `${requireLcd(context)}.setCursor(${formatIntegers(context, 'column', 'row')});`,
      `${requireLcd(context)}.print(${encodeForScreen(context, context.writer.getValue(context.block, 'value'), LCD_CODES)});`,
    ],
  ),
  lcdClear: definePartStatement(LCD_TYPES, {}, (context) => `${requireLcd(context)}.clear();`),
  oledText: definePartStatement(
    OLED_TYPES,
    {
      value: defineAnySlot('Hello'),
      x: defineNumberSlot(0),
      y: defineNumberSlot(0),
      size: defineNumberSlot(2, [1, 2, 3, 4]),
    },
    (context) => [
      `${requireOled(context)}.setCursor(${formatIntegers(context, 'x', 'y')});`,
      `${requireOled(context)}.setTextSize(${formatIntegers(context, 'size')});`,
      `${requireOled(context)}.print(${encodeForScreen(context, context.writer.getValue(context.block, 'value'), OLED_CODES)});`,
    ],
  ),
  oledRectangle: defineShape('Rect', { x: 10, y: 20, width: 40, height: 20 }, true),
  oledCircle: defineShape('Circle', { x: 64, y: 32, radius: 10 }, true),
  oledLine: defineShape('Line', { x: 0, y: 0, endX: 127, endY: 63 }),
  oledPixel: defineShape('Pixel', { x: 64, y: 32 }),
  oledClear: definePartStatement(OLED_TYPES, {}, (context) => `${requireOled(context)}.clearDisplay();`),
};
