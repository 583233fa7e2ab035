const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Processes items one at a time, and retries with backoff when `processItem` throws. */
export class SerialWorker<Item> {
  private isRunning = false;
  private isStopped = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly findNextItem: () => Item | undefined,
    private readonly processItem: (item: Item) => Promise<void>
  ) {}

  /** Starts processing now, without waiting for a scheduled retry. */
  resume(): void {
    if (!this.isRunning) {
      clearTimeout(this.retryTimer);
      void this.processItems();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async processItems(): Promise<void> {
    this.isRunning = true;
    try {
      for (let item = this.findNextItem(); item && !this.isStopped; item = this.findNextItem()) {
        await this.processItem(item);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isRunning = false;
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.resume(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
