import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advanceCounter, countTicksUntil, createCounter, OutputMode } from './counter';

it('counts and raises the same flags whether or not an output is connected', () => {
  const byte = fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255));
  const settings = fc.record({
    kind: fc.constantFrom('plain', 'fastPwm'),
    count: byte,
    compareA: byte,
    compareB: byte,
    tickCount: fc.oneof(byte, fc.nat(100_000)),
    stopFlags: fc.nat(7),
  });
  const property = fc.property(settings, ({ kind, count, compareA, compareB, tickCount, stopFlags }) => {
    const [unconnected, connected] = [OutputMode.Off, OutputMode.Set].map((outputModeA) => {
      const registers = { count, compareA, compareB, bufferA: compareA, bufferB: compareB, outputModeA };
      const counter = { ...createCounter({ kind, top: 255 }, 255), ...registers };
      const untilCount = countTicksUntil(counter, stopFlags);
      return [untilCount, advanceCounter(counter, tickCount, stopFlags), counter.count, counter.raisedFlags & 0xff];
    });
    expect(unconnected).toEqual(connected);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
