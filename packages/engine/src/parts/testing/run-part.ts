import { expect } from 'vitest';
import { buildSchematic, type PartSpec } from '../../circuit/testing/build-schematic';
import type { Schematic } from '../../circuit';
import { getDiagnosticCause } from '../../diagnostics';
import type { Simulation, SimulationEvent, SimulationOptions } from '../../simulation';
import { startProgram, writeSketch } from '../../simulation/testing/run-sketch';
import type { InputValue, PartState } from '..';

const SAMPLE_COUNT = 10;

/** A board pin, a pin id, `GND`, or `VCC`: 5 V behind the switch of `setPowered`. */
type Net = string | number;

interface PartSetup extends Pick<SimulationOptions, 'localTimeMs'> {
  /** The part under test, with the id `part`. */
  part: PartSpec;
  /** The net of each wired pin, by the part's pin name or by the pin id of another part. */
  pins: Record<string, Net | [net: Net, seriesOhms: number]>;
  otherParts?: Record<string, PartSpec>;
  globals?: string;
  setup?: string;
  loop?: string;
  events?: [atMs: number, value: InputValue, input?: string][];
}

function buildPartCircuit({ part, pins, otherParts }: PartSetup): Schematic {
  const parts: Record<string, PartSpec> = { part, ...otherParts };
  const wires: string[] = [];
  // The pins of a net form a chain, since a pin takes only four wires.
  const lastPinIds: Record<Net, string> = { GND: 'uno:GND1', VCC: 'supply:common' };
  const isSwitched = Object.values(pins).flat().includes('VCC');
  if (isSwitched) parts.supply = 'slideSwitch';
  for (const [name, target] of Object.entries(isSwitched ? { ...pins, 'supply:1': '5V' } : pins)) {
    const [net, seriesOhms] = Array.isArray(target) ? target : [target];
    let pinId = name.includes(':') ? name : `part:${name}`;
    if (seriesOhms) {
      const resistorId = `r${wires.length}`;
      parts[resistorId] = seriesOhms;
      wires.push(`${pinId}-${resistorId}:1`);
      pinId = `${resistorId}:2`;
    }
    wires.push(`${pinId}-${lastPinIds[net] ?? (String(net).includes(':') ? net : `uno:${net}`)}`);
    lastPinIds[net] = pinId;
  }
  return buildSchematic(parts, wires.join(' '));
}

/** A reversible run of one part and a sketch. */
export class PartRun {
  private readonly schematic: Schematic;
  private readonly simulation: Simulation;

  constructor(partSetup: PartSetup) {
    const { setup = '', loop, globals, events = [], localTimeMs } = partSetup;
    this.schematic = buildPartCircuit(partSetup);
    this.simulation = startProgram(writeSketch(setup, loop, globals), {
      schematic: this.schematic,
      events: events.map(([atMs, value, input]): SimulationEvent => ({ atMs, componentId: 'part', value, input })),
      isReversible: true,
      localTimeMs,
    });
  }

  /** Advances to `timeMs`, as does each of the `read` methods. */
  readState(timeMs: number, componentId = 'part'): PartState | undefined {
    this.simulation.advanceTo(timeMs);
    return this.simulation.getFrame().parts[componentId];
  }

  readVoltage(timeMs: number, pinName: string): number | null {
    this.simulation.advanceTo(timeMs);
    return this.simulation.probe({ kind: 'pin', pinId: `part:${pinName}` }).voltage;
  }

  readSerialLines(timeMs: number): string[] {
    this.simulation.advanceTo(timeMs);
    return this.simulation.getFrame().serialLines.map(({ text }) => text);
  }

  listDiagnosticCodes(): string[] {
    return this.simulation.getFrame().diagnostics.map(({ code }) => code);
  }

  listDiagnosticCauses(): string[] {
    return this.simulation.getFrame().diagnostics.map(getDiagnosticCause);
  }

  setPowered(isPowered: boolean): void {
    this.simulation.setInput({ componentId: 'supply', value: Number(!isPowered) });
  }

  /** Steps from `startMs`, back and forward again, and compares all part states and voltages at ten of the steps. */
  expectReversibleSteps(stepCount: number, startMs = 0): void {
    const { simulation, schematic } = this;
    function readSample(): [timeMs: number, state: string] {
      const { parts, serialLines, timeMs } = simulation.getFrame();
      const voltages = schematic.wires.map(({ fromPin }) => simulation.probe({ kind: 'pin', pinId: fromPin }).voltage);
      return [timeMs, JSON.stringify([parts, voltages, serialLines])];
    }
    const recordSamples = (takeStep: () => void): ReturnType<typeof readSample>[] =>
      Array.from({ length: SAMPLE_COUNT }, () => {
        for (let index = 0; index < stepCount / SAMPLE_COUNT; index++) takeStep();
        return readSample();
      });
    if (startMs > 0) simulation.advanceTo(startMs);
    simulation.step();
    const samples = [readSample(), ...recordSamples(() => simulation.step())];
    expect(new Set(samples.map(([, state]) => state)).size).toBeGreaterThan(1);
    expect(recordSamples(() => simulation.stepBack()).reverse()).toEqual(samples.slice(0, -1));
    expect(recordSamples(() => simulation.step())).toEqual(samples.slice(1));
  }
}

export function createOutputCode(...pins: number[]): string {
  return pins.map((pin) => `pinMode(${pin}, OUTPUT);`).join(' ');
}

export function matchNumbers(values: number[], digitCount = 1): unknown[] {
  return values.map((value) => expect.closeTo(value, digitCount) as unknown);
}
