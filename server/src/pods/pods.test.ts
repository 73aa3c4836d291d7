import { randomUUID } from 'node:crypto';
import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { MAX_POD_FILE_BYTES, podCalls } from '@lorrybook/domain/pods/calls';
import { MAX_PODS } from '@lorrybook/domain/pods/rules';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import type { BookingBody } from '../testing/firm';
import { raceInTurn } from '../testing/in-turn';
import { addPartner, bookWithPartner, sendPartnerEvent } from '../testing/partner';
import { PHOTO, SIGNATURE } from '../testing/pictures';
import { PANVEL, pingAt, sendPings } from '../testing/pings';
import { testServer } from '../testing/test-server';
import {
  bookInTransit,
  deliver,
  type PodBody,
  podInput,
  startTrip,
} from '../testing/trips';
import { openYard } from '../testing/yard';

const server = await testServer();

async function onTheRoad(farDetails?: Partial<BookingBody>) {
  const yard = await openYard(server, farDetails);
  await startTrip(yard.driver, yard.trip, {
    at: new Date(Date.now() - 3_600_000).toISOString(),
  });
  return yard;
}

const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#888' } });

test('a proof delivers the goods, and its PDF and pictures download', async () => {
  const { admin, driver, far, read } = await onTheRoad();
  expect(await admin.refusal(podCalls.pdf, { params: far })).toMatchObject({
    status: 404,
  });
  const pod = await deliver(driver, far, {
    receiverPhone: '+91 98765-43210',
    remark: '',
  });
  expect(pod).toMatchObject({
    receiverPhone: '9876543210',
    city: 'Mumbai',
    lat: null,
    byName: 'Ravi Pawar',
  });
  expect(await read(far)).toMatchObject({ status: 'delivered', deliveredAt: pod.at });

  const response = await admin.fetch(podCalls.pdf, { params: far });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(response.headers.get('content-disposition')).toContain(`POD-${far.number}.pdf`);
  const pdf = Buffer.from(await response.arrayBuffer());
  const photo = (await driver.send(podCalls.file, {
    params: { id: pod.id, part: 'photo' },
  })) as Buffer;
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  expect(pdf.includes(photo)).toBe(true);
});

test('goods that have not left cannot be delivered', async () => {
  const { firm, admin, driver, far } = await openYard(server);
  const refusals = [
    await driver.refusal(podCalls.create, podInput(far)),
    await admin.refusal(podCalls.create, podInput(await firm.book())),
  ];
  expect(refusals).toMatchObject(
    Array(2).fill({ status: 409, code: 'invalid_transition' })
  );
});

test('a proof sent three times is saved once, and never changes', async () => {
  const { admin, driver, far, moves, readTrip } = await onTheRoad();
  const id = randomUUID();
  const [first, twin] = await Promise.all([
    deliver(driver, far, { id }),
    deliver(driver, far, { id }),
  ]);
  const pdf = await admin.send(podCalls.pdf, { params: far });
  expect([twin, await deliver(driver, far, { id })]).toEqual([first, first]);
  for (const change of [{ receiverName: 'Someone else' }, { photo: SIGNATURE }]) {
    expect(
      await driver.refusal(podCalls.create, podInput(far, { id, ...change }))
    ).toMatchObject({
      code: 'id_reused',
      stored: { receiverName: 'Sunil Naik' },
    });
  }
  expect(await admin.send(podCalls.pdf, { params: far })).toEqual(pdf);
  expect((await moves(far)).filter((status) => status === 'delivered')).toHaveLength(1);
  expect((await readTrip()).alerts).toEqual([]);
});

test('further proofs are attached behind the first, up to a limit', async () => {
  const { admin, driver, far, readTrip } = await onTheRoad();
  await deliver(admin, far, { receiverName: 'First' });
  const pdf = await admin.send(podCalls.pdf, { params: far });
  for (let count = 1; count < MAX_PODS; count++) await deliver(driver, far);
  expect(await driver.refusal(podCalls.create, podInput(far))).toMatchObject({
    code: 'too_many_pods',
  });
  expect(await admin.send(podCalls.pdf, { params: far })).toEqual(pdf);
  expect((await readTrip()).alerts[0]?.message).toContain('Both are kept');
});

test('bad input is refused on its field, and delivers nothing', async () => {
  const { driver, far, read } = await onTheRoad();
  const cases: [string, PodBody][] = [
    ['receiverName', { receiverName: ' ' }],
    ['receiverPhone', { receiverPhone: '12345' }],
    ['shortCount', { shortCount: 2, damagedCount: 2 }],
    ['collectedPaise', { collectedPaise: 10.5 }],
    ['photo', { photo: null }],
    ['photo', { photo: new Uint8Array() }],
    ['photo', { photo: Buffer.from('a text file') }],
    [
      'photo',
      {
        photo: Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        ),
      },
    ],
    ['photo', { photo: await blank(9, 9).webp().toBuffer() }],
    ['photo', { photo: PHOTO.subarray(0, PHOTO.length / 2) }],
    ['photo', { photo: await blank(8000, 6400).jpeg().toBuffer() }],
    ['signature', { signature: null }],
    ['signature', { signature: SIGNATURE.subarray(0, 200) }],
  ];
  for (const [path, details] of cases) {
    expect(await driver.refusal(podCalls.create, podInput(far, details))).toMatchObject({
      code: 'invalid_input',
      errors: [{ path }],
    });
  }
  const huge = podInput(far, { photo: Buffer.alloc(MAX_POD_FILE_BYTES + 1) });
  expect(await driver.refusal(podCalls.create, huge)).toMatchObject({
    status: 413,
    detail: expect.stringContaining('10 MB'),
  });
  const json = { params: far, body: { id: randomUUID(), receiverName: 'Sunil' } };
  expect((await driver.refusal(podCalls.create, json)).detail).toContain('multipart');
  expect((await read(far)).status).toBe('in_transit');
});

