CREATE FUNCTION copy_account_no_to_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for propagate_account_no_to_devices(), and for no other update of the subscriber.
  SELECT account_no INTO NEW.subscriber_account_no FROM subscribers
  WHERE tenant_id = NEW.tenant_id AND id = NEW.subscriber_id FOR KEY SHARE;
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER devices_account_no_on_insert BEFORE INSERT ON devices
FOR EACH ROW WHEN (NEW.subscriber_id IS NOT NULL) EXECUTE FUNCTION copy_account_no_to_device();--> statement-breakpoint
CREATE TRIGGER devices_account_no_on_update BEFORE UPDATE ON devices
FOR EACH ROW WHEN (NEW.subscriber_id IS DISTINCT FROM OLD.subscriber_id) EXECUTE FUNCTION copy_account_no_to_device();--> statement-breakpoint

CREATE FUNCTION propagate_account_no_to_devices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for each open transaction that has copied the old account_no to a device.
  PERFORM FROM subscribers WHERE tenant_id = OLD.tenant_id AND id = OLD.id FOR UPDATE;
  UPDATE devices SET subscriber_account_no = NEW.account_no WHERE tenant_id = OLD.tenant_id AND subscriber_id = OLD.id;
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER subscribers_account_no_on_update BEFORE UPDATE ON subscribers
FOR EACH ROW WHEN (NEW.account_no <> OLD.account_no) EXECUTE FUNCTION propagate_account_no_to_devices();--> statement-breakpoint

CREATE FUNCTION set_change_transaction_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_transaction_id := pg_current_xact_id();
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER devices_change_on_update BEFORE UPDATE ON devices
FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD) EXECUTE FUNCTION set_change_transaction_id();--> statement-breakpoint

UPDATE devices SET subscriber_account_no = subscribers.account_no FROM subscribers
WHERE subscribers.tenant_id = devices.tenant_id AND subscribers.id = devices.subscriber_id;
