import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@lorrybook/domain/time';
import { publicCalls } from '@lorrybook/domain/tracking/public';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { describe, expect, test } from 'vitest';
import { Client } from '../../testing/client';
import { Firm } from '../../testing/firm';
import { LONAVLA, pingAt, sendPings } from '../../testing/pings';
import { testServer } from '../../testing/test-server';
import { arriveTrip, bookInTransit, on } from '../../testing/trips';

const server = await testServer();
const visitor = new Client(server.url);
const firm = await Firm.open(server, { name: '<b>Sahyadri</b> & Sons' });
const rival = await Firm.open(server, { name: 'Malwa Carriers' });
const [first, twin] = [await firm.book(), await rival.book()];
const moving = await bookInTransit(firm, { remark: 'Ask for Sunil' });
const seenAt = new Date(Date.now() - 42 * MINUTE_MS).toISOString();
await sendPings(firm.admin, { id: moving.tripId }, pingAt(LONAVLA, seenAt));

const asking = (number, query = {}) => ({ params: { number }, query });
const track = (...args) => visitor.send(publicCalls.track, asking(...args));

describe('the call', () => {
  test('gives status, timeline and town, and nothing else', async () => {
    const at = expect.any(String);
    expect(await track(moving.number)).toEqual({
      id: moving.id,
      number: moving.number,
      transporter: firm.company.name,
      status: 'in_transit',
      flag: null,
      timeline: ['booked', 'assigned', 'in_transit'].map((status) => ({ status, at })),
      lastCity: 'Lonavla',
      lastSeenAt: seenAt,
    });
  });

  test.each([42, 5])(
    'last seen %i minutes before it arrived, it is where it arrived',
    async (minutes) => {
      const { id, tripId } = await bookInTransit(firm);
      const at = new Date(Date.now() - minutes * MINUTE_MS).toISOString();
      await sendPings(firm.admin, { id: tripId }, pingAt(LONAVLA, at));
      await arriveTrip(firm.admin, { id: tripId });
      expect(await track(id)).toMatchObject({ status: 'arrived', lastCity: 'Mumbai' });
    }
  );

  test('reads a number as people type it, or an id', async () => {
    const typed = moving.number.toLowerCase().replace(/-0+/, ' ');
    expect(await track(typed)).toEqual(await track(moving.id.toUpperCase()));
  });

  test('asks which transporter when two share a number', async () => {
    expect(await track(first.number)).toEqual({
      matches: [firm, rival].map(({ company }) => ({
        company: company.id,
        name: company.name,
      })),
    });
    expect((await track(first.number, { company: rival.company.id })).id).toBe(twin.id);
  });

  test('tells two transporters of one name apart by their GSTIN and address', async () => {
    const branch = () => ({ id: randomUUID(), name: 'Hubli', code: 'HUB' });
    const one = { name: 'Om Roadways', gstin: '27ZZZCR1001A1ZL', address: 'Nigdi, Pune' };
    const other = {
      name: 'OM ROADWAYS.',
      gstin: '29ZZZCK3003C1ZE',
      address: '<b>Peenya',
    };
    let number = '';
    for (const details of [one, other, { name: 'Zuari Carriers' }])
      ({ number } = await (
        await Firm.open(server, { ...details, branch: branch() })
      ).book());

    const listed = (await track(number)).matches.map(({ company: _, ...shown }) => shown);
    expect(listed).toEqual(
      expect.arrayContaining([one, other, { name: 'Zuari Carriers' }])
    );
    const page = await (await fetch(`${server.url}/t/${number}`)).text();
    expect(page).toContain('GSTIN 29ZZZCK3003C1ZE · &#60;b&#62;Peenya');
  });

  test.each(['PUN-26-999999', randomUUID(), "' or 1=1", '%'])(
    'does not find %s',
    async (text) => {
      expect(await visitor.refusal(publicCalls.track, asking(text))).toMatchObject({
        status: 404,
      });
    }
  );

  test('shows a flag without its reason', async () => {
    const booking = await bookInTransit(firm);
    await firm.admin.send(
      tripCalls.flag,
      on(booking, { flag: 'returned', reason: 'Unpaid' })
    );
    const answer = await track(booking.id);
    expect(answer.flag).toBe('returned');
    expect(answer.timeline).toHaveLength(3);
    expect(JSON.stringify(answer)).not.toContain('Unpaid');
  });
});

describe('the page', () => {
  test('is light, loads nothing, and shows no more than the call does', async () => {
    const response = await fetch(`${server.url}/t/${moving.id}`);
    const page = await response.text();
    expect(Buffer.byteLength(page)).toBeLessThan(20_000);
    expect(response.headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; style-src 'sha256-\S+'; script-src 'sha256-\S+'; connect-src 'self'/
    );
    for (const shown of ['In transit', 'Lonavla', 'Last seen 42 min ago']) {
      expect(page).toContain(shown);
    }
    expect(page).not.toMatch(/<b>Sahyadri|Deccan|Konkan|Sunil|₹|18\.75|73\.40|MH12/);
  });

  test.each([
    ['/t', 200, 'Consignment number'],
    ['/t/', 200, 'Consignment number'],
    [`/t/${moving.id}/`, 200, 'Lonavla'],
    [`/t/${moving.id}/?utm_source=whatsapp&company=`, 200, 'Lonavla'],
    [
      `/t?number=${encodeURIComponent(`https://cargo.example/t/${moving.id}/?fbclid=x`)}`,
      200,
      'Lonavla',
    ],
    [`/t/${first.number}`, 200, 'Malwa Carriers'],
    ['/t?number=%22%3E%3Cimg+src%3Dx%3E', 404, 'value="&#34;&#62;&#60;img src=x&#62;"'],
    [`/t/${randomUUID()}`, 404, 'its booking is still on its way'],
  ])('%s answers %i', async (path, status, words) => {
    const response = await fetch(server.url + path);
    expect([response.status, await response.text()]).toEqual([
      status,
      expect.stringContaining(words),
    ]);
  });
});

test('guessing numbers is stopped, while links and numbers in use keep working', async () => {
  server.setClock(Date.now() + 2 * HOUR_MS);
  const statusOf = async (text) =>
    (await visitor.fetch(publicCalls.track, asking(text))).status;
  for (let times = 0; times < 650; times++)
    expect(await statusOf(moving.number)).toBe(200);

  let guesses = 0;
  while (guesses < 500 && (await statusOf(`DEL-26-${guesses + 1}`)) === 404) guesses += 1;
  expect(guesses).toBe(100);
  // A number that exists is refused too, or the refusal would give it away.
  expect(await statusOf((await firm.book()).number)).toBe(429);
  expect(await (await fetch(`${server.url}/t/DEL-26-777`)).text()).toContain(
    'Please wait'
  );
  expect([await statusOf(moving.id), await statusOf(moving.number)]).toEqual([200, 200]);

  server.setClock(Date.now() + 4 * HOUR_MS);
  expect(await statusOf('DEL-26-777')).toBe(404);
});
