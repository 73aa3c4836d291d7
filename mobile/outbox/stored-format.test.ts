import type { Exchange } from '../api/exchange';
import { openOutbox } from './outbox';
import { manualClock, memoryFiles, memoryStorage } from './testing';

// Phones hold values like these across updates of the app. Never edit them: add a new case.
const FORMAT_1 = {
  'outbox/1/m1/jobs/j1':
    '{"id":"j1","label":"Party","line":"bookings","call":{"method":"POST","path":"/parties"},"input":{"body":{"id":"j1"}},"needs":[],"position":1799215200000,"revision":"r1","state":"waiting"}',
  'outbox/1/m1/pings/000000001-0b9f6c1e':
    '{"tripId":"t1","id":"0b9f6c1e-5d0a-4c57-9a55-3f2d8e7b41aa","sent":17,"rows":[[1799215200000,18.52043,73.85674,12]]}',
};

test('work stored in format 1 is sent, and an unknown format is left alone', async () => {
  const unknown: [string, string] = ['outbox/2/m1/jobs/j2', 'from a later release'];
  const storage = memoryStorage(new Map([...Object.entries(FORMAT_1), unknown]));
  const sent: Exchange[] = [];
  const outbox = await openOutbox({
    memberId: 'm1',
    storage,
    files: memoryFiles(),
    clock: manualClock(0),
    send: async (request) => {
      sent.push(request);
      return { rejected: [], running: true };
    },
    lock: (_name, work) => work(),
    newId: () => 'new',
  });
  await outbox.flush();

  expect(Object.fromEntries(sent.map(({ call, body }) => [call.path, body]))).toEqual({
    '/parties': { id: 'j1' },
    '/trips/:id/pings': {
      pings: [
        {
          id: '0b9f6c1e-5d0a-4c57-9a55-3f2d8e7b4111',
          lat: 18.52043,
          lng: 73.85674,
          accuracyM: 12,
          at: '2027-01-06T06:00:00.000Z',
        },
      ],
    },
  });
  expect(storage.values.get(unknown[0])).toBe(unknown[1]);
});
