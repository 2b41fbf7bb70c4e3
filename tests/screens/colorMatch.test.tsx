import { commonErrors } from '../../contracts/errors';
import { deviceErrors } from '../../src/core/services/deviceServices';
import { createProUser, createUser, listUserDocuments } from '../support/backend';
import { launchPhone } from '../support/phone';
import {
  createDarkPhoto,
  createHairPhoto,
  createMatch,
  createPickedPhoto,
  HONEY_MELT_CODE,
} from '../support/shadeMatches';

async function openColorMatch(user) {
  const phone = await launchPhone(user);
  await phone.openTab('Color Match');
  return phone;
}

async function takePhoto(phone) {
  await phone.press('Match a photo');
  await phone.press('Agree and continue');
  await phone.press('Take a photo');
}

async function submitPhoto(phone, photo) {
  phone.photoPicker.pickPhoto.mockResolvedValue(await createPickedPhoto(photo));
  await takePhoto(phone);
}

test('a photo leads through a confirmed shade, method and length to the bag', async () => {
  const user = await createProUser();
  const phone = await openColorMatch(user);

  await submitPhoto(phone, await createHairPhoto());
  await phone.press('Confirm shade');
  await phone.screen.findByText('Choose a method');
  await phone.press(/^Volume weft/);
  await phone.press('22″', 'radio');
  await phone.press(/^Add to bag/);
  await phone.press('Bag, 1 item');

  expect(await phone.screen.findByText('Honey Melt · 22″')).toBeOnTheScreen();
  expect(await listUserDocuments('shadeMatches', user.id)).toMatchObject([
    { confirmedShadeCode: HONEY_MELT_CODE },
  ]);
});

test('a denied camera leaves the library', async () => {
  const phone = await openColorMatch(await createUser());
  phone.photoPicker.pickPhoto.mockRejectedValue(deviceErrors.create('camera_denied', 'Denied'));

  await takePhoto(phone);

  expect(await phone.screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(phone.screen.getByText('Choose from library')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Take a photo')).toBeNull();
});

test('a failed upload is retried with the same photo', async () => {
  const phone = await openColorMatch(await createUser());
  const error = commonErrors.create('storage_unavailable', 'PUT returned 503');
  phone.fileUploader.upload.mockRejectedValueOnce(error);
  await submitPhoto(phone, await createHairPhoto());

  await phone.press('Try again');

  expect(await phone.screen.findByText('9 left')).toBeOnTheScreen();
  expect(phone.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

test('a dark photo gives its cause and the shade families', async () => {
  const phone = await openColorMatch(await createUser());

  await submitPhoto(phone, await createDarkPhoto());
  await phone.screen.findByText('The photo looks too dark');
  await phone.press('Rooted');

  expect(await phone.screen.findByRole('radio', { name: 'Rooted' })).toBeChecked();
});

test('a deleted match leaves the past matches', async () => {
  const user = await createUser();
  await createMatch(user);
  const phone = await openColorMatch(user);

  await phone.press(/^Honey Melt/);
  await phone.press('Delete this match');
  await phone.press('Delete match');

  expect(await phone.screen.findByText(/^No matches yet/)).toBeOnTheScreen();
});
