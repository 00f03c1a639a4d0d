import {StyleSheet, View} from 'react-native';
import Chip from '../../components/buttons/Chip';
import IconButton from '../../components/buttons/IconButton';
import TextField from '../../components/inputs/TextField';
import Card from '../../components/lists/Card';
import Text from '../../components/text/Text';
import {translate} from '../../logic/localization/localization';
import {
  MAX_NAME_WORD_COUNT,
  MAX_WORD_LETTER_COUNT,
  splitName,
} from '../../logic/psalms/nameInput';
import {NAME_OPTIONS} from '../../logic/psalms/nameReading';
import {SPACING} from '../../styles/tokens';
import SaveNameButton from './SaveNameButton';

const LIMITS = {
  wordLimit: MAX_NAME_WORD_COUNT,
  letterLimit: MAX_WORD_LETTER_COUNT,
};

function formatCounts(name, verseCount) {
  if (name === '') {
    return translate('nameReading.limits', LIMITS);
  }
  return translate('nameReading.counts', {
    ...LIMITS,
    wordCount: splitName(name).length,
    verses: translate('psalms.verseCount', {count: verseCount}),
  });
}

/** `form` is the value of useNameEntry. */
export default function NameForm({form, verseCount}) {
  const {entry, validationError} = form;
  const fieldButtons = (
    <>
      <IconButton
        testID="nameReading.clearButton"
        icon="close-circle"
        color="textMuted"
        label={translate('nameReading.clear')}
        onPress={form.clearEntry}
      />
      <SaveNameButton entry={entry} />
    </>
  );

  return (
    <Card style={styles.card}>
      <TextField
        testID="nameReading.field"
        label={translate('nameReading.fieldLabel')}
        placeholder={translate('nameReading.placeholder')}
        value={form.text}
        onChangeText={form.changeText}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        trailing={entry.name !== '' && fieldButtons}
        errorMessage={
          validationError &&
          translate(`nameReading.validationErrors.${validationError}`, LIMITS)
        }
      />
      <Text testID="nameReading.counts" variant="caption" color="textMuted">
        {formatCounts(entry.name, verseCount)}
      </Text>
      <View style={styles.options}>
        {NAME_OPTIONS.map(option => (
          <Chip
            key={option}
            testID={`nameReading.option.${option}`}
            icon={entry[option] ? 'check' : 'plus'}
            label={translate(`nameReading.options.${option}`)}
            isSelected={entry[option]}
            onPress={() => form.toggleOption(option)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, marginVertical: SPACING.sm, padding: SPACING.md},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
