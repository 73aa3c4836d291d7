ALTER TABLE "users" ALTER COLUMN "email" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "members" ALTER COLUMN "email" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "code_user_id" uuid;
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "link_trip_id" uuid;
--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_code_user_id_users_id_fk" FOREIGN KEY ("code_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "member_code_user" ON "members" USING btree ("code_user_id");
--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "link_member_id" uuid;
--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trip_link_member" FOREIGN KEY ("company_id","link_member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "driver_codes" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "driver_codes_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "driver_codes" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
ALTER TABLE "driver_codes" ADD CONSTRAINT "driver_code_member" FOREIGN KEY ("company_id","id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "driver_code_hash" ON "driver_codes" USING btree ("code_hash");
--> statement-breakpoint
CREATE POLICY "own_company" ON "driver_codes" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);
--> statement-breakpoint
CREATE TABLE "driver_links" (
	"company_id" uuid DEFAULT (current_setting('app.company_id'))::uuid NOT NULL,
	"id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "driver_links_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "driver_links" ENABLE ROW LEVEL SECURITY;
--> statement-breakpoint
ALTER TABLE "driver_links" ADD CONSTRAINT "driver_link_member" FOREIGN KEY ("company_id","id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "driver_link_hash" ON "driver_links" USING btree ("token_hash");
--> statement-breakpoint
CREATE POLICY "own_company" ON "driver_links" AS PERMISSIVE FOR ALL TO public USING (company_id = (current_setting('app.company_id'))::uuid);
--> statement-breakpoint
CREATE INDEX "grants_by_user" ON "grants" USING btree ("user_id");
