import type { FieldValues } from 'react-hook-form';

import { useRuntime } from '../context/runtimeContext';
import type { ServiceContext } from '../services/context';
import type { RecordKey } from '../types/forms';
import { useRecordDeletion, type DeleteService } from './useRecordDeletion';
import { useRecordForm, type RecordFormOptions } from './useRecordForm';

interface ChildRecordFormOptions<Input, Output>
  extends RecordFormOptions<Input, Output> {
  friendId: string;
  /** The user's word for the record, as in "Add note". */
  recordNoun: string;
  saveRecord(
    context: ServiceContext,
    key: RecordKey,
    values: NoInfer<Output>,
  ): Promise<void>;
  deleteRecord: DeleteService;
}

/** Sets up the form that adds, edits or deletes one of a friend's records. */
export function useChildRecordForm<Input extends FieldValues, Output>(
  options: ChildRecordFormOptions<Input, Output>,
) {
  const { record, recordNoun } = options;
  const runtime = useRuntime();
  const { form, id } = useRecordForm(options);
  const confirmDeletion = useRecordDeletion(recordNoun, options.deleteRecord);
  const key = { id, friendId: options.friendId };

  const layoutProps = {
    form,
    title: `${record ? 'Edit' : 'Add'} ${recordNoun}`,
    deleteLabel: `Delete ${recordNoun}`,
    onSave: (values: Output) => options.saveRecord(runtime, key, values),
    onDelete:
      record && ((closeForm: () => void) => confirmDeletion(key, closeForm)),
  };
  return { form, layoutProps };
}
