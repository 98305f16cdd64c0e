import { getPartProps } from '../../../parts';
import { listNumberedNames } from '../../../parts/definition';
import { clampInteger } from '../../generator/arithmetic';
import { createCall, type ValueRange } from '../../generator/expression';
import { getSlot } from '../../tree';
import { defineNumberSlot, type CategoryDefinitions, type ValueSlotDefinition } from '../block-definition';
import { definePartStatement, formatPins, requireOutputPins, requirePin, type PartContext } from './part-block';

const COLOR_PART_TYPES = ['rgbLed', 'pixelStrip'] as const;
const CHANNELS = ['red', 'green', 'blue'];
const BYTE_RANGE: ValueRange = { min: 0, max: 255 };
const COLOR_RANGE: ValueRange = { min: 0, max: 0xffffff };
const COLOR_SLOT: ValueSlotDefinition = { kind: 'color', defaultValue: '#ff0000' };
const BAR_COUNT = 10;

function defineByteSlot(defaultValue: number): ValueSlotDefinition {
  return defineNumberSlot(defaultValue, [0, 64, 128, 192, 255]);
}

function formatColor({ block, writer }: PartContext): string {
  const color = getSlot(block, 'color');
  return typeof color === 'string' ? `0x${color.slice(1).toUpperCase()}` : writer.getInteger(block, 'color').code;
}

/** Returns the strip's object for a block that changes its colours. */
function requireStrip(context: PartContext): string {
  const { writer, part } = context;
  const identifier = writer.requireDeclaration(part, '', (name) => ({
    header: 'Adafruit_NeoPixel.h',
    globals: [
      `Adafruit_NeoPixel ${name}(${getPartProps('pixelStrip', part.props).pixelCount}, ${formatPins(context, ['din'])});`,
    ],
    setup: [`${name}.begin();`],
  }));
  writer.deferStatement(`${identifier}.show();`);
  return identifier;
}

export type LightBlockType =
  'rgbColor' | 'pixelFill' | 'pixelSet' | 'hueColor' | 'mixColor' | 'barShow' | 'registerWrite';

export const LIGHT_BLOCKS: CategoryDefinitions<LightBlockType> = {
  rgbColor: definePartStatement(['rgbLed'], { color: COLOR_SLOT }, (context) => {
    const isInverted = getPartProps('rgbLed', context.part.props).common === 'anode';
    const color = isInverted ? `0xFFFFFF ^ (${formatColor(context)})` : formatColor(context);
    return `${context.writer.requireHelper('showColor')}(${requireOutputPins(context, CHANNELS)}, ${color});`;
  }),
  pixelFill: definePartStatement(
    ['pixelStrip'],
    { color: COLOR_SLOT },
    (context) => `${requireStrip(context)}.fill(${formatColor(context)});`,
  ),
  pixelSet: definePartStatement(
    ['pixelStrip'],
    { pixel: defineNumberSlot(0, [0, 1, 2, 3, 7]), color: COLOR_SLOT },
    (context) => {
      const index = context.writer.getInteger(context.block, 'pixel');
      return `${requireStrip(context)}.setPixelColor(${index.code}, ${formatColor(context)});`;
    },
  ),
  hueColor: {
    shape: 'value',
    output: 'color',
    partTypes: COLOR_PART_TYPES,
    slots: { hue: { ...defineNumberSlot(120, [0, 60, 120, 240, 300]), mapUpperBound: 360 } },
    generate(block, writer) {
      writer.requireHelper('mixColor');
      return createCall(
        writer.requireHelper('getRainbowColor'),
        [writer.getInteger(block, 'hue')],
        'long',
        COLOR_RANGE,
      );
    },
  },
  mixColor: {
    shape: 'value',
    output: 'color',
    partTypes: COLOR_PART_TYPES,
    slots: { red: defineByteSlot(255), green: defineByteSlot(128), blue: defineByteSlot(0) },
    generate(block, writer) {
      const levels = CHANNELS.map((channel) => clampInteger(writer, writer.getInteger(block, channel), BYTE_RANGE));
      return createCall(writer.requireHelper('mixColor'), levels, 'long', COLOR_RANGE);
    },
  },
  barShow: definePartStatement(
    ['ledBarGraph'],
    { bars: { ...defineNumberSlot(5, [0, 3, 5, 8, 10]), mapUpperBound: BAR_COUNT } },
    (context) => {
      const { block, writer, part } = context;
      const side = !writer.parts.findBoardPin(part, 'a1') && writer.parts.findBoardPin(part, 'c1') ? 'c' : 'a';
      const pinNames = listNumberedNames(side, 1, BAR_COUNT).filter(
        (name, index) => index === 0 || writer.parts.findBoardPin(part, name),
      );
      const operands = [
        requireOutputPins(context, pinNames),
        pinNames.length,
        writer.getInteger(block, 'bars').code,
        side === 'a' ? 'HIGH' : 'LOW',
      ];
      return `${writer.requireHelper('showBars')}(${operands.join(', ')});`;
    },
  ),
  registerWrite: definePartStatement(
    ['shiftRegister'],
    { value: defineNumberSlot(170, [0, 1, 15, 170, 255]) },
    (context) => {
      const [data, clock, latch] = ['data', 'clock', 'latch'].map((pinName) => requirePin(context, pinName, 'OUTPUT'));
      return [
        `digitalWrite(${latch}, LOW);`,
        `shiftOut(${data}, ${clock}, MSBFIRST, ${context.writer.getInteger(context.block, 'value').code});`,
        `digitalWrite(${latch}, HIGH);`,
      ];
    },
  ),
};
