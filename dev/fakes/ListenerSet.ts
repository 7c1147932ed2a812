export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns a function that unsubscribes. */
  addListener(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
