import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {translate} from '../../logic/localization/localization';
import {getChapter} from '../../logic/psalms/chapters';
import {formatChapterTitle} from '../../logic/psalms/psalmLabels';
import {getVerses} from '../../logic/psalms/verses';
import {
  findMatchRanges,
  findOuterLetterRanges,
} from '../../logic/search/highlights';
import {isInPsalms} from '../../logic/search/runSearch';
import {FONTS, SPACING} from '../../styles/tokens';
import HighlightedText from './HighlightedText';

function formatLocation({chapterNumber, verseNumber}) {
  return verseNumber
    ? translate('psalms.chapterAndVerse', {
        chapter: formatHebrewNumeral(chapterNumber),
        verse: formatHebrewNumeral(verseNumber),
      })
    : formatChapterTitle(chapterNumber);
}

function getHeading(result) {
  const location = formatLocation(result);
  if (isInPsalms(result)) {
    const {book} = getChapter(result.chapterNumber);
    return {title: location, caption: translate(`psalms.books.${book}`)};
  }
  const bookName = translate(`scripture.books.${result.bookId}`);
  return {title: `${bookName}, ${location}`};
}

function getPsalmText({chapterNumber, verseNumber}) {
  return verseNumber
    ? getVerses(chapterNumber)[verseNumber - 1].text
    : getChapter(chapterNumber).openingWords;
}

/** A verse from another book has no page to open, so its card is no button. */
export default function ResultCard({result, isNameVerse, onPress}) {
  const {cardStyle} = useAppTheme();
  const {chapterNumber, verseNumber, patternSources = []} = result;
  const text = result.text ?? getPsalmText(result);
  const {title, caption} = getHeading(result);
  const ranges = isNameVerse
    ? findOuterLetterRanges(text)
    : findMatchRanges(text, patternSources);
  const cardProps = {
    testID: ['search.result', chapterNumber, verseNumber]
      .filter(Boolean)
      .join('.'),
    style: [styles.card, cardStyle],
  };
  const content = (
    <>
      <View style={styles.heading}>
        <Text variant="label" color="primary" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      <HighlightedText text={text} ranges={ranges} />
    </>
  );

  return isInPsalms(result) ? (
    <Touchable
      {...cardProps}
      label={[title, caption, text].join(', ')}
      onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...cardProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginBottom: SPACING.sm + 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: {fontFamily: FONTS.sansBold},
});
