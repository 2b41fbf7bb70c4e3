import { enterStudentDetails, openApplicationForm, pickPdf } from '../support/applicationForm';
import { createUser, listUserDocuments } from '../support/backend';
import { launchPhone } from '../support/phone';

test('a student’s application with one file and no license goes to review', async () => {
  const user = await createUser();
  const phone = await launchPhone(user);

  await openApplicationForm(phone);
  await enterStudentDetails(phone);
  await pickPdf(phone, 'enrollment-letter.pdf');
  await phone.press('Continue');
  await phone.press('Submit application');

  expect(await phone.screen.findByText('We’re reviewing your application')).toBeOnTheScreen();
  expect(await listUserDocuments('applications', user.id)).toMatchObject([
    { status: 'in_review', licenseNumber: null, evidence: [{ name: 'enrollment-letter.pdf' }] },
  ]);
});
