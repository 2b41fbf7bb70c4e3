import { createProUser, getVariant, storeControl } from '../support/backend';
import { launchPhone } from '../support/phone';

const LENGTHS = [18, 20, 24];

test('three Quick Order rows set to 2 open a checkout of three lines with quantity 2', async () => {
  const user = await createProUser();
  const phone = await launchPhone(user);

  await phone.openTab('Quick Order');
  for (const length of [...LENGTHS, ...LENGTHS]) {
    await phone.press(`Increase Honey Melt · ${length}″ · Volume weft`);
  }
  await phone.press('Checkout');

  expect(await phone.screen.findByLabelText('Address: current step')).toBeOnTheScreen();
  expect(await storeControl.listCheckouts(user.storeCustomerId)).toMatchObject([
    {
      lines: LENGTHS.map(length => ({
        variantId: getVariant(`VW-B427-${length}`).id,
        quantity: 2,
      })),
    },
  ]);
});
