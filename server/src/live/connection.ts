import type { Change } from '@lorrybook/domain/api/changes';
import { CLOSE_CODES, type LiveMessage } from '@lorrybook/domain/tracking/live';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import type { Stop } from './hub';

/** A reader this far behind is dropped. It catches up by fetching when it is back. */
export const MAX_UNSENT_BYTES = 256 * 1024;
/** Every clerk hears of every booking, so a busy office is told of them in bunches. */
const CHANGES_EVERY_MS = 400;

/** One viewer's socket, and all that must stop when it ends. */
export class Connection {
  private readonly stops: Stop[] = [];
  private answered = true;
  private ended = false;
  private unsent: Change[] = [];
  private pause: NodeJS.Timeout | undefined;

  constructor(
    private readonly socket: WebSocket,
    private readonly log: FastifyBaseLogger
  ) {
    socket.on('pong', () => {
      this.answered = true;
    });
    socket.on('close', () => this.stopAll());
  }

  get isOpen(): boolean {
    return !this.ended;
  }

  untilEnd(stop: Stop): void {
    if (this.ended) stop();
    else this.stops.push(stop);
  }

  send(message: LiveMessage): void {
    if (this.ended) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.drop();
    else this.socket.send(JSON.stringify(message));
  }

  /** At once after a quiet spell, and otherwise with the next bunch. */
  sendChanges(changes: Change[]): void {
    this.unsent.push(...changes);
    if (!this.pause) this.sendUnsent();
  }

  /** Browsers answer a ping frame but hide it from the page, so they get a message too. */
  beat(): void {
    if (!this.answered) {
      this.drop();
      return;
    }
    this.answered = false;
    this.socket.ping();
    this.send({ type: 'beat' });
  }

  end(reason: keyof typeof CLOSE_CODES): void {
    this.sendUnsent();
    this.stopAll();
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  /**
   * Wraps work that reads the present state. Asked for while it runs, it runs once more
   * afterwards. If it fails, the viewer is sent to connect again.
   */
  oneAtATime(work: () => Promise<void>): () => void {
    let running = false;
    let wanted = false;
    const run = async (): Promise<void> => {
      running = true;
      while (wanted && !this.ended) {
        wanted = false;
        await work().catch((error: unknown) => {
          this.log.warn({ err: error }, 'A live connection failed');
          this.end('catchUp');
        });
      }
      running = false;
    };
    return () => {
      wanted = true;
      if (!running) void run();
    };
  }

  private sendUnsent(): void {
    const changes = this.unsent.splice(0);
    this.pause = undefined;
    if (changes.length === 0) return;
    this.send({ type: 'changes', changes });
    this.pause = setTimeout(() => this.sendUnsent(), CHANGES_EVERY_MS).unref();
  }

  private drop(): void {
    this.stopAll();
    this.socket.terminate();
  }

  private stopAll(): void {
    this.ended = true;
    for (const stop of this.stops.splice(0)) stop();
  }
}
