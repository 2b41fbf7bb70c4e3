import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { STATE_DIRECTORY } from '../../dev/backend/paths';
import { PDF_BYTES } from './applications';
import type { TestPhone } from './phone';

/** Takes an open application form to its evidence step, as a student in Canada. */
export async function enterStudentDetails(phone: TestPhone) {
  await phone.press(/^Student/, 'radio');
  await phone.press('Continue');
  await phone.press('Canada', 'radio');
  await phone.press('Continue with Canada');
  await phone.type('Full name', 'Demo Student');
  await phone.press('Continue');
  await phone.screen.findByText('Add proof of enrollment');
}

export async function pickPdf(phone: TestPhone, name: string, byteCount = PDF_BYTES.length) {
  const uri = path.join(await mkdtemp(path.join(STATE_DIRECTORY, 'evidence-')), name);
  await writeFile(uri, PDF_BYTES);
  const file = { uri, name, mediaType: 'application/pdf', byteCount };
  phone.documentPicker.pickDocument.mockResolvedValueOnce(file);
  await phone.press('Add from Files');
}

export async function openApplicationForm(phone: TestPhone) {
  await phone.openTab('Account');
  await phone.press(/^Pro Access/);
}
