import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import WebSocket, { WebSocketServer } from 'ws';
import { Connection, MAX_UNSENT_BYTES } from './connection';

const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
await once(server, 'listening');
afterAll(() => server.close());

async function connect() {
  const viewer = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(viewer, 'open'),
  ]);
  return { viewer, socket, connection: new Connection(socket, console) };
}

test('a viewer who answers heartbeats stays, and one who falls silent is dropped', async () => {
  const { viewer, socket, connection } = await connect();
  for (let beats = 0; beats < 3; beats++) {
    connection.beat();
    await once(socket, 'pong');
  }
  viewer.pause();
  connection.beat();
  expect(connection.isOpen).toBe(true);
  connection.beat();
  expect(connection.isOpen).toBe(false);
  viewer.terminate();
});

test('changes that follow one closely come together, and before the connection ends', async () => {
  const { viewer, connection } = await connect();
  const heard = [];
  viewer.on('message', (data) =>
    heard.push(JSON.parse(data).changes.map(({ id }) => id))
  );
  const tell = (...ids) => {
    for (const id of ids) connection.sendChanges([{ topic: 'trip', id }]);
  };
  tell('a', 'b', 'c');
  await expect.poll(() => heard, { timeout: 30_000 }).toEqual([['a'], ['b', 'c']]);
  tell('d');
  connection.end('catchUp');
  await once(viewer, 'close');
  expect(heard).toEqual([['a'], ['b', 'c'], ['d']]);
});

test('a viewer who stops reading is dropped before messages pile up', async () => {
  const { viewer, socket, connection } = await connect();
  let stopped = false;
  connection.untilEnd(() => {
    stopped = true;
  });
  viewer.pause();
  const message = { type: 'seen', lastCity: 'x'.repeat(10_000), lastSeenAt: '' };
  let most = 0;
  for (let sent = 0; sent < 10_000 && connection.isOpen; sent++) {
    connection.send(message);
    most = Math.max(most, socket.bufferedAmount);
  }
  expect(stopped).toBe(true);
  expect(most).toBeLessThan(MAX_UNSENT_BYTES + 20_000);
  viewer.terminate();
});
