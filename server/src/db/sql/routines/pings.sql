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
