ALTER TABLE "pods" ALTER COLUMN "photo_path" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_alerts" ADD COLUMN "consignment_ids" uuid[];--> statement-breakpoint
CREATE TABLE "informed_marks" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"consignment_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "informed_mark" PRIMARY KEY("company_id","consignment_id")
);--> statement-breakpoint
CREATE TABLE "money_receipts" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "money_receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);--> statement-breakpoint
ALTER TABLE "informed_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "informed_marks" ADD CONSTRAINT "informed_mark_consignment" FOREIGN KEY ("company_id","consignment_id") REFERENCES "public"."consignments"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_company" ON "informed_marks" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
ALTER TABLE "money_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "money_receipts" ADD CONSTRAINT "money_receipt_branch" FOREIGN KEY ("company_id","branch_id") REFERENCES "public"."branches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_company" ON "money_receipts" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
CREATE UNIQUE INDEX "money_receipt_number" ON "money_receipts" USING btree ("company_id","branch_id","sequence");--> statement-breakpoint
ALTER TABLE "pods" ADD COLUMN "receipt_id" uuid;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "free_storage_days" integer DEFAULT 7 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "storage_paise" bigint DEFAULT 0 NOT NULL;
