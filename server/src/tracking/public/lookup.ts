import { found } from '@lorrybook/domain/api/problem';
import { readLabel } from '@lorrybook/domain/bookings/tracking-link';
import { FRESH_FOR_MS } from '@lorrybook/domain/tracking/position';
import type { Matches, Shipment } from '@lorrybook/domain/tracking/public';
import { and, eq, type SQL } from 'drizzle-orm';
import { FOLLOWS_TRIP, LAST_LOCATION } from '../../bookings/last-location';
import { consignments, statusEvents } from '../../db/schema/bookings';
import { companies } from '../../db/schema/company';
import { tripPositions } from '../../db/schema/tracking';
import { inCompany, type Work } from '../../db/work';
import type { Services } from '../../services';
import { asKnownPlace } from './known-place';
import { lookupLimiter } from './lookup-limit';
import { SITUATION } from './situation';

const MAX_MATCHES = 200;

interface Candidate {
  id: string;
  company: string;
  name: string;
  address: string;
  gstin: string;
}

/** The one query here that looks across companies. */
function candidates(
  { database }: Services,
  where: SQL | undefined
): Promise<Candidate[]> {
  return database.db
    .select({
      id: consignments.id,
      company: companies.id,
      name: companies.name,
      address: companies.address,
      gstin: companies.gstin,
    })
    .from(consignments)
    .innerJoin(companies, eq(companies.id, consignments.companyId))
    .where(where)
    .orderBy(companies.name, companies.id)
    .limit(MAX_MATCHES);
}

export async function companyOfConsignment(
  services: Services,
  id: string
): Promise<string | undefined> {
  return (await candidates(services, eq(consignments.id, id)))[0]?.company;
}

async function readShipment(work: Work, { id, name }: Candidate): Promise<Shipment> {
  const { tx } = work;
  const { number, status, flag } = consignments;
  const { lastCity, lastSeenAt } = LAST_LOCATION;
  const [row] = await tx
    .select({ number, status, flag, lastCity, lastSeenAt, situation: SITUATION })
    .from(consignments)
    .leftJoin(tripPositions, FOLLOWS_TRIP)
    .where(eq(consignments.id, id));
  const moves = await tx
    .select({ status: statusEvents.status, at: statusEvents.at, city: statusEvents.city })
    .from(statusEvents)
    .where(and(eq(statusEvents.consignmentId, id), eq(statusEvents.kind, 'move')))
    .orderBy(statusEvents.ordinal);
  const { situation, ...shipment } = found(row, 'Consignment');
  // With no position from near the time of its arrival, the arrival is the better news.
  const arrival = moves.find((move) => move.status === 'arrived' && move.city);
  const seenAt = shipment.lastSeenAt ? Date.parse(shipment.lastSeenAt) : 0;
  const isOutdated = arrival && Date.parse(arrival.at) - seenAt > FRESH_FOR_MS;
  return {
    id,
    transporter: name,
    ...shipment,
    ...(situation && { situation }),
    ...(await asKnownPlace(
      work,
      id,
      isOutdated ? { lastCity: arrival.city, lastSeenAt: arrival.at } : shipment
    )),
    timeline: moves.map(({ status, at }) => ({ status, at })),
  };
}

const plainName = ({ name }: Candidate): string =>
  name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

function tellApart(all: Candidate[]): Matches['matches'] {
  const names = all.map(plainName);
  return all.map(({ company, name, address, gstin }, index) => {
    const isAlone = names.filter((each) => each === names[index]).length === 1;
    return isAlone ? { company, name } : { company, name, address, gstin };
  });
}

export interface Enquiry {
  /** A consignment's number as it was typed, its id, or its tracking link. */
  text: string;
  company?: string | undefined;
  address: string;
}

type Tracker = (enquiry: Enquiry) => Promise<Shipment | Matches | undefined>;

export function publicTracker(services: Services): Tracker {
  const limited = lookupLimiter(services);

  async function search({ text, company, address }: Enquiry): Promise<Candidate[]> {
    const target = readLabel(text);
    if (!target) return [];
    // An id cannot be guessed, so a link is never limited.
    if ('id' in target) return candidates(services, eq(consignments.id, target.id));
    const where = and(
      eq(consignments.number, target.number),
      company === undefined ? undefined : eq(consignments.companyId, company)
    );
    return limited(address, `${target.number} ${company}`, () =>
      candidates(services, where)
    );
  }

  return async (enquiry) => {
    const all = await search(enquiry);
    const [only] = all;
    if (!only) return undefined;
    if (all.length > 1) return { matches: tellApart(all) };
    return inCompany(services, { companyId: only.company, member: null }, (work) =>
      readShipment(work, only)
    );
  };
}
