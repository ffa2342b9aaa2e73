import pg from 'pg';

const RECONNECT_DELAY_MS = 1_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export type TaskMessage =
  | { change: 'several' }
  | {
      change: 'assigned' | 'reassigned' | 'rescheduled' | 'cancelled';
      taskId: string;
      taskType: string;
      subscriberName: string;
    };

/** The payloads that the triggers on `sessions` and `tasks` send. */
type Notification =
  { type: 'session'; tokenHash: string } | { type: 'task'; userId: string; message: TaskMessage };

interface ListenerCallbacks {
  onNotification(notification: Notification): void;
  onConnect(): void;
  /** Notifications are lost until the next `onConnect`. */
  onDisconnect(): void;
}

/** Holds a connection that listens on the channel `realtime`, and replaces it whenever it ends. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly callbacks: ListenerCallbacks,
  ) {}

  /** Never rejects: a failed attempt ends its connection, which schedules the next attempt. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload }) => payload && this.callbacks.onNotification(JSON.parse(payload)));
    client.on('error', () => void client.end());
    client.once('end', () => {
      if (this.client !== client) return;
      this.callbacks.onDisconnect();
      this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query('listen realtime');
      this.callbacks.onConnect();
    } catch {
      await client.end();
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }
}
