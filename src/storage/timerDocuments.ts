import { z } from 'zod';

import { activeSessionSchema } from '../lib/timer/activeSession';
import { breathSessionSchema } from '../lib/timer/breathSession';
import { DEFAULT_TABLE_CONFIG, tableConfigSchema, type TableConfig } from '../lib/timer/breathTable';
import type { DocumentDefinition } from './documentRepository';

const timerSnapshotSchema = z.object({
  activeSession: activeSessionSchema.nullable(),
  /** Ended sessions whose write to the history has not succeeded yet. */
  unsavedSessions: z.array(breathSessionSchema),
  /** The answer at the last start. It is stored because asking again can show the system prompt. */
  isNotificationDenied: z.boolean(),
});

export type TimerSnapshot = z.infer<typeof timerSnapshotSchema>;

export const TIMER_SNAPSHOT_DOCUMENT: DocumentDefinition<TimerSnapshot> = {
  key: 'timer/snapshot',
  version: 1,
  schema: timerSnapshotSchema,
  defaultValue: { activeSession: null, unsavedSessions: [], isNotificationDenied: false },
};

export const TABLE_CONFIG_DOCUMENT: DocumentDefinition<TableConfig> = {
  key: 'timer/table',
  version: 1,
  schema: tableConfigSchema,
  defaultValue: DEFAULT_TABLE_CONFIG,
};
