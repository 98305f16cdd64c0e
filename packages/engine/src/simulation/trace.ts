import type { SceneState } from '../scenes';
import type { PartState, PinLevel, PinWaveform } from './frame';
import type { SimulationObserver } from './types';

/** Changes in time order. A value holds until the next entry. */
export type Timeline<Value> = [atMs: number, value: Value][];

export interface Trace {
  /** By pin name. A pin that never left level 0 has no entry. */
  pinLevels: Map<string, Timeline<PinLevel>>;
  /** By pin name. Null marks the end of a waveform. */
  pinWaveforms: Map<string, Timeline<PinWaveform | null>>;
  /** By component id, from time 0. */
  partStates: Map<string, Timeline<PartState>>;
  sceneStates: Timeline<SceneState>;
  serial: Timeline<string>;
  bluetooth: Timeline<string>;
}

function appendChange<Value>(timelines: Map<string, Timeline<Value>>, key: string, atMs: number, value: Value): void {
  const timeline = timelines.get(key);
  if (timeline) timeline.push([atMs, value]);
  else timelines.set(key, [[atMs, value]]);
}

/** Returns an observer and the trace that it fills. The trace is unbounded, so it suits runs of a fixed duration. */
export function createTraceRecorder(): { trace: Trace; observer: Required<Omit<SimulationObserver, 'onPinVoltage'>> } {
  const trace: Trace = {
    pinLevels: new Map(),
    pinWaveforms: new Map(),
    partStates: new Map(),
    sceneStates: [],
    serial: [],
    bluetooth: [],
  };
  return {
    trace,
    observer: {
      onPinLevel: (atMs, pinName, level) => appendChange(trace.pinLevels, pinName, atMs, level),
      onPinWaveform: (atMs, pinName, waveform) => appendChange(trace.pinWaveforms, pinName, atMs, waveform),
      onPartState: (atMs, componentId, state) => appendChange(trace.partStates, componentId, atMs, state),
      onSceneState: (atMs, state) => trace.sceneStates.push([atMs, state]),
      onSerialText: (atMs, text) => trace.serial.push([atMs, text]),
      onBluetoothText: (atMs, text) => trace.bluetooth.push([atMs, text]),
    },
  };
}
