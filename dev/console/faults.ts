import { Hono } from 'hono';
import { html } from 'hono/html';
import { FAULT_MODES, FAULT_SERVICES, faultSchema, type FaultRegistry } from '../fakes/faults';
import type { Html } from './page';

function renderSelect(label: string, name: string, values: readonly string[]): Html {
  return html`<label
    >${label}
    <select name="${name}">
      ${values.map(value => html`<option>${value}</option>`)}
    </select></label
  >`;
}

export function renderFaults(faults: FaultRegistry): Html {
  const rows = faults.list().map(
    ({ id, service, mode, match }) =>
      html`<tr>
        <td>${service}</td>
        <td>${mode}</td>
        <td class="muted">${match.join(', ') || 'every request'}</td>
        <td>
          <form method="post" action="/faults/${id}/remove"><button>Remove</button></form>
        </td>
      </tr>`,
  );
  return html`<section>
    <h2>Faults</h2>
    <table>
      ${rows}
    </table>
    <form method="post" action="/faults">
      ${renderSelect('Service', 'service', FAULT_SERVICES)}
      ${renderSelect('Mode', 'mode', FAULT_MODES)}
      <label>Only requests that contain <input name="match" placeholder="/rates" /></label>
      <button>Add fault</button>
    </form>
  </section>`;
}

export function createFaultRoutes(faults: FaultRegistry): Hono {
  return new Hono()
    .post('/', async context => {
      const { match, ...fault } = await context.req.parseBody();
      faults.add(faultSchema.parse({ ...fault, match: match ? [match] : [] }));
      return context.redirect('/');
    })
    .post('/:faultId/remove', context => {
      faults.remove(context.req.param('faultId'));
      return context.redirect('/');
    });
}
