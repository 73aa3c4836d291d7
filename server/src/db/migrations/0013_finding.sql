CREATE TABLE "party_aliases" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"typed_as" text NOT NULL,
	CONSTRAINT "party_aliases_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "party_aliases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "party_aliases" ADD CONSTRAINT "alias_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_company" ON "party_aliases" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
ALTER TABLE "parties" ADD COLUMN "plain_name" text GENERATED ALWAYS AS (regexp_replace(regexp_replace(lower(name), '^m/s|[ .,&()/’\u0027-]', '', 'g'), '(pvt|private)?(ltd|limited)$', '')) STORED;--> statement-breakpoint
CREATE INDEX "parties_by_plain_name" ON "parties" USING btree ("company_id","plain_name");--> statement-breakpoint
CREATE INDEX "parties_by_phone" ON "parties" USING btree ("company_id","phone");--> statement-breakpoint
CREATE INDEX "parties_by_gstin" ON "parties" USING btree ("company_id","gstin") WHERE gstin is not null;--> statement-breakpoint
-- One statement, so that the table is rewritten once.
ALTER TABLE "consignments"
  ADD COLUMN "party_invoice_key" text GENERATED ALWAYS AS (nullif(upper(regexp_replace(party_invoice_no, '[ ./#_-]', '', 'g')), '')) STORED,
  ADD COLUMN "party_invoice_serial" text GENERATED ALWAYS AS (substring(party_invoice_no from '([1-9][0-9]{0,17})$')) STORED,
  ADD COLUMN "private_mark_key" text GENERATED ALWAYS AS (nullif(upper(regexp_replace(private_mark, '[ ./#_-]', '', 'g')), '')) STORED;--> statement-breakpoint
CREATE INDEX "consignments_by_party_invoice" ON "consignments" USING btree ("company_id","party_invoice_key") WHERE party_invoice_key is not null;--> statement-breakpoint
CREATE INDEX "consignments_by_invoice_serial" ON "consignments" USING btree ("company_id","party_invoice_serial") WHERE party_invoice_serial is not null;--> statement-breakpoint
CREATE INDEX "consignments_by_private_mark" ON "consignments" USING btree ("company_id","private_mark_key") WHERE private_mark_key is not null;--> statement-breakpoint
CREATE INDEX "consignments_by_eway_bill" ON "consignments" USING btree ("company_id","eway_bill_no") WHERE eway_bill_no is not null;--> statement-breakpoint
CREATE INDEX "consignments_by_terms" ON "consignments" USING btree ("company_id","freight_terms","booked_on","ordinal");
