import fc from 'fast-check';
import { DAY_MS } from '../../contracts/durations';
import { ORDER_STATUSES } from '../../contracts/orders';
import { refreshOrders } from '../../contracts/orderSync';
import { functionsUrl } from '../../dev/environment';
import { reconcileOrders } from '../../functions/src/orders/reconcileOrders';
import { saveStoreOrder, syncOrder } from '../../functions/src/orders/syncOrder';
import {
  createProUser,
  createUser,
  firestore,
  listUserDocuments,
  storeControl,
  waitUntil,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { createOrder, listNotificationKinds, optInToPush, placeSiteOrder } from '../support/orders';
import { services } from '../support/server';

async function createUserWithoutWebhooks() {
  const user = await createProUser();
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'dropped');
  return user;
}

async function getOrderStatus(orderId: string) {
  return (await firestore.doc(`orders/${orderId}`).get()).get('status');
}

/** Returns services whose Firestore rejects any use of a document path that contains `pathPart`. */
function createFailingServices(baseServices, pathPart: string) {
  const failingFirestore = Object.create(firestore);
  failingFirestore.doc = (path: string) => {
    if (path.includes(pathPart)) throw new Error(`Simulated failure at ${path}`);
    return firestore.doc(path);
  };
  return { ...baseServices, firestore: failingFirestore };
}

describe('webhooks', () => {
  test('an order from the store’s own site appears with its notification', async () => {
    const user = await createProUser();

    const order = await placeSiteOrder(user);

    const [notification] = await waitUntil(async () => {
      const notifications = await listUserDocuments('notifications', user.id);
      return notifications.length > 0 && notifications;
    });
    expect(notification).toMatchObject({
      orderId: order.id,
      title: `Order #${order.number} confirmed`,
      read: false,
    });
    expect(await getOrderStatus(order.id)).toBe('confirmed');
  });

  test('a webhook signed with another secret changes nothing', async () => {
    const order = await placeSiteOrder(await createUserWithoutWebhooks());

    const status = await storeControl.sendWebhook(
      { topic: 'order.updated', orderId: order.id },
      'another-secret',
    );

    expect(status).toBe(401);
    const events = await firestore.collection('storeEvents').where('orderId', '==', order.id).get();
    expect(events.size).toBe(0);
    expect(await getOrderStatus(order.id)).toBeUndefined();
  });

  test.each([
    ['no signature', {}],
    ['a malformed signature', { 'x-store-signature': 'not-hex' }],
  ])('a webhook with %s is refused', async (_name, headers) => {
    const response = await fetch(`${functionsUrl}/receiveStoreWebhook`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ topic: 'order.updated', orderId: '1' }),
    });

    expect(response.status).toBe(401);
  });

  test('any order, duplication and loss of webhooks ends in the same status and history', async () => {
    const user = await createUserWithoutWebhooks();
    const versions = [await placeSiteOrder(user)];
    for (let step = 0; step < 4; step += 1) {
      versions.push(await storeControl.advanceOrder(versions[0].id));
    }
    const expectedStatuses = ORDER_STATUSES.slice(0, 5);
    // Each webhook reads the store at its own moment, so it delivers any one version of the order.
    const deliveries = fc
      .array(fc.constantFrom(...versions), { maxLength: 6 })
      .map(extraVersions => [...extraVersions, versions.at(-1)])
      .chain(all => fc.shuffledSubarray(all, { minLength: all.length }));
    let runCount = 0;

    await fc.assert(
      fc.asyncProperty(deliveries, async deliveredVersions => {
        const id = `${versions[0].id}-${(runCount += 1)}`;
        for (const version of deliveredVersions) {
          const store = { ...services.store, getOrder: async () => ({ ...version, id }) };
          await syncOrder({ ...services, store }, id);
        }

        const order = (await firestore.doc(`orders/${id}`).get()).data();
        const notifications = await firestore
          .collection('notifications')
          .where('orderId', '==', id)
          .orderBy('createdAt')
          .get();
        expect(order.status).toBe('delivered');
        expect(order.statusHistory.map(entry => entry.status)).toEqual(expectedStatuses);
        expect(notifications.docs.map(entry => entry.get('kind'))).toEqual(expectedStatuses);
      }),
      { seed: 20270110, numRuns: 15 },
    );
  });
});

describe('saveStoreOrder', () => {
  test('concurrent calls write one notification for each status', async () => {
    const user = await createUserWithoutWebhooks();
    const confirmed = await placeSiteOrder(user);
    const shipped = await storeControl.advanceOrder(confirmed.id, 'shipped');

    await Promise.all(
      [shipped, confirmed, shipped].map(order => saveStoreOrder(services, user.id, order)),
    );

    expect(await getOrderStatus(confirmed.id)).toBe('shipped');
    expect(await listNotificationKinds(user)).toEqual(['confirmed', 'processing', 'shipped']);
  });

  test('a second call completes one that crashed between notifications', async () => {
    const user = await createUserWithoutWebhooks();
    const order = await storeControl.advanceOrder((await placeSiteOrder(user)).id, 'shipped');
    const failingServices = createFailingServices(services, '-processing');
    await expect(saveStoreOrder(failingServices, user.id, order)).rejects.toThrow('Simulated');

    await saveStoreOrder(services, user.id, order);

    expect(await listNotificationKinds(user)).toEqual(['confirmed', 'processing', 'shipped']);
  });

  test('a repeated call leaves a read notification read', async () => {
    const user = await createUserWithoutWebhooks();
    const order = await placeSiteOrder(user);
    await saveStoreOrder(services, user.id, order);
    const [{ id }] = await listUserDocuments('notifications', user.id);
    await firestore.doc(`notifications/${id}`).update({ read: true });

    await saveStoreOrder(services, user.id, order);

    expect(await listUserDocuments('notifications', user.id)).toMatchObject([{ read: true }]);
  });

  test('a late sync pushes only the current status', async () => {
    const user = await createUserWithoutWebhooks();
    await optInToPush(user);
    const order = await storeControl.advanceOrder((await placeSiteOrder(user)).id, 'shipped');

    await saveStoreOrder(services, user.id, order);

    expect(await listUserDocuments('pushMessages', user.id)).toMatchObject([
      { title: `Order #${order.number} shipped` },
    ]);
  });

  test('an old order is imported as read history, without a push', async () => {
    const user = await createUserWithoutWebhooks();
    await optInToPush(user);

    await createOrder(user, { ageDays: 60 });

    expect(await listUserDocuments('notifications', user.id)).toMatchObject([{ read: true }]);
    expect(await listUserDocuments('pushMessages', user.id)).toEqual([]);
  });
});

