import websocket from '@fastify/websocket';
import {
  HEARTBEAT_MS,
  LIVE_PATH,
  type ViewerMessage,
  viewerMessageSchema,
} from '@lorrybook/domain/tracking/live';
import type { WebSocket } from 'ws';
import { repeatChore } from '../http/chores';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { Connection } from './connection';
import { Hub } from './hub';
import { type MemberViewer, serveMember } from './member-viewer';
import { servePublic } from './public-viewer';

const MAX_MESSAGE_BYTES = 16 * 1024;
const GREET_WITHIN_MS = 15_000;
/** Only connections that have not signed in count, so an office or a fleet never meets it. */
const MAX_ANONYMOUS_PER_ADDRESS = 2_000;

function readMessage(data: unknown): ViewerMessage | undefined {
  try {
    return viewerMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Waits to be told who the viewer is, and serves them from then on. */
function greet(
  services: Services,
  hub: Hub,
  socket: WebSocket,
  connection: Connection,
  onSignIn: () => void
): void {
  let member: MemberViewer | undefined;
  let greeted = false;
  const patience = setTimeout(() => connection.end('tooSlow'), GREET_WITHIN_MS);
  connection.untilEnd(() => clearTimeout(patience));
  socket.on('message', (data) => {
    if (!connection.isOpen) return;
    const message = readMessage(data);
    clearTimeout(patience);
    if (message?.type === 'watch' && member) {
      member.watch(message.tripIds);
    } else if (message?.type === 'signIn' && !greeted) {
      member = serveMember(services, hub, connection, message.token);
      onSignIn();
    } else if (message?.type === 'follow' && !greeted) {
      servePublic(services, hub, connection, message.consignmentId);
    } else {
      connection.end('badMessage');
    }
    greeted = true;
  });
}

export async function liveRoutes(router: Router): Promise<void> {
  const { app, services } = router;
  const hub = new Hub();
  const connections = new Set<Connection>();
  const anonymous = new Map<string, Set<Connection>>();

  services.changes.subscribe({
    onEvent: (event) => hub.deliver(event),
    onGap() {
      for (const connection of connections) connection.end('catchUp');
    },
  });
  repeatChore(router, HEARTBEAT_MS, async () => {
    for (const connection of connections) connection.beat();
  });
  app.addHook('onClose', () => services.changes.drained());

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A polite close would keep the server waiting for phones that are out of signal.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(() => done());
    },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  app.get(LIVE_PATH, { websocket: true }, (socket, { ip }) => {
    const connection = new Connection(socket, services.log);
    const neighbours = anonymous.get(ip) ?? new Set();
    if (neighbours.size >= MAX_ANONYMOUS_PER_ADDRESS) return connection.end('tooMany');
    anonymous.set(ip, neighbours.add(connection));
    const uncount = (): void => {
      if (neighbours.delete(connection) && neighbours.size === 0) anonymous.delete(ip);
    };
    connections.add(connection);
    connection.untilEnd(() => connections.delete(connection));
    connection.untilEnd(uncount);
    greet(services, hub, socket, connection, uncount);
  });
}
