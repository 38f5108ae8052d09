import { useState } from 'react';

import { usePlatform } from '../../context/applicationContext';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../platform/components';
import Button from '../Button';
import Sheet from './Sheet';

export type DatePickerRequest = Pick<
  DatePickerProps,
  'mode' | 'label' | 'value' | 'maximumDay'
>;

interface DatePickerSheetProps {
  request: DatePickerRequest;
  onClose(value?: string): void;
}

const DatePickerSheet = ({ request, onClose }: DatePickerSheetProps) => {
  const { presentation, Component: Picker } = usePlatform().datePicker;
  const { isDark } = useTheme();
  const [value, setValue] = useState(request.value);

  if (presentation === 'dialog') {
    return (
      <Picker
        {...request}
        isDark={isDark}
        onChange={onClose}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={request.label} onDismiss={onClose}>
      <Picker
        {...request}
        value={value}
        isDark={isDark}
        onChange={setValue}
        onDismiss={onClose}
      />
      <Button title="Done" onPress={() => onClose(value)} />
    </Sheet>
  );
};

export default DatePickerSheet;
