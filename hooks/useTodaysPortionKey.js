import {useMemo} from 'react';
import {useCalendarDay} from './useCalendarDay';
import {useSetting} from './useSetting';

/** Returns `{plan, dayNumber}` for the reader's plan and the current day. */
export function useTodaysPortionKey() {
  const [plan] = useSetting('plan');
  const {dayNumber} = useCalendarDay();
  return useMemo(() => ({plan, dayNumber}), [plan, dayNumber]);
}
