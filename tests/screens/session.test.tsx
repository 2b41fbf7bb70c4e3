import { act } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import {
  addFault,
  createEmail,
  createProUser,
  createUser,
  firestore,
  getSignInCode,
  storeControl,
  waitUntil,
} from '../support/backend';
import { launchPhone, type TestPhone } from '../support/phone';

const WHOLESALE_PRICE = 'From $260.00';
const RETAIL_PRICE = 'From $520.00';

async function requestCode(phone: TestPhone, email: string) {
  await phone.press('Sign in');
  await phone.type('Email address', email);
  await phone.press('Email me a code');
}

async function signIn(phone: TestPhone, email: string) {
  await requestCode(phone, email);
  await phone.type('6-digit code', await getSignInCode(email));
  await phone.screen.findByText('Browse by shade');
}

async function signOut(phone: TestPhone) {
  await phone.openTab('Account');
  await phone.press(/Sign out/);
  await phone.screen.findByText('Browse as guest');
}

async function launchWithProPrices() {
  const user = await createProUser();
  const phone = await launchPhone(user);
  await phone.screen.findAllByText(WHOLESALE_PRICE);
  return { user, phone };
}

test('a pasted code with a space signs in without a further tap', async () => {
  const user = await createProUser();
  const phone = await launchPhone();
  await requestCode(phone, user.email);
  const code = await getSignInCode(user.email);

  await phone.type('6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await phone.screen.findAllByText(WHOLESALE_PRICE)).not.toHaveLength(0);
});

test('requesting a code offline says so and keeps the address', async () => {
  const email = createEmail();
  const phone = await launchPhone();
  phone.setOnline(false);

  await requestCode(phone, email);

  expect(await phone.screen.findByText(/^You’re offline/)).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('Email address')).toHaveDisplayValue(email);
});

test('the session survives a restart through the keychain', async () => {
  const { user, phone } = await launchWithProPrices();

  await phone.restart();
  await phone.firebase.auth.authStateReady();

  expect(phone.firebase.auth.currentUser.uid).toBe(user.id);
  expect(phone.getStoredText()).not.toContain('refreshToken');
});

test('an offline start shows the saved catalog, and prices with their age', async () => {
  const { phone } = await launchWithProPrices();
  phone.setOnline(false);

  await phone.restart();

  expect(
    await phone.screen.findByText(/^You’re offline\. Prices are from .* ago/),
  ).toBeOnTheScreen();
  expect(phone.screen.getAllByText(WHOLESALE_PRICE)).not.toHaveLength(0);
});

test('the catalog loads by itself after Firestore lost its connection', async () => {
  const phone = await launchPhone();
  await disableNetwork(phone.firebase.firestore);

  await phone.press('Browse as guest');

  expect(await phone.screen.findByText('Browse by shade')).toBeOnTheScreen();
});

test('corrupt device storage does not stop launch', async () => {
  const { phone } = await launchWithProPrices();
  await phone.quit();
  phone.storage.entries.forEach((_text, key) => phone.storage.entries.set(key, '{"corrupt'));

  await phone.launch();

  expect(await phone.screen.findAllByText(WHOLESALE_PRICE)).not.toHaveLength(0);
});

test('after switching accounts nothing of the first account shows or is cached', async () => {
  const { user, phone } = await launchWithProPrices();
  await phone.press('Balayage');
  await phone.press(/^Add to bag/);
  await phone.press('Back');

  await signOut(phone);
  await signIn(phone, (await createUser()).email);

  await phone.screen.findAllByText(RETAIL_PRICE);
  expect(phone.screen.getByRole('button', { name: 'Bag, 0 items' })).toBeOnTheScreen();
  expect(phone.getStoredText()).not.toContain('wholesale');
  expect(phone.getStoredText()).not.toContain(user.email);
});

test('prices that arrive after sign-out are dropped', async () => {
  const user = await createProUser();
  const delayMs = 2000;
  await addFault({ service: 'store', mode: 'slow', delayMs, match: [user.storeCustomerId] });
  const phone = await launchPhone(user);
  await waitUntil(() => storeControl.getRequestCount(user.storeCustomerId));

  await signOut(phone);
  await act(() => new Promise(resolve => setTimeout(resolve, delayMs + 500)));

  expect(phone.getStoredText()).not.toContain('wholesale');
});

test('losing Pro Access replaces the prices on screen and on the device', async () => {
  const { user, phone } = await launchWithProPrices();

  await firestore.doc(`users/${user.id}`).update({ proStatus: 'rejected' });

  await phone.screen.findAllByText(RETAIL_PRICE);
  expect(phone.getStoredText()).not.toContain('wholesale');
});

test('a store that falls back to retail is not shown as a pro price', async () => {
  const user = await createProUser();
  await storeControl.setRetailFallback(user.storeCustomerId, true);
  const phone = await launchPhone(user);

  await phone.press('Balayage');

  expect(await phone.screen.findByText('Retail price')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Your pro price')).toBeNull();
});

test('prices load on a retry after the store failed', async () => {
  const user = await createProUser();
  const removeFault = await addFault({
    service: 'store',
    mode: 'nonsense',
    match: [user.storeCustomerId],
  });
  const phone = await launchPhone(user);
  await phone.screen.findByText(/^Prices didn’t load/);
  await removeFault();

  await phone.press('Refresh prices');

  expect(await phone.screen.findAllByText(WHOLESALE_PRICE)).not.toHaveLength(0);
});
