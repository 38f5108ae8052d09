import React from 'react';
import { StyleSheet } from 'react-native';

import DateTimePicker from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '../components';
import { buildDatePickerOptions } from './datePickerOptions';

const IosDatePicker = ({
  mode,
  value,
  label,
  maximumDay,
  isDark,
  onChange,
}: DatePickerProps) => (
  <DateTimePicker
    {...buildDatePickerOptions({ mode, value, maximumDay, onChange })}
    display={mode === 'date' ? 'inline' : 'spinner'}
    themeVariant={isDark ? 'dark' : 'light'}
    accessibilityLabel={label}
    style={styles.picker}
  />
);

export default IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
