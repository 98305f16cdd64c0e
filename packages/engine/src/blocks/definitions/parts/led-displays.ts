import { getPartProps } from '../../../parts';
import { listNumberedNames } from '../../../parts/definition';
import { getTextSlot } from '../../tree';
import { defineNumberSlot, defineOptionSlot, type CategoryDefinitions } from '../block-definition';
import { definePartStatement, formatPins, requireOutputPins, type PartContext } from './part-block';

const SEGMENT_NAMES = [...'abcdefg'];
const HEART_PICTURE = '0066ffff7e3c1800';

function isCommonAnode({ part }: PartContext): boolean {
  return getPartProps('sevenSegment', part.props).common === 'anode';
}

/** The digits are multiplexed from the millisecond interrupt, so that they stay lit during a wait. */
function requireDigits(context: PartContext): string {
  const { writer, part } = context;
  const hasPoint = writer.parts.findBoardPin(part, 'dp') !== undefined;
  const pinLists = {
    'digit pins': listNumberedNames('d', 1, 4),
    'segment pins': hasPoint ? [...SEGMENT_NAMES, 'dp'] : SEGMENT_NAMES,
  };
  const arrayNames = Object.entries(pinLists).map(([purpose, pinNames]) =>
    writer.requireDeclaration(part, purpose, (name) => ({
      globals: [`byte ${name}[] = {${formatPins(context, pinNames)}};`],
    })),
  );
  const common = isCommonAnode(context) ? 'COMMON_ANODE' : 'COMMON_CATHODE';
  return writer.requireDeclaration(part, '', (name) => ({
    header: 'SevSeg.h',
    globals: [`SevSeg ${name};`],
    setup: [`${name}.begin(${common}, 4, ${arrayNames.join(', ')}, true${hasPoint ? '' : ', false, false, true'});`],
    tick: `${name}.refreshDisplay();`,
  }));
}

function requireMatrix(context: PartContext): string {
  const { moduleCount } = getPartProps('ledMatrix', context.part.props);
  return context.writer.requireDeclaration(context.part, '', (name) => ({
    header: 'LedControl.h',
    globals: [`LedControl ${name}(${formatPins(context, ['din', 'clk', 'cs'])}, ${moduleCount});`],
    setup: [`${name}.shutdown(0, false);`, `${name}.setIntensity(0, 8);`],
  }));
}

/** Returns the rows of a picture slot from the top, each with its left dot in bit 7. */
export function decodePicture(picture: string): number[] {
  return Array.from(picture.match(/../g) ?? [], (digits) => Number.parseInt(digits, 16));
}

export type LedDisplayBlockType = 'digitShow' | 'numberShow' | `matrix${'Show' | 'Dot' | 'Clear'}`;

export const LED_DISPLAY_BLOCKS: CategoryDefinitions<LedDisplayBlockType> = {
  digitShow: definePartStatement(
    ['sevenSegment'],
    { digit: { ...defineNumberSlot(5, [0, 1, 5, 8, 9]), mapUpperBound: 9 } },
    (context) => {
      const { block, writer } = context;
      const operands = [
        requireOutputPins(context, SEGMENT_NAMES),
        writer.getInteger(block, 'digit').code,
        isCommonAnode(context) ? 'LOW' : 'HIGH',
      ];
      return `${writer.requireHelper('showDigit')}(${operands.join(', ')});`;
    },
  ),
  numberShow: definePartStatement(['fourDigitDisplay'], { value: defineNumberSlot(1234) }, (context) => {
    const { code, cType } = context.writer.getNumber(context.block, 'value');
    const digits = requireDigits(context);
    return cType === 'float'
      ? `${context.writer.requireHelper('showDecimal')}(${digits}, ${code});`
      : `${digits}.setNumber(${code});`;
  }),
  matrixShow: definePartStatement(
    ['ledMatrix'],
    { picture: { kind: 'picture', defaultValue: HEART_PICTURE } },
    (context) => {
      const { block, writer } = context;
      const matrix = requireMatrix(context);
      const picture = getTextSlot(block, 'picture');
      const rows = decodePicture(picture).map((row) => `  0b${row.toString(2).padStart(8, '0')},`);
      const arrayName = writer.requireDeclaration({ id: picture, label: 'picture' }, '', (name) => ({
        globals: [`const byte ${name}[] = {`, ...rows, '};'],
      }));
      return `${writer.requireHelper('showPicture')}(${matrix}, ${arrayName});`;
    },
  ),
  matrixDot: definePartStatement(
    ['ledMatrix'],
    {
      x: { ...defineNumberSlot(3), mapUpperBound: 7 },
      y: { ...defineNumberSlot(3), mapUpperBound: 7 },
      state: defineOptionSlot('on', 'off'),
    },
    (context) => {
      const { block, writer } = context;
      const position = ['y', 'x'].map((slotName) => writer.getInteger(block, slotName).code).join(', ');
      return `${requireMatrix(context)}.setLed(0, ${position}, ${getTextSlot(block, 'state') === 'on'});`;
    },
  ),
  matrixClear: definePartStatement(['ledMatrix'], {}, (context) => `${requireMatrix(context)}.clearDisplay(0);`),
};
