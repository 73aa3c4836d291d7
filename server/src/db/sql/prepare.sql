create extension if not exists pg_trgm;

-- A company's work runs as this role, which row-level security binds.
do $$
begin
  if to_regrole('lorrybook_company') is null then
    create role lorrybook_company nologin;
  end if;
exception when duplicate_object or unique_violation then
  null; -- Roles are shared by a cluster's databases, and another made it first.
end $$;

do $$
begin
  set local role lorrybook_company;
  reset role;
exception when insufficient_privilege then
  grant lorrybook_company to current_user;
end $$;
