import { useEffect, useReducer } from 'react';

import { DAY_MS } from '../../src/constants/time';
import type { PreviewControls } from '../previewControls';
import type { BrowserDevice } from '../standIns/browserDevice';
import {
  DEVICE_OPTION_VALUES,
  type DeviceOptions,
} from '../standIns/deviceOptions';
import NotificationTray, { formatTime } from './NotificationTray';

interface ControlPanelProps {
  device: BrowserDevice;
  controls: PreviewControls;
}

const REFRESH_INTERVAL_MS = 250;
const CLOCK_STEPS_MS = {
  '+1 minute': 60_000,
  '+1 hour': 3_600_000,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const ControlPanel = ({ device, controls }: ControlPanelProps) => {
  const [, refreshPanel] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const nowMs = device.platform.systemClock.getEpochMs();
  const [nextNotification] = device.notifications.pendingNotifications;
  const isActive = device.lifecycle.getState() === 'active';

  return (
    <>
      <section>
        <h2>App</h2>
        <button onClick={() => controls.loadSample()}>
          Load the sample circle
        </button>
        <button
          onClick={() =>
            isActive ? controls.background() : controls.foreground()
          }
        >
          {isActive ? 'Send to background' : 'Bring to foreground'}
        </button>
        <p>
          Last hand-off to the phone:{' '}
          {device.listSystemCalls().at(-1) ?? 'none'}
        </p>
      </section>
      <section>
        <h2>Clock: {formatTime(nowMs)}</h2>
        {Object.entries(CLOCK_STEPS_MS).map(([title, durationMs]) => (
          <button key={title} onClick={() => controls.advance(durationMs)}>
            {title}
          </button>
        ))}
        {nextNotification && (
          <button
            onClick={() => controls.advance(nextNotification.fireAt - nowMs)}
          >
            To the next reminder
          </button>
        )}
      </section>
      <NotificationTray
        notifications={device.notifications}
        onPress={controls.press}
      />
      <section>
        <h2>Phone</h2>
        {Object.entries(DEVICE_OPTION_VALUES).map(([name, values]) => (
          <label key={name}>
            {name}
            <select
              value={device.options[name as keyof DeviceOptions]}
              onChange={event => controls.set({ [name]: event.target.value })}
            >
              {values.map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
      </section>
    </>
  );
};

export default ControlPanel;
