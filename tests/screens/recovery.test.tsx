import { createProUser } from '../support/backend';
import { TestPhone } from '../support/phone';

test('an error in the component tree shows a recovery screen that reopens the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = new TestPhone();
  const onMessage = jest.spyOn(phone.pushGateway, 'onMessage').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await phone.launch(await createProUser());
  await phone.screen.findByText('Something went wrong');
  onMessage.mockRestore();

  await phone.press('Reopen Weftline');

  expect(await phone.screen.findByText('Browse by shade')).toBeOnTheScreen();
});
