import type { PushMessage } from './calls';

/** How pushes reach the app. */
export interface PushChannel {
  /** This device's token, or null if its user refuses pushes. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}

/** A channel with no network. What is pushed before anyone listens waits in its queue. */
export class MemoryPushChannel implements PushChannel {
  private readonly queue: PushMessage[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  constructor(private readonly token: string | null = 'memory-token') {}

  async register(): Promise<string | null> {
    return this.token;
  }

  onMessage(callback: (message: PushMessage) => void): () => void {
    this.listeners.add(callback);
    this.drain();
    return () => this.listeners.delete(callback);
  }

  push(message: PushMessage): void {
    this.queue.push(message);
    this.drain();
  }

  private drain(): void {
    if (this.listeners.size === 0) return;
    for (const message of this.queue.splice(0)) {
      for (const listener of this.listeners) listener(message);
    }
  }
}
