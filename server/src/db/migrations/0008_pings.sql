-- The largest table by far, so its rows are small: the trip is its 8-byte ordinal, and
-- degrees are whole ten-millionths. It has a partition for each week, which is dropped whole
-- when it is old. A fix dated outside those weeks goes to the default partition.
-- The first release made it at start-up, so it may be here already.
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
--> statement-breakpoint
DROP FUNCTION IF EXISTS store_pings, find_tracks;--> statement-breakpoint
ALTER TABLE "trip_positions" ADD COLUMN "ping_count" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"path" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"given_up" boolean DEFAULT false NOT NULL,
	CONSTRAINT "loose_files_company_id_path_pk" PRIMARY KEY("company_id","path")
);
--> statement-breakpoint
ALTER TABLE "loose_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_company" ON "loose_files" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);
