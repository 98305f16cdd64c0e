import {
  CircuitSolver,
  describeBoardPins,
  LED_ON_CURRENT_MA,
  PinDrive,
  type Component,
  type Schematic,
} from '../circuit';
import type { PartState, Timeline, Trace } from '../simulation';
import type { SignalSelection, TimeWindow } from './goal';
import { splitPinSelector } from './selectors';

export type SignalKind = 'brightness' | 'current' | 'pin' | 'angle' | 'tone';

export interface Segment {
  startMs: number;
  endMs: number;
  /** In the unit of the signal's kind. 0 is off. */
  value: number;
}

export interface Signal {
  kind: SignalKind;
  /** Consecutive, and together covering the expectation's window. */
  segments: Segment[];
}

export interface SignalSource {
  schematic: Schematic;
  trace: Trace;
  /** A cache for `schematic`, by LED id. */
  fullCurrentsMa: Map<string, number>;
}

/** Shorter changes are not perceptible, as when a program turns every LED off and then one on. */
const MAX_GLITCH_MS = 3;

/** Returns the LED's current with its board pins driven steadily, so that brightness does not depend on the resistor. */
function measureFullCurrentMa(schematic: Schematic, led: Component): number {
  const solver = new CircuitSolver(schematic);
  for (const { pinNumber, connections } of describeBoardPins(schematic)) {
    const connection = connections.find(({ componentId }) => componentId === led.id);
    if (connection) solver.setPinDrive(pinNumber, connection.pinName === 'anode' ? PinDrive.High : PinDrive.Low);
  }
  return Math.max(solver.getPartCurrentMa(led.id), LED_ON_CURRENT_MA);
}

function readPartValue(state: PartState): number {
  if (state.type === 'led') return state.currentMa < LED_ON_CURRENT_MA ? 0 : state.currentMa;
  if (state.type === 'servo') return state.angleDegrees;
  if (state.type === 'buzzer') return state.frequencyHz;
  throw new RangeError(`state.type must be led, servo or buzzer, received ${state.type}`);
}

function removeGlitches(timeline: Timeline<number>): Timeline<number> {
  const changes: Timeline<number> = [];
  for (const [atMs, value] of timeline) {
    const lastChange = changes.at(-1);
    if (lastChange && atMs - lastChange[0] < MAX_GLITCH_MS) lastChange[1] = value;
    else changes.push([atMs, value]);
  }
  return changes.filter(([, value], index) => index === 0 || value !== changes[index - 1][1]);
}

function sliceTimeline(timeline: Timeline<number>, { fromMs, toMs }: TimeWindow): Segment[] {
  const changes = removeGlitches(timeline);
  return changes
    .map(([atMs, value], index) => ({
      startMs: Math.max(atMs, fromMs),
      endMs: Math.min(changes[index + 1]?.[0] ?? toMs, toMs),
      value,
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
}

function getSignalKind({ type }: Component, { measure }: SignalSelection): SignalKind {
  if (type === 'led') return measure ? 'current' : 'brightness';
  return type === 'servo' ? 'angle' : type === 'buzzer' ? 'tone' : 'pin';
}

export function hasSignal({ type }: Component): boolean {
  return ['led', 'servo', 'buzzer'].includes(type);
}

export function readSignal(
  expectation: SignalSelection,
  component: Component,
  { schematic, trace, fullCurrentsMa }: SignalSource,
): Signal {
  const kind = getSignalKind(component, expectation);
  let scale = 1;
  if (kind === 'brightness') {
    const fullCurrentMa = fullCurrentsMa.get(component.id) ?? measureFullCurrentMa(schematic, component);
    fullCurrentsMa.set(component.id, fullCurrentMa);
    scale = 100 / fullCurrentMa;
  }
  const changes: Timeline<number> =
    kind === 'pin'
      ? (trace.pinLevels.get(splitPinSelector(expectation.of).pinName ?? '') ?? [])
      : (trace.partStates.get(component.id) ?? []).map(([atMs, state]) => [
          atMs,
          Math.fround(readPartValue(state) * scale),
        ]);
  return { kind, segments: sliceTimeline([[0, 0], ...changes], expectation) };
}
