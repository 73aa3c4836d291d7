-- Takes a database that holds no data back to before its first migration.
do $$
declare
  command text;
begin
  for command in
    select format('drop %s if exists %s cascade', type, identity)
    from pg_depend d, pg_identify_object(classid, objid, 0)
    where refclassid = 'pg_namespace'::regclass and refobjid = 'public'::regnamespace
      and type in ('table', 'view', 'sequence', 'function', 'type')
      and not exists (
        select from pg_depend where (classid, objid, deptype) = (d.classid, d.objid, 'e'))
    -- A table takes its own sequences with it.
    order by type <> 'table'
  loop
    execute command;
  end loop;
  delete from drizzle.__drizzle_migrations;
end $$;
