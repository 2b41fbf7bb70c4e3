import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../contracts/durations';
import { createOutboxPushSender } from '../../functions/src/services/outboxPushSender';
import { services } from '../support/server';

const pushSender = createOutboxPushSender(services.firestore);
let message;

async function getStoredMessage() {
  return (await services.firestore.doc(`pushMessages/${message.id}`).get()).data();
}

beforeEach(() => {
  message = { id: randomUUID(), userId: randomUUID(), orderId: null, title: 'Shipped', body: '' };
});

it('writes the message to the outbox', async () => {
  await pushSender.send(message);

  expect(await getStoredMessage()).toMatchObject(message);
});

it('expires the message one day after its creation', async () => {
  await pushSender.send(message);

  const { createdAt, expiresAt } = await getStoredMessage();
  expect(Math.round((expiresAt.toMillis() - createdAt.toMillis()) / HOUR_MS)).toBe(24);
});

it('keeps the first message when an ID is sent twice', async () => {
  await pushSender.send(message);
  await pushSender.send({ ...message, title: 'Delivered' });

  expect((await getStoredMessage()).title).toBe('Shipped');
});
