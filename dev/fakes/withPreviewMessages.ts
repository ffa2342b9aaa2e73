import type { PushMessage, PushService } from '@/services/platform/PushService';

/** A `CustomEvent` on `window`, whose `detail` is delivered as a `PushMessage`. */
const PUSH_EVENT = 'preview/push';

/** Adds messages from the browser console to those of `pushService`. The mock server sends none. */
export function withPreviewMessages(pushService: PushService): PushService {
  return {
    ...pushService,
    onMessage(listener) {
      const handleEvent = (event: Event): void => listener((event as CustomEvent<PushMessage>).detail);
      const removeListener = pushService.onMessage(listener);
      window.addEventListener(PUSH_EVENT, handleEvent);
      return () => {
        removeListener();
        window.removeEventListener(PUSH_EVENT, handleEvent);
      };
    },
  };
}
