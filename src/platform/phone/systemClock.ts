import { getTimeZone } from 'react-native-localize';

import type { SystemClock } from '../systemClock';

export const systemClock: SystemClock = {
  getEpochMs: () => Date.now(),
  // Queries the system on every call, whereas Hermes keeps the zone of process start.
  getTimeZone,
};
