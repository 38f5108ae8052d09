import { useEffect, useRef } from 'react';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '../components';
import { appLifecycle } from './appLifecycle';
import { buildDatePickerOptions } from './datePickerOptions';

function dismissDialog(mode: DatePickerProps['mode']): void {
  // A stopped activity rejects; the return to the foreground dismisses again.
  DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
}

const AndroidDatePicker = (props: DatePickerProps) => {
  const { mode } = props;

  // Opening again would reset the selection, so the dialog reads later props through a ref.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    let isMounted = true;
    const handleDismiss = () => {
      if (isMounted) {
        latestProps.current.onDismiss();
      }
    };

    DateTimePickerAndroid.open({
      ...buildDatePickerOptions({
        ...latestProps.current,
        onChange: value => latestProps.current.onChange(value),
      }),
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });

    // The dialog would cover the lock screen, so any change of app state closes it.
    const unsubscribe = appLifecycle.subscribe(() => dismissDialog(mode));

    return () => {
      isMounted = false;
      unsubscribe();
      dismissDialog(mode);
    };
  }, [mode]);

  return null;
};

export default AndroidDatePicker;
