import { buildNetlist, describeBoardPins, IO_PIN_NAMES, type Schematic } from '../circuit';
import {
  prepareSimulation,
  type Program,
  type ProgramCompilation,
  type Simulation,
  type SimulationEvent,
} from '../simulation';
import type { DeviceUse } from '../simulation/monitors/device-monitor';
import type { Task } from '../task';
import { addConnectedParts, getConnectionState } from '../wiring';
import { matchPatterns } from './match-patterns';
import { listDefaultRequests, type PartProposal } from './part-proposal';
import { createPartRequest } from './part-requests';
import { listPinProfiles } from './pin-profiles';
import { SketchText } from './sketch-text';

const RUN_DURATION_MS = 10_000;
/** Bounds the work for a sketch that never waits. */
const MAX_SLICE_COUNT = 300;

/** Both levels on every pin, and a typed line, take a sketch past a wait for a button or for the serial monitor. */
const PROBE_EVENTS = [0, 5, 0].flatMap((voltage, index): SimulationEvent[] => [
  { atMs: 100 * (index + 1), serial: '1\n' },
  ...IO_PIN_NAMES.slice(0, -2).map((pin) => ({ atMs: 100 * index, pin, voltage })),
]);

/** Starts the sketch on a board with only the parts of `proposals`. */
function startTrialSimulation(
  program: Program,
  compilation: ProgramCompilation,
  proposals: PartProposal[],
): Simulation | undefined {
  const result = addConnectedParts({ components: [], wires: [] }, listDefaultRequests(proposals));
  const prepared = result.ok ? prepareSimulation({ ...result.schematic, program }, compilation) : undefined;
  return prepared?.status === 'ready' ? prepared.start({ events: PROBE_EVENTS }) : undefined;
}

/** Many sketches halt in `setup` unless their I2C parts acknowledge, so the run restarts with each one that it finds. */
function* runTrialSimulation(
  startSimulation: (busUses: DeviceUse[]) => Simulation | undefined,
  knownUses: DeviceUse[] = [],
): Task<Simulation | undefined> {
  const simulation = startSimulation(knownUses);
  let busUseCount = knownUses.length;
  for (let count = 0, isRunning = true; simulation && isRunning && count < MAX_SLICE_COUNT; count++) {
    yield;
    isRunning = simulation.advanceSlice(RUN_DURATION_MS) === 'yielded';
    const busUses = simulation.listDeviceUses().filter(({ pins }) => 'sda' in pins);
    const restarted = busUses.length > busUseCount && (yield* runTrialSimulation(startSimulation, busUses));
    if (restarted) return restarted;
    busUseCount = Math.max(busUseCount, busUses.length);
  }
  return simulation;
}

function proposeDevice(sketch: SketchText, { partTypes, pins, props, likelyProps, location }: DeviceUse): PartProposal {
  const boardPins = Object.entries(pins).map(
    ([name, pin = 0]) => [name, { pinName: IO_PIN_NAMES[pin], pullResistor: 'internal' }] as const,
  );
  const { file, line } = location ?? {};
  return {
    pinNames: [...new Set(boardPins.map(([, { pinName }]) => pinName))],
    choices: partTypes.map((type) => [
      createPartRequest(type, Object.fromEntries(boardPins), { ...likelyProps, ...props }),
    ]),
    reference: line === undefined ? undefined : sketch.createReference(sketch.getLineRange({ file, line })[0]),
  };
}

/** Each connected part represents one use of its type, even on other pins: a run explains that difference. */
function listMissingDevices(uses: readonly DeviceUse[], schematic: Schematic): DeviceUse[] {
  const netlist = buildNetlist(schematic);
  const spareTypes = schematic.components
    .filter((component) => getConnectionState(netlist, component) !== 'unconnected')
    .map(({ type }) => type);
  return uses.filter(({ partTypes }) => {
    const index = spareTypes.findIndex((type) => partTypes.includes(type));
    if (index >= 0) spareTypes.splice(index, 1);
    return index < 0;
  });
}

/** Lists the parts that the circuit's typed sketch uses and the circuit lacks, in the order of the code with guesses last. */
export function* proposeParts(
  circuit: Schematic & { program: Program },
  compilation: ProgramCompilation,
): Task<PartProposal[]> {
  const { program } = circuit;
  const sketch = new SketchText(program);
  const proposeDevices = (uses: readonly DeviceUse[]): PartProposal[] => uses.map((use) => proposeDevice(sketch, use));
  const simulation = yield* runTrialSimulation((busUses) =>
    startTrialSimulation(program, compilation, proposeDevices(busUses)),
  );
  if (!simulation) return [];

  const uses = simulation.listDeviceUses();
  const wiredPins = describeBoardPins(circuit).flatMap(({ isWired, pinNumber }) => (isWired ? pinNumber : []));
  const takenPinNames = [...wiredPins, ...uses.flatMap(({ pins }) => Object.values(pins))].map(
    (pin = 0) => IO_PIN_NAMES[pin],
  );
  const missingDevices = listMissingDevices(uses, circuit).filter(
    ({ pins }) => 'sda' in pins || !Object.values(pins).every((pin = 0) => wiredPins.includes(pin)),
  );
  const profiles = listPinProfiles(sketch, simulation.listPinUses()).filter(
    ({ pinName }) => !takenPinNames.includes(pinName),
  );
  return [...proposeDevices(missingDevices), ...matchPatterns(sketch, profiles)].sort(
    (first, second) =>
      Number(first.guessBasis !== undefined) - Number(second.guessBasis !== undefined) ||
      (first.reference?.line ?? 0) - (second.reference?.line ?? 0),
  );
}
