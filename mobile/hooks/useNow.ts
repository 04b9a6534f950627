import { getBangkokDate } from '@hongdee/contract/dates';
import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/app/runtime/resume-events';
import { useAppRuntime } from '@/app/runtime/runtime-context';

const UPDATE_INTERVAL_MS = 60_000;

/** The injected clock's time, updated each minute and on return to the foreground. */
export function useNow(): Date {
  const { clock } = useAppRuntime();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return now;
}

/** Today in Bangkok, as YYYY-MM-DD. */
export function useCurrentDate(): string {
  return getBangkokDate(useNow());
}
