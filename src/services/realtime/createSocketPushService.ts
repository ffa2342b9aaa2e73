import type { PushService } from '@/services/platform/PushService';

export function createSocketPushService(apiUrl: string): PushService {
  return { apiUrl };
}
