import { html } from 'hono/html';
import ky from 'ky';
import { consoleUrl } from '../environment';
import type { InboxMessage } from '../fakes/inbox/startInbox';
import type { Html } from './page';

const VISIBLE_MESSAGE_COUNT = 8;

export async function renderInboxRows(): Promise<Html> {
  const messages = await ky(`${consoleUrl}/inbox/messages`).json<InboxMessage[]>();
  const rows = messages.slice(0, VISIBLE_MESSAGE_COUNT).map(
    ({ id, to, subject, receivedAt }) =>
      html`<tr>
        <td>${to}</td>
        <td><a href="/inbox/messages/${id}" target="_blank">${subject}</a></td>
        <td class="muted">${new Date(receivedAt).toLocaleTimeString()}</td>
      </tr>`,
  );
  return rows.length > 0
    ? html`<table>
        ${rows}
      </table>`
    : html`<p class="muted">No email yet.</p>`;
}

export async function renderInbox(): Promise<Html> {
  return html`<section>
    <h2>Inbox</h2>
    <div id="inbox">${await renderInboxRows()}</div>
    <script>
      setInterval(async () => {
        document.getElementById('inbox').innerHTML = await (await fetch('/inbox-rows')).text();
      }, 2000);
    </script>
  </section>`;
}
