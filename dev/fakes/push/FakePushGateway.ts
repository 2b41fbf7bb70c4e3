import type { PushMessage } from '../../../contracts/push';
import type { PushGateway } from '../../../src/core/services/PushGateway';

export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register(): Promise<boolean> {
    return true;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {}
}
