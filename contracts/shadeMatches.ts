import { z } from 'zod';
import { defineCallable } from './callable';
import { shadeCodeSchema } from './catalog';
import { calendarDateSchema, emptySchema, idSchema, timestampSchema } from './common';
import { DAY_MS } from './durations';
import { defineErrors } from './errors';
import { mediaKeySchema } from './media';

export const DAILY_MATCH_ALLOWANCE = 10;

export const matchErrors = defineErrors({
  consent_required: 'We need your consent before we analyze a photo.',
  match_allowance_reached: `You’ve used today’s ${DAILY_MATCH_ALLOWANCE} analyses.`,
  match_attempts_exceeded:
    'Too many photos couldn’t be matched today, so Color Match is paused until the daily reset.',
  match_timeout: 'That took longer than it should. Try again in a moment.',
  shade_discontinued: 'That shade is no longer in the catalog. Choose another one.',
});

const suggestionSchema = z.object({
  shadeCode: shadeCodeSchema,
  confidence: z.number().min(0).max(1),
});

/** `shadeMatches/{id}`. */
export const shadeMatchSchema = z.object({
  id: idSchema,
  userId: idSchema,
  photoKey: z.string(),
  /** Best first. */
  suggestions: z.array(suggestionSchema).min(1),
  confirmedShadeCode: shadeCodeSchema.nullable(),
  createdAt: timestampSchema,
});
export type ShadeMatch = z.infer<typeof shadeMatchSchema>;

/** `matchQuotas/{userId}_{date}`. */
export const matchQuotaSchema = z.object({
  userId: idSchema,
  /** The UTC day. */
  date: calendarDateSchema,
  /** Matches created on `date`, including those deleted since. */
  used: z.int().nonnegative(),
  /** Analyses started on `date`, with or without a match. */
  attemptCount: z.int().nonnegative(),
});
export type MatchQuota = z.infer<typeof matchQuotaSchema>;

/** Returns the UTC day of `time` as `YYYY-MM-DD`. */
export function getQuotaDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** Returns the end of the UTC day `date` in epoch milliseconds. */
export function getQuotaResetTime(date: string): number {
  return Date.parse(date) + DAY_MS;
}

const noMatchCauseSchema = z.enum(['too_dark', 'blown_out', 'not_hair', 'far_from_every_shade']);
export type NoMatchCause = z.infer<typeof noMatchCauseSchema>;

const matchOutcomeSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('match'), match: shadeMatchSchema }),
  z.object({ outcome: z.literal('no_match'), cause: noMatchCauseSchema }),
]);
export type MatchOutcome = z.infer<typeof matchOutcomeSchema>;

export const analyzePhoto = defineCallable({
  name: 'analyzePhoto',
  request: z.object({
    /** Also the idempotency key: a repeated request returns the match of the first. */
    uploadKey: mediaKeySchema,
    hasConsent: z.boolean(),
  }),
  response: matchOutcomeSchema,
});

export const confirmShade = defineCallable({
  name: 'confirmShade',
  request: z.object({ matchId: idSchema, shadeCode: shadeCodeSchema }),
  response: emptySchema,
});

export const deleteShadeMatch = defineCallable({
  name: 'deleteShadeMatch',
  request: z.object({ matchId: idSchema }),
  response: emptySchema,
});
