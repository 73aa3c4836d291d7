import { once } from 'node:events';
import {
  LIVE_PATH,
  type LiveMessage,
  type ViewerMessage,
} from '@lorrybook/domain/tracking/live';
import WebSocket from 'ws';
import type { Client } from './client';

type MessageOf<Type> = Extract<LiveMessage, { type: Type }>;

/** Someone on the live connection, who keeps all that they are told. */
export class Viewer {
  readonly heard: LiveMessage[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;
  private readonly taken = new Set<LiveMessage>();

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.heard.push(JSON.parse(String(data))));
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  static async connect(url: string, greeting?: ViewerMessage): Promise<Viewer> {
    const viewer = new Viewer(new WebSocket(url.replace('http', 'ws') + LIVE_PATH));
    await once(viewer.socket, 'open');
    if (greeting) viewer.send(greeting);
    return viewer;
  }

  static async signIn({ url, tokens }: Client, at = url): Promise<Viewer> {
    const viewer = await Viewer.connect(at, {
      type: 'signIn',
      token: tokens?.token ?? '',
    });
    await viewer.next('ready');
    return viewer;
  }

  static async follow(url: string, consignmentId: string): Promise<Viewer> {
    const viewer = await Viewer.connect(url, { type: 'follow', consignmentId });
    await viewer.next('ready');
    return viewer;
  }

  send(message: ViewerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** The first message of this type, past or future, that fits and was not given before. */
  async next<Type extends LiveMessage['type']>(
    type: Type,
    fits: (message: MessageOf<Type>) => boolean = () => true
  ): Promise<MessageOf<Type>> {
    for (;;) {
      const message = this.heard.find(
        (each): each is MessageOf<Type> =>
          each.type === type && !this.taken.has(each) && fits(each as MessageOf<Type>)
      );
      if (message) {
        this.taken.add(message);
        return message;
      }
      await once(this.socket, 'message', { signal: AbortSignal.timeout(60_000) });
    }
  }
}
