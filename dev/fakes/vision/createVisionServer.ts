import { Hono } from 'hono';
import { z } from 'zod';
import { samplePixels } from '../../../functions/src/matching/analysis/photoDecoding';
import { hasStrandTexture } from '../../../functions/src/matching/analysis/photoQuality';
import type { VisionVerdict } from '../../../functions/src/matching/analysis/visionProvider';
import { injectFaults, type FaultRegistry } from '../faults';

const JPEG_URL_PREFIX = 'data:image/jpeg;base64,';

const requestSchema = z.object({
  model: z.string().min(1),
  messages: z.tuple([
    z.object({ role: z.literal('system'), content: z.string() }),
    z.object({
      role: z.literal('user'),
      content: z.tuple([
        z.object({ type: z.literal('text'), text: z.string() }),
        z.object({
          type: z.literal('image_url'),
          image_url: z.object({ url: z.string().startsWith(JPEG_URL_PREFIX) }),
        }),
      ]),
    }),
  ]),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({
      name: z.string(),
      schema: z.object({ required: z.array(z.string()), additionalProperties: z.literal(false) }),
    }),
  }),
});

const shortlistSchema = z.array(z.object({ code: z.string() }));

/** A chat completions server that detects hair by strand texture and keeps the shortlist's order. */
export function createVisionServer(faults: FaultRegistry): Hono {
  const server = new Hono();
  server.use('/chat/completions', injectFaults(faults, 'vision'));
  server.onError((error, context) =>
    context.json({ error: { type: 'invalid_request_error', message: error.message } }, 400),
  );

  server.post('/chat/completions', async context => {
    const { model, messages } = requestSchema.parse(await context.req.json());
    const [textPart, imagePart] = messages[1].content;
    const shortlist = shortlistSchema.parse(JSON.parse(textPart.text));
    const jpeg = Buffer.from(imagePart.image_url.url.slice(JPEG_URL_PREFIX.length), 'base64');

    const isHair = hasStrandTexture(await samplePixels(jpeg));
    const verdict: VisionVerdict = {
      isHair,
      shadeCodes: isHair ? shortlist.slice(0, 3).map(({ code }) => code) : [],
    };
    return context.json({
      object: 'chat.completion',
      model,
      choices: [
        {
          index: 0,
          finish_reason: 'stop',
          message: { role: 'assistant', content: JSON.stringify(verdict), refusal: null },
        },
      ],
    });
  });
  return server;
}
