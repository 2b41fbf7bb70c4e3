import { z } from 'zod';

const requiredStringSchema = z.string().trim().min(1);

const releaseSettingsSchema = z.object({
  firebase: z.object({
    apiKey: requiredStringSchema,
    projectId: requiredStringSchema,
    appId: requiredStringSchema,
  }),
});
export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

export function parseReleaseSettings(settings: unknown): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(settings);
  if (result.success) return result.data;
  const missingNames = result.error.issues.map(issue => issue.path.join('.'));
  throw new Error(`Missing in release.settings.json: ${missingNames.join(', ')}`);
}
