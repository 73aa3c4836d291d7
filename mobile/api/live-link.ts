import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  type LiveMessage,
  type ViewerMessage,
} from '@lorrybook/domain/tracking/live';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

export interface LinkOptions {
  open: () => WebSocket;
  /** The first message. After `signInAgain`, `renew` is true. If it fails, it is tried again. */
  greet: (renew: boolean) => Promise<ViewerMessage>;
  onMessage: (message: LiveMessage) => void;
}

export interface LiveLink {
  /** Dropped unless the link is ready. Say it again on `ready`. */
  send: (message: ViewerMessage) => void;
  /** Connects now if it is waiting to. */
  wake: () => void;
  /** Connects afresh, since a socket from before an outage may be dead without knowing it. */
  restart: () => void;
  close: () => void;
}

/** Keeps one live connection open, through dead sockets, restarts and days without signal. */
export function openLiveLink({ open, greet, onMessage }: LinkOptions): LiveLink {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let state: 'waiting' | 'connecting' | 'ready' | 'closed' = 'waiting';
  let failures = 0;
  let renew = false;

  function after(ms: number, work: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(work, ms);
  }

  function hangUp(): void {
    const old = socket;
    socket = undefined;
    clearTimeout(timer);
    old?.close();
  }

  function retry(): void {
    hangUp();
    state = 'waiting';
    // Spread out, so that a fleet does not all return to a restarted server at once.
    const wait = Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    failures += 1;
    after(wait * (0.5 + Math.random()), connect);
  }

  function connect(): void {
    if (state === 'closed') return;
    hangUp();
    state = 'connecting';
    const own = open();
    socket = own;
    after(SILENCE_MS, retry);
    own.onopen = async () => {
      const greeting = await greet(renew).catch(() => undefined);
      if (socket !== own) return;
      if (greeting) own.send(JSON.stringify(greeting));
      else retry();
    };
    own.onmessage = ({ data }) => {
      if (socket !== own) return;
      after(SILENCE_MS, retry);
      const message: LiveMessage = JSON.parse(data);
      if (message.type === 'ready') [state, failures, renew] = ['ready', 0, false];
      onMessage(message);
    };
    own.onclose = ({ code }) => {
      if (socket !== own) return;
      renew ||= code === CLOSE_CODES.signInAgain;
      retry();
    };
  }

  connect();
  return {
    send: (message) => state === 'ready' && socket?.send(JSON.stringify(message)),
    wake: () => state === 'waiting' && connect(),
    restart: connect,
    close() {
      state = 'closed';
      hangUp();
    },
  };
}
