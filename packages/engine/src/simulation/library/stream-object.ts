import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import type { UartReceiver } from '../board/uart-receiver';
import { TIMER0_OVERFLOW_US } from '../board/uptime-clock';
import { type Field, readField } from './instance-fields';

export const DEFAULT_STREAM_TIMEOUT_MS = 1000;

/** The fields of `Serial` and of a `SoftwareSerial`, which `Print &` and `Stream &` tell apart by `isSoftware`. */
export const STREAM_FIELDS = {
  timeoutMs: { offset: 0, size: 4 },
  isSoftware: { offset: 4, size: 1 },
  receivePin: { offset: 5, size: 1 },
  transmitPin: { offset: 6, size: 1 },
  /** 0 until `begin`. */
  cyclesPerBit: { offset: 8, size: 4 },
} satisfies Record<string, Field>;
export const STREAM_OBJECT_SIZE = 12;

/** Returns the receiver of the stream whose method is running, or null for a `SoftwareSerial` that is not listening. */
function findReceiver(call: NativeCall, board: Board): UartReceiver | null {
  if (readField(call, STREAM_FIELDS.isSoftware) === 0) return board.hardwareSerial.receiver;
  const { receivePin, receiver } = board.softwareSerial;
  return readField(call, STREAM_FIELDS.receivePin) === receivePin ? receiver : null;
}

/** As `findReceiver`, and records the poll. */
export function pollReceiver(call: NativeCall, board: Board): UartReceiver | null {
  board.recordPoll();
  if (board.uptime.isMasked()) {
    board.uptime.recordPoll();
    call.markValidUntil(call.timeUs + TIMER0_OVERFLOW_US);
  }
  const receiver = findReceiver(call, board);
  if (receiver) receiver.activity.pollCount++;
  return receiver;
}
