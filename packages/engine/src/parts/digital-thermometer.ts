import { watchEdges } from './common/edges';
import { createPulseTrain, listBits } from './common/pulse-train';
import {
  createLoad,
  createOpenDrainOutput,
  createPinRow,
  createPullUp,
  definePart,
  TEMPERATURE_INPUT,
  type PartBehavior,
  type PartContext,
} from './definition';

const MIN_RESET_US = 480;
const PRESENCE_US = 120;
/** From an edge to the sampling of a bit, or to the presence pulse. */
const RESPONSE_US = 30;
/** At 12 bits. Each bit less halves it. */
const CONVERSION_US = 750_000;
const FAMILY_CODE = 0x28;
const COUNTS_PER_DEGREE = 16;
const POWER_ON_TEMPERATURE_C = 85;
const RomCommand = { Read: 0x33, Match: 0x55, Skip: 0xcc, Search: 0xf0 };
const FunctionCommand = { Convert: 0x44, WriteScratchpad: 0x4e, ReadScratchpad: 0xbe };

type Phase = 'idle' | 'romCommand' | 'address' | 'functionCommand' | 'write' | 'converting';

/** Appends the 1-Wire CRC, whose polynomial is x⁸ + x⁵ + x⁴ + 1. */
function appendCrc(bytes: number[]): number[] {
  return [...bytes, listBits(bytes, 'lsbFirst').reduce((crc, bit) => (crc >> 1) ^ ((crc ^ bit) & 1 ? 0x8c : 0), 0)];
}

function createThermometer(part: PartContext<{ serialNumber: number }, { temperatureC: number }>): PartBehavior {
  const romBits = listBits(appendCrc([FAMILY_CODE, part.props.serialNumber, 0, 0, 0, 0, 0]), 'lsbFirst');
  const pin = part.getPin('data');
  const presence = createPulseTrain(part);
  const state = part.createState({
    phase: 'idle' as Phase,
    romCommand: 0,
    fallUs: Infinity,
    /** The time slots since the start of the phase, and the levels of the last eight. */
    slotCount: 0,
    receivedByte: 0,
    /** By time slot. A 1 leaves the line to the controller. */
    outputBits: [] as number[],
    reading: POWER_ON_TEMPERATURE_C * COUNTS_PER_DEGREE,
    /** The two alarm thresholds and the configuration register. */
    settings: [0x4b, 0x46, 0x7f],
  });
  const countUnusedBits = (): number => 3 - (state.settings[2] >> 5);
  const startPhase = (phase: Phase, outputBits: number[] = []): void =>
    void Object.assign(state, { phase, outputBits, slotCount: 0 });
  const conversionTimer = part.createTimer(() => {
    state.reading = Math.round(part.getInputs().temperatureC * COUNTS_PER_DEGREE) & (-1 << countUnusedBits());
  });

  function runRomCommand(command: number): void {
    state.romCommand = command;
    // In a search, the sensor sends each bit and its complement, and then reads the controller's choice.
    const searchBits = romBits.flatMap((bit) => [bit, 1 - bit, 1]);
    if (command === RomCommand.Search) startPhase('address', searchBits);
    else if (command === RomCommand.Read) startPhase('address', romBits);
    else {
      startPhase(command === RomCommand.Match ? 'address' : command === RomCommand.Skip ? 'functionCommand' : 'idle');
    }
  }

  function runFunctionCommand(command: number): void {
    if (command === FunctionCommand.Convert) {
      conversionTimer.schedule(part.getTimeUs() + (CONVERSION_US >> countUnusedBits()));
      startPhase('converting');
    } else if (command === FunctionCommand.ReadScratchpad) {
      const scratchpad = [state.reading, state.reading >> 8, ...state.settings, 0xff, 0x0c, 0x10];
      startPhase('idle', listBits(appendCrc(scratchpad), 'lsbFirst'));
    } else {
      startPhase(command === FunctionCommand.WriteScratchpad ? 'write' : 'idle');
    }
  }

  function receiveBit(bit: number): void {
    const value = (state.receivedByte = (state.receivedByte >> 1) | (bit << 7));
    const slotCount = ++state.slotCount;
    if (state.phase === 'address') {
      const bitCount = slotCount / (state.romCommand === RomCommand.Search ? 3 : 1);
      if (Number.isInteger(bitCount) && bit !== romBits[bitCount - 1]) startPhase('idle');
      else if (bitCount === romBits.length) startPhase('functionCommand');
      return;
    }
    if (slotCount % 8 !== 0) return;
    if (state.phase === 'romCommand') runRomCommand(value);
    else if (state.phase === 'functionCommand') runFunctionCommand(value);
    else if (state.phase === 'write' && slotCount < 24) state.settings[slotCount / 8 - 1] = value;
    else if (state.phase === 'write' && slotCount === 24) state.settings[2] = (value & 0x60) | 0x1f;
  }

  const presenceTimer = part.createTimer(() => presence.queuePulses([PRESENCE_US, 0]));
  const slotTimer = part.createTimer(() => {
    receiveBit(Number(pin.isHigh()));
    part.setLevels(0);
  });
  watchEdges(part, 'data', (isHigh) => {
    const timeUs = part.getTimeUs();
    if (isHigh) {
      if (timeUs - state.fallUs < MIN_RESET_US) return;
      startPhase('romCommand');
      presenceTimer.schedule(timeUs + RESPONSE_US);
      return;
    }
    state.fallUs = timeUs;
    if (presenceTimer.isScheduled() || presence.countQueuedDurations() > 0) return;
    slotTimer.schedule(timeUs + RESPONSE_US);
    const isBusy = state.phase === 'converting' && conversionTimer.isScheduled();
    part.setLevels(Number(isBusy || state.outputBits[state.slotCount] === 0));
  });
  return {};
}

/** A DS18B20 on a module with its pull-up. */
export const DIGITAL_THERMOMETER = definePart({
  idPrefix: 'thermometer',
  category: 'sensors',
  requiresC: true,
  searchTerms: ['DS18B20', 'KY-001', 'OneWire', 'DallasTemperature'],
  props: { serialNumber: { kind: 'number', min: 1, max: 255, defaultValue: 1, commonValues: [1, 2, 3, 4] } },
  geometry: {
    width: 60,
    height: 90,
    body: { x: 2, y: 0, width: 56, height: 72 },
    pins: createPinRow(20, 80, { gnd: 'ground', vcc: 'supply', data: 'bidirectional' }),
  },
  inputs: { temperatureC: { ...TEMPERATURE_INPUT, min: -55, step: 0.5 } },
  elements: [createLoad(1), createPullUp('data', 4700), createOpenDrainOutput('data')],
  connections: { data: { to: 'input' } },
  createBehavior: createThermometer,
});
