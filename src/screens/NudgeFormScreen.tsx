import { useRef } from 'react';

import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import FormDayField from '../components/form/FormDayField';
import FormDueTimeField from '../components/form/FormDueTimeField';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import { useRuntime } from '../context/runtimeContext';
import { NUDGE_SUGGESTIONS } from '../data/nudgeSuggestions';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { getDefaultNudgeTime } from '../rules/recordDefaults';
import { createNudgeFormSchema } from '../rules/schemas/forms';
import { cancelNudge, saveNudge } from '../services/nudges';
import type { ScreenProps } from '../types/navigation';
import type { Day } from '../types/time';

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

const NudgeFormScreen = ({ route }: ScreenProps<'NudgeForm'>) => {
  const { record } = route.params;
  const { clock } = useRuntime();
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'nudge',
    createSchema: () =>
      createNudgeFormSchema(clock.getLocalTime(), record?.dueAt ?? null),
    createDefaults: () => ({
      title: record?.title ?? '',
      note: record?.note ?? '',
      eventOn: record?.eventOn ?? null,
      dueAt: record?.dueAt ?? getDefaultNudgeTime(clock.getToday()),
    }),
    saveRecord: saveNudge,
    deleteRecord: cancelNudge,
  });
  // The due time follows the event day until the user sets it.
  const followsEventRef = useRef(
    !record ||
      (record.eventOn !== null &&
        record.dueAt === getDefaultNudgeTime(record.eventOn)),
  );

  const handleEventDayPicked = (eventOn: Day): void => {
    if (followsEventRef.current) {
      form.setValue('dueAt', getDefaultNudgeTime(eventOn), AS_USER_EDIT);
    }
  };
  const handleDueTimePicked = (): void => {
    followsEventRef.current = false;
  };

  return (
    <FormLayout {...layoutProps}>
      <FormTextField form={form} name="title" label="Title" />
      <ChipRow>
        {NUDGE_SUGGESTIONS.map(({ event, title }) => (
          <Chip
            key={event}
            title={event}
            onPress={() => form.setValue('title', title, AS_USER_EDIT)}
          />
        ))}
      </ChipRow>
      <FormDayField
        form={form}
        name="eventOn"
        label="Event day (optional)"
        isOptional
        allowsFuture
        onPicked={handleEventDayPicked}
      />
      <FormDueTimeField
        form={form}
        name="dueAt"
        label="Remind me"
        onPicked={handleDueTimePicked}
      />
      <FormTextField
        form={form}
        name="note"
        label="Note (optional)"
        multiline
      />
    </FormLayout>
  );
};

export default NudgeFormScreen;
