import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import Touchable from '../../components/buttons/Touchable';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import {RADIUS, SPACING} from '../../styles/tokens';

const BUTTON_GAP = 2;
const ARROW_COUNT = 2;

function LetterButton({section, isActive, ...touchableProps}) {
  const {colors} = useAppTheme();
  const {word, letter, letterIndex} = section;
  const color = isActive ? 'onPrimary' : 'primary';

  return (
    <Touchable
      label={translate('nameReading.letterOfWord', {letter, word})}
      aria-selected={isActive}
      contentColor={color}
      style={[
        styles.letter,
        letterIndex === 0 && styles.wordStart,
        letterIndex === word.length - 1 && styles.wordEnd,
        {backgroundColor: isActive ? colors.primary : colors.primaryContainer},
      ]}
      {...touchableProps}>
      <Text variant="heading" color={color} isCentered>
        {word[letterIndex]}
      </Text>
    </Touchable>
  );
}

/**
 * A button for each section. When they do not fit, it shows the page of them
 * that has the active one, between arrows to the neighboring pages.
 */
export default function LetterStrip({sections, activeIndex, onSelect}) {
  const {colors, targetSize} = useAppTheme();
  const availableWidth = useContentWidth() - 2 * SPACING.sm;
  const capacity = Math.floor(availableWidth / (targetSize + BUTTON_GAP));
  const isPaged = sections.length > capacity;
  const pageSize = isPaged ? capacity - ARROW_COUNT : capacity;
  const startIndex = activeIndex - (activeIndex % pageSize);
  const endIndex = startIndex + pageSize;

  return (
    <View style={[styles.strip, {borderColor: colors.outline}]}>
      {isPaged && (
        <IconButton
          testID="nameReading.previousLettersButton"
          icon="chevron-right"
          label={translate('nameReading.previousLetters')}
          isDisabled={startIndex === 0}
          onPress={() => onSelect(startIndex - 1)}
        />
      )}
      <View
        style={[styles.letters, {width: pageSize * (targetSize + BUTTON_GAP)}]}>
        {sections.slice(startIndex, endIndex).map((section, offset) => (
          <LetterButton
            key={offset}
            testID={`nameReading.letter.${startIndex + offset}`}
            section={section}
            isActive={startIndex + offset === activeIndex}
            onPress={() => onSelect(startIndex + offset)}
          />
        ))}
      </View>
      {isPaged && (
        <IconButton
          testID="nameReading.nextLettersButton"
          icon="chevron-left"
          label={translate('nameReading.nextLetters')}
          isDisabled={endIndex >= sections.length}
          onPress={() => onSelect(endIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderTopWidth: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: SPACING.xs + 2,
  },
  letters: {flexDirection: 'row', gap: BUTTON_GAP, justifyContent: 'center'},
  letter: {justifyContent: 'center'},
  wordStart: {
    borderBottomStartRadius: RADIUS.card,
    borderTopStartRadius: RADIUS.card,
  },
  wordEnd: {
    borderBottomEndRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
});
