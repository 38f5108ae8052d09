import { useWindowDimensions } from 'react-native';

import { useWatch } from 'react-hook-form';

import FormColorField from '../components/form/FormColorField';
import FormLayout from '../components/form/FormLayout';
import NotePaperField from '../components/notes/NotePaperField';
import { NOTE_COLORS } from '../data/palettes';
import { useActions } from '../hooks/useActions';
import { useCaptureDraft } from '../hooks/useCaptureDraft';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { useLifecycleListener } from '../hooks/useLifecycleListener';
import { saveWithoutClosing } from '../hooks/useRecordForm';
import { getDefaultNoteColor } from '../rules/recordDefaults';
import { noteFormSchema } from '../rules/schemas/forms';
import { deleteNote, saveNote } from '../services/notes';
import type { ScreenProps } from '../types/navigation';

// As much of the window as stays visible above the keyboard.
const PAPER_HEIGHT_SHARE = 0.38;

const NoteFormScreen = ({ route }: ScreenProps<'NoteForm'>) => {
  const { record } = route.params;
  const { runAction } = useActions();
  const { height: windowHeight } = useWindowDimensions();
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'note',
    createSchema: () => noteFormSchema,
    createDefaults: noteId => ({
      body: record?.body ?? '',
      color: record?.color ?? getDefaultNoteColor(noteId),
    }),
    saveRecord: saveNote,
    deleteRecord: deleteNote,
  });
  const colorId = useWatch({ control: form.control, name: 'color' });
  const saveDraft = useCaptureDraft({ containsEarlierDraft: false });
  const { isDirty } = form.formState;

  // The system may end a backgrounded app without notice.
  useLifecycleListener(state => {
    if (state !== 'active' && isDirty) {
      const values = form.getValues();
      runAction(async () => {
        await saveWithoutClosing(form, layoutProps.onSave);
        await saveDraft(
          noteFormSchema.safeParse(values).success ? '' : values.body,
        );
      });
    }
  });

  return (
    <FormLayout {...layoutProps}>
      <NotePaperField
        form={form}
        name="body"
        label="Note"
        colorId={colorId}
        height={windowHeight * PAPER_HEIGHT_SHARE}
        autoFocus={!record}
      />
      <FormColorField
        form={form}
        name="color"
        label="Colour"
        colorsById={NOTE_COLORS}
      />
    </FormLayout>
  );
};

export default NoteFormScreen;
