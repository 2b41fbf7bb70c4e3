import { Hono } from 'hono';
import { html } from 'hono/html';
import { auth } from '../adminApp';
import { previewUrl } from '../environment';
import { TEST_ACCOUNTS } from '../testAccounts';
import type { Html } from './page';

export function renderAccounts(): Html {
  const rows = Object.values(TEST_ACCOUNTS).map(
    ({ email, description }) =>
      html`<tr>
        <td>${email}</td>
        <td class="muted">${description}</td>
        <td>
          <a href="/phone?email=${encodeURIComponent(email)}" target="weftline-phone">Open</a>
        </td>
      </tr>`,
  );
  return html`<section>
    <h2>Test accounts</h2>
    <p class="muted">
      Sign in with one of these addresses, or any other. The code arrives in the inbox below.
    </p>
    <table>
      ${rows}
    </table>
  </section>`;
}

async function getPreviewUrl(email: string | undefined): Promise<string> {
  if (!email) {
    return previewUrl;
  }
  const { uid } = await auth.getUserByEmail(email);
  return `${previewUrl}/?token=${await auth.createCustomToken(uid)}`;
}

/** Shows the preview at a phone's size, signed in when `email` is given. */
export function createPhoneRoutes(): Hono {
  return new Hono().get('/', async context =>
    context.html(
      html`<!doctype html>
        <title>Weftline preview</title>
        <body
          style="display: grid; place-items: center; height: 100vh; margin: 0; background: #d9d5cb"
        >
          <iframe
            title="Weftline"
            src="${await getPreviewUrl(context.req.query('email'))}"
            allow="clipboard-read; clipboard-write"
            style="width: 390px; height: min(844px, 96vh); border: 0; border-radius: 28px; background: #0f0f0f"
          ></iframe>
        </body>`,
    ),
  );
}
