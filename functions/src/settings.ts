import { z } from 'zod';
import { httpUrlSchema } from '../../contracts/common';

const textSchema = z.string();

const settingsSchema = z
  .object({
    HASH_KEY: z.string().min(32),
    STORE_API_URL: httpUrlSchema,
    STORE_API_KEY: textSchema,
    STORE_WEBHOOK_SECRET: textSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: textSchema,
    STORAGE_BUCKET_URL: httpUrlSchema,
    STORAGE_REGION: textSchema,
    STORAGE_ACCESS_KEY_ID: textSchema,
    STORAGE_SECRET_ACCESS_KEY: textSchema,
    REGISTRY_APP_TOKEN: textSchema.optional(),
    VISION_BASE_URL: httpUrlSchema.optional(),
    VISION_MODEL: textSchema.optional(),
    VISION_API_KEY: textSchema.optional(),
  })
  .refine(settings => !settings.VISION_BASE_URL || settings.VISION_MODEL, {
    path: ['VISION_MODEL'],
  });
export type ServerSettings = z.infer<typeof settingsSchema>;

/** The settings that come from Secret Manager. The others come from `functions/.env`. */
export const SECRET_NAMES: (keyof ServerSettings)[] = [
  'HASH_KEY',
  'STORE_API_KEY',
  'STORE_WEBHOOK_SECRET',
  'SMTP_URL',
  'STORAGE_SECRET_ACCESS_KEY',
  'VISION_API_KEY',
];

/** Throws an error that names every missing or invalid setting. A blank value counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const names = result.error.issues.map(issue => issue.path.join('.')).join(', ');
    throw new Error(`Missing or invalid settings: ${names}. See docs/deployment.md.`);
  }
  return result.data;
}
