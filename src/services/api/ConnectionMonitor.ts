import { Observable } from '@/utils/Observable';
import type { ApiClient } from './ApiClient';

const HEALTH_TIMEOUT_MS = 3_000;
/** After a failed check, a longer timeout lets a slow link pass. */
const HEALTH_RETRY_TIMEOUT_MS = 10_000;

/** Tracks whether the server answers. Wi-Fi with no uplink is offline, whatever the system reports. */
export class ConnectionMonitor {
  readonly isOffline = new Observable(false);
  private openCheck: AbortController | undefined;

  constructor(private readonly api: ApiClient) {}

  async checkHealth(): Promise<boolean> {
    const check = new AbortController();
    this.openCheck = check;
    const timeoutMs = this.isOffline.getValue() ? HEALTH_RETRY_TIMEOUT_MS : HEALTH_TIMEOUT_MS;
    const isHealthy = await this.api
      .request((client) => client.GET('/health'), { timeoutMs, signal: check.signal })
      .then((health) => health.service === 'demarc')
      .catch(() => false);
    if (!check.signal.aborted) this.isOffline.setValue(!isHealthy);
    return isHealthy;
  }

  /** Ends a check that started on the previous network, so that the next one need not wait for its timeout. */
  abortHealthCheck(): void {
    this.openCheck?.abort();
  }
}
