import { parseBlockNotation } from '../../blocks';
import type { Schematic } from '../../circuit';
import { buildSchematic } from '../../circuit/testing';
import { createProgram, createTraceRecorder, prepareSimulation, type Program, type SimulationOptions } from '..';

export interface RunSetup extends SimulationOptions {
  schematic?: Schematic;
  durationMs?: number;
}

/** An LED `d1` behind the 220 Ω resistor `r1`. */
export function buildLedCircuit(pinName: string | number) {
  return buildSchematic({ r1: 220, d1: 'led' }, `uno:${pinName}-r1:1 r1:2-d1:anode d1:cathode-uno:GND1`);
}

/** Line 1 holds `globals`, line 2 `setup` and line 3 `loop`, unless they contain line breaks. */
export function writeSketch(setup: string, loop = '', globals = ''): Program {
  return { blocks: null, generatedC: '', source: `${globals}\nvoid setup() { ${setup} }\nvoid loop() { ${loop} }` };
}

export function createPulseCode(pin: number, highUs: number, lowUs: number): string {
  return `digitalWrite(${pin}, HIGH); delayMicroseconds(${highUs}); digitalWrite(${pin}, LOW); delayMicroseconds(${lowUs});`;
}

export function writeBlocks(...lines: string[]): Program {
  return createProgram(parseBlockNotation(lines.join('\n')));
}

export function startProgram(program: Program, { schematic = buildSchematic(), ...options }: RunSetup = {}) {
  const prepared = prepareSimulation({ ...schematic, program });
  if (prepared.status === 'blocked') throw new Error(`Run is blocked by ${JSON.stringify(prepared.diagnostics)}`);
  return prepared.start(options);
}

export function runProgram(program: Program, { durationMs = 2000, ...setup }: RunSetup = {}) {
  const { trace, observer } = createTraceRecorder();
  const simulation = startProgram(program, { ...setup, observer });
  simulation.advanceTo(durationMs);
  const frame = simulation.getFrame();
  return {
    simulation,
    trace,
    frame,
    codes: frame.diagnostics.map(({ code }) => code),
    lines: frame.serialLines.map(({ text }) => text),
  };
}
