import {getCity} from '../../logic/calendar/cities';

/** Returns the inputs of `planReminders` for `state` at the current time. */
export function getReminderInputs(state, {clock, device}) {
  return {
    now: clock.getNow(),
    timeZone: device.getTimeZone(),
    city: getCity(state.settings.cityId),
    reminderSettings: state.reminderSettings,
  };
}
