import { randomBytes } from 'node:crypto';
import type { Company } from '@lorrybook/domain/company/settings';
import type { Party } from '@lorrybook/domain/parties/calls';
import { eq } from 'drizzle-orm';
import { readCompany } from '../company/company';
import { customers } from '../db/schema/customers';
import { inCompany, type Work } from '../db/work';
import { readParty } from '../parties/queries';
import type { Services } from '../services';
import { keepForParty } from './keep';

/** 128 bits: unguessable, and short enough for a text message. */
const LINK_BYTES = 16;

const urlOf = ({ services }: Work, link: string): string =>
  `${services.publicUrl()}/c/${link}`;

export async function readPageUrl(work: Work, partyId: string): Promise<string | null> {
  await readParty(work, partyId);
  const [kept] = await work.tx
    .select({ link: customers.link })
    .from(customers)
    .where(eq(customers.id, partyId));
  return kept?.link ? urlOf(work, kept.link) : null;
}

export async function renewLink(work: Work, partyId: string): Promise<string> {
  const link = randomBytes(LINK_BYTES).toString('hex');
  await keepForParty(work, partyId, { link });
  return urlOf(work, link);
}

/** Whoever holds a party's link. */
export interface Visit {
  link: string;
  party: Party;
  company: Company;
}

export interface Visitor {
  companyId: string;
  /** Each read has a transaction of its own. */
  read<T>(run: (work: Work, visit: Visit) => Promise<T>): Promise<T>;
}

/** The one query here that looks across companies. */
export async function admitVisitor(
  services: Services,
  link: string
): Promise<Visitor | undefined> {
  if (!/^[0-9a-f]+$/.test(link)) return undefined;
  const [owner] = await services.database.db
    .select({ companyId: customers.companyId, id: customers.id })
    .from(customers)
    .where(eq(customers.link, link));
  if (!owner) return undefined;
  const { companyId, id } = owner;
  return {
    companyId,
    read: (run) =>
      inCompany(services, { companyId, member: null }, async (work) =>
        run(work, {
          link,
          party: await readParty(work, id),
          company: await readCompany(work),
        })
      ),
  };
}
