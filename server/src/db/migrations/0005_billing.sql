ALTER TABLE "writes" ADD COLUMN "answer" jsonb;
