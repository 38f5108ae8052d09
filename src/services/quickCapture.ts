import { deviceStateTable } from '../database/tables/deviceState';
import { notesTable } from '../database/tables/notes';
import { getDefaultNoteColor } from '../rules/recordDefaults';
import type { CaptureFormValues } from '../types/forms';
import type { ServiceContext } from './context';
import { saveGift } from './gifts';
import { saveNote } from './notes';
import { saveNudge } from './nudges';

/** Saves captured text as the record with id `recordId`, and clears the draft. */
export async function saveCapture(
  context: ServiceContext,
  recordId: string,
  values: CaptureFormValues,
): Promise<void> {
  const { kind, text, dueAt } = values;
  const key = { id: recordId, friendId: values.friendId };
  if (kind === 'note') {
    await saveNote(context, key, {
      body: text,
      color: getDefaultNoteColor(recordId),
    });
  } else if (kind === 'gift') {
    await saveGift(context, key, {
      title: text,
      note: null,
      priceHint: null,
      status: 'idea',
    });
  } else {
    await saveNudge(context, key, {
      title: text,
      dueAt,
      note: null,
      eventOn: null,
    });
  }

  await context.database.write(async transaction => {
    // The text may have been saved as a note automatically before the user chose another kind.
    if (kind !== 'note') {
      await notesTable.deleteById(transaction, recordId);
    }
    await deviceStateTable.updateValues(transaction, { captureDraft: '' });
  });
}
