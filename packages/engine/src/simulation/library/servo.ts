import type { NativeCall } from '../../c';
import { clampNumber } from '../../utilities';
import type { Board } from '../board/board';
import {
  DEFAULT_SERVO_PULSE_US,
  MAX_SERVO_ANGLE_DEGREES,
  MAX_SERVO_COUNT,
  MAX_SERVO_PULSE_US,
  MIN_SERVO_PULSE_US,
} from '../board/servo-outputs';
import { reportWarning } from '../core/run-context';
import { validatePin, type ArduinoLibrary } from './arduino-library';
import { readField, writeField, type Field } from './instance-fields';
import { mapRange } from './math';
import { reportMissingCall } from './missing-call';

const CHANNEL_FIELD: Field = { offset: 0, size: 1 };
/** The library stores each pulse limit in a signed byte, as a count of steps below its default. */
const LIMIT_STEP_US = 4;
const MIN_LIMIT = { offset: 1, size: 1, defaultUs: MIN_SERVO_PULSE_US };
const MAX_LIMIT = { offset: 2, size: 1, defaultUs: MAX_SERVO_PULSE_US };
const SERVO_OBJECT_SIZE = 3;
/** An object beyond the last channel drives nothing. */
const INVALID_CHANNEL = 255;

type LimitField = Field & { defaultUs: number };

function readPulseWidth(call: NativeCall, board: Board): number {
  return board.servos.getPulseWidthUs(readField(call, CHANNEL_FIELD));
}

function readLimitUs(call: NativeCall, field: LimitField): number {
  return field.defaultUs - LIMIT_STEP_US * ((readField(call, field) << 24) >> 24);
}

function writeLimit(call: NativeCall, board: Board, field: LimitField, value: number): void {
  const { defaultUs } = field;
  writeField(call, field, Math.trunc((defaultUs - value) / LIMIT_STEP_US));
  const limitUs = readLimitUs(call, field);
  if (Math.abs(limitUs - value) < LIMIT_STEP_US) return;
  const params = { value, limitUs, minUs: defaultUs - 127 * LIMIT_STEP_US, maxUs: defaultUs + 128 * LIMIT_STEP_US };
  reportWarning(board.context, 'value-out-of-range', 'outOfRange.servoLimit', { params });
}

/** A write before `attach` sets the starting angle, so only a program with no `attach` at all is wrong. */
function checkAttachCall(call: NativeCall, { context, servos }: Board): void {
  if (servos.isAttached(readField(call, CHANNEL_FIELD))) return;
  if (context.plan.program.nativeCallSites.some(({ run }) => run === attachServo)) return;
  reportMissingCall(context, call.thisAddress, { callText: 'attach(…)', position: 'setup' });
}

function writePulseWidth(call: NativeCall, board: Board, requestedUs: number): void {
  checkAttachCall(call, board);
  const pulseWidthUs = clampNumber(requestedUs, readLimitUs(call, MIN_LIMIT), readLimitUs(call, MAX_LIMIT));
  if (pulseWidthUs === readPulseWidth(call, board) || readField(call, CHANNEL_FIELD) === INVALID_CHANNEL) return;
  call.markChanged();
  board.servos.setPulseWidth(readField(call, CHANNEL_FIELD), pulseWidthUs);
}

/** A value below the shortest pulse is an angle; any other is a pulse width. */
function writeAngle(call: NativeCall, board: Board): void {
  const value = call.getNumber(0);
  if (value >= MIN_SERVO_PULSE_US) return writePulseWidth(call, board, value);
  const angle = clampNumber(value, 0, MAX_SERVO_ANGLE_DEGREES);
  if (angle !== value) {
    // The library clamps the angle, so nothing fails: the learner gets a note and no warning.
    const params = { value, angle };
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.angle', { severity: 'info', params });
  }
  const minPulseUs = readLimitUs(call, MIN_LIMIT);
  const maxPulseUs = readLimitUs(call, MAX_LIMIT);
  writePulseWidth(call, board, mapRange(angle, 0, MAX_SERVO_ANGLE_DEGREES, minPulseUs, maxPulseUs));
}

function readAngle(call: NativeCall, board: Board): number {
  const minPulseUs = readLimitUs(call, MIN_LIMIT);
  const maxPulseUs = readLimitUs(call, MAX_LIMIT);
  return mapRange(readPulseWidth(call, board) + 1, minPulseUs, maxPulseUs, 0, MAX_SERVO_ANGLE_DEGREES);
}

function constructServo(call: NativeCall, board: Board): void {
  writeField(call, CHANNEL_FIELD, board.servos.allocateChannel() ?? INVALID_CHANNEL);
}

function attachServo(call: NativeCall, board: Board): number {
  const pin = call.getNumber(0);
  const channel = readField(call, CHANNEL_FIELD);
  if (channel === INVALID_CHANNEL) {
    reportWarning(board.context, 'value-out-of-range', 'tooManyServos', { params: { limit: MAX_SERVO_COUNT } });
    return channel;
  }
  if (!validatePin(board, pin)) return channel;
  writeLimit(call, board, MIN_LIMIT, call.getNumber(1));
  writeLimit(call, board, MAX_LIMIT, call.getNumber(2));
  board.servos.attachChannel(channel, pin);
  board.pinUsage.recordModeChange();
  board.pinUsage.recordWrite(pin, true);
  return channel;
}

export const SERVO_LIBRARY: ArduinoLibrary = {
  headers: ['Servo.h'],
  macros: {
    MIN_PULSE_WIDTH: String(MIN_SERVO_PULSE_US),
    MAX_PULSE_WIDTH: String(MAX_SERVO_PULSE_US),
    DEFAULT_PULSE_WIDTH: String(DEFAULT_SERVO_PULSE_US),
    REFRESH_INTERVAL: '20000',
    MAX_SERVOS: String(MAX_SERVO_COUNT),
    INVALID_SERVO: String(INVALID_CHANNEL),
  },
  classes: [
    {
      name: 'Servo',
      size: SERVO_OBJECT_SIZE,
      members: [
        { signature: 'Servo()', run: constructServo },
        {
          signature: `uint8_t attach(int pin, int minUs = ${MIN_SERVO_PULSE_US}, int maxUs = ${MAX_SERVO_PULSE_US})`,
          costUs: 15,
          run: attachServo,
        },
        {
          signature: 'void detach()',
          costUs: 10,
          run: (call, board) => board.servos.detachChannel(readField(call, CHANNEL_FIELD)),
        },
        { signature: 'void write(int angle)', costUs: 45, isIdempotent: true, run: writeAngle },
        {
          signature: 'void writeMicroseconds(int us)',
          costUs: 3,
          isIdempotent: true,
          run: (call, board) => writePulseWidth(call, board, call.getNumber(0)),
        },
        { signature: 'int read()', costUs: 45, isIdempotent: true, run: readAngle },
        {
          signature: 'int readMicroseconds()',
          isIdempotent: true,
          run: readPulseWidth,
        },
        {
          signature: 'bool attached()',
          isIdempotent: true,
          run: (call, board) => board.servos.isAttached(readField(call, CHANNEL_FIELD)),
        },
      ],
    },
  ],
};
