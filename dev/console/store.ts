import { Hono } from 'hono';
import { html } from 'hono/html';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { formatMoney } from '../../contracts/format';
import type { StoreOrder } from '../../contracts/storeApi';
import { storeUrl } from '../environment';
import { createStoreControl } from '../fakes/store/storeControl';
import type { Html } from './page';

const VISIBLE_ORDER_COUNT = 12;

const storeControl = createStoreControl(storeUrl);

const optionalNumberSchema = z.union([
  z.literal('').transform(() => undefined),
  z.coerce.number().nonnegative(),
]);
const variantFormSchema = z.object({
  sku: z.string().trim().toUpperCase(),
  stockCount: optionalNumberSchema,
  wholesalePrice: optionalNumberSchema,
});

function renderOrder(order: StoreOrder, email: string | undefined): Html {
  const status = order.statusHistory.at(-1)?.status;
  const actions = html`<form method="post" action="/store/orders/${order.id}/advance">
      <button>Advance</button>
    </form>
    <form method="post" action="/store/orders/${order.id}/cancel"><button>Cancel</button></form>`;
  return html`<tr>
    <td>#${order.number}</td>
    <td>${email}</td>
    <td>${formatMoney(order.total, order.currency)}</td>
    <td>${status}</td>
    <td>${status === 'delivered' || status === 'cancelled' ? '' : actions}</td>
  </tr>`;
}

export async function renderOrders(): Promise<Html> {
  const [orders, customers] = await Promise.all([
    storeControl.listOrders(),
    storeControl.listCustomers(),
  ]);
  const emails = new Map(customers.map(customer => [customer.id, customer.email]));
  const rows = orders
    .slice(-VISIBLE_ORDER_COUNT)
    .reverse()
    .map(order => renderOrder(order, emails.get(order.customerId)));
  return html`<section>
    <h2>Latest orders</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

export function renderVariantForm(): Html {
  return html`<section>
    <h2>Stock and prices</h2>
    <p class="muted">
      A product’s page in the app shows its SKU. An empty field is left unchanged.
    </p>
    <form method="post" action="/store/variants">
      <label>SKU <input name="sku" value="VW-B427-22" required /></label>
      <label>Stock <input name="stockCount" type="number" min="0" /></label>
      <label
        >Wholesale price (USD) <input name="wholesalePrice" type="number" min="0" step="0.01"
      /></label>
      <button>Save</button>
    </form>
  </section>`;
}

async function updateVariant({
  sku,
  stockCount,
  wholesalePrice,
}: z.infer<typeof variantFormSchema>): Promise<void> {
  const products = await storeControl.listProducts();
  const variant = products
    .flatMap(product => product.variants)
    .find(candidate => candidate.sku === sku);
  if (!variant) {
    throw new HTTPException(404, { message: `No variant has SKU ${sku}.` });
  }
  if (stockCount !== undefined) {
    await storeControl.setStock(variant.id, stockCount);
  }
  if (wholesalePrice !== undefined) {
    await storeControl.setPrice(variant.id, Math.round(wholesalePrice * 100));
  }
}

export function createStoreRoutes(): Hono {
  return new Hono()
    .post('/orders/:orderId/advance', async context => {
      await storeControl.advanceOrder(context.req.param('orderId'));
      return context.redirect('/');
    })
    .post('/orders/:orderId/cancel', async context => {
      await storeControl.cancelOrder(context.req.param('orderId'));
      return context.redirect('/');
    })
    .post('/variants', async context => {
      await updateVariant(variantFormSchema.parse(await context.req.parseBody()));
      return context.redirect('/');
    });
}
