import type { Timer } from '../core/clock';
import type { RunContext } from '../core/run-context';

/** The core's 64-byte ring buffer leaves one slot unused. */
const BUFFER_CAPACITY = 63;
/** Bounds the memory of a sender that is faster than the line. */
const MAX_INCOMING_BYTE_COUNT = 1 << 20;

/** The receiving half of a serial port: bytes arrive at the baud rate, and are lost while the buffer is full. */
export class UartReceiver {
  private readonly state;
  /** How often the program has polled the port, and how many bytes it has taken. The debugger compares them. */
  readonly activity: { pollCount: number; readByteCount: number };
  private readonly arrivalTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly onByte?: () => void,
  ) {
    const { states, clock } = context;
    this.state = states.register({
      byteUs: 0,
      capacity: BUFFER_CAPACITY,
      incomingBytes: '',
      incomingIndex: 0,
      buffer: '',
      hasOverflowed: false,
      hasReceivedLineEnding: false,
    });
    this.activity = states.register({ pollCount: 0, readByteCount: 0 });
    this.arrivalTimer = clock.createTimer(states, (dueUs) => this.storeNextByte(dueUs));
  }

  get isOpen(): boolean {
    return this.state.byteUs > 0;
  }

  get availableCount(): number {
    return this.state.buffer.length;
  }

  /** Whether any byte is in the buffer or on its way. */
  get hasInput(): boolean {
    return this.state.buffer !== '' || this.arrivalTimer.isScheduled();
  }

  get hasReceivedLineEnding(): boolean {
    return this.state.hasReceivedLineEnding;
  }

  open(byteUs: number, capacity = BUFFER_CAPACITY): void {
    this.state.capacity = capacity;
    this.state.byteUs = byteUs;
  }

  close(): void {
    Object.assign(this.state, { byteUs: 0, incomingBytes: '', incomingIndex: 0, buffer: '', hasOverflowed: false });
    this.arrivalTimer.cancel();
  }

  /** Starts the transfer of a byte string. A closed port discards it. */
  receiveBytes(bytes: string): void {
    const { state } = this;
    if (!this.isOpen || bytes === '') return;
    state.incomingBytes = (state.incomingBytes.slice(state.incomingIndex) + bytes).slice(0, MAX_INCOMING_BYTE_COUNT);
    state.incomingIndex = 0;
    state.hasReceivedLineEnding ||= /[\r\n]/.test(bytes);
    if (!this.arrivalTimer.isScheduled()) this.arrivalTimer.schedule(this.context.clock.timeUs + state.byteUs);
  }

  /** Stores at once as many of the incoming bytes as the buffer has space for. */
  fillBuffer(): void {
    while (this.arrivalTimer.isScheduled() && this.availableCount < this.state.capacity) {
      this.arrivalTimer.cancel();
      this.storeNextByte(this.context.clock.timeUs);
    }
  }

  /** Returns -1 if the buffer is empty. */
  peekByte(): number {
    const { buffer } = this.state;
    return buffer === '' ? -1 : buffer.charCodeAt(0);
  }

  readByte(): number {
    const byte = this.peekByte();
    if (byte < 0) return byte;
    this.state.buffer = this.state.buffer.slice(1);
    this.activity.readByteCount++;
    return byte;
  }

  /** Returns whether a byte was lost since the previous call. */
  takeOverflowFlag(): boolean {
    const { hasOverflowed } = this.state;
    this.state.hasOverflowed = false;
    return hasOverflowed;
  }

  private storeNextByte(dueUs: number): void {
    const { state } = this;
    const character = state.incomingBytes[state.incomingIndex++];
    if (state.buffer.length < state.capacity) state.buffer += character;
    else state.hasOverflowed = true;
    if (state.incomingIndex < state.incomingBytes.length) this.arrivalTimer.schedule(dueUs + state.byteUs);
    this.onByte?.();
  }
}
