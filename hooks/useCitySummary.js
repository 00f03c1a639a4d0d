import {getCity} from '../logic/calendar/cities';
import {formatCityCaption, formatCityName} from '../logic/calendar/cityLabels';
import {useClockSnapshot} from './useClockSnapshot';
import {useServices} from './useServices';
import {useSetting} from './useSetting';

/** Returns the `name` of the chosen city, and a `caption` with today's sunset. */
export function useCitySummary() {
  const {clock, device} = useServices();
  const [cityId] = useSetting('cityId');
  const city = getCity(cityId);
  const caption = useClockSnapshot(() =>
    formatCityCaption({
      now: clock.getNow(),
      timeZone: device.getTimeZone(),
      city,
    }),
  );
  return {name: formatCityName(city), caption};
}
