import React from 'react';
import { AppState } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '../../src/platform/components';
import AndroidDatePicker from '../../src/platform/phone/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn().mockResolvedValue(true),
  },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'UTC' }));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

const props: DatePickerProps = {
  mode: 'date',
  value: '2027-03-08',
  label: 'When you met',
  isDark: false,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

const getDialogOptions = () => open.mock.calls[0][0];

describe('AndroidDatePicker', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    render(<AndroidDatePicker {...props} />);
  });

  it('opens one dialog across renders', () => {
    screen.rerender(<AndroidDatePicker {...props} onChange={jest.fn()} />);
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('passes the selection to the latest onChange', () => {
    const onChange = jest.fn();
    const selection = new Date('2027-03-01T12:00Z');
    screen.rerender(<AndroidDatePicker {...props} onChange={onChange} />);
    getDialogOptions().onValueChange?.(
      { nativeEvent: { timestamp: selection.getTime(), utcOffset: 0 } },
      selection,
    );
    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('reports a dismissal by the user', () => {
    getDialogOptions().onDismiss?.();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });

  it('does not report the dismissal that unmounting causes', () => {
    screen.unmount();
    getDialogOptions().onDismiss?.();
    expect(props.onDismiss).not.toHaveBeenCalled();
  });

  it('dismisses the dialog when the app enters the background', () => {
    const [[, notifyStateChange]] = jest.mocked(AppState.addEventListener).mock
      .calls;
    notifyStateChange('background');
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
