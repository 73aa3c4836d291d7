ALTER TABLE "inbox_marks" ADD COLUMN "joined_after" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "left_by_choice" boolean DEFAULT false NOT NULL;
