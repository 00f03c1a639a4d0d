import {useRef, useState} from 'react';
import {useAppStateChange} from '../../hooks/useAppStateChange';
import {useCalendarDay} from '../../hooks/useCalendarDay';
import {useServices} from '../../hooks/useServices';
import {HOUR_MS} from '../../logic/calendar/civilDate';

// After this long in the background, nobody is in the middle of the prayer.
const READING_TIMEOUT_MS = HOUR_MS;

/**
 * Returns `[readingDay, refreshDay]`. The day stays as it was when the reading
 * began, until `refreshDay` is called or the reading times out.
 */
export function useReadingDay() {
  const {clock} = useServices();
  const currentDay = useCalendarDay();
  const [frozenDay, setFrozenDay] = useState(currentDay);
  const inactiveSinceRef = useRef(null);
  const refreshDay = () => setFrozenDay(null);

  if (frozenDay === null) {
    setFrozenDay(currentDay);
  }

  useAppStateChange(isActive => {
    const now = clock.getNow();
    const inactiveSince = inactiveSinceRef.current ?? now;
    inactiveSinceRef.current = isActive ? null : inactiveSince;
    if (isActive && now - inactiveSince >= READING_TIMEOUT_MS) {
      refreshDay();
    }
  });

  return [frozenDay ?? currentDay, refreshDay];
}
