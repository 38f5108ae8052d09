import type { FriendStatus } from '../types/records';

export const FRIEND_STATUS_INFO: Record<
  FriendStatus,
  { title: string; description: string }
> = {
  active: {
    title: 'Active',
    description: 'Check-ins, dates and nudges all remind you.',
  },
  paused: {
    title: 'Paused',
    description: 'No check-ins for now. Dates and nudges go on.',
  },
  remembered: {
    title: 'In memory',
    description: 'Everything is kept, and nothing will remind you.',
  },
};
