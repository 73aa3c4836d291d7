import { randomUUID } from 'node:crypto';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { driverCashCalls } from '@lorrybook/domain/cash/calls';
import { counterCalls } from '@lorrybook/domain/counter/calls';
import { customerLinkCalls } from '@lorrybook/domain/customers/calls';
import { godownCalls } from '@lorrybook/domain/godown/calls';
import { invoiceCalls } from '@lorrybook/domain/invoices/calls';
import { paymentCalls } from '@lorrybook/domain/invoices/payment-calls';
import { notificationCalls } from '@lorrybook/domain/notifications/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { trackingCalls } from '@lorrybook/domain/tracking/calls';
import { transferCalls } from '@lorrybook/domain/transfer/calls';
import { tripCalls } from '@lorrybook/domain/trips/calls';
import { vehicleCalls } from '@lorrybook/domain/vehicles/calls';
import { billInput } from '../cash';
import { bookToCounter, counterInput } from '../counter';
import { Firm, type Person, type Site } from '../firm';
import { addHireItem, setHire } from '../hire';
import { addPartner, bookWithPartner } from '../partner';
import { PUNE, pingAt, sendPings } from '../pings';
import { deliver, HIRED, on, planTrip, startTrip } from '../trips';
import { POSTED_AT } from './specimen';

export const PARTIES_CSV = 'Name,Phone,City\nSatara Seeds,9000055555,Satara\n';
export const RATE = {
  fromCity: 'Pune',
  toCity: 'Mumbai',
  basis: 'per_kg',
  ratePaise: 600,
} as const;

type RecordName =
  | 'company'
  | 'branch'
  | 'operator'
  | 'driver'
  | 'consignor'
  | 'consignee'
  | 'spareParty'
  | 'rate'
  | 'booked'
  | 'assigned'
  | 'aboard'
  | 'delivered'
  | 'billed'
  | 'handedOver'
  | 'plannedTrip'
  | 'runningTrip'
  | 'calledOffTrip'
  | 'hiredTrip'
  | 'hireEntry'
  | 'heldStep'
  | 'shortage'
  | 'vehicle'
  | 'deviceId'
  | 'pod'
  | 'atCounter'
  | 'moneyReceipt'
  | 'invoice'
  | 'unpaidInvoice'
  | 'draft'
  | 'payment'
  | 'expense'
  | 'link'
  | 'customerLink'
  | 'partner'
  | 'import'
  | 'notification';
export type Ids = Record<RecordName, string>;

/** A company with a record of every kind, in every state that some call needs. */
export interface World {
  admin: Person;
  operator: Person;
  /** Has the running trip. */
  driver: Person;
  /** Has the planned trip. */
  nextDriver: Person;
  /** Had the running trip until just before it left. */
  replacedDriver: Person;
  /** Had its goods on a trip that was called off. */
  calledOffDriver: Person;
  partnerSecret: string;
  ids: Ids;
  firm: Firm;
}

export async function buildWorld(site: Site): Promise<World> {
  return stockWorld(await Firm.open(site));
}

