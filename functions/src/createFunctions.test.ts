import { createFunctions } from './createFunctions';

const PUBLIC_NAMES = ['requestCode', 'verifyCode'];

// No service exists, so a handler that runs before its guards fails with another error.
const callables = Object.entries(createFunctions(() => ({}))).filter(
  ([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger,
);
const rawRequest = { get: () => undefined, socket: { remoteAddress: '127.0.0.1' } };

test('the public callables are among those checked here', () => {
  expect(callables.map(([name]) => name)).toEqual(expect.arrayContaining(PUBLIC_NAMES));
});

test.each(callables.filter(([name]) => !PUBLIC_NAMES.includes(name)))(
  '%s refuses a guest',
  async (_name, callable) => {
    await expect(callable.run({ data: {}, rawRequest })).rejects.toMatchObject({
      details: { code: 'unauthenticated' },
    });
  },
);

test.each(callables)('%s refuses a malformed request', async (_name, callable) => {
  await expect(
    callable.run({ data: 'nonsense', auth: { uid: 'user' }, rawRequest }),
  ).rejects.toMatchObject({ details: { code: 'invalid_request' } });
});
