import { randomUUID } from 'node:crypto';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import { branchCalls } from '@lorrybook/domain/company/branches';
import { companyCalls } from '@lorrybook/domain/company/calls';
import type { Party } from '@lorrybook/domain/parties/calls';
import { rateCalls } from '@lorrybook/domain/rates/calls';
import { type Instant, indianDay } from '@lorrybook/domain/time';
import { Firm, type Person, type Site } from '../../server/src/testing/firm';
import { RECEIVERS, SETTINGS, SHIPPERS, STAFF, TRUCKS } from './cast';

export const nth = <T>(list: readonly T[], turn: number): T =>
  list[turn % list.length] as T;

export interface Haulier {
  firm: Firm;
  drivers: Person[];
  /** Books a parcel for the receiver of that `lane`. Each differs from the last. */
  bookParcel(lane: number, at: Instant): Promise<ConsignmentDetail>;
}

export async function openHaulier(site: Site): Promise<Haulier> {
  const firm = await Firm.open(site, {}, STAFF.admin);
  const { admin } = firm;
  await admin.send(companyCalls.update, { body: SETTINGS });
  await admin.send(branchCalls.create, {
    body: { id: randomUUID(), name: 'Nashik', code: 'NSK' },
  });
  await firm.hire('operator', { email: STAFF.operator, branchId: firm.branch.id });
  const drivers: Person[] = [];
  for (const [index, { driver }] of TRUCKS.entries()) {
    const email = index === 0 ? STAFF.driver : `driver${index + 1}@example.com`;
    drivers.push(
      await firm.hire('driver', { name: driver, email, phone: `900002000${index}` })
    );
  }
  const addAll = (parties: Partial<Party>[], phones: string): Promise<Party[]> =>
    Promise.all(
      parties.map((party, index) => firm.addParty({ ...party, phone: phones + index }))
    );
  const shippers = await addAll(SHIPPERS, '900003000');
  const receivers = await addAll(RECEIVERS, '900004000');
  for (const { city, paisePerKg } of RECEIVERS) {
    await admin.send(rateCalls.save, {
      params: { id: randomUUID() },
      body: {
        fromCity: 'Pune',
        toCity: city,
        basis: 'per_kg',
        ratePaise: paisePerKg,
        minimumPaise: 25_000,
      },
    });
  }

  let booked = 0;
  const bookParcel: Haulier['bookParcel'] = (lane, at) => {
    booked++;
    const { city, stateCode, paisePerKg } = nth(RECEIVERS, lane);
    const [count, weightKg] = [2 + ((booked * 7) % 19), 10 + ((booked * 3) % 8) * 5];
    return firm.book({
      consignorId: nth(shippers, booked).id,
      consigneeId: nth(receivers, lane).id,
      destCity: city,
      destStateCode: stateCode,
      pickupDate: indianDay(at),
      freightTerms: booked % 5 === 0 ? 'to_pay' : 'to_be_billed',
      packages: [
        {
          id: randomUUID(),
          count,
          weightKg,
          description: nth(SHIPPERS, booked).goods,
          declaredValuePaise: count * 180_000,
        },
      ],
      freightPaise: count * weightKg * paisePerKg,
      rateBasis: 'per_kg',
      ratePaise: paisePerKg,
      loadingPaise: count * 1000,
      hamaliPaise: count * 1000,
      partyInvoiceNo: `GST/${2400 + booked}`,
      risk: 'owner',
    });
  };
  return { firm, drivers, bookParcel };
}
