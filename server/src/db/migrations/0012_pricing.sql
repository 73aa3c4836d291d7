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
ALTER TABLE "companies" ADD COLUMN "receipt_terms" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE TABLE "lorry_receipts" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "lorry_receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
-- Earlier bookings keep what they would have printed on the day of the upgrade.
INSERT INTO "lorry_receipts" ("company_id", "id", "content")
SELECT c."company_id", c."id", jsonb_build_object(
  'issuer', jsonb_build_object('name', firm."name", 'address', firm."address", 'phone', firm."phone", 'gstin', firm."gstin"),
  'logoId', null, 'terms', '', 'customFields', firm."custom_fields",
  'consignor', jsonb_build_object('name', sender."name", 'address', sender."address", 'city', sender."city", 'phone', sender."phone", 'gstin', sender."gstin"),
  'consignee', jsonb_build_object('name', receiver."name", 'address', receiver."address", 'city', receiver."city", 'phone', receiver."phone", 'gstin', receiver."gstin"),
  'payerName', CASE WHEN c."payer_id" IS NOT NULL THEN payer."name" END,
  'originCity', coalesce(c."pickup_city", origin."city"), 'destCity', c."dest_city", 'destStateCode', c."dest_state_code",
  'destBranch', CASE WHEN dest."id" IS NOT NULL THEN jsonb_build_object('name', dest."name", 'address', '', 'city', dest."city", 'phone', null) END,
  'freightTerms', c."freight_terms", 'treatment', taxed."treatment",
  'taxRatePct', coalesce(i."tax_rate_pct", CASE taxed."treatment" WHEN 'forward' THEN firm."tax_rate_pct" WHEN 'reverse' THEN 5 ELSE 0 END),
  'receivedPaise', coalesce(taken."paise", 0))
FROM "consignments" c
JOIN "companies" firm ON firm."id" = c."company_id"
JOIN "parties" sender ON (sender."company_id", sender."id") = (c."company_id", c."consignor_id")
JOIN "parties" receiver ON (receiver."company_id", receiver."id") = (c."company_id", c."consignee_id")
JOIN "parties" payer ON (payer."company_id", payer."id") = (c."company_id", c."paying_party_id")
JOIN "branches" origin ON (origin."company_id", origin."id") = (c."company_id", c."origin_branch_id")
LEFT JOIN "branches" dest ON (dest."company_id", dest."id") = (c."company_id", c."dest_branch_id")
LEFT JOIN "invoices" i ON (i."company_id", i."id") = (c."company_id", c."invoice_id") AND i."status" <> 'draft'
LEFT JOIN (
  SELECT "company_id", "consignment_id", "party_id", sum("amount_paise") AS "paise" FROM "ledger_entries" e
  WHERE "kind" = 'payment' AND "note" = 'Taken with the booking' AND NOT EXISTS (
    SELECT FROM "ledger_entries" r WHERE (r."company_id", r."reverses_id") = (e."company_id", e."id"))
  GROUP BY 1, 2, 3
) taken ON (taken."company_id", taken."consignment_id", taken."party_id") = (c."company_id", c."id", c."paying_party_id")
CROSS JOIN LATERAL (SELECT coalesce(i."treatment", payer."tax_treatment", firm."tax_treatment") AS "treatment") taxed;--> statement-breakpoint
ALTER TABLE "lorry_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "lorry_receipts" ADD CONSTRAINT "receipt_consignment" FOREIGN KEY ("company_id","id") REFERENCES "public"."consignments"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "own_company" ON "lorry_receipts" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
CREATE TABLE "logos" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"ordinal" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "logos_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"image" text,
	CONSTRAINT "logos_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "logos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_company" ON "logos" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);
