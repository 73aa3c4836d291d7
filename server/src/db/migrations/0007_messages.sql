ALTER TABLE "status_events" ADD COLUMN "coded" jsonb;--> statement-breakpoint
ALTER TABLE "legs" ADD COLUMN "coded" jsonb;--> statement-breakpoint
ALTER TABLE "trip_alerts" ADD COLUMN "coded" jsonb;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "coded" jsonb;--> statement-breakpoint
ALTER TABLE "trip_alerts" ALTER COLUMN "message" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "title" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "body" SET DEFAULT '';
