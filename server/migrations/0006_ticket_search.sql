CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "tickets_list_index" ON "tickets" USING btree ("tenant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_status_list_index" ON "tickets" USING btree ("tenant_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_subject_search_index" ON "tickets" USING gin ("subject" gin_trgm_ops);