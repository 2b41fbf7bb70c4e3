import { fireEvent } from '@testing-library/react-native';
import {
  addFault,
  createProUser,
  createUser,
  getVariant,
  listUserDocuments,
  storeControl,
} from '../support/backend';
import { launchPhone, TestPhone } from '../support/phone';
import { storeBag } from '../support/storedBag';

const ITEM = 'Honey Melt · 18″ · Volume weft';
const variantId = getVariant('VW-B427-18').id;

let user;
let phone: TestPhone;

const listCheckouts = () => storeControl.listCheckouts(user.storeCustomerId);
const waitForPage = () => phone.screen.findByLabelText('Address: current step');
const expectText = async text => expect(await phone.screen.findByText(text)).toBeOnTheScreen();

async function launchWithBag(lineCount = 1) {
  phone = new TestPhone();
  await storeBag(phone.storage, user.id, lineCount);
  await phone.launch(user);
  await phone.screen.findAllByText(/^From \$/);
  await phone.press(/^Bag, /);
}

async function openCheckout() {
  await phone.press('Checkout');
  await waitForPage();
  return (await listCheckouts()).at(-1);
}

async function leaveCheckout() {
  await phone.press('Close');
  await phone.press('Leave checkout');
}

function reportViewEvent(name: 'pageLoad' | 'loadError', url?: string) {
  fireEvent(phone.screen.getByTestId('checkout-view'), name, url);
}

function breakConfirmation(checkoutId: string) {
  return addFault({ service: 'store', mode: 'nonsense', match: [`/api/checkouts/${checkoutId}`] });
}

beforeEach(async () => {
  user = await createProUser();
  // Without webhooks, only the app's confirmation can save an order.
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'dropped');
});

describe('starting a checkout', () => {
  test('an unapproved user is asked to apply', async () => {
    phone = await launchPhone(await createUser());
    await phone.openTab('Quick Order');
    await phone.press(`Increase ${ITEM}`);
    await phone.press('Checkout');

    await expectText('Checkout is for approved pros');
  });

  test('a typed 12 followed at once by Checkout gives 12', async () => {
    phone = await launchPhone(user);
    await phone.openTab('Quick Order');
    fireEvent.changeText(await phone.screen.findByLabelText(`Quantity of ${ITEM}`), '12');
    fireEvent.press(phone.screen.getByLabelText('Checkout'));
    await waitForPage();

    expect(await listCheckouts()).toMatchObject([{ lines: [{ variantId, quantity: 12 }] }]);
  });

  test('a double tap makes one checkout', async () => {
    await launchWithBag();
    const button = await phone.screen.findByLabelText('Checkout');
    fireEvent.press(button);
    fireEvent.press(button);
    await waitForPage();

    expect(await listCheckouts()).toHaveLength(1);
  });

  test('a retry after a timeout makes one checkout', async () => {
    await launchWithBag();
    const removeFault = await addFault({
      service: 'store',
      mode: 'lost_response',
      match: ['/api/checkouts', user.storeCustomerId],
    });
    await phone.press('Checkout');
    await expectText('Checkout didn’t load');
    await removeFault();
    await phone.press('Try again');
    await waitForPage();

    expect(await listCheckouts()).toHaveLength(1);
  });

  test('an offline checkout continues when the connection returns', async () => {
    await launchWithBag();
    phone.setOnline(false);
    await phone.press('Checkout');
    await expectText(/Checkout continues as soon as/);
    phone.setOnline(true);

    expect(await waitForPage()).toBeOnTheScreen();
  });

  test('a sold-out line is left out once the change is accepted', async () => {
    await launchWithBag(2);
    await storeControl.setStock(getVariant('VW-B427-20').id, 0, user.storeCustomerId);
    await phone.press('Checkout');
    await expectText('Will be removed');
    await phone.press('Accept and continue');
    await waitForPage();

    expect((await listCheckouts()).at(-1).lines).toMatchObject([{ variantId }]);
  });

  test('a changed price opens the checkout once it is accepted', async () => {
    await launchWithBag();
    await storeControl.setPrice(variantId, 27_500, user.storeCustomerId);
    await phone.press('Checkout');
    await expectText('Was $260.00, now $275.00 each');
    await phone.press('Accept and continue');

    expect(await waitForPage()).toBeOnTheScreen();
  });

  test('a retry succeeds once the store has set up the pro prices', async () => {
    await launchWithBag();
    await storeControl.setRetailFallback(user.storeCustomerId, true);
    await phone.press('Checkout');
    await expectText(/before you paid retail/);
    await storeControl.setRetailFallback(user.storeCustomerId, false);
    await phone.press('Try again');

    expect(await waitForPage()).toBeOnTheScreen();
  });

  test('251 lines get a message that names the limit', async () => {
    await launchWithBag(251);
    await phone.press('Checkout');

    await expectText(/One order holds up to 250 items/);
  });

  test('an expired checkout restarts as a new one', async () => {
    await launchWithBag();
    const { id, url } = await openCheckout();
    await storeControl.expireCheckout(id);
    reportViewEvent('pageLoad', `${url}/expired`);
    await phone.press('Start again');
    await waitForPage();

    expect(await listCheckouts()).toMatchObject([{ status: 'expired' }, { status: 'open' }]);
  });
});

