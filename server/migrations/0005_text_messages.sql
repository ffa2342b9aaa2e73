CREATE TYPE "public"."text_channel" AS ENUM('service', 'device');--> statement-breakpoint
CREATE TYPE "public"."text_failure_reason" AS ENUM('gateway_not_configured', 'gateway_unavailable', 'rejected', 'undelivered', 'expired', 'unconfirmed', 'subscriber_cancelled');--> statement-breakpoint
CREATE TYPE "public"."text_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TABLE "text_messages" (
	"tenant_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "text_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subscriber_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_number" text NOT NULL,
	"body" text NOT NULL,
	"channel" text_channel NOT NULL,
	"status" text_status NOT NULL,
	"failure_reason" text_failure_reason,
	"report_token_hash" text,
	"unconfirmed_segments" smallint[],
	"created_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "text_messages_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "text_messages" ADD CONSTRAINT "text_messages_subscriber_fk" FOREIGN KEY ("tenant_id","subscriber_id") REFERENCES "public"."subscribers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_messages" ADD CONSTRAINT "text_messages_sender_fk" FOREIGN KEY ("tenant_id","sender_id") REFERENCES "public"."users"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "text_messages_subscriber_index" ON "text_messages" USING btree ("tenant_id","subscriber_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "text_messages_report_token_key" ON "text_messages" USING btree ("report_token_hash");