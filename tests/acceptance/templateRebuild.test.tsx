import { createProUser, getVariant } from '../support/backend';
import { createOrder } from '../support/orders';
import { launchPhone } from '../support/phone';

const AVAILABLE_LABEL = 'Honey Melt · 22″ · Volume weft';
const SOLD_OUT_LABEL = 'Honey Melt · 28″ · Volume weft';

test('rebuilding a template omits an unavailable line and names it', async () => {
  const user = await createProUser();
  const lines = ['VW-B427-22', 'VW-B427-28'].map(sku => ({
    variantId: getVariant(sku).id,
    quantity: 2,
  }));
  await createOrder(user, { lines, status: 'delivered' });
  const phone = await launchPhone(user);

  await phone.press(/^Order #/);
  await phone.press('Save as template');
  await phone.type('Template name', 'Monthly restock');
  await phone.press('Save template');
  await phone.press('View');
  await phone.press('Rebuild bag: Monthly restock');

  expect(await phone.screen.findByText('Skipped: no longer available')).toBeOnTheScreen();
  expect(phone.screen.getByText(SOLD_OUT_LABEL)).toBeOnTheScreen();
  expect(await phone.screen.findByLabelText(`Quantity of ${AVAILABLE_LABEL}`)).toHaveDisplayValue(
    '2',
  );
  expect(phone.screen.queryByLabelText(`Remove ${SOLD_OUT_LABEL}`)).toBeNull();
});
