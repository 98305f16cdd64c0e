import { encodeByteString } from '../../c';
import type { Board } from '../board/board';
import type { SerialDevice, SerialPins, SerialPort } from '../board/serial-port';
import { US_PER_SECOND, type Timer } from '../core/clock';
import { SERIAL_RECEIVE_PIN } from '../core/pins';
import { reportWarning } from '../core/run-context';
import type { PartState } from '../frame';
import { Peripheral } from './peripheral';

/** A sketch may open `Serial` for the monitor first and the module's port later. */
const LINK_TIMEOUT_US = US_PER_SECOND;

/** A UART bridge between a serial port of the board and the in-app controller. It follows the port's baud rate. */
export class BluetoothModule extends Peripheral<PartState<'bluetoothModule'>> implements SerialDevice {
  private readonly pinsAtTx = this.listWiredPins('tx');
  private readonly pinsAtRx = this.listWiredPins('rx');
  private readonly link: { hasMatchedPort: boolean; unmatchedPort: SerialPins | null };
  private readonly linkTimer: Timer;

  constructor(board: Board, componentId: string) {
    super(board, componentId, { type: 'bluetoothModule', isPowered: false, isLinked: false });
    const { states, clock } = board.context;
    this.link = states.register({ hasMatchedPort: false, unmatchedPort: null });
    this.linkTimer = clock.createTimer(states, () => {
      if (this.link.unmatchedPort) this.reportWiring('otherPins', this.link.unmatchedPort);
    });
    board.serialDevices.push(this);
  }

  /** Sends a line from the controller to the board. */
  sendLine(line: string): void {
    const bytes = encodeByteString(line.endsWith('\n') ? line : `${line}\n`);
    if (this.isPowered) this.findReceivingPort()?.receiver.receiveBytes(bytes);
  }

  onPortOpened({ receivePin, transmitPin }: SerialPins): void {
    const { link, pinsAtTx, pinsAtRx } = this;
    this.update();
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

  onBytesTransmitted(transmitPin: number, bytes: string): void {
    if (this.state.isPowered && this.pinsAtRx.includes(transmitPin)) this.context.bluetoothLog.appendBytes(bytes);
  }

  protected update(): void {
    const { isPowered } = this;
    this.publishState({ type: 'bluetoothModule', isPowered, isLinked: isPowered && !!this.findReceivingPort() });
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
