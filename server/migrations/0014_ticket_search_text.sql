DROP INDEX "tickets_subject_search_index";--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "search_text" text GENERATED ALWAYS AS (fold_search_text(subject)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "tickets_search_index" ON "tickets" USING gin ("tenant_id","search_text" gin_trgm_ops);