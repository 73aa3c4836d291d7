ALTER TABLE "pods" ALTER COLUMN "photo_path" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_alerts" ADD COLUMN "consignment_ids" uuid[];
