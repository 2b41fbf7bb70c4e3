import type { PushMessage } from '../../../contracts/push';
import type { PushGateway } from '../../../src/core/services/PushGateway';

const POLL_INTERVAL_MS = 500;

/** Displays the messages that the dev push server records for the user after `register`. */
export class FakePushGateway implements PushGateway {
  /** The answer to the permission request. */
  isPermissionGranted = true;
  registeredUserId: string | null = null;
  /** The notification tray, oldest first. */
  displayedMessages: PushMessage[] = [];

  private readonly handlers = new Set<(message: PushMessage) => void>();
  private readonly pendingTaps: PushMessage[] = [];
  private readonly seenIds = new Set<string>();
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  /** Incremented by `unregister`, to cancel a `register` call that is still running. */
  private generation = 0;

  constructor(
    private readonly pushUrl: string,
    private readonly onDisplayChange?: () => void,
  ) {}

  async register(userId: string): Promise<boolean> {
    if (!this.isPermissionGranted) {
      return false;
    }
    const { generation } = this;
    const earlierMessages = await this.fetchMessages(userId);
    if (generation === this.generation && userId !== this.registeredUserId) {
      earlierMessages.forEach(message => this.seenIds.add(message.id));
      this.registeredUserId = userId;
    }
    return true;
  }

  /** Polling runs only while the app is subscribed, so that no timer outlives the app. */
  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    this.pollTimer ??= setInterval(() => void this.receiveMessages(), POLL_INTERVAL_MS);
    this.pendingTaps.splice(0).forEach(message => handler(message));
    return () => {
      this.handlers.delete(handler);
      if (this.handlers.size === 0) {
        clearInterval(this.pollTimer);
        this.pollTimer = undefined;
      }
    };
  }

  async unregister(): Promise<void> {
    this.generation += 1;
    this.registeredUserId = null;
    this.setDisplayedMessages([]);
  }

  /** Displays the new messages now, without waiting for the next poll. */
  async receiveMessages(): Promise<void> {
    const userId = this.registeredUserId;
    const messages = userId === null ? [] : await this.fetchMessages(userId);
    for (const message of messages) {
      if (userId === this.registeredUserId && !this.seenIds.has(message.id)) {
        this.seenIds.add(message.id);
        this.setDisplayedMessages([...this.displayedMessages, message]);
      }
    }
  }

  /** While the app is closed, the tap is held for its next launch. */
  tapMessage(message: PushMessage): void {
    this.dismissMessage(message);
    if (this.handlers.size === 0) {
      this.pendingTaps.push(message);
    }
    this.handlers.forEach(handler => handler(message));
  }

  dismissMessage(message: PushMessage): void {
    this.setDisplayedMessages(this.displayedMessages.filter(({ id }) => id !== message.id));
  }

  private setDisplayedMessages(messages: PushMessage[]): void {
    this.displayedMessages = messages;
    this.onDisplayChange?.();
  }

  /** An offline phone receives nothing, so a failed request is an empty result. */
  private fetchMessages(userId: string): Promise<PushMessage[]> {
    return fetch(`${this.pushUrl}/messages?userId=${userId}`)
      .then(response => response.json() as Promise<PushMessage[]>)
      .catch(() => []);
  }
}
