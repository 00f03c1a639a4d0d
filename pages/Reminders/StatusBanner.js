import Banner from '../../components/Banner';
import {useClockSnapshot} from '../../hooks/useClockSnapshot';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {useReminderScheduling} from '../../hooks/useReminderScheduling';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';

/** Shows the most serious reason why an enabled reminder may not arrive on time. */
export default function StatusBanner({access}) {
  const {device, notifications} = useServices();
  const {hasFailed, rescheduleReminders} = useReminderScheduling();
  const hasTimeZoneChanged = useClockSnapshot(device.hasTimeZoneChanged);
  const openExternal = useOpenExternal();

  const fault = [
    {
      id: 'denied',
      isPresent: access.permissionStatus === 'denied',
      icon: 'bell-off-outline',
      onPress: () =>
        openExternal('settings', notifications.openPermissionSettings),
    },
    {
      id: 'undetermined',
      isPresent: access.permissionStatus === 'undetermined',
      icon: 'bell-alert-outline',
      tone: 'accent',
      onPress: access.requestPermission,
    },
    {
      id: 'failed',
      isPresent: hasFailed,
      icon: 'alert-circle-outline',
      onPress: rescheduleReminders,
    },
    {
      id: 'timeZone',
      isPresent: hasTimeZoneChanged,
      icon: 'earth',
      tone: 'accent',
    },
    {
      id: 'inexact',
      isPresent: !access.hasExactAlarms,
      icon: 'clock-alert-outline',
      tone: 'accent',
      onPress: () => openExternal('settings', notifications.openAlarmSettings),
    },
  ].find(({isPresent}) => isPresent);

  if (!fault || access.permissionStatus === null) {
    return null;
  }
  const {id, icon, tone, onPress} = fault;
  return (
    <Banner
      testID={`reminders.banner.${id}`}
      icon={icon}
      tone={tone}
      message={translate(`reminders.banners.${id}.message`)}
      action={
        onPress && {
          testID: 'reminders.bannerButton',
          label: translate(`reminders.banners.${id}.action`),
          onPress,
        }
      }
    />
  );
}
