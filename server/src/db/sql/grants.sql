-- The company role reaches a table only if that table has row-level security.
do $$
declare
  guarded regclass;
begin
  for guarded in
    select oid from pg_class
    where relnamespace = 'public'::regnamespace and relrowsecurity
      and not has_table_privilege('lorrybook_company', oid, 'select')
  loop
    execute format('grant select, insert, update, delete on %s to lorrybook_company', guarded);
  end loop;
end $$;
