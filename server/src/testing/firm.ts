import { randomUUID } from 'node:crypto';
import type { CallInput } from '@lorrybook/domain/api/call';
import { authCalls, meCalls } from '@lorrybook/domain/auth/calls';
import { bookingCalls } from '@lorrybook/domain/bookings/calls';
import type { ConsignmentDetail } from '@lorrybook/domain/bookings/record';
import type { Branch } from '@lorrybook/domain/company/branches';
import { companyCalls, type NewCompany } from '@lorrybook/domain/company/calls';
import {
  type Member,
  memberCalls,
  type NewMember,
} from '@lorrybook/domain/company/members';
import type { Role } from '@lorrybook/domain/company/roles';
import type { Company } from '@lorrybook/domain/company/settings';
import { type NewParty, type Party, partyCalls } from '@lorrybook/domain/parties/calls';
import { indianDay } from '@lorrybook/domain/time';
import { Client } from './client';

/** A running server, and a way to read the sign-in codes that it mails. */
export interface Site {
  url: string;
  codeFor(email: string): Promise<string>;
}

export type Person = Client & { email: string; member: Member };
export type BookingBody = CallInput<typeof bookingCalls.create>['body'];

export const newEmail = (): string => `${randomUUID().slice(0, 13)}@example.com`;

export async function signIn(site: Site, email = newEmail()): Promise<Client> {
  const client = new Client(site.url);
  await client.send(authCalls.start, { body: { email } });
  const code = await site.codeFor(email);
  const { token, refreshToken } = await client.send(authCalls.verify, {
    body: { email, code },
  });
  client.tokens = { token, refreshToken };
  return client;
}

async function asPerson(client: Client): Promise<Person> {
  const member = (await client.send(meCalls.read, {})).member as Member;
  return Object.assign(client, { email: member.email ?? '', member });
}

export function partyBody(details: Partial<NewParty> = {}): NewParty {
  const usual = {
    name: 'Deccan Auto Parts',
    phone: '9876543210',
    address: '14 Market Yard',
    city: 'Pune',
  };
  return { id: randomUUID(), ...usual, ...details };
}

/** A made-up company in Pune with an admin, a branch and two parties, set up through the API. */
export class Firm {
  constructor(
    readonly site: Site,
    readonly admin: Person,
    readonly company: Company,
    readonly branch: Branch,
    readonly consignor: Party,
    readonly consignee: Party
  ) {}

  static async open(
    site: Site,
    details: Partial<NewCompany> = {},
    email = newEmail()
  ): Promise<Firm> {
    const admin = await signIn(site, email);
    const company = await admin.send(companyCalls.create, {
      body: {
        id: randomUUID(),
        name: 'Sahyadri Roadlines',
        gstin: '27ZZZCR1001A1ZL',
        address: '21 Transport Nagar, Nigdi, Pune 411044',
        adminName: 'Meera Joshi',
        branch: { id: randomUUID(), name: 'Pune', code: 'PUN', city: 'Pune' },
        ...details,
      },
    });
    const branch = (await admin.send(meCalls.read, {})).branch as Branch;
    const consignor = await admin.send(partyCalls.create, { body: partyBody() });
    const consignee = await admin.send(partyCalls.create, {
      body: partyBody({
        name: 'Konkan Hardware',
        phone: '9123456780',
        address: '7 Dock Road',
        city: 'Mumbai',
      }),
    });
    return new Firm(site, await asPerson(admin), company, branch, consignor, consignee);
  }

  async hire(role: Role, details: Partial<NewMember> = {}): Promise<Person> {
    const name = role === 'driver' ? 'Ravi Pawar' : 'Anil Kulkarni';
    const body = {
      id: randomUUID(),
      name,
      role,
      ...details,
      email: details.email ?? newEmail(),
    };
    await this.admin.send(memberCalls.invite, { body });
    return asPerson(await signIn(this.site, body.email));
  }

  addParty(details: Partial<NewParty> = {}): Promise<Party> {
    return this.admin.send(partyCalls.create, { body: partyBody(details) });
  }

  /** Three 10 kg packages to Mumbai for ₹1,000, or with `type: 'ftl'` a 9-tonne truck. */
  bookingBody(details: Partial<BookingBody> = {}): BookingBody {
    const line = { id: randomUUID(), count: 3, description: 'Cartons', weightKg: 10 };
    return {
      id: randomUUID(),
      type: 'parcel',
      consignorId: this.consignor.id,
      consigneeId: this.consignee.id,
      originBranchId: this.branch.id,
      destCity: 'Mumbai',
      pickupDate: indianDay(Date.now()),
      freightPaise: 100_000,
      ...(details.type === 'ftl'
        ? { vehicleType: '32 ft container', capacityT: 9 }
        : { packages: [line] }),
      ...details,
    };
  }

  book(details: Partial<BookingBody> = {}): Promise<ConsignmentDetail> {
    return this.admin.send(bookingCalls.create, { body: this.bookingBody(details) });
  }
}
