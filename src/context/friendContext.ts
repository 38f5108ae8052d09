import type { Friend } from '../types/records';
import { createRequiredContext } from './requiredContext';

/** The friend whose profile is open. */
export const [FriendContext, useFriend] =
  createRequiredContext<Friend>('FriendContext');
