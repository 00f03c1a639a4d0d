import {createContext, useContext, useMemo, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getCalendarDay} from '../logic/calendar/calendarDay';
import {getCity} from '../logic/calendar/cities';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

export const CLOCK_POLL_INTERVAL_MS = 10000;

const CalendarDayContext = createContext(null);

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function CalendarDayProvider({children}) {
  const {clock, device} = useServices();
  const [cityId] = useSetting('cityId');
  // A string snapshot compares by value, so a tick renders only if the day changed.
  const serializedDay = useSyncExternalStore(subscribeToClock, () =>
    JSON.stringify(
      getCalendarDay({
        now: clock.getNow(),
        timeZone: device.getTimeZone(),
        city: getCity(cityId),
      }),
    ),
  );
  const calendarDay = useMemo(() => JSON.parse(serializedDay), [serializedDay]);

  return (
    <CalendarDayContext value={calendarDay}>{children}</CalendarDayContext>
  );
}

/** Returns the current day; it follows the turnover and a change of city. */
export function useCalendarDay() {
  return useContext(CalendarDayContext);
}
