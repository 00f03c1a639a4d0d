import {createContext, useContext, useMemo} from 'react';
import {getCalendarDay} from '../logic/calendar/calendarDay';
import {getCity} from '../logic/calendar/cities';
import {useClockSnapshot} from './useClockSnapshot';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

const CalendarDayContext = createContext(null);

export function CalendarDayProvider({children}) {
  const {clock, device} = useServices();
  const [cityId] = useSetting('cityId');
  // A string snapshot compares by value, so a tick renders only if the day changed.
  const serializedDay = useClockSnapshot(() =>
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
