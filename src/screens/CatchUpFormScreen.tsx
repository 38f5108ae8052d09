import FormDayField from '../components/form/FormDayField';
import FormLayout from '../components/form/FormLayout';
import FormTextField from '../components/form/FormTextField';
import { useRuntime } from '../context/runtimeContext';
import { useChildRecordForm } from '../hooks/useChildRecordForm';
import { addDays } from '../rules/calendar';
import { createCatchUpFormSchema } from '../rules/schemas/forms';
import { deleteCatchUp, saveCatchUp } from '../services/catchUps';
import type { ScreenProps } from '../types/navigation';

const CatchUpFormScreen = ({ route }: ScreenProps<'CatchUpForm'>) => {
  const { record } = route.params;
  const { clock } = useRuntime();
  const { form, layoutProps } = useChildRecordForm({
    ...route.params,
    recordNoun: 'catch-up',
    createSchema: () => createCatchUpFormSchema(clock.getToday()),
    createDefaults: () => ({
      day: record?.day ?? addDays(clock.getToday(), -1),
      note: record?.note ?? '',
    }),
    saveRecord: saveCatchUp,
    deleteRecord: deleteCatchUp,
  });

  return (
    <FormLayout {...layoutProps}>
      <FormDayField form={form} name="day" label="Day" />
      <FormTextField
        form={form}
        name="note"
        label="What you did (optional)"
        multiline
      />
    </FormLayout>
  );
};

export default CatchUpFormScreen;
