import { useEffect, useState, type PropsWithChildren } from 'react';

import type { Day } from '../types/time';
import { createRequiredContext } from './requiredContext';
import { useRuntime } from './runtimeContext';

const MINUTE_MS = 60_000;

const [TodayContext, useToday] = createRequiredContext<Day>('TodayContext');

/** Provides the local day, which rolls over at midnight and on a return to the app. */
const TodayProvider = ({ children }: PropsWithChildren) => {
  const { clock, platform } = useRuntime();
  const [today, setToday] = useState(clock.getToday);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Checking on each full minute also follows a change of zone or of the clock.
    const refreshToday = (): void => {
      clearTimeout(timer);
      setToday(clock.getToday());
      timer = setTimeout(
        refreshToday,
        MINUTE_MS - (platform.systemClock.getEpochMs() % MINUTE_MS),
      );
    };
    refreshToday();
    const unsubscribe = platform.lifecycle.subscribe(refreshToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, platform]);

  return <TodayContext value={today}>{children}</TodayContext>;
};

export { TodayProvider, useToday };
