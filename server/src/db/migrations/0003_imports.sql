ALTER TABLE "consignments" ADD COLUMN "paper_number" text;--> statement-breakpoint
-- Imports gave version 5 ids, and began the remark with the number. The remark stays, as it was printed.
UPDATE "consignments" SET "paper_number" = split_part(substr("remark", 12), '. ', 1)
WHERE substr("id"::text, 15, 1) = '5' AND "remark" LIKE 'Earlier LR %' AND split_part("remark", '. ', 1) ~ '[0-9]';--> statement-breakpoint
ALTER TABLE "consignments" ADD COLUMN "paper_key" text GENERATED ALWAYS AS (ltrim(upper(replace(paper_number, ' ', '')), '0')) STORED;--> statement-breakpoint
CREATE INDEX "consignments_by_paper_number" ON "consignments" USING btree ("company_id","paper_key") WHERE paper_key is not null;--> statement-breakpoint
CREATE INDEX "consignments_by_pickup" ON "consignments" USING btree ("company_id","pickup_date","consignor_id","consignee_id");--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "expires_at" timestamp (3) with time zone DEFAULT now() NOT NULL;
