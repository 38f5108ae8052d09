import Bell from 'lucide-react-native/icons/bell';
import { useWatch } from 'react-hook-form';

import FormChipField from '../components/form/FormChipField';
import FormHint from '../components/form/FormHint';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import FormYearlyDateField from '../components/form/FormYearlyDateField';
import { DATE_KINDS } from '../constants/recordOptions';
import { useRuntime } from '../context/runtimeContext';
import { DATE_KIND_INFO } from '../data/dateKinds';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { isPetDate, isTitledByLabel } from '../rules/dateLabels';
import { createDateFormSchema } from '../rules/schemas/forms';
import { toYearlyDateInput } from '../rules/schemas/yearlyDateInput';
import { deleteSpecialDate, saveSpecialDate } from '../services/specialDates';
import type { ScreenProps } from '../types/navigation';

const DateFormScreen = ({ route }: ScreenProps<'DateForm'>) => {
  const { record, hasBirthday } = route.params;
  const { clock } = useRuntime();
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'date',
    createSchema: () => createDateFormSchema(clock.getToday()),
    createDefaults: () => ({
      kind: record?.kind ?? (hasBirthday ? 'anniversary' : 'birthday'),
      label: record && record.kind !== 'birthday' ? record.label : '',
      petName: record?.petName ?? '',
      date: toYearlyDateInput(record ?? null),
    }),
    saveRecord: saveSpecialDate,
    deleteRecord: deleteSpecialDate,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <FormLayout {...layoutProps}>
      <FormChipField
        form={form}
        name="kind"
        label="Type"
        options={DATE_KINDS}
        getTitle={option => DATE_KIND_INFO[option].title}
      />
      {isPetDate({ kind }) && (
        <FormTextField
          form={form}
          name="petName"
          label="Pet name (optional)"
          autoCapitalize="words"
        />
      )}
      {kind === 'birthday' ? (
        <FormHint
          text={`This ${
            hasBirthday ? 'replaces' : 'sets'
          } their own birthday. For someone else's, choose Family date.`}
        />
      ) : (
        <FormTextField
          form={form}
          name="label"
          label={isTitledByLabel({ kind }) ? 'Label' : 'Label (optional)'}
        />
      )}
      <FormYearlyDateField form={form} name="date" label="Date" />
      <FormHint
        Icon={Bell}
        text="The reminder is sent at 9:00 AM on the day, every year."
      />
    </FormLayout>
  );
};

export default DateFormScreen;
