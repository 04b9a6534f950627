import { getBangkokDate } from '@hongdee/contract/dates';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/app/runtime/resume-events';
import { useAppRuntime } from '@/app/runtime/runtime-context';

/** The injected clock's time, updated on the minute and on return to the foreground. */
export function useNow(): Date {
  const { clock } = useAppRuntime();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => subscribeToForeground(() => setNow(clock.now())), [clock]);
  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, now]);
  return now;
}

/** Today in Bangkok, as YYYY-MM-DD. */
export function useCurrentDate(): string {
  return getBangkokDate(useNow());
}
