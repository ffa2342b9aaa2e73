CREATE TYPE "public"."event_severity" AS ENUM('info', 'minor', 'major', 'critical');--> statement-breakpoint
CREATE TABLE "network_events" (
	"tenant_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text,
	"group_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"severity" "event_severity" NOT NULL,
	"summary" text,
	"affected_count" integer NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"cleared_at" timestamp(3) with time zone,
	CONSTRAINT "network_events_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "network_events" ADD CONSTRAINT "network_events_group_fk" FOREIGN KEY ("tenant_id","group_id") REFERENCES "public"."groups"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "network_events_external_id_key" ON "network_events" USING btree ("tenant_id","external_id");--> statement-breakpoint
CREATE INDEX "network_events_feed_index" ON "network_events" USING btree ("tenant_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "network_events_group_index" ON "network_events" USING btree ("tenant_id","group_id","occurred_at");--> statement-breakpoint
CREATE INDEX "network_events_outage_index" ON "network_events" USING btree ("tenant_id","occurred_at","id") WHERE "network_events"."kind" = 'outage' and "network_events"."cleared_at" is null;