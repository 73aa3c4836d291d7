ALTER TABLE "consignments" ADD COLUMN "hamali_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "bilty_charge_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "door_delivery_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "risk_charge_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "rate_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "charged_weight_kg" numeric(9, 3);--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "rate_basis" text;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "tax_treatment" text;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "delivery_mode" text;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "risk" text;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "party_invoice_no" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "private_mark" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "packing" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "package_lines" ADD COLUMN "total_weight_kg" numeric(8, 3);--> statement-breakpoint
ALTER TABLE "parties" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "branches" ADD COLUMN "address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "branches" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "goods_treatment" text;--> statement-breakpoint
ALTER TABLE "rates" ADD COLUMN "party_id" uuid;--> statement-breakpoint
ALTER TABLE "rates" ADD COLUMN "minimum_kg" numeric(8, 3);--> statement-breakpoint
ALTER TABLE "rates" ADD CONSTRAINT "rate_party" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rates" DROP CONSTRAINT "rate_lane";--> statement-breakpoint
ALTER TABLE "rates" ADD CONSTRAINT "rate_lane" UNIQUE NULLS NOT DISTINCT("company_id","from_key","to_key","vehicle_key","to_state_code","party_id");--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "hamali_per_package_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "bilty_charge_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "door_delivery_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "risk_charge_pct" numeric(4, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "receipt_terms" text DEFAULT '' NOT NULL;
