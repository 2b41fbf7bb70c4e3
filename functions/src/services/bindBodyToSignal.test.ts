import { bindBodyToSignal } from './bindBodyToSignal';

it('rejects a stalled body when the signal aborts', async () => {
  const controller = new AbortController();
  const body = bindBodyToSignal(new Response(new ReadableStream()), controller.signal).text();

  controller.abort();

  await expect(body).rejects.toMatchObject({ name: 'AbortError' });
});

it('keeps the body', async () => {
  const response = bindBodyToSignal(new Response('content'), new AbortController().signal);

  expect(await response.text()).toBe('content');
});

it('keeps the status and headers of a response without a body', () => {
  const original = new Response(null, { status: 204, headers: { etag: 'abc' } });

  const response = bindBodyToSignal(original, new AbortController().signal);

  expect([response.status, response.headers.get('etag')]).toEqual([204, 'abc']);
});
