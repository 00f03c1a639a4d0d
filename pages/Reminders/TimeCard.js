import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import TextField from '../../components/inputs/TextField';
import Card from '../../components/lists/Card';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {formatTimeInput} from '../../logic/calendar/clockTime';
import {TIME_PATTERN} from '../../logic/reminders/reminderSettings';
import {FONTS, SPACING} from '../../styles/tokens';
import {useReminderField} from './useReminderField';

const TIME_FONT_SIZE = 30;
const TIME_LENGTH = 'HH:MM'.length;

export default function TimeCard({isDisabled}) {
  const {dark} = useAppTheme();
  const {device, TimePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const {text, savedText, isInvalid, changeText} = useReminderField('time', {
    required: true,
    pattern: TIME_PATTERN,
  });
  const isIncomplete = isFocused && text.length < TIME_LENGTH;

  function startTyping() {
    setIsFocused(true);
    setIsPickerOpen(false);
  }

  function finishTyping() {
    setIsFocused(false);
    changeText(formatTimeInput(text));
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Card style={styles.card}>
      <Text>{translate('reminders.time.title')}</Text>
      <TextField
        testID="reminders.time"
        label={translate('reminders.time.title')}
        value={text}
        errorMessage={
          isInvalid &&
          !isIncomplete &&
          translate('reminders.time.error', {time: savedText})
        }
        editable={!isDisabled}
        inputMode="numeric"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={translate('reminders.time.done')}
        selectTextOnFocus
        fontSize={TIME_FONT_SIZE}
        style={styles.input}
        trailing={
          <IconButton
            testID="reminders.pickerButton"
            isTonal
            icon={isPickerOpen ? 'check' : 'clock-outline'}
            label={translate(
              `reminders.time.${isPickerOpen ? 'closePicker' : 'openPicker'}`,
            )}
            isDisabled={isDisabled}
            style={styles.pickerButton}
            onPress={togglePicker}
          />
        }
        onFocus={startTyping}
        onBlur={finishTyping}
        onChangeText={newText => changeText(formatTimeInput(newText, text))}
      />
      {isPickerOpen && (
        <TimePicker
          time={savedText}
          is24Hour={device.is24HourClock()}
          isDark={dark}
          onChange={changeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg - 2},
  input: {fontFamily: FONTS.sansMedium, paddingVertical: SPACING.xs},
  pickerButton: {margin: SPACING.xs},
});
