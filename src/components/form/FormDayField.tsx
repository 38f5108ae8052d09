import { useController, type FieldValues } from 'react-hook-form';

import { useToday } from '../../context/TodayProvider';
import { useDatePicker } from '../../hooks/useDatePicker';
import { formatLongDay } from '../../rules/dateFormat';
import type { FormFieldProps } from '../../types/formFields';
import type { Day } from '../../types/time';
import ChoiceField from './ChoiceField';

interface FormDayFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output> {
  isOptional?: boolean;
  allowsFuture?: boolean;
  onPicked?(day: Day): void;
}

const FormDayField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  isOptional = false,
  allowsFuture = false,
  onPicked,
}: FormDayFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const pickDate = useDatePicker();

  const handlePress = async (): Promise<void> => {
    const day = await pickDate({
      mode: 'date',
      label,
      value: field.value ?? today,
      maximumDay: allowsFuture ? undefined : today,
    });
    if (day) {
      field.onChange(day);
      onPicked?.(day);
    }
  };

  return (
    <ChoiceField
      label={label}
      valueText={field.value ? formatLongDay(field.value, today) : null}
      error={fieldState.error?.message}
      onPress={handlePress}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
};

export default FormDayField;
