import type { ImportCandidate } from '../../types/contactImport';
import type { YearlyDate } from '../../types/time';
import { normalizeContactDate } from './candidates';
import { REPLACEMENT_CHARACTER, type VcardProperty } from './vcardProperties';

// YYYY-MM-DD, YYYYMMDD, --MM-DD or --MMDD, each with an optional time.
const DATE_PATTERN = /^(?:(\d{4})-?|--)(\d{2})-?(\d{2})(?:[T ].*|Z)?$/;
const ANDROID_EVENT_TYPE = 'vnd.android.cursor.item/contact_event';
const ANDROID_EVENT_LABELS = new Map([
  ['1', 'Anniversary'],
  ['3', 'Birthday'],
]);

type CardDates = Pick<ImportCandidate, 'birthday' | 'dates' | 'omissions'>;

function parseDate(text: string, property: VcardProperty): YearlyDate | null {
  const match = text.match(DATE_PATTERN);
  if (!match) {
    return null;
  }
  const [, year, month, day] = match;
  const hasYear =
    year !== undefined && year !== property.parameters['x-apple-omit-year'];
  return normalizeContactDate({
    month: Number(month),
    day: Number(day),
    year: hasYear ? Number(year) : null,
  });
}

function getLabelledDate(
  property: VcardProperty,
  labelsByGroup: Map<string, string>,
): { text: string; label: string } | null {
  const [value, androidDate = '', androidType, androidLabel = ''] =
    property.components;
  switch (property.name) {
    case 'bday':
      return { text: value, label: 'Birthday' };
    case 'anniversary':
      return { text: value, label: 'Anniversary' };
    case 'x-abdate':
      // Apple wraps its built-in labels as _$!<Label>!$_.
      return {
        text: value,
        label: (labelsByGroup.get(property.group) ?? '').replace(
          /^_\$!<(.*)>!\$_$/,
          '$1',
        ),
      };
    default:
      return value === ANDROID_EVENT_TYPE
        ? {
            text: androidDate,
            label: ANDROID_EVENT_LABELS.get(androidType) ?? androidLabel,
          }
        : null;
  }
}

export function readCardDates(properties: VcardProperty[]): CardDates {
  const labelsByGroup = new Map(
    properties
      .filter(({ name, group }) => name === 'x-ablabel' && group !== '')
      .map(({ group, components }) => [group, components[0]]),
  );
  const result: CardDates = { birthday: null, dates: [], omissions: [] };

  for (const property of properties) {
    const { text, label } = getLabelledDate(property, labelsByGroup) ?? {
      text: '',
      label: '',
    };
    if (text === '') {
      continue;
    }
    const date = parseDate(text, property);
    if (date === null) {
      result.omissions.push('unreadableDate');
    } else if (/^birthday$/i.test(label)) {
      result.birthday ??= date;
    } else if (/^(wedding )?anniversary$/i.test(label)) {
      result.dates.push({ ...date, kind: 'anniversary', label });
    } else {
      const hasOwnLabel =
        !/^(other)?$/i.test(label) && !label.includes(REPLACEMENT_CHARACTER);
      result.dates.push({
        ...date,
        kind: 'milestone',
        label: hasOwnLabel ? label : 'Special day',
      });
    }
  }
  return result;
}
