import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { pushMessageSchema, type PushMessage } from '../../../contracts/push';
import { injectFaults, type FaultRegistry } from '../faults';

/** Records the messages that the server sent, oldest first. */
export function createPushServer(faults: FaultRegistry): Hono {
  const messages: PushMessage[] = [];
  return new Hono()
    .post('/messages', injectFaults(faults, 'push'), async context => {
      messages.push(pushMessageSchema.parse(await context.req.json()));
      return context.body(null, 204);
    })
    .get('/messages', cors(), context =>
      context.json(messages.filter(message => message.userId === context.req.query('userId'))),
    );
}
