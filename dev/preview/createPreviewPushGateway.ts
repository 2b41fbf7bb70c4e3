import type { PushGateway } from '../../src/core/services/PushGateway';
import { FakePushGateway } from '../fakes/push/FakePushGateway';

export function createPreviewPushGateway(pushUrl: string): PushGateway {
  void pushUrl;
  return new FakePushGateway();
}
