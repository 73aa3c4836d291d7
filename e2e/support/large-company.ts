import { randomUUID } from 'node:crypto';
import { companyCalls } from '@lorrybook/domain/company/calls';
import { memberCalls } from '@lorrybook/domain/company/members';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { partyCalls } from '@lorrybook/domain/parties/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import type { Site } from '../../server/src/testing/firm';
import { addBranch } from '../../server/src/testing/line-haul';
import { addPartner, sendPartnerEvent } from '../../server/src/testing/partner';
import { bookDelivered, on } from '../../server/src/testing/trips';
import { buildWorld } from '../../server/src/testing/walk/world';
import { PAYABLE } from './accounts';

const FAR = { destCity: 'Thiruvananthapuram', freightPaise: 987_654_350 };

/** A company with a record of every kind, under long names and with amounts in crores. */
export async function buildLargeCompany(site: Site) {
  const world = await buildWorld(site);
  const { admin, firm, ids } = world;
  await admin.send(companyCalls.update, {
    body: {
      ...PAYABLE,
      name: 'Shree Siddhivinayak Inter-State Roadways and Logistics Private Limited',
      customFields: [{ key: 'order', label: 'Customer’s purchase order', type: 'text' }],
    },
  });
  for (const [call, id, name] of [
    [
      partyCalls.update,
      ids.consignor,
      'Chhatrapati Sambhajinagar Precision Engineering Works Limited',
    ],
    [
      partyCalls.update,
      ids.consignee,
      'Sri Venkatanarasimharajuvaripeta Hardware and Sanitary Stores',
    ],
    [memberCalls.update, ids.driver, 'Venkatasubramaniam Ramachandran Krishnamurthy'],
  ] as const) {
    await admin.send(call, { params: { id }, body: { name } });
  }
  // A firm with one branch is shown nothing of godowns.
  await addBranch(firm, 'Visakhapatnam', 'VIZ');
  const partner = await addPartner(firm, {
    name: 'Kanyakumari to Kashmir Surface Express Network',
  });
  await sendPartnerEvent(firm, partner, { docket: 'KKSEN-2027-000000918273' });

  const toPay = await firm.book({ ...FAR, freightTerms: 'to_pay' });
  await admin.send(
    tripCalls.load,
    on({ id: ids.runningTrip }, { consignmentIds: [toPay.id] })
  );
  const billed = [await bookDelivered(firm, FAR), await bookDelivered(firm, FAR)];
  await bookDelivered(firm, { ...FAR, loadingPaise: 987_654_300 });
  const invoice = await admin.send(invoiceCalls.create, {
    body: {
      id: randomUUID(),
      partyId: ids.consignor,
      consignmentIds: billed.map(({ id }) => id),
    },
  });
  await admin.send(
    paymentCalls.record,
    on(invoice, { amountPaise: 12_345_650, method: 'bank' })
  );
  const { url } = await admin.send(invoiceCalls.paymentLink, { params: invoice });
  const booked = await firm.book(FAR);
  return {
    ...world,
    number: toPay.number,
    payPath: new URL(url).pathname,
    ids: {
      ...ids,
      booked: booked.id,
      toPay: toPay.id,
      invoice: invoice.id,
      billed: billed[0]?.id,
    },
  };
}
