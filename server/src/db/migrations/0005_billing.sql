ALTER TABLE "writes" ADD COLUMN "answer" jsonb;--> statement-breakpoint
CREATE INDEX "tax_collectors" ON "parties" USING btree ("company_id") WHERE gstin like '%C_';
