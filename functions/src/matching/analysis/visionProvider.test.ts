import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { FaultRegistry } from '../../../../dev/fakes/faults';
import { createVisionServer } from '../../../../dev/fakes/vision/createVisionServer';
import {
  BLACK,
  BLONDE,
  BROWN,
  COPPER,
  measureShades,
  renderFabric,
  renderHair,
} from '../../../../tests/support/hairImages';
import { createShadeAnalyzer } from './createShadeAnalyzer';

const PROVIDER_FAILURE = { code: 'vision_provider_failed' };

let shades;
let server;

beforeAll(async () => {
  shades = await measureShades({
    blonde: { color: BLONDE },
    copper: { color: COPPER },
    brown: { color: BROWN },
    mocha: { color: [80, 58, 46] },
    black: { color: BLACK },
  });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function analyzeWith(provider, { image = renderHair({ color: BROWN }), timeoutMs } = {}) {
  const { fetch } = new Hono().route('/v1', provider);
  server = serve({ fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  const analyzer = createShadeAnalyzer({
    visionProvider: { baseUrl, model: 'test-model', apiKey: 'test-key', timeoutMs },
  });
  return analyzer.analyzePhoto(await image.toBuffer(), shades);
}

function createFakeProvider(fault) {
  const faults = new FaultRegistry();
  if (fault) {
    faults.add({ service: 'vision', ...fault });
  }
  return createVisionServer(faults);
}

function createScriptedProvider(choice) {
  return new Hono().post('/chat/completions', context => context.json({ choices: [choice] }));
}

function buildChoice(shadeCodes, finishReason = 'stop') {
  const content = JSON.stringify({ isHair: true, shadeCodes });
  return { finish_reason: finishReason, message: { content } };
}

function listCodes(analysis) {
  return analysis.suggestions.map(suggestion => suggestion.shadeCode);
}

it('matches hair through the provider', async () => {
  const analysis = await analyzeWith(createFakeProvider());

  expect(listCodes(analysis)).toEqual(['brown', 'mocha', expect.any(String)]);
});

it('sends the API key as a bearer token', async () => {
  let authorization;
  const provider = new Hono().post('/chat/completions', context => {
    authorization = context.req.header('authorization');
    return context.json({ choices: [buildChoice(['brown'])] });
  });

  await analyzeWith(provider);

  expect(authorization).toBe('Bearer test-key');
});

it('gives no match when the provider sees no hair', async () => {
  const analysis = await analyzeWith(createFakeProvider(), { image: renderFabric(BROWN) });

  expect(analysis).toEqual({ outcome: 'no_match', cause: 'not_hair' });
});

it('drops unknown and repeated codes', async () => {
  const provider = createScriptedProvider(buildChoice(['unknown', 'mocha', 'mocha']));

  expect(listCodes(await analyzeWith(provider))).toEqual(['mocha']);
});

it('gives no match when every code is unknown', async () => {
  const analysis = await analyzeWith(createScriptedProvider(buildChoice(['unknown'])));

  expect(analysis).toEqual({ outcome: 'no_match', cause: 'far_from_every_shade' });
});

it.each([
  ['a refusal', { message: { ...buildChoice(['brown']).message, refusal: 'I cannot help.' } }],
  ['truncation', buildChoice(['brown'], 'length')],
  ['a content filter', buildChoice(['brown'], 'content_filter')],
  ['invalid JSON', { message: { content: 'It looks brown.' } }],
  ['JSON of another shape', { message: { content: '{"shade":"brown"}' } }],
])('fails on %s', async (_, choice) => {
  await expect(analyzeWith(createScriptedProvider(choice))).rejects.toMatchObject(PROVIDER_FAILURE);
});

it.each(['error', 'nonsense'])('fails on the fault %s', async mode => {
  await expect(analyzeWith(createFakeProvider({ mode }))).rejects.toMatchObject(PROVIDER_FAILURE);
});

it('retries a throttled request', async () => {
  const analysis = await analyzeWith(createFakeProvider({ mode: 'throttle', remainingCount: 1 }));

  expect(analysis.outcome).toBe('match');
});

it.each([
  ['no response arrives', () => createFakeProvider({ mode: 'hang' })],
  [
    'Retry-After exceeds it',
    () => new Hono().post('*', context => context.text('', 429, { 'Retry-After': '3600' })),
  ],
  [
    'the response body never ends',
    () => new Hono().post('*', context => context.body(new ReadableStream())),
  ],
])('fails at the timeout when %s', async (_, createProvider) => {
  await expect(analyzeWith(createProvider(), { timeoutMs: 300 })).rejects.toMatchObject(
    PROVIDER_FAILURE,
  );
});
