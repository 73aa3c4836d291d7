ALTER TABLE "vehicles" ADD COLUMN "insurance_expiry" date;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "permit_expiry" date;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "fitness_expiry" date;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "puc_expiry" date;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "reminders" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "lines_of_owners" ON "ledger_lines" USING btree ("company_id","holder_id","day") WHERE (account = 'truck_owner');
