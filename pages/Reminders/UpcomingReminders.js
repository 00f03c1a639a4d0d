import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import RowGroup from '../../components/lists/RowGroup';
import SectionTitle from '../../components/text/SectionTitle';
import Text from '../../components/text/Text';
import {selectReminderSettings} from '../../data/store/reminderSettingsSlice';
import {useClockSnapshot} from '../../hooks/useClockSnapshot';
import {useReminderScheduling} from '../../hooks/useReminderScheduling';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {getCity} from '../../logic/calendar/cities';
import {MINUTE_MS} from '../../logic/calendar/civilDate';
import {translate} from '../../logic/localization/localization';
import {getUpcomingReminders} from '../../logic/reminders/upcomingReminders';
import UpcomingRow from './UpcomingRow';

export default function UpcomingReminders({access}) {
  const {hasExactAlarms, permissionStatus} = access;
  const {clock, device} = useServices();
  const {hasFailed} = useReminderScheduling();
  const [cityId] = useSetting('cityId');
  const reminderSettings = useSelector(selectReminderSettings);
  const timeZone = useClockSnapshot(device.getTimeZone);
  const epochMinute = useClockSnapshot(() =>
    Math.floor(clock.getNow() / MINUTE_MS),
  );
  const reminders = useMemo(
    () =>
      getUpcomingReminders({
        now: new Date(epochMinute * MINUTE_MS),
        timeZone,
        city: getCity(cityId),
        reminderSettings,
        hasExactAlarms,
      }),
    [epochMinute, timeZone, cityId, reminderSettings, hasExactAlarms],
  );

  return (
    <>
      <SectionTitle>{translate('reminders.upcoming.title')}</SectionTitle>
      <RowGroup>
        {reminders.map((reminder, index) => (
          <UpcomingRow
            key={reminder.dayLabel}
            testID={`reminders.upcoming.${index}`}
            reminder={reminder}
          />
        ))}
      </RowGroup>
      {permissionStatus === 'granted' && !hasFailed && (
        <Text
          testID="reminders.scheduledCount"
          variant="caption"
          color="textMuted"
          isCentered>
          {translate('reminders.upcoming.scheduledCount', {
            count: reminderSettings.scheduledIds.length,
          })}
        </Text>
      )}
    </>
  );
}