describe('confirming a payment', () => {
  test('250 lines check out', async () => {
    await launchWithBag(250);
    const { id, url } = await openCheckout();
    await storeControl.payCheckout(id);
    reportViewEvent('pageLoad', `${url}/complete`);

    await expectText('250 items');
  });

  test('a completion page without a payment leaves the bag intact', async () => {
    await launchWithBag();
    const { url } = await openCheckout();
    reportViewEvent('pageLoad', `${url}/complete`);
    await expectText('Your order isn’t confirmed yet');
    await phone.press('Close');

    await expectText(/^1 pack/);
  });

  test('closing confirms a payment whose completion event never fired', async () => {
    await launchWithBag();
    await storeControl.payCheckout((await openCheckout()).id);
    await phone.press('Close');
    await phone.press('Back to catalog');

    expect(await phone.screen.findByLabelText('Bag, 0 items')).toBeOnTheScreen();
    expect(await listUserDocuments('orders', user.id)).toHaveLength(1);
  });

  test('a page that fails to load after payment leads to the confirmation', async () => {
    await launchWithBag();
    await storeControl.payCheckout((await openCheckout()).id);
    reportViewEvent('loadError');

    await expectText(/^Thank you/);
  });

  test('the next launch confirms a payment whose app was killed', async () => {
    await launchWithBag();
    const { id } = await openCheckout();
    await phone.quit();
    await storeControl.payCheckout(id);
    await phone.launch();

    expect(await phone.screen.findByLabelText('Bag, 0 items')).toBeOnTheScreen();
    expect(await listUserDocuments('orders', user.id)).toHaveLength(1);
  });

  test('a reconnect confirms a payment that was left while offline', async () => {
    await launchWithBag();
    await storeControl.payCheckout((await openCheckout()).id);
    phone.setOnline(false);
    await leaveCheckout();
    await phone.screen.findByLabelText(`Quantity of ${ITEM}`);
    phone.setOnline(true);

    await expectText('Your bag is empty');
  });

  test('lines of an unconfirmed payment are not checked out again', async () => {
    await launchWithBag();
    const { id } = await openCheckout();
    await storeControl.payCheckout(id);
    const removeFault = await breakConfirmation(id);
    await leaveCheckout();
    await phone.type(`Quantity of ${ITEM}`, '3');
    await phone.press('Checkout');
    await expectText('Checkout didn’t load');
    await removeFault();
    await phone.press('Try again');
    await phone.press('Check out 2 packs');
    await waitForPage();

    expect(await listCheckouts()).toMatchObject([
      { status: 'completed', lines: [{ quantity: 1 }] },
      { status: 'open', lines: [{ quantity: 2 }] },
    ]);
  });

  test('a Quick Order checkout leaves the bag alone', async () => {
    await launchWithBag();
    await phone.press('Back');
    await phone.openTab('Quick Order');
    await phone.type(`Quantity of ${ITEM}`, '2');
    const { id, url } = await openCheckout();
    await storeControl.payCheckout(id);
    reportViewEvent('pageLoad', `${url}/complete`);
    await phone.press('Back to catalog');

    expect(await phone.screen.findByLabelText('Bag, 1 item')).toBeOnTheScreen();
  });
});
