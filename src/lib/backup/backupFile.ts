import { z } from 'zod';

import { catchSchema } from '../catches/catch';
import { licenceSchema } from '../catches/licence';
import { settingsSchema } from '../settings/settings';
import { ownSpotSchema } from '../spots/ownSpot';
import { breathSessionSchema } from '../timer/breathSession';
import { tableConfigSchema } from '../timer/breathTable';

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_FORMAT = 'bounatsa-backup';
const BACKUP_VERSION = 1;
/** Bounds the favourites, so that a restored file cannot make their storage value unreadable. */
const MAX_FAVOURITE_COUNT = 1000;
const MAX_SPOT_ID_LENGTH = 100;

const userDataSchema = z.object({
  settings: settingsSchema,
  licence: licenceSchema,
  favouriteSpotIds: z.array(z.string().max(MAX_SPOT_ID_LENGTH)).max(MAX_FAVOURITE_COUNT),
  ownSpots: z.array(ownSpotSchema),
  tableConfig: tableConfigSchema,
  breathSessions: z.array(breathSessionSchema),
  catches: z.array(catchSchema).readonly(),
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });
const backupSchema = z.object({ createdAt: z.iso.datetime({ offset: true }), data: userDataSchema });

/** Everything that the user owns. */
export type UserData = z.infer<typeof userDataSchema>;
export type Backup = z.infer<typeof backupSchema>;

export interface BackupError {
  code:
    | 'too_large'
    | 'unreadable'
    | 'empty'
    | 'not_a_backup'
    | 'invalid_json'
    | 'invalid_value'
    | 'newer_version';
  /** With `invalid_value`: the first invalid field, such as `data.catches.3.weightGrams`. */
  path?: string;
}

export type ParsedBackup = { backup: Backup; error?: undefined } | { backup?: undefined; error: BackupError };

/** One JSON text, unless it would exceed the restore limit: the catches are then split over several backups. */
export function serializeBackup(data: UserData, nowMs: number): string[] {
  const createdAt = new Date(nowMs).toISOString();
  const text = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, data });
  if (data.catches.length <= 1 || new TextEncoder().encode(text).length <= MAX_BACKUP_BYTES) return [text];

  const middleIndex = Math.floor(data.catches.length / 2);
  return [data.catches.slice(0, middleIndex), data.catches.slice(middleIndex)].flatMap((catches) =>
    serializeBackup({ ...data, catches }, nowMs),
  );
}

export function parseBackup(fileText: string): ParsedBackup {
  // `trim` also removes the byte order mark that some editors add.
  const text = fileText.trim();
  if (text === '') return { error: { code: 'empty' } };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { error: { code: text.includes(`"${BACKUP_FORMAT}"`) ? 'invalid_json' : 'not_a_backup' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { error: { code: 'not_a_backup' } };
  if (header.data.version > BACKUP_VERSION) return { error: { code: 'newer_version' } };

  // Compiled here, not at import, so that app launch does not include it.
  const { data: backup, error } = z.compile(backupSchema).safeParse(json);
  return error ? { error: { code: 'invalid_value', path: error.issues[0].path.join('.') } } : { backup };
}
