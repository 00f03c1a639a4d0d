import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import RowGroup from '../../components/lists/RowGroup';
import SwitchRow from '../../components/lists/SwitchRow';
import CityRow from '../../components/settings/CityRow';
import {
  selectReminderSettings,
  updateReminderSettings,
} from '../../data/store/reminderSettingsSlice';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {
  hasEnabledReminder,
  REMINDER_CONTENTS,
} from '../../logic/reminders/reminderSettings';
import {SPACING} from '../../styles/tokens';
import MessageField from './MessageField';
import StatusBanner from './StatusBanner';
import TimeCard from './TimeCard';
import UpcomingReminders from './UpcomingReminders';
import {useNotificationAccess} from './useNotificationAccess';

const CONTENT_OPTIONS = REMINDER_CONTENTS.map(value => ({
  value,
  label: translate(`reminders.contents.${value}`),
}));

export default function RemindersPage() {
  const dispatch = useDispatch();
  const settings = useSelector(selectReminderSettings);
  const isDisabled = !useIsSavingEnabled();
  const access = useNotificationAccess();
  const scrollViewRef = useRef(null);
  const dailyCardOffsetRef = useRef(0);
  const isAnyOn = hasEnabledReminder(settings);
  // Android reports a permission that was never requested as denied.
  const isPermissionMissing = ['undetermined', 'denied'].includes(
    access.permissionStatus,
  );

  function switchReminder(name, isOn) {
    dispatch(updateReminderSettings({[name]: isOn}));
    if (isOn && isPermissionMissing) {
      access.requestPermission();
    }
  }

  const renderSwitch = name => (
    <SwitchRow
      testID={`reminders.${name}`}
      title={translate(`reminders.switches.${name}`)}
      isOn={settings[name]}
      isDisabled={isDisabled}
      onChange={isOn => switchReminder(name, isOn)}
    />
  );

  return (
    <Screen testID="reminders">
      <Header testIDPrefix="reminders" title={translate('reminders.title')} />
      {/* The key resets the text fields when a slow read of storage finishes. */}
      <ScrollColumn key={isDisabled} ref={scrollViewRef}>
        {isAnyOn && <StatusBanner access={access} />}
        <TimeCard isDisabled={isDisabled} />
        <View
          onLayout={event => {
            dailyCardOffsetRef.current = event.nativeEvent.layout.y;
          }}>
          <RowGroup>
            {renderSwitch('dailyOn')}
            {settings.dailyOn && (
              <View style={styles.dailyOptions}>
                <SegmentedControl
                  testID="reminders.content"
                  options={CONTENT_OPTIONS}
                  value={settings.content}
                  isDisabled={isDisabled}
                  onChange={content =>
                    dispatch(updateReminderSettings({content}))
                  }
                />
                {settings.content === 'custom' && (
                  <MessageField
                    isDisabled={isDisabled}
                    onFocus={() =>
                      scrollViewRef.current.scrollTo({
                        y: dailyCardOffsetRef.current,
                      })
                    }
                  />
                )}
              </View>
            )}
          </RowGroup>
        </View>
        <RowGroup>
          {renderSwitch('monthStartOn')}
          {renderSwitch('sundayOn')}
        </RowGroup>
        <RowGroup>
          <CityRow testID="reminders.city" />
        </RowGroup>
        {isAnyOn ? (
          <UpcomingReminders access={access} />
        ) : (
          <Banner
            icon="candle"
            tone="accent"
            message={translate('reminders.silenceHint')}
          />
        )}
        {!isAnyOn && isPermissionMissing && (
          <Banner
            icon="bell-outline"
            tone="primary"
            message={translate('reminders.permissionHint')}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dailyOptions: {gap: SPACING.md, padding: SPACING.lg - 2},
});
