-- Rows in the schema of release 1.0.0, whose last migration is 0014_ticket_search_text. Never edit this file.
insert into tenants (id, name, timezone) values ('00000000-0000-4000-8000-000000000001', 'Cedar Valley Fiber', 'America/Chicago');

do $$
declare
  tenant uuid := '00000000-0000-4000-8000-000000000001';
  -- Ids are unique per table, so one serves every record.
  record uuid := '00000000-0000-4000-8000-000000000002';
begin
  insert into users (tenant_id, id, email, name, role) values (tenant, record, 'sam@example.com', 'Sam Whitaker', 'technician');
  insert into groups (tenant_id, id, name) values (tenant, record, 'Harbor');
  insert into subscribers (tenant_id, id, account_no, name, group_id) values (tenant, record, '00042', 'Zoë Müller', record);
  insert into devices (tenant_id, id, serial, model, kind, state, subscriber_id)
  values (tenant, record, 'HWTC1A2B3C4D', 'HG8245H', 'ONT', 'installed', record);
  insert into orders (tenant_id, id, number, subscriber_id, type) values (tenant, record, 'SO-10482', record, 'New service');
  insert into task_templates (tenant_id, id, type, version, fields) values (tenant, record, 'assign_hardware', 1, '[]');
  insert into tasks (tenant_id, id, type, template_id, subscriber_id, order_id, assignee_id, due_at)
  values (tenant, record, 'assign_hardware', record, record, record, record, '2027-01-11T16:00:00Z');
  insert into task_devices (tenant_id, task_id, device_id) values (tenant, record, record);
  insert into notes (tenant_id, id, task_id, author_id, body, created_at) values (tenant, record, record, record, 'Gate code 4411', now());
  insert into tickets (tenant_id, id, subscriber_id, subject, created_by, created_at) values (tenant, record, record, 'No light', record, now());
  insert into text_messages (tenant_id, id, subscriber_id, sender_id, recipient_number, body, channel, status, created_at)
  values (tenant, record, record, record, '+12025550143', 'On my way', 'device', 'sent', now());
  insert into attachments (tenant_id, id, ticket_id, uploader_id, kind, file_name, mime, size_bytes, created_at)
  values (tenant, record, record, record, 'photo', 'ont.jpg', 'image/jpeg', 1000, now());
  insert into network_events (tenant_id, id, group_id, kind, severity, affected_count, occurred_at)
  values (tenant, record, record, 'outage', 'critical', 12, now());
  insert into changes (tenant_id, type, record_id, task_id, user_id, occurred_at) values (tenant, 'note_added', record, record, record, now());
  insert into idempotency_keys (tenant_id, user_id, key, operation_id, request_hash, status, record_id)
  values (tenant, record, record, 'createNote', 'hash', 201, record);
end $$;
