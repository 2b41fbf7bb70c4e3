import type { LabeledLine } from '../../contracts/lines';
import { DeviceStorage } from '../../src/core/storage/DeviceStorage';
import { openLineStore } from '../../src/stores/lineStore';
import { TestPhone } from './phone';

/** Opens the app as `user`, on a phone whose bag or draft already holds `lines`. */
export async function launchPhoneWithLines(
  user: { id: string },
  storeName: 'bag' | 'quickOrderDraft',
  lines: LabeledLine[],
) {
  const phone = new TestPhone();
  const storage = new DeviceStorage(phone.storage, `user-${user.id}`);
  (await openLineStore(storage, storeName)).getState().addLines(lines);
  await storage.close();
  await phone.launch(user);
  await phone.screen.findByText('Browse by shade');
  return phone;
}
