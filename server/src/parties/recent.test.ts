import { partyCalls } from '@lorrybook/domain/parties/calls';
import { expect, test } from 'vitest';
import { Firm } from '../testing/firm';
import { testServer } from '../testing/test-server';

const server = await testServer();

test('recent parties come latest first, once each, and can be one consignor’s own', async () => {
  const firm = await Firm.open(server);
  const [sender, receiver] = [
    await firm.addParty({ name: 'Sender' }),
    await firm.addParty({ name: 'Receiver' }),
  ];
  await firm.book();
  await firm.book();
  await firm.book({ consignorId: sender.id, consigneeId: receiver.id });
  const names = async (query) =>
    (await firm.admin.send(partyCalls.recent, { query })).items.map(({ name }) => name);

  expect(await names({ side: 'consignor' })).toEqual(['Sender', 'Deccan Auto Parts']);
  expect(await names({ side: 'consignee', consignorId: firm.consignor.id })).toEqual([
    'Konkan Hardware',
  ]);
  expect(await names({ limit: 3 })).toEqual(['Sender', 'Receiver', 'Deccan Auto Parts']);
});
