import type { DateReminder, ReminderEvent } from '../../types/reminders';
import { getDay } from '../calendar';
import { formatDayDistance, formatLongDay } from '../dateFormat';
import { describeDate } from '../dateLabels';
import {
  capitalizeText,
  collapseWhitespace,
  formatPeopleCount,
  joinDetails,
} from '../text';
import { formatNotificationId } from './notificationId';
import { getSourceRecordId } from './reminderList';

export const REOPEN_SUFFIX = '\nOpen Dearfolk to keep reminders coming';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

interface EventText {
  title: string;
  body: string;
  /** The event's line in a notification that it shares with others. Defaults to `title`. */
  digestLine?: string;
}

function buildDateText(reminder: DateReminder, hideNames: boolean): EventText {
  const { date, friend, occurrence } = reminder;
  const distance = formatDayDistance(occurrence, getDay(reminder.time));
  if (hideNames) {
    return {
      title: `A special day ${
        reminder.kind === 'dateSnooze' ? 'was' : 'is'
      } ${distance}`,
      body: 'Tap to see whose.',
    };
  }

  const {
    title: headline,
    ownerName,
    extraLabel,
  } = describeDate(date, friend, occurrence);
  const title =
    reminder.kind === 'date'
      ? headline
      : `${capitalizeText(distance)}: ${headline}`;
  const dayText = formatLongDay(occurrence, occurrence);
  const sentences = {
    date: `Today, ${dayText}. A good day to reach out.`,
    headsUp: `It's on ${dayText}, so there's time to plan.`,
    dateSnooze: `It was on ${dayText}. Kind words are welcome any day.`,
  };
  return {
    title,
    body: joinDetails([ownerName, extraLabel, sentences[reminder.kind]]),
    digestLine: ownerName === null ? title : `${title} (${ownerName})`,
  };
}

function buildEventText(event: ReminderEvent, hideNames: boolean): EventText {
  switch (event.kind) {
    case 'roundUp':
      return {
        title: `${formatPeopleCount(
          event.overdueCount,
        )} would love to hear from you`,
        body: 'Whenever you have a quiet moment.',
      };
    case 'checkIn':
      return {
        title: `Check in with ${
          hideNames ? 'someone dear' : event.friend.name
        }`,
        body: 'A quick hello is plenty.',
      };
    case 'nudge':
      return hideNames
        ? {
            title: 'A gentle nudge',
            body: 'You wanted to follow up with someone.',
          }
        : {
            title: event.nudge.title,
            body: `A gentle nudge about ${event.friend.name}`,
          };
    default:
      return buildDateText(event, hideNames);
  }
}

export function buildSingleContent(
  event: ReminderEvent,
  hideNames: boolean,
): NotificationContent {
  const { title, body } = buildEventText(event, hideNames);
  const id = formatNotificationId({
    kind: event.kind,
    friendId: event.kind === 'roundUp' ? '' : event.friend.id,
    recordId: getSourceRecordId(event),
    occurrence: event.kind === 'nudge' ? event.time : getDay(event.time),
  });
  return { id, title, body };
}

/** Builds the notification that the `events` of one morning share. Its body has a line for each. */
export function buildDigestContent(
  events: ReminderEvent[],
  hideNames: boolean,
): NotificationContent {
  const lines = events.map(event => {
    const { title, digestLine = title } = buildEventText(event, hideNames);
    return collapseWhitespace(digestLine);
  });
  return {
    id: formatNotificationId({
      kind: 'digest',
      friendId: '',
      recordId: '',
      occurrence: getDay(events[0].time),
    }),
    title: 'Today in your circle',
    body: (hideNames ? [...new Set(lines)] : lines).join('\n'),
  };
}
