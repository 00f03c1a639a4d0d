import {StyleSheet, View} from 'react-native';
import TextField from '../../components/inputs/TextField';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {MAX_MESSAGE_LENGTH} from '../../logic/reminders/reminderSettings';
import {SPACING} from '../../styles/tokens';
import {useReminderField} from './useReminderField';

const MIN_INPUT_HEIGHT = 120;

function getHintId(text) {
  if (text.trim() === '') {
    return 'empty';
  }
  return text.length >= MAX_MESSAGE_LENGTH ? 'full' : 'length';
}

export default function MessageField({isDisabled, onFocus}) {
  const {scaleSize} = useAppTheme();
  const {text, changeText} = useReminderField('message', {
    maxLength: MAX_MESSAGE_LENGTH,
  });
  const hintId = getHintId(text);

  return (
    <View style={styles.field}>
      <TextField
        testID="reminders.message"
        label={translate('reminders.message.label')}
        placeholder={translate('reminders.message.placeholder')}
        value={text}
        editable={!isDisabled}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        style={[styles.input, {minHeight: scaleSize(MIN_INPUT_HEIGHT)}]}
        onFocus={onFocus}
        onChangeText={changeText}
      />
      <Text
        testID="reminders.messageHint"
        variant="caption"
        color={hintId === 'full' ? 'accent' : 'textMuted'}>
        {translate(`reminders.message.hints.${hintId}`, {
          length: text.length,
          maxLength: MAX_MESSAGE_LENGTH,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  input: {verticalAlign: 'top'},
});
