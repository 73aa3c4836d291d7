CREATE TABLE "day_closes" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"day" date NOT NULL,
	"closing_paise" bigint NOT NULL,
	"counted_paise" bigint NOT NULL,
	"uncollected" jsonb NOT NULL,
	"note" text NOT NULL,
	"by_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "day_closes_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "expense_bills" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"photo_path" text NOT NULL,
	CONSTRAINT "expense_bills_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "late_entries" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"day" date NOT NULL,
	"book_day" date NOT NULL,
	CONSTRAINT "late_entry" PRIMARY KEY("company_id","entry_id","branch_id")
);
--> statement-breakpoint
ALTER TABLE "day_closes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "expense_bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "late_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "day_closes" ADD CONSTRAINT "close_branch" FOREIGN KEY ("company_id","branch_id") REFERENCES "public"."branches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_close_a_day" ON "day_closes" USING btree ("company_id","branch_id","day");--> statement-breakpoint
CREATE INDEX "late_entries_by_book" ON "late_entries" USING btree ("company_id","branch_id","book_day");--> statement-breakpoint
CREATE INDEX "entries_by_branch" ON "ledger_entries" USING btree ("company_id","branch_id","day") WHERE branch_id is not null;--> statement-breakpoint
CREATE INDEX "cash_openings" ON "ledger_entries" USING btree ("company_id","branch_id") WHERE (kind = 'cash_opening');--> statement-breakpoint
CREATE POLICY "own_company" ON "day_closes" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "expense_bills" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "late_entries" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);
