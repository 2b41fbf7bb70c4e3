import { answerInfoRequest, submitApplication } from '../../contracts/applications';
import { getUploadPrefix, getUserPrefix, MAX_UPLOAD_BYTE_COUNT } from '../../contracts/media';
import { renderEvidenceImage } from '../../dev/seed/renderEvidenceImage';
import {
  handleAnswerInfoRequest,
  MAX_SUBMISSION_COUNT,
} from '../../functions/src/applications/applicantHandlers';
import {
  applyAs,
  editReview,
  getDocument,
  PDF_BYTES,
  STUDENT_DETAILS,
  uploadEvidence,
} from '../support/applications';
import { addFault, createProUser, createUser, listUserDocuments } from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

let user;

beforeEach(async () => {
  user = await createUser();
});

function submitEvidence(...evidence) {
  return applyAs(user, STUDENT_DETAILS, evidence);
}

async function getEvidence(applicationId) {
  return (await getDocument(`applications/${applicationId}`)).evidence;
}

describe('submitting', () => {
  it('makes one application from two submissions at once', async () => {
    const evidence = [await uploadEvidence(user)];
    const submit = () => callAs(user, submitApplication, { details: STUDENT_DETAILS, evidence });

    const results = await Promise.allSettled([submit(), submit()]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await listUserDocuments('applications', user.id)).toHaveLength(1);
    expect(await services.storage.listKeys(getUserPrefix(user.id))).toHaveLength(1);
  });

  it('refuses an approved user', async () => {
    await expect(applyAs(await createProUser())).rejects.toMatchObject({ code: 'already_applied' });
  });

  it('accepts a new application after a rejection', async () => {
    await editReview(await applyAs(user), { decision: 'rejected', reviewerNote: 'Expired.' });

    await applyAs(user);

    expect(await getDocument(`users/${user.id}`)).toMatchObject({ proStatus: 'in_review' });
  });

  it('refuses an unknown country', async () => {
    await expect(applyAs(user, { ...STUDENT_DETAILS, country: 'ZZ' })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses an attempt above the limit', async () => {
    const textFile = await uploadEvidence(user, Buffer.from('text'));
    for (let index = 0; index < MAX_SUBMISSION_COUNT; index++) {
      await submitEvidence(textFile).catch(() => {});
    }

    await expect(applyAs(user)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('evidence', () => {
  it.each([0, 6])('refuses %i files', async fileCount => {
    const evidence = Array(fileCount).fill(await uploadEvidence(user));

    await expect(
      callAs(user, submitApplication, { details: STUDENT_DETAILS, evidence }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('refuses another user’s upload', async () => {
    const upload = await uploadEvidence(await createUser());

    await expect(submitEvidence(upload)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('names a file that is neither a PDF nor a JPEG', async () => {
    const upload = await uploadEvidence(user, Buffer.from('<html></html>'), 'page.pdf');

    await expect(submitEvidence(upload)).rejects.toMatchObject({
      code: 'evidence_wrong_type',
      userMessage: expect.stringContaining('page.pdf'),
    });
  });

  it('refuses a file above 10 MB whose declared size is smaller', async () => {
    const upload = await uploadEvidence(
      user,
      Buffer.concat([PDF_BYTES], MAX_UPLOAD_BYTE_COUNT + 1),
    );

    await expect(submitEvidence({ ...upload, byteCount: 100 })).rejects.toMatchObject({
      code: 'evidence_too_large',
    });
  });

  it('refuses an upload that does not exist', async () => {
    const upload = await uploadEvidence(user);
    await services.storage.remove(upload.key);

    await expect(submitEvidence(upload)).rejects.toMatchObject({ code: 'evidence_missing' });
  });

  it('records the real type of a JPEG that was uploaded as a PDF', async () => {
    const upload = await uploadEvidence(user, await renderEvidenceImage('License', 'Demo'));

    const [file] = await getEvidence(await submitEvidence(upload));

    expect(file.mediaType).toBe('image/jpeg');
  });

  it('keeps the checked bytes when the upload is overwritten later', async () => {
    const upload = await uploadEvidence(user);
    const [file] = await getEvidence(await submitEvidence(upload));

    await services.storage.write(upload.key, Buffer.from('other'), 'application/pdf');

    expect(await services.storage.read(file.key)).toEqual(PDF_BYTES);
  });

  it('leaves no copy when one of two files is refused', async () => {
    const uploads = [await uploadEvidence(user), await uploadEvidence(user, Buffer.from('text'))];

    await submitEvidence(...uploads).catch(() => {});

    expect(await services.storage.listKeys(getUserPrefix(user.id))).toEqual([]);
  });

  it('accepts the same uploads after a storage failure', async () => {
    const upload = await uploadEvidence(user);
    const match = ['PUT', getUserPrefix(user.id)];
    const removeFault = await addFault({ service: 'storage', mode: 'error', match });
    await expect(submitEvidence(upload)).rejects.toMatchObject({ code: 'storage_unavailable' });
    await removeFault();

    expect(await getEvidence(await submitEvidence(upload))).toHaveLength(1);
  });

  it('removes the uploads after a submission', async () => {
    await applyAs(user);

    expect(await services.storage.listKeys(getUploadPrefix(user.id))).toEqual([]);
  });
});

describe('answering a request for information', () => {
  let applicationId;
  let earlierEvidence;

  function answerAs(caller, evidence, reply = '') {
    const request = answerInfoRequest.request.parse({ applicationId, evidence, reply });
    return handleAnswerInfoRequest(services, caller.id, request);
  }

  beforeEach(async () => {
    applicationId = await applyAs(user);
    earlierEvidence = await getEvidence(applicationId);
    await editReview(applicationId, { decision: 'needs_info', reviewerNote: 'Add the back.' });
  });

  it('returns the application to review with the new file and the reply', async () => {
    const upload = await uploadEvidence(user, PDF_BYTES, 'back.pdf');

    await answerAs(user, [...earlierEvidence, upload], 'Here it is.');

    expect(await getDocument(`reviewQueue/${applicationId}`)).toMatchObject({
      status: 'in_review',
      applicantReply: 'Here it is.',
      evidence: [{ name: 'evidence.pdf' }, { name: 'back.pdf' }],
    });
  });

  it('deletes a file that the applicant removed', async () => {
    await answerAs(user, [await uploadEvidence(user)]);

    expect(await services.storage.listKeys(earlierEvidence[0].key)).toEqual([]);
  });

  it('refuses an answer with no new file and no reply', async () => {
    await expect(answerAs(user, earlierEvidence)).rejects.toMatchObject({ code: 'reply_empty' });
  });

  it('refuses another user', async () => {
    await expect(answerAs(await createUser(), earlierEvidence, 'Hello')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('refuses a second answer', async () => {
    await answerAs(user, earlierEvidence, 'First');

    await expect(answerAs(user, earlierEvidence, 'Second')).rejects.toMatchObject({
      code: 'info_not_requested',
    });
  });
});
