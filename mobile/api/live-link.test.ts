import { CLOSE_CODES, HEARTBEAT_MS } from '@lorrybook/domain/tracking/live';
import { openLiveLink } from './live-link';

function stage(greet = jest.fn(async (_renew) => ({ type: 'signIn', token: 'secret' }))) {
  const sockets = [];
  const link = openLiveLink({
    greet,
    onMessage: () => {},
    open: () => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  const say = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return { link, sockets, greet, say };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it waits longer after each failure, and starts afresh once it is let in', () => {
  const { sockets, say } = stage();
  const waitAfterFailure = () => {
    const before = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - before;
  };
  const waits = Array.from({ length: 10 }, waitAfterFailure);
  expect(sockets).toHaveLength(11);
  expect(waits[0]).toBeLessThanOrEqual(750);
  expect(waits[9]).toBeGreaterThanOrEqual(15_000);
  expect(waits[9]).toBeLessThanOrEqual(45_000);
  say('ready');
  expect(waitAfterFailure()).toBeLessThanOrEqual(750);
});

test('a socket whose heartbeats stop is replaced', () => {
  const { sockets, say } = stage();
  for (let beats = 0; beats < 5; beats++) {
    say('beat');
    jest.advanceTimersByTime(HEARTBEAT_MS);
  }
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(2 * HEARTBEAT_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a refused token is renewed until the server takes one', async () => {
  const { sockets, greet, say } = stage();
  const reopen = async (code) => {
    sockets.at(-1).onclose({ code });
    jest.advanceTimersToNextTimer();
    await sockets.at(-1).onopen();
  };
  await reopen(CLOSE_CODES.signInAgain);
  await reopen(1006);
  say('ready');
  await reopen(1006);
  expect(greet.mock.calls).toEqual([[true], [true], [false]]);
});

test('once closed, it never connects again', () => {
  const { link, sockets } = stage();
  link.close();
  sockets[0].onclose({ code: 1000 });
  link.restart();
  link.wake();
  jest.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect(sockets).toHaveLength(1);
});
