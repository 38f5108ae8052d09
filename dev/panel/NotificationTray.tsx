import { hasDoneAction } from '../../src/rules/reminders/notificationId';
import type { FakeNotifications } from '../../test/standIns/fakeNotifications';

interface NotificationTrayProps {
  notifications: FakeNotifications;
  onPress(id: string, action: 'done' | 'default'): void;
}

export function formatTime(epochMs: number): string {
  return new Date(epochMs).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

const NotificationTray = ({
  notifications: { deliveredNotifications, pendingNotifications },
  onPress,
}: NotificationTrayProps) => (
  <section>
    <h2>Notification tray</h2>
    {deliveredNotifications.map(({ id, title, body }) => (
      <div key={id}>
        <p>
          <strong>{title}</strong>
          {`\n${body}`}
        </p>
        <button onClick={() => onPress(id, 'default')}>Open</button>
        {hasDoneAction(id) && (
          <button onClick={() => onPress(id, 'done')}>Done</button>
        )}
      </div>
    ))}
    <details>
      <summary>{pendingNotifications.length} pending</summary>
      {pendingNotifications.map(({ id, fireAt, title }) => (
        <p key={id}>
          {formatTime(fireAt)}: {title}
        </p>
      ))}
    </details>
  </section>
);

export default NotificationTray;
