DROP INDEX "devices_pon_serial_index";--> statement-breakpoint
DROP INDEX "devices_mac_address_index";--> statement-breakpoint
CREATE INDEX "devices_pon_serial_hash_index" ON "devices" USING btree (hashtext(lower("pon_serial"))) WHERE "devices"."pon_serial" is not null;--> statement-breakpoint
CREATE INDEX "devices_mac_address_hash_index" ON "devices" USING btree (hashtext(lower("mac_address"))) WHERE "devices"."mac_address" is not null;