import { consoleUrl } from '../../dev/environment';
import { FakePushGateway } from '../../dev/fakes/push/FakePushGateway';

export function createTestPushGateway() {
  return new FakePushGateway(`${consoleUrl}/push`);
}
