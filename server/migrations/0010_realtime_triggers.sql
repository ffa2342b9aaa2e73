-- src/integrations/realtime/ listens on the channel "realtime". PostgreSQL delivers a notification after the
-- commit, and only once if a transaction repeats its payload.
CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('realtime', json_build_object('type', 'session', 'tokenHash', OLD.token_hash)::text);
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER sessions_notify_on_delete AFTER DELETE ON sessions
FOR EACH ROW WHEN (OLD.expires_at > now()) EXECUTE FUNCTION notify_session_end();--> statement-breakpoint

-- Describes the task if task_count is 1. Otherwise the payload is the same for every batch of an import.
CREATE FUNCTION notify_task_change(task_tenant_id uuid, user_id uuid, task_count bigint, task_id uuid, change text)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  message json := '{"change": "several"}';
BEGIN
  IF task_count = 1 THEN
    SELECT json_build_object('change', change, 'taskId', task_id, 'taskType', task.type, 'subscriberName', (
      SELECT left(name, 200) FROM subscribers WHERE tenant_id = task_tenant_id AND id = task.subscriber_id
    )) INTO message
    FROM tasks AS task WHERE task.tenant_id = task_tenant_id AND task.id = task_id;
  END IF;
  PERFORM pg_notify('realtime', json_build_object('type', 'task', 'userId', user_id, 'message', message)::text);
END $$;--> statement-breakpoint

CREATE FUNCTION notify_inserted_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_task_change(tenant_id, assignee_id, count(*), (array_agg(id))[1], 'assigned')
  FROM new_tasks WHERE completed_at IS NULL AND cancelled_at IS NULL
  GROUP BY tenant_id, assignee_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER tasks_notify_on_insert AFTER INSERT ON tasks REFERENCING NEW TABLE AS new_tasks
FOR EACH STATEMENT EXECUTE FUNCTION notify_inserted_tasks();--> statement-breakpoint

-- A full join is never a nested loop, which a plan cached for one row would also use for a batch of thousands.
CREATE FUNCTION notify_updated_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_task_change(tenant_id, user_id, count(*), (array_agg(id))[1], min(change))
  FROM (
    SELECT tenant_id, id, assignee_id AS user_id, CASE
      WHEN previous.id IS NULL THEN 'assigned'
      WHEN latest.cancelled_at IS NOT NULL THEN 'cancelled'
      WHEN latest.id IS NULL THEN 'reassigned'
      WHEN latest.due_at <> previous.due_at THEN 'rescheduled'
    END AS change
    FROM (SELECT * FROM old_tasks WHERE completed_at IS NULL AND cancelled_at IS NULL) AS previous
    FULL JOIN new_tasks AS latest USING (tenant_id, id, assignee_id)
    WHERE previous.id IS NOT NULL OR (latest.completed_at IS NULL AND latest.cancelled_at IS NULL)
  ) AS changes
  WHERE change IS NOT NULL
  GROUP BY tenant_id, user_id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER tasks_notify_on_update AFTER UPDATE ON tasks
REFERENCING OLD TABLE AS old_tasks NEW TABLE AS new_tasks
FOR EACH STATEMENT EXECUTE FUNCTION notify_updated_tasks();
