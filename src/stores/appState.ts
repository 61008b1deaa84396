import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate, type CalendarDate } from '@/core/dates';

/** Calls `onEnter` each time the app enters `state`. */
export function useAppStateEffect(state: 'active' | 'background', onEnter: () => void): void {
  const handleEnter = useEffectEvent(onEnter);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (nextState) => {
      if (nextState === state) handleEnter();
    });
    return () => subscription.remove();
  }, [state]);
}

/** Returns today's local date, updated at midnight and on return to the foreground. */
export function useToday(): CalendarDate {
  const [now, setNow] = useState(() => new Date());
  useAppStateEffect('active', () => setNow(new Date()));
  useEffect(() => {
    const delayMs = startOfDay(addDays(now, 1)).getTime() - Date.now();
    const timeout = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeout);
  }, [now]);
  return toCalendarDate(now);
}
