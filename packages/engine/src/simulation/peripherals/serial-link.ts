import { encodeByteString } from '../../c';
import { findPinByRole, type Component, type PartContext, type SerialLink } from '../../circuit';
import type { Board } from '../board/board';
import type { SerialDevice, SerialPins, SerialPort } from '../board/serial-port';
import { US_PER_SECOND, type Timer } from '../core/clock';
import { SERIAL_RECEIVE_PIN } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import { listWiredPins } from './part-pin';

/** A sketch may open `Serial` for the monitor first and the module's port later. */
const LINK_TIMEOUT_US = US_PER_SECOND;
/** The factory setting of the HC-05, HC-06 and HM-10. */
const MODULE_BAUD_RATE = 9600;
/** A receiver samples the middle of each bit, so the error may add up to half a bit in one frame. */
const MAX_RATE_ERROR = 0.05;

/** Exchanges whole bytes between a part and the serial port that it is wired to, at the port's baud rate. */
export class BoardSerialLink implements SerialLink, SerialDevice {
  private readonly context: RunContext;
  private readonly componentId: string;
  private readonly pinsAtTx: number[];
  private readonly pinsAtRx: number[];
  private readonly link: { hasMatchedPort: boolean; unmatchedPort: SerialPins | null };
  private readonly linkTimer: Timer;

  constructor(
    private readonly board: Board,
    { id, type }: Component,
    private readonly part: PartContext,
  ) {
    this.context = board.context;
    this.componentId = id;
    this.pinsAtTx = listWiredPins(board.context.plan, id, findPinByRole(type, 'serialOutput'));
    this.pinsAtRx = listWiredPins(board.context.plan, id, findPinByRole(type, 'serialInput'));
    const { states, clock } = board.context;
    this.link = states.register({ hasMatchedPort: false, unmatchedPort: null });
    this.linkTimer = clock.createTimer(states, () => {
      if (this.link.unmatchedPort) this.reportWiring('otherPins', this.link.unmatchedPort);
    });
    board.serialDevices.push(this);
  }

  isLinked(): boolean {
    return this.findReceivingPort() !== undefined;
  }

  sendText(text: string): void {
    const port = this.findReceivingPort();
    if (!port) return;
    this.checkBaudRate(port.getBitUs());
    port.receiver.receiveBytes(encodeByteString(text));
  }

  onPortOpened({ receivePin, transmitPin }: SerialPins): void {
    const { link, pinsAtTx, pinsAtRx } = this;
    this.part.publishOutputs();
    if (pinsAtTx.includes(transmitPin) || pinsAtRx.includes(receivePin)) {
      this.reportWiring('swapped', { receivePin, transmitPin });
    } else if (pinsAtTx.includes(receivePin) || (pinsAtTx.length === 0 && pinsAtRx.includes(transmitPin))) {
      link.hasMatchedPort = true;
      this.linkTimer.cancel();
      this.context.diagnostics.retract(
        ({ code, componentIds }) => code === 'serial-wiring' && componentIds?.[0] === this.componentId,
      );
    } else if (!link.hasMatchedPort) {
      // Of two ports, the software one is more likely meant for the module.
      if (!link.unmatchedPort || receivePin !== SERIAL_RECEIVE_PIN) link.unmatchedPort = { receivePin, transmitPin };
      this.linkTimer.schedule(this.context.clock.timeUs + LINK_TIMEOUT_US);
    }
  }

  onBytesTransmitted(transmitPin: number, bytes: string, bitUs: number): void {
    if (!this.part.isPowered() || !this.pinsAtRx.includes(transmitPin)) return;
    this.checkBaudRate(bitUs);
    this.context.bluetoothLog.appendBytes(bytes);
  }

  /** A real module can be set to another rate, so the bytes are delivered, with a note. */
  private checkBaudRate(bitUs: number): void {
    if (Math.abs((bitUs * MODULE_BAUD_RATE) / US_PER_SECOND - 1) <= MAX_RATE_ERROR) return;
    reportWarning(this.context, 'board-difference', 'boardDifference.moduleBaudRate', {
      severity: 'info',
      componentIds: [this.componentId],
      params: { baudRate: String(MODULE_BAUD_RATE) },
      location: {},
    });
  }

  private findReceivingPort(): SerialPort | undefined {
    const ports: SerialPort[] = [this.board.hardwareSerial, this.board.softwareSerial];
    return ports.find(({ receiver, receivePin }) => receiver.isOpen && this.pinsAtTx.includes(receivePin));
  }

  private reportWiring(cause: 'swapped' | 'otherPins', { receivePin, transmitPin }: SerialPins): void {
    reportWarning(this.context, 'serial-wiring', `serialWiring.${cause}`, {
      pins: [receivePin, transmitPin].filter((pin) => pin in this.context.plan.pinWirings),
      componentIds: [this.componentId],
      params: { receivePin, transmitPin },
      location: {},
    });
  }
}
