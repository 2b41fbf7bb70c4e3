import { randomUUID } from 'node:crypto';
import { markNotificationsRead } from '../../contracts/notifications';
import { notifyUser } from '../../functions/src/notifications/notifyUser';
import { createUser, listUserDocuments } from '../support/backend';
import { callAs } from '../support/callAs';
import { createNotifications, optInToPush } from '../support/orders';
import { services } from '../support/server';

function buildNotification(user) {
  return {
    id: randomUUID(),
    userId: user.id,
    kind: 'pro_approved' as const,
    orderId: null,
    title: 'Pro Access approved',
    body: 'Your pro prices now show on every product.',
    createdAt: Date.now(),
  };
}

async function listUnreadTitles(user) {
  const notifications = await listUserDocuments('notifications', user.id);
  return notifications.filter(({ read }) => !read).map(({ title }) => title);
}

describe('notifyUser', () => {
  test('records history without a push when the user has not opted in', async () => {
    const user = await createUser();
    const send = jest.fn();

    await notifyUser({ ...services, pushSender: { send } }, buildNotification(user));

    expect(send).not.toHaveBeenCalled();
    expect(await listUnreadTitles(user)).toEqual(['Pro Access approved']);
  });

  test('pushes once however often it is called', async () => {
    const user = await createUser();
    await optInToPush(user);
    const notification = buildNotification(user);
    const send = jest.fn().mockResolvedValue(undefined);

    await Promise.all(
      [1, 2, 3].map(() => notifyUser({ ...services, pushSender: { send } }, notification)),
    );

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('keeps the history when the push fails', async () => {
    const user = await createUser();
    await optInToPush(user);
    const send = jest.fn().mockRejectedValue(new Error('Simulated push failure'));

    await notifyUser({ ...services, pushSender: { send } }, buildNotification(user));

    expect(await listUnreadTitles(user)).toEqual(['Pro Access approved']);
  });
});

describe('markNotificationsRead', () => {
  test('marks thousands read', async () => {
    const user = await createUser();
    await createNotifications(user, 2100);

    await callAs(user, markNotificationsRead, { maxCreatedAt: Date.now() });

    expect(await listUnreadTitles(user)).toEqual([]);
  });

  test('leaves a notification that is newer than the screen unread', async () => {
    const user = await createUser();
    await createNotifications(user, 3);

    await callAs(user, markNotificationsRead, { maxCreatedAt: Date.now() - 30 * 60_000 });

    expect(await listUnreadTitles(user)).toEqual(['Update 1']);
  });

  test('leaves another user’s notifications unread', async () => {
    const otherUser = await createUser();
    await createNotifications(otherUser, 1);

    await callAs(await createUser(), markNotificationsRead, { maxCreatedAt: Date.now() });

    expect(await listUnreadTitles(otherUser)).toEqual(['Update 1']);
  });
});
