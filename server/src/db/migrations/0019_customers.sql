CREATE TABLE "customers" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"link" text,
	"reminded_at" timestamp (3) with time zone,
	"reminded_by_name" text,
	"promised_on" date,
	"tally_name" text,
	CONSTRAINT "customers_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customer_party" FOREIGN KEY ("company_id","id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "customer_link" ON "customers" USING btree ("link");--> statement-breakpoint
CREATE POLICY "own_company" ON "customers" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
DROP INDEX "consignments_by_payer";--> statement-breakpoint
CREATE INDEX "consignments_by_payer" ON "consignments" USING btree ("company_id","payer_id","ordinal") WHERE payer_id is not null;--> statement-breakpoint
CREATE TABLE "tally_names" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"account" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "tally_name" PRIMARY KEY("company_id","account")
);
--> statement-breakpoint
ALTER TABLE "tally_names" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_company" ON "tally_names" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
CREATE INDEX "entries_with_tds" ON "ledger_entries" USING btree ("company_id","day") WHERE (tds_paise <> 0);--> statement-breakpoint
CREATE INDEX "entries_entered_later" ON "ledger_entries" USING btree ("company_id","entered_at") WHERE (day < date_trunc('month', entered_at at time zone interval '05:30'));