describe('reconcileOrders', () => {
  /** Limits the store's list to the orders of `user`, and passes each page through `mapPage`. */
  function createScopedServices(user, mapPage = page => page) {
    const listOrdersUpdatedSince = jest.fn(async function* (since: Date) {
      for await (const page of services.store.listOrdersUpdatedSince(since, user.storeCustomerId)) {
        yield mapPage(page);
      }
    });
    return { ...services, store: { ...services.store, listOrdersUpdatedSince } };
  }

  test('applies changes whose webhooks were lost', async () => {
    const user = await createUserWithoutWebhooks();
    const order = await storeControl.cancelOrder((await placeSiteOrder(user)).id);

    await reconcileOrders(createScopedServices(user));

    expect(await getOrderStatus(order.id)).toBe('cancelled');
    expect(await listNotificationKinds(user)).toEqual(['confirmed', 'cancelled']);
  });

  test('continues from the last change that it saw', async () => {
    const user = await createUserWithoutWebhooks();
    const order = await placeSiteOrder(user);
    const scopedServices = createScopedServices(user);
    await reconcileOrders(scopedServices);

    await reconcileOrders(scopedServices);

    expect(scopedServices.store.listOrdersUpdatedSince).toHaveBeenLastCalledWith(
      new Date(order.updatedAt),
      undefined,
    );
  });

  test('skips a malformed order and saves the next', async () => {
    const user = await createUserWithoutWebhooks();
    const order = await placeSiteOrder(user);

    await reconcileOrders(createScopedServices(user, page => [{ id: 'malformed' }, ...page]));

    expect(await getOrderStatus(order.id)).toBe('confirmed');
  });

  test('an order that fails to save does not block the next, and is retried later', async () => {
    const user = await createUserWithoutWebhooks();
    const failingOrder = await placeSiteOrder(user);
    const nextOrder = await placeSiteOrder(user);
    const scopedServices = createScopedServices(user);

    await reconcileOrders(createFailingServices(scopedServices, `orders/${failingOrder.id}`));
    expect(await getOrderStatus(failingOrder.id)).toBeUndefined();
    expect(await getOrderStatus(nextOrder.id)).toBe('confirmed');

    await reconcileOrders(scopedServices);
    expect(await getOrderStatus(failingOrder.id)).toBe('confirmed');
  });

  test('an order dated in the future does not hide later changes', async () => {
    const user = await createUserWithoutWebhooks();
    await placeSiteOrder(user);
    const updatedAt = new Date(Date.now() + DAY_MS).toISOString();
    await reconcileOrders(createScopedServices(user, ([order]) => [{ ...order, updatedAt }]));
    const laterOrder = await placeSiteOrder(user);

    await reconcileOrders(createScopedServices(user));

    expect(await getOrderStatus(laterOrder.id)).toBe('confirmed');
  });
});

describe('refreshOrders', () => {
  test('imports the caller’s orders and no others', async () => {
    const user = await createUserWithoutWebhooks();
    const ownOrder = await placeSiteOrder(user);
    const otherOrder = await placeSiteOrder(await createUserWithoutWebhooks());

    await callAs(user, refreshOrders, {});

    expect(await getOrderStatus(ownOrder.id)).toBe('confirmed');
    expect(await getOrderStatus(otherOrder.id)).toBeUndefined();
  });

  test('needs Pro Access', async () => {
    await expect(callAs(await createUser(), refreshOrders, {})).rejects.toMatchObject({
      code: 'pro_access_required',
    });
  });
});

test('a second change with the same modification time is saved', async () => {
  const user = await createUserWithoutWebhooks();
  const order = await placeSiteOrder(user);
  await saveStoreOrder(services, user.id, order);
  const advancedOrder = await storeControl.advanceOrder(order.id);

  await saveStoreOrder(services, user.id, { ...advancedOrder, updatedAt: order.updatedAt });

  expect(await getOrderStatus(order.id)).toBe('processing');
});

test('an order is still followed after its user’s store link is revoked', async () => {
  const user = await createUserWithoutWebhooks();
  const order = await placeSiteOrder(user);
  await syncOrder(services, order.id);
  await firestore.doc(`users/${user.id}`).update({ storeCustomerId: null });
  await storeControl.advanceOrder(order.id, 'shipped');

  await syncOrder(services, order.id);

  expect(await getOrderStatus(order.id)).toBe('shipped');
});
