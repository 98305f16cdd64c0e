import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_BLOCK_PROGRAM } from '../blocks';
import { blockProgramArbitrary } from '../blocks/testing/arbitraries';
import { CORRECT_CIRCUITS } from '../circuit/testing/correct-circuits';
import { buildSchematic, schematicArbitrary } from '../circuit/testing';
import { createProgram, createTraceRecorder, prepareSimulation } from '.';
import { MAX_SERIAL_LINE_COUNT } from './core/serial-log';
import { buildLedCircuit, runProgram, startProgram, writeBlocks, writeSketch } from './testing/run-sketch';

const BLINK = writeBlocks('loop:', '  digitalWrite(13, HIGH)', '  wait(500)', '  digitalWrite(13, LOW)', '  wait(500)');

describe('prepareSimulation', () => {
  it('blocks the run with the faults of both the circuit and the program', () => {
    const schematic = buildSchematic({ d1: 'led' }, 'uno:13-d1:anode d1:cathode-uno:GND1');
    const prepared = prepareSimulation({ ...schematic, program: writeSketch('missing();') });
    expect(prepared.status).toBe('blocked');
    expect(prepared.diagnostics.map(({ code }) => code)).toEqual(['led-no-resistor', 'compile-error']);
  });

  it('runs the blocks, not a stale generatedC', () => {
    expect(runProgram({ ...BLINK, generatedC: 'stale' }).trace.pinLevels.get('13')).toHaveLength(4);
  });
});

describe('a live run', () => {
  it('blinks the LED and names the running block', () => {
    const simulation = startProgram(BLINK, { schematic: buildLedCircuit(13) });
    simulation.advanceTo(250);
    expect(simulation.getFrame()).toMatchObject({
      timeMs: 250,
      blockId: 'b3',
      parts: { d1: { currentMa: expect.closeTo(13.636, 2) }, uno: { builtInLedBrightness: 1 } },
      diagnostics: [],
      debug: null,
    });
    simulation.advanceTo(750);
    expect(simulation.getFrame()).toMatchObject({ blockId: 'b5', parts: { d1: { brightness: 0 } } });
  });

  it('keeps the identity of everything that did not change', () => {
    const program = writeSketch(
      'Serial.begin(9600); Serial.print("a"); pinMode(7, OUTPUT);',
      'digitalWrite(7, millis() > 100);',
    );
    const simulation = startProgram(program, { schematic: buildLedCircuit(7) });
    const [first, second, third] = [10, 20, 200].map((timeMs) => simulation.advanceTo(timeMs) && simulation.getFrame());
    expect(second.parts).toBe(first.parts);
    expect(third.parts.d1).not.toBe(first.parts.d1);
    expect(third.parts.uno).toBe(first.parts.uno);
    expect(third.serialLines).toBe(first.serialLines);
    expect(third.diagnostics).toBe(first.diagnostics);
  });

  it('yields within a few milliseconds of a runaway loop', () => {
    const simulation = startProgram(writeSketch('', 'while (true) count++;', 'volatile long count;'));
    expect(simulation.advanceSlice(1000)).toBe('yielded');
    expect(simulation.timeMs).toBeLessThan(3);
  });

  it('charges 100 µs for a statement block', () => {
    const program = writeBlocks('loop:', '  digitalWrite(7, HIGH)', '  digitalWrite(7, LOW)');
    const [[riseMs], [fallMs]] = runProgram(program, { durationMs: 1 }).trace.pinLevels.get('7')!.listChanges();
    expect(fallMs - riseMs).toBeCloseTo(0.1, 3);
  });

  it('lights an LED from a button with no program', () => {
    const schematic = buildSchematic(
      { s1: 'pushButton', r1: 220, d1: 'led' },
      'uno:5V-s1:1a s1:2a-r1:1 r1:2-d1:anode d1:cathode-uno:GND1',
    );
    const simulation = startProgram(createProgram(EMPTY_BLOCK_PROGRAM), { schematic });
    expect(simulation.advanceTo(20_000)).toBe('reached');
    simulation.setInput({ componentId: 's1', value: 1 });
    expect(simulation.getFrame().parts).toMatchObject({
      s1: { pressed: 1 },
      d1: { currentMa: expect.closeTo(13.636, 2) },
    });
  });

  it('bounds the kept serial output, with or without line endings', () => {
    const setup = 'Serial.begin(115200);';
    const { serialLines } = runProgram(writeSketch(setup, 'Serial.println(count++); delay(1);', 'int count;')).frame;
    expect(serialLines).toHaveLength(MAX_SERIAL_LINE_COUNT);
    expect(serialLines.every(({ index, text }) => text === String(index))).toBe(true);
    const { lines } = runProgram(writeSketch(setup, 'Serial.print("ñ"); delay(1);'));
    expect(lines[0]).toBe('ñ'.repeat(500));
  });

  it('gives the same trace however the run is sliced', () => {
    const program = writeSketch(
      'Serial.begin(9600); pinMode(7, OUTPUT); pinMode(2, INPUT_PULLUP);',
      'if (millis() - last >= 37) { last = millis(); Serial.println(micros()); } digitalWrite(7, digitalRead(2));',
      'unsigned long last;',
    );
    const setup = { schematic: buildLedCircuit(7), events: [{ atMs: 123.4, pin: '2', voltage: 0 }] };
    const expected = runProgram(program, { ...setup, durationMs: 300 }).trace;
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 400 }), (tenthsMs) => {
        const { trace, observer } = createTraceRecorder();
        const simulation = startProgram(program, { ...setup, observer });
        while (simulation.timeMs < 300) simulation.advanceSlice(Math.min(300, simulation.timeMs + tenthsMs / 10));
        expect(trace).toEqual(expected);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  it('runs any blocks on any circuit to the same frame, paced or unpaced', () => {
    const schematics = fc.oneof(schematicArbitrary, fc.constantFrom(...Object.values(CORRECT_CIRCUITS)));
    fc.assert(
      fc.property(schematics, blockProgramArbitrary, (schematic, blocks) => {
        const prepared = prepareSimulation({ ...schematic, program: createProgram(blocks) });
        fc.pre(prepared.status === 'ready');
        const [unpaced, paced] = [prepared.start(), prepared.start({ isReversible: true })];
        unpaced.advanceTo(160);
        for (let timeMs = 16; timeMs <= 160; timeMs += 16) paced.advanceTo(timeMs);
        expect({ ...paced.getFrame(), debug: null }).toEqual({ ...unpaced.getFrame(), debug: null });
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  it('keeps the circuit running after exit()', () => {
    const { frame } = runProgram(writeSketch('exit(0);'), { durationMs: 8000 });
    expect(frame).toMatchObject({ timeMs: 8000, isStopped: false });
  });
});
