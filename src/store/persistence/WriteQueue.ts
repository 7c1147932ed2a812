const RETRY_DELAY_MS = 3000;

interface PendingWrite {
  performWrite(): Promise<void>;
  resolvers: (() => void)[];
}

/** Runs one write at a time, keeps only the newest write per key, and retries failed writes. */
export class WriteQueue {
  private readonly pendingWritesByKey = new Map<string, PendingWrite>();
  private currentFlush = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onFlush: (hasFailedWrite: boolean) => void) {}

  /** Resolves once this write, or a newer one for `key`, has succeeded. It never rejects. */
  enqueueWrite(key: string, performWrite: () => Promise<void>): Promise<void> {
    return new Promise((resolve) => {
      const resolvers = [...(this.pendingWritesByKey.get(key)?.resolvers ?? []), resolve];
      this.pendingWritesByKey.set(key, { performWrite, resolvers });
      void this.flushWrites();
    });
  }

  /** Resolves once every pending write has been attempted. */
  flushWrites(): Promise<void> {
    this.currentFlush = this.currentFlush.then(() => this.attemptPendingWrites());
    return this.currentFlush;
  }

  cancelWrites(keptKeys: readonly string[] = []): void {
    clearTimeout(this.retryTimer);
    for (const key of this.pendingWritesByKey.keys()) {
      if (!keptKeys.includes(key)) this.pendingWritesByKey.delete(key);
    }
  }

  private async attemptPendingWrites(): Promise<void> {
    clearTimeout(this.retryTimer);
    let hasFailedWrite = false;
    for (const [key, write] of [...this.pendingWritesByKey]) {
      try {
        await write.performWrite();
        if (this.pendingWritesByKey.get(key) === write) this.pendingWritesByKey.delete(key);
        for (const resolve of write.resolvers) resolve();
      } catch {
        hasFailedWrite = true;
      }
    }
    this.onFlush(hasFailedWrite);
    if (hasFailedWrite) this.retryTimer = setTimeout(() => void this.flushWrites(), RETRY_DELAY_MS);
  }
}
