import type { Board } from '../../board/board';
import { type Channel, getCompareValue, TimerFlag } from '../../board/timers/counter';
import { HaltCause, type HardwareTimer } from '../../board/timers/hardware-timer';
import {
  type ChipRegister,
  createSettingAccess,
  defineRegister,
  defineStoredRegister,
  defineWordRegisters,
  type RegisterAccess,
} from './define-register';

const { Overflow, CompareA, CompareB, Capture } = TimerFlag;
const ALL_FLAGS = Overflow | CompareA | CompareB | Capture;
const FOCA = 0x80;
const FOCB = 0x40;
// The bits of GTCCR.
const TSM = 0x80;
const PSRASY = 0x02;
const PSRSYNC = 0x01;

function pollTimer(board: Board, index: number): HardwareTimer {
  const timer = board.timers[index];
  board.recordPoll();
  timer.refresh();
  return timer;
}

function forceCompares(timer: HardwareTimer, value: number): void {
  if (value & FOCA) timer.forceCompare(CompareA);
  if (value & FOCB) timer.forceCompare(CompareB);
}

function createCountAccess(index: number): RegisterAccess {
  return {
    read(board, call) {
      const timer = pollTimer(board, index);
      call.markValidUntil(timer.getTickTimeUs(1));
      return timer.counter.count;
    },
    write: ({ timers }, value) => timers[index].writeCounter('count', value),
  };
}

function createCompareAccess(index: number, channel: Channel): RegisterAccess {
  return {
    read: ({ timers }) => getCompareValue(timers[index].counter, channel),
    write: ({ timers }, value) => timers[index].writeCompare(channel, value),
  };
}

/** Returns TCCRnA, TCCRnB, TIMSKn and TIFRn. `#` in a name represents `index`. */
function defineControlRegisters(index: number, address: number): ChipRegister[] {
  const isWide = index === 1;
  return [
    defineRegister(
      'TCCR#A',
      address,
      'COM#A1 COM#A0 COM#B1 COM#B0 - - WGM#1 WGM#0',
      createSettingAccess(
        ({ timers }) => timers[index].settings.controlA,
        ({ timers }, value) => timers[index].writeControl(value & 0xf3, timers[index].settings.controlB),
      ),
    ),
    defineRegister(
      'TCCR#B',
      address + 1,
      `${isWide ? 'ICNC1 ICES1 - WGM13' : 'FOC#A FOC#B - -'} WGM#2 CS#2 CS#1 CS#0`,
      createSettingAccess(
        ({ timers }) => timers[index].settings.controlB,
        ({ timers }, value) => {
          timers[index].writeControl(timers[index].settings.controlA, value & (isWide ? 0xdf : 0x0f));
          if (!isWide) forceCompares(timers[index], value);
        },
      ),
    ),
    defineRegister(
      'TIMSK#',
      0x6e + index,
      `${isWide ? 'ICIE1' : '-'} - - OCIE#B OCIE#A TOIE#`,
      createSettingAccess(
        ({ timers }) => timers[index].flags.routing.enabledFlags,
        ({ timers, inputCapture }, value) => {
          if (isWide && value & Capture) inputCapture.startWatching();
          timers[index].routeFlags({ enabledFlags: value & ALL_FLAGS });
        },
      ),
    ),
    defineRegister('TIFR#', 0x35 + index, `${isWide ? 'ICF1' : '-'} - - OCF#B OCF#A TOV#`, {
      read(board, call) {
        const timer = pollTimer(board, index);
        if (isWide) board.inputCapture.startWatching();
        call.markValidUntil(timer.findFlagTimeUs(ALL_FLAGS & ~timer.flags.value));
        return timer.flags.value;
      },
      write({ timers, inputCapture }, value) {
        if (isWide && value & Capture) inputCapture.startWatching();
        timers[index].clearFlags(value);
      },
      hasStrobeBits: true,
    }),
  ].map((register) => ({
    ...register,
    name: register.name.replace('#', String(index)),
    bitNames: register.bitNames.replaceAll('#', String(index)),
  }));
}

/** The high byte goes through TEMP: on a write and, with `isReadBuffered`, on a read. */
function defineBufferedRegisters(
  name: string,
  address: number,
  access: RegisterAccess,
  isReadBuffered: boolean,
): ChipRegister[] {
  const low: Partial<RegisterAccess> = {
    write: (board, value, call) => access.write(board, (board.storedRegisters.TEMP << 8) | value, call),
  };
  const high: Partial<RegisterAccess> = { write: (board, value) => (board.storedRegisters.TEMP = value) };
  if (isReadBuffered) {
    high.read = (board) => board.storedRegisters.TEMP;
    low.read = (board, call) => {
      const value = access.read(board, call);
      board.storedRegisters.TEMP = value >> 8;
      return value & 0xff;
    };
  }
  return defineWordRegisters(name, address, access, low, high);
}

const CAPTURE_ACCESS: RegisterAccess = {
  read({ timers, inputCapture }) {
    inputCapture.startWatching();
    return timers[1].counter.capture;
  },
  write: ({ timers }, value) => value !== timers[1].counter.capture && timers[1].writeCounter('capture', value),
};

/** With TSM, a prescaler stays in reset, which halts its timers. */
function writePrescalerControl({ timers, storedRegisters }: Board, value: number): void {
  timers.forEach((timer, index) => {
    const resetBit = index === 2 ? PSRASY : PSRSYNC;
    if ((value | storedRegisters.GTCCR) & resetBit) timer.resetPrescaler();
    timer.setHalted(HaltCause.PrescalerReset, (value & TSM) !== 0 && (value & resetBit) !== 0);
  });
  storedRegisters.GTCCR = value & TSM ? value : 0;
}

function defineNarrowTimer(index: number, address: number): ChipRegister[] {
  return [
    ...defineControlRegisters(index, address),
    defineRegister(`TCNT${index}`, address + 2, '', createCountAccess(index)),
    defineRegister(`OCR${index}A`, address + 3, '', createCompareAccess(index, CompareA)),
    defineRegister(`OCR${index}B`, address + 4, '', createCompareAccess(index, CompareB)),
  ];
}

export const TIMER_REGISTERS: readonly ChipRegister[] = [
  ...defineNarrowTimer(0, 0x44),
  ...defineNarrowTimer(2, 0xb0),
  ...defineControlRegisters(1, 0x80),
  defineRegister('TCCR1C', 0x82, 'FOC1A FOC1B - - - - - -', {
    read: () => 0,
    write: ({ timers }, value) => forceCompares(timers[1], value),
  }),
  ...defineBufferedRegisters('TCNT1', 0x84, createCountAccess(1), true),
  ...defineBufferedRegisters('ICR1', 0x86, CAPTURE_ACCESS, true),
  ...defineBufferedRegisters('OCR1A', 0x88, createCompareAccess(1, CompareA), false),
  ...defineBufferedRegisters('OCR1B', 0x8a, createCompareAccess(1, CompareB), false),
  defineRegister('GTCCR', 0x43, 'TSM - - - - - PSRASY PSRSYNC', {
    read: (board) => board.storedRegisters.GTCCR,
    write: writePrescalerControl,
  }),
  defineStoredRegister('ASSR', 0xb6, 'EXCLK AS2 TCN2UB OCR2AUB OCR2BUB TCR2AUB TCR2BUB'),
];
