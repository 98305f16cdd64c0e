import { RequestError } from '../api/request-error';
import { SaveError } from '../records/save-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const STALE_TIME_MS = 15_000;

/** The outcome of the last pass, or `syncing` until the first one has ended. */
export type SyncPhase = 'syncing' | 'idle' | 'offline' | 'unavailable' | 'storageFull';

interface SchedulerOptions {
  /** A pass that is not full covers only the record kinds with pending entries. */
  runPass(isFull: boolean): Promise<void>;
  onPhaseChange(phase: SyncPhase): void;
}

/** Runs one sync pass at a time, and retries a failed one with exponential backoff. */
export class SyncScheduler {
  private currentRun: Promise<void> | null = null;
  private isPassRequested = false;
  private isFullPassRequested = false;
  private failureCount = 0;
  private lastFullPassAtMs = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** True while the server's Retry-After has not elapsed. */
  private isThrottled = false;
  private isStopped = false;

  constructor(private readonly options: SchedulerOptions) {}

  /** Resolves when the requested pass has ended or failed, and never rejects. */
  requestPass({ isFull }: { isFull: boolean }): Promise<void> {
    this.isPassRequested = true;
    this.isFullPassRequested ||= isFull;
    if (this.isStopped || this.isThrottled) return Promise.resolve();
    return (this.currentRun ??= this.runRequestedPasses());
  }

  /** Requests a full pass, unless one started recently or a retry is scheduled. */
  requestPassIfStale(): void {
    const isStale = Date.now() - this.lastFullPassAtMs >= STALE_TIME_MS;
    if (isStale && this.failureCount === 0) void this.requestPass({ isFull: true });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runRequestedPasses(): Promise<void> {
    while (this.isPassRequested && !this.isStopped && !this.isThrottled) {
      const isFull = this.isFullPassRequested;
      if (isFull) this.lastFullPassAtMs = Date.now();
      this.isPassRequested = this.isFullPassRequested = false;
      clearTimeout(this.retryTimer);
      const phase = await this.options.runPass(isFull).then(
        () => this.handleSuccess(),
        (error: unknown) => this.handleFailure(error),
      );
      if (!this.isStopped) this.options.onPhaseChange(phase);
    }
    this.currentRun = null;
  }

  private handleSuccess(): SyncPhase {
    this.failureCount = 0;
    return 'idle';
  }

  private handleFailure(error: unknown): SyncPhase {
    this.isFullPassRequested = true;
    if (!this.isStopped) this.scheduleRetry(error instanceof RequestError ? error.retryAfterMs : 0);
    if (error instanceof SaveError) return 'storageFull';
    return error instanceof RequestError && error.reason === 'unreachable' ? 'offline' : 'unavailable';
  }

  private scheduleRetry(retryAfterMs: number): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    // Jitter keeps a classroom from retrying simultaneously after an outage.
    const jitteredMs = backoffMs * (0.5 + Math.random() / 2);
    this.isThrottled = retryAfterMs > 0;
    this.retryTimer = setTimeout(
      () => {
        this.isThrottled = false;
        void this.requestPass({ isFull: true });
      },
      Math.max(jitteredMs, retryAfterMs),
    );
  }
}