test('a malformed form is refused, and the server goes on', async () => {
  const { driver, far } = await onTheRoad();
  const whole = new Request(server.url, { method: 'POST', body: podInput(far).body });
  const type = whole.headers.get('content-type') ?? '';
  const bytes = await whole.arrayBuffer();
  const broken = [
    [type, bytes.slice(0, 60)],
    [type, bytes.slice(0, bytes.byteLength / 2)],
    ['multipart/form-data', bytes],
  ] as const;
  for (const [contentType, body] of broken) {
    const response = await fetch(`${server.url}/consignments/${far.id}/pod`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${driver.tokens?.token}`,
        'content-type': contentType,
      },
      body,
    });
    expect([400, 422]).toContain(response.status);
  }
  await deliver(driver, far);
});

test('a large sideways photo is kept upright, small and without its metadata', async () => {
  const { driver, far } = await onTheRoad();
  const sideways = await blank(4000, 3000)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { id } = await deliver(driver, far, { photo: sideways });
  const kept = (await driver.send(podCalls.file, {
    params: { id, part: 'photo' },
  })) as Buffer;
  const { width, height, exif } = await sharp(kept).metadata();
  expect([width, height, exif]).toEqual([960, 1280, undefined]);
});

test('if the files cannot be stored nothing is delivered, and the retry succeeds', async () => {
  const { driver, far, read } = await onTheRoad();
  const input = podInput(far);
  const full = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(full);
  expect(await driver.refusal(podCalls.create, input)).toMatchObject({
    status: 503,
    code: 'disk_full',
  });
  expect((await read(far)).status).toBe('in_transit');
  await driver.send(podCalls.create, input);
  expect((await read(far)).status).toBe('delivered');
});

test('short and damaged packages are on the timeline, and staff are told', async () => {
  const { driver, far, read, readTrip } = await onTheRoad();
  await deliver(driver, far, { shortCount: 1, damagedCount: 2 });
  const loss = '1 package short, 2 packages damaged';
  expect((await read(far)).events.at(-1)?.note).toBe(`Received by Sunil Naik, ${loss}`);
  expect((await readTrip()).alerts[0]?.message).toContain(loss);
});

test('the place is the phone’s, or else the truck’s at that time', async () => {
  const { driver, trip, near, far } = await onTheRoad();
  await sendPings(driver, trip, pingAt(PANVEL, Date.now() - 60_000));
  expect(await deliver(driver, near, { lat: 19.076, lng: 72.8777 })).toMatchObject({
    city: 'Mumbai',
    lat: 19.076,
  });
  expect(await deliver(driver, far)).toMatchObject(PANVEL);
});

test('To Pay freight taken at the door becomes one receipt', async () => {
  const { admin, driver, far, readTrip } = await onTheRoad({ freightTerms: 'to_pay' });
  const proof = {
    id: randomUUID(),
    collectedPaise: 100_000,
    collectedBy: 'upi',
  } as const;
  await deliver(driver, far, proof);
  await deliver(driver, far, proof);
  expect(await admin.send(billingCalls.ofConsignment, { params: far })).toMatchObject({
    receipts: [{ amountPaise: 100_000, method: 'upi' }],
    leftToCollectPaise: 5_000,
  });
  const { consignments } = await readTrip();
  expect(consignments.map((leg) => leg.collectedPaise)).toEqual([0, 100_000]);
});

test('a photo of the signed paper is enough for a hired truck or a partner, and only then', async () => {
  const { firm, admin, far, read } = await onTheRoad();
  const paper = { signature: null };
  const withPartner = {
    id: await bookWithPartner(firm, (await addPartner(firm)).id, 'D1'),
  };
  for (const goods of [await bookInTransit(firm), withPartner]) {
    expect((await deliver(admin, goods, paper)).signaturePath).toBeNull();
    expect((await read(goods)).status).toBe('delivered');
  }
  expect(await admin.refusal(podCalls.create, podInput(far, paper))).toMatchObject({
    errors: [{ path: 'signature' }],
  });
});

test('a partner’s delivered before, during or after a manual proof makes one delivered event', async () => {
  const { firm, admin, moves } = await openYard(server);
  const partner = await addPartner(firm);
  const inSequence = async (calls) => {
    for (const call of calls) await call();
  };
  for (const [round, [racing, proofFirst]] of [
    [false, false],
    [true, false],
    [true, true],
    [false, true],
  ].entries()) {
    const docket = `D${round}`;
    const goods = { id: await bookWithPartner(firm, partner.id, docket) };
    const calls = [
      async () =>
        expect((await sendPartnerEvent(firm, partner, { docket })).ok).toBe(true),
      () => deliver(admin, goods, { signature: null }),
    ];
    if (proofFirst) calls.reverse();
    await (racing ? raceInTurn(server, goods.id, calls) : inSequence(calls));
    expect(await moves(goods)).toEqual(['booked', 'handed_to_partner', 'delivered']);
    expect((await admin.send(podCalls.list, { params: goods })).items).toHaveLength(1);
  }
});
