CREATE TABLE "vehicles" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"vehicle_no" text NOT NULL,
	"capacity_kg" numeric(9, 3),
	"usual_driver_id" uuid,
	"used_at" timestamp (3) with time zone NOT NULL,
	"tracker_hash" text,
	"last_heard_at" timestamp (3) with time zone,
	CONSTRAINT "vehicles_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
-- Every vehicle of a past trip, with the last capacity given and the last company driver.
INSERT INTO "vehicles" (company_id, id, vehicle_no, capacity_kg, usual_driver_id, used_at)
SELECT company_id, gen_random_uuid(), vehicle_no,
  (array_agg(capacity_kg ORDER BY ordinal DESC) FILTER (WHERE capacity_kg IS NOT NULL))[1],
  (array_agg(driver_member_id ORDER BY ordinal DESC) FILTER (WHERE hired_driver_name IS NULL))[1],
  max(created_at)
FROM trips GROUP BY company_id, vehicle_no;--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicle_driver" FOREIGN KEY ("company_id","usual_driver_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "vehicle_number" ON "vehicles" USING btree ("company_id","vehicle_no");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicle_tracker" ON "vehicles" USING btree ("tracker_hash");--> statement-breakpoint
CREATE INDEX "vehicles_recent" ON "vehicles" USING btree ("company_id","used_at");--> statement-breakpoint
CREATE POLICY "own_company" ON "vehicles" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
DROP INDEX "trips_by_vehicle";--> statement-breakpoint
CREATE INDEX "trips_by_vehicle" ON "trips" USING btree ("company_id","vehicle_no","started_at");
