import type { PushService } from '@/services/platform/PushService';

export function withPreviewMessages(pushService: PushService): PushService {
  return pushService;
}
