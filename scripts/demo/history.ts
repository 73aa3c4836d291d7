import { billingCalls } from '@lorrybook/domain/invoices/billing-calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { DAY_MS, HOUR_MS } from '@lorrybook/domain/time';
import {
  deliver,
  endTrip,
  on,
  planTrip,
  startTrip,
} from '../../server/src/testing/trips';
import { TRUCKS } from './cast';
import { type Haulier, nth } from './haulier';

export const HISTORY_DAYS = 48;

/** Bills what is delivered, and has most customers pay what they were billed before. */
async function doTheBooks({ firm: { admin } }: Haulier): Promise<void> {
  const { items } = await admin.send(invoiceCalls.list, { query: { status: 'issued' } });
  for (const [index, invoice] of items.entries()) {
    if (index % 4 === 3) continue;
    const amountPaise = index % 4 === 2 ? 100_000 : invoice.totalPaise;
    await admin.send(
      paymentCalls.record,
      on(invoice, { amountPaise, method: 'bank', reference: `NEFT ${4100 + index}` })
    );
  }
  const [held] = items;
  if (held)
    await admin.send(
      invoiceCalls.debit,
      on(held, { subtotalPaise: 50_000, reason: 'Detention, 1 day' })
    );
  while (!(await admin.send(billingCalls.billNext, { body: {} })).done);
}

/** Some weeks of finished trips, invoices and payments, up to two days ago. */
export async function liveThroughHistory(
  haulier: Haulier,
  setClock: (at: number) => void
): Promise<void> {
  const now = Date.now();
  for (let daysAgo = HISTORY_DAYS; daysAgo > 2; daysAgo -= 2) {
    const turn = daysAgo / 2;
    const leftAt = now - daysAgo * DAY_MS;
    const driver = nth(haulier.drivers, turn);
    setClock(leftAt);
    const load = [];
    while (load.length < 2 + (turn % 3))
      load.push(await haulier.bookParcel(turn, leftAt));
    const { vehicleNo } = nth(TRUCKS, turn);
    const trip = await planTrip(haulier.firm, load, {
      vehicleNo,
      driverMemberId: driver.member.id,
    });
    await startTrip(driver, trip);
    setClock(leftAt + 20 * HOUR_MS);
    for (const parcel of load) await deliver(driver, parcel);
    await endTrip(driver, trip);
    if (turn % 5 === 4) await doTheBooks(haulier);
  }
}
