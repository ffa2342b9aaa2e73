CREATE TYPE "public"."attachment_kind" AS ENUM('photo', 'video', 'document');--> statement-breakpoint
CREATE TYPE "public"."upload_failure_code" AS ENUM('upload_incomplete', 'file_type_unsupported', 'file_damaged', 'file_too_large', 'video_too_long');--> statement-breakpoint
CREATE TYPE "public"."upload_state" AS ENUM('pending', 'uploaded', 'failed');--> statement-breakpoint
CREATE TABLE "attachments" (
	"tenant_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attachments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid,
	"ticket_id" uuid,
	"uploader_id" uuid NOT NULL,
	"kind" "attachment_kind" NOT NULL,
	"file_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_seconds" integer,
	"upload_state" "upload_state" DEFAULT 'pending' NOT NULL,
	"failure_code" "upload_failure_code",
	"has_thumbnail" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "attachments_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "attachments_parent_check" CHECK (num_nonnulls("attachments"."task_id", "attachments"."ticket_id") = 1),
	CONSTRAINT "attachments_failure_check" CHECK (("attachments"."upload_state" = 'failed') = ("attachments"."failure_code" is not null))
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_task_fk" FOREIGN KEY ("tenant_id","task_id") REFERENCES "public"."tasks"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_ticket_fk" FOREIGN KEY ("tenant_id","ticket_id") REFERENCES "public"."tickets"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploader_fk" FOREIGN KEY ("tenant_id","uploader_id") REFERENCES "public"."users"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_task_index" ON "attachments" USING btree ("tenant_id","task_id","sequence_number");--> statement-breakpoint
CREATE INDEX "attachments_ticket_index" ON "attachments" USING btree ("tenant_id","ticket_id","sequence_number");