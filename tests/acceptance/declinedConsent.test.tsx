import { waitFor } from '@testing-library/react-native';
import { createUser, listUserDocuments } from '../support/backend';
import { launchPhone } from '../support/phone';

test('declining consent uploads nothing and leaves the allowance unused', async () => {
  const user = await createUser();
  const phone = await launchPhone(user);
  await phone.openTab('Color Match');
  await phone.press('Match a photo');
  await phone.screen.findByText(/Weftline and its third-party AI providers/);

  await phone.press('Decline');
  await waitFor(() => expect(phone.screen.queryByText('Before you match')).toBeNull());

  expect(await phone.screen.findByText('10 of 10 analyses left')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Choose from library')).toBeNull();
  expect(phone.photoPicker.pickPhoto).not.toHaveBeenCalled();
  expect(phone.fileUploader.upload).not.toHaveBeenCalled();
  expect(await listUserDocuments('matchQuotas', user.id)).toEqual([]);
});
