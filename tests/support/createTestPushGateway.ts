import { FakePushGateway } from '../../dev/fakes/push/FakePushGateway';

export function createTestPushGateway() {
  return new FakePushGateway();
}
