import { randomUUID } from 'node:crypto';
import { podCalls } from '@lorrybook/domain/pods/calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { Firm } from '../testing/firm';
import { exportFile } from '../testing/imports';
import { stallExport, stallUpload } from '../testing/stalling';
import { testServer } from '../testing/test-server';
import { bookInTransit, deliver, podInput } from '../testing/trips';

const server = await testServer();
const firm = await Firm.open(server);
const { admin } = firm;
const { heavy } = server.services;

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#888' } });

test("a driver's stalled uploads are bounded, stop nobody else, and end with their connections", async () => {
  const driver = await firm.hire('driver');
  const goods = await bookInTransit(firm);
  const stalled = Array.from({ length: 21 }, () =>
    stallUpload(driver, goods, Buffer.alloc(1000))
  );
  expect(await Promise.race(stalled.map(({ status }) => status))).toBe(429);
  await deliver(admin, goods);
  for (const { hangUp } of stalled) hangUp();
  await expect
    .poll(async () => (await driver.refusal(podCalls.create, podInput(goods))).status)
    .toBe(404);
});

test("a company has five exports open at most, and another's are served meanwhile", async () => {
  let release: () => void;
  const held = new Promise((resolve) => {
    release = resolve;
  });
  void heavy.run('rows', firm.company.id, () => held);
  const stalled = Array.from({ length: 6 }, () => stallExport(admin));
  expect(await Promise.race(stalled.map(({ status }) => status))).toBe(429);
  expect(await exportFile((await Firm.open(server)).admin, 'parties')).toContain(
    'Konkan'
  );
  for (const { hangUp } of stalled) hangUp();
  release();
  const params = { kind: 'parties' };
  await expect
    .poll(async () => (await admin.fetch(transferCalls.export, { params })).status)
    .toBe(200);
});

test('no picture is decoded for goods that the sender cannot deliver', async () => {
  const jobs = vi.spyOn(heavy, 'run');
  const goods = await bookInTransit(firm);
  const stranger = await firm.hire('driver');
  await admin.refusal(podCalls.create, podInput({ id: randomUUID() }));
  await stranger.refusal(podCalls.create, podInput(goods));
  expect(jobs).not.toHaveBeenCalled();
  await deliver(admin, goods);
  expect(jobs).toHaveBeenCalledOnce();
});

test('a picture that would fill the memory is refused by its header', async () => {
  const goods = await bookInTransit(firm);
  for (const [picture, fault] of [
    [blank(4200, 3200).jpeg({ progressive: true }), 'over 40 MB'],
    [blank(4200, 3200).png({ progressive: true }), 'over 40 MB'],
    [blank(2600, 2600).toColourspace('rgb16').png(), 'over 40 MB'],
    [blank(20_000, 10).png(), 'a side of over 16384 pixels'],
  ]) {
    const photo = await picture.toBuffer();
    expect(
      (await admin.refusal(podCalls.create, podInput(goods, { photo }))).errors
    ).toEqual([{ path: 'photo', message: expect.stringContaining(fault) }]);
  }
  const photo = await blank(4032, 3024).jpeg({ progressive: true }).toBuffer();
  expect((await deliver(admin, goods, { photo })).consignmentId).toBe(goods.id);
});
