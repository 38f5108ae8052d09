import { getTimeZone } from 'react-native-localize';

import { buildDatePickerOptions } from '../../src/platform/phone/datePickerOptions';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

// The process keeps its own zone throughout, as Hermes does after the system's zone changes.
describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
  ['Asia/Kathmandu', '+05:45'],
])('buildDatePickerOptions in %s', (timeZone, offset) => {
  const onChange = jest.fn();
  const toZonedDate = (wallClockTime: string) =>
    new Date(`${wallClockTime}:00${offset}`);

  beforeEach(() => {
    onChange.mockClear();
    jest.mocked(getTimeZone).mockReturnValue(timeZone);
  });

  it('opens on the given day', () => {
    expect(
      buildDatePickerOptions({ mode: 'date', value: '2027-03-08', onChange }),
    ).toMatchObject({
      value: toZonedDate('2027-03-08T12:00'),
      timeZoneName: timeZone,
    });
  });

  it('allows all of the maximum day', () => {
    const { maximumDate } = buildDatePickerOptions({
      mode: 'date',
      value: '2027-03-08',
      maximumDay: '2027-03-08',
      onChange,
    });
    expect(maximumDate).toEqual(toZonedDate('2027-03-08T23:59'));
  });

  it.each(['00:00', '23:59'])('keeps the day of a selection at %s', time => {
    const { onValueChange } = buildDatePickerOptions({
      mode: 'date',
      value: '2027-03-08',
      onChange,
    });
    onValueChange({}, toZonedDate(`2027-03-01T${time}`));
    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  it('returns an unchanged time as it was given', () => {
    const { value, onValueChange } = buildDatePickerOptions({
      mode: 'time',
      value: '00:30',
      onChange,
    });
    onValueChange({}, value);
    expect(onChange).toHaveBeenCalledWith('00:30');
  });
});
