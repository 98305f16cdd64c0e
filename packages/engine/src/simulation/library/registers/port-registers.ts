import type { NativeCall } from '../../../c';
import type { Board } from '../../board/board';
import type { PinInterruptRegisters } from '../../board/pin-interrupts';
import { convertBitsToPins, type Port, PORTS } from '../../board/ports';
import { isHighVoltage, listPins, type PinMask } from '../../core/pins';
import { samplePinVoltage } from '../arduino-library';
import { type ChipRegister, defineRegister } from './define-register';

/** Each port has its PIN, DDR and PORT register in a row. */
const PINB_ADDRESS = 0x23;
const PCMSK0_ADDRESS = 0x6b;
const BIT_POSITIONS = [7, 6, 5, 4, 3, 2, 1, 0];

function definePortRegisters(port: Port, portIndex: number): ChipRegister[] {
  const { letter, firstPin, pinCount } = port;
  const address = PINB_ADDRESS + 3 * portIndex;
  const portMask = convertBitsToPins(port, 0xff);

  function toggleBits({ gpio, pinUsage }: Board, directionMask: PinMask, levelMask: PinMask): boolean {
    const { directionBits, portBits } = gpio.registers;
    if (!gpio.writeRegisters(directionBits ^ (directionMask & portMask), portBits ^ (levelMask & portMask))) {
      return false;
    }
    pinUsage.recordPortWrite(portMask);
    return true;
  }

  function readLevels(board: Board, call: NativeCall): number {
    let levels = 0;
    for (let index = 0; index < pinCount; index++) {
      const voltage = samplePinVoltage(call, board, firstPin + index);
      const sample = board.loopback.samplePin(firstPin + index, call.timeUs);
      if (sample) call.markValidUntil(sample.nextEdgeUs);
      if (sample ? sample.isHigh : isHighVoltage(voltage)) levels |= 1 << index;
    }
    return levels;
  }

  return [
    defineRegister(`PIN${letter}`, address, '', {
      read: readLevels,
      // Writing a one to a PIN bit toggles the PORT bit.
      write: (board, value) => toggleBits(board, 0, value << firstPin),
      hasStrobeBits: true,
    }),
    defineRegister(`DDR${letter}`, address + 1, '', {
      read: (board) => (board.gpio.registers.directionBits & portMask) >> firstPin,
      write: (board, value) => toggleBits(board, board.gpio.registers.directionBits ^ (value << firstPin), 0),
    }),
    defineRegister(`PORT${letter}`, address + 2, '', {
      read: (board) => (board.gpio.registers.portBits & portMask) >> firstPin,
      write: (board, value) => toggleBits(board, 0, board.gpio.registers.portBits ^ (value << firstPin)),
    }),
  ];
}

function defineInterruptRegister(name: keyof PinInterruptRegisters, address: number, bitNames: string): ChipRegister {
  const hasStrobeBits = name === 'EIFR' || name === 'PCIFR';
  return defineRegister(name, address, bitNames, {
    hasStrobeBits,
    read(board) {
      if (hasStrobeBits) board.recordPoll();
      return board.pinInterrupts.registers[name];
    },
    write({ pinInterrupts, pinUsage }, value) {
      const oldValue = pinInterrupts.registers[name];
      const newValue = hasStrobeBits ? oldValue & ~value : value;
      if (newValue === oldValue) return false;
      const oldPins = pinInterrupts.getEnabledPins();
      pinInterrupts.writeRegister(name, newValue);
      for (const pin of listPins(pinInterrupts.getEnabledPins() & ~oldPins)) pinUsage.recordInterrupt(pin);
      return true;
    },
  });
}

export const PORT_REGISTERS: readonly ChipRegister[] = [
  ...PORTS.flatMap(definePortRegisters),
  defineInterruptRegister('PCIFR', 0x3b, 'PCIF2 PCIF1 PCIF0'),
  defineInterruptRegister('EIFR', 0x3c, 'INTF1 INTF0'),
  defineInterruptRegister('EIMSK', 0x3d, 'INT1 INT0'),
  defineInterruptRegister('PCICR', 0x68, 'PCIE2 PCIE1 PCIE0'),
  defineInterruptRegister('EICRA', 0x69, 'ISC11 ISC10 ISC01 ISC00'),
  ...([0, 1, 2] as const).map((index) => {
    const bitNames = BIT_POSITIONS.map((bit) => `PCINT${8 * index + bit}`).join(' ');
    return defineInterruptRegister(`PCMSK${index}`, PCMSK0_ADDRESS + index, bitNames);
  }),
];

const REGISTER_PREFIXES = ['PORT', 'PIN', 'DD'];

/** Such as `PB5`, `PORTB5` and, for any port, `PORT5`. */
const BIT_NAME_MACROS = PORTS.flatMap(({ letter }) => ['P', ...REGISTER_PREFIXES].map((prefix) => prefix + letter))
  .concat(REGISTER_PREFIXES)
  .flatMap((stem) => BIT_POSITIONS.map((bit): [string, string] => [stem + bit, String(bit)]));

/** The core numbers the ports B, C and D from 2. */
function formatPortPointer(offset: number): string {
  return `((volatile uint8_t *)(${PINB_ADDRESS + offset} + 3 * ((port) - 2)))`;
}

export const PORT_MACROS: Readonly<Record<string, string>> = {
  ...Object.fromEntries(BIT_NAME_MACROS),
  NOT_A_PORT: '0',
  'digitalPinToPort(p)': '((uint8_t)((p) < 8 ? 4 : (p) < 14 ? 2 : 3))',
  'digitalPinToBitMask(p)': '((uint8_t)_BV(digitalPinToPCMSKbit(p)))',
  'digitalPinToPCICR(p)': '(&PCICR)',
  'digitalPinToPCICRbit(p)': '(digitalPinToPort(p) - 2)',
  'digitalPinToPCMSK(p)': `((volatile uint8_t *)(${PCMSK0_ADDRESS} + digitalPinToPCICRbit(p)))`,
  'digitalPinToPCMSKbit(p)': '((p) < 8 ? (p) : (p) < 14 ? (p) - 8 : (p) - 14)',
  'portInputRegister(port)': formatPortPointer(0),
  'portModeRegister(port)': formatPortPointer(1),
  'portOutputRegister(port)': formatPortPointer(2),
};
