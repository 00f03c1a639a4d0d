import {Text as Span, StyleSheet} from 'react-native';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {splitByRanges} from '../../logic/search/highlights';
import {FONTS, SPACING} from '../../styles/tokens';

const DARK_ALPHA_HEX = '47';

export default function HighlightedText({text, ranges}) {
  const {colors, dark} = useAppTheme();
  // A dark theme's accentContainer is too close to the card's own color.
  const highlightStyle = {
    backgroundColor: dark
      ? colors.accent + DARK_ALPHA_HEX
      : colors.accentContainer,
  };

  return (
    <Text variant="excerpt" style={styles.text}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Span
            key={index}
            testID="search.highlight"
            style={[styles.highlight, highlightStyle]}>
            {segment.text}
          </Span>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Android clips a vowel point that overhangs the text's own box.
  text: {marginHorizontal: -SPACING.xs, paddingHorizontal: SPACING.xs},
  highlight: {fontFamily: FONTS.serifBold},
});
