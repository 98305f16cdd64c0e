import {
  CircuitSolver,
  describeBoardPins,
  getComponentDefinition,
  getPartDefinition,
  LED_ON_CURRENT_MA,
  PinDrive,
  readStateValue,
  type Component,
  type Schematic,
} from '../circuit';
import { readSceneValue } from '../scenes';
import type { PartState, Timeline, Trace } from '../simulation';
import { countLitCells, cropImage, decodeImage, getColorName, LIT_PIXEL, type DisplayImage } from './display-image';
import type { SignalSelection, TimeWindow } from './goal';
import { findSignalTarget, isImageKind, listLedElements, type SignalKind, type SignalTarget } from './signal-target';

export interface Sample {
  /** In the unit of the signal's kind; for a display, the number of lit cells. 0 is off. */
  value: number;
  image?: DisplayImage;
}

export interface Segment extends Sample {
  startMs: number;
  endMs: number;
}

export interface Signal {
  kind: SignalKind;
  /** Consecutive, and together covering the expectation's window. */
  segments: Segment[];
  /** Whether the output was switched on or off inside its only segment, too briefly to count. */
  hasGlitch?: boolean;
}

export interface SignalSource {
  schematic: Schematic;
  trace: Trace;
  /** A cache for `schematic`, by component id and LED index. */
  fullCurrentsMa: Map<string, number>;
}

/** Shorter changes are not perceptible, as when a program turns every LED off and then one on. */
const MAX_GLITCH_MS = 3;

/** A display that is being redrawn changes faster than this. */
const MIN_IMAGE_MS = 5;

/** Returns the LED's current with its board pins driven steadily, so that brightness does not depend on the resistor. */
function getFullCurrentMa(component: Component, ledIndex: number, { schematic, fullCurrentsMa }: SignalSource): number {
  const key = `${component.id}:${ledIndex}`;
  const cachedCurrentMa = fullCurrentsMa.get(key);
  if (cachedCurrentMa) return cachedCurrentMa;

  const { fromPin, toPin } = listLedElements(getComponentDefinition(component))[ledIndex];
  const solver = new CircuitSolver(schematic);
  for (const { pinNumber, connections } of describeBoardPins(schematic)) {
    const pinName = connections.find(({ componentId }) => componentId === component.id)?.pinName;
    if (pinName === fromPin) solver.setPinDrive(pinNumber, PinDrive.High);
    if (pinName === toPin) solver.setPinDrive(pinNumber, PinDrive.Low);
  }
  const currentMa = Math.max(solver.getPartCurrentMa(component.id), LED_ON_CURRENT_MA);
  fullCurrentsMa.set(key, currentMa);
  return currentMa;
}

function listLitCurrentsMa(state: PartState, outputName: string): number[] {
  const currentsMa = [readStateValue(state, outputName)].flat().map(Number);
  return currentsMa.map((currentMa) => (currentMa >= LED_ON_CURRENT_MA ? currentMa : 0));
}

function readImage(state: PartState, { kind, outputName }: SignalTarget): DisplayImage {
  const output = getPartDefinition(state.type).outputs[outputName];
  if (output.unit === 'mA') {
    const currentsMa = listLitCurrentsMa(state, outputName);
    return [kind === 'colors' ? [getColorName(currentsMa)] : currentsMa.map((value) => (value ? LIT_PIXEL : ''))];
  }
  const isHidden = readStateValue(state, 'isDisplayOn') === false || readStateValue(state, 'contrast') === 0;
  return isHidden ? [] : decodeImage(output.kind, readStateValue(state, outputName));
}

function removeGlitches(timeline: Timeline<number>): Timeline<number> {
  const changes: Timeline<number> = [];
  for (const [atMs, value] of timeline) {
    const lastChange = changes.at(-1);
    if (lastChange && atMs - lastChange[0] < MAX_GLITCH_MS) lastChange[1] = value;
    else changes.push([atMs, value]);
  }
  return changes;
}

function hasGlitch(timeline: Timeline<number>, { startMs, endMs, value: steadyValue }: Segment): boolean {
  return timeline.some(
    ([atMs, value]) => atMs > startMs + MAX_GLITCH_MS && atMs < endMs && (value === 0) !== (steadyValue === 0),
  );
}

/** Reads only the entries that reach into `window`, and joins equal neighbours. The first holds from time 0. */
function sliceTimeline<Value>(
  timeline: Timeline<Value>,
  window: TimeWindow,
  readSample: (value: Value) => Sample,
): Segment[] {
  const segments: Segment[] = [];
  for (const [index, [atMs, value]] of timeline.entries()) {
    const startMs = index === 0 ? window.fromMs : Math.max(atMs, window.fromMs);
    const endMs = Math.min(timeline[index + 1]?.[0] ?? Infinity, window.toMs);
    if (endMs <= startMs) continue;
    const sample = readSample(value);
    const last = segments.at(-1);
    if (last?.value === sample.value && last.image?.join() === sample.image?.join()) last.endMs = endMs;
    else segments.push({ startMs, endMs, ...sample });
  }
  return segments;
}

function readNumbers(component: Component, target: SignalTarget, source: SignalSource): Timeline<number> {
  const { kind, outputName, ledIndex = 0 } = target;
  if (kind === 'pin') return source.trace.pinLevels.get(outputName)?.listChanges() ?? [];
  const states = source.trace.partStates.get(component.id) ?? [];
  if (kind !== 'brightness' && kind !== 'current') {
    return states.map(([atMs, state]) => [atMs, Number(readStateValue(state, outputName))]);
  }
  const scale = kind === 'current' ? 1 : 100 / getFullCurrentMa(component, ledIndex, source);
  // Rounding keeps full brightness at exactly 100.
  return states.map(([atMs, state]) => [atMs, Math.fround(scale * listLitCurrentsMa(state, outputName)[ledIndex])]);
}

function getSignalTarget(selection: SignalSelection): SignalTarget {
  const target = findSignalTarget(selection);
  if (!target) throw new RangeError(`selection must name an output, received ${selection.of} ${selection.measure}`);
  return target;
}

export function readSceneSignal(selection: SignalSelection, { sceneStates }: Trace): Signal {
  const { kind, outputName } = getSignalTarget(selection);
  const changes: Timeline<number> = [[0, 0]];
  for (let index = 0, lastValue = 0; index < sceneStates.length; index++) {
    const value = readSceneValue(sceneStates[index][1], outputName);
    if (value !== lastValue) changes.push([sceneStates[index][0], (lastValue = value)]);
  }
  return { kind, segments: sliceTimeline(removeGlitches(changes), selection, (value) => ({ value })) };
}

export function readSignal(selection: SignalSelection, component: Component, source: SignalSource): Signal {
  const target = getSignalTarget(selection);
  const { kind } = target;
  const states = source.trace.partStates.get(component.id);
  if (!isImageKind(kind) || !states) {
    const changes = readNumbers(component, target, source);
    const segments = sliceTimeline(removeGlitches([[0, 0], ...changes]), selection, (value) => ({ value }));
    return { kind, segments, hasGlitch: segments.length === 1 && hasGlitch(changes, segments[0]) };
  }
  const settledStates = states.filter(([atMs], index) => (states[index + 1]?.[0] ?? Infinity) - atMs >= MIN_IMAGE_MS);
  const segments = sliceTimeline(settledStates, selection, (state) => {
    const image = cropImage(readImage(state, target), selection);
    return { value: countLitCells(image), image };
  });
  return { kind, segments };
}
