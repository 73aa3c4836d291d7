-- The largest table by far, so its rows are small: the trip is its 8-byte ordinal, and
-- degrees are whole ten-millionths. It has a partition for each week, which is dropped whole
-- when it is old. A fix dated outside those weeks goes to the default partition.
do $$
begin
  if to_regclass('pings') is not null then
    return;
  end if;
  create table pings (
    trip_ordinal bigint not null,
    at timestamp (3) with time zone not null,
    id uuid not null,
    lat_e7 integer not null,
    lng_e7 integer not null,
    accuracy_m real not null,
    trusted boolean not null,
    primary key (trip_ordinal, at, lat_e7, lng_e7)
  ) partition by range (at);
  create table pings_other partition of pings default;
  create unique index on pings_other (trip_ordinal, id);
  alter table pings enable row level security;
  -- The subquery sees only the company's own trips.
  create policy own_company on pings
    using (exists (select from trips where trips.ordinal = trip_ordinal));
end $$;

-- Makes the partitions for this week and the next two, and removes pings from before
-- `keep_from`, if that is given. Safe to repeat, and to run from several servers.
create or replace function tend_pings(today timestamptz, keep_from timestamptz)
returns void
language plpgsql
set timezone = 'UTC'
-- Waiting long for a lock would hold up the uploads that queue behind it.
set lock_timeout = '1s'
as $$
declare
  week timestamptz;
  part text;
begin
  if not pg_try_advisory_xact_lock(7202602) then
    return;
  end if;
  for part in
    select relname from pg_inherits join pg_class on oid = inhrelid
    where inhparent = 'pings'::regclass
      and to_date(substring(relname from '^pings_(\d{8})$'), 'YYYYMMDD') + 7 <= keep_from
  loop
    execute format('drop table %I', part);
  end loop;
  delete from pings_other where at < keep_from;

  for ahead in 0..2 loop
    week := date_trunc('week', today) + ahead * interval '7 days';
    part := 'pings_' || to_char(week, 'YYYYMMDD');
    continue when to_regclass(part) is not null;
    -- An upload that began before the new partition would still aim at the default one.
    lock table pings in share row exclusive mode;
    execute format('create table %I (like pings)', part);
    execute format('create unique index on %I (trip_ordinal, id)', part);
    execute format(
      'with early as (delete from pings_other where at >= $1 and at < $2 returning *)
       insert into %I select * from early on conflict do nothing', part)
      using week, week + interval '7 days';
    execute format('alter table pings attach partition %I for values from (%L) to (%L)',
      part, week, week + interval '7 days');
  end loop;
end $$;
