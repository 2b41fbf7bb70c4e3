import { FaultRegistry } from '../../../dev/fakes/faults';
import { startInbox } from '../../../dev/fakes/inbox/startInbox';
import { createSmtpMailer } from './smtpMailer';

const EMAIL = {
  to: 'stylist@weftline.test',
  subject: 'Your sign-in code',
  heading: 'Here’s your code',
  paragraphs: ['Enter it in the app.'],
  code: '482913',
};

let faults;
let inbox;

function createMailer(settings = {}) {
  const url = `smtp://127.0.0.1:${inbox.port}`;
  return createSmtpMailer({ url, from: 'Weftline <hello@weftline.test>', ...settings });
}

async function listMessages(to = EMAIL.to) {
  return (await inbox.app.request(`/messages?to=${to}`)).json();
}

async function getLatestHtml() {
  const [message] = await listMessages();
  return (await inbox.app.request(`/messages/${message.id}`)).text();
}

beforeEach(async () => {
  faults = new FaultRegistry();
  inbox = await startInbox({ port: 0, faults });
});

afterEach(() => inbox.close());

describe('createSmtpMailer', () => {
  it('sends a text part with the heading, code and paragraphs', async () => {
    await createMailer().send(EMAIL);

    const [message] = await listMessages();
    expect(message).toMatchObject({ to: EMAIL.to, subject: EMAIL.subject });
    expect(message.text).toContain('Here’s your code\n\n482913\n\nEnter it in the app.');
  });

  it('sends an HTML part with the code', async () => {
    await createMailer().send(EMAIL);

    expect(await getLatestHtml()).toContain('>482913<');
  });

  it('escapes markup in every field', async () => {
    const markup = '<b>Cut & Co</b>';
    const fields = { subject: markup, heading: markup, code: markup, paragraphs: [markup] };
    await createMailer().send({ ...EMAIL, ...fields });

    const html = await getLatestHtml();
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;Cut &amp; Co&lt;/b&gt;');
  });

  it.each(['error', 'throttle', 'nonsense', 'lost_response'])(
    'rejects with email_unavailable on fault %s',
    async mode => {
      faults.add({ service: 'smtp', mode });

      await expect(createMailer().send(EMAIL)).rejects.toMatchObject({ code: 'email_unavailable' });
    },
  );

  it('rejects with email_unavailable after the timeout', async () => {
    faults.add({ service: 'smtp', mode: 'hang' });

    await expect(createMailer({ timeoutMs: 300 }).send(EMAIL)).rejects.toMatchObject({
      code: 'email_unavailable',
    });
  });
});

describe('startInbox', () => {
  it('lists one recipient’s messages, newest first', async () => {
    await createMailer().send({ ...EMAIL, subject: 'First' });
    await createMailer().send({ ...EMAIL, to: 'owner@weftline.test' });
    await createMailer().send({ ...EMAIL, subject: 'Second' });

    expect((await listMessages()).map(message => message.subject)).toEqual(['Second', 'First']);
  });

  it('ignores a fault that matches another recipient', async () => {
    faults.add({ service: 'smtp', mode: 'error', match: ['owner@weftline.test'] });
    await createMailer().send(EMAIL);

    expect(await listMessages()).toHaveLength(1);
  });

  it('answers 404 for an unknown message', async () => {
    expect((await inbox.app.request('/messages/unknown')).status).toBe(404);
  });
});
