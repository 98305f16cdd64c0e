import { SleepMode } from '../board/power-manager';
import type { ArduinoFunction, ArduinoLibrary } from './arduino-library';

export const SLEEP_LIBRARY: ArduinoLibrary = {
  headers: ['avr/sleep.h'],
  macros: {
    ...Object.fromEntries(Object.entries(SleepMode).map(([name, mode]) => [`SLEEP_MODE_${name}`, String(mode << 1)])),
    'set_sleep_mode(mode)': '((void)(SMCR = (SMCR & _BV(SE)) | (mode)))',
    'sleep_enable()': '((void)(SMCR |= _BV(SE)))',
    'sleep_disable()': '((void)(SMCR &= ~_BV(SE)))',
    'sleep_mode()': '(sleep_enable(), sleep_cpu(), sleep_disable())',
    'sleep_bod_disable()': '((void)0)',
  },
  functions: [
    {
      signature: 'void sleep_cpu()',
      run(call, board) {
        board.recordPoll();
        if (!call.isResumed) board.power.enterSleep();
        if (board.power.isSleeping) call.waitUntil(Infinity);
      },
    },
  ],
};

const POWER_BITS_BY_UNIT = {
  adc: '_BV(PRADC)',
  usart0: '_BV(PRUSART0)',
  spi: '_BV(PRSPI)',
  twi: '_BV(PRTWI)',
  timer0: '_BV(PRTIM0)',
  timer1: '_BV(PRTIM1)',
  timer2: '_BV(PRTIM2)',
  all: '0xef',
};

export const POWER_LIBRARY: ArduinoLibrary = {
  headers: ['avr/power.h'],
  macros: Object.fromEntries(
    Object.entries(POWER_BITS_BY_UNIT).flatMap(([unit, bits]) => [
      [`power_${unit}_enable()`, `(PRR &= (uint8_t)~${bits})`],
      [`power_${unit}_disable()`, `(PRR |= ${bits})`],
    ]),
  ),
};

const WATCHDOG_TIMEOUT_NAMES = '15MS 30MS 60MS 120MS 250MS 500MS 1S 2S 4S 8S'.split(' ');

export const WATCHDOG_RESET: ArduinoFunction = {
  signature: 'void __builtin_avr_wdr()',
  isIdempotent: true,
  run: (call, board) => call.markValidUntil(board.watchdogTimer.restartCount()),
};

export const WATCHDOG_LIBRARY: ArduinoLibrary = {
  headers: ['avr/wdt.h'],
  macros: {
    ...Object.fromEntries(WATCHDOG_TIMEOUT_NAMES.map((name, value) => [`WDTO_${name}`, String(value)])),
    'wdt_enable(timeout)': '__configureWatchdog(_BV(WDE) | ((timeout) & 8 ? _BV(WDP3) : 0) | ((timeout) & 7))',
    'wdt_disable()': '__configureWatchdog(0)',
  },
  functions: [
    {
      signature: 'void __configureWatchdog(uint8_t control)',
      costUs: 0.5,
      run: (call, board) => board.watchdogTimer.configure(call.getNumber(0)),
    },
    { ...WATCHDOG_RESET, signature: 'void wdt_reset()' },
  ],
};
