import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();

test('a branch goes on from the number that it is given, and never back', async () => {
  server.setClock('2027-01-06T06:00:00Z');
  const firm = await Firm.open(server);
  const to = (sequence) => ({ params: { id: firm.branch.id }, body: { sequence } });
  const next = { sequence: 4521, number: 'PUN-26-004521' };
  expect(await firm.admin.send(transferCalls.setNextNumber, to(4521))).toEqual(next);
  expect(await firm.admin.send(transferCalls.setNextNumber, to(4521))).toEqual(next);
  expect((await firm.book()).number).toBe(next.number);

  expect(await firm.admin.refusal(transferCalls.setNextNumber, to(4521))).toMatchObject({
    status: 409,
    errors: [{ path: 'sequence', message: 'Numbers only go up. Enter 4522 or more' }],
  });
  const stranger = (await Firm.open(server)).admin;
  expect((await stranger.refusal(transferCalls.setNextNumber, to(9000))).status).toBe(
    404
  );
  expect((await firm.book()).number).toBe('PUN-26-004522');
});
