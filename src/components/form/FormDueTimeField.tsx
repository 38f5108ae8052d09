import { StyleSheet, View } from 'react-native';

import { useController, type FieldValues } from 'react-hook-form';

import { useToday } from '../../context/TodayProvider';
import { useDatePicker } from '../../hooks/useDatePicker';
import { buildWallClockTime, getDay, getTimeOfDay } from '../../rules/calendar';
import { formatLongDay, formatTimeOfDay } from '../../rules/dateFormat';
import type { FormFieldProps } from '../../types/formFields';
import ChoiceField from './ChoiceField';
import FieldGroup from './FieldGroup';

interface FormDueTimeFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output> {
  onPicked?(): void;
}

const FormDueTimeField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  onPicked,
}: FormDueTimeFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const pickDate = useDatePicker();
  const day = getDay(field.value);
  const timeOfDay = getTimeOfDay(field.value);

  const applyPick = (
    pickedDay: string | undefined,
    pickedTime: string | undefined,
  ): void => {
    if (pickedDay && pickedTime) {
      field.onChange(buildWallClockTime(pickedDay, pickedTime));
      onPicked?.();
    }
  };
  const handleDayPress = async () =>
    applyPick(
      await pickDate({ mode: 'date', label: 'Due date', value: day }),
      timeOfDay,
    );
  const handleTimePress = async () =>
    applyPick(
      day,
      await pickDate({ mode: 'time', label: 'Due time', value: timeOfDay }),
    );

  return (
    <FieldGroup label={label} error={fieldState.error?.message}>
      <View style={styles.row}>
        <ChoiceField
          label="Due date"
          valueText={formatLongDay(day, today)}
          style={styles.day}
          onPress={handleDayPress}
        />
        <ChoiceField
          label="Due time"
          valueText={formatTimeOfDay(timeOfDay)}
          style={styles.time}
          onPress={handleTimePress}
        />
      </View>
    </FieldGroup>
  );
};

export default FormDueTimeField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },

  day: { flex: 3 },

  time: { flex: 2 },
});