export async function stockWorld(firm: Firm): Promise<World> {
  const { admin } = firm;
  const [operator, driver, nextDriver, replacedDriver, calledOffDriver] =
    await Promise.all([
      firm.hire('operator'),
      firm.hire('driver'),
      firm.hire('driver'),
      firm.hire('driver'),
      firm.hire('driver'),
    ]);
  const book = async (): Promise<{ id: string }> => ({ id: (await firm.book()).id });
  const [booked, assigned, aboard, delivered, billed, unpaid, overpaid, drafted] =
    await Promise.all([book(), book(), book(), book(), book(), book(), book(), book()]);
  // The benchmark stocks a company that has trucks already.
  const vehicleNo = `MH12W${randomUUID().slice(0, 6)}`.toUpperCase();
  const vehicle = await admin.send(vehicleCalls.create, {
    body: { id: randomUUID(), vehicleNo },
  });
  const box = await admin.send(vehicleCalls.connectTracker, { params: vehicle });
  const short = await book();
  const plannedTrip = await planTrip(firm, [assigned], {
    driverMemberId: nextDriver.member.id,
  });
  const calledOffTrip = await planTrip(firm, [aboard, delivered], {
    driverMemberId: calledOffDriver.member.id,
  });
  await admin.send(tripCalls.callOff, on(calledOffTrip, { reason: 'No truck' }));
  const runningTrip = await planTrip(
    firm,
    [aboard, delivered, billed, unpaid, overpaid, drafted, short],
    { vehicleNo, driverMemberId: replacedDriver.member.id }
  );
  await admin.send(tripCalls.update, {
    params: runningTrip,
    body: { driverMemberId: driver.member.id },
  });
  const heldStep = await replacedDriver.send(
    trackingCalls.checkIn,
    on(runningTrip, { city: 'Satara' })
  );
  await startTrip(driver, runningTrip);
  await admin.send(
    tripCalls.unload,
    on(runningTrip, {
      consignmentIds: [short.id],
      branchId: firm.branch.id,
      tally: [{ consignmentId: short.id, receivedCount: 2 }],
    })
  );
  await admin.send(
    trackingCalls.checkIn,
    on(runningTrip, { city: 'Pune', at: POSTED_AT })
  );
  await sendPings(driver, runningTrip, pingAt(PUNE, Date.now()));
  const pod = await deliver(driver, delivered);
  const bill = ({ id }: { id: string }, draft = false): Promise<{ id: string }> =>
    admin.send(invoiceCalls.create, {
      body: { id: randomUUID(), partyId: firm.consignor.id, consignmentIds: [id], draft },
    });
  const invoice = await bill(billed);
  const payment = await admin.send(
    paymentCalls.record,
    on(invoice, { amountPaise: 100, method: 'cash' })
  );
  await admin.send(
    paymentCalls.record,
    on(await bill(overpaid), { amountPaise: 1_00_000_00, method: 'bank' })
  );
  const { url } = await admin.send(invoiceCalls.paymentLink, { params: invoice });
  const [atCounter, collected] = (await bookToCounter(firm, firm.branch, [{}, {}])) as [
    ConsignmentDetail,
    ConsignmentDetail,
  ];
  const moneyReceipt = await admin.send(
    counterCalls.deliver,
    counterInput(firm.branch, [collected], { collectedPaise: 100 })
  );
  const partner = await addPartner(firm);
  const file = new FormData();
  file.append('file', new Blob([PARTIES_CSV]), 'parties.csv');
  const preview = { query: { kind: 'parties' as const }, body: file };
  const hiredTrip = await planTrip(firm, [await book()], HIRED);
  await setHire(admin, hiredTrip, firm.consignee, 8000_00);
  const ids: Ids = {
    company: firm.company.id,
    branch: firm.branch.id,
    operator: operator.member.id,
    driver: driver.member.id,
    consignor: firm.consignor.id,
    consignee: firm.consignee.id,
    spareParty: (await firm.addParty({ name: 'Spare Stores' })).id,
    rate: (await admin.send(rateCalls.save, { params: { id: randomUUID() }, body: RATE }))
      .id,
    booked: booked.id,
    assigned: assigned.id,
    aboard: aboard.id,
    delivered: delivered.id,
    billed: billed.id,
    handedOver: await bookWithPartner(firm, partner.id, 'D-1'),
    plannedTrip: plannedTrip.id,
    runningTrip: runningTrip.id,
    calledOffTrip: calledOffTrip.id,
    hiredTrip: hiredTrip.id,
    hireEntry: (await addHireItem(admin, hiredTrip, 'hire_addition', 500_00)).id,
    heldStep: heldStep.id,
    shortage: (await admin.send(godownCalls.shortages, { query: {} })).items[0]?.id ?? '',
    vehicle: vehicle.id,
    deviceId: box.deviceId,
    pod: pod.id,
    atCounter: atCounter.id,
    moneyReceipt: moneyReceipt.id,
    invoice: invoice.id,
    unpaidInvoice: (await bill(unpaid)).id,
    draft: (await bill(drafted, true)).id,
    payment: payment.id,
    expense: (await driver.send(driverCashCalls.spendWithBill, billInput(runningTrip)))
      .id,
    link: url.replace(/.*\//, ''),
    customerLink: (
      await admin.send(customerLinkCalls.make, { params: firm.consignor })
    ).url.replace(/.*\//, ''),
    partner: partner.id,
    import: (await admin.send(transferCalls.preview, preview)).id,
    notification:
      (await driver.send(notificationCalls.list, { query: {} })).items[0]?.id ?? '',
  };
  return {
    admin,
    operator,
    driver,
    nextDriver,
    replacedDriver,
    calledOffDriver,
    partnerSecret: partner.secret ?? '',
    ids,
    firm,
  };
}
