import { launchPhone } from '../support/phone';

test('a guest browses the catalog and sees no price', async () => {
  const phone = await launchPhone();

  await phone.press('Browse as guest');

  expect(await phone.screen.findAllByText('Pro price after approval')).not.toHaveLength(0);
  expect(phone.screen.queryByText(/\$\d/)).toBeNull();
  expect(phone.getStoredText()).not.toMatch(/amount|price/i);
});
