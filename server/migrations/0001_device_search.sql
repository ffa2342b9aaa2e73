ALTER TABLE "devices" ADD COLUMN "subscriber_account_no" text;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "change_transaction_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
CREATE INDEX "devices_pon_serial_index" ON "devices" USING btree ("tenant_id",lower("pon_serial")) WHERE "devices"."pon_serial" is not null;--> statement-breakpoint
CREATE INDEX "devices_mac_address_index" ON "devices" USING btree ("tenant_id",lower("mac_address")) WHERE "devices"."mac_address" is not null;--> statement-breakpoint
CREATE INDEX "devices_change_index" ON "devices" USING btree ("tenant_id","state","change_transaction_id","id");--> statement-breakpoint
CREATE INDEX "devices_serial_search_index" ON "devices" USING btree ("tenant_id",length("serial"),("kind" = 'ONT'),("state" = 'stock'),(lower("serial") collate "C"));--> statement-breakpoint
CREATE INDEX "devices_model_search_index" ON "devices" USING btree ("tenant_id",(lower("model") collate "C"),("kind" = 'ONT'),("state" = 'stock'),(lower("serial") collate "C"));--> statement-breakpoint
CREATE INDEX "devices_account_no_search_index" ON "devices" USING btree ("tenant_id",length("subscriber_account_no"),("kind" = 'ONT'),(lower("serial") collate "C"),(lower("subscriber_account_no") collate "C")) WHERE "devices"."subscriber_account_no" is not null;--> statement-breakpoint
CREATE INDEX "subscribers_account_no_length_index" ON "subscribers" USING btree ("tenant_id",length("account_no"),(lower("account_no") collate "C"));