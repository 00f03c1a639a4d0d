import {Fragment} from 'react';
import {Text as Span, StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useReadingTextScale} from '../../hooks/useReadingTextScale';
import {formatTiming} from '../../logic/prayers/insertLabels';
import {isMarked} from '../../logic/prayers/resolvePrayer';
import {FONTS, SPACING, TYPOGRAPHY} from '../../styles/tokens';
import ReadingText from '../text/ReadingText';

function renderWithBoldFirstWord(text) {
  const [firstWord] = text.split(/\s/, 1);
  return (
    <>
      <Span style={styles.firstWord}>{firstWord}</Span>
      {text.slice(firstWord.length)}
    </>
  );
}

/** Tints words that depend on the date, and brackets those with a timing. */
function MarkedWords({timing, children}) {
  const {colors} = useAppTheme();
  const textScale = useReadingTextScale();
  const labelStyle = [
    styles.timing,
    {color: colors.accent, fontSize: TYPOGRAPHY.body.fontSize * textScale},
  ];

  return (
    <Span style={{backgroundColor: colors.accentContainer}}>
      {timing && <Span style={labelStyle}>{`[${formatTiming(timing)}: `}</Span>}
      {children}
      {timing && <Span style={labelStyle}>]</Span>}
    </Span>
  );
}

/** A recited paragraph, with its first word in bold as in a prayer book. */
export default function PrayerParagraph({row}) {
  return (
    <ReadingText style={styles.paragraph}>
      {row.segments.map((segment, index) => {
        const isOpening = index === 0 && !row.isMidPassage;
        const text = isOpening
          ? renderWithBoldFirstWord(segment.text)
          : segment.text;
        return (
          <Fragment key={segment.id}>
            {index > 0 && ' '}
            {isMarked(segment) ? (
              <MarkedWords timing={segment.timing}>{text}</MarkedWords>
            ) : (
              text
            )}
          </Fragment>
        );
      })}
    </ReadingText>
  );
}

const styles = StyleSheet.create({
  // Android clips a vowel point that overhangs the text's own box.
  paragraph: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs},
  firstWord: {fontFamily: FONTS.serifBold},
  timing: {fontFamily: FONTS.sansBold},
});
