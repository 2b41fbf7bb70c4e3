import { commonErrors } from '../../contracts/errors';
import { MAX_UPLOAD_BYTE_COUNT } from '../../contracts/media';
import { enterStudentDetails, openApplicationForm, pickPdf } from '../support/applicationForm';
import { applyAs, editReview, waitForTasks } from '../support/applications';
import { createUser, firestore, getVariant, storeControl, waitUntil } from '../support/backend';
import { launchPhone } from '../support/phone';

async function openEvidenceStep() {
  const phone = await launchPhone(await createUser());
  await openApplicationForm(phone);
  await enterStudentDetails(phone);
  return phone;
}

test('the draft and its files survive a restart', async () => {
  const phone = await openEvidenceStep();
  await pickPdf(phone, 'letter.pdf');
  await phone.press('Continue');
  await waitUntil(() => phone.getStoredText().includes('"step":"review"'));

  await phone.restart();
  await openApplicationForm(phone);

  expect(await phone.screen.findByText('letter.pdf')).toBeOnTheScreen();
  expect(phone.screen.getByText('Demo Student')).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const phone = await openEvidenceStep();
  phone.fileUploader.upload.mockRejectedValueOnce(commonErrors.create('storage_unavailable', ''));
  await pickPdf(phone, 'letter.pdf');

  await phone.press('Retry letter.pdf');

  expect(await phone.screen.findByText('1 KB · Uploaded')).toBeOnTheScreen();
});

test('a file above 10 MB is refused before any upload', async () => {
  const phone = await openEvidenceStep();

  await pickPdf(phone, 'scan.pdf', MAX_UPLOAD_BYTE_COUNT + 1);

  expect(await phone.screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(phone.fileUploader.upload).not.toHaveBeenCalled();
});

test('a revocation erases the pro prices on the phone', async () => {
  const proAmount = 7_654_321;
  const user = await createUser();
  const applicationId = await applyAs(user);
  await editReview(applicationId, { decision: 'approved' });
  await waitForTasks(user);
  const customerId = (await firestore.doc(`users/${user.id}`).get()).get('storeCustomerId');
  await storeControl.setPrice(getVariant('VW-B427-22').id, proAmount, customerId);
  const phone = await launchPhone(user);
  await waitUntil(() => phone.getStoredText().includes(`:${proAmount}`));

  await editReview(applicationId, { decision: 'revoked', reviewerNote: 'Enrollment ended.' });

  await waitUntil(() => phone.getStoredText().includes('"tier":"retail"'));
  expect(phone.getStoredText()).not.toContain(`:${proAmount}`);
});
