import { Vector } from '../interrupt-vectors';
import { type Channel, type CounterMode, TimerFlag } from './counter';

export interface TimerConfig {
  index: number;
  maxCount: number;
  /** By the value of the CSn bits. The values past the end select an edge of `clockPin`. */
  prescalers: readonly number[];
  /** By the value of the WGMn bits. A reserved value counts as normal mode. */
  modes: readonly CounterMode[];
  outputPins: Readonly<Record<Channel, number>>;
  clockPin?: number;
  /** TCCRnA and TCCRnB as the core's `init` sets them: 8-bit PWM with a prescaler of 64. */
  coreControl: readonly [number, number];
  interrupts: readonly { flag: number; vector: number }[];
}

const { Overflow, CompareA, CompareB, Capture } = TimerFlag;
const SHARED_PRESCALERS = [0, 1, 8, 64, 256, 1024];

const NARROW_MODES: readonly CounterMode[] = [
  { kind: 'plain', top: 0xff },
  { kind: 'phaseCorrect', top: 0xff },
  { kind: 'plain', top: 'compareA' },
  { kind: 'fastPwm', top: 0xff },
  { kind: 'plain', top: 0xff },
  { kind: 'phaseCorrect', top: 'compareA' },
  { kind: 'plain', top: 0xff },
  { kind: 'fastPwm', top: 'compareA' },
];

const WIDE_MODES: readonly CounterMode[] = [
  { kind: 'plain', top: 0xffff },
  { kind: 'phaseCorrect', top: 0xff },
  { kind: 'phaseCorrect', top: 0x1ff },
  { kind: 'phaseCorrect', top: 0x3ff },
  { kind: 'plain', top: 'compareA' },
  { kind: 'fastPwm', top: 0xff },
  { kind: 'fastPwm', top: 0x1ff },
  { kind: 'fastPwm', top: 0x3ff },
  { kind: 'frequencyCorrect', top: 'capture' },
  { kind: 'frequencyCorrect', top: 'compareA' },
  { kind: 'phaseCorrect', top: 'capture' },
  { kind: 'phaseCorrect', top: 'compareA' },
  { kind: 'plain', top: 'capture' },
  { kind: 'plain', top: 0xffff },
  { kind: 'fastPwm', top: 'capture' },
  { kind: 'fastPwm', top: 'compareA' },
];

function listInterrupts(index: 0 | 1 | 2): TimerConfig['interrupts'] {
  return [
    { flag: Overflow, vector: Vector[`TIMER${index}_OVF`] },
    { flag: CompareA, vector: Vector[`TIMER${index}_COMPA`] },
    { flag: CompareB, vector: Vector[`TIMER${index}_COMPB`] },
  ];
}

export const TIMER_CONFIGS: readonly TimerConfig[] = [
  {
    index: 0,
    maxCount: 0xff,
    prescalers: SHARED_PRESCALERS,
    modes: NARROW_MODES,
    outputPins: { [CompareA]: 6, [CompareB]: 5 },
    clockPin: 4,
    coreControl: [0x03, 0x03],
    interrupts: listInterrupts(0),
  },
  {
    index: 1,
    maxCount: 0xffff,
    prescalers: SHARED_PRESCALERS,
    modes: WIDE_MODES,
    outputPins: { [CompareA]: 9, [CompareB]: 10 },
    clockPin: 5,
    coreControl: [0x01, 0x03],
    interrupts: [...listInterrupts(1), { flag: Capture, vector: Vector.TIMER1_CAPT }],
  },
  {
    index: 2,
    maxCount: 0xff,
    prescalers: [0, 1, 8, 32, 64, 128, 256, 1024],
    modes: NARROW_MODES,
    outputPins: { [CompareA]: 11, [CompareB]: 3 },
    coreControl: [0x01, 0x04],
    interrupts: listInterrupts(2),
  },
];
