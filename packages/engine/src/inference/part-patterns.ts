import type { ComponentProps, PartType } from '../circuit';
import { assignToAll, listNumberedNames } from '../parts/definition';
import type { PartRequest } from '../wiring';
import type { AccessRole } from './pin-accesses';
import type { SignalKind } from './pin-profiles';

/** A board pin fits if it has `kind`, and either `role` or words that match `words`. */
export interface SignalPattern {
  kind: SignalKind;
  words?: RegExp;
  role?: AccessRole;
  isOptional?: boolean;
}

/** How sketches use a part without a library. Words are in English, Spanish and Portuguese. */
export interface PartPattern {
  type: PartType;
  /** By the name of the part's pin. */
  signals: Record<string, SignalPattern>;
  /** Matches the text of a sketch that may have the part. */
  context?: RegExp;
  /** The part is a guess unless the sketch's text matches. */
  confirmation?: RegExp;
  /** Adds what the part drives. */
  addLoads?(request: PartRequest): PartRequest[];
}

const createOutput = (words?: RegExp, role?: AccessRole): SignalPattern => ({ kind: 'output', words, role });
const createInput = (words?: RegExp, role?: AccessRole): SignalPattern => ({ kind: 'input', words, role });
const createAnalogInput = (words: RegExp): SignalPattern => ({ kind: 'analog', words });
const makeOptional = (signal: SignalPattern): SignalPattern => ({ ...signal, isOptional: true });

export const COLOR_WORDS: Record<NonNullable<ComponentProps['color']>, RegExp> = {
  red: /\b(led)?red|roj[oa]|vermelh|\br\b/,
  yellow: /yellow|amber|amar[ei]l|\by\b/,
  green: /green|verde|\bg\b/,
  blue: /blue|azul|\bb\b/,
  orange: /orange|[ln]aranja/,
  white: /white|b[lr]anc[oa]/,
};

/** Eight LEDs then stay within the 70 mA of a 74HC595. */
const REGISTER_LED_OHMS = 470;
const SEGMENT_NAMES = [...'abcdefg'];
const NAMED_SEGMENTS = Object.fromEntries(
  SEGMENT_NAMES.map((name) => [name, createOutput(new RegExp(`\\b${name}\\b`))]),
);
const LISTED_SEGMENTS = assignToAll(SEGMENT_NAMES, createOutput(/seg|display/));
const POINT = { dp: makeOptional(createOutput(/\b(dp|h|p|dot|point|punto)\b|seg/)) };
const DIGITS = assignToAll(listNumberedNames('d', 1, 4), createOutput(/dig|\bd [1-4]\b/));
const SHIFT_DATA = createOutput(/\b(ser|ds|din|sdi)\b|data/, 'shiftData');
const SHIFT_CLOCK = createOutput(/\b(sr?)?cl?k|clock|sh ?cp/, 'shiftClock');
const BRIDGE_INPUT = createOutput(
  /^(?!.*(\ben|speed|pwm|led)).*(\bin(put)? ?[1-4a-d]\b|mot|\bdir|\bcont|left|right|forw|back|\bm [1-4ab]\b)/,
);
const BRIDGE_ENABLE = makeOptional(createOutput(/\ben|speed|pwm|\bvel/));
const SHAFT_SWITCH = makeOptional(createInput(/\b(sw|s|z|sel)\b|joy|switch/));

function addMotors({ pins = {}, ...driver }: PartRequest): PartRequest[] {
  const motor: PartRequest = { type: 'dcMotor' };
  const { enable1, enable2, in1, in2, in3, in4 } = pins;
  const secondMotors = in3 ? [{ ...motor, pins: { in3, in4, enable2: enable2 ?? '5V' } }] : [];
  return [{ ...motor, pins: { in1, in2, enable1: enable1 ?? '5V' } }, ...secondMotors, driver];
}

const BRIDGE_SIGNALS = { in1: BRIDGE_INPUT, in2: BRIDGE_INPUT, enable1: BRIDGE_ENABLE };

