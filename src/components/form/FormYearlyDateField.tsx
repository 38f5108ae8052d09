import { StyleSheet, View } from 'react-native';

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useController, type FieldValues } from 'react-hook-form';

import { MONTH_NAMES } from '../../constants/time';
import { useToday } from '../../context/TodayProvider';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useDialogs } from '../../hooks/useDialogs';
import { buildDay, getYear, isValidDay, splitDay } from '../../rules/calendar';
import {
  isEmptyDateInput,
  toYearlyDateInput,
  type YearlyDateInput,
} from '../../rules/schemas/yearlyDateInput';
import type { FormFieldProps } from '../../types/formFields';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ChoiceField from './ChoiceField';
import FieldGroup from './FieldGroup';
import TextField from './TextField';

/** Day, month and optional year, because the system's picker cannot leave out the year. */
const FormYearlyDateField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
}: FormFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const today = useToday();
  const pickDate = useDatePicker();
  const { chooseOption } = useDialogs();
  const input: YearlyDateInput = field.value;

  const handleMonthPress = async (): Promise<void> => {
    const month = await chooseOption(
      'Month',
      MONTH_NAMES.map((title, index) => ({
        title,
        value: index + 1,
        isSelected: index + 1 === input.month,
      })),
    );
    if (month) {
      field.onChange({ ...input, month });
    }
  };

  const handleCalendarPress = async (): Promise<void> => {
    const typedDay = buildDay(
      Number(input.year) || getYear(today),
      input.month ?? 0,
      Number(input.day),
    );
    const day = await pickDate({
      mode: 'date',
      label,
      value: isValidDay(typedDay) ? typedDay : today,
    });
    if (day) {
      field.onChange(toYearlyDateInput(splitDay(day)));
    }
  };

  return (
    <View>
      <FieldGroup label={label} error={fieldState.error?.message}>
        <View style={styles.row}>
          <TextField
            ref={field.ref}
            label="Day"
            inputMode="numeric"
            style={styles.day}
            value={input.day}
            onChangeText={day => field.onChange({ ...input, day })}
          />
          <ChoiceField
            label="Month"
            valueText={
              input.month === null ? null : MONTH_NAMES[input.month - 1]
            }
            style={styles.wideField}
            onPress={handleMonthPress}
          />
          <TextField
            label="Year (optional)"
            inputMode="numeric"
            style={styles.wideField}
            value={input.year}
            onChangeText={year => field.onChange({ ...input, year })}
          />
        </View>
      </FieldGroup>
      <ChipRow>
        <Chip
          title="Pick from calendar"
          Icon={CalendarDays}
          onPress={handleCalendarPress}
        />
        {!isEmptyDateInput(input) && (
          <Chip
            title="Clear"
            Icon={X}
            onPress={() => field.onChange(toYearlyDateInput(null))}
          />
        )}
      </ChipRow>
    </View>
  );
};

export default FormYearlyDateField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 2 },

  day: { flexGrow: 1, width: 68 },

  wideField: { flexGrow: 2, width: 120 },
});
