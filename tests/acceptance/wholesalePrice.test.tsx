import { createProUser, getVariant, storeControl } from '../support/backend';
import { launchPhone } from '../support/phone';

test('a product shows the price that the store has for this account', async () => {
  const user = await createProUser();
  await storeControl.setPrice(getVariant('VW-B427-22').id, 33_317, user.storeCustomerId);
  const phone = await launchPhone(user);

  await phone.type('Search shade, method or SKU', 'VW-B427-22');
  await phone.screen.findByText('1 product');
  await phone.press('Balayage');

  expect(await phone.screen.findByText('Add to bag · $333.17')).toBeOnTheScreen();
  expect(phone.screen.getByText('Your pro price')).toBeOnTheScreen();
});
