import type { Friend } from '../types/records';

export type ContactMethod = 'call' | 'message' | 'email';

/** Keeps the digits and a leading plus. Drops a "(0)" trunk prefix and any extension. */
export function getDialString(phone: string): string {
  // A slash follows an area code in some countries, so it ends a number only after 7 digits.
  const [beforeSlash] = phone.split('/');
  const firstNumber =
    beforeSlash.replace(/\D/g, '').length >= 7 ? beforeSlash : phone;
  const number =
    firstNumber.match(/\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*/)?.[0] ?? '';
  const withoutTrunkPrefix = number.startsWith('+')
    ? number.replace('(0)', '')
    : number;
  return withoutTrunkPrefix.replace(/[^\d+]/g, '');
}

/** Returns null if the friend has no usable detail. User text can add no parameter to the URL. */
export function buildContactUrl(
  friend: Pick<Friend, 'phone' | 'email'>,
  method: ContactMethod,
): string | null {
  if (method === 'email') {
    return friend.email?.includes('@')
      ? `mailto:${encodeURIComponent(friend.email).replace('%40', '@')}`
      : null;
  }
  const dialString = getDialString(friend.phone ?? '');
  return dialString === ''
    ? null
    : `${method === 'call' ? 'tel' : 'sms'}:${dialString}`;
}
