import type { Call } from '@lorrybook/domain/api/call';
import type { LocationObject } from 'expo-location';

const MINUTE = 60_000;
const NOON = Date.UTC(2027, 0, 6, 6, 30);
const ME = { user: { id: 'u1', email: 'ravi@example.com' }, member: { id: 'm1' } };

/** What outlives the app's process. */
const mockPhone = {
  stored: new Map<string, string>(),
  keychain: new Map<string, string>(),
  permission: { granted: true, canAskAgain: true } as object,
  switchedOn: true,
  /** What location's calls that start and stop it meet first. */
  service: async () => {},
  updates: undefined as object | undefined,
  task: async (_event: object) => {},
  wakeUp: async (_event?: object) => {},
  wakesApp: false,
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: require('@/outbox/testing').memoryStorage(mockPhone.stored),
}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));
jest.mock('@/platform/queued-files', () => ({
  queuedFiles: require('@/outbox/testing').memoryFiles(),
}));
jest.mock('expo-secure-store', () => {
  // A locked phone yields only what was stored as readable after its first unlock.
  const usable = (key: string, options: { keychainAccessible?: string }) => {
    if (options?.keychainAccessible !== 'after first unlock') throw new Error('Locked');
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: async (key: string, options: object) =>
      mockPhone.keychain.get(usable(key, options)) ?? null,
    setItemAsync: async (key: string, value: string, options: object) =>
      mockPhone.keychain.set(usable(key, options), value),
    deleteItemAsync: async (key: string) => mockPhone.keychain.delete(key),
  };
});
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: typeof mockPhone.wakeUp) => {
    mockPhone[name.endsWith('location') ? 'task' : 'wakeUp'] = task;
  },
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {
    mockPhone.wakesApp = true;
  },
  unregisterTaskAsync: async () => {
    mockPhone.wakesApp = false;
  },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => mockPhone.permission,
  getForegroundPermissionsAsync: async () => mockPhone.permission,
  hasServicesEnabledAsync: async () => mockPhone.switchedOn,
  hasStartedLocationUpdatesAsync: async () => Boolean(mockPhone.updates),
  startLocationUpdatesAsync: async (_name: string, options: object) => {
    await mockPhone.service();
    mockPhone.updates = options;
  },
  stopLocationUpdatesAsync: async () => {
    await mockPhone.service();
    mockPhone.updates = undefined;
  },
}));

const server = {
  failing: false,
  reachable: true,
  running: true,
  token: 'first',
  aheadMs: 0,
  pings: [] as { trip: string; at: string }[],
  writes: [] as string[],
};

async function answer(url: string, { headers, body }: RequestInit) {
  if (!server.reachable) throw new TypeError('Network request failed');
  const reply = (status: number, content: object) => ({
    status,
    ok: status < 400,
    headers: new Map([
      ['X-Server-Time', String(Date.now() + server.aheadMs)],
      ['Content-Type', 'application/json'],
    ]),
    text: async () => JSON.stringify(content),
  });
  if (server.failing) return reply(500, {});
  if (url === '/auth/refresh')
    return reply(200, { token: server.token, refreshToken: 'r2' });
  if ((headers as Record<string, string>).Authorization !== `Bearer ${server.token}`) {
    return reply(401, { title: '', status: 401, code: 'unauthenticated', detail: '' });
  }
  const trip = url.match(/^\/trips\/(.+)\/pings$/)?.[1];
  if (trip) {
    for (const { at } of JSON.parse(body as string).pings)
      server.pings.push({ trip, at });
  } else if (body) server.writes.push(url);
  return reply(200, { rejected: [], running: server.running });
}

/** A new process, as when the system starts the app for its task alone. */
function launch() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  // Expo installs its own fetch as it loads.
  require('expo');
  globalThis.fetch = answer as never;
  require('./send-when-closed');
  return {
    ...(require('./tracking') as typeof import('./tracking')),
    ...(require('@/api/session') as typeof import('@/api/session')),
    ...(require('@/actions/queue') as typeof import('@/actions/queue')),
  };
}

async function open() {
  const app = launch();
  await app.restoreSession();
  await app.resumeTracking();
  return app;
}

async function fixAfter(ms: number, metresNorth = 0) {
  jest.setSystemTime(Date.now() + ms);
  const coords = {
    latitude: 18.52 + metresNorth / 111_195,
    longitude: 73.85,
    accuracy: 8,
  };
  const locations = [{ coords, timestamp: Date.now() } as LocationObject];
  await mockPhone.task({ data: { locations }, error: null });
  await jest.advanceTimersByTimeAsync(0);
}

const secondsOfPings = () => server.pings.map(({ at }) => (Date.parse(at) - NOON) / 1000);

