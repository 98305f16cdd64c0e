import { createPulseTrain, listBits } from './common/pulse-train';
import { createLoad, createOpenDrainOutput, createPinRow, createPullUp, definePart } from './definition';

/** The NEC commands of the 21-key remote in Elegoo's kits, in rows of three. */
export const REMOTE_COMMANDS = {
  ...{ power: 0x45, volumeUp: 0x46, function: 0x47 },
  ...{ previous: 0x44, playPause: 0x40, next: 0x43 },
  ...{ down: 0x07, volumeDown: 0x15, up: 0x09 },
  ...{ digit0: 0x16, equalizer: 0x19, repeat: 0x0d },
  ...{ digit1: 0x0c, digit2: 0x18, digit3: 0x5e },
  ...{ digit4: 0x08, digit5: 0x1c, digit6: 0x5a },
  ...{ digit7: 0x42, digit8: 0x52, digit9: 0x4a },
};

const NEC_UNIT_US = 562.5;
const NEC_ADDRESS = 0;
/** Long enough for a decoder to distinguish two frames. */
const FRAME_GAP_UNITS = 48;
const MAX_QUEUED_FRAME_COUNT = 8;

/** Returns the durations of the frame's bursts, each followed by its space. */
function encodeNecFrame(command: number): number[] {
  const bits = listBits([NEC_ADDRESS, ~NEC_ADDRESS, command, ~command], 'lsbFirst');
  return [16, 8, ...bits.flatMap((bit) => [1, bit ? 3 : 1]), 1, FRAME_GAP_UNITS].map((units) => units * NEC_UNIT_US);
}

export const IR_RECEIVER = definePart({
  idPrefix: 'ir',
  category: 'inputs',
  searchTerms: ['VS1838B', 'TSOP38238', 'KY-022', 'IRremote', 'NEC'],
  geometry: {
    width: 40,
    height: 70,
    body: { x: 6, y: 2, width: 28, height: 39 },
    pins: createPinRow(10, 60, { out: 'digitalOutput', gnd: 'ground', vcc: 'supply' }),
    anchors: { lens: { x: 20, y: 21 } },
  },
  inputs: { command: { kind: 'command', min: 0, max: 255, commands: REMOTE_COMMANDS } },
  outputs: { isReceiving: { kind: 'boolean', isDetail: true } },
  timerPins: [3, 11],
  elements: [createLoad(0.5), createPullUp('out', 30_000), createOpenDrainOutput('out')],
  createBehavior(part) {
    const pulses = createPulseTrain(part);
    return {
      handleEvent(command) {
        const frame = encodeNecFrame(Number(command));
        if (pulses.countQueuedDurations() < MAX_QUEUED_FRAME_COUNT * frame.length) pulses.queuePulses(frame);
      },
      getOutputs: () => ({ isReceiving: pulses.countQueuedDurations() > 0 }),
    };
  },
});
