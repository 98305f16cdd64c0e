import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import type { UartReceiver } from '../board/uart-receiver';
import { TIMER0_OVERFLOW_US } from '../board/uptime-clock';
import { US_PER_MS } from '../core/clock';
import { blockUntil, defineCoreLibrary } from './arduino-library';

/** Returns the receiver of the port in argument 0, or null for a `SoftwareSerial` that is not listening. */
export function pollReceiver(call: NativeCall, board: Board): UartReceiver | null {
  board.recordPoll();
  if (board.uptime.isMasked()) {
    board.uptime.recordPoll();
    call.markValidUntil(call.timeUs + TIMER0_OVERFLOW_US);
  }
  const port = call.getNumber(0);
  if (port >= 0 && port !== board.softwareSerial.receivePin) return null;
  const { receiver } = port < 0 ? board.hardwareSerial : board.softwareSerial;
  receiver.activity.pollCount++;
  return receiver;
}

/** Returns the `Stream` overrides of a serial class. `port` is -1 for the UART, or else the receive pin. */
export function defineReceiveMethods(port: string): string {
  return `int available() override { return __countSerialBytes(${port}); }
  int peek() override { return __peekSerialByte(${port}, 0); }
  int read() override { return __readSerialByte(${port}); }
  operator bool() { return true; }

 protected:
  int timedPeek() override { return __peekSerialByte(${port}, _timeout); }`;
}

export const SERIAL_RECEIVER_LIBRARY = defineCoreLibrary({
  functions: [
    {
      signature: 'int __countSerialBytes(int port)',
      costUs: 0.5,
      isIdempotent: true,
      run: (call, board) => pollReceiver(call, board)?.availableCount ?? 0,
    },
    {
      signature: 'int __peekSerialByte(int port, unsigned long timeoutMs)',
      costUs: 0.5,
      isIdempotent: true,
      run(call, board) {
        const byte = pollReceiver(call, board)?.peekByte() ?? -1;
        if (byte >= 0 || call.getNumber(1) === 0) return byte;
        if (!call.isResumed) call.state.push(call.timeUs + call.getNumber(1) * US_PER_MS);
        call.markChanged();
        blockUntil(call, call.state[0]);
        return byte;
      },
    },
    {
      signature: 'int __readSerialByte(int port)',
      costUs: 1.25,
      isIdempotent: true,
      run(call, board) {
        const byte = pollReceiver(call, board)?.readByte() ?? -1;
        if (byte >= 0) call.markChanged();
        return byte;
      },
    },
  ],
});
