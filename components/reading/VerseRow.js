import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useReadingTextScale} from '../../hooks/useReadingTextScale';
import {useSetting} from '../../hooks/useSetting';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {RADIUS, SPACING, TYPOGRAPHY} from '../../styles/tokens';
import ReadingText from '../text/ReadingText';

const NUMERAL_WIDTH = 26;
const MAX_NUMERAL_SCALE = 1.4;

/** A verse from getVerses. Centered alignment sets it in its poetic lines. */
export default function VerseRow({verse, isMarked = false, testID}) {
  const {colors} = useAppTheme();
  const textScale = useReadingTextScale();
  const [align] = useSetting('align');
  const isCentered = align === 'center';
  const numeralScale = Math.min(Math.max(textScale, 1), MAX_NUMERAL_SCALE);
  const marginNumeralStyle = {
    lineHeight: Math.round(TYPOGRAPHY.scripture.lineHeight * textScale),
    minWidth: NUMERAL_WIDTH * numeralScale,
  };

  return (
    <View
      testID={testID}
      accessible
      aria-selected={isMarked}
      style={[
        styles.verse,
        !isCentered && styles.withMarginNumeral,
        isMarked && {backgroundColor: colors.accentContainer},
      ]}>
      <ReadingText
        variant="caption"
        color="accent"
        scale={numeralScale}
        isCentered
        style={!isCentered && marginNumeralStyle}>
        {formatHebrewNumeral(verse.verseNumber)}
      </ReadingText>
      <ReadingText style={[styles.text, !isCentered && styles.fill]}>
        {isCentered ? verse.lines.join('\n') : verse.text}
      </ReadingText>
    </View>
  );
}

const styles = StyleSheet.create({
  verse: {
    borderRadius: RADIUS.control,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.xs,
  },
  withMarginNumeral: {flexDirection: 'row', gap: 2},
  // Android clips a vowel point that overhangs the text's own box.
  text: {paddingHorizontal: SPACING.xs},
  fill: {flex: 1},
});