async function driving() {
  const app = await open();
  await app.startTracking('t1');
  await fixAfter(0);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON });
  Object.assign(server, {
    reachable: true,
    running: true,
    token: 'first',
    aheadMs: 0,
    pings: [],
    writes: [],
  });
  Object.assign(mockPhone, {
    permission: { granted: true, canAskAgain: true },
    switchedOn: true,
    updates: undefined,
    wakesApp: false,
    service: async () => {},
  });
  mockPhone.stored.clear();
  mockPhone.stored.set('me', JSON.stringify(ME));
  mockPhone.keychain.set(
    'lorrybook.credentials',
    JSON.stringify({ email: ME.user.email, token: 'first', refreshToken: 'r1' })
  );
});
afterEach(() => jest.useRealTimers());

test('asks the system for steady fixes that neither stillness nor the background stops', async () => {
  await driving();
  expect(mockPhone.updates).toMatchObject({
    distanceInterval: 0,
    timeInterval: 5000,
    deferredUpdatesInterval: MINUTE,
    pausesUpdatesAutomatically: false,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test('uploads one ping per 2 minutes or 200 m', async () => {
  await driving();
  for (let count = 0; count < 25; count++) await fixAfter(5000);
  await fixAfter(5000, 250);
  expect(secondsOfPings()).toEqual([0, 120, 130]);
});

test('with no screen, the phone locked and the token expired, the task still uploads', async () => {
  await driving();
  launch();
  server.token = 'second';
  await fixAfter(MINUTE);
  await fixAfter(MINUTE);
  expect(secondsOfPings()).toEqual([0, 120]);
});

test('pings taken offline go up in order with a later fix, though no timer has run', async () => {
  await driving();
  server.reachable = false;
  for (let count = 0; count < 5; count++) await fixAfter(2 * MINUTE);
  expect(secondsOfPings()).toEqual([0]);
  server.reachable = true;
  await fixAfter(MINUTE);
  expect(secondsOfPings()).toEqual([0, 120, 240, 360, 480, 600]);
});

test("a phone three hours slow reports by the server's clock, also after a restart", async () => {
  jest.setSystemTime(NOON - 180 * MINUTE);
  server.aheadMs = 180 * MINUTE;
  const app = await open();
  await require('@/api/client').send({ method: 'GET', path: '/me', access: 'user' }, {});
  await app.startTracking('t1');
  launch();
  await fixAfter(1000);
  expect(secondsOfPings()).toEqual([1]);
});

test('after a battery saver killed it, opening the app resumes and says for how long', async () => {
  await driving();
  mockPhone.updates = undefined;
  jest.setSystemTime(NOON + 90 * MINUTE);
  const app = await open();
  expect(mockPhone.updates).toBeDefined();
  expect(app.useTracking.getState()).toMatchObject({
    mode: 'on',
    trip: { tripId: 't1', pausedMs: 90 * MINUTE },
  });
});

test.each([
  ['refused', { permission: { granted: false, canAskAgain: true } }],
  ['blocked', { permission: { granted: false, canAskAgain: false } }],
  ['switchedOff', { switchedOn: false }],
  ['approximate', { permission: { granted: true, android: { accuracy: 'coarse' } } }],
  ['approximate', { permission: { granted: true, ios: { accuracy: 'reduced' } } }],
])('with location %s it is manual, until that is undone', async (mode, change) => {
  const app = await driving();
  Object.assign(mockPhone, change);
  await app.resumeTracking();
  expect(app.useTracking.getState().mode).toBe(mode);

  jest.setSystemTime(NOON + 90 * MINUTE);
  Object.assign(mockPhone, { permission: { granted: true }, switchedOn: true });
  await app.resumeTracking();
  expect(app.useTracking.getState().mode).toBe('on');
  expect(app.useTracking.getState().trip?.pausedMs).toBeUndefined();
});

test('stops at End Trip, even if the app was killed as the End was saved', async () => {
  await driving();
  server.reachable = false;
  const app = launch();
  await app.restoreSession();
  await app.queueJob({
    id: 'end',
    call: { method: 'POST', path: '/trips/:id/end' },
    input: { params: { id: 't1' } },
    label: 'End',
    line: 'trips',
  } as never);
  await open();
  expect(mockPhone.updates).toBeUndefined();
});

test('stops in the background once the office has ended the trip', async () => {
  await driving();
  launch();
  server.running = false;
  await fixAfter(2 * MINUTE);
  expect(mockPhone.updates).toBeUndefined();
});

test('a trip that was taken away and given back can be tracked again', async () => {
  const app = await driving();
  server.running = false;
  await fixAfter(2 * MINUTE);
  server.running = true;
  await app.startTracking('t1');
  await fixAfter(1000);
  expect(secondsOfPings()).toEqual([0, 120, 121]);
});

test('stops at sign-out, and a last fix is recorded for nobody', async () => {
  const app = await driving();
  await app.signOut();
  await jest.advanceTimersByTimeAsync(0);
  expect(mockPhone.updates).toBeUndefined();
  await fixAfter(2 * MINUTE);
  expect(secondsOfPings()).toEqual([0]);
  expect([...mockPhone.stored.keys()].filter((key) => key.includes('pings'))).toEqual([]);
});

test('the task ends once a batch is stored, though the server never answers', async () => {
  await driving();
  globalThis.fetch = () => new Promise(() => {});
  jest.setSystemTime(NOON + MINUTE);
  const locations = [20, 40, 60].map((seconds) => ({
    coords: { latitude: 18.52 + seconds / 5000, longitude: 73.85, accuracy: 8 },
    timestamp: NOON + seconds * 1000,
  }));
  await mockPhone.task({ data: { locations }, error: null });
  expect(require('@/outbox/current').useOutbox.getState().pings).toEqual({ t1: 3 });
});

test('a device that gives no fix counts as silent, however often the app is opened', async () => {
  const app = await open();
  const silence = () =>
    require('./tracked-trip').silenceOf(app.useTracking.getState().trip, Date.now());
  await app.startTracking('t1');
  jest.setSystemTime(NOON + 9 * MINUTE);
  expect(silence()).toBeUndefined();
  jest.setSystemTime(NOON + 40 * MINUTE);
  await app.resumeTracking();
  expect(silence()).toBe(40 * MINUTE);
  await fixAfter(1000);
  expect(silence()).toBeUndefined();
});

test.each([
  ['fails', () => Promise.reject(new Error('No provider'))],
  ['hangs', () => new Promise(() => {})],
])(
  'a location service that %s leaves the trip manual, and able to end',
  async (_, service) => {
    const app = await driving();
    Object.assign(mockPhone, { service });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await Promise.all([app.startTracking('t1'), jest.advanceTimersByTimeAsync(MINUTE)]);
    expect(app.useTracking.getState().mode).toBe('failed');
    await Promise.all([app.stopTracking('t1'), jest.advanceTimersByTimeAsync(MINUTE)]);
    expect(app.useTracking.getState().trip).toBeUndefined();
  }
);

test('a permission question that is never answered holds up nothing', async () => {
  const app = await open();
  mockPhone.permission = new Promise(() => {});
  void app.startTracking('t1');
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(app.useTracking.getState()).toMatchObject({
    mode: 'starting',
    trip: { tripId: 't1' },
  });
  await app.stopTracking('t1');
  expect(app.useTracking.getState().trip).toBeUndefined();
});

test('a permission check that fails leaves the trip manual', async () => {
  const app = await open();
  const failure = Promise.reject(new Error('No activity'));
  failure.catch(() => {});
  mockPhone.permission = failure;
  await app.startTracking('t1');
  expect(app.useTracking.getState().mode).toBe('failed');
});

test('a full device is said to be full, in plain words', async () => {
  const app = await open();
  jest.spyOn(mockPhone.stored, 'set').mockImplementationOnce(() => {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  });
  const job = { id: 'j', call: { method: 'POST', path: '/x' }, input: {}, line: 'trips' };
  await expect(app.queueJob(job as never)).rejects.toThrow('may be full');
});

test('locations that the server keeps failing on show as stuck, until it takes them', async () => {
  await driving();
  const stuck = () =>
    require('./summary').summarize(require('@/outbox/current').useOutbox.getState())
      .stuck;
  server.failing = true;
  await fixAfter(2 * MINUTE);
  expect(stuck()).toBe(0);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(stuck()).toBe(1);
  server.failing = false;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect([stuck(), secondsOfPings()]).toEqual([0, [0, 120]]);
});

test('an error from the system is no fix', async () => {
  await driving();
  await mockPhone.task({ data: null, error: { message: 'kCLErrorDomain 0' } });
  expect(secondsOfPings()).toEqual([0]);
});

describe('with the trip ended and the app closed', () => {
  async function endOffline() {
    const app = await driving();
    server.reachable = false;
    for (const path of ['/consignments/c1/pod', '/trips/:id/end']) {
      const call = { method: 'POST', path } as Call;
      const input = { params: { id: 't1' }, body: {} };
      await app.queueJob({ id: path, call, input, label: path, line: 'trips' });
    }
    await jest.advanceTimersByTimeAsync(0);
    launch();
  }

  test('the system is asked to wake the app, until what waits has been sent', async () => {
    await endOffline();
    expect(mockPhone).toMatchObject({ updates: undefined, wakesApp: true });
    await mockPhone.wakeUp();
    expect([server.writes, mockPhone.wakesApp]).toEqual([[], true]);

    Object.assign(server, { reachable: true, token: 'renewed' });
    await mockPhone.wakeUp();
    expect(server.writes).toEqual(['/consignments/c1/pod', '/trips/t1/end']);
    expect(mockPhone.wakesApp).toBe(false);
  });

  test('with nobody signed in, nothing is sent and the wake-ups stop', async () => {
    await endOffline();
    server.reachable = true;
    mockPhone.keychain.clear();
    await mockPhone.wakeUp();
    expect([server.writes, mockPhone.wakesApp]).toEqual([[], false]);
  });
});
