import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';

import ChipGroup from '../components/ChipGroup';
import FieldGroup from '../components/form/FieldGroup';
import FormHint from '../components/form/FormHint';
import OptionRow from '../components/OptionRow';
import RemindersOffBanner from '../components/reminders/RemindersOffBanner';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScroll from '../components/ScreenScroll';
import ToggleRow from '../components/ToggleRow';
import { HEADS_UP_DAYS } from '../constants/recordOptions';
import { useRuntime } from '../context/runtimeContext';
import { useActions } from '../hooks/useActions';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useNotificationSummary } from '../hooks/useNotificationSummary';
import { useObservable } from '../hooks/useObservable';
import { useSystemSettings } from '../hooks/useSystemSettings';
import { DEFAULT_SETTINGS } from '../rules/schemas/records';
import { formatCount } from '../rules/text';
import { setHideNames } from '../services/lock';
import { settingsQuery, updateSettings } from '../services/settings';

const NotificationSettingsScreen = () => {
  const runtime = useRuntime();
  const { runAction } = useActions();
  const openSystemSettings = useSystemSettings();
  const summary = useNotificationSummary();
  const { exactAlarms } = useObservable(runtime.reminderQueue.status);
  const { hideNames, headsUpDays } =
    useLiveQuery(settingsQuery) ?? DEFAULT_SETTINGS;

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <ScreenScroll>
        <RemindersOffBanner />
        <OptionRow
          title="Open system settings"
          hint={summary}
          Icon={Bell}
          onPress={() => openSystemSettings('notifications')}
        />
        {exactAlarms !== 'notApplicable' && (
          <OptionRow
            title="Exact alarms"
            hint={
              exactAlarms === 'granted'
                ? 'On · reminders arrive on the minute'
                : 'Off · reminders may arrive up to an hour late'
            }
            Icon={AlarmClock}
            onPress={() => openSystemSettings('alarms')}
          />
        )}
        <ToggleRow
          title="Hide names"
          hint="Notifications leave out names and titles"
          Icon={EyeOff}
          isOn={hideNames}
          onChange={isOn => runAction(() => setHideNames(runtime, isOn))}
        />
        <FieldGroup label="Heads-up before birthdays and dates">
          <ChipGroup<number>
            label="Heads-up"
            options={HEADS_UP_DAYS}
            value={headsUpDays}
            getTitle={dayCount =>
              dayCount === 0 ? 'None' : formatCount(dayCount, 'day')
            }
            onChange={dayCount =>
              runAction(() =>
                updateSettings(runtime, { headsUpDays: dayCount }),
              )
            }
          />
        </FieldGroup>
        <FormHint text="Your phone holds 60 reminders at a time. Each time you open Dearfolk, it lines up the next ones." />
      </ScreenScroll>
    </Screen>
  );
};

export default NotificationSettingsScreen;
