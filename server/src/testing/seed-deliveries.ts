import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import type { Firm } from './firm';

interface Deliveries {
  consignments: number;
  parties: number;
  /** Decides the amounts. */
  seed?: number;
  /** Spreads the bookings evenly over this many days, up to today. */
  days?: number;
}

/** Writes delivered, unbilled parcels straight to the tables, shared evenly among new parties. */
export async function seedDeliveries(
  db: Db,
  { company, branch, consignee, admin }: Firm,
  { consignments, parties, seed = 1, days = 0 }: Deliveries
): Promise<void> {
  const partyId = sql`md5(${company.id}::text || n % ${parties}::int)::uuid`;
  // A third are registered in the company's state, a third in another, and a third nowhere.
  await db.execute(sql`
    insert into parties (company_id, id, name, phone, address, city, gstin)
    select ${company.id}, ${partyId}, 'Trader ' || n, '98' || lpad(n::text, 8, '0'),
      n || ' Market Yard', 'Pune', (array['27PNEZ09009J1DM', '29ZZZCK3003C1ZE', null])[n % 3 + 1]
    from generate_series(1, ${parties}::int) as n
    on conflict do nothing`);
  await db.execute(sql`
    with series as (
      update branches set last_sequence = last_sequence + ${consignments}
      where company_id = ${company.id} and id = ${branch.id}
      returning last_sequence
    ), added as (
      insert into consignments (company_id, id, number, sequence, type, status, consignor_id,
        consignee_id, paying_party_id, freight_terms, origin_branch_id, pickup_state_code,
        dest_city, pickup_date, expected_date, package_count, weight_kg, declared_value_paise,
        freight_paise, loading_paise, other_paise, remark, custom, delivered_at, created_by,
        created_at, updated_at)
      select ${company.id}, gen_random_uuid(), ${branch.code}::text || '-26-' || to_char(n, 'FM9000000'),
        n, 'parcel', 'delivered', ${partyId}, ${consignee.id}, ${partyId}, 'to_be_billed',
        ${branch.id}, ${branch.stateCode}, 'Mumbai', booked::date, booked::date, 3, 30, 0,
        10000 + abs(hashint4(n + ${seed}::int) % 2000000), 5000, 0, '', '{}', booked,
        ${admin.member.id}, booked, booked
      from series, generate_series(last_sequence - ${consignments}::int + 1, last_sequence) as n,
        lateral (select now() - (last_sequence - n) * ${days / consignments}::float * interval '1 day' as booked) as spread
      returning id, delivered_at
    ), placed as (
      insert into places (company_id, consignment_id, kind, since)
      select ${company.id}, id, 'handed_over', delivered_at from added
    )
    insert into package_lines (company_id, id, consignment_id, position, count, description,
      weight_kg, declared_value_paise)
    select ${company.id}, gen_random_uuid(), id, 0, 3, 'Cartons', 10, 0 from added`);
}
