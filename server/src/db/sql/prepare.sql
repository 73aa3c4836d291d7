create extension if not exists pg_trgm;

-- The migrations that have run, as Drizzle's tools keep them.
create schema if not exists drizzle;
create table if not exists drizzle.__drizzle_migrations (
  id serial primary key, hash text not null, created_at bigint);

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
