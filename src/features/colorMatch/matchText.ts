import { isSameDay } from 'date-fns/isSameDay';
import { formatTime } from '../../core/dates';

/** Returns "82%", or "<1%" for a confidence below 0.01. */
export function formatConfidence(confidence: number): string {
  return confidence < 0.01 ? '<1%' : `${Math.round(confidence * 100)}%`;
}

/** Returns "Resets today at 6:00 PM" in local time. `resetTime` is at most a day after `now`. */
export function formatReset(resetTime: number, now = Date.now()): string {
  const day = isSameDay(resetTime, now) ? 'today' : 'tomorrow';
  return `Resets ${day} at ${formatTime(resetTime)}`;
}