/** Earlier patterns take their pins first. */
export const GROUP_PATTERNS: readonly PartPattern[] = [
  {
    type: 'ultrasonicSensor',
    signals: { trig: createOutput(/trig/, 'trigger'), echo: createInput(/\bech?o/, 'pulse') },
    confirmation: /trig|ech?o|dist|ping|sonic/i,
  },
  {
    type: 'bluetoothModule',
    signals: { tx: createInput(undefined, 'receive'), rx: createOutput(undefined, 'transmit') },
    confirmation: /blue|\bbt|hc.?0[56]/i,
  },
  {
    type: 'ledMatrix',
    signals: { din: SHIFT_DATA, clk: SHIFT_CLOCK, cs: createOutput(/load|\b[cs]s\b/) },
    context: /max.?72/i,
  },
  {
    type: 'shiftRegister',
    signals: { data: SHIFT_DATA, clock: SHIFT_CLOCK, latch: createOutput(/latch|load|\brcl?k|st ?cp|\b[cs]s\b/) },
    confirmation: /595|shift.?reg|latch/i,
    addLoads: (request) => [
      {
        ...request,
        connections: assignToAll(listNumberedNames('q', 0, 7), {
          to: 'ground',
          seriesOhms: REGISTER_LED_OHMS,
          hasSeriesLed: true,
        }),
      },
    ],
  },
  {
    type: 'rotaryEncoder',
    signals: { clk: createInput(/clk|\ba\b/), dt: createInput(/\b(dt|b)\b/), sw: SHAFT_SWITCH },
    context: /encoder|rotary|clk/i,
  },
  {
    type: 'joystick',
    signals: {
      x: createAnalogInput(/(\br?|joy|vr|pin)x(\b|axis)|horiz/),
      y: createAnalogInput(/(\br?|joy|vr|pin)y(\b|axis)|vert/),
      sw: SHAFT_SWITCH,
    },
    confirmation: /joy|stick|vrx/i,
  },
  {
    type: 'stepperMotor',
    signals: assignToAll(listNumberedNames('in', 1, 4), createOutput(/\bin [1-4]|step|coil|motor/)),
    context: /stepper|28byj|uln2003|paso a paso/i,
  },
  ...[{ ...BRIDGE_SIGNALS, in3: BRIDGE_INPUT, in4: BRIDGE_INPUT, enable2: BRIDGE_ENABLE }, BRIDGE_SIGNALS].map(
    (signals): PartPattern => ({
      type: 'motorDriver',
      signals,
      context: /motor|l29[38]|\bin_?1|\ben_?[ab]|forward|speed/i,
      confirmation: /l29[38]/i,
      addLoads: addMotors,
    }),
  ),
  ...[NAMED_SEGMENTS, LISTED_SEGMENTS].flatMap((segments): PartPattern[] => [
    { type: 'fourDigitDisplay', signals: { ...DIGITS, ...segments, ...POINT } },
    { type: 'sevenSegment', signals: { ...segments, ...POINT } },
  ]),
  {
    type: 'rgbLed',
    signals: {
      red: createOutput(COLOR_WORDS.red),
      green: createOutput(COLOR_WORDS.green),
      blue: createOutput(COLOR_WORDS.blue),
    },
    context: /rgb|colou?r|analogWrite/i,
    confirmation: /rgb/i,
  },
];

/** Each has one signal. For a pin that fits none, the guess is the first whose `context` matches, or else the first of its kind. */
export const SINGLE_PIN_PATTERNS: readonly PartPattern[] = [
  {
    type: 'led',
    signals: {
      anode: createOutput(
        /\bled|leds?\b|^(?!.*rel[ae]).*(lamp|light|\b(luz|red|green|blue|yellow|white|orange|rojo|verde|amarillo)\b)/,
      ),
    },
  },
  {
    type: 'buzzer',
    signals: { positive: createOutput(/buz|piezo|speaker|spk|beep|alarm|siren|sound|zumb|bocina/, 'tone') },
  },
  { type: 'servo', signals: { signal: createOutput(/servo/, 'servo') } },
  { type: 'relayModule', signals: { in: createOutput(/relay|\brele\b/) } },
  { type: 'dcMotor', signals: { 2: createOutput(/motor|\bfan|pump|bomba|ventil/) } },
  {
    type: 'pushButton',
    signals: { '1a': createInput(/but|btn|\bbot|pulsador|push|\bkey|\bpb\b|^(?!.*(tilt|slide|toggle)).*\bsw/) },
  },
  { type: 'slideSwitch', signals: { common: createInput(/slide|toggle|\bdip\b|interruptor/) } },
  { type: 'tiltSwitch', signals: { 1: createInput(/tilt|inclina/) } },
  { type: 'motionSensor', signals: { out: createInput(/\bpir|motion|movim/) } },
  { type: 'potentiometer', signals: { wiper: createAnalogInput(/\bpot|knob|dial/) } },
  {
    type: 'photoresistor',
    signals: { 2: createAnalogInput(/ldr|[fh]oto|light|\blu[xz]|\bcds/) },
    context: /\bldr|[fh]otores/i,
  },
  { type: 'thermistor', signals: { 2: createAnalogInput(/th?ermist|\bntc/) }, context: /th?ermist/i },
  {
    type: 'temperatureSensor',
    signals: { out: createAnalogInput(/te?mp|\blm 35/) },
    context: /lm35|tmp36|celsius|temperatur/i,
  },
  { type: 'gasSensor', signals: { analogOut: createAnalogInput(/\bgas|\bmq|smoke|humo/) } },
  { type: 'soilMoistureSensor', signals: { out: createAnalogInput(/soil|moist|water|suelo/) } },
];
