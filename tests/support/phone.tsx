import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, type RenderResult } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { connectDevFirebase } from '../../dev/connectDevFirebase';
import { portOffset } from '../../dev/environment';
import { App } from '../../src/app/App';
import type { FirebaseClients } from '../../src/core/services/AppServices';
import { auth, firestore } from './backend';
import { createTestPushGateway } from './createTestPushGateway';
import {
  createFakeClipboard,
  createFakeConnectivity,
  TestDatePickerView,
  uploadFromDisk,
} from './deviceFakes';
import { createMemoryStorage } from './memoryStorage';
import { TestCheckoutView } from './TestCheckoutView';

const runningPhones = new Set<TestPhone>();

// The real backend updates the screen at any time, so updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => Promise.all([...runningPhones].map(phone => phone.quit())));
afterAll(() => firestore.terminate());

/** The whole app against the emulators, with fakes for the device. Storage survives `restart`. */
export class TestPhone {
  readonly storage = createMemoryStorage();
  readonly keychain = createMemoryStorage();
  readonly connectivity = createFakeConnectivity();
  readonly clipboard = createFakeClipboard();
  readonly pushGateway = createTestPushGateway();
  readonly photoPicker = { pickPhoto: jest.fn() };
  readonly documentPicker = { pickDocument: jest.fn() };
  readonly fileUploader = { upload: jest.fn(uploadFromDisk) };
  screen: RenderResult;
  firebase: FirebaseClients;
  private readonly appName = randomUUID();

  async launch(user?: { id: string }) {
    const persistence = getReactNativePersistence(this.keychain);
    this.firebase = connectDevFirebase({ portOffset, persistence, appName: this.appName });
    if (user) {
      await signInWithCustomToken(this.firebase.auth, await auth.createCustomToken(user.id));
    }
    const services = {
      ...this.firebase,
      keyValueStorage: this.storage,
      connectivity: this.connectivity,
      clipboard: this.clipboard,
      pushGateway: this.pushGateway,
      photoPicker: this.photoPicker,
      documentPicker: this.documentPicker,
      fileUploader: this.fileUploader,
      CheckoutView: TestCheckoutView,
      DatePickerView: TestDatePickerView,
    };
    this.screen = render(<App services={services} />);
    runningPhones.add(this);
  }

  async quit() {
    runningPhones.delete(this);
    this.screen.unmount();
    await deleteApp(this.firebase.auth.app);
  }

  async restart() {
    await this.quit();
    await this.launch();
  }

  setOnline(isOnline: boolean) {
    act(() => this.connectivity.setOnline(isOnline));
  }

  /** Waits for an enabled control and presses it. Of several matches, it takes the last. */
  async press(name: string | RegExp, role = 'button') {
    const controls = await this.screen.findAllByRole(role, { name, disabled: false });
    fireEvent.press(controls.at(-1));
  }

  openTab(name: string) {
    return this.press(name, 'tab');
  }

  async type(label: string | RegExp, text: string) {
    fireEvent.changeText(await this.screen.findByLabelText(label), text);
  }

  /** Everything in device storage, as one string. */
  getStoredText() {
    return [...this.storage.entries.values()].join('\n');
  }
}

/** Opens a fresh install: signed in on the Catalog tab with `user`, or else on onboarding. */
export async function launchPhone(user?: { id: string }) {
  const phone = new TestPhone();
  await phone.launch(user);
  await phone.screen.findByText(user ? 'Browse by shade' : 'Browse as guest');
  return phone;
}
