import { godownCalls } from '@lorrybook/domain/godown/calls';
import { addHireItem, setHire } from '../../server/src/testing/hire';
import { haul, receive } from '../../server/src/testing/line-haul';
import { endTrip } from '../../server/src/testing/trips';
import type { Haulier } from './haulier';

/** One truck has been received at Nashik, a package short, and another is on its way there. */
export async function stockTheHub({ firm, bookParcel }: Haulier): Promise<void> {
  const { items } = await firm.admin.send(godownCalls.list, {});
  const hub = items.find(({ id }) => id !== firm.branch.id) ?? firm.branch;
  const book = (lane: number): ReturnType<typeof bookParcel> =>
    bookParcel(lane, Date.now());
  const short = await book(3);
  const first = await haul(
    firm,
    [short, await book(1), await book(1)],
    hub,
    'MH15GH2040'
  );
  await receive(firm.admin, first, hub, [
    { consignmentId: short.id, receivedCount: short.packageCount - 1 },
  ]);
  await endTrip(firm.admin, first);
  await setHire(
    firm.admin,
    first,
    await firm.addParty({ name: 'Gill Roadlines' }),
    1500_00
  );
  await addHireItem(firm.admin, first, 'hire_advance', 1000_00, { method: 'upi' });
  await haul(firm, [await book(1), await book(3)], hub, 'MH15GH3150');
}
