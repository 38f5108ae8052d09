import { z } from 'zod/v3';

import { SCHEMA_VERSION } from '../../constants/limits';
import type { CatchUp, RecordTableName, Snapshot } from '../../types/records';
import { AppError } from '../appError';
import { allowNull, instantSchema } from '../schemas/fields';
import {
  catchUpSchema,
  dossierEntrySchema,
  friendSchema,
  giftIdeaSchema,
  noteSchema,
  nudgeSchema,
  photoSchema,
  settingsSchema,
  specialDateSchema,
} from '../schemas/records';

const MAX_ISSUE_MESSAGE_LENGTH = 200;

const envelopeSchema = z
  .object({ schemaVersion: z.number().int().positive() })
  .passthrough();

export function createBackupError(cause: string): AppError {
  return new AppError('backupUnreadable', cause);
}

function parseValue<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
  location: string,
): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const { path, message } = result.error.issues[0];
  const field = path.length > 0 ? `, field “${path.join('.')}”` : '';
  // A zod message can quote the whole rejected value.
  throw createBackupError(
    `There is a problem in ${location}${field}: ${message.slice(
      0,
      MAX_ISSUE_MESSAGE_LENGTH,
    )}.`,
  );
}

/** Parses record by record, so that a broken file is refused at its first invalid record. */
function parseTable<Item extends { id: string }>(
  tableName: RecordTableName,
  rows: unknown,
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>,
): Item[] {
  if (!Array.isArray(rows)) {
    throw createBackupError(
      `The list of ${tableName} is missing from data.json.`,
    );
  }
  const seenIds = new Set<string>();
  return rows.map((row: unknown, index) => {
    const record = parseValue(schema, row, `${tableName}, record ${index + 1}`);
    if (seenIds.has(record.id)) {
      throw createBackupError(
        `There is a duplicate id in ${tableName}: ${record.id}.`,
      );
    }
    seenIds.add(record.id);
    return record;
  });
}

function assertOneCatchUpPerDay(catchUps: CatchUp[]): void {
  const seenKeys = new Set<string>();
  for (const { friendId, day } of catchUps) {
    if (seenKeys.has(day + friendId)) {
      throw createBackupError(
        `There is a duplicate catch-up with one friend on ${day}.`,
      );
    }
    seenKeys.add(day + friendId);
  }
}

/** Validates a parsed `data.json`. Throws an `AppError` that names the first problem. */
export function validateSnapshot(data: unknown): Snapshot {
  const envelope = parseValue(envelopeSchema, data, 'data.json');
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'backupTooNew',
      'This backup was made by a newer version of Dearfolk. Update the app, then try again.',
    );
  }

  const friends = parseTable('friends', envelope.friends, friendSchema);
  const friendIds = new Set(friends.map(friend => friend.id));

  function parseChildTable<Item extends { id: string; friendId: string }>(
    tableName: RecordTableName,
    schema: z.ZodType<Item, z.ZodTypeDef, unknown>,
    rows: unknown = envelope[tableName],
  ): Item[] {
    const records = parseTable(tableName, rows, schema);
    const orphanIndex = records.findIndex(
      record => !friendIds.has(record.friendId),
    );
    if (orphanIndex >= 0) {
      throw createBackupError(
        `In ${tableName}, record ${
          orphanIndex + 1
        } belongs to a friend who is missing from the backup.`,
      );
    }
    return records;
  }

  const snapshot: Snapshot = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: parseValue(
      allowNull(instantSchema),
      envelope.exportedAt,
      'exportedAt',
    ),
    friends,
    notes: parseChildTable('notes', noteSchema),
    photos: parseChildTable('photos', photoSchema),
    dossierEntries: parseChildTable('dossierEntries', dossierEntrySchema),
    giftIdeas: parseChildTable('giftIdeas', giftIdeaSchema),
    specialDates: parseChildTable('specialDates', specialDateSchema),
    nudges: parseChildTable('nudges', nudgeSchema),
    catchUps: parseChildTable(
      'catchUps',
      catchUpSchema,
      envelope.catchUps ?? [],
    ),
    settings: parseValue(settingsSchema, envelope.settings ?? {}, 'settings'),
  };
  assertOneCatchUpPerDay(snapshot.catchUps);
  return snapshot;
}
