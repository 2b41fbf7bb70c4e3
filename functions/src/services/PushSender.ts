import type { PushMessage } from '../../../contracts/push';

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}
