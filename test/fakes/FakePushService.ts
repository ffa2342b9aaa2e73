import type { PushMessage, PushService } from '@/services/platform/PushService';
import { Emitter } from '@/utils/Emitter';
import { Observable } from '@/utils/Observable';

/** Stays disconnected until a test sets `isConnected`. */
export class FakePushService implements PushService {
  readonly isConnected = new Observable(false);
  readonly messages = new Emitter<PushMessage>();
  readonly onMessage = this.messages.subscribe;
  registeredToken: string | undefined;

  register(token: string) {
    this.registeredToken = token;
    return () => {
      this.registeredToken = undefined;
      this.isConnected.setValue(false);
    };
  }
}
