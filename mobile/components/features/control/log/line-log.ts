import type { BluetoothLink } from '@blinkbench/mobile/src/adapters/bluetooth';
import throttle from 'throttleit';
import { createStore } from 'zustand/vanilla';

const MAX_ENTRY_COUNT = 200;

/** A sketch that prints in its loop delivers hundreds of lines a second. */
const PUBLISH_INTERVAL_MS = 100;

/** A real or simulated module. */
export type LineChannel = Pick<BluetoothLink, 'send' | 'onLine'>;

export interface LogEntry {
  direction: 'sent' | 'received';
  text: string;
  timestampMs: number;
}

/** Sends lines through a channel, and keeps the latest ones that went either way, oldest first. */
export class LineLog {
  readonly store = createStore<{ entries: readonly LogEntry[] }>(() => ({ entries: [] }));
  private entries: LogEntry[] = [];
  private readonly entriesByDeviceId = new Map<string, LogEntry[]>();
  private readonly publishEntries = throttle(
    () => this.store.setState({ entries: [...this.entries] }),
    PUBLISH_INTERVAL_MS,
  );

  constructor(private readonly channel: LineChannel) {}

  /** Logs `line` only if it was written. */
  readonly sendLine = async (line: string, coalescingKey?: string): Promise<void> => {
    if (await this.channel.send(line, coalescingKey)) this.addEntry('sent', line);
  };

  /** Returns the function that stops the recording. */
  recordReceivedLines(): () => void {
    return this.channel.onLine((line) => this.addEntry('received', line));
  }

  /** Shows and extends the entries of one device only. */
  selectDevice(deviceId: string): void {
    this.entries = this.entriesByDeviceId.get(deviceId) ?? [];
    this.entriesByDeviceId.set(deviceId, this.entries);
    this.store.setState({ entries: [...this.entries] });
  }

  clearEntries(): void {
    this.entries.length = 0;
    this.publishEntries();
  }

  private addEntry(direction: LogEntry['direction'], text: string): void {
    if (this.entries.push({ direction, text, timestampMs: Date.now() }) > MAX_ENTRY_COUNT) this.entries.shift();
    this.publishEntries();
  }
}
