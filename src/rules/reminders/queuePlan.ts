import type { Settings } from '../../types/records';
import type { ReminderEvent, ReminderSources } from '../../types/reminders';
import type { Day } from '../../types/time';
import { addDays, getDay } from '../calendar';
import { groupByKey } from '../collections';
import { toEpochMs, toWallClockTime } from '../timeZone';
import {
  findLateNotificationIds,
  type TimedNotification,
} from './lateNotifications';
import {
  buildDigestContent,
  buildSingleContent,
  REOPEN_SUFFIX,
} from './notificationContent';
import { buildTimeline, type Timeline } from './timeline';

/** iOS keeps 64 pending notifications and runs no app code to add more. */
export const QUEUE_CAPACITY = 60;

export interface PlannedNotification extends TimedNotification {
  repeatYearly: boolean;
}

export interface QueueInput {
  sources: ReminderSources;
  settings: Pick<Settings, 'hideNames' | 'headsUpDays'>;
  pending: TimedNotification[];
  nowMs: number;
  timeZone: string;
}

export interface QueuePlan {
  /** Future notifications, earliest first. */
  notifications: PlannedNotification[];
  /** Pending notifications that are running late and must be left alone. */
  lateIds: string[];
  /** Last day on which every date and nudge is announced, or null if the whole coming year is. */
  coveredUntil: Day | null;
}

/** The events, all at the same time, that one notification announces. */
type EventGroup = ReminderEvent[];

interface SlotAllocation {
  groups: EventGroup[];
  firstOmittedEvent?: ReminderEvent;
}

function isDateOrNudge({ kind }: ReminderEvent): boolean {
  return kind === 'date' || kind === 'dateSnooze' || kind === 'nudge';
}

function allocateSharedSlots(
  events: ReminderEvent[],
  slotCount: number,
): SlotAllocation {
  const groups = [
    ...groupByKey(events, event =>
      event.kind === 'nudge' ? event : event.time,
    ).values(),
  ];
  const nearestEvents = new Set(
    events
      .filter(event => event.kind === 'checkIn' || isDateOrNudge(event))
      .slice(0, QUEUE_CAPACITY),
  );
  // A missed check-in waits in the app, but a missed date is gone, so dates outrank check-ins.
  const groupsByPriority = new Set([
    ...groups.filter(group => group.some(event => nearestEvents.has(event))),
    ...groups.filter(group => group.some(event => event.kind !== 'checkIn')),
    ...groups,
  ]);
  const selectedGroups = new Set([...groupsByPriority].slice(0, slotCount));

  return {
    groups: groups.filter(group => selectedGroups.has(group)),
    firstOmittedEvent: groups.find(
      group => !selectedGroups.has(group) && group.some(isDateOrNudge),
    )?.[0],
  };
}

function allocateSlots(timeline: Timeline, slotCount: number): SlotAllocation {
  if (timeline.comingEvents.length > slotCount) {
    return allocateSharedSlots(timeline.comingEvents, slotCount);
  }
  const events = [...timeline.comingEvents, ...timeline.listLaterEvents()];
  return { groups: events.slice(0, slotCount).map(event => [event]) };
}

/** Computes the notifications that should be pending at `nowMs`. */
export function planQueue({
  sources,
  settings,
  pending,
  nowMs,
  timeZone,
}: QueueInput): QueuePlan {
  const { hideNames, headsUpDays } = settings;
  const timeline = buildTimeline(
    sources,
    toWallClockTime(nowMs, timeZone),
    headsUpDays,
  );
  const lateIds = findLateNotificationIds(
    pending,
    timeline.recentEvents,
    nowMs,
    hideNames,
  ).slice(0, QUEUE_CAPACITY);
  const { groups, firstOmittedEvent } = allocateSlots(
    timeline,
    QUEUE_CAPACITY - lateIds.length,
  );
  const lastCoveredGroup =
    firstOmittedEvent &&
    groups.filter(([event]) => event.time <= firstOmittedEvent.time).pop();

  const notifications = groups.map((group): PlannedNotification => {
    const isShared = group.length > 1;
    const content = isShared
      ? buildDigestContent(group, hideNames)
      : buildSingleContent(group[0], hideNames);
    return {
      ...content,
      body:
        group === lastCoveredGroup
          ? content.body + REOPEN_SUFFIX
          : content.body,
      fireAt: toEpochMs(group[0].time, timeZone),
      repeatYearly: !isShared && group[0].kind === 'date',
    };
  });

  // In the hour that repeats when clocks go back, a later wall-clock time can be a past instant.
  const elapsedIds = notifications
    .filter(({ fireAt }) => fireAt <= nowMs)
    .map(({ id }) => id);
  return {
    notifications: notifications.filter(({ fireAt }) => fireAt > nowMs),
    lateIds: [...lateIds, ...elapsedIds],
    coveredUntil: firstOmittedEvent
      ? addDays(getDay(firstOmittedEvent.time), -1)
      : null,
  };
}
