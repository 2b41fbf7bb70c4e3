import type { PushMessage } from '../../../contracts/push';

export interface PushGateway {
  /** Asks for permission, then displays the messages of `userId`. Resolves false when refused. */
  register(userId: string): Promise<boolean>;
  /**
   * Calls `handler` when the user taps a message, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Stops displaying messages and removes the ones on display. */
  unregister(): Promise<void>;
}
