import { encodeLine } from './line-framing';

/** A module's UART usually runs at 9600 baud, which is 960 bytes a second. */
const UART_BYTE_DURATION_MS = 1000 / 960;

/**
 * Writes may run this far ahead of the UART. Short commands therefore need no timer, which matters for the release
 * command that is sent as the app enters the background, where timers stop.
 */
const MAX_BACKLOG_MS = 40 * UART_BYTE_DURATION_MS;

interface QueuedLine {
  packets: Uint8Array<ArrayBuffer>[];
  coalescingKey: string | undefined;
  resolve: (isWritten: boolean) => void;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Writes the lines of one connection in order, one packet at a time, no faster than the module forwards them. */
export class WriteQueue {
  /** The first line is being written. */
  private readonly lines: QueuedLine[] = [];
  private lastResult = Promise.resolve(true);
  private uartIdleAtMs = 0;
  private isClosed = false;

  constructor(
    private readonly writePacket: (packet: Uint8Array<ArrayBuffer>) => Promise<unknown>,
    private readonly onWriteError: () => void,
  ) {}

  /** Resolves to whether `line` was written. */
  enqueueLine(line: string, coalescingKey?: string): Promise<boolean> {
    const packets = encodeLine(line);
    if (this.isClosed) return Promise.resolve(false);
    if (coalescingKey !== undefined) {
      const staleIndex = this.lines.findIndex((queued, index) => index > 0 && queued.coalescingKey === coalescingKey);
      if (staleIndex > 0) this.lines.splice(staleIndex, 1)[0].resolve(false);
    }
    this.lastResult = new Promise((resolve) => this.lines.push({ packets, coalescingKey, resolve }));
    if (this.lines.length === 1) this.writeLines().catch(this.onWriteError);
    return this.lastResult;
  }

  async waitUntilEmpty(): Promise<void> {
    await this.lastResult;
  }

  /** Drops every unwritten packet, and refuses further lines. */
  close(): void {
    this.isClosed = true;
    for (const { resolve } of this.lines.splice(0)) resolve(false);
  }

  private async writeLines(): Promise<void> {
    while (this.lines.length > 0) {
      for (const packet of this.lines[0].packets) {
        const delayMs = this.uartIdleAtMs - performance.now() - MAX_BACKLOG_MS;
        if (delayMs > 0) await waitForDuration(delayMs);
        if (this.isClosed) return;
        this.uartIdleAtMs = Math.max(this.uartIdleAtMs, performance.now()) + packet.length * UART_BYTE_DURATION_MS;
        await this.writePacket(packet);
      }
      this.lines.shift()?.resolve(true);
    }
  }
}
