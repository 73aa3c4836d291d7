ALTER TABLE "invoices" DROP CONSTRAINT "invoice_paid";--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoice_paid" CHECK (paid_paise >= 0 or kind = 'opening');