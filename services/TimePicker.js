import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {formatClockTime, parseClockTime} from '../logic/calendar/clockTime';

/** Uses 15 January, a date on which no zone skips an hour. */
function createPickerDate(time) {
  const {hour, minute} = parseClockTime(time);
  return new Date(new Date().getFullYear(), 0, 15, hour, minute);
}

function AndroidTimePicker({time, is24Hour, onChange, onClose}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(time),
      is24Hour,
      onValueChange(event, date) {
        onClose();
        onChange(formatClockTime(date));
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

// UIDatePicker follows the device's clock format without a prop.
function IosTimePicker({time, isDark, onChange}) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={createPickerDate(time)}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(formatClockTime(date))}
      style={styles.spinner}
    />
  );
}

/**
 * Open while mounted: a dialog on Android, an inline spinner on iOS. `time` and
 * the argument of `onChange` are HH:MM.
 */
export default Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});
