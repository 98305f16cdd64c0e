import type { Board } from '../board/board';
import type { UartReceiver } from '../board/uart-receiver';
import type { StepTransition } from './step-transition';

export function listReceivers({ hardwareSerial, softwareSerial }: Board): UartReceiver[] {
  return [hardwareSerial.receiver, softwareSerial.receiver];
}

/** Whether the step polled a serial port that gave it no byte, and that still has none. */
export function isInputMissing({ board, before }: StepTransition): boolean {
  return listReceivers(board).some(({ activity, hasInput }, index) => {
    const { pollCount, readByteCount } = before.receiverActivities[index];
    return !hasInput && activity.pollCount > pollCount && activity.readByteCount === readByteCount;
  });
}
