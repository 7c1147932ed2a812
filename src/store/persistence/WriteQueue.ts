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

  /** Resolves once this write, or a newer one for `key`, has succeeded or is discarded. It never rejects. */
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

  /** Drops every pending write. Their promises never settle, as if the process had been killed. */
  cancelWrites(): void {
    clearTimeout(this.retryTimer);
    this.pendingWritesByKey.clear();
  }

  /** Drops the pending writes outside `keptKeys`, and resolves them so that their callers continue. */
  discardWrites(keptKeys: readonly string[]): void {
    for (const [key, { resolvers }] of this.pendingWritesByKey) {
      if (keptKeys.includes(key)) continue;
      this.pendingWritesByKey.delete(key);
      for (const resolve of resolvers) resolve();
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
