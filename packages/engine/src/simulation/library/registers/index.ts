import type { ArduinoLibrary } from '../arduino-library';
import { ADC_REGISTERS } from './adc-registers';
import { type ChipRegister, createSettingAccess, defineRegister, defineStoredRegister } from './define-register';
import { PORT_MACROS, PORT_REGISTERS } from './port-registers';
import { TIMER_REGISTERS } from './timer-registers';
import { UART_REGISTERS } from './uart-registers';

/** The I bit of SREG. Its other bits, the arithmetic flags, read as 0. */
const INTERRUPT_ENABLE_BIT = 0x80;

const SYSTEM_REGISTERS: readonly ChipRegister[] = [
  defineStoredRegister('GPIOR0', 0x3e),
  defineStoredRegister('GPIOR1', 0x4a),
  defineStoredRegister('GPIOR2', 0x4b),
  defineRegister(
    'SMCR',
    0x53,
    'SM2 SM1 SM0 SE',
    createSettingAccess(
      ({ power }) => power.registers.sleepControl,
      ({ power }, value) => (power.registers.sleepControl = value),
    ),
  ),
  defineStoredRegister('MCUSR', 0x54, 'WDRF BORF EXTRF PORF'),
  defineStoredRegister('MCUCR', 0x55, 'BODS BODSE - - - - -'),
  defineRegister('SREG', 0x5f, 'SREG_I - - - - - - -', {
    read: ({ interrupts }) => (interrupts.status.isEnabled ? INTERRUPT_ENABLE_BIT : 0),
    write: (board, value) => board.setInterruptsEnabled((value & INTERRUPT_ENABLE_BIT) !== 0),
  }),
  defineRegister('WDTCSR', 0x60, 'WDIF WDIE WDP3 WDCE WDE WDP2 WDP1 WDP0', {
    read: ({ watchdogTimer }) => watchdogTimer.control,
    write: ({ watchdogTimer }, value) => watchdogTimer.writeControl(value),
  }),
  defineRegister(
    'PRR',
    0x64,
    'PRTWI PRTIM2 PRTIM0 - PRTIM1 PRSPI PRUSART0 PRADC',
    createSettingAccess(
      ({ power }) => power.registers.powerReduction,
      ({ power }, value) => power.writePowerReduction(value),
    ),
  ),
];

const REGISTERS = [...PORT_REGISTERS, ...TIMER_REGISTERS, ...ADC_REGISTERS, ...UART_REGISTERS, ...SYSTEM_REGISTERS];

/** A register's name is a macro too, since portable code tests it with `#ifdef`. */
function listMacros({ name, bitNames }: ChipRegister): [name: string, text: string][] {
  const bitMacros = bitNames
    .split(' ')
    .reverse()
    .map((bitName, position): [string, string] => [bitName, String(position)]);
  return [[name, name], ...bitMacros.filter(([bitName]) => bitName.length > 1)];
}

export const REGISTER_LIBRARY: ArduinoLibrary = {
  headers: ['avr/io.h', 'avr/sfr_defs.h', 'avr/cpufunc.h'],
  isImplicit: true,
  macros: {
    ...Object.fromEntries(REGISTERS.flatMap(listMacros)),
    ...PORT_MACROS,
    '_BV(position)': '(1 << (position))',
    'bit_is_set(value, position)': '((value) & _BV(position))',
    'bit_is_clear(value, position)': '(!bit_is_set(value, position))',
    'loop_until_bit_is_set(value, position)': 'do {} while (bit_is_clear(value, position))',
    'loop_until_bit_is_clear(value, position)': 'do {} while (bit_is_set(value, position))',
    '_SFR_BYTE(name)': '(name)',
    '_SFR_MEM8(address)': '(*(volatile uint8_t *)(address))',
    '_SFR_MEM16(address)': '(*(volatile uint16_t *)(address))',
    '_SFR_IO8(address)': '_SFR_MEM8((address) + 0x20)',
    '_NOP()': '__builtin_avr_nop()',
    RAMSTART: '0x100',
    RAMEND: '0x8FF',
    E2END: '0x3FF',
    FLASHEND: '0x7FFF',
  },
  registers: REGISTERS,
};

/** The divisor for the program's `BAUD`. Double speed is used where normal speed is more than 2% off. */
export const BAUD_RATE_LIBRARY: ArduinoLibrary = {
  headers: ['util/setbaud.h'],
  macros: {
    '__BAUD_DIVISOR(cycles)': '((F_CPU + (cycles) / 2 * (BAUD)) / ((cycles) * (BAUD)))',
    __BAUD_CLOCK: '(16UL * __BAUD_DIVISOR(16UL) * (BAUD))',
    USE_2X: '(50 * F_CPU > 51 * __BAUD_CLOCK || 50 * F_CPU < 49 * __BAUD_CLOCK)',
    UBRR_VALUE: '(__BAUD_DIVISOR(USE_2X ? 8UL : 16UL) - 1)',
    UBRRL_VALUE: '(UBRR_VALUE & 0xff)',
    UBRRH_VALUE: '(UBRR_VALUE >> 8)',
  },
};
