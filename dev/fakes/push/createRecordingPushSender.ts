import ky from 'ky';
import type { PushSender } from '../../../functions/src/services/PushSender';

/** Records each message at the push server, then passes it to `sender` for a phone to display. */
export function createRecordingPushSender(pushUrl: string, sender: PushSender): PushSender {
  return {
    async send(message) {
      await ky.post(`${pushUrl}/messages`, { json: message, timeout: 5000 });
      await sender.send(message);
    },
  };
}
