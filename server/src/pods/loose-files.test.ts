import { DAY_MS } from '@lorrybook/domain/time';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { sweepFiles } from '../backup/sweep-files';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';
import { bookInTransit, deliver } from '../testing/trips';
import { LOOSE_FOR_MS, removeLooseFiles } from './loose-files';

const server = await testServer();
const { services } = server;
const { files } = services;

const later = (ms) => ({ ...services, now: () => new Date(Date.now() + ms) });
const pathsOf = ({ photoPath, signaturePath, pdfPath }) =>
  [photoPath, signaturePath, pdfPath].sort();

async function storedFor({ company }) {
  const paths = [];
  for await (const { path } of files.list(`${company.id}/pods`)) paths.push(path);
  return paths.sort();
}

/** Runs `then` once all three files of the next upload are stored, before its proof commits. */
function afterStoring(then) {
  const put = files.put;
  let count = 0;
  const spy = vi.spyOn(files, 'put').mockImplementation(async (path, bytes) => {
    await put(path, bytes);
    if (++count === 3) await then();
  });
  onTestFinished(() => spy.mockRestore());
}

test('the files of a proof that was never saved go after an hour, and saved ones stay', async () => {
  const firm = await Firm.open(server);
  const goods = await bookInTransit(firm);
  afterStoring(() => Promise.reject(new Error('The server died here')));
  await expect(deliver(firm.admin, goods)).rejects.toThrow();
  const pod = await deliver(firm.admin, goods);

  await removeLooseFiles(services);
  expect(await storedFor(firm)).toHaveLength(6);
  await removeLooseFiles(later(LOOSE_FOR_MS + 1000));
  expect(await storedFor(firm)).toEqual(pathsOf(pod));
});

test('an upload whose files were removed under it saves no proof, and can be sent again', async () => {
  const firm = await Firm.open(server);
  const goods = await bookInTransit(firm);
  const id = crypto.randomUUID();
  afterStoring(() => removeLooseFiles(later(LOOSE_FOR_MS + 1000)));
  await expect(deliver(firm.admin, goods, { id })).rejects.toThrow(/503.*upload_expired/);
  const pod = await deliver(firm.admin, goods, { id });
  expect(await storedFor(firm)).toEqual(pathsOf(pod));
});

// The command cannot open an embedded database that a server has.
test.runIf(inject('clusterUrl'))(
  'a sweep removes day-old files that were never noted',
  async () => {
    const firm = await Firm.open(server);
    const pod = await deliver(firm.admin, await bookInTransit(firm));
    await files.put(`${firm.company.id}/pods/2026-04-01/stray.jpg`, Buffer.from('photo'));
    expect(await sweepFiles(services.settings)).toBe(0);
    expect(await sweepFiles(services.settings, Date.now() + 2 * DAY_MS)).toBe(1);
    expect(await storedFor(firm)).toEqual(pathsOf(pod));
  }
);
