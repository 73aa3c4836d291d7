/** Selects the numbers of goods that have no place, or one that their status and trip rule out. */
export const MISPLACED_GOODS = `
  select c.number from consignments c
  left join places p on p.company_id = c.company_id and p.consignment_id = c.id and p.is_current
  where not coalesce(case
    when c.status in ('delivered', 'cancelled') then p.kind = 'handed_over'
    when c.flag is not null and exists (select from status_events e where e.company_id = c.company_id
      and e.consignment_id = c.id and e.coded ->> 'code' = 'succeeded_by') then p.kind = 'handed_over'
    when c.status = 'handed_to_partner' then p.partner_id = c.partner_id
    when c.trip_id is not null and c.loaded_at is not null then p.trip_id = c.trip_id
    else p.kind in ('branch', 'town') end, false)`;
