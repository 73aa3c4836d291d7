-- Ids of the company's rows in which a column is like its pattern. Row-level security keeps
-- LIKE off a trigram index, so this runs as the tables' owner and applies the scope itself.
create or replace function matching_ids(source text, columns text[], patterns text[], most integer)
returns setof uuid
language plpgsql stable security definer
set search_path = public, pg_temp
as $$
begin
  return query execute format(
    'select id from %I where company_id = %L and (%s) limit %s',
    source,
    current_setting('app.company_id'),
    (select string_agg(format('%I ilike %L', name, pattern), ' or ')
     from unnest(columns, patterns) as test (name, pattern)),
    most);
end $$;
