ALTER TABLE "branches" ADD COLUMN "gstin" text;--> statement-breakpoint
ALTER TABLE "branches" ADD COLUMN "invoice_prefix" text;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "branch_gstin" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "credited_paise" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "voided_by_note" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "document_series" ADD COLUMN "branch_gstin" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "document_series" DROP CONSTRAINT "series";--> statement-breakpoint
ALTER TABLE "document_series" ADD CONSTRAINT "series" PRIMARY KEY("company_id","branch_gstin","kind","year");--> statement-breakpoint
ALTER TABLE "credit_notes" RENAME TO "invoice_notes";--> statement-breakpoint
ALTER SEQUENCE "credit_notes_ordinal_seq" RENAME TO "invoice_notes_ordinal_seq";--> statement-breakpoint
ALTER TABLE "invoice_notes" RENAME CONSTRAINT "credit_notes_company_id_id_pk" TO "invoice_notes_company_id_id_pk";--> statement-breakpoint
ALTER TABLE "invoice_notes" RENAME CONSTRAINT "credit_note_invoice" TO "note_invoice";--> statement-breakpoint
ALTER INDEX "credit_note_number" RENAME TO "note_number";--> statement-breakpoint
ALTER INDEX "credit_notes_by_invoice" RENAME TO "notes_by_invoice";--> statement-breakpoint
ALTER INDEX "credit_notes_by_party" RENAME TO "notes_by_party";--> statement-breakpoint
ALTER INDEX "credit_notes_by_day" RENAME TO "notes_by_day";--> statement-breakpoint
ALTER TABLE "invoice_notes" ADD COLUMN "kind" text DEFAULT 'credit_note' NOT NULL;--> statement-breakpoint
ALTER TABLE "invoice_notes" ALTER COLUMN "kind" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "invoice_notes" ADD COLUMN "debit_note_id" uuid;--> statement-breakpoint
ALTER TABLE "other_bills" ADD COLUMN "number" text;--> statement-breakpoint
ALTER TABLE "other_bills" ADD COLUMN "invoice_id" uuid;--> statement-breakpoint
CREATE INDEX "other_bills_by_party" ON "other_bills" USING btree ("company_id","party_id");--> statement-breakpoint
DROP INDEX "payments_in_order";--> statement-breakpoint
CREATE INDEX "payments_in_order" ON "ledger_entries" USING btree ("company_id","ordinal") WHERE (kind in ('payment', 'refund'));--> statement-breakpoint
CREATE TABLE "filed_months" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"branch_gstin" text DEFAULT '' NOT NULL,
	"month" text NOT NULL,
	"filed" boolean NOT NULL,
	"gstin" text NOT NULL,
	"filings" jsonb NOT NULL,
	CONSTRAINT "filed_month" PRIMARY KEY("company_id","branch_gstin","month")
);--> statement-breakpoint
ALTER TABLE "filed_months" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE POLICY "own_company" ON "filed_months" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
UPDATE invoices SET credited_paise = notes.paise
FROM (SELECT company_id, invoice_id, sum(total_paise) AS paise FROM invoice_notes GROUP BY 1, 2) notes
WHERE notes.company_id = invoices.company_id AND notes.invoice_id = invoices.id;
