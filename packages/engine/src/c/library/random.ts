import type { NativeCall } from '../native-library';

const MINIMAL_STANDARD_MULTIPLIER = 16807;
const MINIMAL_STANDARD_MODULUS = 0x7fffffff;
/** avr-libc's replacement for a state of 0, which the generator could never leave. */
const AVR_ZERO_STATE = 123459876;

const GLIBC_STATE_KEYS = Array.from({ length: 31 }, (_, index) => `rand.state${index}`);
const GLIBC_INDEX_KEY = 'rand.index';
const GLIBC_TAP_DISTANCE = 3;
const GLIBC_DISCARDED_COUNT = 310;

/** avr-libc's `rand` and `random` have separate states. */
type AvrGenerator = 'rand' | 'random';

/** One step of Park and Miller's generator, from a signed 32-bit `state`. */
function advanceMinimalStandard(state: number): number {
  const remainder = (state * MINIMAL_STANDARD_MULTIPLIER) % MINIMAL_STANDARD_MODULUS;
  return remainder < 0 ? remainder + MINIMAL_STANDARD_MODULUS : remainder | 0;
}

export function seedAvrRandom(call: NativeCall, seed: number, generator: AvrGenerator = 'random'): void {
  call.setStatic(generator, seed | 0);
}

/** Returns the next number of avr-libc's sequence, from 0 to 2 ** 31 - 1. */
export function generateAvrRandom(call: NativeCall, generator: AvrGenerator = 'random'): number {
  const state = advanceMinimalStandard((call.getStatic(generator) ?? 1) || AVR_ZERO_STATE);
  call.setStatic(generator, state);
  return state;
}

export function seedGlibcRandom(call: NativeCall, seed: number): void {
  let word = seed | 0 || 1;
  for (const key of GLIBC_STATE_KEYS) {
    call.setStatic(key, word);
    word = advanceMinimalStandard(word);
  }
  call.setStatic(GLIBC_INDEX_KEY, 0);
  for (let count = 0; count < GLIBC_DISCARDED_COUNT; count++) generateGlibcRandom(call);
}

/** Returns the next number of glibc's additive feedback generator. */
export function generateGlibcRandom(call: NativeCall): number {
  const index = call.getStatic(GLIBC_INDEX_KEY);
  if (index === undefined) {
    seedGlibcRandom(call, 1);
    return generateGlibcRandom(call);
  }
  const tapKey = GLIBC_STATE_KEYS[(index + GLIBC_TAP_DISTANCE) % GLIBC_STATE_KEYS.length];
  const sum = ((call.getStatic(tapKey) ?? 0) + (call.getStatic(GLIBC_STATE_KEYS[index]) ?? 0)) | 0;
  call.setStatic(tapKey, sum);
  call.setStatic(GLIBC_INDEX_KEY, (index + 1) % GLIBC_STATE_KEYS.length);
  return sum >>> 1;
}
