import { z } from 'zod';
import { routeSchema } from '../routes/routeSchema';
import { sessionSchema } from '../sessions/sessionSchema';
import { trackColumnsSchema } from '../sessions/trackColumnsSchema';
import { THEME_PREFERENCES, type Settings } from '../settings/types';
import { DISTANCE_UNITS } from '../units/distance';
import { timestampSchema } from '../validation/fieldSchemas';

// docs/data-formats.md specifies this format.

export const BACKUP_FORMAT = 'waylark-backup';
export const BACKUP_VERSION = 1;

const settingsSchema: z.ZodType<Settings> = z.object({
  unit: z.enum(DISTANCE_UNITS),
  themePreference: z.enum(THEME_PREFERENCES),
  diagnosticsEnabled: z.boolean(),
  lastMapRegion: z
    .object({ lat: z.number(), lng: z.number(), zoom: z.number() })
    .nullable(),
});

/** The part of the header that every version shares. */
export const backupVersionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupHeaderSchema = backupVersionSchema.extend({
  createdAt: timestampSchema,
  settings: settingsSchema,
});

export const backupLineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('route'), route: routeSchema }),
  z.object({ type: z.literal('routeCopy'), route: routeSchema }),
  z.object({
    type: z.literal('session'),
    session: sessionSchema,
    trackBlocks: z.array(trackColumnsSchema),
  }),
  z.object({ type: z.literal('end'), checksum: z.int() }),
]);

export type BackupHeader = z.infer<typeof backupHeaderSchema>;
export type BackupRecord = Exclude<
  z.infer<typeof backupLineSchema>,
  { type: 'end' }
>;

export interface RecordCounts {
  routeCount: number;
  sessionCount: number;
}
