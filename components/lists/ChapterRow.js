import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectFavoriteChapterNumbers} from '../../data/store/favoritesSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {formatHebrewNumeral} from '../../logic/hebrew/numerals';
import {translate} from '../../logic/localization/localization';
import {getChapter} from '../../logic/psalms/chapters';
import {formatChapterTitle} from '../../logic/psalms/psalmLabels';
import {shortenToWidth} from '../../logic/text/textWidth';
import {RADIUS, SPACING, TYPOGRAPHY} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import Text from '../text/Text';
import {getCardRowStyle} from './getCardRowStyle';

const BADGE_SIZE = 46;
const STAR_SIZE = 20;

function getDefaultCaption({verseCount, topics}) {
  return [
    translate('psalms.verseCount', {count: verseCount}),
    translate(`psalms.topics.${topics[0]}`),
  ].join(' · ');
}

/**
 * One chapter in a list. Consecutive rows form a card, from the one with
 * `isFirst` to the one with `isLast`. `reservedWidth` is the part of the
 * content column that the row does not occupy.
 */
export default function ChapterRow({
  chapterNumber,
  preview = getChapter(chapterNumber).openingWords,
  caption = getDefaultCaption(getChapter(chapterNumber)),
  isFirst = true,
  isLast = true,
  reservedWidth = 2 * SPACING.lg,
  onPress,
  testID,
}) {
  const {colors, scaleSize, interfaceTextScale} = useAppTheme();
  const isFavorite = useSelector(state =>
    selectFavoriteChapterNumbers(state).includes(chapterNumber),
  );
  const badgeSize = BADGE_SIZE * interfaceTextScale;
  const starWidth = isFavorite ? scaleSize(STAR_SIZE) + SPACING.md : 0;
  const previewWidth =
    useContentWidth() -
    reservedWidth -
    badgeSize -
    starWidth -
    3 * SPACING.md -
    SPACING.xs;
  const previewFontSize = TYPOGRAPHY.excerpt.fontSize * interfaceTextScale;
  const shortPreview = shortenToWidth(preview, previewWidth / previewFontSize);
  const labelParts = [
    formatChapterTitle(chapterNumber),
    shortPreview,
    caption,
    isFavorite && translate('psalms.favorite'),
  ];

  return (
    <Touchable
      testID={testID}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, getCardRowStyle({isFirst, isLast}, colors)]}>
      <View
        style={[
          styles.badge,
          {
            backgroundColor: colors.primaryContainer,
            minHeight: badgeSize,
            minWidth: badgeSize,
          },
        ]}>
        <Text
          variant="heading"
          color="primary"
          scale={interfaceTextScale * 0.9}
          isCentered>
          {formatHebrewNumeral(chapterNumber)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="excerpt">{shortPreview}</Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {isFavorite && <Icon name="star" color="accent" size={STAR_SIZE} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  badge: {borderRadius: RADIUS.control, justifyContent: 'center'},
  texts: {flex: 1},
});
