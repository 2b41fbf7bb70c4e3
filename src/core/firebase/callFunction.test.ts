import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { getPrices } from '../../../contracts/prices';
import { createCallFunction } from './callFunction';

const app = initializeApp({ projectId: 'demo-call' }, 'callFunction');

async function callServer(listener: RequestListener, isOnline = true) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const functions = getFunctions(app, `http://127.0.0.1:${server.address().port}`);
  try {
    return await createCallFunction(functions, () => isOnline)(getPrices, {});
  } finally {
    server.close();
  }
}

function respondWith(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

test.each([
  ['an error status', respondWith(503, 'Service unavailable'), 'unreachable'],
  ['a page that is not JSON', respondWith(200, '<html>Sign in to Wi-Fi</html>'), 'unreachable'],
  ['a dropped connection', request => request.destroy(), 'unreachable'],
  ['a result of the wrong shape', respondWith(200, '{"result":{"nonsense":true}}'), 'unexpected'],
])('%s becomes an error that a screen can show', async (_description, listener, code) => {
  await expect(callServer(listener)).rejects.toMatchObject({
    code,
    userMessage: expect.stringContaining('Try again'),
  });
});

test('the server’s own error keeps its code and message', async () => {
  const details = { code: 'wrong_code', userMessage: 'Wrong code.' };
  const body = JSON.stringify({ error: { status: 'FAILED_PRECONDITION', details } });

  await expect(callServer(respondWith(400, body))).rejects.toMatchObject(details);
});

test('an offline call fails without a request', async () => {
  const listener = jest.fn();

  await expect(callServer(listener, false)).rejects.toMatchObject({ code: 'offline' });
  expect(listener).not.toHaveBeenCalled();
});
