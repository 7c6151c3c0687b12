import type { Tournament } from '@padel/contract';
import type { Tone } from '@/theme';

export const STANDING_TONES = {
  open: 'violet',
  soon: 'neutral',
  closed: 'neutral',
  withdrawn: 'coral',
  submitted: 'gold',
  confirmed: 'green',
  rejected: 'coral',
} as const satisfies Record<string, Tone>;

/** The one word that matters most to this player. */
export function standingOf({ entries, registration }: Tournament): keyof typeof STANDING_TONES {
  return entries === 'withdrawn' ? entries : (registration?.state ?? entries);
}

/** Local noon of a calendar day, which shows as that day in every time zone. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}
