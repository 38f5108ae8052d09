import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';

import { useOverlay } from '../../context/overlayContext';
import { useRuntime } from '../../context/runtimeContext';
import { useActions } from '../../hooks/useActions';
import { useCaptureDraft } from '../../hooks/useCaptureDraft';
import { useLifecycleListener } from '../../hooks/useLifecycleListener';
import { saveWithoutClosing, useRecordForm } from '../../hooks/useRecordForm';
import {
  getDefaultNoteColor,
  getDefaultNudgeTime,
} from '../../rules/recordDefaults';
import {
  CAPTURE_KINDS,
  createCaptureFormSchema,
} from '../../rules/schemas/forms';
import { saveCapture } from '../../services/quickCapture';
import type { CaptureFormValues } from '../../types/forms';
import FormChipField from '../form/FormChipField';
import FormDueTimeField from '../form/FormDueTimeField';
import FormLayout from '../form/FormLayout';
import NotePaperField from '../notes/NotePaperField';
import CapturePersonPicker from './CapturePersonPicker';

const KIND_TITLES = { note: 'Note', gift: 'Gift idea', nudge: 'Nudge' };

/** `draft` is text from a capture that was interrupted before a person was chosen. */
const CaptureForm = ({ draft }: { draft: string }) => {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const overlay = useOverlay();
  const { runAction } = useActions();
  const saveDraft = useCaptureDraft({ containsEarlierDraft: true });
  const { form, id } = useRecordForm({
    createSchema: () => createCaptureFormSchema(runtime.clock.getLocalTime()),
    createDefaults: () => ({
      kind: CAPTURE_KINDS[0],
      text: draft,
      friendId: '',
      dueAt: getDefaultNudgeTime(runtime.clock.getToday()),
    }),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const person = useController({ control: form.control, name: 'friendId' });
  const handleSave = (values: CaptureFormValues) =>
    saveCapture(runtime, id, values);

  const handleSaved = (): void => {
    overlay.showToast({ text: `${KIND_TITLES[kind]} saved` });
    navigation.goBack();
  };

  // The system may end a backgrounded app without notice.
  useLifecycleListener(state => {
    const { text, friendId } = form.getValues();
    if (state !== 'active' && text.trim() !== '') {
      runAction(async () => {
        await saveDraft(text);
        if (kind === 'note' && friendId !== '') {
          await saveWithoutClosing(form, handleSave);
        }
      });
    }
  });

  return (
    <FormLayout
      title="Quick capture"
      form={form}
      hasUnsavedContent={draft !== ''}
      onSave={handleSave}
      onSaved={handleSaved}
    >
      <NotePaperField
        form={form}
        name="text"
        label="What to remember"
        colorId={getDefaultNoteColor(id)}
        height={130}
        autoFocus
      />
      <FormChipField
        form={form}
        name="kind"
        label="Keep it as"
        options={CAPTURE_KINDS}
        getTitle={option => KIND_TITLES[option]}
      />
      {kind === 'nudge' && (
        <FormDueTimeField form={form} name="dueAt" label="Remind me" />
      )}
      <CapturePersonPicker
        selectedId={person.field.value}
        error={person.fieldState.error?.message}
        onSelect={person.field.onChange}
      />
    </FormLayout>
  );
};

export default CaptureForm;
