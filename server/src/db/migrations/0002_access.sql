CREATE TABLE "long_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"short_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "long_codes_by_short" ON "long_codes" USING btree ("short_hash");
