import type { NativeCall, NativeRegister } from '../../c';
import type { Board } from '../board/board';
import { FIRST_ANALOG_PIN, isHighVoltage, type PinMask } from '../core/pins';
import { samplePinVoltage, type ArduinoLibrary } from './arduino-library';

interface Port {
  letter: string;
  firstPin: number;
  pinCount: number;
}

const PORTS: readonly Port[] = [
  { letter: 'D', firstPin: 0, pinCount: 8 },
  { letter: 'B', firstPin: 8, pinCount: 6 },
  { letter: 'C', firstPin: FIRST_ANALOG_PIN, pinCount: 6 },
];
const BIT_POSITIONS = [0, 1, 2, 3, 4, 5, 6, 7];

function definePortRegisters({ letter, firstPin, pinCount }: Port): NativeRegister<Board>[] {
  const portMask = ((1 << pinCount) - 1) << firstPin;
  const extractBits = (bits: PinMask): number => (bits & portMask) >> firstPin;
  const getWrittenBits = (call: NativeCall): PinMask => (call.getNumber(0) << firstPin) & portMask;

  function toggleBits(call: NativeCall, { gpio, pinUsage }: Board, directionMask: PinMask, levelMask: PinMask): void {
    const { directionBits, portBits } = gpio.registers;
    if (!gpio.writeRegisters(directionBits ^ directionMask, portBits ^ levelMask)) return;
    call.markChanged();
    pinUsage.recordPortWrite(portMask);
  }

  function readLevels(call: NativeCall, board: Board): number {
    let levels = 0;
    for (let index = 0; index < pinCount; index++) {
      if (isHighVoltage(samplePinVoltage(call, board, firstPin + index))) levels |= 1 << index;
    }
    return levels;
  }

  return [
    {
      name: `DDR${letter}`,
      type: 'uint8_t',
      read: (_call, board) => extractBits(board.gpio.registers.directionBits),
      write: (call, board) =>
        toggleBits(call, board, (board.gpio.registers.directionBits & portMask) ^ getWrittenBits(call), 0),
    },
    {
      name: `PORT${letter}`,
      type: 'uint8_t',
      read: (_call, board) => extractBits(board.gpio.registers.portBits),
      write: (call, board) =>
        toggleBits(call, board, 0, (board.gpio.registers.portBits & portMask) ^ getWrittenBits(call)),
    },
    {
      name: `PIN${letter}`,
      type: 'uint8_t',
      read: readLevels,
      // Writing a one to a PIN bit toggles the PORT bit.
      write: (call, board) => toggleBits(call, board, 0, getWrittenBits(call)),
    },
  ];
}

const REGISTER_PREFIXES = ['PORT', 'PIN', 'DD'];

/** Such as `PB5`, `PORTB5` and, for any port, `PORT5`. */
const BIT_NAME_MACROS = PORTS.flatMap(({ letter }) => ['P', ...REGISTER_PREFIXES].map((prefix) => prefix + letter))
  .concat(REGISTER_PREFIXES)
  .flatMap((stem) => BIT_POSITIONS.map((bit) => [stem + bit, String(bit)]));

export const PORT_REGISTER_LIBRARY: ArduinoLibrary = {
  headers: ['avr/io.h', 'avr/sfr_defs.h', 'avr/cpufunc.h'],
  isImplicit: true,
  macros: {
    ...Object.fromEntries(BIT_NAME_MACROS),
    '_BV(position)': '(1 << (position))',
    'bit_is_set(value, position)': '((value) & _BV(position))',
    'bit_is_clear(value, position)': '(!bit_is_set(value, position))',
    'loop_until_bit_is_set(value, position)': 'do {} while (bit_is_clear(value, position))',
    'loop_until_bit_is_clear(value, position)': 'do {} while (bit_is_set(value, position))',
    '_SFR_BYTE(name)': '(name)',
    '_NOP()': '((void)0)',
    RAMSTART: '0x100',
    RAMEND: '0x8FF',
    E2END: '0x3FF',
    FLASHEND: '0x7FFF',
  },
  registers: PORTS.flatMap(definePortRegisters),
};
