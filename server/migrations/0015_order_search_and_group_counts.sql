DROP INDEX "orders_number_search_index";--> statement-breakpoint
DROP INDEX "network_events_group_index";--> statement-breakpoint
CREATE INDEX "orders_number_prefix_index" ON "orders" USING btree ("tenant_id",(lower("number") collate "C"));--> statement-breakpoint
CREATE INDEX "orders_number_infix_index" ON "orders" USING gin ("tenant_id",substr(lower("number"), 2) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "network_events_group_index" ON "network_events" USING btree ("tenant_id","group_id","occurred_at","cleared_at");