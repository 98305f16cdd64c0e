import {
  PinVoltageHistory,
  type SerialLine,
  type Simulation,
  type SimulationEvent,
  type SimulationFrame,
  type SimulationOptions,
} from '@blinkbench/engine/simulation';
import isDeepEqual from 'fast-deep-equal';

import { ButtonPresses } from './button-presses';
import type { SimulationState } from './simulation-state';

/** Text changes no faster than this at full speed: faster changes are unreadable, and text layout is slow. */
const READOUT_INTERVAL_MS = 100;

/** Inputs that replace the learner's own. The run pauses after `durationMs`. */
export interface ReplayScript extends Pick<SimulationOptions, 'scene'> {
  events: readonly SimulationEvent[];
  durationMs: number;
}

export interface RunOptions extends ReplayScript, Pick<SimulationOptions, 'localTimeMs'> {
  /** Without it, as in a replay, the EEPROM starts erased and is not published. */
  eepromBytes?: readonly number[];
}

type Readout = Partial<SimulationState>;

/** One simulation, with the state that the app keeps until it stops. */
export class LiveRun {
  readonly simulation: Simulation;
  readonly presses: ButtonPresses;
  readonly pinHistory = new PinVoltageHistory();
  /** The virtual time at which the run pauses by itself. */
  endMs: number;
  /** The frame's serial lines when they were last read, and the index of the first that was not cleared. */
  private lastSerialLines: readonly SerialLine[] = [];
  private firstLineIndex = 0;
  private eepromBytes?: readonly number[];
  private lastTurnNumber = -1;
  private readonly readers = [readPosition, readParts, (frame: SimulationFrame) => this.readOutput(frame)];
  private readerIndex = 0;

  constructor(
    startSimulation: (options: SimulationOptions) => Simulation,
    { events, scene, durationMs, localTimeMs, eepromBytes }: RunOptions,
  ) {
    const observer = { onPinVoltage: this.pinHistory.recordVoltage };
    this.simulation = startSimulation({ events, scene, localTimeMs, eepromBytes, isReversible: true, observer });
    this.eepromBytes = eepromBytes;
    this.presses = new ButtonPresses(this.simulation);
    this.endMs = durationMs;
  }

  stepForward(): void {
    const { simulation } = this;
    // The first step of a run only reaches its first statement.
    if (simulation.timeMs === 0 && simulation.getFrame().line === null) simulation.step();
    simulation.step();
  }

  stepBack(): void {
    if (this.simulation.stepBack()) this.presses.trackRestoredPresses();
    // A cleared line that is printed again shows again.
    const lineCount = (this.simulation.getFrame().serialLines.at(-1)?.index ?? -1) + 1;
    this.firstLineIndex = Math.min(this.firstLineIndex, lineCount);
  }

  clearSerialLines(): void {
    const lastLine = this.lastSerialLines.at(-1);
    // An unfinished line shows again when it grows: a program may never print a line ending.
    if (lastLine) this.firstLineIndex = lastLine.index + (lastLine.isComplete ? 1 : 0);
  }

  takeFullReadout(frame: SimulationFrame): Readout {
    return { ...readPosition(frame), ...readParts(frame), ...this.readOutput(frame) };
  }

  /** The position, the parts and the output update in rotation, so that a frame renders only one of them. */
  takeDueReadout(frame: SimulationFrame): Readout | undefined {
    const turnNumber = Math.floor((performance.now() * this.readers.length) / READOUT_INTERVAL_MS);
    if (turnNumber === this.lastTurnNumber) return undefined;
    this.lastTurnNumber = turnNumber;
    const readout = this.readers[this.readerIndex](frame);
    this.readerIndex = (this.readerIndex + 1) % this.readers.length;
    return readout;
  }

  private readEepromChange(): Readout {
    const eepromBytes = this.eepromBytes && this.simulation.readEeprom();
    if (isDeepEqual(eepromBytes, this.eepromBytes)) return {};
    this.eepromBytes = eepromBytes;
    return { eepromBytes };
  }

  private readOutput({ timeMs, serialLines }: SimulationFrame): Readout {
    const readout: Readout = { outputTimeMs: timeMs, ...this.readEepromChange() };
    if (serialLines === this.lastSerialLines) return readout;
    this.lastSerialLines = serialLines;
    if (serialLines.at(0)?.index === 0) readout.firstLineText = serialLines[0].text;
    return { ...readout, serialLines: serialLines.filter(({ index }) => index >= this.firstLineIndex) };
  }
}

function readParts({ parts, scene }: SimulationFrame): Readout {
  return { partReadouts: parts, sceneReadout: scene };
}

function readPosition({ timeMs, file, line }: SimulationFrame): Readout {
  return { clockMs: timeMs, file, line };
}
