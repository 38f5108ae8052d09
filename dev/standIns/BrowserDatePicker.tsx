import type { DatePickerProps } from '../../src/platform/components';

/** Like a phone's picker, it reports only valid values. */
const BrowserDatePicker = ({
  mode,
  value,
  label,
  maximumDay = '9999-12-31',
  isDark,
  onChange,
}: DatePickerProps) => {
  const style = { colorScheme: isDark ? 'dark' : 'light' };
  const range = mode === 'date' ? { min: '1000-01-01', max: maximumDay } : {};
  return (
    <input
      className="date-input"
      type={mode}
      aria-label={label}
      required
      defaultValue={value}
      style={style}
      {...range}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
};

export default BrowserDatePicker;
