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

/** Runs the sketch on a board with only the parts of `proposals`. */
function* runTrialSimulation(
  program: Program,
  compilation: ProgramCompilation,
  proposals: PartProposal[],
): Task<Simulation | undefined> {
  const result = addConnectedParts({ components: [], wires: [] }, listDefaultRequests(proposals));
  const prepared = result.ok ? prepareSimulation({ ...result.schematic, program }, compilation) : undefined;
  if (prepared?.status !== 'ready') return undefined;
  const simulation = prepared.start({ events: PROBE_EVENTS });
  for (let count = 0; count < MAX_SLICE_COUNT && simulation.advanceSlice(RUN_DURATION_MS) === 'yielded'; count++) yield;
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
  let simulation = yield* runTrialSimulation(program, compilation, []);
  if (!simulation) return [];
  const sketch = new SketchText(program);
  const proposeDevices = (uses: readonly DeviceUse[]): PartProposal[] => uses.map((use) => proposeDevice(sketch, use));
  // Many sketches halt in `setup` unless their I2C part acknowledges.
  const busUses = simulation.listDeviceUses().filter(({ pins }) => 'sda' in pins);
  if (busUses.length > 0) {
    simulation = (yield* runTrialSimulation(program, compilation, proposeDevices(busUses))) ?? simulation;
  }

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
