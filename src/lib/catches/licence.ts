import { z } from 'zod';

import { getDayKey, toWallClock } from '../time/cyprusTime';

export const MAX_LICENCE_NUMBER_LENGTH = 40;

export const licenceFormSchema = z.object({
  number: z.string().trim().max(MAX_LICENCE_NUMBER_LENGTH),
  /** The last valid Cyprus day, as `YYYY-MM-DD`. */
  expiresOn: z.iso.date().nullable(),
});

export const licenceSchema = licenceFormSchema.extend({ updatedAtMs: z.int().min(0) });

export type LicenceFormValues = z.infer<typeof licenceFormSchema>;
export type Licence = z.infer<typeof licenceSchema>;

export const EMPTY_LICENCE: Licence = { number: '', expiresOn: null, updatedAtMs: 0 };

export function isLicenceExpired({ expiresOn }: Licence, nowMs: number): boolean {
  return expiresOn !== null && expiresOn < getDayKey(nowMs);
}

/** Licences run to the end of the calendar year. */
export function getUsualExpiryDate(nowMs: number): string {
  return `${toWallClock(nowMs).year}-12-31`;
}
