DROP INDEX "tickets_list_index";--> statement-breakpoint
DROP INDEX "tickets_status_list_index";--> statement-breakpoint
DROP INDEX "tickets_search_index";--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "subscriber_search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint

CREATE FUNCTION copy_search_text_to_ticket() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The foreign key would take this lock later. Waiting for it while holding the next lock could deadlock.
  PERFORM FROM subscribers WHERE tenant_id = NEW.tenant_id AND id = NEW.subscriber_id FOR KEY SHARE;
  IF FOUND THEN
    -- The lock waits for propagate_search_text_to_tickets().
    PERFORM pg_advisory_xact_lock_shared(hashtext('demarc.ticket_search'), hashtext(NEW.tenant_id::text));
    SELECT search_text INTO NEW.subscriber_search_text FROM subscribers
    WHERE tenant_id = NEW.tenant_id AND id = NEW.subscriber_id;
  END IF;
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER tickets_search_text_on_write BEFORE INSERT OR UPDATE OF subscriber_id ON tickets
FOR EACH ROW EXECUTE FUNCTION copy_search_text_to_ticket();--> statement-breakpoint

CREATE FUNCTION propagate_search_text_to_tickets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for each open transaction that has copied the old search_text to a ticket.
  PERFORM pg_advisory_xact_lock(hashtext('demarc.ticket_search'), hashtext(NEW.tenant_id::text));
  UPDATE tickets SET subscriber_search_text = NEW.search_text WHERE tenant_id = NEW.tenant_id AND subscriber_id = NEW.id;
  RETURN NULL;
END $$;--> statement-breakpoint
-- Deferred, because its lock blocks the tenant's new tickets, and an import is a long transaction.
CREATE CONSTRAINT TRIGGER subscribers_search_text_on_update AFTER UPDATE ON subscribers DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.search_text <> OLD.search_text) EXECUTE FUNCTION propagate_search_text_to_tickets();--> statement-breakpoint

UPDATE tickets SET subscriber_search_text = subscribers.search_text FROM subscribers
WHERE subscribers.tenant_id = tickets.tenant_id AND subscribers.id = tickets.subscriber_id;--> statement-breakpoint

ALTER TABLE "tickets" ADD COLUMN "indexed_search_text" text GENERATED ALWAYS AS (case when octet_length(fold_search_text(subject) || subscriber_search_text) <= 2000 then fold_search_text(subject) || '/' || subscriber_search_text end) STORED;--> statement-breakpoint
CREATE INDEX "tickets_list_index" ON "tickets" USING btree ("tenant_id","created_at","id","indexed_search_text");--> statement-breakpoint
CREATE INDEX "tickets_status_list_index" ON "tickets" USING btree ("tenant_id","status","created_at","id","indexed_search_text");--> statement-breakpoint
CREATE INDEX "tickets_search_index" ON "tickets" USING gin ("tenant_id","search_text" gin_trgm_ops,"subscriber_search_text" gin_trgm_ops);