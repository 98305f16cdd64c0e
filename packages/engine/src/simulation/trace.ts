import { IO_PIN_NAMES } from '../circuit';
import type { SceneState } from '../scenes';
import type { PartState, PinLevel, PinWaveform } from './frame';
import type { SimulationObserver } from './types';

/** Changes in time order. A value holds until the next entry. */
export type Timeline<Value> = [atMs: number, value: Value][];

/** The level changes of one pin. A sketch can make 200,000 a second, so they are packed as times and levels in turn. */
class LevelLog {
  length = 0;
  /** A typed array's own `length` is a getter, which is slow on Hermes. */
  private capacity = 64;
  private values = new Float64Array(this.capacity);

  appendChange(atMs: number, level: PinLevel): void {
    const index = 2 * this.length++;
    if (index === this.capacity) {
      const { values } = this;
      this.values = new Float64Array((this.capacity *= 2));
      this.values.set(values);
    }
    this.values[index] = atMs;
    this.values[index + 1] = level;
  }

  listChanges(): Timeline<PinLevel> {
    const { values, length } = this;
    return Array.from({ length }, (_, index) => [values[2 * index], values[2 * index + 1] ? 1 : 0]);
  }
}

export interface Trace {
  /** By pin name. A pin that never left level 0 has no entry. */
  pinLevels: Map<string, LevelLog>;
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
  const logsByPin = IO_PIN_NAMES.map((): LevelLog | null => null);
  function createLog(pinNumber: number): LevelLog {
    const log = new LevelLog();
    trace.pinLevels.set(IO_PIN_NAMES[pinNumber], log);
    return log;
  }
  return {
    trace,
    observer: {
      onPinLevel: (atMs, pinNumber, level) => (logsByPin[pinNumber] ??= createLog(pinNumber)).appendChange(atMs, level),
      onPinWaveform: (atMs, pinName, waveform) => appendChange(trace.pinWaveforms, pinName, atMs, waveform),
      onPartState: (atMs, componentId, state) => appendChange(trace.partStates, componentId, atMs, state),
      onSceneState: (atMs, state) => trace.sceneStates.push([atMs, state]),
      onSerialText: (atMs, text) => trace.serial.push([atMs, text]),
      onBluetoothText: (atMs, text) => trace.bluetooth.push([atMs, text]),
    },
  };
}
