// An independent model of what must be announced. It shares no code with the app.

const formatters = new Map();

export function formatLocalTime(epochMs, timeZone) {
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      }),
    );
  }
  return formatters.get(timeZone).format(epochMs).replace(' ', 'T');
}

/** Simulated names and titles are unique `[tokens]`. A date's owner is named in parentheses or the body. */
export function listAnnouncedTokens({ title, body }) {
  const lines = title === 'Today in your circle' ? body.split('\n') : [title];
  return lines
    .filter(line => line.includes('[') && !/^(Tomorrow|In \d days):/.test(line))
    .map(
      line =>
        `${line.startsWith('Check in') ? 'check-in ' : ''}${
          line.match(/\[.*?\]/)[0]
        }`,
    );
}

function listDateDays(date, firstYear) {
  const days = [0, 1, 2, 3, 4].map(offset => {
    const year = firstYear + offset;
    const epochMs = Math.min(
      Date.UTC(year, date.month - 1, date.day),
      Date.UTC(year, date.month, 0),
    );
    return new Date(epochMs).toISOString().slice(0, 10);
  });
  return [
    ...days.filter(day => day > (date.doneFor ?? '')),
    ...(date.snoozedUntil ? [date.snoozedUntil] : []),
  ];
}

/** Lists `time token` for every check-in, date and nudge from last year on, earliest first. */
export function listExpectedEvents(
  { friends, specialDates, nudges },
  localNow,
) {
  const events = [];
  for (const friend of friends.filter(
    ({ status }) => status !== 'remembered',
  )) {
    if (friend.status === 'active' && friend.nextCheckInAt) {
      events.push(
        `${
          [friend.nextCheckInAt, friend.snoozedUntil ?? ''].sort()[1]
        }T09:00 check-in ${friend.name}`,
      );
    }
    for (const date of specialDates.filter(
      ({ friendId }) => friendId === friend.id,
    )) {
      const days = listDateDays(date, Number(localNow.slice(0, 4)) - 1);
      events.push(
        ...days.map(day => `${day}T09:00 ${date.petName ?? friend.name}`),
      );
    }
    for (const nudge of nudges.filter(
      ({ friendId, state }) => friendId === friend.id && state === 'scheduled',
    )) {
      events.push(`${nudge.dueAt} ${nudge.title}`);
    }
  }
  return events.sort();
}
